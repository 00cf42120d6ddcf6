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
  // One line has room for a qualifier such as "this morning" only with 24-hour times.
  const hasQualifiers = !isNarrow && format.timeFormat === 24;
  const missingEventNote = describeMissingEvents(snapshot);
  return (
    <View style={styles.row}>
      {missingEventNote && (
        <AppText variant="caption" weight="semibold" color="belowHorizon">
          {missingEventNote}
        </AppText>
      )}
      {listPassEvents(snapshot, format).map(
        ({ timeMs, verb, time, qualifier, isOtherPass, isNext }) => (
          <AppText
            key={timeMs}
            variant="caption"
            color={isOtherPass ? 'textTertiary' : 'textSecondary'}
          >
            {verb}{' '}
            {isOtherPass ? (
              `${time}${hasQualifiers ? ` ${qualifier}` : ''}`
            ) : (
              <AppText variant="bodySmall" weight="bold" color={isNext ? 'accent' : 'textPrimary'}>
                {time}
              </AppText>
            )}
          </AppText>
        ),
      )}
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
