import { createSequence } from '../../math/numbers';
import { addDays, getFirstDateOfMonth, listDatesOfMonth, parseLocalDate } from '../time/localDate';

export const MAX_WEEK_COUNT = 6;

/** Returns whole weeks of dates that cover the month. `firstWeekday` is 0 for Sunday. */
export function listWeeks(monthIndex: number, firstWeekday: number, minWeekCount = 0): string[][] {
  const firstDate = getFirstDateOfMonth(monthIndex);
  const leadingDayCount = (new Date(parseLocalDate(firstDate)).getUTCDay() - firstWeekday + 7) % 7;
  const weekCount = Math.ceil((leadingDayCount + listDatesOfMonth(monthIndex).length) / 7);
  return createSequence(0, Math.max(weekCount, minWeekCount) - 1).map((weekIndex) =>
    createSequence(0, 6).map((dayIndex) =>
      addDays(firstDate, weekIndex * 7 + dayIndex - leadingDayCount),
    ),
  );
}
