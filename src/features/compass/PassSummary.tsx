import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { spacing } from '../../config/theme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { MoonSnapshot } from '../moon/moonDay';
import type { DisplayFormat } from '../settings/displayFormat';
import { describeMissingEvents, listPassEvents } from './compassWording';

export function PassSummary({
  snapshot,
  format,
}: {
  snapshot: MoonSnapshot;
  format: DisplayFormat;
}) {
  const { isNarrow } = useWindowLayout();
  const events = listPassEvents(snapshot, format);
  // Where the events need two lines, the selected pass takes the first.
  if (isNarrow || format.timeFormat === 12)
    events.sort((first, second) => Number(first.isOtherPass) - Number(second.isOtherPass));
  const missingEventNote = describeMissingEvents(snapshot);
  return (
    <View style={styles.row}>
      {missingEventNote && (
        <AppText variant="caption" weight="semibold" color="belowHorizon">
          {missingEventNote}
        </AppText>
      )}
      {events.map(({ timeMs, verb, time, qualifier, isOtherPass, isNext }) => (
        <AppText
          key={timeMs}
          variant="caption"
          color={isOtherPass ? 'textTertiary' : 'textSecondary'}
        >
          {verb}{' '}
          {isOtherPass ? (
            `${time} ${qualifier}`
          ) : (
            <AppText variant="bodySmall" weight="bold" color={isNext ? 'accent' : 'textPrimary'}>
              {time}
            </AppText>
          )}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
});
