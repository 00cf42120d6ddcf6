import { getMagneticField } from '../../src/features/orientation/magneticField';
import { RADIANS_PER_DEGREE } from '../../src/math/angles';
import type { AxisReading, RotationReading, Services } from '../../src/services/types';
import type { DeviceState, DeviceStore } from './deviceState';

const FIELD_DIP_RAD = 60 * RADIANS_PER_DEGREE;
const DISTURBED_FIELD_FACTOR = 1.7;

/** Returns the angles in the ranges that the platforms use, which jump at the horizon. */
function getRotation({ headingDeg, tiltDeg, sensorPlatform }: DeviceState): RotationReading {
  const flipDeg = tiltDeg > 0 ? 180 : 0;
  return {
    alpha: (flipDeg - headingDeg - (sensorPlatform === 'ios' ? 90 : 0)) * RADIANS_PER_DEGREE,
    beta: (90 - Math.abs(tiltDeg)) * RADIANS_PER_DEGREE,
    gamma: flipDeg * RADIANS_PER_DEGREE,
  };
}

/** Converts a vector with magnetic-north and up components to device axes. */
function toDeviceAxes(
  { headingDeg, tiltDeg }: DeviceState,
  north: number,
  up: number,
): AxisReading {
  const headingRad = headingDeg * RADIANS_PER_DEGREE;
  const tiltRad = tiltDeg * RADIANS_PER_DEGREE;
  const ahead = north * Math.cos(headingRad);
  return {
    x: -north * Math.sin(headingRad),
    y: up * Math.cos(tiltRad) - ahead * Math.sin(tiltRad),
    z: -up * Math.sin(tiltRad) - ahead * Math.cos(tiltRad),
  };
}

function getField(state: DeviceState, timeMs: number): AxisReading {
  const disturbance = state.accuracyLevel < 2 ? DISTURBED_FIELD_FACTOR : 1;
  const strength = getMagneticField(state.gpsPosition, timeMs).strengthMicrotesla * disturbance;
  return toDeviceAxes(
    state,
    strength * Math.cos(FIELD_DIP_RAD),
    -strength * Math.sin(FIELD_DIP_RAD),
  );
}

/** Each sensor reports a raw sample on subscription and on every change of the device state. */
export function createFakeSensors(
  store: DeviceStore,
  clock: Services['clock'],
  usage: { sensorCount: number },
): Pick<Services, 'heading' | 'motion'> {
  function createSensor<Sample>(readSample: (state: DeviceState) => Sample | null) {
    return (listener: (sample: Sample) => void) => {
      const reportSample = (state: DeviceState) => {
        const sample = state.areSensorsSilent ? null : readSample(state);
        if (sample) listener(sample);
      };
      reportSample(store.getState());
      const unsubscribe = store.subscribe(reportSample);
      usage.sensorCount++;
      return () => {
        usage.sensorCount--;
        unsubscribe();
      };
    };
  }

  const { sensorPlatform, hasMagnetometer, hasGyroscope } = store.getState();
  return {
    heading: {
      subscribe: createSensor(({ locationPermission, headingDeg, accuracyLevel }) =>
        locationPermission === 'granted' ? { magneticDeg: headingDeg, accuracyLevel } : null,
      ),
    },
    motion: {
      platform: sensorPlatform,
      getAvailability: async () => ({ hasMagnetometer, hasRotation: hasGyroscope }),
      subscribeToRotation: createSensor((state) => (hasGyroscope ? getRotation(state) : null)),
      subscribeToAccelerometer: createSensor((state) =>
        toDeviceAxes(state, 0, sensorPlatform === 'ios' ? -1 : 1),
      ),
      subscribeToMagnetometer: createSensor((state) => getField(state, clock.getTimeMs())),
    },
  };
}
