import { MINUTE_MS } from '../../math/durations';
import { createSequence } from '../../math/numbers';
import { getLocalDay, listLocalHours } from '../time/localDay';
import { findMoonEvents } from './moonEvents';
import { createMoonLocator } from './moonPosition';
import type { MoonEvent, MoonPosition, Observer, SkyPoint, TimeRange } from './types';

const POINT_INTERVAL_MS = 10 * MINUTE_MS;

type HourPoint = MoonPosition & { localHour: number };

export type MoonPath = {
  range: TimeRange;
  /** One point every 10 minutes, including both ends of `range`. */
  points: MoonPosition[];
  /** One point at each whole local hour in `range`; a repeated hour has two. */
  hourPoints: HourPoint[];
  /** Every rise, transit and set in `range`, in time order. */
  events: MoonEvent[];
};

export type DayPath = MoonPath & {
  date: string;
  locationId: string;
  /** The day's first event of each type. */
  rise: MoonEvent | null;
  transit: MoonEvent | null;
  set: MoonEvent | null;
  alwaysUp: boolean;
  alwaysDown: boolean;
};

/** A part of a path on one side of the horizon. Adjacent segments share their rise or set point. */
export type PathSegment = { isUp: boolean; startMs: number; points: SkyPoint[] };

export function getMoonPath(range: TimeRange, location: Observer & { timeZone: string }): MoonPath {
  const events = findMoonEvents(range, location);
  const locateMoon = createMoonLocator(range, location);
  const pointTimes = createSequence(range.startMs, range.endMs - 1, POINT_INTERVAL_MS);
  return {
    range,
    events,
    points: [...pointTimes, range.endMs].map(locateMoon),
    hourPoints: listLocalHours(range, location.timeZone).map(({ timeMs, localHour }) =>
      Object.assign(locateMoon(timeMs), { localHour }),
    ),
  };
}

export function getDayPath(
  localDate: string,
  location: Observer & { id: string; timeZone: string },
): DayPath {
  const range = getLocalDay(localDate, location.timeZone);
  if (range.startMs === range.endMs) {
    throw new RangeError(`localDate must exist in ${location.timeZone}, got ${localDate}`);
  }
  const path = getMoonPath(range, location);
  const findFirstEvent = (type: MoonEvent['type']) =>
    path.events.find((event) => event.type === type) ?? null;
  const rise = findFirstEvent('rise');
  const set = findFirstEvent('set');
  const hasCrossing = rise !== null || set !== null;
  const isUpAtStart = path.points[0]?.isUp === true;
  return {
    ...path,
    date: localDate,
    locationId: location.id,
    rise,
    transit: findFirstEvent('transit'),
    set,
    alwaysUp: !hasCrossing && isUpAtStart,
    alwaysDown: !hasCrossing && !isUpAtStart,
  };
}

export function getHorizonEvents(path: MoonPath): MoonEvent[] {
  return path.events.filter((event) => event.type !== 'transit');
}

/** Splits `path` exactly at each rise and set. */
export function splitPathAtHorizon(path: MoonPath): PathSegment[] {
  const crossings = getHorizonEvents(path);
  return [undefined, ...crossings].map((start, index) => {
    const end = crossings[index];
    const interiorPoints = path.points.filter(
      ({ timeMs }) => (!start || timeMs > start.timeMs) && (!end || timeMs < end.timeMs),
    );
    return {
      isUp: start ? start.type === 'rise' : path.points[0]?.isUp === true,
      startMs: start?.timeMs ?? path.range.startMs,
      points: [start, ...interiorPoints, end].filter((point) => point !== undefined),
    };
  });
}
