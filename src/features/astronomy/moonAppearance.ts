import { normalizeDegrees, RADIANS_PER_DEGREE } from '../../math/angles';
import { getMoonVector, getSunVector } from './ephemeris';
import { getMoonPosition } from './moonPosition';
import { isMoonWaxing } from './phases';
import { createLocalTransform, type LocalVector } from './topocentric';
import type { Observer, Vector } from './types';

/** Both angles are clockwise from straight up, as the observer sees the disc. */
export type MoonAppearance = {
  phaseAngleDeg: number;
  brightLimbAngleDeg: number;
  northPoleAngleDeg: number;
};

// The lunar axis stays within 1.6° of the ecliptic pole, here placed far enough to have no parallax.
const OBLIQUITY_RAD = 23.44 * RADIANS_PER_DEGREE;
const ECLIPTIC_POLE: Vector = {
  x: 0,
  y: -1e12 * Math.sin(OBLIQUITY_RAD),
  z: 1e12 * Math.cos(OBLIQUITY_RAD),
};

/** Returns the direction from `moon` toward `target` on the sky, clockwise from the zenith. */
function getPositionAngleDeg(moon: LocalVector, target: LocalVector): number {
  const rightward = target.east * moon.north - target.north * moon.east;
  const alongMoon = target.east * moon.east + target.north * moon.north + target.up * moon.up;
  const upward = target.up * moon.distanceKm - (alongMoon * moon.up) / moon.distanceKm;
  return normalizeDegrees(Math.atan2(rightward, upward) / RADIANS_PER_DEGREE);
}

/** Returns the disc as tilted in the observer's sky at `timeMs`. */
export function getMoonAppearance(timeMs: number, observer: Observer): MoonAppearance {
  const { phaseAngleDeg } = getMoonPosition(timeMs, observer);
  const toLocal = createLocalTransform(observer);
  const moon = toLocal(getMoonVector(timeMs), timeMs);
  return {
    phaseAngleDeg,
    brightLimbAngleDeg: getPositionAngleDeg(moon, toLocal(getSunVector(timeMs), timeMs)),
    northPoleAngleDeg: getPositionAngleDeg(moon, toLocal(ECLIPTIC_POLE, timeMs)),
  };
}

/** Returns the disc as lists show it: north up, or south up where `lat` is negative. */
export function getUprightAppearance(
  { timeMs, phaseAngleDeg }: { timeMs: number; phaseAngleDeg: number },
  lat: number,
): MoonAppearance {
  const northPoleAngleDeg = lat < 0 ? 180 : 0;
  return {
    phaseAngleDeg,
    northPoleAngleDeg,
    brightLimbAngleDeg: normalizeDegrees(northPoleAngleDeg + (isMoonWaxing(timeMs) ? 90 : 270)),
  };
}
