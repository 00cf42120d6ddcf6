import { IANAZone } from 'luxon';
import { afterEach, expect, test, vi } from 'vitest';
import { HOUR_MS } from '../../math/durations';
import { createSequence } from '../../math/numbers';
import { getUtcOffsetMs, getZone } from './zones';

afterEach(() => vi.restoreAllMocks());

test.each(['Europe/London', 'Africa/Casablanca', 'Australia/Lord_Howe'])(
  'cached offsets of %s equal uncached ones throughout a year',
  (timeZone) => {
    const times = createSequence(Date.UTC(2027, 0), Date.UTC(2028, 0), 5 * HOUR_MS);
    expect(times.map((timeMs) => getZone(timeZone).offset(timeMs))).toEqual(
      times.map((timeMs) => IANAZone.create(timeZone).offset(timeMs)),
    );
  },
);

test('a zone that the phone lacks uses its present-day equivalent', () => {
  vi.spyOn(IANAZone, 'isValidZone').mockImplementation((name) => name !== 'America/Coyhaique');
  expect(getZone('America/Coyhaique').name).toBe('America/Punta_Arenas');
  expect(getUtcOffsetMs(Date.UTC(2027, 6), 'America/Coyhaique')).toBe(-3 * HOUR_MS);
});
