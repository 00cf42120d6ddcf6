import * as Location from 'expo-location';
import type { Services } from '../types';
import { toPermissionStatus } from './permissions';

/** Assumed when the platform reports no accuracy; large enough to trigger a refresh. */
const UNKNOWN_ACCURACY_M = 1000;

export const gps: Services['gps'] = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermissionStatus),
  isEnabled: () => Location.hasServicesEnabledAsync(),
  async getReading() {
    // Balanced accuracy uses only the network on Android, and gives no fix away from coverage.
    const { coords, timestamp } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    return {
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyM: coords.accuracy ?? UNKNOWN_ACCURACY_M,
      timeMs: timestamp,
    };
  },
};

export const heading: Services['heading'] = {
  subscribe(listener) {
    let isSubscribed = true;
    // iOS rejects without location permission, where the service contract is to report nothing.
    const subscription = Location.watchHeadingAsync(({ magHeading, accuracy }) => {
      if (isSubscribed) listener({ magneticDeg: magHeading, accuracyLevel: accuracy });
    }).catch(() => null);
    return () => {
      isSubscribed = false;
      void subscription.then((resolved) => resolved?.remove());
    };
  },
};
