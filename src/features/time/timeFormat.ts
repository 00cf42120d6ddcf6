import { DateTime } from 'luxon';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../math/durations';
import { countDaysBetween, getLocalDate, parseLocalDate } from './localDate';
import { toDisplayTime } from './localDay';
import { getUtcOffsetMs } from './zones';

export type TimeFormat = 12 | 24;

const DATE_PATTERNS = {
  full: 'ccc d LLL yyyy',
  withoutWeekday: 'd LLL yyyy',
  withoutYear: 'ccc d LLL',
  spoken: 'cccc d LLLL yyyy',
  weekday: 'ccc',
  weekdayInitial: 'ccccc',
  month: 'LLLL',
  shortMonth: 'LLL',
  monthAndYear: 'LLLL yyyy',
  day: 'd',
  year: 'yyyy',
};

/** A weekday identifies a date up to this many days from the reference date. */
const MAX_WEEKDAY_DISTANCE_DAYS = 3;

export function formatDate(localDate: string, style: keyof typeof DATE_PATTERNS): string {
  const date = DateTime.fromMillis(parseLocalDate(localDate), { zone: 'utc', locale: 'en-US' });
  return date.toFormat(DATE_PATTERNS[style]);
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats as "21:05", "9:05 pm", or "9:05p" when `isCompact`. */
export function formatTime(
  timeMs: number,
  timeZone: string,
  timeFormat: TimeFormat,
  isCompact = false,
): string {
  const { hour, minute } = toDisplayTime(timeMs, timeZone);
  if (timeFormat === 24) return `${padToTwoDigits(hour)}:${padToTwoDigits(minute)}`;
  const period = hour < 12 ? 'a' : 'p';
  return `${hour % 12 || 12}:${padToTwoDigits(minute)}${isCompact ? period : `\u00a0${period}m`}`;
}

/** Formats `localHour` (0 to 24) as "21" or "9p". */
export function formatHour(localHour: number, timeFormat: TimeFormat): string {
  if (timeFormat === 24) return padToTwoDigits(localHour);
  return `${localHour % 12 || 12}${localHour % 24 < 12 ? 'a' : 'p'}`;
}

/** Formats a time and appends its weekday or date when it is not on `referenceDate`. */
export function formatTimeRelativeToDate(
  timeMs: number,
  referenceDate: string,
  timeZone: string,
  timeFormat: TimeFormat,
): string {
  const time = formatTime(timeMs, timeZone, timeFormat);
  const date = getLocalDate(timeMs, timeZone);
  if (date === referenceDate) return time;
  const isNear = Math.abs(countDaysBetween(referenceDate, date)) <= MAX_WEEKDAY_DISTANCE_DAYS;
  return `${time} ${formatDate(date, isNear ? 'weekday' : 'withoutYear')}`;
}

/** Formats as "UTC+0", "UTC−10" or "UTC+5:45". */
export function formatUtcOffset(timeMs: number, timeZone: string): string {
  const offsetMs = getUtcOffsetMs(timeMs, timeZone);
  const totalMinutes = Math.round(Math.abs(offsetMs) / MINUTE_MS);
  const minutes = totalMinutes % 60 === 0 ? '' : `:${padToTwoDigits(totalMinutes % 60)}`;
  return `UTC${offsetMs < 0 ? '−' : '+'}${Math.floor(totalMinutes / 60)}${minutes}`;
}

/** Formats as "45 min", "2 h 10 min" or "3 d 4 h"; the minimum is "1 min". */
export function formatDuration(durationMs: number): string {
  const roundedMs = Math.max(1, Math.round(durationMs / MINUTE_MS)) * MINUTE_MS;
  const days = Math.floor(roundedMs / DAY_MS);
  const hours = Math.floor((roundedMs % DAY_MS) / HOUR_MS);
  const minutes = days > 0 ? 0 : (roundedMs % HOUR_MS) / MINUTE_MS;
  return [days && `${days} d`, hours && `${hours} h`, minutes && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}

/** Describes `localDate` relative to `todayDate`, as in "tomorrow" or "3 months ago". */
export function formatRelativeDate(localDate: string, todayDate: string): string {
  const dayCount = countDaysBetween(todayDate, localDate);
  if (dayCount === 0) return 'today';
  if (Math.abs(dayCount) === 1) return dayCount > 0 ? 'tomorrow' : 'yesterday';
  const distanceDays = Math.abs(dayCount);
  let distance = `${distanceDays} days`;
  if (distanceDays >= 730) distance = `${Math.round(distanceDays / 365.25)} years`;
  else if (distanceDays > 60) distance = `${Math.round(distanceDays / 30.44)} months`;
  return dayCount > 0 ? `in ${distance}` : `${distance} ago`;
}
