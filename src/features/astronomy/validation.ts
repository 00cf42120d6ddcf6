import { assertInRange } from '../../math/numbers';
import type { Observer, TimeRange } from './types';

// One year of margin around 1900-2100, for searches that start at either end of that span.
const MIN_TIME_MS = Date.UTC(1899, 0, 1);
const MAX_TIME_MS = Date.UTC(2102, 0, 1);

export const MIN_ELEVATION_M = -500;
export const MAX_ELEVATION_M = 9000;

export function assertTime(timeMs: number, parameterName = 'timeMs') {
  assertInRange(parameterName, timeMs, MIN_TIME_MS, MAX_TIME_MS);
}

export function assertRange({ startMs, endMs }: TimeRange) {
  assertTime(startMs, 'range.startMs');
  assertInRange('range.endMs', endMs, startMs, MAX_TIME_MS);
}

export function assertObserver({ lat, lon, elevationM }: Observer) {
  assertInRange('observer.lat', lat, -90, 90);
  assertInRange('observer.lon', lon, -180, 180);
  assertInRange('observer.elevationM', elevationM ?? 0, MIN_ELEVATION_M, MAX_ELEVATION_M);
}
