import * as sites from '../sites';
import { applyDefaults } from './scenario';

const AT_MOON = { headingDeg: 230, tiltDeg: 52 };
const AT_MOONSET = { headingDeg: 298, tiltDeg: 10 };

export const arScenarios = applyDefaults(
  { site: sites.LONDON, settings: { defaultView: 'ar' } },
  {
    ar: { ...AT_MOON, expectedTexts: ['55° up', '22:00'] },
    'ar-moonset': { ...AT_MOONSET, expectedTexts: ['Set 04:06 Mon', '° away'] },
    'ar-daytime': {
      camera: 'day',
      headingDeg: 60,
      tiltDeg: 8,
      selectedTime: '2027-01-17T12:30Z',
      expectedTexts: ['Rise 11:06'],
    },
    'ar-daytime-12-hour': {
      ...AT_MOONSET,
      camera: 'day',
      site: sites.LONG_NAME_SITE,
      settings: { timeFormat: 12 },
      expectedTexts: ['3:00 am'],
    },
    'ar-moon-behind': { headingDeg: 30, tiltDeg: -3, expectedTexts: ['° away'] },
    'ar-moon-down': {
      headingDeg: 38,
      tiltDeg: -2,
      selectedTime: '2027-01-17T09:30Z',
      expectedTexts: ['° below'],
    },
    'ar-zenith': {
      site: sites.HAVANA,
      selectedTime: '2027-01-16T19:20-05:00',
      tiltDeg: 88,
      expectedTexts: ['20:00'],
    },
    'ar-no-gyroscope': { ...AT_MOON, hasGyroscope: false, expectedTexts: ['55° up'] },
    'ar-aligned': {
      ...AT_MOON,
      steps: [{ dragArOverlayBy: 40 }],
      expectedTexts: ['right · Reset'],
    },
    'ar-interference': {
      ...AT_MOON,
      accuracyLevel: 1,
      steps: [{ waitMs: 2200 }],
      expectedTexts: ['Move away from metal'],
    },
    'ar-remote': {
      site: sites.SYDNEY,
      gpsPosition: sites.LONDON,
      expectedTexts: ['This is the sky at Sydney'],
    },
    'ar-waiting': { areSensorsSilent: true, expectedTexts: ['Waiting for the motion sensors'] },
    'ar-permission': { cameraPermission: 'undetermined', expectedTexts: ['Turn on the camera'] },
    'ar-denied': {
      cameraPermission: 'denied',
      expectedTexts: ['Camera access is off', 'Open Settings'],
    },
    'ar-camera-failed': { camera: 'broken', expectedTexts: ['The camera didn’t start'] },
    'ar-no-magnetometer': { hasMagnetometer: false, expectedTexts: ['AR needs a compass'] },
  },
);
