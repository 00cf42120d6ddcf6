import { MINUTE_MS } from '../../math/durations';
import { clampNumber } from '../../math/numbers';
import type { TimeRange } from '../astronomy';

/** Returns the position of `timeMs` in `range`, from 0 to 1. */
export function getRangeFraction(timeMs: number, { startMs, endMs }: TimeRange): number {
  return (timeMs - startMs) / (endMs - startMs);
}

/** Rounds `timeMs` to a whole minute of `range`, and keeps it before the exclusive end. */
export function snapToRange(timeMs: number, { startMs, endMs }: TimeRange): number {
  const snappedMs = startMs + Math.round((timeMs - startMs) / MINUTE_MS) * MINUTE_MS;
  return clampNumber(snappedMs, startMs, endMs - MINUTE_MS);
}

export function getTimeAtFraction(fraction: number, range: TimeRange): number {
  return snapToRange(range.startMs + fraction * (range.endMs - range.startMs), range);
}
