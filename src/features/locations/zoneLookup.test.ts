import { assert, property } from 'fast-check';
import { expect, test } from 'vitest';
import { createObserverArbitrary } from '../../../dev/testing/arbitraries';
import { formatUtcOffset } from '../time/timeFormat';
import { isKnownZone } from '../time/zones';
import { describeZone, findGpsZone, findZoneCandidates } from './zoneLookup';

const JULY_MS = Date.UTC(2027, 6, 1);
const TORNIO = { lat: 65.85, lon: 24.15 };

test('Ciudad Juárez is at UTC−6 in July', () => {
  const [timeZone] = findZoneCandidates({ lat: 31.69, lon: -106.42 }, JULY_MS);
  expect(formatUtcOffset(JULY_MS, timeZone)).toBe('UTC−6');
});

test('the open sea is described by its offset alone', () => {
  const zones = findZoneCandidates({ lat: 30, lon: -150 }, JULY_MS);
  expect(zones.map((zone) => describeZone(zone, JULY_MS))).toEqual(['UTC−10']);
});

test('Tornio offers Helsinki beside the zone that the lookup returns', () => {
  expect(findZoneCandidates(TORNIO, JULY_MS)).toEqual(['Europe/Stockholm', 'Europe/Helsinki']);
});

test('a border between zones with equal offsets needs no choice', () => {
  expect(findZoneCandidates({ lat: 48.58, lon: 7.79 }, JULY_MS)).toHaveLength(1);
});

test.each([
  ['Europe/Helsinki', 'Europe/Helsinki'],
  ['Europe/Tallinn', 'Europe/Helsinki'],
  ['Asia/Tokyo', 'Europe/Stockholm'],
  [null, 'Europe/Stockholm'],
])('in Tornio, a phone set to %s takes %s', (phoneZone, expected) => {
  expect(findGpsZone(TORNIO, JULY_MS, phoneZone)).toBe(expected);
});

test('every point on the globe has a known zone', () => {
  const examples = [[{ lat: 90, lon: 180 }], [{ lat: -90, lon: -180 }]];
  assert(
    property(createObserverArbitrary(), (coordinates) =>
      findZoneCandidates(coordinates, JULY_MS).every(isKnownZone),
    ),
    { examples },
  );
});

test('a null latitude is rejected instead of being read as 0', () => {
  expect(() => findZoneCandidates({ lat: null, lon: 0 }, JULY_MS)).toThrow(/lat .* got null/);
});
