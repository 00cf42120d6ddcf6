import { useMemo } from 'react';
import { createRequiredContext } from '../../hooks/createRequiredContext';
import { useServices } from '../../services/ServicesContext';
import { getDistanceM, GPS_LOCATION_ID, type LocationDraft } from './location';
import { useLocationState } from './locationStore';
import { findGpsZone } from './zoneLookup';

export const GPS_LOCATION_NAME = 'Current GPS';
const TEMPORARY_LOCATION_ID = 'temporary';

const REMOTE_DISTANCE_M = 50_000;

export type ActiveLocation = LocationDraft & { id: string };

export function useGpsLocation(): ActiveLocation | null {
  const { locale } = useServices();
  const fix = useLocationState((state) => state.lastGpsFix);
  return useMemo(
    () =>
      fix && {
        id: GPS_LOCATION_ID,
        name: GPS_LOCATION_NAME,
        lat: fix.lat,
        lon: fix.lon,
        elevationM: null,
        timeZone: findGpsZone(fix, Date.parse(fix.at), locale.getTimeZone()),
        source: 'gps',
      },
    [fix, locale],
  );
}

/** Returns null until the user has a GPS fix or has chosen a location. */
export function useOptionalActiveLocation(): ActiveLocation | null {
  const gpsLocation = useGpsLocation();
  const draft = useLocationState((state) => state.temporaryLocation);
  const savedLocation = useLocationState(({ locations, activeLocationId }) =>
    locations.find(({ id }) => id === activeLocationId),
  );
  const temporaryLocation = useMemo(
    () => draft && { ...draft, id: TEMPORARY_LOCATION_ID },
    [draft],
  );
  return temporaryLocation ?? savedLocation ?? gpsLocation;
}

export const [ActiveLocationProvider, useActiveLocation] =
  createRequiredContext<ActiveLocation>('ActiveLocation');

/** True when the phone is too far from the active location to share its sky. */
export function useIsRemoteLocation(): boolean {
  const location = useActiveLocation();
  return useLocationState(
    ({ lastGpsFix }) =>
      lastGpsFix !== null && getDistanceM(lastGpsFix, location) > REMOTE_DISTANCE_M,
  );
}
