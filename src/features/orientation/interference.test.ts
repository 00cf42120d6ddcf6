import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { startInterferenceMonitor } from './interference';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function startMonitor() {
  const changes = [];
  return { changes, ...startInterferenceMonitor((state) => changes.push(state)) };
}

test('a low accuracy that ends within the first 2 s is not reported', () => {
  const monitor = startMonitor();
  monitor.addAccuracyLevel(0);
  vi.advanceTimersByTime(1900);
  monitor.addAccuracyLevel(3);
  vi.advanceTimersByTime(1000);
  expect(monitor.changes).toEqual([]);
});

test.each([
  [0, [true]],
  [1, [true]],
  [2, []],
  [3, []],
])('an accuracy level of %d that outlasts the first 2 s reports %j', (level, expected) => {
  const monitor = startMonitor();
  monitor.addAccuracyLevel(level);
  vi.advanceTimersByTime(2000);
  expect(monitor.changes).toEqual(expected);
});

test.each([
  ['stays between the thresholds', [60, 58], []],
  ['returns only to between the thresholds', [70, 60], [true]],
  ['returns to the model', [70, 52], [true, false]],
  ['is zero', [0], [true]],
  ['is not a number', [NaN], []],
])('a field strength that %s reports the expected changes', (_, strengths, expected) => {
  const monitor = startMonitor();
  vi.advanceTimersByTime(2000);
  strengths.forEach((z) => monitor.addFieldReading({ x: 0, y: 0, z }, 50));
  expect(monitor.changes).toEqual(expected);
});
