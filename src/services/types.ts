import type { ComponentType } from 'react';
import type { Geocoder } from '../api/nominatim';
import type { TileMapProps } from './tileMap';

export type Unsubscribe = () => void;
type Subscribe<Sample> = (listener: (sample: Sample) => void) => Unsubscribe;

/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

type PermissionService = {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
};

export type GpsReading = { lat: number; lon: number; accuracyM: number; timeMs: number };

/** `accuracyLevel` is 0 unreliable, 1 low, 2 medium or 3 high. */
export type HeadingReading = { magneticDeg: number; accuracyLevel: number };

/** Device axes: x to the right, y to the top edge, z out of the screen. */
export type AxisReading = { x: number; y: number; z: number };

/** Euler angles in radians against magnetic north, in the convention of `MotionService.platform`. */
export type RotationReading = { alpha: number; beta: number; gamma: number };

export type SensorPlatform = 'ios' | 'android';
export type SensorAvailability = { hasMagnetometer: boolean; hasRotation: boolean };

export type MotionService = {
  platform: SensorPlatform;
  getAvailability(): Promise<SensorAvailability>;
  subscribeToRotation: Subscribe<RotationReading>;
  /** In g. */
  subscribeToAccelerometer: Subscribe<AxisReading>;
  /** In µT. */
  subscribeToMagnetometer: Subscribe<AxisReading>;
};

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
};

export type CameraPreviewProps = { onError: () => void };

/** Everything outside the JavaScript process. An entry point passes one implementation to App. */
export type Services = {
  clock: { getTimeMs(): number };
  lifecycle: { isForeground: () => boolean; subscribe: Subscribe<boolean> };
  storage: KeyValueStorage;
  gps: PermissionService & { isEnabled(): Promise<boolean>; getReading(): Promise<GpsReading> };
  /** Reports nothing without location permission. */
  heading: { subscribe: Subscribe<HeadingReading> };
  motion: MotionService;
  camera: PermissionService & { Preview: ComponentType<CameraPreviewProps> };
  /** Null when no tile provider is configured. */
  TileMap: ComponentType<TileMapProps> | null;
  createGeocoder(getServerUrl: () => string): Geocoder;
  network: { isOnline(): Promise<boolean>; subscribe: Subscribe<boolean> };
  haptics: { playTick(): void };
  display: { keepAwake(): Unsubscribe; hideSplashScreen(): void };
  links: { openSystemSettings(): void; openUrl(url: string): void };
  locale: {
    /** 0 is Sunday and 6 is Saturday. */
    getFirstWeekday(): number;
    uses24HourClock(): boolean;
    getTimeZone(): string | null;
  };
};
