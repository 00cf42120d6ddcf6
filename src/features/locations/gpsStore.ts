import { createStore, useStore } from 'zustand';
import { createRequiredContext } from '../../hooks/createRequiredContext';
import { MINUTE_MS, SECOND_MS } from '../../math/durations';
import type { PermissionStatus, Services, Unsubscribe } from '../../services/types';
import { type GpsFix, gpsFixSchema } from './location';
import type { LocationStore } from './locationStore';

export type GpsStatus =
  | Exclude<PermissionStatus, 'granted'>
  | 'checking'
  | 'servicesOff'
  | 'locating'
  | 'failed'
  | 'ready';

const MAX_FIX_AGE_MS = 10 * MINUTE_MS;
const MAX_FIX_ERROR_M = 500;
const FIX_TIMEOUT_MS = 20 * SECOND_MS;
const CHECK_INTERVAL_MS = MINUTE_MS;

function needsRefresh(fix: GpsFix | null, nowMs: number): boolean {
  if (!fix) return true;
  return Math.abs(nowMs - Date.parse(fix.at)) > MAX_FIX_AGE_MS || fix.accuracyM > MAX_FIX_ERROR_M;
}

export function createGpsStore({ gps, clock }: Services, locationStore: LocationStore) {
  const store = createStore<{ status: GpsStatus }>(() => ({ status: 'checking' }));
  const setStatus = (status: GpsStatus) => store.setState({ status });

  /** A fix that arrives after the timeout is still used. */
  async function fetchFix() {
    setStatus('locating');
    const reportFailure = () => store.getState().status === 'locating' && setStatus('failed');
    const timer = setTimeout(reportFailure, FIX_TIMEOUT_MS);
    try {
      const { timeMs, ...position } = await gps.getReading();
      const lastGpsFix = gpsFixSchema.parse({ ...position, at: new Date(timeMs).toISOString() });
      locationStore.setState({ lastGpsFix });
      setStatus('ready');
    } catch {
      reportFailure();
    } finally {
      clearTimeout(timer);
    }
  }

  async function updateFix(isForced: boolean) {
    // iOS reports the permission as denied while location services are off, so test those first.
    if (!(await gps.isEnabled())) return setStatus('servicesOff');
    const permission = await gps.getPermission();
    if (permission !== 'granted') {
      // A position is not kept once the user has withdrawn permission.
      if (permission !== 'undetermined') locationStore.setState({ lastGpsFix: null });
      return setStatus(permission);
    }
    if (store.getState().status === 'locating') return;
    if (isForced || needsRefresh(locationStore.getState().lastGpsFix, clock.getTimeMs())) {
      return fetchFix();
    }
    setStatus('ready');
  }

  const checkFix = () => updateFix(false).catch(() => setStatus('failed'));

  return {
    ...store,
    /** Prompts for permission where the system allows it, then fetches a new fix. */
    requestFix: () =>
      gps
        .requestPermission()
        .then(() => updateFix(true))
        .catch(() => setStatus('failed')),
    /** Applies the refresh rule immediately and then periodically, without prompting. */
    startMonitoring(): Unsubscribe {
      void checkFix();
      const timer = setInterval(checkFix, CHECK_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}

type GpsStore = ReturnType<typeof createGpsStore>;

export const [GpsStoreProvider, useGpsStore] = createRequiredContext<GpsStore>('GpsStore');

export function useGpsStatus(): GpsStatus {
  return useStore(useGpsStore(), (state) => state.status);
}

export function useHasLocationAccess(): boolean {
  return useStore(useGpsStore(), ({ status }) => ['locating', 'failed', 'ready'].includes(status));
}
