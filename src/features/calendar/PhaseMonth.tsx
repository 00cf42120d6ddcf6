import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, FittedText } from '../../components/AppText';
import { Card, cardStyles } from '../../components/Card';
import { PressableHighlight } from '../../components/PressableHighlight';
import { colors, spacing } from '../../config/theme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { findPhaseEvents, getMoonPosition, getUprightAppearance } from '../astronomy';
import { useActiveLocation } from '../locations/activeLocation';
import { MoonDisc } from '../moon/MoonDisc';
import { PHASE_NAMES } from '../moon/moonWording';
import { useSettings } from '../settings/settingsStore';
import { getFirstDateOfMonth, getLocalDate } from '../time/localDate';
import { formatDate, formatRelativeDate, formatTime } from '../time/timeFormat';
import { getMonthRange } from './monthCells';
import { MONTH_HEADING_HEIGHT, PHASE_ROW_HEIGHT } from './phaseListLayout';

type Props = {
  monthIndex: number;
  todayDate: string;
  highlightedTimeMs: number;
  onSelectTime: (timeMs: number) => void;
};

export const PhaseMonth = memo(function PhaseMonth({
  monthIndex,
  todayDate,
  highlightedTimeMs,
  onSelectTime,
}: Props) {
  const location = useActiveLocation();
  const { timeFormat } = useSettings();
  const { isNarrow } = useWindowLayout();
  const titleVariant = isNarrow ? 'bodySmall' : 'body';
  return (
    <View>
      <View style={styles.heading}>
        <AppText role="heading" variant="overline" color="textTertiary">
          {formatDate(getFirstDateOfMonth(monthIndex), 'monthAndYear')}
        </AppText>
      </View>
      <Card>
        {findPhaseEvents(getMonthRange(monthIndex, location.timeZone)).map(
          ({ type, timeMs }, index) => {
            const date = getLocalDate(timeMs, location.timeZone);
            const time = formatTime(timeMs, location.timeZone, timeFormat);
            const isHighlighted = timeMs === highlightedTimeMs;
            return (
              <PressableHighlight
                key={timeMs}
                testID="phase-row"
                aria-label={`${PHASE_NAMES[type]}, ${formatDate(date, 'spoken')}, ${time}`}
                onPress={() => onSelectTime(timeMs)}
                style={[
                  styles.row,
                  index > 0 && cardStyles.divider,
                  isHighlighted && styles.highlightedRow,
                ]}
              >
                <MoonDisc
                  size={isNarrow ? 32 : 40}
                  appearance={getUprightAppearance(getMoonPosition(timeMs, location), location.lat)}
                />
                <View style={styles.name}>
                  <FittedText variant={titleVariant} weight="bold">
                    {PHASE_NAMES[type]}
                  </FittedText>
                  <FittedText
                    variant="bodySmall"
                    color={isHighlighted ? 'accent' : 'textSecondary'}
                  >
                    {formatRelativeDate(date, todayDate)}
                  </FittedText>
                </View>
                <View style={styles.dateTime}>
                  <AppText variant={titleVariant} weight="bold">
                    {formatDate(date, 'withoutYear')}
                  </AppText>
                  <AppText variant="bodySmall" color="textSecondary">
                    {time}
                  </AppText>
                </View>
              </PressableHighlight>
            );
          },
        )}
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { height: MONTH_HEADING_HEIGHT, justifyContent: 'flex-end', paddingBottom: spacing.sm },
  row: {
    height: PHASE_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  highlightedRow: { backgroundColor: colors.accentContainer },
  name: { flex: 1 },
  dateTime: { alignItems: 'flex-end' },
});
