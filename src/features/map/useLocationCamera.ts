import { useCallback, useEffect, useRef } from 'react';
import type { MapCamera } from '../../services/tileMap';
import type { ActiveLocation } from '../locations/activeLocation';
import { type Coordinates, getDistanceM, GPS_LOCATION_ID } from '../locations/location';
import { createCamera } from './mercator';
import { getMapOrigin, isPolarLatitude } from './polarFrame';
import { useMapCamera } from './useMapCamera';

/** A GPS refresh within this distance leaves the camera where the user put it. */
const MAX_GPS_DRIFT_M = 1000;

/** A camera that centres on the active location whenever that changes. */
export function useLocationCamera(location: ActiveLocation) {
  const cameraState = useMapCamera(() => createCamera(getMapOrigin(location)));
  const { requestCamera } = cameraState;
  const centeredCoordinates = useRef<Coordinates>(location);

  useEffect(() => {
    const toleranceM = location.id === GPS_LOCATION_ID ? MAX_GPS_DRIFT_M : 0;
    if (getDistanceM(centeredCoordinates.current, location) <= toleranceM) return;
    centeredCoordinates.current = location;
    requestCamera(createCamera(getMapOrigin(location)));
  }, [location, requestCamera]);

  /** Replaces that centring for a location about to become active; a null `camera` stays put. */
  const setNextCamera = useCallback(
    (nextLocation: Coordinates, camera: MapCamera | null) => {
      if (isPolarLatitude(nextLocation.lat)) return;
      centeredCoordinates.current = nextLocation;
      if (camera) requestCamera(camera);
    },
    [requestCamera],
  );
  return { ...cameraState, setNextCamera };
}
