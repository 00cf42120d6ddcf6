import { assert, constantFrom, property } from 'fast-check';
import { expect, test } from 'vitest';
import { LONDON, QUITO } from '../../../dev/sites';
import { createObserverArbitrary, timeArbitrary } from '../../../dev/testing/arbitraries';
import { getConsecutivePairs } from '../../math/numbers';
import { getDistance } from '../../math/plane';
import { getMoonSnapshot } from '../moon/moonDay';
import { createDialGeometry } from './dialGeometry';
import { doCirclesOverlap, findTappedTimeMs, layOutDial } from './dialLayout';
import { fitDial } from './dialSize';

const CENTER = { x: 0, y: 0 };
const GEOMETRY = createDialGeometry(358, 0);

function createLayout(iso, site = LONDON) {
  const { day, pass } = getMoonSnapshot(Date.parse(iso), site);
  return layOutDial(day, pass, GEOMETRY, 24);
}

test.each([
  [90, 0],
  [45, 0.31],
  [0, 0.62],
])('altitude %d° lies at %d of the radius', (altitudeDeg, expected) => {
  expect(GEOMETRY.getRadius(altitudeDeg) / GEOMETRY.outerRadius).toBeCloseTo(expected, 9);
});

test('east is to the right', () => {
  expect(GEOMETRY.projectDirection({ azimuthDeg: 90, altitudeDeg: 0 })).toEqual({
    x: GEOMETRY.horizonRadius,
    y: expect.closeTo(0, 9),
  });
});

test('the path changes style exactly at the rise and set markers', () => {
  const { segments, markers } = createLayout('2027-01-17T21:20Z');
  getConsecutivePairs(segments).forEach(([before, after], index) => {
    expect(getDistance(before.points.at(-1), markers[index])).toBeCloseTo(0, 6);
    expect(getDistance(after.points[0], markers[index])).toBeCloseTo(0, 6);
  });
  expect(markers).toHaveLength(2);
});

test.each([
  ['01:00', ['pass', 'below', 'otherPass']],
  ['07:00', ['otherPass', 'below', 'pass']],
  ['21:20', ['otherPass', 'below', 'pass']],
])('at %s the segments are %j', (time, expected) => {
  expect(createLayout(`2027-01-17T${time}Z`).segments.map(({ tone }) => tone)).toEqual(expected);
});

test('a path through the nadir stays outside the horizon ring', () => {
  const points = createLayout('2027-01-13T19:00-05:00', QUITO).segments[0].points;
  const midpointRadii = getConsecutivePairs(points).map(([from, to]) =>
    getDistance({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }, CENTER),
  );
  expect(Math.min(...midpointRadii)).toBeGreaterThan(GEOMETRY.horizonRadius);
});

test('no label overlaps another label, a dot or a marker', () => {
  assert(
    property(
      timeArbitrary,
      createObserverArbitrary(),
      constantFrom(240, 358),
      constantFrom(12, 24),
      (timeMs, observer, size, timeFormat) => {
        const { day, pass } = getMoonSnapshot(timeMs, { ...observer, id: 'site', timeZone: 'UTC' });
        const { labels, dots, markers } = layOutDial(
          day,
          pass,
          createDialGeometry(size, 0),
          timeFormat,
        );
        const shapes = [...labels, ...dots, ...markers];
        expect(labels.length).toBeGreaterThan(3);
        expect(
          labels.filter((label) =>
            shapes.some((shape) => shape !== label && doCirclesOverlap(label, shape)),
          ),
        ).toEqual([]);
      },
    ),
  );
});

test('a tap on a marker selects its event, not the dot under it', () => {
  const layout = createLayout('2027-01-17T21:20Z');
  expect(findTappedTimeMs(layout, layout.dots[11])).toBe(layout.markers[1].timeMs);
});

test('a tap far from the path selects nothing', () => {
  expect(findTappedTimeMs(createLayout('2027-01-17T21:20Z'), { x: 0, y: 160 })).toBeNull();
});

test.each([
  [520, { dialSize: 358, hasLegend: true }],
  [480, { dialSize: 358, hasLegend: false }],
  [416, { dialSize: 300, hasLegend: false }],
  [300, { dialSize: 240, hasLegend: false }],
])('a height of %d pt gives %j', (height, expected) => {
  expect(fitDial({ width: 358, height }, 1)).toMatchObject(expected);
});
