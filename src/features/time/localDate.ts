import { DAY_MS } from '../../math/durations';
import { clampNumber } from '../../math/numbers';
import { getUtcOffsetMs } from './zones';

// A local date is a YYYY-MM-DD string. A month index counts months from January of MIN_YEAR.

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2100;
export const MIN_DATE = `${MIN_YEAR}-01-01`;
export const MAX_DATE = `${MAX_YEAR}-12-31`;
export const MAX_MONTH_INDEX = (MAX_YEAR - MIN_YEAR + 1) * 12 - 1;

function toDateString(utcMs: number): string {
  return new Date(utcMs).toISOString().slice(0, 10);
}

/** Returns midnight UTC of `localDate`. */
export function parseLocalDate(localDate: string): number {
  const utcMs = Date.parse(`${localDate}T00:00:00Z`);
  if (Number.isNaN(utcMs) || toDateString(utcMs) !== localDate) {
    throw new RangeError(`localDate must be a valid YYYY-MM-DD date, got ${localDate}`);
  }
  return utcMs;
}

export function getLocalDate(timeMs: number, timeZone: string): string {
  return toDateString(timeMs + getUtcOffsetMs(timeMs, timeZone));
}

export function addDays(localDate: string, dayCount: number): string {
  return toDateString(parseLocalDate(localDate) + dayCount * DAY_MS);
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (parseLocalDate(toDate) - parseLocalDate(fromDate)) / DAY_MS;
}

export function getMonthIndex(localDate: string): number {
  const date = new Date(parseLocalDate(localDate));
  return (date.getUTCFullYear() - MIN_YEAR) * 12 + date.getUTCMonth();
}

export function clampMonthIndex(monthIndex: number): number {
  return clampNumber(monthIndex, 0, MAX_MONTH_INDEX);
}

export function getFirstDateOfMonth(monthIndex: number): string {
  return toDateString(Date.UTC(MIN_YEAR, monthIndex, 1));
}

export function listDatesOfMonth(monthIndex: number): string[] {
  const dayCount = new Date(Date.UTC(MIN_YEAR, monthIndex + 1, 0)).getUTCDate();
  return Array.from({ length: dayCount }, (_, dayIndex) =>
    toDateString(Date.UTC(MIN_YEAR, monthIndex, dayIndex + 1)),
  );
}
