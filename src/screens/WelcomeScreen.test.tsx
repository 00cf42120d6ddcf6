import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp, pressControl } from '../../dev/testing/appDriver';

const OLD_FIX = { lat: 48.85, lon: 2.35, accuracyM: 20, at: '2027-01-16T09:00:00.000Z' };

test('the first run asks before it reads any position', async () => {
  const app = await launchApp({ isFreshInstall: true, locationPermission: 'undetermined' });
  expect(app.usage.gpsRequestCount).toBe(0);
  expect(screen.queryByLabelText('Today')).toBeNull();
});

test('no fix within the timeout offers the other ways to a location', async () => {
  await launchApp({ gpsResponse: 'pending' });
  await advanceTime(20_000);
  expect(screen.getByText('No GPS signal')).toBeOnTheScreen();
  expect(screen.getByLabelText('Choose a location')).toBeOnTheScreen();
});

test('a blocked permission links to the system settings', async () => {
  const app = await launchApp({ locationPermission: 'blocked' });
  await pressControl('Open Settings');
  expect(app.usage.systemSettingsCount).toBe(1);
});

test('a grant in the system settings is noticed on resume', async () => {
  const app = await launchApp({ locationPermission: 'blocked' });
  await app.updateDevice({ isForeground: false, locationPermission: 'granted' });
  await app.updateDevice({ isForeground: true });
  expect(screen.getByText('Current GPS')).toBeOnTheScreen();
});

test('the last fix shows at once, until a new one arrives', async () => {
  const app = await launchApp({ lastGpsFix: OLD_FIX, gpsResponse: 'pending' });
  expect(screen.getByText('48.850° N, 2.350° E · UTC+1')).toBeOnTheScreen();
  await app.updateDevice({ gpsResponse: 'fix' });
  expect(screen.getByText('51.507° N, 0.128° W · UTC+0')).toBeOnTheScreen();
});
