import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useServices } from '../services/ServicesContext';

/** True while the enclosing screen has focus and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const { lifecycle } = useServices();
  const isForeground = useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);
  return useIsFocused() && isForeground;
}
