import { expect, test } from 'vitest';
import { SOUTH_POLE, SYDNEY } from '../../../dev/sites';
import { normalizeDegrees } from '../../math/angles';
import { getMagneticField } from './magneticField';

test('magnetic 355° in Sydney on 2027-01-11 is true 7.8°', () => {
  const { declinationDeg } = getMagneticField(SYDNEY, Date.UTC(2027, 0, 11));
  expect(normalizeDegrees(355 + declinationDeg)).toBeCloseTo(7.8, 1);
});

test.each([1900, 2031, 2100])('the year %d takes the nearest date of the model', (year) => {
  expect(Math.abs(getMagneticField(SYDNEY, Date.UTC(year, 0)).declinationDeg - 12.7)).toBeLessThan(
    0.5,
  );
});

test.each([SOUTH_POLE, { lat: 90, lon: 0 }])('pole %# has a finite declination', (pole) => {
  expect(Number.isFinite(getMagneticField(pole, Date.UTC(2027, 0)).declinationDeg)).toBe(true);
});
