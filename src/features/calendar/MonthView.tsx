import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { spacing } from '../../config/theme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useServices } from '../../services/ServicesContext';
import { findPhaseEvents } from '../astronomy';
import { useActiveLocation } from '../locations/activeLocation';
import { MISSING_EVENT_MESSAGES, PHASE_NAMES } from '../moon/moonWording';
import { useSettings } from '../settings/settingsStore';
import { getLocalDate } from '../time/localDate';
import { formatDate, formatTime } from '../time/timeFormat';
import { useTodayDate } from '../time/timeStore';
import { DayCell } from './DayCell';
import { MonthGrid, type MonthGridProps } from './MonthGrid';
import { createRiseLookup, getMonthRange, type MonthCell } from './monthCells';
import { listWeeks, MAX_WEEK_COUNT } from './weeks';

const MISSING_RISE_TEXTS = {
  noRise: { riseText: 'no rise', spokenRiseText: MISSING_EVENT_MESSAGES.rise },
  alwaysUp: { riseText: 'up', spokenRiseText: 'up all day' },
  alwaysDown: { riseText: 'down', spokenRiseText: 'down all day' },
};

export function MonthView({ selectedDate, onSelectDate, ...gridProps }: MonthGridProps) {
  const { monthIndex } = gridProps;
  const location = useActiveLocation();
  const { timeZone } = location;
  const { timeFormat } = useSettings();
  const todayDate = useTodayDate();
  const { isNarrow, isShort } = useWindowLayout();
  const { locale } = useServices();
  const tallDiscSize =
    listWeeks(monthIndex, locale.getFirstWeekday()).length === MAX_WEEK_COUNT ? 20 : 30;
  const getRise = useMemo(() => createRiseLookup(monthIndex, location), [monthIndex, location]);

  function getRiseTexts(cell: MonthCell) {
    const rise = getRise(cell.range);
    if (typeof rise === 'string') return MISSING_RISE_TEXTS[rise];
    return {
      riseText: formatTime(rise.timeMs, timeZone, timeFormat, true),
      spokenRiseText: `rises ${formatTime(rise.timeMs, timeZone, timeFormat)}`,
    };
  }

  return (
    <ScrollView contentContainerStyle={[styles.content, !isNarrow && styles.wideContent]}>
      <MonthGrid
        {...gridProps}
        weekStyle={styles.week}
        renderCell={(cell) => (
          <DayCell
            cell={cell}
            discSize={isShort ? 16 : tallDiscSize}
            isCompact={isShort}
            isSelected={cell.date === selectedDate}
            isToday={cell.date === todayDate}
            onSelect={onSelectDate}
            {...getRiseTexts(cell)}
          />
        )}
      />
      <View style={styles.mainPhases}>
        {findPhaseEvents(getMonthRange(monthIndex, timeZone)).map(({ type, timeMs }) => (
          <AppText key={timeMs} variant="caption" color="textSecondary">
            {PHASE_NAMES[type].replace(' moon', '')}{' '}
            <AppText variant="caption" weight="bold" color="accent">
              {formatDate(getLocalDate(timeMs, timeZone), 'day')}
            </AppText>
          </AppText>
        ))}
      </View>
      <AppText variant="caption" color="textTertiary" isCentered>
        Percent lit at noon · moonrise time
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.sm },
  wideContent: { paddingHorizontal: spacing.sm },
  week: { flexGrow: 1, maxHeight: 116, paddingVertical: 1 },
  mainPhases: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
