import { expect, test } from 'vitest';
import { LONGYEARBYEN } from '../../../dev/sites';
import { createSequence, getConsecutivePairs } from '../../math/numbers';
import { getMonthIndex, MAX_MONTH_INDEX } from '../time/localDate';
import { getLocalDay } from '../time/localDay';
import { createRiseLookup } from './monthCells';
import { getMonthLayout } from './phaseListLayout';
import { listWeeks } from './weeks';

test.each([
  [0, '2026-12-27'],
  [1, '2026-12-28'],
  [6, '2026-12-26'],
])('with first weekday %d, January 2027 starts on %s', (firstWeekday, expected) => {
  expect(listWeeks(getMonthIndex('2027-01-01'), firstWeekday)[0][0]).toBe(expected);
});

test.each([
  ['2027-02-01', 4],
  ['2027-05-01', 6],
])('the month of %s spans %d weeks from Monday', (date, expected) => {
  expect(listWeeks(getMonthIndex(date), 1)).toHaveLength(expected);
});

test.each([
  ['2022-01-02', 'alwaysDown'],
  ['2022-01-15', 'alwaysUp'],
])('the polar cell of %s is %s', (date, expected) => {
  const getRise = createRiseLookup(getMonthIndex(date), LONGYEARBYEN);
  expect(getRise(getLocalDay(date, LONGYEARBYEN.timeZone))).toBe(expected);
});

test('each month of the Phases list starts where the previous one ends, from 1900 to 2100', () => {
  const layouts = createSequence(0, MAX_MONTH_INDEX).map((index) =>
    getMonthLayout(index, 'Pacific/Apia'),
  );
  const gaps = getConsecutivePairs(layouts).map(
    ([month, next]) => next.offset - month.offset - month.length,
  );
  expect(new Set(gaps)).toEqual(new Set([0]));
});
