import * as sites from '../sites';
import { applyDefaults, createSearchSteps } from './scenario';

const PIN = {
  name: 'Dropped pin',
  lat: 51.478,
  lon: -0.001,
  elevationM: null,
  timeZone: 'Europe/London',
  source: 'pin',
} as const;
const DATE_LINE_SITE = {
  ...sites.APIA,
  name: 'Taveuni',
  lat: -16.8,
  lon: 179.995,
  timeZone: 'Pacific/Fiji',
};

export const mapScenarios = applyDefaults(
  { site: sites.LONDON, settings: { defaultView: 'map' }, map: 'dark' },
  {
    map: { expectedTexts: ['Rise 11:06', 'Press and hold to drop a pin'] },
    'map-bright': { map: 'bright', expectedTexts: ['21:20 · 227.'] },
    'map-no-token': { map: 'unconfigured', expectedTexts: ['No map imagery. Showing a grid.'] },
    'map-offline-pin': {
      isOnline: false,
      temporaryLocation: PIN,
      expectedTexts: ["You're offline. Showing a grid.", 'Dropped pin'],
    },
    'map-offline-cached': {
      isOnline: false,
      map: 'cached',
      expectedTexts: ['Showing saved imagery'],
    },
    'map-refused': { map: 'refused', expectedTexts: ['Map access was refused'] },
    'map-slow': { map: 'slow', steps: [{ waitMs: 8200 }], expectedTexts: ['slow to load'] },
    'map-error': { map: 'broken', expectedTexts: ['The map couldn’t start'] },
    'map-moon-down': {
      selectedTime: '2027-01-17T08:56Z',
      expectedTexts: ['Below the horizon · rises in 2 h 10 min'],
    },
    'map-always-down': {
      site: sites.LONGYEARBYEN,
      map: 'unconfigured',
      selectedTime: '2022-01-02T21:00+01:00',
      expectedTexts: ['Down all day'],
    },
    'map-pole': {
      site: sites.SOUTH_POLE,
      selectedTime: '2027-01-05T12:00Z',
      expectedTexts: ['No imagery near the pole'],
    },
    'map-date-line': {
      site: DATE_LINE_SITE,
      map: 'unconfigured',
      selectedTime: '2027-01-17T18:30+12:00',
      expectedTexts: ['Taveuni'],
    },
    'map-12-hour': {
      site: sites.LONG_NAME_SITE,
      settings: { timeFormat: 12, northRef: 'magnetic' },
      expectedTexts: ['9:20 pm'],
    },
    'map-search': { steps: createSearchSteps('Sydney'), expectedTexts: ['Sydney Opera House'] },
    'map-border-zone': {
      steps: [...createSearchSteps('Tornio'), { press: 'Tornio' }],
      expectedTexts: ['Helsinki · UTC+2'],
    },
    'map-save-pin': {
      temporaryLocation: PIN,
      steps: [{ press: 'Save location' }],
      expectedTexts: ['New location'],
    },
  },
);
