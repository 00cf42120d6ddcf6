import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';

export function useKeepAwake(isEnabled: boolean) {
  const { display } = useServices();
  useEffect(() => (isEnabled ? display.keepAwake() : undefined), [display, isEnabled]);
}
