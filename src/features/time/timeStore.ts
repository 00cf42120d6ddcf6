import { createStore } from 'zustand';
import { createRequiredContext } from '../../hooks/createRequiredContext';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import { MINUTE_MS } from '../../math/durations';
import type { Services, Unsubscribe } from '../../services/types';
import { useActiveLocation } from '../locations/activeLocation';
import { getLocalDate } from './localDate';
import { clampToSupportedDates } from './localDay';

export type TimeState = {
  /** The clock's current minute. */
  nowMs: number;
  /** Null while the selected time follows the clock. */
  fixedTimeMs: number | null;
};

function floorToMinute(timeMs: number): number {
  return Math.floor(timeMs / MINUTE_MS) * MINUTE_MS;
}

export function createTimeStore(clock: Services['clock']) {
  const store = createStore<TimeState>(() => ({
    nowMs: floorToMinute(clock.getTimeMs()),
    fixedTimeMs: null,
  }));

  return {
    ...store,
    selectTime: (fixedTimeMs: number) => store.setState({ fixedTimeMs }),
    selectLiveTime: () => store.setState({ fixedTimeMs: null }),
    /** Updates `nowMs` immediately, then at the start of every minute. */
    startClock(): Unsubscribe {
      let timer: ReturnType<typeof setTimeout>;
      const updateClock = () => {
        const timeMs = clock.getTimeMs();
        const nowMs = floorToMinute(timeMs);
        store.setState({ nowMs });
        timer = setTimeout(updateClock, nowMs + MINUTE_MS - timeMs);
      };
      updateClock();
      return () => clearTimeout(timer);
    },
  };
}

type TimeStore = ReturnType<typeof createTimeStore>;

export const [TimeStoreProvider, useTimeStore] = createRequiredContext<TimeStore>('TimeStore');

export function getSelectedTimeMs({ fixedTimeMs, nowMs }: TimeState, timeZone: string): number {
  return clampToSupportedDates(fixedTimeMs ?? nowMs, timeZone);
}

export function useSelectedTimeMs(): number {
  const { timeZone } = useActiveLocation();
  return useFocusedStore(useTimeStore(), (state) => getSelectedTimeMs(state, timeZone));
}

export function useSelectedDate(): string {
  const { timeZone } = useActiveLocation();
  return useFocusedStore(useTimeStore(), (state) =>
    getLocalDate(getSelectedTimeMs(state, timeZone), timeZone),
  );
}

/** Returns the current date at the active location. */
export function useTodayDate(): string {
  const { timeZone } = useActiveLocation();
  return useFocusedStore(useTimeStore(), ({ nowMs }) => getLocalDate(nowMs, timeZone));
}

export function useIsLiveTime(): boolean {
  return useFocusedStore(useTimeStore(), ({ fixedTimeMs }) => fixedTimeMs === null);
}
