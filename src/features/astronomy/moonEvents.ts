import { DAY_MS } from '../../math/durations';
import { findCrossings, findTransitTimes } from './crossings';
import { getMoonVector } from './ephemeris';
import { getHorizonClearance } from './horizon';
import {
  applyRefraction,
  createLocalEphemeris,
  getAzimuthDeg,
  getGeometricAltitudeDeg,
} from './topocentric';
import type { MoonEvent, Observer, TimeRange } from './types';
import { assertRange } from './validation';

/** One appearance of the moon, from a rise to the following set. */
export type MoonPass = { rise: MoonEvent; set: MoonEvent };

export function findMoonEvents(range: TimeRange, observer: Observer): MoonEvent[] {
  assertRange(range);
  const locateMoon = createLocalEphemeris(getMoonVector, observer);
  const createEvent = (type: MoonEvent['type'], timeMs: number): MoonEvent => {
    const moon = locateMoon(timeMs);
    const altitudeDeg = applyRefraction(getGeometricAltitudeDeg(moon));
    return { type, timeMs, azimuthDeg: getAzimuthDeg(moon), altitudeDeg };
  };

  const crossings = findCrossings((timeMs) => getHorizonClearance(locateMoon(timeMs)), range);
  const transitTimes = findTransitTimes((timeMs) => locateMoon(timeMs).east, range);
  return [
    ...crossings.map(({ timeMs, isRising }) => createEvent(isRising ? 'rise' : 'set', timeMs)),
    ...transitTimes.map((timeMs) => createEvent('transit', timeMs)),
  ].sort((first, second) => first.timeMs - second.timeMs);
}

// The two searches below terminate because every event type occurs at least monthly everywhere.

/** Returns the first event of `type` at or after `timeMs`. */
export function findNextMoonEvent(
  type: MoonEvent['type'],
  timeMs: number,
  observer: Observer,
): MoonEvent {
  for (let startMs = timeMs; ; startMs += DAY_MS) {
    const events = findMoonEvents({ startMs, endMs: startMs + DAY_MS }, observer);
    const event = events.find((candidate) => candidate.type === type);
    if (event) return event;
  }
}

/** Returns the last event of `type` before `timeMs`. */
export function findPreviousMoonEvent(
  type: MoonEvent['type'],
  timeMs: number,
  observer: Observer,
): MoonEvent {
  for (let endMs = timeMs; ; endMs -= DAY_MS) {
    const events = findMoonEvents({ startMs: endMs - DAY_MS, endMs }, observer);
    const event = events.findLast((candidate) => candidate.type === type);
    if (event) return event;
  }
}

/** Returns the passes that end in `range`, followed by the first pass that ends after it. */
export function findMoonPasses(range: TimeRange, observer: Observer): MoonPass[] {
  const sets = findMoonEvents(range, observer).filter((event) => event.type === 'set');
  return [...sets, findNextMoonEvent('set', range.endMs, observer)].map((set) => ({
    rise: findPreviousMoonEvent('rise', set.timeMs, observer),
    set,
  }));
}

/** Returns the pass in progress at `timeMs`, or the next one when the moon is down. */
export function selectMoonPass(passes: MoonPass[], timeMs: number): MoonPass {
  const pass = passes.find(({ set }) => set.timeMs > timeMs);
  if (!pass) throw new RangeError(`timeMs must precede the last set in passes, got ${timeMs}`);
  return pass;
}

export function isInMoonPass({ rise, set }: MoonPass, timeMs: number): boolean {
  return timeMs >= rise.timeMs && timeMs <= set.timeMs;
}
