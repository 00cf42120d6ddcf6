import * as sites from '../sites';
import { applyDefaults } from './scenario';

const OPEN_PICKER = { press: 'Change date and time' };

export const todayScenarios = applyDefaults(
  { site: sites.LONDON },
  {
    today: { expectedTexts: ['Waxing gibbous', 'sets 04:06 Mon', 'Dark sky 04:06–05:57'] },
    'today-tonight': {
      steps: [{ press: 'Tonight' }, { waitMs: 600 }],
      expectedTexts: ['Sunset', 'Times assume a flat horizon'],
    },
    'today-new-moon': {
      selectedTime: '2027-01-07T21:00Z',
      expectedTexts: ['New moon', 'No moonlight', 'Below the horizon'],
    },
    'today-thin-crescent': {
      selectedTime: '2027-01-10T17:00Z',
      expectedTexts: ['Waxing crescent'],
    },
    'today-full-moon': {
      selectedTime: '2027-01-22T21:00Z',
      expectedTexts: ['Full moon', 'No dark sky: moon up all night'],
    },
    'today-southern': {
      site: sites.SYDNEY,
      selectedTime: '2024-09-25T05:00+10:00',
      expectedTexts: ['Last quarter', 'UTC+10'],
    },
    'today-polar-day': {
      site: sites.LONGYEARBYEN,
      selectedTime: '2027-06-20T23:00+02:00',
      expectedTexts: ['Moon down all day', 'Midnight sun'],
    },
    'today-always-up': {
      site: sites.LONGYEARBYEN,
      selectedTime: '2022-01-15T21:00+01:00',
      expectedTexts: ['Moon up all day', 'no moonset this day'],
    },
    'today-no-moonrise': {
      site: sites.BUENOS_AIRES,
      selectedTime: '2017-11-08T22:10-03:00',
      expectedTexts: ['no moonrise this day', 'Next 00:20 Thu', 'rises in 2 h 10 min'],
    },
    'today-no-transit': {
      site: sites.BERLIN,
      selectedTime: '2022-03-17T21:00+01:00',
      expectedTexts: ['no transit this day', 'Next 00:06 Fri'],
    },
    'today-two-rises': {
      site: sites.OSTERSUND,
      selectedTime: '2024-07-02T12:00+02:00',
      expectedTexts: ['00:14', '23:59', 'twilight all night'],
    },
    'today-12-hour': {
      site: sites.LONG_NAME_SITE,
      settings: { timeFormat: 12, northRef: 'magnetic' },
      expectedTexts: ['9:20 pm', 'SW mag'],
    },
    'today-first-date': { selectedTime: '1900-01-01T00:00Z', expectedTexts: ['1 Jan 1900'] },
    picker: {
      steps: [OPEN_PICKER],
      expectedTexts: ['Time zone: London · UTC+0', 'Show 17 Jan 2027, 21:20'],
    },
    'picker-jump': {
      steps: [OPEN_PICKER, { press: 'Go to a month' }],
      expectedTexts: ['1900s', '2020s'],
    },
  },
);

export const calendarScenarios = applyDefaults(
  { site: sites.LONDON, steps: [{ press: 'Calendar' }] },
  {
    calendar: { selectedTime: '2027-01-20T21:00Z', expectedTexts: ['no rise', 'Full 22'] },
    'calendar-six-weeks': {
      site: sites.NEW_YORK,
      firstWeekday: 0,
      selectedTime: '2027-05-14T21:00-04:00',
      settings: { timeFormat: 12 },
      expectedTexts: ['Full 20'],
    },
    'calendar-polar': { site: sites.LONGYEARBYEN, expectedTexts: ['down'] },
    'calendar-skipped-date': {
      site: sites.APIA,
      selectedTime: '2011-12-29T21:00-10:00',
      expectedTexts: ['2011'],
    },
    phases: { steps: [{ press: 'Phases' }], expectedTexts: ['Fri 22 Jan', 'in 5 days'] },
    'phases-last-year': {
      site: sites.SYDNEY,
      selectedTime: '2100-11-20T12:00Z',
      settings: { timeFormat: 12 },
      steps: [{ press: 'Phases' }],
      expectedTexts: ['December 2100'],
    },
  },
);
