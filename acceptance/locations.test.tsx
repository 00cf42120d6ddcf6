import { screen } from '@testing-library/react-native';
import { createSearchSteps } from '../dev/scenarios/scenario';
import { LONDON, SYDNEY } from '../dev/sites';
import { fillField, launchApp, pressControl, runSteps } from '../dev/testing/appDriver';

test('acceptance 1: on a fresh install, granting location shows the GPS place on Today', async () => {
  await launchApp({ locationPermission: 'undetermined', isFreshInstall: true });
  await pressControl('Use my location');

  expect(screen.getByText('Current GPS')).toBeOnTheScreen();
  expect(screen.getByText('Waxing gibbous')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Rise, 11:06/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Set, 02:40/)).toBeOnTheScreen();
});

test('acceptance 2: with location denied, a manual location gives values on Today', async () => {
  await launchApp({
    locationPermission: 'undetermined',
    promptAnswer: 'blocked',
    isFreshInstall: true,
  });
  await pressControl('Use my location', 'Enter coordinates');
  await fillField('Name', 'Test');
  await fillField('Latitude', '51.5');
  await fillField('Longitude', '−0.12');
  await pressControl('Save location');

  expect(screen.getByText('Test')).toBeOnTheScreen();
  expect(screen.getByText('51.500° N, 0.120° W · UTC+0')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Rise, 11:06/)).toBeOnTheScreen();
});

test('acceptance 11: renaming and then deleting the active location falls back to GPS', async () => {
  await launchApp({ site: SYDNEY, gpsPosition: LONDON });
  await pressControl('Change location', 'Edit Sydney', 'Rename');
  await fillField('Name', 'Harbour');
  await pressControl('Save');
  expect(screen.getByLabelText('Harbour')).toBeSelected();

  await pressControl('Edit Harbour', 'Delete', 'Delete location');
  expect(screen.queryByLabelText('Harbour')).toBeNull();
  expect(screen.getByLabelText('Current GPS')).toBeSelected();
});

test("acceptance 12: a phone in London shows Sydney's times in Sydney's zone", async () => {
  await launchApp({
    gpsPosition: LONDON,
    phoneZone: 'Europe/London',
    startTime: '2027-01-17T10:20Z',
  });
  await pressControl('Change location');
  await runSteps(createSearchSteps('Sydney'));
  await pressControl('Sydney', 'Save location');

  expect(screen.getByText(/UTC\+11$/)).toBeOnTheScreen();
  expect(screen.getByText('21:20')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Rise, 14:45/)).toBeOnTheScreen();
});
