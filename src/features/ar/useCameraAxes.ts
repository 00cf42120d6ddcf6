import { useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { createStore, useStore } from 'zustand';
import { normalizeSignedDegrees } from '../../math/angles';
import { type Attitude, type CameraAxes, getCameraAxes } from '../orientation/attitude';
import { startAttitudeTracker } from '../orientation/trackers';
import { useOrientation } from '../orientation/useOrientation';

type PoseState = {
  attitude: Attitude | null;
  declinationDeg: number;
  /** The user's correction to the compass, added to the camera's azimuth. */
  offsetDeg: number;
};

export function selectCameraAxes({
  attitude,
  declinationDeg,
  offsetDeg,
}: PoseState): CameraAxes | null {
  return attitude && getCameraAxes(attitude, declinationDeg + offsetDeg);
}

function createPoseStore() {
  const store = createStore<PoseState>(() => ({ attitude: null, declinationDeg: 0, offsetDeg: 0 }));
  return {
    ...store,
    addOffset: (changeDeg: number) =>
      store.setState(({ offsetDeg }) => ({
        offsetDeg: normalizeSignedDegrees(offsetDeg + changeDeg),
      })),
    resetOffset: () => store.setState({ offsetDeg: 0 }),
  };
}

export type PoseStore = ReturnType<typeof createPoseStore>;

/** Publishes the camera's axes against true north to the UI thread, without rendering. */
export function useCameraAxes() {
  const [poseStore] = useState(createPoseStore);
  const axes = useSharedValue<CameraAxes | null>(null);
  const { hasInterference } = useOrientation(
    startAttitudeTracker,
    true,
    (attitude, declinationDeg) => poseStore.setState({ attitude, declinationDeg }),
  );
  useEffect(
    () => poseStore.subscribe((state) => axes.set(selectCameraAxes(state))),
    [poseStore, axes],
  );
  const hasPose = useStore(poseStore, ({ attitude }) => attitude !== null);
  return { axes, poseStore, hasPose, hasInterference };
}
