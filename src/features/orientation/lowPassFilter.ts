import { getAngleDifference, normalizeDegrees } from '../../math/angles';

const FILTER_FACTOR = 0.15;
export const FILTER_INTERVAL_MS = 1000 / 30;

/** After this many steps without a new sample, under 0.01° of a 180° turn remains. */
const SETTLED_STEP_COUNT = 61;

type Interpolate<Value> = (from: Value, to: Value, fraction: number) => Value;

export function interpolateHeading(fromDeg: number, toDeg: number, fraction: number): number {
  return normalizeDegrees(fromDeg + fraction * getAngleDifference(fromDeg, toDeg));
}

/**
 * Steps toward the newest sample on a fixed clock, because sensors stop reporting while the phone
 * rests. The first sample initialises the filter.
 */
export function startLowPassFilter<Value>(
  interpolate: Interpolate<Value>,
  onValue: (value: Value) => void,
) {
  let state: { value: Value; target: Value; stepCount: number } | undefined;
  const timer = setInterval(() => {
    if (!state || state.stepCount >= SETTLED_STEP_COUNT) return;
    state.stepCount++;
    state.value = interpolate(state.value, state.target, FILTER_FACTOR);
    onValue(state.value);
  }, FILTER_INTERVAL_MS);

  return {
    addSample(sample: Value) {
      state = { value: state?.value ?? sample, target: sample, stepCount: 0 };
    },
    stop: () => clearInterval(timer),
  };
}
