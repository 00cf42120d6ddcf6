import { fireEvent, screen } from '@testing-library/react-native';
import { createNumberedSites } from '../../dev/scenarios/locations';
import { createSearchSteps } from '../../dev/scenarios/scenario';
import { LONDON, SYDNEY, TROMSO } from '../../dev/sites';
import {
  advanceTime,
  fillField,
  launchApp,
  performGesture,
  pressControl,
  runSteps,
} from '../../dev/testing/appDriver';

const launchLocations = (scenario = {}, services = {}) =>
  launchApp(
    {
      site: LONDON,
      otherSites: [SYDNEY, TROMSO],
      ...scenario,
      steps: [{ press: 'Change location' }],
    },
    services,
  );
const listSavedNames = () =>
  screen
    .queryAllByLabelText(/^Edit /)
    .map((button) => button.props.accessibilityLabel.replace('Edit ', ''));
const getStoredLocations = (app) => JSON.parse(app.storedItems['moonward.locations']).locations;

async function submitCoordinates(name, lat, lon) {
  await pressControl('Enter coordinates');
  await fillField('Name', name);
  await fillField('Latitude', lat);
  await fillField('Longitude', lon);
  await pressControl('Save location');
}

test('a favourite moves above the other locations', async () => {
  await launchLocations();
  await pressControl('Edit Tromsø', 'Add to favourites');
  expect(listSavedNames()).toEqual(['London', 'Tromsø', 'Sydney']);
});

test('a corrected zone applies to the active location', async () => {
  await launchLocations();
  await pressControl('Edit London', 'Change time zone', 'UTC+3', 'Back');
  expect(
    screen.getByLabelText('Change date and time, Monday 18 January 2027, 00:20'),
  ).toBeOnTheScreen();
});

test('declining the confirmation deletes nothing', async () => {
  await launchLocations();
  await pressControl('Edit Sydney', 'Delete', 'Keep it');
  expect(listSavedNames()).toContain('Sydney');
});

test('without GPS, deleting the active location activates the first saved one', async () => {
  await launchLocations({ locationPermission: 'blocked' });
  await pressControl('Edit London', 'Delete', 'Delete location');
  expect(screen.getByLabelText('Sydney')).toBeSelected();
});

test('without GPS, deleting the only location leads to choosing one', async () => {
  await launchLocations({ locationPermission: 'blocked', otherSites: [] });
  await pressControl('Edit London', 'Delete', 'Delete location', 'Back');
  expect(screen.getByLabelText('Choose a location')).toBeOnTheScreen();
});

test('choosing GPS asks for permission, and activates it once a fix arrives', async () => {
  await launchLocations({ locationPermission: 'undetermined' });
  await pressControl('Current GPS');
  expect(screen.getByLabelText(/^Change location, Current GPS/)).toBeOnTheScreen();
});

test('choosing GPS and refusing permission keeps the active location', async () => {
  await launchLocations({ locationPermission: 'undetermined', promptAnswer: 'denied' });
  await pressControl('Current GPS');
  expect(screen.getByLabelText('London')).toBeSelected();
});

test('the GPS position can be saved under a name', async () => {
  const app = await launchLocations({ gpsPosition: { lat: 50.7, lon: -3.5 } });
  await pressControl('Save this position');
  await fillField('Name', 'Camp');
  await pressControl('Save location');
  expect(getStoredLocations(app).at(-1)).toMatchObject({ name: 'Camp', lat: 50.7, source: 'gps' });
});

test('a list of 1,000 locations mounts only its first rows', async () => {
  await launchLocations({ otherSites: createNumberedSites(999) });
  expect(listSavedNames().length).toBeLessThan(60);
});

test('a pair pasted into the latitude field fills both fields', async () => {
  await launchLocations();
  await pressControl('Enter coordinates');
  await fillField('Latitude', '51.5, -0.12');
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('51.5');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-0.12');
});

test('a pair typed key by key is split only when the field loses focus', async () => {
  await launchLocations();
  await pressControl('Enter coordinates');
  const text = '50, -100.25';
  for (let length = 1; length <= text.length; length++)
    await fillField('Latitude', text.slice(0, length));
  fireEvent(screen.getByLabelText('Latitude'), 'blur');
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('50');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-100.25');
});

test('rejected text stays in the form, and nothing is saved', async () => {
  const app = await launchLocations();
  await submitCoordinates('Summit', '46.5abc', '7');
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('46.5abc');
  expect(getStoredLocations(app)).toHaveLength(3);
});

test('a location within 50 m of a saved one is stored only after confirmation', async () => {
  const app = await launchLocations();
  await submitCoordinates('Home', '51.5073', '-0.128');
  expect(getStoredLocations(app)).toHaveLength(3);
  await pressControl('Save anyway');
  expect(getStoredLocations(app)).toHaveLength(4);
});

test('near a border, the zone that the user picks is stored', async () => {
  const app = await launchLocations();
  await submitCoordinates('Tornio', '65.85', '24.15');
  await pressControl('Helsinki', 'Save location');
  expect(getStoredLocations(app).at(-1).timeZone).toBe('Europe/Helsinki');
});

test('discarding the coordinate form returns to the list', async () => {
  await launchLocations();
  await pressControl('Enter coordinates');
  await fillField('Name', 'Summit');
  await pressControl('Back', 'Discard');
  expect(listSavedNames()).toHaveLength(3);
});

test('a position picked on the map is stored as a pin', async () => {
  const app = await launchLocations();
  await pressControl('Pick on map');
  await performGesture(
    'map-pan',
    { translationX: 0, translationY: 0 },
    { translationX: 0, translationY: 100 },
  );
  await pressControl('Use this spot');
  await fillField('Name', 'Rooftop');
  await pressControl('Save location');
  expect(getStoredLocations(app).at(-1)).toMatchObject({
    name: 'Rooftop',
    source: 'pin',
    lat: expect.closeTo(51.518, 3),
  });
});

test('a search result can be shown without being saved', async () => {
  const app = await launchLocations();
  await runSteps(createSearchSteps('Tokyo'));
  await pressControl('Tokyo', 'Show without saving');
  expect(screen.getByLabelText('Change location, Tokyo, UTC+9')).toBeOnTheScreen();
  expect(getStoredLocations(app)).toHaveLength(3);
});

test('typing alone sends no search', async () => {
  const search = jest.fn();
  await launchLocations({}, { createGeocoder: () => ({ search }) });
  await fillField('Search for a place', 'Sydney');
  await advanceTime(5000);
  expect(search).not.toHaveBeenCalled();
});

test('a late reply never replaces a newer one', async () => {
  const search = (query) =>
    new Promise((resolve) =>
      setTimeout(resolve, query === 'Slow' ? 3000 : 100, [
        { displayName: `${query} result`, lat: 1, lon: 1, bbox: null },
      ]),
    );
  await launchLocations({}, { createGeocoder: () => ({ search }) });
  await runSteps([...createSearchSteps('Slow'), ...createSearchSteps('Fast'), { waitMs: 4000 }]);
  expect(screen.getByText('Fast result')).toBeOnTheScreen();
  expect(screen.queryByText('Slow result')).toBeNull();
});

test('a search without a reply is unavailable after 8 s', async () => {
  await launchLocations({ searchResponse: 'pending' });
  await runSteps([...createSearchSteps('Sydney'), { waitMs: 7400 }]);
  expect(screen.getByText('Searching…')).toBeOnTheScreen();
  await advanceTime(200);
  expect(screen.getByText('Search unavailable, try again')).toBeOnTheScreen();
});

test('coordinates in the search field resolve while offline', async () => {
  await launchLocations({ isOnline: false });
  await runSteps(createSearchSteps('46.558, 7.835'));
  expect(screen.getByText('46.558° N 7.835° E')).toBeOnTheScreen();
});

test('a search over 200 characters names the limit', async () => {
  await launchLocations();
  await runSteps(createSearchSteps('a'.repeat(201)));
  expect(screen.getByText('Use at most 200 characters.')).toBeOnTheScreen();
});
