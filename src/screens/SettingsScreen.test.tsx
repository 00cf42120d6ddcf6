import { screen } from '@testing-library/react-native';
import { LONDON, SYDNEY } from '../../dev/sites';
import { fillField, launchApp, pressControl } from '../../dev/testing/appDriver';

test.each([
  ['12-hour', 'Up at 228° SW, 55° high · sets 4:06 am Mon'],
  ['Compass points', 'Up at SW, 55° high · sets 04:06 Mon'],
  ['Magnetic north', 'Up at 226° SW mag, 55° high · sets 04:06 Mon'],
])('"%s" takes effect on Today at once', async (option, expected) => {
  await launchApp({ site: LONDON });
  await pressControl('Settings', option, 'Back');
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("a magnetic bearing uses the active location's declination", async () => {
  await launchApp({
    site: SYDNEY,
    gpsPosition: LONDON,
    selectedTime: '2027-01-17T21:20+11:00',
    settings: { northRef: 'magnetic' },
  });
  expect(screen.getByText(/^Up at 325° NW mag/)).toBeOnTheScreen();
});

test('the default view opens on the next start', async () => {
  const app = await launchApp({ site: LONDON });
  await pressControl('Settings', 'Map');
  await app.restartApp();
  expect(screen.getByLabelText('Map')).toBeSelected();
});

test('the geocoder uses an edited search server at once', async () => {
  const createGeocoder = jest.fn(() => ({ search: jest.fn() }));
  await launchApp({ site: LONDON }, { createGeocoder });
  await pressControl('Settings', 'Search server');
  await fillField('Address', 'search.example.org/');
  await pressControl('Save');
  const [getServerUrl] = createGeocoder.mock.calls[0];
  expect(getServerUrl()).toBe('https://search.example.org');
});

test("the transit's compass point follows the north setting", async () => {
  await launchApp({
    site: SYDNEY,
    selectedTime: '2027-01-17T21:20+11:00',
    settings: { northRef: 'magnetic' },
  });
  expect(screen.getByLabelText(/^Transit, .* up, NNW mag$/)).toBeOnTheScreen();
});
