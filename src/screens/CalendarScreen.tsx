import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../components/SegmentedControl';
import { Sheet } from '../components/Sheet';
import { spacing } from '../config/theme';
import { MonthJumpPanel } from '../features/calendar/MonthJumpPanel';
import { MonthNavigator } from '../features/calendar/MonthNavigator';
import { MonthView } from '../features/calendar/MonthView';
import { PhaseList } from '../features/calendar/PhaseList';
import { useVisibleMonth } from '../features/calendar/useVisibleMonth';
import { useActiveLocation } from '../features/locations/activeLocation';
import { moveToDate } from '../features/time/localDay';
import { getSelectedTimeMs, useSelectedDate, useTimeStore } from '../features/time/timeStore';
import { TabPage } from '../navigation/TabPage';
import type { TabParamList } from '../navigation/routes';

const MODE_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'phases', label: 'Phases' },
] as const;

export function CalendarScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Calendar'>) {
  const mode = route.params?.mode ?? 'month';
  const timeStore = useTimeStore();
  const { timeZone } = useActiveLocation();
  const selectedDate = useSelectedDate();
  const { monthIndex, jumpCount, jumpToMonth, trackScrolledMonth } = useVisibleMonth(
    selectedDate,
    `${mode} ${timeZone}`,
  );
  const [isJumping, setIsJumping] = useState(false);

  const showTime = useCallback(
    (timeMs: number) => {
      timeStore.selectTime(timeMs);
      navigation.navigate('Today');
    },
    [navigation, timeStore],
  );
  const showDate = useCallback(
    (date: string) =>
      showTime(moveToDate(getSelectedTimeMs(timeStore.getState(), timeZone), date, timeZone)),
    [showTime, timeStore, timeZone],
  );

  return (
    <TabPage>
      <View style={styles.controls}>
        <SegmentedControl
          label="Calendar view"
          options={MODE_OPTIONS}
          value={mode}
          onChange={(value) => navigation.setParams({ mode: value })}
        />
        <MonthNavigator
          monthIndex={monthIndex}
          step={mode === 'month' ? 'month' : 'year'}
          onChange={jumpToMonth}
          onPressTitle={() => setIsJumping(true)}
        />
      </View>
      {mode === 'month' ? (
        <MonthView
          monthIndex={monthIndex}
          selectedDate={selectedDate}
          onChangeMonth={jumpToMonth}
          onSelectDate={showDate}
        />
      ) : (
        <PhaseList
          key={jumpCount}
          initialMonthIndex={monthIndex}
          onScrollToMonth={trackScrolledMonth}
          onSelectTime={showTime}
        />
      )}
      {isJumping && (
        <Sheet title="Go to a month" onClose={() => setIsJumping(false)}>
          <MonthJumpPanel
            monthIndex={monthIndex}
            onSelect={(selectedIndex) => {
              jumpToMonth(selectedIndex);
              setIsJumping(false);
            }}
          />
        </Sheet>
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
