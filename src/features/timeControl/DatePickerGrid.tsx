import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../config/theme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { DayCell } from '../calendar/DayCell';
import { MonthGrid, type MonthGridProps } from '../calendar/MonthGrid';
import { MAX_WEEK_COUNT } from '../calendar/weeks';
import { useTodayDate } from '../time/timeStore';

export const DatePickerGrid = memo(function DatePickerGrid({
  selectedDate,
  onSelectDate,
  ...gridProps
}: MonthGridProps) {
  const todayDate = useTodayDate();
  const { isShort } = useWindowLayout();
  return (
    <MonthGrid
      {...gridProps}
      // A constant height keeps the month arrows in one position as the month changes.
      minWeekCount={MAX_WEEK_COUNT}
      weekStyle={isShort ? styles.shortWeek : styles.week}
      renderCell={(cell) => (
        <DayCell
          cell={cell}
          discSize={isShort ? 16 : 22}
          isSelected={cell.date === selectedDate}
          isToday={cell.date === todayDate}
          onSelect={onSelectDate}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({
  week: { minHeight: 54, paddingVertical: 1 },
  shortWeek: { minHeight: TOUCH_TARGET_SIZE },
});
