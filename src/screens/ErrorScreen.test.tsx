import { screen } from '@testing-library/react-native';
import { LONDON } from '../../dev/sites';
import { launchApp, pressControl } from '../../dev/testing/appDriver';

test('a render error shows a screen that leads back to a working app', async () => {
  console.error.mockImplementation(() => {});
  await launchApp({ site: LONDON, camera: 'throws', steps: [{ press: 'AR' }] });
  console.error.mockClear();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressControl('Start again');
  expect(screen.getByText('Waxing gibbous')).toBeOnTheScreen();
});

test('an error on the default view does not recur after starting again', async () => {
  console.error.mockImplementation(() => {});
  await launchApp({ site: LONDON, camera: 'throws', settings: { defaultView: 'ar' } });
  await pressControl('Start again');
  console.error.mockClear();
  expect(screen.getByText('Waxing gibbous')).toBeOnTheScreen();
});
