import { integer, record, constant } from 'fast-check';

/** Uniform values in steps of 0.001; `double` would concentrate its samples near zero. */
export function createUniformArbitrary(min: number, max: number) {
  return integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
}

export function createObserverArbitrary(minLat = -90, maxLat = 90) {
  return record({
    lat: createUniformArbitrary(minLat, maxLat),
    lon: createUniformArbitrary(-180, 180),
    elevationM: constant(0),
  });
}

/** Whole minutes from 1900 to 2100. */
export const timeArbitrary = integer({
  min: Date.UTC(1900, 0, 1) / 60_000,
  max: Date.UTC(2100, 11, 30) / 60_000,
}).map((minutes) => minutes * 60_000);
