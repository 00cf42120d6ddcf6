import { createGpsStore } from '../features/locations/gpsStore';
import { locationDocument } from '../features/locations/locationDocument';
import { createLocationStore } from '../features/locations/locationStore';
import { settingsDocument } from '../features/settings/settingsDocument';
import { createSettingsStore, selectSearchServerUrl } from '../features/settings/settingsStore';
import { persistDocument } from '../features/storage/persistDocument';
import { timeDocument } from '../features/time/timeDocument';
import { createTimeStore } from '../features/time/timeStore';
import type { Services, Unsubscribe } from '../services/types';

/** Creates the app's stores, and resolves once their stored state has been read. */
export async function loadRuntime(services: Services) {
  const locationStore = createLocationStore(services.clock);
  const settingsStore = createSettingsStore(services.locale.uses24HourClock());
  const timeStore = createTimeStore(services.clock);
  const gpsStore = createGpsStore(services, locationStore);
  const documents = {
    locations: persistDocument(locationStore, locationDocument, services),
    settings: persistDocument(settingsStore, settingsDocument, services),
    time: persistDocument(timeStore, timeDocument, services),
  };
  const synchronizeDocuments = () =>
    Promise.all(Object.values(documents).map((document) => document.synchronize()));
  const [sensorAvailability] = await Promise.all([
    services.motion.getAvailability(),
    synchronizeDocuments(),
  ]);

  /** Runs the clock and GPS in the foreground, and writes pending changes on leaving it. */
  function startTasks(): Unsubscribe {
    let runningTasks: Unsubscribe[] = [];
    const setForeground = (isForeground: boolean) => {
      runningTasks.forEach((stopTask) => stopTask());
      runningTasks = isForeground ? [timeStore.startClock(), gpsStore.startMonitoring()] : [];
      if (!isForeground) void synchronizeDocuments();
    };
    setForeground(services.lifecycle.isForeground());
    const unsubscribe = services.lifecycle.subscribe(setForeground);
    return () => {
      unsubscribe();
      setForeground(false);
    };
  }

  return {
    locationStore,
    settingsStore,
    timeStore,
    gpsStore,
    documents,
    sensorAvailability,
    geocoder: services.createGeocoder(() => selectSearchServerUrl(settingsStore.getState())),
    startTasks,
  };
}

export type Runtime = Awaited<ReturnType<typeof loadRuntime>>;
