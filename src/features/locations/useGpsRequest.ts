import { useServices } from '../../services/ServicesContext';
import { useGpsStatus, useGpsStore } from './gpsStore';

/** Returns the action that can lead to a fix: a request, or the system settings once it is blocked. */
export function useGpsRequest(): () => void {
  const { links } = useServices();
  const { requestFix } = useGpsStore();
  return useGpsStatus() === 'blocked' ? links.openSystemSettings : requestFix;
}
