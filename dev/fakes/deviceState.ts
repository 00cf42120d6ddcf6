import type { StoreApi } from 'zustand';
import type { PermissionStatus, SensorPlatform } from '../../src/services/types';
import { LONDON } from '../sites';

/** The simulated phone. Scenarios override its initial values, and tests and controls change them. */
export type DeviceState = {
  /** The clock's value at start; null for the real clock. */
  startTime: string | null;
  isForeground: boolean;
  isOnline: boolean;
  phoneZone: string;
  firstWeekday: number;
  storedItems: Record<string, string>;
  storageFailure: 'read' | 'write' | null;

  locationPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  /** The user's answer to a permission prompt. */
  promptAnswer: PermissionStatus;
  isLocationEnabled: boolean;
  gpsPosition: { lat: number; lon: number };
  gpsAccuracyM: number;
  gpsResponse: 'fix' | 'pending' | 'error';

  sensorPlatform: SensorPlatform;
  hasMagnetometer: boolean;
  hasGyroscope: boolean;
  areSensorsSilent: boolean;
  /** Magnetic bearing of the camera, and of the top edge when the phone lies flat. */
  headingDeg: number;
  /** Altitude at which the camera points. */
  tiltDeg: number;
  accuracyLevel: number;

  camera: 'night' | 'day' | 'broken' | 'throws';
  map: 'unconfigured' | 'dark' | 'bright' | 'cached' | 'slow' | 'refused' | 'broken';
  searchResponse: 'results' | 'pending' | 'rateLimited';
};

export type DeviceStore = StoreApi<DeviceState>;

export const DEFAULT_DEVICE_STATE: DeviceState = {
  startTime: '2027-01-17T21:20:00Z',
  isForeground: true,
  isOnline: true,
  phoneZone: LONDON.timeZone,
  firstWeekday: 1,
  storedItems: {},
  storageFailure: null,
  locationPermission: 'granted',
  cameraPermission: 'granted',
  promptAnswer: 'granted',
  isLocationEnabled: true,
  gpsPosition: LONDON,
  gpsAccuracyM: 12,
  gpsResponse: 'fix',
  sensorPlatform: 'android',
  hasMagnetometer: true,
  hasGyroscope: true,
  areSensorsSilent: false,
  headingDeg: 194,
  tiltDeg: 30,
  accuracyLevel: 3,
  camera: 'night',
  map: 'unconfigured',
  searchResponse: 'results',
};
