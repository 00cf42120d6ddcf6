import { RADIANS_PER_DEGREE } from '../../math/angles';
import { ECCENTRICITY_SQUARED, EQUATORIAL_RADIUS_KM } from '../../math/wgs84';
import { type Ephemeris, getSiderealAngleRad } from './ephemeris';
import type { Observer, Vector } from './types';
import { assertObserver } from './validation';

/** A position relative to the observer, in km. */
export type LocalVector = { east: number; north: number; up: number; distanceKm: number };

/** Converts a geocentric equatorial `vector` at `timeMs` to the observer's local frame. */
type LocalTransform = (vector: Vector, timeMs: number) => LocalVector;

const { sin, cos, tan, asin, atan2, sqrt } = Math;

const MIN_REFRACTED_ALTITUDE_DEG = -1;

/** The transform subtracts the observer's WGS84 position, which is the parallax correction. */
export function createLocalTransform(observer: Observer): LocalTransform {
  assertObserver(observer);
  const lonRad = observer.lon * RADIANS_PER_DEGREE;
  const sinLat = sin(observer.lat * RADIANS_PER_DEGREE);
  const cosLat = cos(observer.lat * RADIANS_PER_DEGREE);
  const elevationKm = (observer.elevationM ?? 0) / 1000;
  const normalRadiusKm = EQUATORIAL_RADIUS_KM / sqrt(1 - ECCENTRICITY_SQUARED * sinLat ** 2);
  const observerEquatorialKm = (normalRadiusKm + elevationKm) * cosLat;
  const observerPolarKm = (normalRadiusKm * (1 - ECCENTRICITY_SQUARED) + elevationKm) * sinLat;

  return ({ x, y, z }, timeMs) => {
    const siderealAngleRad = getSiderealAngleRad(timeMs) + lonRad;
    const sinAngle = sin(siderealAngleRad);
    const cosAngle = cos(siderealAngleRad);
    const meridian = x * cosAngle + y * sinAngle - observerEquatorialKm;
    const east = y * cosAngle - x * sinAngle;
    const polar = z - observerPolarKm;
    return {
      east,
      north: polar * cosLat - meridian * sinLat,
      up: meridian * cosLat + polar * sinLat,
      distanceKm: sqrt(meridian * meridian + east * east + polar * polar),
    };
  };
}

/** Returns the position of the body of `ephemeris` in the observer's local frame, by time. */
export function createLocalEphemeris(ephemeris: Ephemeris, observer: Observer) {
  const toLocal = createLocalTransform(observer);
  return (timeMs: number) => toLocal(ephemeris(timeMs), timeMs);
}

export function getAzimuthDeg({ east, north }: LocalVector): number {
  return (atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

export function getGeometricAltitudeDeg({ up, distanceKm }: LocalVector): number {
  return asin(up / distanceKm) / RADIANS_PER_DEGREE;
}

/** Applies Sæmundsson's refraction formula (1010 hPa, 10 °C) above -1°. */
export function applyRefraction(geometricAltitudeDeg: number): number {
  if (geometricAltitudeDeg <= MIN_REFRACTED_ALTITUDE_DEG) return geometricAltitudeDeg;
  const argumentDeg = geometricAltitudeDeg + 10.3 / (geometricAltitudeDeg + 5.11);
  return geometricAltitudeDeg + 1.02 / 60 / tan(argumentDeg * RADIANS_PER_DEGREE);
}
