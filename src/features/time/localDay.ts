import { DateTime } from 'luxon';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../math/durations';
import { clampNumber, createSequence } from '../../math/numbers';
import type { TimeRange } from '../astronomy/types';
import { addDays, getLocalDate, MAX_DATE, MIN_DATE, parseLocalDate } from './localDate';
import { getUtcOffsetMs, getZone, toZonedTime } from './zones';

/**
 * Converts a wall-clock time, encoded as if it were UTC, to an instant. A time in a daylight-saving
 * gap moves forward; a time in an overlap takes the first occurrence.
 */
function resolveWallTime(wallMs: number, timeZone: string): number {
  const offsetMs = getUtcOffsetMs(wallMs - DAY_MS, timeZone);
  const isNearTransition = offsetMs !== getUtcOffsetMs(wallMs + DAY_MS, timeZone);
  if (!isNearTransition) return wallMs - offsetMs;

  const wallTime = DateTime.fromMillis(wallMs, { zone: 'utc' }).toObject();
  const occurrences = DateTime.fromObject(wallTime, {
    zone: getZone(timeZone),
  }).getPossibleOffsets();
  return Math.round(Math.min(...occurrences.map((occurrence) => occurrence.toMillis())));
}

export function resolveLocalTime(localDate: string, minuteOfDay: number, timeZone: string): number {
  return resolveWallTime(parseLocalDate(localDate) + minuteOfDay * MINUTE_MS, timeZone);
}

/** Returns the instants that belong to `localDate`; the range is empty for a skipped date. */
export function getLocalDay(localDate: string, timeZone: string): TimeRange {
  const midnightMs = parseLocalDate(localDate);
  return {
    startMs: resolveWallTime(midnightMs, timeZone),
    endMs: resolveWallTime(midnightMs + DAY_MS, timeZone),
  };
}

function isSkippedDate(localDate: string, timeZone: string): boolean {
  const { startMs, endMs } = getLocalDay(localDate, timeZone);
  return startMs === endMs;
}

/** Lists every whole local hour in `range`, which must span at most one offset change. */
export function listLocalHours({ startMs, endMs }: TimeRange, timeZone: string) {
  const offsetsMs = new Set([startMs, endMs].map((timeMs) => getUtcOffsetMs(timeMs, timeZone)));
  return [...offsetsMs].flatMap((offsetMs) => {
    const firstMs = Math.ceil((startMs + offsetMs) / HOUR_MS) * HOUR_MS - offsetMs;
    return createSequence(firstMs, endMs - 1, HOUR_MS)
      .filter((timeMs) => offsetsMs.size === 1 || getUtcOffsetMs(timeMs, timeZone) === offsetMs)
      .map((timeMs) => ({ timeMs, localHour: ((((timeMs + offsetMs) / HOUR_MS) % 24) + 24) % 24 }));
  });
}

/**
 * The rounding rule for every displayed time: the nearest minute, but never into the next local
 * day, so 23:59:45 reads as 23:59. Consumers ignore the seconds of the result.
 */
export function toDisplayTime(timeMs: number, timeZone: string) {
  const exact = toZonedTime(timeMs, timeZone);
  if (exact.second < 30) return exact;
  const rounded = toZonedTime(timeMs + MINUTE_MS / 2, timeZone);
  return rounded.day === exact.day ? rounded : exact;
}

function getMinuteOfDay(timeMs: number, timeZone: string): number {
  const { hour, minute } = toDisplayTime(timeMs, timeZone);
  return hour * 60 + minute;
}

/** Returns the instant on `localDate` that has the time of day of `timeMs`. */
export function moveToDate(timeMs: number, localDate: string, timeZone: string): number {
  const movedMs = resolveLocalTime(localDate, getMinuteOfDay(timeMs, timeZone), timeZone);
  // A gap that ends at midnight would otherwise move the result to the following date.
  return Math.min(movedMs, getLocalDay(localDate, timeZone).endMs - MINUTE_MS);
}

/** Moves `timeMs` to the adjacent existing date, keeping its time of day. */
export function stepDay(timeMs: number, direction: -1 | 1, timeZone: string): number {
  const adjacentDate = addDays(getLocalDate(timeMs, timeZone), direction);
  const date = isSkippedDate(adjacentDate, timeZone)
    ? addDays(adjacentDate, direction)
    : adjacentDate;
  return moveToDate(timeMs, date, timeZone);
}

const ALWAYS_SUPPORTED_START_MS = parseLocalDate(MIN_DATE) + DAY_MS;
const ALWAYS_SUPPORTED_END_MS = parseLocalDate(MAX_DATE);

/** Clamps `timeMs` to the dates from MIN_DATE to MAX_DATE in `timeZone`. */
export function clampToSupportedDates(timeMs: number, timeZone: string): number {
  if (timeMs > ALWAYS_SUPPORTED_START_MS && timeMs < ALWAYS_SUPPORTED_END_MS) return timeMs;
  const { startMs } = getLocalDay(MIN_DATE, timeZone);
  return clampNumber(timeMs, startMs, getLocalDay(MAX_DATE, timeZone).endMs - MINUTE_MS);
}
