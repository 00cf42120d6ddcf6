/** Property tests against astronomy-engine, an independent implementation. */
import * as Astronomy from 'astronomy-engine';
import { assert, pre, property } from 'fast-check';
import { expect, test } from 'vitest';
import { createObserverArbitrary, timeArbitrary } from '../../../dev/testing/arbitraries';
import { getAngleDifference, RADIANS_PER_DEGREE } from '../../math/angles';
import { DAY_MS, MINUTE_MS } from '../../math/durations';
import { createSequence } from '../../math/numbers';
import { findMoonEvents, findPhaseEvents, findRangesDarkerThan, getMoonPosition } from '.';

const { Moon, Sun } = Astronomy.Body;
const getDayRange = (startMs) => ({ startMs, endMs: startMs + DAY_MS });
const findRisesAndSets = (startMs, observer) =>
  findMoonEvents(getDayRange(startMs), observer).filter((event) => event.type !== 'transit');

function getExpectedPosition(body, timeMs, { lat, lon, elevationM }) {
  const observer = new Astronomy.Observer(lat, lon, elevationM);
  const { ra, dec, dist } = Astronomy.Equator(body, new Date(timeMs), observer, true, true);
  const { azimuth, altitude } = Astronomy.Horizon(new Date(timeMs), observer, ra, dec);
  return { azimuth, altitude, distanceKm: dist * Astronomy.KM_PER_AU };
}

function getExpectedClearanceDeg(timeMs, observer) {
  const { altitude, distanceKm } = getExpectedPosition(Moon, timeMs, observer);
  return altitude + Math.asin(1737.4 / distanceKm) / RADIANS_PER_DEGREE + 34 / 60;
}

test('the unrefracted position is within 0.02°', () => {
  assert(
    property(timeArbitrary, createObserverArbitrary(), (timeMs, observer) => {
      const actual = getMoonPosition(timeMs, observer);
      const expected = getExpectedPosition(Moon, timeMs, observer);
      const errorDeg = Math.hypot(
        actual.geometricAltitudeDeg - expected.altitude,
        getAngleDifference(actual.azimuthDeg, expected.azimuth) *
          Math.cos(expected.altitude * RADIANS_PER_DEGREE),
      );
      expect(errorDeg).toBeLessThan(0.02);
    }),
  );
});

test('the illumination is within 0.001', () => {
  assert(
    property(timeArbitrary, createObserverArbitrary(), (timeMs, observer) => {
      const expected = Astronomy.Illumination(Moon, new Date(timeMs)).phase_fraction;
      expect(Math.abs(getMoonPosition(timeMs, observer).illumination - expected)).toBeLessThan(
        1e-3,
      );
    }),
  );
});

test('the geocentric distance is within 50 km', () => {
  assert(
    property(timeArbitrary, createObserverArbitrary(), (timeMs, observer) => {
      const expectedKm = Astronomy.GeoMoon(new Date(timeMs)).Length() * Astronomy.KM_PER_AU;
      expect(Math.abs(getMoonPosition(timeMs, observer).distanceKm - expectedKm)).toBeLessThan(50);
    }),
  );
});

test('the upper limb is on the horizon at each rise and set', () => {
  assert(
    property(timeArbitrary, createObserverArbitrary(), (startMs, observer) => {
      for (const { timeMs } of findRisesAndSets(startMs, observer)) {
        expect(Math.abs(getExpectedClearanceDeg(timeMs, observer))).toBeLessThan(0.02);
      }
    }),
  );
});

test('rise and set times are within 10 s below 60° latitude', () => {
  assert(
    property(timeArbitrary, createObserverArbitrary(-59, 59), (startMs, site) => {
      const observer = new Astronomy.Observer(site.lat, site.lon, 0);
      for (const { type, timeMs } of findRisesAndSets(startMs, site)) {
        const searchStart = new Date(timeMs - 10 * MINUTE_MS);
        const direction = type === 'rise' ? 1 : -1;
        const expected = Astronomy.SearchRiseSet(Moon, observer, direction, searchStart, 1);
        expect(Math.abs(expected.date.getTime() - timeMs)).toBeLessThan(10_000);
      }
    }),
  );
});

test('polar days have the same number of rises and sets', () => {
  assert(
    property(timeArbitrary, createObserverArbitrary(60, 90), (startMs, observer) => {
      const clearances = createSequence(startMs, startMs + DAY_MS, 10 * MINUTE_MS).map((timeMs) =>
        getExpectedClearanceDeg(timeMs, observer),
      );
      const turningValues = clearances.filter(
        (value, index) => !((value - clearances[index - 1]) * (clearances[index + 1] - value) > 0),
      );
      pre(turningValues.every((value) => Math.abs(value) > 0.03));
      const signChanges = clearances
        .slice(1)
        .filter((value, index) => value * clearances[index] < 0);
      expect(findRisesAndSets(startMs, observer)).toHaveLength(signChanges.length);
    }),
  );
});

test('the next phase has the same type and is within 3 minutes', () => {
  assert(
    property(timeArbitrary, (startMs) => {
      const [actual] = findPhaseEvents({ startMs, endMs: startMs + 9 * DAY_MS });
      const expected = Astronomy.SearchMoonQuarter(new Date(actual.timeMs - DAY_MS));
      expect(actual.type).toBe(['new', 'firstQuarter', 'full', 'lastQuarter'][expected.quarter]);
      expect(Math.abs(actual.timeMs - expected.time.date.getTime())).toBeLessThan(3 * MINUTE_MS);
    }),
  );
});

test('the sun is at -18° where astronomical night begins', () => {
  assert(
    property(timeArbitrary, createObserverArbitrary(), (startMs, observer) => {
      const ranges = findRangesDarkerThan('astronomical', getDayRange(startMs), observer);
      for (const range of ranges.filter((candidate) => candidate.startMs > startMs)) {
        const { altitude } = getExpectedPosition(Sun, range.startMs, observer);
        expect(Math.abs(altitude + 18)).toBeLessThan(0.02);
      }
    }),
  );
});
