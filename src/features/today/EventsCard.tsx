import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, FittedText } from '../../components/AppText';
import { Card, cardStyles } from '../../components/Card';
import { PressableHighlight } from '../../components/PressableHighlight';
import { colors, spacing } from '../../config/theme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { MoonEvent } from '../astronomy';
import { EVENT_ICONS } from '../moon/HorizonEventMarker';
import type { MoonDay } from '../moon/moonDay';
import { EVENT_TITLES, getDayFlag, MISSING_EVENT_MESSAGES } from '../moon/moonWording';
import { formatBearing, formatHeight } from '../settings/angleFormat';
import type { DisplayFormat } from '../settings/displayFormat';
import { listEventEntries } from './eventEntries';

function describeEntry(event: MoonEvent, isOnDay: boolean, format: DisplayFormat) {
  if (!isOnDay) {
    return {
      value: MISSING_EVENT_MESSAGES[event.type],
      detail: `Next ${format.formatTimeWithDay(event.timeMs)}`,
    };
  }
  const detail =
    event.type === 'transit'
      ? `${formatHeight(event.altitudeDeg)}, ${formatBearing(event.azimuthDeg, { ...format.bearing, angleUnit: 'points' })}`
      : formatBearing(event.azimuthDeg, format.bearing);
  return { value: format.formatTime(event.timeMs), detail };
}

type Props = { day: MoonDay; format: DisplayFormat; onSelectTime: (timeMs: number) => void };

export const EventsCard = memo(function EventsCard({ day, format, onSelectTime }: Props) {
  const { isNarrow } = useWindowLayout();
  const entries = listEventEntries(day);
  const columnCount = entries.length > 3 ? 2 : 3;
  const flag = getDayFlag(day.path);
  const narrowVariant = format.timeFormat === 12 ? 'body' : 'titleSmall';
  return (
    <Card style={styles.card}>
      {flag && (
        <AppText
          variant="bodySmall"
          weight="bold"
          color={day.path.alwaysUp ? 'accent' : 'belowHorizon'}
          isCentered
          style={styles.flag}
        >
          {flag}
        </AppText>
      )}
      {entries.map(({ event, isOnDay }, index) => {
        const Icon = EVENT_ICONS[event.type];
        const { value, detail } = describeEntry(event, isOnDay, format);
        return (
          <PressableHighlight
            key={event.timeMs}
            aria-label={`${EVENT_TITLES[event.type]}, ${value}, ${detail}`}
            accessibilityHint="Shows the moon at this time"
            onPress={() => onSelectTime(event.timeMs)}
            style={[
              styles.entry,
              isNarrow && styles.narrowEntry,
              { width: columnCount === 2 ? '50%' : '33.3%' },
              index % columnCount > 0 && styles.columnDivider,
              index >= columnCount && cardStyles.divider,
            ]}
          >
            <View style={styles.title}>
              <Icon
                size={13}
                color={isOnDay ? colors.accent : colors.textTertiary}
                strokeWidth={2.5}
              />
              <FittedText variant="overline" color="textTertiary" style={styles.titleText}>
                {EVENT_TITLES[event.type]}
              </FittedText>
            </View>
            {isOnDay ? (
              <FittedText variant={isNarrow ? narrowVariant : 'titleMedium'} weight="bold">
                {value}
              </FittedText>
            ) : (
              <AppText variant="caption" weight="semibold">
                {value}
              </AppText>
            )}
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          </PressableHighlight>
        );
      })}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  flag: { width: '100%', padding: spacing.sm, backgroundColor: colors.surfaceRaised },
  entry: { gap: 1, padding: spacing.md },
  narrowEntry: { paddingLeft: spacing.sm, paddingRight: 2 },
  columnDivider: { borderLeftWidth: 1, borderLeftColor: colors.outline },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titleText: { flexShrink: 1 },
});
