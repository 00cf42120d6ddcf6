import { type ReactNode, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { spacing } from '../../config/theme';
import { useServices } from '../../services/ServicesContext';
import { useActiveLocation } from '../locations/activeLocation';
import { clampMonthIndex } from '../time/localDate';
import { formatDate } from '../time/timeFormat';
import { getMonthCells, type MonthCell } from './monthCells';
import { listWeeks } from './weeks';

const SWIPE_START_DISTANCE = 16;
const SWIPE_COMMIT_DISTANCE = 48;
const DRAG_FOLLOW_FACTOR = 0.4;

export type MonthGridProps = {
  monthIndex: number;
  selectedDate: string;
  onChangeMonth: (monthIndex: number) => void;
  onSelectDate: (date: string) => void;
};

type Props = Pick<MonthGridProps, 'monthIndex' | 'onChangeMonth'> & {
  renderCell: (cell: MonthCell) => ReactNode;
  minWeekCount?: number;
  weekStyle?: StyleProp<ViewStyle>;
};

/** Lays out a month by weeks, and changes month on a horizontal swipe. */
export function MonthGrid({
  monthIndex,
  onChangeMonth,
  renderCell,
  minWeekCount,
  weekStyle,
}: Props) {
  const { locale } = useServices();
  const location = useActiveLocation();
  const cellsByDate = useMemo(
    () => new Map(getMonthCells(monthIndex, location).map((cell) => [cell.date, cell])),
    [monthIndex, location],
  );
  const weeks = listWeeks(monthIndex, locale.getFirstWeekday(), minWeekCount);

  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: dragOffset.get() }] }));
  const swipe = Gesture.Pan()
    .withTestId('month-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .failOffsetY([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .onUpdate(({ translationX }) => dragOffset.set(translationX * DRAG_FOLLOW_FACTOR))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_COMMIT_DISTANCE) {
        onChangeMonth(clampMonthIndex(monthIndex - Math.sign(translationX)));
      }
      dragOffset.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.grid}>
        <View aria-hidden style={styles.weekdays}>
          {weeks[0]?.map((date) => (
            <AppText
              key={date}
              variant="overline"
              color="textTertiary"
              isCentered
              style={styles.column}
            >
              {formatDate(date, 'weekdayInitial')}
            </AppText>
          ))}
        </View>
        <Animated.View style={[styles.grid, dragStyle]}>
          {weeks.map((dates, weekIndex) => (
            <View key={weekIndex} style={[styles.week, weekStyle]}>
              {dates.map((date) => {
                const cell = cellsByDate.get(date);
                return (
                  <View key={date} style={styles.column}>
                    {cell && renderCell(cell)}
                  </View>
                );
              })}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1 },
  weekdays: { flexDirection: 'row', paddingVertical: spacing.xs },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
});
