import { useFonts } from 'expo-font';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { FONT_ASSETS } from '../config/fonts';
import { GpsStoreProvider } from '../features/locations/gpsStore';
import { LocationStoreProvider } from '../features/locations/locationStore';
import { SensorAvailabilityProvider } from '../features/orientation/useOrientation';
import { GeocoderProvider } from '../features/search/usePlaceSearch';
import { SettingsStoreProvider } from '../features/settings/settingsStore';
import { StorageNotice } from '../features/storage/StorageNotice';
import { TimeStoreProvider } from '../features/time/timeStore';
import { useServices } from '../services/ServicesContext';
import { loadRuntime, type Runtime } from './runtime';

/** Renders `children` once fonts and stored data are loaded; the launch screen stays until then. */
export function RuntimeProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const isReady = runtime !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    loadRuntime(services).then(setRuntime, showBoundary);
  }, [services, showBoundary]);
  useEffect(() => runtime?.startTasks(), [runtime]);
  useEffect(() => {
    if (isReady) services.display.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  return (
    <SettingsStoreProvider value={runtime.settingsStore}>
      <LocationStoreProvider value={runtime.locationStore}>
        <GpsStoreProvider value={runtime.gpsStore}>
          <TimeStoreProvider value={runtime.timeStore}>
            <SensorAvailabilityProvider value={runtime.sensorAvailability}>
              <GeocoderProvider value={runtime.geocoder}>
                {children}
                <StorageNotice document={runtime.documents.settings} subject="settings" />
                <StorageNotice document={runtime.documents.locations} subject="saved locations" />
              </GeocoderProvider>
            </SensorAvailabilityProvider>
          </TimeStoreProvider>
        </GpsStoreProvider>
      </LocationStoreProvider>
    </SettingsStoreProvider>
  );
}
