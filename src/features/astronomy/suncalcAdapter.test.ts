import * as Astronomy from 'astronomy-engine';
import { assert, property } from 'fast-check';
import { expect, test } from 'vitest';
import { timeArbitrary } from '../../../dev/testing/arbitraries';
import { RADIANS_PER_DEGREE } from '../../math/angles';
import { getMoonVector, getSiderealAngleRad } from './ephemeris';
import { getGeocentricMoon, getGeocentricSun } from './suncalcAdapter';

function getExpectedDeclinationDeg(body, timeMs) {
  const date = new Date(timeMs);
  const vector = Astronomy.RotateVector(
    Astronomy.Rotation_EQJ_EQD(date),
    Astronomy.GeoVector(body, date, true),
  );
  return Astronomy.EquatorFromVector(vector).dec;
}

// Parallax is about 0.9° and refraction up to 0.48°, so a change to either one fails these tests.
test.each([
  ['moon', Astronomy.Body.Moon, getGeocentricMoon],
  ['sun', Astronomy.Body.Sun, getGeocentricSun],
])("the %s's declination is free of suncalc's parallax and refraction", (_, body, getBody) => {
  assert(
    property(timeArbitrary, (timeMs) => {
      const actualDeg = getBody(timeMs).declinationRad / RADIANS_PER_DEGREE;
      expect(Math.abs(actualDeg - getExpectedDeclinationDeg(body, timeMs))).toBeLessThan(0.006);
    }),
  );
});

test('interpolation stays within 3 arcseconds of suncalc', () => {
  assert(
    property(timeArbitrary, (timeMs) => {
      const expected = getGeocentricMoon(timeMs);
      const { x, y, z } = getMoonVector(timeMs);
      const hourAngleRad = getSiderealAngleRad(timeMs) - Math.atan2(y, x);
      const errorRad = Math.hypot(
        Math.sin(hourAngleRad - expected.greenwichHourAngleRad),
        Math.asin(z / Math.hypot(x, y, z)) - expected.declinationRad,
      );
      expect((errorRad / RADIANS_PER_DEGREE) * 3600).toBeLessThan(3);
    }),
  );
});
