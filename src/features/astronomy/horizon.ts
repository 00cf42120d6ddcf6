import { RADIANS_PER_DEGREE } from '../../math/angles';
import type { LocalVector } from './topocentric';

const MOON_RADIUS_KM = 1737.4;
const SIN_HORIZON_REFRACTION = Math.sin((34 / 60) * RADIANS_PER_DEGREE);

/**
 * Returns the height of the moon's upper limb over a flat horizon with 34′ of refraction, in
 * radians near zero. The moon is up where the result is positive.
 */
export function getHorizonClearance(moon: LocalVector): number {
  return (moon.up + MOON_RADIUS_KM) / moon.distanceKm + SIN_HORIZON_REFRACTION;
}
