import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import fixture from './fixtures/storage-version-1.json';
import { loadRuntime } from './runtime';

const LOCATIONS_KEY = 'moonward.locations';
const { version: _locationsVersion, ...STORED_LOCATIONS } = fixture[LOCATIONS_KEY];
const { version: _settingsVersion, ...STORED_SETTINGS } = fixture['moonward.settings'];
const FIXTURE_ITEMS = Object.fromEntries(
  Object.entries(fixture).map(([key, document]) => [key, JSON.stringify(document)]),
);
const DRAFT = { ...STORED_LOCATIONS.temporaryLocation, name: 'Buoy' };

async function loadTestRuntime(deviceState = {}) {
  const device = createFakeDevice({ storedItems: FIXTURE_ITEMS, ...deviceState });
  const runtime = await loadRuntime(device.services);
  return {
    ...device,
    ...runtime,
    getProblem: () => runtime.documents.locations.statusStore.getState().problem,
    listBackups: () =>
      Object.entries(device.storedItems)
        .filter(([key]) => key.includes('.backup.'))
        .map(([, json]) => json),
    listStoredNames: () =>
      JSON.parse(device.storedItems[LOCATIONS_KEY]).locations.map(({ name }) => name),
  };
}

const loadLocationsJson = (json, deviceState = {}) =>
  loadTestRuntime({ storedItems: { [LOCATIONS_KEY]: json }, ...deviceState });
const createLocationsJson = (changes) => JSON.stringify({ ...fixture[LOCATIONS_KEY], ...changes });

test('the version 1 fixture opens whole', async () => {
  const app = await loadTestRuntime();
  expect(app.locationStore.getState()).toEqual(STORED_LOCATIONS);
  expect(app.settingsStore.getState()).toEqual(STORED_SETTINGS);
  expect(app.timeStore.getState().fixedTimeMs).toBe(Date.parse('2027-03-22T10:00Z'));
});

test('opening intact data writes nothing', async () => {
  expect((await loadTestRuntime()).usage.writeCount).toBe(0);
});

test('saved changes open again unchanged', async () => {
  const app = await loadTestRuntime();
  app.locationStore.saveLocation(DRAFT);
  const restarted = await loadTestRuntime({ storedItems: app.storedItems });
  expect(restarted.locationStore.getState()).toEqual(app.locationStore.getState());
  expect(restarted.getProblem()).toBeNull();
});

test.each(['{"version":1,"locat', '', 'null', '[]', '42'])(
  'the corrupt document %j is backed up and reported',
  async (json) => {
    const app = await loadLocationsJson(json);
    expect(app.listBackups()).toEqual([json]);
    expect(app.getProblem()).toBe('damaged');
  },
);

test('one bad entry is backed up, and the good ones are kept', async () => {
  const [first, second] = STORED_LOCATIONS.locations;
  const json = createLocationsJson({
    locations: [first, { ...first, id: 'bad', lat: 123 }, second],
  });
  const app = await loadLocationsJson(json);
  expect(app.listStoredNames()).toEqual(['Tromsø', 'Sydney']);
  expect(app.listBackups()).toEqual([json]);
});

test('a newer version is backed up, and its valid entries are kept', async () => {
  const json = createLocationsJson({ version: 2, groups: [] });
  const app = await loadLocationsJson(json);
  expect(app.locationStore.getState().locations).toHaveLength(2);
  expect(app.listBackups()).toEqual([json]);
  expect(app.getProblem()).toBe('newerVersion');
});

test('a damaged document is not overwritten while its backup cannot be written', async () => {
  const app = await loadLocationsJson('{"version":1,"locat', { storageFailure: 'write' });
  app.store.setState({ storageFailure: null });
  app.locationStore.saveLocation(DRAFT);
  expect(app.storedItems[LOCATIONS_KEY]).toBe('{"version":1,"locat');
});

test('a dangling active id falls back to GPS', async () => {
  const app = await loadLocationsJson(createLocationsJson({ activeLocationId: 'deleted' }));
  expect(app.locationStore.getState().activeLocationId).toBe('gps');
});

test('after a failed read, a change does not overwrite the stored data', async () => {
  const app = await loadTestRuntime({ storageFailure: 'read' });
  app.locationStore.saveLocation(DRAFT);
  expect(app.storedItems).toEqual(FIXTURE_ITEMS);
  expect(app.getProblem()).toBe('readFailed');
});

test('retrying a failed read keeps both the stored and the new locations', async () => {
  const app = await loadTestRuntime({ storageFailure: 'read' });
  app.locationStore.saveLocation(DRAFT);
  app.store.setState({ storageFailure: null });
  await app.documents.locations.synchronize();
  expect(app.listStoredNames()).toEqual(['Tromsø', 'Sydney', 'Buoy']);
});

async function loadWithFailedWrite() {
  const app = await loadTestRuntime({ storageFailure: 'write' });
  app.locationStore.saveLocation(DRAFT);
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

test('a failed write is reported', async () => {
  const app = await loadWithFailedWrite();
  expect(app.getProblem()).toBe('writeFailed');
});

test('retrying a failed write stores the change', async () => {
  const app = await loadWithFailedWrite();

  app.store.setState({ storageFailure: null });
  await app.documents.locations.synchronize();
  expect(app.listStoredNames()).toContain('Buoy');
  expect(app.getProblem()).toBeNull();
});

test('100 slider steps cause one write', async () => {
  const app = await loadTestRuntime();
  for (let step = 0; step < 100; step++) {
    app.timeStore.selectTime(step * 60_000);
    await jest.advanceTimersByTimeAsync(16);
  }
  await jest.advanceTimersByTimeAsync(1000);
  expect(app.usage.writeCount).toBe(1);
});

test('leaving the foreground writes a pending selected time at once', async () => {
  const app = await loadTestRuntime();
  app.startTasks();
  app.timeStore.selectTime(0);
  app.store.setState({ isForeground: false });
  expect(JSON.parse(app.storedItems['moonward.time']).selectedDateTime).toBe(
    '1970-01-01T00:00:00.000Z',
  );
});

test.each([
  ['is 5 minutes old and accurate', {}, 0],
  ['is 11 minutes old', { at: '2027-01-17T21:09:00.000Z' }, 1],
  ['is accurate to only 501 m', { accuracyM: 501 }, 1],
])(
  'a GPS fix that %s causes the expected number of requests',
  async (_, fixChanges, expectedCount) => {
    const app = await loadLocationsJson(
      createLocationsJson({ lastGpsFix: { ...STORED_LOCATIONS.lastGpsFix, ...fixChanges } }),
    );
    app.startTasks();
    await jest.advanceTimersByTimeAsync(0);
    expect(app.usage.gpsRequestCount).toBe(expectedCount);
  },
);

test('a GPS fix is refreshed once it ages while the app is open', async () => {
  const app = await loadTestRuntime();
  app.startTasks();
  await jest.advanceTimersByTimeAsync(7 * 60_000);
  expect(app.usage.gpsRequestCount).toBe(1);
});

test('the last GPS fix is discarded when permission has been withdrawn', async () => {
  const app = await loadTestRuntime({ locationPermission: 'blocked' });
  app.startTasks();
  await jest.advanceTimersByTimeAsync(0);
  expect(JSON.parse(app.storedItems[LOCATIONS_KEY]).lastGpsFix).toBeNull();
});
