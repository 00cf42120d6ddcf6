import { createStore } from 'zustand';
import { createNominatimGeocoder } from '../../src/api/nominatim';
import type { Services } from '../../src/services/types';
import { FakeCameraPreview } from './FakeCameraPreview';
import { FakeTileMap } from './FakeTileMap';
import { DEFAULT_DEVICE_STATE, type DeviceState } from './deviceState';
import { createFakeSearchServer } from './fakeSearchServer';
import { createFakeSensors } from './fakeSensors';

/** Returns fake services, the state that drives them, and counters of how the app used them. */
export function createFakeDevice(overrides: Partial<DeviceState> = {}) {
  const store = createStore<DeviceState>(() => ({ ...DEFAULT_DEVICE_STATE, ...overrides }));
  const { startTime, storedItems: initialItems, map } = store.getState();
  const storedItems = { ...initialItems };
  const usage = {
    sensorCount: 0,
    keepAwakeCount: 0,
    hapticCount: 0,
    gpsRequestCount: 0,
    writeCount: 0,
    systemSettingsCount: 0,
  };
  const clockOffsetMs = startTime === null ? 0 : Date.parse(startTime) - Date.now();
  const clock = { getTimeMs: () => Date.now() + clockOffsetMs };

  const createSubscription =
    (key: 'isForeground' | 'isOnline') => (listener: (value: boolean) => void) =>
      store.subscribe((state, previous) => state[key] !== previous[key] && listener(state[key]));

  const createPermission = (key: 'locationPermission' | 'cameraPermission') => ({
    getPermission: async () => store.getState()[key],
    async requestPermission() {
      const state = store.getState();
      if (state[key] === 'undetermined' || state[key] === 'denied')
        store.setState({ [key]: state.promptAnswer });
      return store.getState()[key];
    },
  });

  function assertStorageWorks(operation: 'read' | 'write') {
    if (store.getState().storageFailure === operation)
      throw new Error(`Simulated storage failure: ${operation}`);
  }

  const services: Services = {
    clock,
    lifecycle: {
      isForeground: () => store.getState().isForeground,
      subscribe: createSubscription('isForeground'),
    },
    storage: {
      async getItem(key) {
        assertStorageWorks('read');
        return storedItems[key] ?? null;
      },
      async setItem(key, value) {
        assertStorageWorks('write');
        usage.writeCount++;
        storedItems[key] = value;
      },
    },
    gps: {
      ...createPermission('locationPermission'),
      isEnabled: async () => store.getState().isLocationEnabled,
      async getReading() {
        usage.gpsRequestCount++;
        while (store.getState().gpsResponse === 'pending') {
          await new Promise((resolve) => store.subscribe(resolve));
        }
        const { gpsResponse, gpsPosition, gpsAccuracyM } = store.getState();
        if (gpsResponse === 'error') throw new Error('Simulated GPS failure');
        return {
          lat: gpsPosition.lat,
          lon: gpsPosition.lon,
          accuracyM: gpsAccuracyM,
          timeMs: clock.getTimeMs(),
        };
      },
    },
    ...createFakeSensors(store, clock, usage),
    camera: {
      ...createPermission('cameraPermission'),
      Preview: (props) => <FakeCameraPreview store={store} {...props} />,
    },
    TileMap: map === 'unconfigured' ? null : (props) => <FakeTileMap store={store} {...props} />,
    createGeocoder: (getServerUrl) =>
      createNominatimGeocoder({
        sendRequest: createFakeSearchServer(store),
        getServerUrl,
        languageTag: 'en-GB',
      }),
    network: {
      isOnline: async () => store.getState().isOnline,
      subscribe: createSubscription('isOnline'),
    },
    haptics: { playTick: () => usage.hapticCount++ },
    display: {
      keepAwake() {
        usage.keepAwakeCount++;
        return () => usage.keepAwakeCount--;
      },
      hideSplashScreen() {},
    },
    links: { openSystemSettings: () => usage.systemSettingsCount++, openUrl() {} },
    locale: {
      getFirstWeekday: () => store.getState().firstWeekday,
      uses24HourClock: () => true,
      getTimeZone: () => store.getState().phoneZone,
    },
  };
  return { services, store, usage, storedItems };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
