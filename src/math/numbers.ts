export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Returns `start`, `start + step`, ... up to and including `end`. */
export function createSequence(start: number, end: number, step = 1): number[] {
  const values: number[] = [];
  for (let value = start; value <= end; value += step) values.push(value);
  return values;
}

/** Returns every pair of consecutive elements of `items`. */
export function getConsecutivePairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}

/** Throws a RangeError that names `parameterName` unless `value` is a number in [min, max]. */
export function assertInRange(parameterName: string, value: number, min: number, max: number) {
  if (!Number.isFinite(value) || value < min || value > max) {
    throw new RangeError(`${parameterName} must be a number from ${min} to ${max}, got ${value}`);
  }
}
