import { Settings } from 'luxon';
import { afterEach, expect, test } from 'vitest';
import { HOUR_MS } from '../../math/durations';
import { getLocalDate } from './localDate';
import {
  clampToSupportedDates,
  getLocalDay,
  listLocalHours,
  moveToDate,
  resolveLocalTime,
  stepDay,
} from './localDay';
import { formatTime } from './timeFormat';

afterEach(() => {
  Settings.now = Date.now;
  Settings.resetCaches();
});

test.each([
  ['2027-01-17', 'Europe/London', 24],
  ['2027-03-14', 'America/New_York', 23],
  ['2027-11-07', 'America/New_York', 25],
  ['2027-09-05', 'America/Santiago', 23],
  ['2027-11-07', 'America/Havana', 25],
  ['2027-04-04', 'Australia/Lord_Howe', 24.5],
  ['2027-10-03', 'Australia/Lord_Howe', 23.5],
  ['2011-12-30', 'Pacific/Apia', 0],
])('%s in %s lasts %d hours', (date, timeZone, expectedHours) => {
  const { startMs, endMs } = getLocalDay(date, timeZone);
  expect((endMs - startMs) / HOUR_MS).toBe(expectedHours);
});

test('a day keeps the seconds of a historical offset', () => {
  expect(getLocalDay('1900-01-01', 'Europe/Paris').startMs).toBe(
    Date.parse('1899-12-31T23:50:39Z'),
  );
});

test('a time in a gap moves forward', () => {
  const timeMs = resolveLocalTime('2027-03-14', 150, 'America/New_York');
  expect(timeMs).toBe(Date.parse('2027-03-14T03:30-04:00'));
});

test.each(['2027-01-11', '2027-07-11'])('on %s an overlap takes the first occurrence', (today) => {
  Settings.now = () => Date.parse(today);
  const timeMs = resolveLocalTime('2027-11-07', 90, 'America/New_York');
  expect(timeMs).toBe(Date.parse('2027-11-07T01:30-04:00'));
});

test('hours stay on whole local hours across a 30-minute clock change', () => {
  const timeZone = 'Australia/Lord_Howe';
  const labels = listLocalHours(getLocalDay('2027-10-03', timeZone), timeZone).map(({ timeMs }) =>
    formatTime(timeMs, timeZone, 24),
  );
  expect(labels.slice(0, 4)).toEqual(['00:00', '01:00', '03:00', '04:00']);
});

test.each([
  ['2011-12-29T21:00-10:00', 1, '2011-12-31T21:00+14:00'],
  ['2011-12-31T21:00+14:00', -1, '2011-12-29T21:00-10:00'],
])('stepping from %s by %d passes the skipped date', (from, direction, expected) => {
  expect(stepDay(Date.parse(from), direction, 'Pacific/Apia')).toBe(Date.parse(expected));
});

test('moving to a date whose last hour is a gap stays on that date', () => {
  const timeMs = moveToDate(Date.parse('2027-03-26T23:30-02:00'), '2027-03-27', 'America/Nuuk');
  expect(getLocalDate(timeMs, 'America/Nuuk')).toBe('2027-03-27');
});

test.each([
  ['1899-06-01T00:00Z', '1900-01-01'],
  ['2101-01-01T00:00Z', '2100-12-31'],
])('%s is clamped to %s', (iso, expected) => {
  const timeMs = clampToSupportedDates(Date.parse(iso), 'Australia/Sydney');
  expect(getLocalDate(timeMs, 'Australia/Sydney')).toBe(expected);
});
