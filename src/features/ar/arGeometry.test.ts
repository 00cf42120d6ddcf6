import { assert, constantFrom, property } from 'fast-check';
import { expect, test } from 'vitest';
import { LONDON } from '../../../dev/sites';
import {
  createObserverArbitrary,
  createUniformArbitrary,
  timeArbitrary,
} from '../../../dev/testing/arbitraries';
import { RADIANS_PER_DEGREE } from '../../math/angles';
import { HOUR_MS } from '../../math/durations';
import { getConsecutivePairs } from '../../math/numbers';
import { getDistance } from '../../math/plane';
import { getMoonPosition } from '../astronomy';
import { getMoonSnapshot } from '../moon/moonDay';
import { getAttitudeFromRotation, getCameraAxes } from '../orientation/attitude';
import { getMagneticField } from '../orientation/magneticField';
import {
  createViewport,
  getEdgeArrow,
  projectDirection,
  projectPolylines,
  toDirection,
} from './arProjection';
import { createHorizonScene, createPathScene, getSceneRange } from './arScene';

const VIEWPORT = createViewport({ width: 390, height: 750 });
const CENTER = { x: 195, y: 375 };
const AREA = { left: 0, top: 100, right: 390, bottom: 600 };
const angleArbitrary = createUniformArbitrary(0, 360);

/** Returns the rotation that a phone reports with its camera aimed at a magnetic direction. */
function simulateRotation(azimuthDeg, altitudeDeg, rollDeg, platform) {
  const forward = toDirection({ azimuthDeg, altitudeDeg });
  const level = toDirection({ azimuthDeg: azimuthDeg + 90, altitudeDeg: 0 });
  const upright = toDirection({ azimuthDeg, altitudeDeg: altitudeDeg + 90 });
  const [sin, cos] = [
    Math.sin(rollDeg * RADIANS_PER_DEGREE),
    Math.cos(rollDeg * RADIANS_PER_DEGREE),
  ];
  const right = level.map((value, axis) => value * cos + upright[axis] * sin);
  const top = upright.map((value, axis) => value * cos - level[axis] * sin);
  return {
    alpha: Math.atan2(-top[0], top[1]) - (platform === 'ios' ? Math.PI / 2 : 0),
    beta: Math.asin(top[2]),
    gamma: Math.atan2(-right[2], -forward[2]),
  };
}

function aimCamera(azimuthDeg, altitudeDeg, rollDeg = 0) {
  return getCameraAxes(
    getAttitudeFromRotation(
      simulateRotation(azimuthDeg, altitudeDeg, rollDeg, 'android'),
      'android',
    ),
    0,
  );
}

test('a phone aimed at the moon, at any roll, has the marker within 1 pt of the centre', () => {
  assert(
    property(
      timeArbitrary,
      createObserverArbitrary(),
      angleArbitrary,
      constantFrom('ios', 'android'),
      (timeMs, observer, rollDeg, platform) => {
        const moon = getMoonPosition(timeMs, observer);
        const { declinationDeg } = getMagneticField(observer, timeMs);
        const reading = simulateRotation(
          moon.azimuthDeg - declinationDeg,
          moon.altitudeDeg,
          rollDeg,
          platform,
        );
        const axes = getCameraAxes(getAttitudeFromRotation(reading, platform), declinationDeg);
        expect(
          getDistance(projectDirection(toDirection(moon), axes, VIEWPORT), CENTER),
        ).toBeLessThan(1);
      },
    ),
  );
});

test('a direction 33.5° above the axis lies on the top edge', () => {
  const point = projectDirection(
    toDirection({ azimuthDeg: 0, altitudeDeg: 43.5 }),
    aimCamera(0, 10),
    VIEWPORT,
  );
  expect(point).toEqual({ x: expect.closeTo(195, 2), y: expect.closeTo(0, 2) });
});

test('a direction behind the camera is not mirrored into the view', () => {
  expect(
    projectDirection(
      toDirection({ azimuthDeg: 180, altitudeDeg: -10 }),
      aimCamera(0, 10),
      VIEWPORT,
    ),
  ).toBeNull();
});

test('no drawn segment streaks across the view, in any pose', () => {
  const { day, pass } = getMoonSnapshot(Date.parse('2027-01-17T21:20Z'), LONDON);
  const { solidLines, dashedLines } = createPathScene(day, pass, true);
  const polylines = [...solidLines, ...dashedLines, ...createHorizonScene(0).lines];
  assert(
    property(
      angleArbitrary,
      createUniformArbitrary(-90, 90),
      angleArbitrary,
      (azimuthDeg, altitudeDeg, rollDeg) => {
        const subpaths = projectPolylines(
          polylines,
          aimCamera(azimuthDeg, altitudeDeg, rollDeg),
          VIEWPORT,
        )
          .split('M')
          .slice(1);
        const lengths = subpaths.flatMap((subpath) => {
          const points = subpath
            .split('L')
            .map((pair) => pair.split(' ').map(Number))
            .map(([x, y]) => ({ x, y }));
          return getConsecutivePairs(points).map(([from, to]) => getDistance(from, to));
        });
        expect(Math.max(0, ...lengths)).toBeLessThan(250);
      },
    ),
  );
});

test.each([
  ['to the right', 60, 1, 90],
  ['behind, to the left', 190, 0, -90],
  ['overhead and behind', 180, 60, 0],
  ['below', 0, -60, 180],
])('the arrow for a moon %s points the shortest way', (_, azimuthDeg, altitudeDeg, expectedDeg) => {
  const arrow = getEdgeArrow(
    toDirection({ azimuthDeg, altitudeDeg }),
    aimCamera(0, 0.001),
    VIEWPORT,
    AREA,
    AREA,
  );
  expect(Math.cos(arrow.angleRad - expectedDeg * RADIANS_PER_DEGREE)).toBeGreaterThan(0.999);
});

test("an evening's path runs past midnight to that night's moonset", () => {
  const { day, pass } = getMoonSnapshot(Date.parse('2027-01-17T21:20Z'), LONDON);
  expect(createPathScene(day, pass, true).events.map(({ event }) => event)).toEqual([
    pass.rise,
    pass.set,
  ]);
});

test('the drawn range holds the selected time, and is at most a day and a half', () => {
  assert(
    property(timeArbitrary, createObserverArbitrary(), (timeMs, observer) => {
      const { day, pass, position } = getMoonSnapshot(timeMs, {
        ...observer,
        id: 'site',
        timeZone: 'UTC',
      });
      const { startMs, endMs } = getSceneRange(day, pass, position.isUp);
      expect(timeMs >= startMs && timeMs < endMs).toBe(true);
      expect(endMs - startMs).toBeLessThan(37 * HOUR_MS);
    }),
  );
});
