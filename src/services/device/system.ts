import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { getCalendars } from 'expo-localization';
import * as Network from 'expo-network';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';
import type { Services } from '../types';

export const lifecycle: Services['lifecycle'] = {
  // iOS reports `inactive` under a permission dialog, while the app is still visible.
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state !== 'background');
    });
    return () => subscription.remove();
  },
};

function isNetworkUsable({ isConnected, isInternetReachable }: Network.NetworkState): boolean {
  return isConnected !== false && isInternetReachable !== false;
}

export const network: Services['network'] = {
  isOnline: () => Network.getNetworkStateAsync().then(isNetworkUsable),
  subscribe(listener) {
    const subscription = Network.addNetworkStateListener((state) =>
      listener(isNetworkUsable(state)),
    );
    return () => subscription.remove();
  },
};

export const haptics: Services['haptics'] = { playTick: () => void Haptics.selectionAsync() };

let nextKeepAwakeId = 0;

export const display: Services['display'] = {
  keepAwake() {
    const tag = `sighting-${nextKeepAwakeId++}`;
    const activation = activateKeepAwakeAsync(tag);
    return () => void activation.then(() => deactivateKeepAwake(tag));
  },
  hideSplashScreen: () => SplashScreen.hide(),
};

export const links: Services['links'] = {
  openSystemSettings: () => void Linking.openSettings(),
  openUrl: (url) => void Linking.openURL(url),
};

const MONDAY = 1;

export const locale: Services['locale'] = {
  getFirstWeekday() {
    // expo-localization numbers weekdays from 1 for Sunday.
    const { firstWeekday } = getCalendars()[0];
    return firstWeekday === null ? MONDAY : firstWeekday - 1;
  },
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
  getTimeZone: () => getCalendars()[0].timeZone,
};
