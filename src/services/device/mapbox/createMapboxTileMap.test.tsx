import * as Mapbox from '@rnmapbox/maps';
import { act, screen } from '@testing-library/react-native';
import { LONDON } from '../../../../dev/sites';
import {
  advanceTime,
  dragSlider,
  launchApp,
  pressControl,
} from '../../../../dev/testing/appDriver';
import { createMapboxTileMap } from './createMapboxTileMap';

// The library's own Jest setup hides call order and failures, so this mock records them instead.
jest.mock('@rnmapbox/maps', () => {
  const { createElement, useEffect, useImperativeHandle } = jest.requireActual('react');
  const calls = [];
  const setCamera = jest.fn();
  const hostNames = ['ShapeSource', 'LineLayer', 'SymbolLayer', 'MarkerView', 'Images'];
  return {
    ...Object.fromEntries(hostNames.map((name) => [name, name])),
    Image: 'MapboxImage',
    calls,
    setCamera,
    Logger: { setLogCallback: jest.fn() },
    setAccessToken: jest.fn(async (token) => {
      await new Promise((resolve) => setTimeout(resolve, 50));
      calls.push(`token ${token}`);
    }),
    setTelemetryEnabled: jest.fn((isEnabled) => calls.push(`telemetry ${isEnabled}`)),
    MapView: function MapView(props) {
      useEffect(() => void calls.push('mount'), []);
      return createElement('MapView', props);
    },
    Camera: function Camera({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ setCamera }));
      return createElement('Camera', props);
    },
  };
});

const { calls, setCamera } = jest.requireMock('@rnmapbox/maps');

beforeEach(() => {
  jest.clearAllMocks();
  calls.length = 0;
});

const launchMap = (token = 'pk.test', defaultView = 'map') =>
  launchApp({ site: LONDON, settings: { defaultView } }, { TileMap: createMapboxTileMap(token) });
const getMapProps = () => screen.UNSAFE_getByType('MapView').props;
const getPropsById = (type, id) =>
  screen.UNSAFE_getAllByType(type).find(({ props }) => props.id === id).props;
const sendLog = (message) =>
  act(() => void Mapbox.Logger.setLogCallback.mock.lastCall[0]({ level: 'error', message }));

async function launchLoadedMap() {
  await launchMap();
  act(() => getMapProps().onDidFinishLoadingStyle());
}

test('the token is set, then telemetry is turned off, and only then the map mounts', async () => {
  await launchMap();
  expect(calls).toEqual(['token pk.test', 'telemetry false', 'mount']);
});

test.each(['', '  '])(
  'with the token %j nothing calls Mapbox, and the grid shows',
  async (token) => {
    await launchMap(token);
    expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
    expect(calls).toEqual([]);
    expect(screen.getByTestId('map-grid')).toBeOnTheScreen();
  },
);

test('nothing calls Mapbox until the Map tab opens', async () => {
  await launchMap('pk.test', 'today');
  expect(calls).toEqual([]);
});

test('the map is satellite streets, north up, centred on the location', async () => {
  await launchMap();
  expect(getMapProps()).toMatchObject({
    styleURL: 'mapbox://styles/mapbox/satellite-streets-v12',
    projection: 'mercator',
    rotateEnabled: false,
    pitchEnabled: false,
  });
  expect(screen.UNSAFE_getByType('Camera').props.defaultSettings.centerCoordinate).toEqual([
    LONDON.lon,
    LONDON.lat,
  ]);
});

test('the logo and attribution sit above the time control', async () => {
  await launchMap();
  const {
    logoPosition,
    attributionPosition,
    logoEnabled = true,
    attributionEnabled = true,
  } = getMapProps();
  expect([logoEnabled, attributionEnabled]).toEqual([true, true]);
  expect(Math.min(logoPosition.bottom, attributionPosition.bottom)).toBeGreaterThan(120);
});

test('every day line is a LineString that starts at the location', async () => {
  await launchLoadedMap();
  const starts = getPropsById('ShapeSource', 'day-lines').shape.features.map(({ geometry }) => [
    geometry.type,
    geometry.coordinates[0],
  ]);
  expect(starts).toEqual(Array(18).fill(['LineString', [LONDON.lon, LONDON.lat]]));
});

test('labels have their own source, with the hour and altitude', async () => {
  await launchLoadedMap();
  const { features } = getPropsById('ShapeSource', 'day-labels').shape;
  expect(features.map(({ properties }) => properties)).toContainEqual(
    expect.objectContaining({ kind: 'hour', text: '21h', detail: '57°' }),
  );
});

test('the highlighted line is gold, over a wider dark casing', async () => {
  await launchLoadedMap();
  expect(getPropsById('LineLayer', 'selected-line-selected').style).toMatchObject({
    lineColor: '#f4c10c',
    lineWidth: 4,
  });
  expect(getPropsById('LineLayer', 'selected-line-selected-casing').style.lineWidth).toBe(8);
});

test("dragging re-renders the highlighted line's source and not the day's", async () => {
  await launchLoadedMap();
  const [dayLines, selectedLine] = ['day-lines', 'selected-line'].map((id) =>
    getPropsById('ShapeSource', id),
  );
  await dragSlider(18, 14);
  expect(getPropsById('ShapeSource', 'day-lines')).toBe(dayLines);
  expect(getPropsById('ShapeSource', 'selected-line').shape).not.toEqual(selectedLine.shape);
});

test('a long press is read as [lon, lat]', async () => {
  await launchLoadedMap();
  act(() => getMapProps().onLongPress({ geometry: { coordinates: [151.2, -33.87] } }));
  expect(screen.getByLabelText('Change location, Dropped pin, UTC+11')).toBeOnTheScreen();
});

test('a camera change updates the scale', async () => {
  await launchLoadedMap();
  act(() => getMapProps().onCameraChanged({ properties: { center: [0, 51.5], zoom: 8 } }));
  await advanceTime(100);
  expect(screen.getByLabelText(/^Scale bar of 10 km/)).toBeOnTheScreen();
});

test('the return button moves the native camera', async () => {
  await launchLoadedMap();
  setCamera.mockClear();
  await pressControl('Return to the active location');
  expect(setCamera).toHaveBeenCalledWith(
    expect.objectContaining({ centerCoordinate: [LONDON.lon, LONDON.lat] }),
  );
});

test('a style that never loads gives the grid and a notice', async () => {
  await launchMap();
  await advanceTime(8000);
  expect(screen.getByText('The map is slow to load. Showing a grid.')).toBeOnTheScreen();
});

test.each([
  'Failed to load style: HTTP status code 401',
  'Not Authorized - Invalid Token',
  'HTTP 403 Forbidden',
])('the log message "%s" gives the grid and a notice', async (message) => {
  await launchLoadedMap();
  sendLog(message);
  expect(screen.getByText('Map access was refused. Showing a grid.')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType('MapView')).toBeNull();
});

test('a failed tile whose coordinates contain 401 is not a refusal', async () => {
  await launchLoadedMap();
  sendLog('Failed to load tile 10/401/403=>10: timed out');
  expect(screen.queryByTestId('map-grid')).toBeNull();
});

test('a failed initialisation gives the grid, and mounts no map', async () => {
  Mapbox.setAccessToken.mockRejectedValueOnce(new Error('Native module failure'));
  await launchMap();
  expect(screen.getByText('The map couldn’t start. Showing a grid.')).toBeOnTheScreen();
  expect(calls).toEqual([]);
});
