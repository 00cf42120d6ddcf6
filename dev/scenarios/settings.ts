import { LONDON } from '../sites';
import { applyDefaults, type ScenarioSet } from './scenario';

export const settingsScenarios = applyDefaults(
  { site: LONDON, steps: [{ press: 'Settings' }] },
  {
    settings: { expectedTexts: ['Magnetic north', 'What leaves your phone'] },
    'settings-server': {
      steps: [
        { press: 'Search server' },
        { fill: 'Address', text: 'http://search.example.org' },
        { submit: 'Address' },
      ],
      expectedTexts: ['must start with https://'],
    },
    calibration: {
      steps: [{ press: 'Recalibrate the compass' }],
      expectedTexts: ['Step away from metal'],
    },
  },
);

export const failureScenarios: ScenarioSet = {
  'storage-damaged': {
    storedItems: { 'moonward.locations': '{"version":1,"locat' },
    expectedTexts: ['couldn’t be read'],
  },
  'storage-newer-version': {
    storedItems: { 'moonward.locations': '{"version":2}' },
    expectedTexts: ['newer Moonward'],
  },
  'render-error': {
    camera: 'throws',
    steps: [{ press: 'AR' }],
    logsError: true,
    expectedTexts: ['Something went wrong'],
  },
  'storage-read-failed': {
    storageFailure: 'read',
    expectedTexts: ['Couldn’t open your saved locations'],
  },
  'storage-write-failed': {
    storageFailure: 'write',
    expectedTexts: ['Couldn’t save changes to your saved locations'],
  },
};
