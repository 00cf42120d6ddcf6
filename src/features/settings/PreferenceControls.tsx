import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { type Settings, useSettings, useSettingsStore } from './settingsStore';

type Props<Key extends keyof Settings> = {
  settingKey: Key;
  title: string;
  options: { value: Settings[Key]; label: string }[];
  note?: string;
};

function Preference<Key extends keyof Settings>({ settingKey, title, options, note }: Props<Key>) {
  const settingsStore = useSettingsStore();
  return (
    <Section title={title}>
      <SegmentedControl
        label={title}
        options={options}
        value={useSettings()[settingKey]}
        onChange={(value) => settingsStore.setState({ [settingKey]: value })}
      />
      {note && (
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      )}
    </Section>
  );
}

export function PreferenceControls() {
  return (
    <>
      <Preference
        settingKey="timeFormat"
        title="Time"
        options={[
          { value: 24, label: '24-hour' },
          { value: 12, label: '12-hour' },
        ]}
      />
      <Preference
        settingKey="angleUnit"
        title="Directions"
        options={[
          { value: 'deg', label: 'Degrees' },
          { value: 'points', label: 'Compass points' },
        ]}
      />
      <Preference
        settingKey="northRef"
        title="North"
        options={[
          { value: 'true', label: 'True north' },
          { value: 'magnetic', label: 'Magnetic north' },
        ]}
        note="True north matches a map. Magnetic north matches a hand compass, and its bearings are marked “mag”."
      />
      <Preference
        settingKey="defaultView"
        title="Open the app on"
        options={[
          { value: 'today', label: 'Today' },
          { value: 'compass', label: 'Compass' },
          { value: 'map', label: 'Map' },
          { value: 'ar', label: 'AR' },
        ]}
      />
    </>
  );
}
