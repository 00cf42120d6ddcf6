import { expect, test } from 'vitest';
import { formatBearing, formatBearingValue, formatDegrees, formatHeight } from './angleFormat';

const TRUE_DEGREES = { angleUnit: 'deg', northRef: 'true', northOffsetDeg: 0 };

test.each([
  [359.6, 0, '0°'],
  [359.96, 1, '0.0°'],
  [227.54, 1, '227.5°'],
])('the bearing %d with %d decimals reads %s', (azimuthDeg, fractionDigits, expected) => {
  expect(formatBearingValue(azimuthDeg, TRUE_DEGREES, fractionDigits)).toBe(expected);
});

test.each([
  [{}, '8° N'],
  [{ angleUnit: 'points' }, 'N'],
  [{ northRef: 'magnetic', northOffsetDeg: 22 }, '346° NNW mag'],
])('a true azimuth of 7.8° with %j reads %s', (changes, expected) => {
  expect(formatBearing(7.8, { ...TRUE_DEGREES, ...changes })).toBe(expected);
});

test.each([
  [-0.4, '0°'],
  [-0.6, '−1°'],
])('the angle %d reads %s', (angleDeg, expected) => {
  expect(formatDegrees(angleDeg)).toBe(expected);
});

test.each([
  [54.6, '55° up'],
  [-0.2, 'on the horizon'],
  [-12, '12° below'],
])('the altitude %d reads %s', (altitudeDeg, expected) => {
  expect(formatHeight(altitudeDeg)).toBe(expected);
});
