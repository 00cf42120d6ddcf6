import { getAngleDifference } from '../../math/angles';
import { DAY_MS, SECOND_MS } from '../../math/durations';
import { memoizeByKey } from '../../math/memoize';
import { createSequence } from '../../math/numbers';
import { getElongationDeg } from './suncalcAdapter';
import type { MainPhase, Phase, PhaseEvent, TimeRange } from './types';
import { assertRange, assertTime } from './validation';

// A quarter index counts main phases from the mean new moon of 2000-01-06 (Meeus 49.1).
const EPOCH_MS = Date.UTC(2000, 0, 6, 14, 20);
const SYNODIC_MONTH_MS = 29.530588861 * DAY_MS;
const QUARTER_MS = SYNODIC_MONTH_MS / 4;

/** Upper bound on the difference between a mean phase and the true phase. */
const MAX_MEAN_PHASE_ERROR_MS = DAY_MS;
/** A secant step below this value leaves an error under one second. */
const CONVERGED_STEP_MS = 60 * SECOND_MS;
const PHASE_CACHE_SIZE = 512;

const NEW_MOON_MAX_AGE_DAYS = 1;
const NEW_MOON_MIN_AGE_DAYS = 28.5;
const MAIN_PHASE_WINDOW_MS = DAY_MS;

const MAIN_PHASES = ['new', 'firstQuarter', 'full', 'lastQuarter'] as const;
const FOLLOWING_PHASE: Record<MainPhase, Phase> = {
  new: 'waxingCrescent',
  firstQuarter: 'waxingGibbous',
  full: 'waningGibbous',
  lastQuarter: 'waningCrescent',
};

const getPhaseEvent = memoizeByKey((quarterIndex: number): PhaseEvent => {
  const quarter = (((quarterIndex % 4) + 4) % 4) as 0 | 1 | 2 | 3;
  const getErrorDeg = (timeMs: number) =>
    getAngleDifference(quarter * 90, getElongationDeg(timeMs));

  let timeMs = Math.round(EPOCH_MS + quarterIndex * QUARTER_MS);
  let errorDeg = getErrorDeg(timeMs);
  let stepMs = (-errorDeg * SYNODIC_MONTH_MS) / 360;
  while (Math.abs(stepMs) > CONVERGED_STEP_MS) {
    timeMs += stepMs;
    const nextErrorDeg = getErrorDeg(timeMs);
    stepMs *= nextErrorDeg / (errorDeg - nextErrorDeg);
    errorDeg = nextErrorDeg;
  }
  return { type: MAIN_PHASES[quarter], timeMs: Math.round(timeMs + stepMs) };
}, PHASE_CACHE_SIZE);

/** Returns the index of the last main phase at or before `timeMs` that is a multiple of `stride`. */
function findQuarterIndex(timeMs: number, stride = 1): number {
  const elapsedMs = timeMs + MAX_MEAN_PHASE_ERROR_MS - EPOCH_MS;
  const index = Math.floor(elapsedMs / (QUARTER_MS * stride)) * stride;
  return getPhaseEvent(index).timeMs <= timeMs ? index : index - stride;
}

export function findPreviousNewMoonMs(timeMs: number): number {
  return getPhaseEvent(findQuarterIndex(timeMs, 4)).timeMs;
}

export function findPhaseEvents(range: TimeRange): PhaseEvent[] {
  assertRange(range);
  const firstIndex = findQuarterIndex(range.startMs - 1) + 1;
  return createSequence(firstIndex, findQuarterIndex(range.endMs - 1)).map(getPhaseEvent);
}

/** Equals `findPhaseEvents(range).length`, in constant time. */
export function countPhaseEvents(range: TimeRange): number {
  assertRange(range);
  return findQuarterIndex(range.endMs - 1) - findQuarterIndex(range.startMs - 1);
}

/** Returns the first main phase strictly after `timeMs`. */
export function findNextPhaseEvent(timeMs: number): PhaseEvent {
  assertTime(timeMs);
  return getPhaseEvent(findQuarterIndex(timeMs) + 1);
}

export function isMoonWaxing(timeMs: number): boolean {
  const { type } = getPhaseEvent(findQuarterIndex(timeMs));
  return type === 'new' || type === 'firstQuarter';
}

export function getPhase(timeMs: number): Phase {
  assertTime(timeMs);
  const ageDays = (timeMs - findPreviousNewMoonMs(timeMs)) / DAY_MS;
  if (ageDays < NEW_MOON_MAX_AGE_DAYS || ageDays > NEW_MOON_MIN_AGE_DAYS) return 'new';

  const previous = getPhaseEvent(findQuarterIndex(timeMs));
  const nearby = [previous, findNextPhaseEvent(timeMs)].find(
    (event) => event.type !== 'new' && Math.abs(event.timeMs - timeMs) <= MAIN_PHASE_WINDOW_MS,
  );
  return nearby?.type ?? FOLLOWING_PHASE[previous.type];
}
