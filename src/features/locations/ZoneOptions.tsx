import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, cardStyles } from '../../components/Card';
import { PressableHighlight } from '../../components/PressableHighlight';
import { colors, spacing } from '../../config/theme';
import { useServices } from '../../services/ServicesContext';
import { describeZone } from './zoneLookup';

export const BORDER_ZONE_PROMPT = 'This spot is near a time zone border. Which zone is it in?';

type Props = { zones: string[]; selectedZone: string | null; onSelect: (timeZone: string) => void };

export function ZoneOptions({ zones, selectedZone, onSelect }: Props) {
  const nowMs = useServices().clock.getTimeMs();
  return (
    <Card role="radiogroup" aria-label="Time zone">
      {zones.map((timeZone, index) => {
        const isSelected = timeZone === selectedZone;
        const Icon = isSelected ? CircleCheck : Circle;
        const label = describeZone(timeZone, nowMs);
        return (
          <PressableHighlight
            key={timeZone}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(timeZone)}
            style={[
              styles.option,
              index > 0 && cardStyles.divider,
              isSelected && styles.selectedOption,
            ]}
          >
            <Icon size={20} color={isSelected ? colors.accent : colors.textTertiary} />
            <AppText weight="semibold" style={styles.label}>
              {label}
            </AppText>
          </PressableHighlight>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  selectedOption: { backgroundColor: colors.accentContainer },
  label: { flex: 1 },
});
