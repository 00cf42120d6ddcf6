import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { createRequiredContext } from '../../hooks/createRequiredContext';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useServices } from '../../services/ServicesContext';
import type { SensorAvailability, Unsubscribe } from '../../services/types';
import { useActiveLocation } from '../locations/activeLocation';
import { useHasLocationAccess } from '../locations/gpsStore';
import { useLocationState } from '../locations/locationStore';
import { parseLocalDate } from '../time/localDate';
import { useTodayDate } from '../time/timeStore';
import { getMagneticField } from './magneticField';
import type { TrackerOptions } from './trackers';

export const [SensorAvailabilityProvider, useSensorAvailability] =
  createRequiredContext<SensorAvailability>('SensorAvailability');

/** Returns today's field where the phone is, which the selected location and date do not change. */
function usePhoneMagneticField() {
  const activeLocation = useActiveLocation();
  const { lat, lon } = useLocationState((state) => state.lastGpsFix) ?? activeLocation;
  const todayDate = useTodayDate();
  return useMemo(
    () => getMagneticField({ lat, lon }, parseLocalDate(todayDate)),
    [lat, lon, todayDate],
  );
}

/**
 * Runs a tracker, and keeps the display awake, while `isEnabled` and the screen is active.
 * Samples reach `onValue` without a React render.
 */
export function useOrientation<Value>(
  startTracker: (options: TrackerOptions<Value>) => Unsubscribe,
  isEnabled: boolean,
  onValue: (magneticValue: Value, declinationDeg: number) => void,
) {
  const services = useServices();
  const { hasRotation } = useSensorAvailability();
  const hasLocationAccess = useHasLocationAccess();
  const { declinationDeg, strengthMicrotesla } = usePhoneMagneticField();
  const [hasInterference, setHasInterference] = useState(false);
  const isRunning = useIsScreenActive() && isEnabled;
  const handleValue = useEffectEvent((value: Value) => onValue(value, declinationDeg));
  // Rounding keeps a new GPS fix nearby from restarting the sensors.
  const expectedMicrotesla = Math.round(strengthMicrotesla);

  useKeepAwake(isRunning);
  useEffect(() => {
    if (!isRunning) return;
    const stopTracker = startTracker({
      services,
      hasRotation,
      hasLocationAccess,
      expectedMicrotesla,
      onValue: (value) => handleValue(value),
      onInterferenceChange: setHasInterference,
    });
    return () => {
      stopTracker();
      setHasInterference(false);
    };
  }, [isRunning, startTracker, services, hasRotation, hasLocationAccess, expectedMicrotesla]);

  return { hasInterference };
}
