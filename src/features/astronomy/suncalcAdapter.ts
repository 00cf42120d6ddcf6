import * as SunCalc from 'suncalc';
import { RADIANS_PER_DEGREE } from '../../math/angles';

/** Geocentric coordinates without parallax or refraction. */
export type GeocentricCoordinates = {
  greenwichHourAngleRad: number;
  declinationRad: number;
  distanceKm: number;
};

// suncalc 2.1.4 applies parallax on a sphere of this radius and uses a constant solar distance.
const SUNCALC_EARTH_RADIUS_KM = 6378.14;
const SUN_DISTANCE_KM = 149_598_000;

// Fixed-point iteration counts; each leaves a residual below 0.05 arcseconds.
const REFRACTION_ITERATION_COUNT = 6;
const PARALLAX_ITERATION_COUNT = 3;

/** Inverts suncalc's refraction (Meeus 16.4), which keeps its 0° value below the horizon. */
function removeRefraction(apparentRad: number): number {
  let geometricRad = apparentRad;
  for (let iteration = 0; iteration < REFRACTION_ITERATION_COUNT; iteration++) {
    const clampedRad = geometricRad > 0 ? geometricRad : 0;
    geometricRad =
      apparentRad - 0.0002967 / Math.tan(clampedRad + 0.00312536 / (clampedRad + 0.08901179));
  }
  return geometricRad;
}

function removeParallax(topocentricRad: number, distanceKm: number): number {
  let geocentricRad = topocentricRad;
  for (let iteration = 0; iteration < PARALLAX_ITERATION_COUNT; iteration++) {
    geocentricRad =
      topocentricRad + Math.asin((SUNCALC_EARTH_RADIUS_KM / distanceKm) * Math.cos(geocentricRad));
  }
  return geocentricRad;
}

// At latitude 90°, longitude 0°, altitude equals declination and azimuth equals the Greenwich
// hour angle plus 180°. Both functions below query that position.

export function getGeocentricMoon(timeMs: number): GeocentricCoordinates {
  const { azimuth, altitude, distance } = SunCalc.getMoonPosition(new Date(timeMs), 90, 0);
  return {
    greenwichHourAngleRad: (azimuth - 180) * RADIANS_PER_DEGREE,
    declinationRad: removeParallax(removeRefraction(altitude * RADIANS_PER_DEGREE), distance),
    distanceKm: distance,
  };
}

export function getGeocentricSun(timeMs: number): GeocentricCoordinates {
  const { azimuth, altitude } = SunCalc.getPosition(new Date(timeMs), 90, 0);
  return {
    greenwichHourAngleRad: (azimuth - 180) * RADIANS_PER_DEGREE,
    declinationRad: removeRefraction(altitude * RADIANS_PER_DEGREE),
    distanceKm: SUN_DISTANCE_KM,
  };
}

/** Returns the moon's elongation in ecliptic longitude: 0 at new moon, 180 at full moon. */
export function getElongationDeg(timeMs: number): number {
  return SunCalc.getMoonIllumination(new Date(timeMs)).phase * 360;
}
