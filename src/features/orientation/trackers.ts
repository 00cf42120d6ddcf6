import type { AxisReading, Services, Unsubscribe } from '../../services/types';
import {
  type Attitude,
  getAttitudeFromRotation,
  getAttitudeFromVectors,
  getMagneticHeadingDeg,
  interpolateAttitude,
} from './attitude';
import { startInterferenceMonitor } from './interference';
import { interpolateHeading, startLowPassFilter } from './lowPassFilter';

export type TrackerOptions<Value> = {
  services: Pick<Services, 'heading' | 'motion'>;
  hasRotation: boolean;
  hasLocationAccess: boolean;
  expectedMicrotesla: number;
  /** Receives filtered values against magnetic north, at most 30 times a second. */
  onValue: (value: Value) => void;
  onInterferenceChange: (hasInterference: boolean) => void;
};

function combineUnsubscribes(...unsubscribes: Unsubscribe[]): Unsubscribe {
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}

export function startAttitudeTracker(options: TrackerOptions<Attitude>): Unsubscribe {
  const { motion } = options.services;
  const filter = startLowPassFilter(interpolateAttitude, options.onValue);
  const monitor = startInterferenceMonitor(options.onInterferenceChange);
  const addAttitude = (attitude: Attitude | null) => attitude && filter.addSample(attitude);
  let acceleration: AxisReading | undefined;
  let field: AxisReading | undefined;
  const addVectorAttitude = () => {
    if (acceleration && field) {
      addAttitude(getAttitudeFromVectors(acceleration, field, motion.platform));
    }
  };

  return combineUnsubscribes(
    filter.stop,
    monitor.stop,
    motion.subscribeToMagnetometer((reading) => {
      field = reading;
      monitor.addFieldReading(reading, options.expectedMicrotesla);
      addVectorAttitude();
    }),
    options.hasRotation
      ? motion.subscribeToRotation((reading) =>
          addAttitude(getAttitudeFromRotation(reading, motion.platform)),
        )
      : motion.subscribeToAccelerometer((reading) => {
          acceleration = reading;
          addVectorAttitude();
        }),
  );
}

/** Uses the system's heading, which needs location access, and otherwise the motion sensors. */
export function startHeadingTracker(options: TrackerOptions<number>): Unsubscribe {
  if (!options.hasLocationAccess) {
    return startAttitudeTracker({
      ...options,
      onValue: (attitude) => options.onValue(getMagneticHeadingDeg(attitude)),
    });
  }
  const filter = startLowPassFilter(interpolateHeading, options.onValue);
  const monitor = startInterferenceMonitor(options.onInterferenceChange);
  return combineUnsubscribes(
    filter.stop,
    monitor.stop,
    options.services.heading.subscribe(({ magneticDeg, accuracyLevel }) => {
      if (Number.isFinite(magneticDeg)) filter.addSample(magneticDeg);
      monitor.addAccuracyLevel(accuracyLevel);
    }),
  );
}
