import { render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars } from 'expo-localization';
import * as Location from 'expo-location';
import * as Network from 'expo-network';
import { DeviceMotion, Magnetometer, MagnetometerUncalibrated } from 'expo-sensors';
import { AppState, Platform } from 'react-native';
import { camera } from './camera';
import { gps, heading } from './location';
import { motion } from './motion';
import { display, lifecycle, locale, network } from './system';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));
jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(),
  });
  return {
    Accelerometer: createSensor(),
    DeviceMotion: createSensor(),
    Magnetometer: createSensor(),
    MagnetometerUncalibrated: createSensor(),
  };
});

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

test.each([
  [{ granted: true, status: 'granted', canAskAgain: true }, 'granted'],
  [{ granted: false, status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'denied'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'blocked'],
])('the permission response %j is %s', async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);
  expect([await gps.getPermission(), await camera.getPermission()]).toEqual([expected, expected]);
});

test('a position without an accuracy counts as inaccurate', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 51.5, longitude: -0.12, accuracy: null },
    timestamp: 5,
  });
  expect(await gps.getReading()).toEqual({ lat: 51.5, lon: -0.12, accuracyM: 1000, timeMs: 5 });
});

test('the heading is magHeading, since trueHeading can be -1', () => {
  Location.watchHeadingAsync.mockResolvedValue({ remove: jest.fn() });
  const listener = jest.fn();
  heading.subscribe(listener);
  Location.watchHeadingAsync.mock.lastCall[0]({ magHeading: 12, trueHeading: -1, accuracy: 2 });
  expect(listener).toHaveBeenCalledWith({ magneticDeg: 12, accuracyLevel: 2 });
});

test('a heading subscription that is cancelled before it resolves is still removed', async () => {
  const remove = jest.fn();
  Location.watchHeadingAsync.mockResolvedValue({ remove });
  heading.subscribe(jest.fn())();
  await flushPromises();
  expect(remove).toHaveBeenCalledTimes(1);
});

test('a heading subscription that iOS rejects stays silent', async () => {
  Location.watchHeadingAsync.mockRejectedValue(new Error('Location permission is required'));
  const listener = jest.fn();
  heading.subscribe(listener)();
  await flushPromises();
  expect(listener).not.toHaveBeenCalled();
});

test("the magnetometer's presence is read from the module that really tests it", async () => {
  Magnetometer.isAvailableAsync.mockResolvedValue(Platform.OS === 'android');
  MagnetometerUncalibrated.isAvailableAsync.mockResolvedValue(Platform.OS === 'ios');
  DeviceMotion.isAvailableAsync.mockResolvedValue(false);
  expect(await motion.getAvailability()).toEqual({ hasMagnetometer: true, hasRotation: false });
});

test('a motion event without a rotation is skipped', () => {
  const listener = jest.fn();
  motion.subscribeToRotation(listener);
  const sendEvent = DeviceMotion.addListener.mock.lastCall[0];
  sendEvent({ interval: 33 });
  sendEvent({ rotation: { alpha: 1, beta: 2, gamma: 3 } });
  expect(listener.mock.calls).toEqual([[{ alpha: 1, beta: 2, gamma: 3 }]]);
});

test('the preview uses the back camera without a ratio, and reports a mount error', () => {
  const onError = jest.fn();
  render(<camera.Preview onError={onError} />);
  expect(screen.UNSAFE_getByType('CameraView').props).toEqual({
    style: expect.anything(),
    facing: 'back',
    onMountError: onError,
  });
});

test('the inactive state of an iOS dialog is not a change of foreground', () => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);
  ['inactive', 'background', 'active'].forEach((state) =>
    AppState.addEventListener.mock.lastCall[1](state),
  );
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false }, false],
  [{}, true],
])('the network state %j has isOnline %s', async (state, expected) => {
  Network.getNetworkStateAsync.mockResolvedValue(state);
  expect(await network.isOnline()).toBe(expected);
});

test('releasing one keep-awake request leaves another in force', async () => {
  const releaseFirst = display.keepAwake();
  display.keepAwake();
  releaseFirst();
  await flushPromises();
  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(firstTag).not.toBe(secondTag);
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
});

test.each([
  [1, 0],
  [7, 6],
  [null, 1],
])("the phone's first weekday %s is day %d from Sunday", (firstWeekday, expected) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);
  expect(locale.getFirstWeekday()).toBe(expected);
});
