import { describe, expect, test } from 'vitest';
import { getAngleDifference, RADIANS_PER_DEGREE } from '../../math/angles';
import {
  getAttitudeFromRotation,
  getAttitudeFromVectors,
  getCameraAxes,
  getMagneticHeadingDeg,
  interpolateAttitude,
} from './attitude';

function createAttitude([alpha, beta, gamma], platform = 'android') {
  const reading = {
    alpha: alpha * RADIANS_PER_DEGREE,
    beta: beta * RADIANS_PER_DEGREE,
    gamma: gamma * RADIANS_PER_DEGREE,
  };
  return getAttitudeFromRotation(reading, platform);
}

function expectCameraDirection(attitude, azimuthDeg, altitudeDeg, offsetDeg = 0) {
  const [east, north, up] = getCameraAxes(attitude, offsetDeg).forward;
  expect(getAngleDifference(Math.atan2(east, north) / RADIANS_PER_DEGREE, azimuthDeg)).toBeCloseTo(
    0,
    0,
  );
  expect(Math.asin(up) / RADIANS_PER_DEGREE).toBeCloseTo(altitudeDeg, 1);
}

describe.each([
  ['android', 0, 1],
  ['ios', 1, -1],
])('on %s', (platform, columnIndex, accelerationSign) => {
  test('a flat phone with its top edge north has heading 0°', () => {
    const attitude = createAttitude(
      [
        [0, 0, 0],
        [-90, 0, 0],
      ][columnIndex],
      platform,
    );
    expect(getAngleDifference(0, getMagneticHeadingDeg(attitude))).toBeCloseTo(0, 3);
  });

  test.each([
    [
      0,
      30,
      [
        [180, 60, 180],
        [90, 60, 180],
      ],
    ],
    [
      90,
      30,
      [
        [90, 60, 180],
        [0, 60, 180],
      ],
    ],
    [
      180,
      -30,
      [
        [180, 60, 0],
        [90, 60, 0],
      ],
    ],
    [
      225,
      20,
      [
        [-83.08, 65.19, -144.58],
        [-173.08, 65.19, -144.58],
      ],
    ],
  ])(
    'the rotation for camera azimuth %d°, altitude %d° is decoded',
    (azimuthDeg, altitudeDeg, angles) => {
      expectCameraDirection(createAttitude(angles[columnIndex], platform), azimuthDeg, altitudeDeg);
    },
  );

  test.each([
    [-5, [0.996, 0.087], { x: -20, y: -44.8, z: -3.9 }],
    [30, [0.866, -0.5], { x: -20, y: -39, z: 22.5 }],
  ])(
    'without a gyroscope, a camera facing east at %d° is decoded',
    (altitudeDeg, [y, z], field) => {
      const acceleration = { x: 0, y: accelerationSign * y, z: accelerationSign * z };
      expectCameraDirection(getAttitudeFromVectors(acceleration, field, platform), 90, altitudeDeg);
    },
  );
});

test('a roll of 15° tilts the right edge out of the horizontal', () => {
  const { right, up } = getCameraAxes(createAttitude([-83.08, 65.19, -144.58]), 0);
  expect(Math.abs(Math.atan2(right[2], up[2]) / RADIANS_PER_DEGREE)).toBeCloseTo(15, 1);
});

test('an east declination increases the azimuth', () => {
  expectCameraDirection(createAttitude([90, 60, 180]), 102.8, 30, 12.8);
});

test('the heading does not flip when the camera points above the horizon', () => {
  expect(getMagneticHeadingDeg(createAttitude([90, 60, 180]))).toBeCloseTo(90, 3);
});

test('interpolation is steady across the horizon, where the angles jump by 180°', () => {
  expectCameraDirection(
    interpolateAttitude(createAttitude([0, 89, 0]), createAttitude([180, 89, 180]), 0.5),
    0,
    0,
  );
});

test('interpolation is steady across north', () => {
  expectCameraDirection(
    interpolateAttitude(createAttitude([179, 60, 180]), createAttitude([-179, 60, 180]), 0.5),
    0,
    30,
  );
});

test('interpolation is steady across the zenith', () => {
  const attitude = interpolateAttitude(
    createAttitude([180, 1, 180]),
    createAttitude([180, -1, -180]),
    0.5,
  );
  expect(getCameraAxes(attitude, 0).forward[2]).toBeCloseTo(1, 5);
});

test('a non-finite rotation is dropped', () => {
  expect(createAttitude([NaN, 0, 0])).toBeNull();
});

test.each([0, NaN])('a field reading of %d gives no attitude', (value) => {
  expect(
    getAttitudeFromVectors({ x: 0, y: 0, z: 1 }, { x: value, y: value, z: value }, 'android'),
  ).toBeNull();
});
