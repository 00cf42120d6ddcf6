import { createSequence } from '../../src/math/numbers';
import * as sites from '../sites';
import { applyDefaults, createSearchSteps, type ScenarioSet, type Step } from './scenario';

const OPEN_LOCATIONS = { press: 'Change location' };
const EDIT_SYDNEY = { press: 'Edit Sydney' };

export function createNumberedSites(count: number): sites.Site[] {
  return createSequence(1, count).map((index) => ({
    ...sites.LONDON,
    id: `viewpoint-${index}`,
    name: `Viewpoint ${index}`,
    lat: 52 + index / 1000,
  }));
}

function createCoordinateSteps(name: string, lat: string, lon: string): Step[] {
  return [
    { press: 'Enter coordinates' },
    { fill: 'Name', text: name },
    { fill: 'Latitude', text: lat },
    { fill: 'Longitude', text: lon },
    { press: 'Save location' },
  ];
}

export const firstRunScenarios: ScenarioSet = {
  'first-run': {
    isFreshInstall: true,
    locationPermission: 'undetermined',
    expectedTexts: ['Use my location', 'Choose a location'],
  },
  'first-run-locating': { gpsResponse: 'pending', expectedTexts: ['Finding you…'] },
  'first-run-denied': {
    locationPermission: 'denied',
    expectedTexts: ['Enter coordinates', 'Allow location access'],
  },
  'first-run-blocked': {
    locationPermission: 'blocked',
    expectedTexts: ['Enter coordinates', 'Open Settings'],
  },
  'first-run-services-off': {
    isLocationEnabled: false,
    expectedTexts: ['Location services are off'],
  },
  'first-run-no-fix': { gpsResponse: 'error', expectedTexts: ['No GPS signal'] },
  'first-run-locations': {
    locationPermission: 'blocked',
    steps: [{ press: 'Choose a location' }],
    expectedTexts: ['No saved locations yet'],
  },
  'gps-last-fix': {
    gpsResponse: 'error',
    lastGpsFix: { lat: 51.18, lon: -1.83, accuracyM: 20, at: '2027-01-16T09:00:00.000Z' },
    expectedTexts: ['Last GPS position'],
  },
};

export const locationScenarios = applyDefaults(
  {
    site: sites.LONDON,
    otherSites: [sites.SYDNEY, sites.TROMSO, sites.LONG_NAME_SITE],
    steps: [OPEN_LOCATIONS],
  },
  {
    locations: { expectedTexts: ['Current GPS', '±12 m', 'Tromsø'] },
    'locations-full': {
      otherSites: createNumberedSites(999),
      steps: createCoordinateSteps('Summit', '46', '7'),
      expectedTexts: ['1000 saved locations'],
    },
    'locations-actions': { steps: [EDIT_SYDNEY], expectedTexts: ['Rename', 'Add to favourites'] },
    'locations-rename': {
      steps: [EDIT_SYDNEY, { press: 'Rename' }, { fill: 'Name', text: ' ' }, { submit: 'Name' }],
      expectedTexts: ['Enter a name.'],
    },
    'locations-zone': {
      steps: [{ press: 'Edit Tromsø' }, { press: 'Change time zone' }],
      expectedTexts: ['Helsinki · UTC+2'],
    },
    'locations-delete': {
      steps: [EDIT_SYDNEY, { press: 'Delete' }],
      expectedTexts: ['Delete this location?'],
    },
    'locations-map-picker': {
      map: 'dark',
      steps: [{ press: 'Pick on map' }],
      expectedTexts: ['Use this spot'],
    },
    coordinates: {
      steps: [{ press: 'Enter coordinates' }],
      expectedTexts: ['Latitude', 'Save location'],
    },
    'coordinates-errors': {
      steps: createCoordinateSteps('', '95', '12 N'),
      expectedTexts: ['Enter a name.', 'between −90 and 90', 'takes E or W, not N'],
    },
    'coordinates-duplicate': {
      steps: createCoordinateSteps('Home', '51° 30′ 25″ N', '−0,128'),
      expectedTexts: ['“London” is already saved within 50 m', 'Save anyway'],
    },
    'coordinates-border': {
      steps: createCoordinateSteps('Tornio', '65.85', '24.15'),
      expectedTexts: ['Helsinki · UTC+2', 'Choose a time zone first.'],
    },
    'coordinates-discard': {
      steps: [{ press: 'Enter coordinates' }, { fill: 'Name', text: 'Summit' }, { press: 'Back' }],
      expectedTexts: ['Discard this location?'],
    },
    'search-results': {
      steps: createSearchSteps('Sydney'),
      expectedTexts: ['Sydney Opera House', '© OpenStreetMap contributors'],
    },
    'search-save': {
      steps: [...createSearchSteps('Stonehenge'), { press: 'Stonehenge' }],
      expectedTexts: ['New location', 'London · UTC+0'],
    },
    'search-searching': {
      searchResponse: 'pending',
      steps: createSearchSteps('Sydney'),
      expectedTexts: ['Searching…'],
    },
    'search-none': { steps: createSearchSteps('Sidnei'), expectedTexts: ['No places found'] },
    'search-offline': {
      isOnline: false,
      steps: createSearchSteps('Sydney'),
      expectedTexts: ["You're offline"],
    },
    'search-unavailable': {
      searchResponse: 'rateLimited',
      steps: createSearchSteps('Sydney'),
      expectedTexts: ['Search unavailable, try again'],
    },
  },
);
