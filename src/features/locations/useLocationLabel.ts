import { useFocusedStore } from '../../hooks/useFocusedStore';
import { formatUtcOffset } from '../time/timeFormat';
import { getSelectedTimeMs, useTimeStore } from '../time/timeStore';
import { useActiveLocation } from './activeLocation';
import { useGpsStatus } from './gpsStore';
import { isFixOutdated } from './gpsWording';
import { GPS_LOCATION_ID } from './location';

/** Returns the active location's name, and its UTC offset at the selected time. */
export function useLocationLabel() {
  const { id, name, timeZone } = useActiveLocation();
  const gpsStatus = useGpsStatus();
  const utcOffset = useFocusedStore(useTimeStore(), (state) =>
    formatUtcOffset(getSelectedTimeMs(state, timeZone), timeZone),
  );
  return {
    name: id === GPS_LOCATION_ID && isFixOutdated(gpsStatus) ? 'Last GPS position' : name,
    utcOffset,
  };
}
