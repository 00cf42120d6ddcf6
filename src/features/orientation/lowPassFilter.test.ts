import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { FILTER_INTERVAL_MS, interpolateHeading, startLowPassFilter } from './lowPassFilter';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Feeds one sample per filter step, then waits `silenceMs`. Returns every output. */
function filterHeadings(samples, silenceMs = 0) {
  const outputs = [];
  const filter = startLowPassFilter(interpolateHeading, (value) => outputs.push(value));
  for (const sample of samples) {
    filter.addSample(sample);
    vi.advanceTimersByTime(Math.floor(FILTER_INTERVAL_MS));
  }
  vi.advanceTimersByTime(silenceMs);
  return outputs;
}

test('from 359°, a sample of 1° gives 359.3°', () => {
  expect(filterHeadings([359, 1]).at(-1)).toBeCloseTo(359.3, 9);
});

test('samples that alternate across north settle between them', () => {
  const samples = Array.from({ length: 100 }, (_, index) => (index % 2 ? 358.7 : 17.4));
  expect(Math.abs(filterHeadings(samples).at(-1) - 8)).toBeLessThan(1);
});

test('a turn completes after the samples stop', () => {
  expect(filterHeadings([0, 18, 36, 54, 72, 90], 3000).at(-1)).toBeCloseTo(90, 1);
});

test('a settled filter reports nothing more', () => {
  expect(filterHeadings([90], 60_000).length).toBeLessThan(70);
});
