import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

/** Selects from `store`, and subscribes only while the enclosing screen has focus. */
export function useFocusedStore<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
): Value {
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => (isFocused ? store.subscribe(listener) : () => {}),
    [isFocused, store],
  );
  return useSyncExternalStore(subscribe, () => selectValue(store.getState()));
}
