import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../config/theme';
import { MonthJumpPanel } from '../calendar/MonthJumpPanel';
import { MonthNavigator } from '../calendar/MonthNavigator';
import { useActiveLocation } from '../locations/activeLocation';
import { describeZone } from '../locations/zoneLookup';
import { useDisplayFormat } from '../settings/useDisplayFormat';
import { getLocalDate, getMonthIndex } from '../time/localDate';
import { moveToDate } from '../time/localDay';
import { formatDate } from '../time/timeFormat';
import { useTimeStore } from '../time/timeStore';
import { DatePickerGrid } from './DatePickerGrid';
import { TimeOfDayFields } from './TimeOfDayFields';

type Props = { initialTimeMs: number; onClose: () => void };

/** Edits a draft in the location's zone; the selected time changes only on confirmation. */
export function DateTimeSheet({ initialTimeMs, onClose }: Props) {
  const timeStore = useTimeStore();
  const format = useDisplayFormat();
  const { timeZone } = useActiveLocation();
  const [draftMs, setDraftMs] = useState(initialTimeMs);
  const draftDate = getLocalDate(draftMs, timeZone);
  const [monthIndex, setMonthIndex] = useState(getMonthIndex(draftDate));
  const [isJumping, setIsJumping] = useState(false);

  const selectDate = useCallback(
    (date: string) => setDraftMs((timeMs) => moveToDate(timeMs, date, timeZone)),
    [timeZone],
  );

  function confirmDraft() {
    timeStore.selectTime(draftMs);
    onClose();
  }

  const footer = (
    <>
      <TimeOfDayFields
        timeMs={draftMs}
        timeZone={timeZone}
        timeFormat={format.timeFormat}
        onChange={setDraftMs}
      />
      <Button
        label={`Show ${formatDate(draftDate, 'withoutWeekday')}, ${format.formatTime(draftMs)}`}
        onPress={confirmDraft}
      />
    </>
  );

  return (
    <Sheet
      title={isJumping ? 'Go to a month' : 'Date and time'}
      subtitle={`Time zone: ${describeZone(timeZone, draftMs)}`}
      footer={isJumping ? undefined : footer}
      onClose={isJumping ? () => setIsJumping(false) : onClose}
    >
      {isJumping ? (
        <MonthJumpPanel
          monthIndex={monthIndex}
          onSelect={(selectedIndex) => {
            setMonthIndex(selectedIndex);
            setIsJumping(false);
          }}
        />
      ) : (
        <View>
          <MonthNavigator
            monthIndex={monthIndex}
            onChange={setMonthIndex}
            onPressTitle={() => setIsJumping(true)}
          />
          <View style={styles.grid}>
            <DatePickerGrid
              monthIndex={monthIndex}
              selectedDate={draftDate}
              onChangeMonth={setMonthIndex}
              onSelectDate={selectDate}
            />
          </View>
        </View>
      )}
    </Sheet>
  );
}

// Seven columns of 44 points need nearly the whole width of a narrow phone.
const styles = StyleSheet.create({ grid: { marginHorizontal: -spacing.md } });
