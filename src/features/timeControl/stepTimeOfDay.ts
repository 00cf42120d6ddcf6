import { getLocalDate } from '../time/localDate';
import { getLocalDay } from '../time/localDay';
import { snapToRange } from './timeScale';

/**
 * Moves `timeMs` by `stepMs` of elapsed time, wrapping within its local day. A skipped hour is
 * therefore never produced, and a repeated hour is reached twice.
 */
export function stepTimeOfDay(timeMs: number, stepMs: number, timeZone: string): number {
  const day = getLocalDay(getLocalDate(timeMs, timeZone), timeZone);
  const lengthMs = day.endMs - day.startMs;
  const elapsedMs = snapToRange(timeMs, day) - day.startMs + stepMs;
  return snapToRange(day.startMs + ((elapsedMs + lengthMs) % lengthMs), day);
}
