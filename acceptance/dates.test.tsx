import { screen } from '@testing-library/react-native';
import { LONDON } from '../dev/sites';
import { launchApp, pressControl } from '../dev/testing/appDriver';

test('acceptance 3: a full-moon date shows at least 99% and is "Full" in the Phases list', async () => {
  await launchApp({ site: LONDON });
  await pressControl('Change date and time', 'Friday 22 January 2027', 'Show 22 Jan');
  expect(screen.getByText(/^(99|100)% lit/)).toBeOnTheScreen();

  await pressControl('Next phase');
  expect(screen.getByLabelText('Full moon, Friday 22 January 2027, 12:17')).toBeOnTheScreen();
});

test('acceptance 4: a day without a moonrise says so, with no error', async () => {
  await launchApp({ site: LONDON });
  await pressControl('Change date and time', 'Thursday 28 January 2027', 'Show 28 Jan');

  expect(screen.getByText('no moonrise this day')).toBeOnTheScreen();
  expect(screen.getByText('Next 01:04 Fri')).toBeOnTheScreen();
  expect(screen.queryByText('Something went wrong')).toBeNull();
});
