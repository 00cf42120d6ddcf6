import QuickLRU from 'quick-lru';

/** Caches the `maxSize` most recently used results of the pure function `compute`. */
export function memoizeByKey<Key, Value extends NonNullable<unknown>>(
  compute: (key: Key) => Value,
  maxSize: number,
): (key: Key) => Value {
  const cache = new QuickLRU<Key, Value>({ maxSize });
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
