import { Accelerometer, DeviceMotion, Magnetometer, MagnetometerUncalibrated } from 'expo-sensors';
import { Platform } from 'react-native';
import type { MotionService } from '../types';

const SAMPLE_INTERVAL_MS = 33;

type Sensor<Sample> = {
  setUpdateInterval(intervalMs: number): void;
  addListener(listener: (sample: Sample) => void): { remove(): void };
};

function subscribeToSensor<Sample>(sensor: Sensor<Sample>, listener: (sample: Sample) => void) {
  sensor.setUpdateInterval(SAMPLE_INTERVAL_MS);
  const subscription = sensor.addListener(listener);
  return () => subscription.remove();
}

const platform = Platform.OS === 'ios' ? 'ios' : 'android';

export const motion: MotionService = {
  platform,
  async getAvailability() {
    // On iOS, Magnetometer.isAvailableAsync tests device motion instead of the magnetometer.
    const magnetometer = platform === 'ios' ? MagnetometerUncalibrated : Magnetometer;
    return {
      hasMagnetometer: await magnetometer.isAvailableAsync(),
      hasRotation: await DeviceMotion.isAvailableAsync(),
    };
  },
  subscribeToRotation: (listener) =>
    subscribeToSensor(DeviceMotion, ({ rotation }) => {
      // Android omits `rotation` until the rotation vector sensor has reported.
      if (rotation) listener(rotation);
    }),
  subscribeToAccelerometer: (listener) => subscribeToSensor(Accelerometer, listener),
  subscribeToMagnetometer: (listener) => subscribeToSensor(Magnetometer, listener),
};
