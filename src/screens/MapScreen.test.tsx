import { act, screen } from '@testing-library/react-native';
import { createSearchSteps } from '../../dev/scenarios/scenario';
import { LONDON, SYDNEY } from '../../dev/sites';
import {
  advanceTime,
  dragSlider,
  fillField,
  IN_DRAWING,
  launchApp,
  performGesture,
  pressControl,
  runSteps,
} from '../../dev/testing/appDriver';

const launchMap = (scenario = {}, services = {}) =>
  launchApp({ site: LONDON, settings: { defaultView: 'map' }, ...scenario }, services);
const getStoredDocument = (app) => JSON.parse(app.storedItems['moonward.locations']);

/** Launches with a loaded tile map that only records its props. */
async function launchWithTileMapSpy(scenario = {}) {
  const TileMap = jest.fn(() => null);
  const app = await launchMap(scenario, { TileMap });
  const getProps = () => TileMap.mock.lastCall[0];
  act(() => getProps().onLoad());
  return { ...app, getProps };
}

test("there is a line for each hour that the moon is up, with last night's dimmed", async () => {
  const { getProps } = await launchWithTileMapSpy();
  const kinds = getProps().overlay.dayLines.features.map(({ properties }) => properties.kind);
  const countKind = (expected) => kinds.filter((kind) => kind === expected).length;
  expect([countKind('hour'), countKind('dimmed'), countKind('event')]).toEqual([12, 4, 2]);
});

test("dragging changes only the highlighted line's sources", async () => {
  const { getProps } = await launchWithTileMapSpy();
  const before = getProps().overlay;
  await dragSlider(18, 14);
  const after = getProps().overlay;
  expect(after.selectedLine).not.toEqual(before.selectedLine);
  for (const source of ['gridLines', 'dayLines', 'dayLabels'])
    expect(after[source]).toBe(before[source]);
});

test('a long press past the date line drops a pin at the wrapped longitude, with its own zone', async () => {
  const app = await launchWithTileMapSpy();
  act(() => app.getProps().onLongPress({ lat: 40, lon: 190 }));
  await advanceTime(0);
  expect(getStoredDocument(app).temporaryLocation).toMatchObject({
    lon: -170,
    timeZone: 'Etc/GMT+11',
  });
});

test('dropping a pin leaves the camera where it is', async () => {
  const { getProps } = await launchWithTileMapSpy();
  const { requestedCamera } = getProps();
  act(() => getProps().onLongPress({ lat: 51.51, lon: -0.11 }));
  await advanceTime(0);
  expect(getProps().requestedCamera).toBe(requestedCamera);
});

test('a search result moves the map to its bounding box', async () => {
  const { getProps } = await launchWithTileMapSpy();
  await runSteps([...createSearchSteps('Tokyo'), { press: 'Tokyo' }]);
  expect(getProps().requestedCamera).toEqual({
    lat: expect.closeTo(35.68, 1),
    lon: expect.closeTo(139.76, 1),
    zoom: expect.closeTo(9, 0),
  });
});

test('choosing another location centres the map on it', async () => {
  const { getProps } = await launchWithTileMapSpy({ otherSites: [SYDNEY] });
  await pressControl('Change location', 'Sydney');
  expect(getProps().requestedCamera).toMatchObject({ lat: SYDNEY.lat, lon: SYDNEY.lon });
});

test('the return button centres a panned grid on the location again', async () => {
  await launchMap();
  const getLine = () => screen.getByTestId('map-line-selected', IN_DRAWING).props.d;
  const initialLine = getLine();
  await performGesture(
    'map-pan',
    { translationX: 0, translationY: 0 },
    { translationX: 60, translationY: 0 },
  );
  expect(getLine()).not.toBe(initialLine);
  await pressControl('Return to the active location');
  expect(getLine()).toBe(initialLine);
});

test('a pinch zooms the grid', async () => {
  await launchMap();
  await performGesture(
    'map-pinch',
    { scale: 1, focalX: 195, focalY: 394 },
    { scale: 0.1, focalX: 195, focalY: 394 },
  );
  expect(screen.getByLabelText(/^Scale bar of 10 km/)).toBeOnTheScreen();
});

test('a pin from the grid is saved under a name', async () => {
  const app = await launchMap();
  await performGesture('map-long-press', { x: 250, y: 300 });
  await pressControl('Save location');
  await fillField('Name', 'Bridge');
  await pressControl('Save location');
  const { locations, activeLocationId, temporaryLocation } = getStoredDocument(app);
  expect(locations[1]).toMatchObject({ id: activeLocationId, name: 'Bridge', source: 'pin' });
  expect(temporaryLocation).toBeNull();
});

test('dismissing a pin returns to the previous location', async () => {
  await launchMap();
  await performGesture('map-long-press', { x: 250, y: 300 });
  await pressControl('Dismiss pin');
  expect(screen.getByLabelText(/^Change location, London/)).toBeOnTheScreen();
});

test('a pin survives a restart', async () => {
  const app = await launchMap();
  await performGesture('map-long-press', { x: 250, y: 300 });
  await app.restartApp();
  expect(screen.getByLabelText(/^Change location, Dropped pin/)).toBeOnTheScreen();
});

test('the tile map replaces the grid when the network returns', async () => {
  const app = await launchMap({ map: 'dark', isOnline: false });
  expect(screen.getByTestId('map-grid')).toBeOnTheScreen();
  await app.updateDevice({ isOnline: true });
  expect(screen.queryByTestId('map-grid')).toBeNull();
});

test('a slow style that finally loads replaces the grid', async () => {
  const app = await launchMap({ map: 'slow', steps: [{ waitMs: 8000 }] });
  expect(screen.getByTestId('map-grid')).toBeOnTheScreen();
  await app.updateDevice({ map: 'dark' });
  expect(screen.queryByTestId('map-grid')).toBeNull();
});

test('a tile map that throws while rendering leaves the grid with its lines', async () => {
  console.error.mockImplementation(() => {});
  const TileMap = () => {
    throw new Error('Simulated render error');
  };
  await launchMap({}, { TileMap });
  console.error.mockClear();
  expect(screen.getByText('The map couldn’t start. Showing a grid.')).toBeOnTheScreen();
  expect(screen.getByTestId('map-line-hour', IN_DRAWING)).toBeOnTheScreen();
});
