import { assert, property } from 'fast-check';
import { expect, test } from 'vitest';
import { APIA, LONDON, NEW_YORK, QUITO, SYDNEY } from '../../../dev/sites';
import { timeArbitrary } from '../../../dev/testing/arbitraries';
import { RADIANS_PER_DEGREE } from '../../math/angles';
import { DAY_MS } from '../../math/durations';
import { getLocalDate } from '../time/localDate';
import {
  countPhaseEvents,
  findNextPhaseEvent,
  findPhaseEvents,
  getMoonAppearance,
  getMoonPosition,
  getPhase,
  getUprightAppearance,
} from '.';

test.each([
  ['2024-09-16', NEW_YORK, '2024-09-17'],
  ['2024-09-16', LONDON, '2024-09-18'],
  ['2027-01-20', APIA, '2027-01-23'],
])('the full moon after %s falls on the local date of site %#', (searchDate, site, expected) => {
  const { type, timeMs } = findNextPhaseEvent(Date.parse(searchDate));
  expect([type, getLocalDate(timeMs, site.timeZone)]).toEqual(['full', expected]);
});

test.each([
  ['2021-08-22T07:03-05:00', 'full'],
  ['2027-01-08T20:00Z', 'new'],
  ['2027-01-08T21:00Z', 'waxingCrescent'],
  ['2027-01-14T21:00Z', 'firstQuarter'],
  ['2027-01-16T21:00Z', 'waxingGibbous'],
  ['2027-01-23T13:00Z', 'waningGibbous'],
  ['2027-01-30T10:00Z', 'lastQuarter'],
  ['2027-02-05T08:00Z', 'waningCrescent'],
  ['2027-02-05T09:00Z', 'new'],
])('the phase at %s is %s', (iso, expected) => {
  expect(getPhase(Date.parse(iso))).toBe(expected);
});

test('the age restarts at the new moon', () => {
  const { timeMs } = findNextPhaseEvent(Date.parse('2027-01-05'));
  expect(getMoonPosition(timeMs - 1, LONDON).ageDays).toBeGreaterThan(29);
  expect(getMoonPosition(timeMs, LONDON).ageDays).toBe(0);
});

test('illumination equals (1 - cos(phase angle)) / 2', () => {
  assert(
    property(timeArbitrary, (timeMs) => {
      const { illumination, phaseAngleDeg } = getMoonPosition(timeMs, LONDON);
      expect(illumination).toBeCloseTo((1 - Math.cos(phaseAngleDeg * RADIANS_PER_DEGREE)) / 2, 9);
    }),
  );
});

test('countPhaseEvents agrees with findPhaseEvents', () => {
  assert(
    property(timeArbitrary, (startMs) => {
      const range = { startMs, endMs: startMs + 31 * DAY_MS };
      expect(countPhaseEvents(range)).toBe(findPhaseEvents(range).length);
    }),
  );
});

test.each([
  ['2024-09-25T05:00+10:00', 100, SYDNEY],
  ['2024-09-25T06:30+01:00', 248, LONDON],
  ['2027-01-11T19:00-05:00', 198, QUITO],
])('the bright limb at %s points %d° clockwise from up', (iso, expectedDeg, site) => {
  const { brightLimbAngleDeg } = getMoonAppearance(Date.parse(iso), site);
  expect(Math.abs(brightLimbAngleDeg - expectedDeg)).toBeLessThan(1);
});

test('at first quarter the bright limb is 90° clockwise from the lunar north pole', () => {
  const appearance = getMoonAppearance(Date.parse('2027-01-15T20:35Z'), LONDON);
  const angleDeg = (appearance.brightLimbAngleDeg - appearance.northPoleAngleDeg + 360) % 360;
  expect(Math.abs(angleDeg - 90)).toBeLessThan(2);
});

test.each([
  [51, 90],
  [-34, 270],
])('an upright waxing disc at latitude %d is lit from %d°', (lat, expectedDeg) => {
  const position = getMoonPosition(Date.parse('2027-01-12'), LONDON);
  expect(getUprightAppearance(position, lat).brightLimbAngleDeg).toBe(expectedDeg);
});
