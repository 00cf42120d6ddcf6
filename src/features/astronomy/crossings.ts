import { HOUR_MS, SECOND_MS } from '../../math/durations';
import { clampNumber } from '../../math/numbers';
import { isInRange } from './timeRange';
import type { TimeRange } from './types';

type Signal = (timeMs: number) => number;
type Sample = { timeMs: number; value: number };
type Crossing = { timeMs: number; isRising: boolean };

function roundToSecond(timeMs: number): number {
  return Math.round(timeMs / SECOND_MS) * SECOND_MS;
}

/** Returns the first whole second after the sign change, by the Illinois false-position method. */
function refineCrossing(signal: Signal, before: Sample, after: Sample): number {
  let { timeMs: lowMs, value: lowValue } = before;
  let { timeMs: highMs, value: highValue } = after;
  const isRising = after.value > 0;
  let previousBound: 'low' | 'high' | undefined;
  while (highMs - lowMs > SECOND_MS) {
    const estimateMs = lowMs + ((highMs - lowMs) * lowValue) / (lowValue - highValue);
    const timeMs = clampNumber(roundToSecond(estimateMs), lowMs + SECOND_MS, highMs - SECOND_MS);
    const value = signal(timeMs);
    if (value > 0 === isRising) {
      if (previousBound === 'high') lowValue /= 2;
      highMs = timeMs;
      highValue = value;
      previousBound = 'high';
    } else {
      if (previousBound === 'low') highValue /= 2;
      lowMs = timeMs;
      lowValue = value;
      previousBound = 'low';
    }
  }
  return highMs;
}

/** Returns the offset from `current` of the vertex of the parabola through three hourly values. */
function getVertexOffsetMs(previous: number, current: number, next: number): number {
  return roundToSecond((HOUR_MS * (previous - next)) / (2 * (previous - 2 * current + next)));
}

/**
 * Samples `signal` at every UTC hour around `range`. A sample that is a local extremum is joined by
 * one at the true extremum, so that an excursion of a few minutes is still bracketed.
 */
function sampleSignal(signal: Signal, { startMs, endMs }: TimeRange): Sample[] {
  const firstMs = Math.floor((startMs - SECOND_MS) / HOUR_MS) * HOUR_MS;
  const samples: Sample[] = [];
  let previous = signal(firstMs - HOUR_MS);
  let current = signal(firstMs);
  for (let timeMs = firstMs; timeMs < endMs + HOUR_MS; timeMs += HOUR_MS) {
    const next = signal(timeMs + HOUR_MS);
    const sample = { timeMs, value: current };
    if (current > previous === next > current) {
      samples.push(sample);
    } else {
      const vertexMs = timeMs + getVertexOffsetMs(previous, current, next);
      const vertex = { timeMs: vertexMs, value: signal(vertexMs) };
      samples.push(...(vertexMs < timeMs ? [vertex, sample] : [sample, vertex]));
    }
    previous = current;
    current = next;
  }
  return samples;
}

/** Finds every sign change of `signal` in `range`. `signal` must vary on a scale of hours. */
export function findCrossings(signal: Signal, range: TimeRange): Crossing[] {
  const crossings: Crossing[] = [];
  let before: Sample | undefined;
  for (const after of sampleSignal(signal, range)) {
    if (before && before.value > 0 !== after.value > 0) {
      const timeMs = refineCrossing(signal, before, after);
      if (isInRange(timeMs, range)) {
        crossings.push({ timeMs, isRising: after.value > 0 });
      }
    }
    before = after;
  }
  return crossings;
}

const TRANSIT_SAMPLE_INTERVAL_MS = 4 * HOUR_MS;

/** Finds each upper transit in `range`: where a body's `getEastComponent` turns negative. */
export function findTransitTimes(getEastComponent: Signal, range: TimeRange): number[] {
  const firstMs =
    Math.floor((range.startMs - SECOND_MS) / TRANSIT_SAMPLE_INTERVAL_MS) *
    TRANSIT_SAMPLE_INTERVAL_MS;
  const transitTimes: number[] = [];
  let before = { timeMs: firstMs, value: getEastComponent(firstMs) };
  while (before.timeMs < range.endMs) {
    const timeMs = before.timeMs + TRANSIT_SAMPLE_INTERVAL_MS;
    const after = { timeMs, value: getEastComponent(timeMs) };
    if (before.value > 0 && after.value <= 0) {
      transitTimes.push(refineCrossing(getEastComponent, before, after));
    }
    before = after;
  }
  return transitTimes.filter((timeMs) => isInRange(timeMs, range));
}

/** Returns the parts of `range` in which `signal` is positive. */
export function findPositiveRanges(signal: Signal, range: TimeRange): TimeRange[] {
  const ranges: TimeRange[] = [];
  let startMs = signal(range.startMs) > 0 ? range.startMs : null;
  for (const { timeMs, isRising } of findCrossings(signal, range)) {
    if (!isRising && startMs !== null) ranges.push({ startMs, endMs: timeMs });
    startMs = isRising ? timeMs : null;
  }
  if (startMs !== null) ranges.push({ startMs, endMs: range.endMs });
  return ranges;
}
