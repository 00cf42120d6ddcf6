import { vec3 } from 'gl-matrix';
import { HOUR_MS, MINUTE_MS } from '../../math/durations';
import { createSequence, getConsecutivePairs } from '../../math/numbers';
import {
  findPreviousMoonEvent,
  getHorizonEvents,
  getMoonPath,
  type MoonPass,
  splitPathAtHorizon,
  type TimeRange,
} from '../astronomy';
import type { MoonDay } from '../moon/moonDay';
import type { Direction } from '../orientation/attitude';
import { toDirection } from './arProjection';

/** About one circuit of the sky; a longer path would overlap itself. */
const MAX_RANGE_MS = 27 * HOUR_MS;
const HALF_CIRCUIT_MS = 12 * HOUR_MS;
const LEAD_OUT_MS = HOUR_MS / 2;
/** An hour this close to a rise or set has no label, to leave room for the event's. */
const EVENT_CLEARANCE_MS = 20 * MINUTE_MS;
/** Dashes are fixed in the sky: two in each 10-minute step, as fractions of that step. */
const DASH_FRACTIONS = [
  [0, 0.25],
  [0.5, 0.75],
];

/** Returns the times to draw: one circuit that holds the selected time and ends after `pass` does. */
export function getSceneRange(day: MoonDay, { rise, set }: MoonPass, isUp: boolean): TimeRange {
  const middleMs = (rise.timeMs + set.timeMs) / 2;
  const range = isUp
    ? {
        startMs: Math.min(middleMs - HALF_CIRCUIT_MS, rise.timeMs - LEAD_OUT_MS),
        endMs: Math.max(middleMs + HALF_CIRCUIT_MS, set.timeMs + LEAD_OUT_MS),
      }
    : {
        startMs: findPreviousMoonEvent('set', rise.timeMs, day.site).timeMs,
        endMs: set.timeMs + LEAD_OUT_MS,
      };
  if (range.endMs - range.startMs <= MAX_RANGE_MS) return range;

  // At high latitude a pass, or the wait for one, can last for days.
  const { startMs, endMs } = day.path.range;
  const endsSoon = set.timeMs < endMs + HALF_CIRCUIT_MS;
  return { startMs, endMs: endsSoon ? Math.max(endMs, set.timeMs + LEAD_OUT_MS) : endMs };
}

function getDashes(directions: Direction[]): Direction[][] {
  return getConsecutivePairs(directions).flatMap(([from, to]) =>
    DASH_FRACTIONS.map((fractions) =>
      fractions.map(
        (fraction) =>
          from.map((value, axis) => value + ((to[axis] as number) - value) * fraction) as Direction,
      ),
    ),
  );
}

/** Returns the unit vector across the path at `direction`, away from the elevated celestial pole. */
function getPathNormal(direction: Direction, lat: number): Direction {
  const pole = toDirection({ azimuthDeg: lat < 0 ? 180 : 0, altitudeDeg: Math.abs(lat) });
  const normal: Direction = [0, 0, 0];
  vec3.cross(normal, direction, vec3.cross(normal, direction, pole));
  return vec3.normalize(normal, normal) as Direction;
}

/** Returns the direction that lies `angleRad` from `direction` toward the perpendicular `normal`. */
export function offsetDirection(
  direction: Direction,
  normal: Direction,
  angleRad: number,
): Direction {
  const result: Direction = [0, 0, 0];
  return vec3.normalize(
    result,
    vec3.scaleAndAdd(result, direction, normal, Math.tan(angleRad)),
  ) as Direction;
}

export function createPathScene(day: MoonDay, pass: MoonPass, isUp: boolean) {
  const path = getMoonPath(getSceneRange(day, pass, isUp), day.site);
  const segments = splitPathAtHorizon(path).map((segment) => ({
    isUp: segment.isUp,
    directions: segment.points.map(toDirection),
  }));
  const events = getHorizonEvents(path);
  return {
    solidLines: segments.filter((segment) => segment.isUp).map((segment) => segment.directions),
    dashedLines: segments
      .filter((segment) => !segment.isUp)
      .flatMap((segment) => getDashes(segment.directions)),
    events: events.map((event) => ({ event, direction: toDirection(event) })),
    hours: path.hourPoints.map((point) => ({
      timeMs: point.timeMs,
      isUp: point.isUp,
      direction: toDirection(point),
      labelNormal: events.some(({ timeMs }) => Math.abs(timeMs - point.timeMs) < EVENT_CLEARANCE_MS)
        ? null
        : getPathNormal(toDirection(point), day.site.lat),
    })),
  };
}

export type PathScene = ReturnType<typeof createPathScene>;

const LABEL_INTERVAL_DEG = 15;

/** Returns the horizon with its ticks and labelled bearings, counted from the displayed north. */
export function createHorizonScene(northOffsetDeg: number) {
  const getDirection = (bearingDeg: number, altitudeDeg: number) =>
    toDirection({ azimuthDeg: bearingDeg + northOffsetDeg, altitudeDeg });
  const ticks = createSequence(0, 355, 5).map((bearingDeg) => [
    getDirection(bearingDeg, 0),
    getDirection(bearingDeg, bearingDeg % LABEL_INTERVAL_DEG === 0 ? -0.9 : -0.45),
  ]);
  return {
    lines: [createSequence(0, 360, 9).map((bearingDeg) => getDirection(bearingDeg, 0)), ...ticks],
    labels: createSequence(0, 359, LABEL_INTERVAL_DEG).map((bearingDeg) => ({
      bearingDeg,
      direction: getDirection(bearingDeg, -2.2),
    })),
  };
}
