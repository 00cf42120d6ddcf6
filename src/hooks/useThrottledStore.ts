import { useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';

const THROTTLE_INTERVAL_MS = 200;

/** Returns a primitive selected from a sensor-driven `store`, rendering at most five times a second. */
export function useThrottledStore<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
) {
  const [value, setValue] = useState(() => selectValue(store.getState()));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const scheduleUpdate = () => {
      timer ??= setTimeout(() => {
        timer = undefined;
        setValue(selectValue(store.getState()));
      }, THROTTLE_INTERVAL_MS);
    };
    scheduleUpdate();
    const unsubscribe = store.subscribe(scheduleUpdate);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store, selectValue]);
  return value;
}
