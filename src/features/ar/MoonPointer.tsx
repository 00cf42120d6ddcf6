import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { anchorStyles } from '../../components/Anchored';
import { colors, radii, spacing } from '../../config/theme';
import { useThrottledStore } from '../../hooks/useThrottledStore';
import type { Rect } from '../../math/plane';
import type { Direction } from '../orientation/attitude';
import { OFF_SCREEN, type SkyView } from './SkyAnchor';
import { SkyLabel } from './SkyLabel';
import { getAngleFromAxisDeg, getEdgeArrow } from './arProjection';
import { type PoseStore, selectCameraAxes } from './useCameraAxes';

const HALF_WIDTH = 62;
const HALF_HEIGHT = 40;

function DistanceLabel({ poseStore, direction }: { poseStore: PoseStore; direction: Direction }) {
  const selectDistanceDeg = useCallback(
    (state: ReturnType<PoseStore['getState']>) => {
      const axes = selectCameraAxes(state);
      return axes && Math.round(getAngleFromAxisDeg(direction, axes));
    },
    [direction],
  );
  const distanceDeg = useThrottledStore(poseStore, selectDistanceDeg);
  return distanceDeg === null ? null : <SkyLabel>Moon {distanceDeg}° away</SkyLabel>;
}

type Props = SkyView & { poseStore: PoseStore; direction: Direction; visibleArea: Rect };

/** An arrow at the edge of `visibleArea`, shown while the moon is outside it. */
export function MoonPointer({ axes, viewport, poseStore, direction, visibleArea }: Props) {
  const arrow = useDerivedValue(() => {
    const currentAxes = axes.get();
    const { left, top, right, bottom } = visibleArea;
    const bounds = {
      left: left + HALF_WIDTH,
      top: top + HALF_HEIGHT,
      right: right - HALF_WIDTH,
      bottom: bottom - HALF_HEIGHT,
    };
    return currentAxes && getEdgeArrow(direction, currentAxes, viewport, visibleArea, bounds);
  });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: arrow.get()?.x ?? OFF_SCREEN },
      { translateY: arrow.get()?.y ?? OFF_SCREEN },
    ],
  }));
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(arrow.get()?.angleRad ?? 0).toFixed(3)}rad` }],
  }));

  return (
    <Animated.View testID="ar-moon-pointer" style={[anchorStyles.box, positionStyle]}>
      <Animated.View style={[styles.arrow, rotationStyle]}>
        <ArrowUp size={22} color={colors.onAccent} strokeWidth={2.75} />
      </Animated.View>
      <DistanceLabel poseStore={poseStore} direction={direction} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  arrow: {
    marginBottom: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.lineCasing,
    backgroundColor: colors.accent,
  },
});
