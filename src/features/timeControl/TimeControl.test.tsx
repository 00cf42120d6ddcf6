import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { APIA, LONDON, NEW_YORK, SYDNEY } from '../../../dev/sites';
import { advanceTime, dragSlider, launchApp, pressControl } from '../../../dev/testing/appDriver';

const getSelectedDateTime = () =>
  screen
    .getByLabelText(/^Change date and time/)
    .props.accessibilityLabel.replace('Change date and time, ', '');

test('live time advances and rolls over at local midnight', async () => {
  await launchApp({ site: SYDNEY, startTime: '2027-01-17T23:59:10+11:00' });
  expect(getSelectedDateTime()).toBe('Sunday 17 January 2027, 23:59');
  await advanceTime(50_000);
  expect(getSelectedDateTime()).toBe('Monday 18 January 2027, 00:00');
});

test('live time catches up on resume', async () => {
  const app = await launchApp({ site: LONDON });
  await app.updateDevice({ isForeground: false });
  jest.setSystemTime(Date.now() + 5 * 3_600_000);
  await app.updateDevice({ isForeground: true });
  expect(getSelectedDateTime()).toBe('Monday 18 January 2027, 02:20');
});

test('a selected time stays fixed as the clock runs', async () => {
  await launchApp({ site: LONDON });
  await dragSlider(12);
  await advanceTime(120_000);
  expect(getSelectedDateTime()).toBe('Sunday 17 January 2027, 12:00');
});

test('Now returns to live time', async () => {
  await launchApp({ site: LONDON, selectedTime: '1969-07-20T20:17Z' });
  await pressControl('Now');
  expect(getSelectedDateTime()).toBe('Sunday 17 January 2027, 21:20');
  expect(screen.getByLabelText('Now')).toBeSelected();
});

test('the slider ticks at each rise and set that it passes', async () => {
  const app = await launchApp({ site: LONDON });
  await dragSlider(20, 12, 10, 4, 2);
  expect(app.usage.hapticCount).toBe(2);
});

test('a screen reader adjusts the slider in 15-minute steps', async () => {
  await launchApp({ site: LONDON });
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(getSelectedDateTime()).toBe('Sunday 17 January 2027, 21:05');
});

test('the day stepper passes a skipped date', async () => {
  await launchApp({ site: APIA, selectedTime: '2011-12-29T21:00-10:00' });
  await pressControl('Next day');
  expect(getSelectedDateTime()).toBe('Saturday 31 December 2011, 21:00');
});

test.each([
  ['1900-01-01T12:00Z', 'Previous day'],
  ['2100-12-31T12:00Z', 'Next day'],
])('at %s, "%s" is disabled', async (selectedTime, label) => {
  await launchApp({ site: LONDON, selectedTime });
  expect(screen.getByLabelText(label)).toBeDisabled();
});

test('changing location keeps the selected instant', async () => {
  await launchApp({ site: LONDON, otherSites: [SYDNEY], selectedTime: '2027-03-10T09:00Z' });
  await pressControl('Change location', 'Sydney');
  expect(getSelectedDateTime()).toBe('Wednesday 10 March 2027, 20:00');
});

test('the picker reaches a distant date through century, decade, year and month', async () => {
  await launchApp({ site: LONDON });
  await pressControl(
    'Change date and time',
    'Go to a month',
    '1900s',
    'Decade 1960s',
    'Year 1969',
    'Month Jul',
    'Sunday 20 July 1969',
    'One minute earlier',
    'Show 20 Jul',
  );
  expect(getSelectedDateTime()).toBe('Sunday 20 July 1969, 21:19');
});

test('the picker moves a time in a daylight-saving gap forward', async () => {
  await launchApp({ site: NEW_YORK, selectedTime: '2027-03-13T02:30-05:00' });
  await pressControl('Change date and time', 'Sunday 14 March 2027', 'Show 14 Mar');
  expect(getSelectedDateTime()).toBe('Sunday 14 March 2027, 03:30');
});

test('the picker reaches both occurrences of a repeated hour', async () => {
  await launchApp({ site: NEW_YORK, selectedTime: '2027-11-07T01:30-04:00' });
  await pressControl('Change date and time', 'One hour later');
  expect(screen.getByText('Time zone: New York · UTC−5')).toBeOnTheScreen();
  expect(screen.getByText('Show 7 Nov 2027, 01:30')).toBeOnTheScreen();
});

test("Android's back button closes the picker and keeps the selected time", async () => {
  await launchApp({ site: LONDON });
  await pressControl('Change date and time', 'One hour later');
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(screen.queryByText('Date and time')).toBeNull();
  expect(getSelectedDateTime()).toBe('Sunday 17 January 2027, 21:20');
});
