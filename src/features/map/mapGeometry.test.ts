import { assert, constantFrom, property } from 'fast-check';
import { expect, test } from 'vitest';
import { LONDON, SOUTH_POLE } from '../../../dev/sites';
import {
  createObserverArbitrary,
  createUniformArbitrary,
  timeArbitrary,
} from '../../../dev/testing/arbitraries';
import { getAngleDifference, RADIANS_PER_DEGREE } from '../../math/angles';
import { doRectsOverlap, getDirectionDeg } from '../../math/plane';
import { ECCENTRICITY_SQUARED } from '../../math/wgs84';
import { getDistanceM } from '../locations/location';
import { getMoonSnapshot } from '../moon/moonDay';
import { createDisplayFormat } from '../settings/displayFormat';
import { layOutDayLabels } from './labelLayout';
import {
  createCamera,
  createProjection,
  fitCamera,
  getMetersPerPoint,
  panCamera,
  zoomCamera,
} from './mercator';
import { getMapOrigin, toGeographicCoordinates } from './polarFrame';
import { getDayRays, getRayPositions } from './rays';

const SIZE = { width: 390, height: 750 };
const AREA = { left: 8, top: 170, right: 382, bottom: 580 };
const SETTINGS = { timeFormat: 24, angleUnit: 'deg', northRef: 'true' };

function toEarthCentered([lon, lat]) {
  const [lonRad, latRad] = [lon * RADIANS_PER_DEGREE, lat * RADIANS_PER_DEGREE];
  const radius = 1 / Math.sqrt(1 - ECCENTRICITY_SQUARED * Math.sin(latRad) ** 2);
  return [
    radius * Math.cos(latRad) * Math.cos(lonRad),
    radius * Math.cos(latRad) * Math.sin(lonRad),
    radius * (1 - ECCENTRICITY_SQUARED) * Math.sin(latRad),
  ];
}

/** The azimuth of the line of sight between two points on the WGS84 ellipsoid. */
function getSightAzimuthDeg(from, to) {
  const origin = toEarthCentered(from);
  const [x, y, z] = toEarthCentered(to).map((value, axis) => value - origin[axis]);
  const [lonRad, latRad] = from.map((angleDeg) => angleDeg * RADIANS_PER_DEGREE);
  const east = y * Math.cos(lonRad) - x * Math.sin(lonRad);
  const north =
    z * Math.cos(latRad) - Math.sin(latRad) * (x * Math.cos(lonRad) + y * Math.sin(lonRad));
  return Math.atan2(east, north) / RADIANS_PER_DEGREE;
}

function layOutLabels(timeMs, site, offset = { x: 0, y: 0 }) {
  const { day, pass } = getMoonSnapshot(timeMs, site);
  const origin = getMapOrigin(site);
  const projection = createProjection(panCamera(createCamera(origin), offset), SIZE, origin.lon);
  const rays = getDayRays(day, pass, createDisplayFormat(SETTINGS, site, day.path.date));
  return {
    rays,
    labels: layOutDayLabels(rays, projection.toPoint([origin.lon, origin.lat]), projection, AREA),
  };
}

test('the far end of a ray lies on its azimuth within 0.01°', () => {
  assert(
    property(
      createObserverArbitrary(-85, 85),
      createUniformArbitrary(0, 360),
      (origin, azimuthDeg) => {
        const positions = getRayPositions(origin, azimuthDeg);
        expect(
          Math.abs(
            getAngleDifference(getSightAzimuthDeg(positions[0], positions.at(-1)), azimuthDeg),
          ),
        ).toBeLessThan(0.01);
      },
    ),
  );
});

test('a ray reaches beyond 100 km', () => {
  const [lon, lat] = getRayPositions(LONDON, 45).at(-1);
  expect(getDistanceM(LONDON, { lat, lon })).toBeGreaterThan(100_000);
});

test('on screen, a ray leaves the location at its azimuth, at any latitude and zoom', () => {
  assert(
    property(
      createObserverArbitrary(),
      createUniformArbitrary(0, 360),
      constantFrom(3, 10, 19),
      (site, azimuthDeg, zoom) => {
        const origin = getMapOrigin(site);
        const [start, next] = getRayPositions(origin, azimuthDeg).map(
          createProjection({ ...origin, zoom }, SIZE).toPoint,
        );
        expect(Math.abs(getAngleDifference(getDirectionDeg(start, next), azimuthDeg))).toBeLessThan(
          0.2,
        );
      },
    ),
  );
});

test('a ray stays in one piece when the camera is across the date line', () => {
  const origin = { lat: -16.8, lon: 179.99 };
  const projection = createProjection({ lat: -16.8, lon: -179.99, zoom: 8 }, SIZE, origin.lon);
  const xValues = getRayPositions(origin, 90).map((position) => projection.toPoint(position).x);
  expect(xValues[0]).toBeCloseTo(188, 0);
  expect(xValues).toEqual([...xValues].sort((first, second) => first - second));
});

test('labels stay inside the free area and apart', () => {
  assert(
    property(
      timeArbitrary,
      createObserverArbitrary(),
      createUniformArbitrary(-400, 400),
      (timeMs, observer, x) => {
        const rects = layOutLabels(
          timeMs,
          { ...observer, id: 'site', timeZone: 'UTC' },
          { x, y: x / 2 },
        ).labels.map(({ rect }) => rect);
        const isOutside = (rect) =>
          Math.min(
            rect.left - AREA.left,
            rect.top - AREA.top,
            AREA.right - rect.right,
            AREA.bottom - rect.bottom,
          ) < -1e-6;
        const isOverlapping = (rect) =>
          rects.some((other) => other !== rect && doRectsOverlap(rect, other));
        expect(rects.filter((rect) => isOutside(rect) || isOverlapping(rect))).toEqual([]);
      },
    ),
    { numRuns: 60 },
  );
});

test('on an ordinary day every hour, rise and set is labelled', () => {
  const { rays, labels } = layOutLabels(Date.parse('2027-01-17T21:20Z'), LONDON);
  expect(labels.map(({ ray }) => ray)).toEqual(rays.filter(({ text }) => text !== ''));
});

test('a line keeps its label when the location is panned off screen', () => {
  const { labels } = layOutLabels(Date.parse('2027-01-17T21:20Z'), LONDON, { x: -2000, y: -170 });
  expect(labels.map(({ ray }) => ray.text)).toEqual(['15h']);
});

test('zooming keeps the focal point on the same ground', () => {
  const camera = createCamera(LONDON);
  const getGround = (view) => createProjection(view, SIZE).toPosition({ x: 295, y: 425 });
  const [lon, lat] = getGround(camera);
  expect(getGround(zoomCamera(camera, 4, { x: 100, y: 50 }))).toEqual([
    expect.closeTo(lon, 9),
    expect.closeTo(lat, 9),
  ]);
});

test.each([
  ['a city', [-34.1, -33.58, 150.9, 151.34]],
  ['a region across the date line', [-20, -15, 177, -178]],
])('the camera for %s contains its bounding box', (_, bbox) => {
  const [south, north, west, east] = bbox;
  const { toPoint } = createProjection(
    fitCamera({ lat: south, lon: west, bbox }, SIZE),
    SIZE,
    west,
  );
  const corners = [toPoint([west, north]), toPoint([east < west ? east + 360 : east, south])];
  expect(corners.map(({ x }) => Math.round(x) + 0)).toEqual([0, SIZE.width]);
  expect(corners.every(({ y }) => y >= 0 && y <= SIZE.height)).toBe(true);
});

test('a bounding box without area does not zoom in without limit', () => {
  expect(getMetersPerPoint(fitCamera({ lat: 1, lon: 1, bbox: [1, 1, 1, 1] }, SIZE))).toBeCloseTo(
    3,
    6,
  );
});

test('a point in the polar frame keeps its distance and bearing from the pole', () => {
  expect(toGeographicCoordinates({ lat: 0, lon: 0.1 }, SOUTH_POLE)).toEqual({
    lat: expect.closeTo(-89.9, 3),
    lon: expect.closeTo(90, 0),
  });
});
