import { useEffect, useRef, useState } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { createStore } from 'zustand';
import { getAngleDifference, normalizeDegrees } from '../../math/angles';
import { useServices } from '../../services/ServicesContext';
import { FILTER_INTERVAL_MS } from '../orientation/lowPassFilter';
import { startHeadingTracker } from '../orientation/trackers';
import { useOrientation } from '../orientation/useOrientation';
import { FACING_TOLERANCE_DEG } from './compassWording';

/** The phone must turn this far from the moon before facing it ticks again. */
const TICK_RESET_DEG = 8;
const STEP_TIMING = { duration: FILTER_INTERVAL_MS, easing: Easing.linear };

type Options = {
  isLive: boolean;
  northOffsetDeg: number;
  /** The true azimuth at which to play a haptic tick, or null for none. */
  tickAzimuthDeg: number | null;
};

/** Drives the dial's rotation and `headingStore` (the true heading) without rendering. */
export function useLiveHeading({ isLive, northOffsetDeg, tickAzimuthDeg }: Options) {
  const { haptics } = useServices();
  const topBearingDeg = useSharedValue(0);
  const [headingStore] = useState(() => createStore<number | null>(() => null));
  // Accumulates past 360°, so that the animation crosses north by the short way.
  const targetBearingDeg = useRef(0);
  const hasTicked = useRef(false);

  const { hasInterference } = useOrientation(
    startHeadingTracker,
    isLive,
    (magneticDeg, declinationDeg) => {
      const headingDeg = normalizeDegrees(magneticDeg + declinationDeg);
      headingStore.setState(headingDeg);
      targetBearingDeg.current += getAngleDifference(
        targetBearingDeg.current,
        headingDeg - northOffsetDeg,
      );
      topBearingDeg.set(withTiming(targetBearingDeg.current, STEP_TIMING));

      if (tickAzimuthDeg === null) return;
      const errorDeg = Math.abs(getAngleDifference(headingDeg, tickAzimuthDeg));
      if (errorDeg > TICK_RESET_DEG) hasTicked.current = false;
      if (errorDeg <= FACING_TOLERANCE_DEG && !hasTicked.current) {
        hasTicked.current = true;
        haptics.playTick();
      }
    },
  );

  useEffect(() => {
    if (isLive) return;
    headingStore.setState(null);
    targetBearingDeg.current += getAngleDifference(targetBearingDeg.current, 0);
    topBearingDeg.set(withTiming(targetBearingDeg.current));
  }, [isLive, headingStore, topBearingDeg]);

  return { topBearingDeg, headingStore, hasInterference };
}
