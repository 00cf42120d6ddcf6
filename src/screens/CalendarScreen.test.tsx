import { fireEvent, screen } from '@testing-library/react-native';
import { APIA, CHICAGO, LONDON } from '../../dev/sites';
import {
  advanceTime,
  launchApp,
  performGesture,
  pressControl,
  toPattern,
} from '../../dev/testing/appDriver';
import * as moonPath from '../features/astronomy/moonPath';
import { getMonthLayout } from '../features/calendar/phaseListLayout';
import { getMonthIndex } from '../features/time/localDate';

const launchCalendar = (scenario = {}) =>
  launchApp({ site: LONDON, ...scenario, steps: [{ press: 'Calendar' }] });
const getVisibleMonth = () =>
  screen
    .getByLabelText(/^Go to a month/)
    .props.accessibilityLabel.replace('Go to a month, now ', '');
const swipeMonth = (translationX) => performGesture('month-swipe', { translationX });

afterEach(() => jest.restoreAllMocks());

test('a cell gives its phase, illumination at noon and rise time', async () => {
  await launchCalendar();
  expect(
    screen.getByLabelText('Friday 22 January 2027, Full moon, 100% lit, rises 16:34'),
  ).toBeOnTheScreen();
});

test('tapping a day opens Today on it, at the same time of day', async () => {
  await launchCalendar();
  await pressControl('Monday 25 January 2027');
  expect(screen.getByLabelText('Today')).toBeSelected();
  expect(
    screen.getByLabelText('Change date and time, Monday 25 January 2027, 21:20'),
  ).toBeOnTheScreen();
});

test.each([
  [-120, 'February 2027'],
  [120, 'December 2026'],
  [-20, 'January 2027'],
])('a swipe of %d pt shows %s', async (translationX, expected) => {
  await launchCalendar();
  await swipeMonth(translationX);
  expect(getVisibleMonth()).toBe(expected);
});

test.each([
  ['1900-01-05T12:00Z', 120, 'January 1900'],
  ['2100-12-05T12:00Z', -120, 'December 2100'],
])('from %s a swipe past the end stays there', async (selectedTime, translationX, expected) => {
  await launchCalendar({ selectedTime });
  await swipeMonth(translationX);
  expect(getVisibleMonth()).toBe(expected);
});

test('a skipped date has no cell, and no other date repeats', async () => {
  await launchCalendar({ site: APIA, selectedTime: '2011-12-20T12:00Z' });
  expect(screen.queryByLabelText(/ 30 December 2011/)).toBeNull();
  expect(screen.getAllByLabelText(/day \d+ December 2011, /)).toHaveLength(30);
});

test('a month computes no DayPath', async () => {
  await launchCalendar();
  const getDayPath = jest.spyOn(moonPath, 'getDayPath');
  await pressControl('Next month');
  expect(getVisibleMonth()).toBe('February 2027');
  expect(getDayPath).not.toHaveBeenCalled();
});

test("tapping a Phases row opens Today at the phase's instant", async () => {
  await launchCalendar();
  await pressControl('Phases', 'Last quarter, Friday 29 January');
  expect(
    screen.getByLabelText('Change date and time, Friday 29 January 2027, 10:56'),
  ).toBeOnTheScreen();
});

test('the Phases arrows move by 12 months', async () => {
  await launchCalendar();
  await pressControl('Phases', 'Previous year');
  expect(screen.getByLabelText(/^Full moon, Saturday 3 January 2026/)).toBeOnTheScreen();
});

async function scrollPhasesTo(date) {
  const layoutMeasurement = { width: 390, height: 560 };
  const contentSize = { width: 390, height: getMonthLayout(2411, LONDON.timeZone).offset };
  const contentOffset = { x: 0, y: getMonthLayout(getMonthIndex(date), LONDON.timeZone).offset };
  const list = screen.getByTestId('phase-list');
  fireEvent(list, 'layout', { nativeEvent: { layout: layoutMeasurement } });
  fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height);
  fireEvent.scroll(list, { nativeEvent: { contentOffset, contentSize, layoutMeasurement } });
  for (let batch = 0; batch < 8; batch++) await advanceTime(100);
}

test('50 years of scrolling mounts about as many Phases rows as one', async () => {
  await launchCalendar();
  await pressControl('Phases');
  await scrollPhasesTo('2028-01-01');
  const rowCountAfterOneYear = screen.getAllByTestId('phase-row').length;
  for (const date of ['2037-01-01', '2057-01-01', '2077-01-01']) await scrollPhasesTo(date);

  expect(screen.getByText('January 2077')).toBeOnTheScreen();
  // Months hold three to five phases, so equal windows can differ by one month's rows.
  expect(screen.getAllByTestId('phase-row').length).toBeLessThanOrEqual(rowCountAfterOneYear + 5);
});

test.each([
  ['Pacific/Pago_Pago', '2024-09-18T02:35Z', 'Tuesday 17 September 2024'],
  ['America/New_York', '2024-09-18T02:35Z', 'Tuesday 17 September 2024'],
  ['Europe/London', '2024-09-18T02:35Z', 'Wednesday 18 September 2024'],
  ['America/Chicago', '2021-08-22T12:03Z', 'Sunday 22 August 2021'],
  ['Asia/Kathmandu', '2027-01-22T12:17Z', 'Friday 22 January 2027'],
  ['Pacific/Kiritimati', '2027-01-22T12:17Z', 'Saturday 23 January 2027'],
])(
  'in %s, Today, Calendar and Phases agree on the full moon of %s',
  async (timeZone, selectedTime, expectedDate) => {
    await launchApp({ site: { ...CHICAGO, timeZone }, selectedTime });
    expect(screen.getByRole('heading', { name: 'Full moon' })).toBeOnTheScreen();
    expect(
      screen.getByLabelText(toPattern(`Change date and time, ${expectedDate}`)),
    ).toBeOnTheScreen();
    await pressControl('Calendar');
    expect(screen.getByLabelText(toPattern(`${expectedDate}, Full moon`))).toBeOnTheScreen();
    await pressControl('Phases');
    expect(screen.getByLabelText(toPattern(`Full moon, ${expectedDate}`))).toBeOnTheScreen();
  },
);
