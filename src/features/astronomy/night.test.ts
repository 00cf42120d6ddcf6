import { expect, test } from 'vitest';
import { LONDON, LONGYEARBYEN } from '../../../dev/sites';
import { getLocalDate } from '../time/localDate';
import { getLocalDay } from '../time/localDay';
import { formatTime } from '../time/timeFormat';
import { evaluateNight, findNightBounds, selectNightBounds } from '.';

function getNight(iso, site = LONDON) {
  const timeMs = Date.parse(iso);
  const day = getLocalDay(getLocalDate(timeMs, site.timeZone), site.timeZone);
  return evaluateNight(selectNightBounds(findNightBounds(day, site), timeMs), site);
}

const formatLondonTime = (timeMs) => formatTime(timeMs, LONDON.timeZone, 24);

test('the dark sky runs from moonset to the start of morning twilight', () => {
  const [range] = getNight('2027-01-17T21:20Z').darkSkyRanges;
  expect([range.startMs, range.endMs].map(formatLondonTime)).toEqual(['04:06', '05:57']);
});

test('after midnight the night in progress is selected', () => {
  expect(getNight('2027-01-18T03:00Z')).toEqual(getNight('2027-01-17T21:20Z'));
});

test('after sunrise the coming night is selected', () => {
  expect(getNight('2027-01-17T09:00Z')).toEqual(getNight('2027-01-17T21:20Z'));
});

test.each([
  ['2027-01-22T21:00Z', 'moonUp', LONDON],
  ['2027-06-21T21:00Z', 'twilight', LONDON],
  ['2027-06-21T21:00Z', 'sunUp', LONGYEARBYEN],
])('the night of %s has no dark sky, because of %s', (iso, expected, site) => {
  expect(getNight(iso, site)).toMatchObject({ darkSkyRanges: [], noDarkSkyReason: expected });
});

test('a polar night has no sunset or sunrise', () => {
  expect(getNight('2027-01-05T21:00Z', LONGYEARBYEN)).toMatchObject({
    sunsetMs: null,
    sunriseMs: null,
  });
});

test.each([
  ['2027-01-07T21:00Z', 'none'],
  ['2027-01-11T21:00Z', 'faint'],
  ['2027-01-15T21:00Z', 'moderate'],
  ['2027-01-22T21:00Z', 'bright'],
])('the moonlight of %s is rated %s', (iso, expected) => {
  expect(getNight(iso).moonlight).toBe(expected);
});
