import { screen } from '@testing-library/react-native';
import { BUENOS_AIRES, LONDON, LONGYEARBYEN, OSTERSUND } from '../../dev/sites';
import { launchApp, pressControl } from '../../dev/testing/appDriver';

const listEventTitles = () =>
  screen
    .getAllByLabelText(/^(Rise|Transit|Set), /)
    .map((entry) => entry.props.accessibilityLabel.split(',')[0]);

test('a day with two rises lists all its events in time order', async () => {
  await launchApp({ site: OSTERSUND, selectedTime: '2024-07-02T12:00+02:00' });
  expect(listEventTitles()).toEqual(['Rise', 'Transit', 'Set', 'Rise']);
});

test('tapping the rise selects it, and the moon is then up on the horizon', async () => {
  await launchApp({ site: LONDON });
  await pressControl('Rise, 11:06');
  expect(screen.getByText('Up at 53° NE, on the horizon · sets 04:06 Mon')).toBeOnTheScreen();
});

test('tapping the set selects it, and the moon is then down', async () => {
  await launchApp({ site: LONDON });
  await pressControl('Set, 02:40');
  expect(screen.getByText('Below the horizon · rises in 8 h 26 min')).toBeOnTheScreen();
});

test('tapping a missing rise selects the next one', async () => {
  await launchApp({ site: BUENOS_AIRES, selectedTime: '2017-11-08T12:00-03:00' });
  await pressControl('Rise, no moonrise');
  expect(
    screen.getByLabelText('Change date and time, Thursday 9 November 2017, 00:20'),
  ).toBeOnTheScreen();
});

test('a set that is days away is given with its date', async () => {
  await launchApp({ site: LONGYEARBYEN, selectedTime: '2022-01-15T21:00+01:00' });
  expect(screen.getByText(/^Up at .* sets \d\d:\d\d Fri 21 Jan$/)).toBeOnTheScreen();
});

test('the direction and altitude are shown while the moon is down', async () => {
  await launchApp({ site: LONDON, selectedTime: '2027-01-17T07:30Z' });
  expect(screen.getByText(/8° N, 18° below$/)).toBeOnTheScreen();
});
