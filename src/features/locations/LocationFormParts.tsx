import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { useServices } from '../../services/ServicesContext';
import { BORDER_ZONE_PROMPT, ZoneOptions } from './ZoneOptions';
import type { LocationForm } from './useLocationForm';
import { describeZone } from './zoneLookup';

type Props = { form: LocationForm };

export function NameField({ form, onSubmit }: Props & { onSubmit: () => void }) {
  return (
    <TextField
      label="Name"
      placeholder="Hilltop, lake shore…"
      autoCapitalize="words"
      returnKeyType="done"
      selectTextOnFocus
      value={form.nameText}
      error={form.nameError}
      onChangeText={form.setNameText}
      onSubmitEditing={onSubmit}
    />
  );
}

export function ZoneField({ form: { zoneCandidates, timeZone, setChosenZone } }: Props) {
  const { clock } = useServices();
  if (zoneCandidates.length === 0) return null;
  return (
    <Section title="Time zone">
      {zoneCandidates.length === 1 && timeZone ? (
        <AppText weight="semibold">{describeZone(timeZone, clock.getTimeMs())}</AppText>
      ) : (
        <>
          <AppText variant="bodySmall" color="textSecondary">
            {BORDER_ZONE_PROMPT}
          </AppText>
          <ZoneOptions zones={zoneCandidates} selectedZone={timeZone} onSelect={setChosenZone} />
        </>
      )}
    </Section>
  );
}

export function SaveActions({ form }: Props) {
  return (
    <>
      {form.warning && <Banner message={form.warning} />}
      <Button label={form.saveLabel} onPress={form.saveLocation} />
    </>
  );
}
