import { useMemo } from 'react';
import { useActiveLocation } from '../locations/activeLocation';
import { useSelectedTimeMs } from '../time/timeStore';
import { getMoonSnapshot, type MoonSnapshot } from './moonDay';

/** Returns the moon at the selected time and the active location. */
export function useMoonSnapshot(): MoonSnapshot {
  const location = useActiveLocation();
  const timeMs = useSelectedTimeMs();
  return useMemo(() => getMoonSnapshot(timeMs, location), [timeMs, location]);
}
