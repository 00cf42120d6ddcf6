import { RADIANS_PER_DEGREE } from '../../math/angles';
import { DAY_MS } from '../../math/durations';
import { getMoonVector, getSunVector } from './ephemeris';
import { getHorizonClearance } from './horizon';
import { findPreviousNewMoonMs } from './phases';
import {
  applyRefraction,
  createLocalTransform,
  getAzimuthDeg,
  getGeometricAltitudeDeg,
} from './topocentric';
import type { MoonPosition, Observer, TimeRange, Vector } from './types';
import { assertTime } from './validation';

const { acos, sqrt } = Math;

/** Returns the cosine of the angle between the Earth-to-moon and moon-to-sun directions. */
function getPhaseCosine({ x, y, z }: Vector, distanceKm: number, sun: Vector): number {
  const toSunX = sun.x - x;
  const toSunY = sun.y - y;
  const toSunZ = sun.z - z;
  const sunDistanceKm = sqrt(toSunX * toSunX + toSunY * toSunY + toSunZ * toSunZ);
  return (x * toSunX + y * toSunY + z * toSunZ) / (distanceKm * sunDistanceKm);
}

/** Returns a position function for times in `range`, which must hold at most one new moon. */
export function createMoonLocator(range: TimeRange, observer: Observer) {
  const toLocal = createLocalTransform(observer);
  const firstNewMoonMs = findPreviousNewMoonMs(range.startMs);
  const lastNewMoonMs = findPreviousNewMoonMs(range.endMs);

  return (timeMs: number): MoonPosition => {
    const moon = getMoonVector(timeMs);
    const local = toLocal(moon, timeMs);
    const geometricAltitudeDeg = getGeometricAltitudeDeg(local);
    const distanceKm = sqrt(moon.x * moon.x + moon.y * moon.y + moon.z * moon.z);
    const phaseCosine = getPhaseCosine(moon, distanceKm, getSunVector(timeMs));
    return {
      timeMs,
      azimuthDeg: getAzimuthDeg(local),
      altitudeDeg: applyRefraction(geometricAltitudeDeg),
      geometricAltitudeDeg,
      isUp: getHorizonClearance(local) > 0,
      distanceKm,
      illumination: (1 - phaseCosine) / 2,
      phaseAngleDeg: acos(phaseCosine) / RADIANS_PER_DEGREE,
      ageDays: (timeMs - (timeMs < lastNewMoonMs ? firstNewMoonMs : lastNewMoonMs)) / DAY_MS,
    };
  };
}

export function getMoonPosition(timeMs: number, observer: Observer): MoonPosition {
  assertTime(timeMs);
  return createMoonLocator({ startMs: timeMs, endMs: timeMs }, observer)(timeMs);
}
