import { findPositiveRanges, findTransitTimes } from './crossings';
import { getSunVector } from './ephemeris';
import { createLocalEphemeris, getGeometricAltitudeDeg } from './topocentric';
import type { Observer, TimeRange } from './types';
import { assertRange } from './validation';

/** Geometric altitude of the sun's centre at which each stage of daylight ends. */
export const SUN_ALTITUDE_DEG = { day: -0.833, civil: -6, nautical: -12, astronomical: -18 };

export type DaylightStage = keyof typeof SUN_ALTITUDE_DEG;

/** Returns the parts of `range` that are darker than `stage`. */
export function findRangesDarkerThan(
  stage: DaylightStage,
  range: TimeRange,
  observer: Observer,
): TimeRange[] {
  assertRange(range);
  const locateSun = createLocalEphemeris(getSunVector, observer);
  return findPositiveRanges(
    (timeMs) => SUN_ALTITUDE_DEG[stage] - getGeometricAltitudeDeg(locateSun(timeMs)),
    range,
  );
}

export function findSolarNoons(range: TimeRange, observer: Observer): number[] {
  assertRange(range);
  const locateSun = createLocalEphemeris(getSunVector, observer);
  return findTransitTimes((timeMs) => locateSun(timeMs).east, range);
}
