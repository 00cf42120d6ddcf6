import { RADIANS_PER_DEGREE } from '../../math/angles';
import { DAY_MS, HOUR_MS } from '../../math/durations';
import { memoizeByKey } from '../../math/memoize';
import { type GeocentricCoordinates, getGeocentricMoon, getGeocentricSun } from './suncalcAdapter';
import type { Vector } from './types';

/** Returns a body's geocentric equatorial position in km: x to the equinox, z to the north pole. */
export type Ephemeris = (timeMs: number) => Vector;

// Nodes lie on a fixed grid, so a result never depends on the range or screen that requests it.
const NODE_INTERVAL_MS = 12 * HOUR_MS;
const NODE_CACHE_SIZE = 256;

// Greenwich mean sidereal time, Meeus 12.4.
const J2000_MS = Date.UTC(2000, 0, 1, 12);
const SIDEREAL_ANGLE_AT_J2000_RAD = 280.46061837 * RADIANS_PER_DEGREE;
const SIDEREAL_RATE_RAD_PER_MS = (360.98564736629 * RADIANS_PER_DEGREE) / DAY_MS;

export function getSiderealAngleRad(timeMs: number): number {
  return SIDEREAL_ANGLE_AT_J2000_RAD + SIDEREAL_RATE_RAD_PER_MS * (timeMs - J2000_MS);
}

/** Interpolates `getCoordinates` with a cubic Lagrange polynomial through the four nearest nodes. */
function createEphemeris(getCoordinates: (timeMs: number) => GeocentricCoordinates): Ephemeris {
  const getNode = memoizeByKey((nodeIndex: number): Vector => {
    const timeMs = nodeIndex * NODE_INTERVAL_MS;
    const { greenwichHourAngleRad, declinationRad, distanceKm } = getCoordinates(timeMs);
    const rightAscensionRad = getSiderealAngleRad(timeMs) - greenwichHourAngleRad;
    const equatorialDistanceKm = distanceKm * Math.cos(declinationRad);
    return {
      x: equatorialDistanceKm * Math.cos(rightAscensionRad),
      y: equatorialDistanceKm * Math.sin(rightAscensionRad),
      z: distanceKm * Math.sin(declinationRad),
    };
  }, NODE_CACHE_SIZE);

  const getStencil = (index: number) => ({
    index,
    node0: getNode(index - 1),
    node1: getNode(index),
    node2: getNode(index + 1),
    node3: getNode(index + 2),
  });
  let stencil: ReturnType<typeof getStencil> | undefined;

  return (timeMs) => {
    const position = timeMs / NODE_INTERVAL_MS;
    const index = Math.floor(position);
    if (stencil?.index !== index) stencil = getStencil(index);
    const { node0, node1, node2, node3 } = stencil;
    const t = position - index;
    const outerFactor = (t * (t - 1)) / 6;
    const innerFactor = ((t + 1) * (t - 2)) / 2;
    const weight0 = outerFactor * (2 - t);
    const weight1 = innerFactor * (t - 1);
    const weight2 = innerFactor * -t;
    const weight3 = outerFactor * (t + 1);
    return {
      x: weight0 * node0.x + weight1 * node1.x + weight2 * node2.x + weight3 * node3.x,
      y: weight0 * node0.y + weight1 * node1.y + weight2 * node2.y + weight3 * node3.y,
      z: weight0 * node0.z + weight1 * node1.z + weight2 * node2.z + weight3 * node3.z,
    };
  };
}

export const getMoonVector = createEphemeris(getGeocentricMoon);
export const getSunVector = createEphemeris(getGeocentricSun);
