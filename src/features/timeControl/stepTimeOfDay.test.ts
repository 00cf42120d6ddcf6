import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../math/durations';
import { stepTimeOfDay } from './stepTimeOfDay';

test.each([
  ['2027-03-14T01:30-05:00', HOUR_MS, '2027-03-14T03:30-04:00'],
  ['2027-01-17T23:30-05:00', HOUR_MS, '2027-01-17T00:30-05:00'],
  ['2027-01-17T00:00-05:00', -MINUTE_MS, '2027-01-17T23:59-05:00'],
  ['2027-01-17T11:05:40-05:00', MINUTE_MS, '2027-01-17T11:07-05:00'],
])('in New York, %s moved by %d ms is %s', (from, stepMs, expected) => {
  expect(stepTimeOfDay(Date.parse(from), stepMs, 'America/New_York')).toBe(Date.parse(expected));
});
