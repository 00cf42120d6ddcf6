import { expect, test } from 'vitest';
import {
  formatDuration,
  formatHour,
  formatRelativeDate,
  formatTime,
  formatTimeRelativeToDate,
  formatUtcOffset,
} from './timeFormat';

test.each([
  ['11:05:29', 24, '11:05'],
  ['11:05:30', 24, '11:06'],
  ['23:59:45', 24, '23:59'],
  ['00:04:00', 12, '12:04\u00a0am'],
  ['11:59:45', 12, '12:00\u00a0pm'],
])('%s in %d-hour time reads %s', (time, timeFormat, expected) => {
  expect(formatTime(Date.parse(`2027-01-17T${time}Z`), 'UTC', timeFormat)).toBe(expected);
});

test.each([
  [0, '12a'],
  [12, '12p'],
  [21, '9p'],
  [24, '12a'],
])('hour %d in 12-hour time reads %s', (hour, expected) => {
  expect(formatHour(hour, 12)).toBe(expected);
});

test.each([
  ['2027-01-17T04:06Z', '04:06'],
  ['2027-01-18T04:06Z', '04:06 Mon'],
  ['2027-01-25T04:06Z', '04:06 Mon 25 Jan'],
])('%s relative to 17 January reads %s', (iso, expected) => {
  expect(formatTimeRelativeToDate(Date.parse(iso), '2027-01-17', 'UTC', 24)).toBe(expected);
});

test.each([
  ['Europe/London', 'UTC+0'],
  ['Etc/GMT+10', 'UTC−10'],
  ['Asia/Kathmandu', 'UTC+5:45'],
  ['America/St_Johns', 'UTC−3:30'],
])('%s is labelled %s in January', (timeZone, expected) => {
  expect(formatUtcOffset(Date.parse('2027-01-17'), timeZone)).toBe(expected);
});

test.each([
  [0.2, '1 min'],
  [59.8, '1 h'],
  [130, '2 h 10 min'],
  [4570, '3 d 4 h'],
])('%d minutes reads %s', (minutes, expected) => {
  expect(formatDuration(minutes * 60_000)).toBe(expected);
});

test.each([
  ['2027-01-17', 'today'],
  ['2027-01-18', 'tomorrow'],
  ['2027-01-07', '10 days ago'],
  ['2027-07-17', 'in 6 months'],
  ['1977-01-17', '50 years ago'],
])('%s seen from 17 January 2027 is %s', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-17')).toBe(expected);
});
