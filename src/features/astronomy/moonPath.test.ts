import { assert, property } from 'fast-check';
import { describe, expect, test } from 'vitest';
import * as sites from '../../../dev/sites';
import { createObserverArbitrary, timeArbitrary } from '../../../dev/testing/arbitraries';
import { DAY_MS, MINUTE_MS } from '../../math/durations';
import {
  findMoonEvents,
  findMoonPasses,
  findNextMoonEvent,
  findPreviousMoonEvent,
  getDayPath,
  getHorizonEvents,
  getMoonPath,
  getMoonPosition,
  selectMoonPass,
  splitPathAtHorizon,
} from '.';

const LONDON = { ...sites.LONDON, lat: 51.5, lon: -0.12 };
const GRAZING_SITE = { id: 'grazing', lat: 70, lon: 0, elevationM: null, timeZone: 'UTC' };

function expectNear(event, expectedIso, toleranceMinutes = 1) {
  const errorMs = Math.abs(event.timeMs - Date.parse(expectedIso));
  expect(errorMs).toBeLessThanOrEqual(toleranceMinutes * MINUTE_MS);
}

describe('rises and sets of a local day', () => {
  test.each([
    ['no rise', sites.BUENOS_AIRES, '2017-11-08', ['set 09:52-03:00']],
    ['set before rise', LONDON, '2016-08-19', ['set 07:03+01:00', 'rise 20:45+01:00']],
    [
      'two rises',
      sites.OSTERSUND,
      '2024-07-02',
      ['rise 00:14+02:00', 'set 20:18+02:00', 'rise 23:58+02:00'],
    ],
    ['grazing', GRAZING_SITE, '2023-02-19', ['rise 11:28Z', 'set 12:05Z']],
    ['25-hour day', sites.NEW_YORK, '2027-11-07', ['set 00:51-04:00', 'rise 13:30-05:00']],
    ['no midnight', sites.SANTIAGO, '2027-09-05', ['rise 10:35-03:00']],
    ['zone far from longitude', sites.APIA, '2027-01-22', ['set 05:24+13:00', 'rise 18:48+13:00']],
  ])('%s', (_, site, date, descriptions) => {
    const expected = descriptions.map((description) => description.split(' '));
    const events = getHorizonEvents(getDayPath(date, site));
    expect(events.map((event) => event.type)).toEqual(expected.map(([type]) => type));
    events.forEach((event, index) =>
      expectNear(event, `${date}T${expected[index][1]}`, site.lat > 60 ? 3 : 1),
    );
  });
});

test('the rise after a day without one is early on the next day', () => {
  const { range } = getDayPath('2017-11-08', sites.BUENOS_AIRES);
  expectNear(findNextMoonEvent('rise', range.endMs, sites.BUENOS_AIRES), '2017-11-09T00:20-03:00');
});

test('a day between two transits has none', () => {
  const { transit, range } = getDayPath('2022-03-17', sites.BERLIN);
  expect(transit).toBeNull();
  expectNear(
    findPreviousMoonEvent('transit', range.startMs, sites.BERLIN),
    '2022-03-16T23:20+01:00',
  );
  expectNear(findNextMoonEvent('transit', range.endMs, sites.BERLIN), '2022-03-18T00:06+01:00');
});

test.each([
  ['2023-02-18', GRAZING_SITE],
  ['2022-01-02', sites.LONGYEARBYEN],
])('the moon is always down on %s, in one segment', (date, site) => {
  const path = getDayPath(date, site);
  expect(path).toMatchObject({ alwaysDown: true, alwaysUp: false, rise: null, set: null });
  expect(splitPathAtHorizon(path).map((segment) => segment.isUp)).toEqual([false]);
});

test('the moon is always up in Longyearbyen on 2022-01-15, from 13° to 37°', () => {
  const path = getDayPath('2022-01-15', sites.LONGYEARBYEN);
  const altitudes = path.points.map((point) => Math.round(point.altitudeDeg));
  expect(path.alwaysUp).toBe(true);
  expect([Math.min(...altitudes), Math.max(...altitudes)]).toEqual([13, 37]);
  expect(splitPathAtHorizon(path).map((segment) => segment.isUp)).toEqual([true]);
});

test('a moon that is up after midnight starts the day on an above-horizon segment', () => {
  const path = getDayPath('2024-06-11', sites.REYKJAVIK);
  expect(path.hourPoints[1].altitudeDeg).toBeCloseTo(7.7, 1);
  expect(splitPathAtHorizon(path)[0].isUp).toBe(true);
  expectNear(path.set, '2024-06-11T02:42Z', 3);
});

test('a 24-hour day has a point every 10 minutes, including both ends', () => {
  expect(getDayPath('2027-01-17', LONDON).points).toHaveLength(145);
});

test.each([
  ['25-hour day', '2027-11-07', sites.NEW_YORK, [0, 1, 1, 2], 25],
  ['23-hour day', '2027-03-14', sites.NEW_YORK, [0, 1, 3, 4], 23],
  ['day without midnight', '2027-09-05', sites.SANTIAGO, [1, 2, 3, 4], 23],
])('a %s has a point for each local hour', (_, date, site, firstHours, hourCount) => {
  const hours = getDayPath(date, site).hourPoints.map((point) => point.localHour);
  expect(hours.slice(0, 4)).toEqual(firstHours);
  expect(hours).toHaveLength(hourCount);
});

test.each([
  [90, 0, '1900-01-01'],
  [-90, 0, '2100-12-31'],
  [0, 180, '1900-01-01'],
  [0, -180, '2100-12-31'],
])('latitude %d, longitude %d on %s has finite points and a pass', (lat, lon, date) => {
  const site = { ...GRAZING_SITE, lat, lon };
  const path = getDayPath(date, site);
  expect(path.points.every((point) => Number.isFinite(point.azimuthDeg + point.altitudeDeg))).toBe(
    true,
  );
  expect(findMoonPasses(path.range, site).length).toBeGreaterThan(0);
});

test('every point of a segment is on the side of the horizon that the segment states', () => {
  assert(
    property(timeArbitrary, createObserverArbitrary(), (startMs, observer) => {
      const range = { startMs, endMs: startMs + DAY_MS };
      for (const segment of splitPathAtHorizon(
        getMoonPath(range, { ...observer, timeZone: 'UTC' }),
      )) {
        const sides = segment.points
          .slice(0, -1)
          .map(({ timeMs }) => getMoonPosition(timeMs, observer).isUp);
        expect(sides).not.toContain(!segment.isUp);
      }
    }),
  );
});

test('splitting a range at an event neither loses nor repeats an event', () => {
  assert(
    property(timeArbitrary, createObserverArbitrary(), (startMs, observer) => {
      const endMs = startMs + 2 * DAY_MS;
      const events = findMoonEvents({ startMs, endMs }, observer);
      const splitMs = events[0].timeMs;
      expect([
        ...findMoonEvents({ startMs, endMs: splitMs }, observer),
        ...findMoonEvents({ startMs: splitMs, endMs }, observer),
      ]).toEqual(events);
    }),
  );
});

test("an evening's pass ends with the next day's set", () => {
  const passes = findMoonPasses(getDayPath('2027-01-17', LONDON).range, LONDON);
  const { rise, set } = selectMoonPass(passes, Date.parse('2027-01-17T21:20Z'));
  expectNear(rise, '2027-01-17T11:06Z');
  expectNear(set, '2027-01-18T04:06Z');
});

test.each([
  [() => getMoonPosition(NaN, LONDON), /timeMs .* got NaN/],
  [() => getMoonPosition(0, { ...LONDON, lat: 91 }), /observer\.lat .* got 91/],
  [() => getMoonPosition(0, { ...LONDON, lon: null }), /observer\.lon .* got null/],
  [() => findMoonEvents({ startMs: 10, endMs: 5 }, LONDON), /range\.endMs .* got 5/],
  [() => getDayPath('2027-02-30', LONDON), /localDate .* got 2027-02-30/],
  [() => getDayPath('2011-12-30', sites.APIA), /localDate .* got 2011-12-30/],
  [() => getDayPath('2027-01-17', { ...LONDON, timeZone: 'Mars' }), /timeZone .* got Mars/],
])('invalid argument %# throws an error that names the parameter and value', (call, message) => {
  expect(call).toThrow(message);
});
