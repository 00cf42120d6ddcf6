import { SECOND_MS } from '../../math/durations';
import type { AxisReading } from '../../services/types';

/** Sensors report low accuracy while they start, so a low value must outlast this period. */
const STARTUP_PERIOD_MS = 2 * SECOND_MS;

// Relative deviations from the model's field strength; the gap between them is the hysteresis.
const DISTURBED_DEVIATION = 0.25;
const RECOVERED_DEVIATION = 0.15;

const MEDIUM_ACCURACY_LEVEL = 2;

/** Calls `onChange` only when the interference state changes; the initial state is false. */
export function startInterferenceMonitor(onChange: (hasInterference: boolean) => void) {
  let isStarting = true;
  let isLow = false;
  let isReported = false;

  function reportState(isNowLow: boolean) {
    isLow = isNowLow;
    if (isStarting || isLow === isReported) return;
    isReported = isLow;
    onChange(isReported);
  }

  const timer = setTimeout(() => {
    isStarting = false;
    reportState(isLow);
  }, STARTUP_PERIOD_MS);

  return {
    addAccuracyLevel: (level: number) => reportState(level < MEDIUM_ACCURACY_LEVEL),
    /** An uncalibrated magnetometer reads zero, which also counts as a deviation. */
    addFieldReading({ x, y, z }: AxisReading, expectedMicrotesla: number) {
      const deviation = Math.abs(Math.hypot(x, y, z) / expectedMicrotesla - 1);
      if (Number.isFinite(deviation)) {
        reportState(deviation > (isLow ? RECOVERED_DEVIATION : DISTURBED_DEVIATION));
      }
    },
    stop: () => clearTimeout(timer),
  };
}
