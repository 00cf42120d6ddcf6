import * as sites from '../sites';
import { applyDefaults } from './scenario';

const LONDON_DEFAULTS = { site: sites.LONDON, settings: { defaultView: 'compass' } } as const;

const fixedScenarios = applyDefaults(
  { ...LONDON_DEFAULTS, steps: [{ press: 'Live compass' }] },
  {
    'compass-moon-up': {
      expectedTexts: [
        'True north at the top',
        'Rose 11:06',
        'Sets 04:06 Mon',
        'Set 02:40 this morning',
      ],
    },
    'compass-moon-down': { selectedTime: '2027-01-17T07:30Z', expectedTexts: ['Rises 11:06'] },
    'compass-always-up': {
      site: sites.LONGYEARBYEN,
      selectedTime: '2022-01-15T21:00+01:00',
      expectedTexts: ['Moon up all day'],
    },
    'compass-always-down': {
      site: sites.LONGYEARBYEN,
      selectedTime: '2022-01-02T21:00+01:00',
      expectedTexts: ['Moon down all day'],
    },
    'compass-no-moonrise': {
      site: sites.BUENOS_AIRES,
      selectedTime: '2017-11-08T21:00-03:00',
      expectedTexts: ['no moonrise this day', 'Rises 00:20 Thu'],
    },
    'compass-two-rises': {
      site: sites.OSTERSUND,
      selectedTime: '2024-07-02T12:00+02:00',
      expectedTexts: ['Rose 00:14', 'Sets 20:18', 'Rises 23:59'],
    },
    'compass-23-hour-day': {
      site: sites.NEW_YORK,
      selectedTime: '2027-03-14T20:00-04:00',
      expectedTexts: ['UTC−4'],
    },
    'compass-25-hour-day': {
      site: sites.NEW_YORK,
      selectedTime: '2027-11-07T19:00-05:00',
      expectedTexts: ['Rose 13:30'],
    },
    'compass-sydney': {
      site: sites.SYDNEY,
      selectedTime: '2027-01-17T21:20+11:00',
      expectedTexts: ['UTC+11'],
    },
    'compass-overhead': {
      site: sites.HAVANA,
      selectedTime: '2027-01-16T18:45-05:00',
      expectedTexts: ['Havana'],
    },
    'compass-nadir': {
      site: sites.QUITO,
      selectedTime: '2027-01-13T19:00-05:00',
      expectedTexts: ['Quito'],
    },
    'compass-pole': {
      site: sites.SOUTH_POLE,
      selectedTime: '2027-01-05T12:00Z',
      expectedTexts: ['Moon up all day'],
    },
    'compass-12-hour': {
      site: sites.LONG_NAME_SITE,
      settings: { timeFormat: 12 },
      expectedTexts: ['6p', '9:20 pm'],
    },
    'compass-magnetic-points': {
      site: sites.SYDNEY,
      settings: { northRef: 'magnetic', angleUnit: 'points' },
      expectedTexts: ['Magnetic north at the top'],
    },
  },
);

const liveScenarios = applyDefaults(LONDON_DEFAULTS, {
  'compass-live': { expectedTexts: ['Facing 196° true', 'turn 32° right'] },
  'compass-facing-moon': { headingDeg: 226, expectedTexts: ['facing the moon'] },
  'compass-interference': {
    accuracyLevel: 1,
    steps: [{ waitMs: 2200 }],
    expectedTexts: ['Move away from metal or electronics; wave the device in a figure-8'],
  },
  'compass-no-magnetometer': { hasMagnetometer: false, expectedTexts: ['No compass sensor'] },
  'compass-location-denied': { locationPermission: 'blocked', expectedTexts: ['Facing 196° true'] },
  'compass-remote': {
    site: sites.SYDNEY,
    gpsPosition: sites.LONDON,
    expectedTexts: ['Facing 196° true', 'sky at Sydney'],
  },
});

export const compassScenarios = { ...fixedScenarios, ...liveScenarios };
