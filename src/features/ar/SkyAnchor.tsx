import type { PropsWithChildren } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { anchorStyles } from '../../components/Anchored';
import type { CameraAxes, Direction } from '../orientation/attitude';
import { getZenithAngleRad, projectDirection, type Viewport } from './arProjection';

export type SkyView = { axes: SharedValue<CameraAxes | null>; viewport: Viewport };

/** Far enough outside the view that no content shows. */
export const OFF_SCREEN = -1000;

type Props = PropsWithChildren<
  SkyView & { direction: Direction; followsRoll?: boolean; testID?: string }
>;

/** Keeps `children` centred on a direction in the sky, from the UI thread. */
export function SkyAnchor({ axes, viewport, direction, followsRoll, testID, children }: Props) {
  const positionStyle = useAnimatedStyle(() => {
    const currentAxes = axes.get();
    const point = currentAxes && projectDirection(direction, currentAxes, viewport);
    const rotationRad = point && followsRoll ? getZenithAngleRad(direction, currentAxes) : 0;
    return {
      transform: [
        { translateX: point?.x ?? OFF_SCREEN },
        { translateY: point?.y ?? OFF_SCREEN },
        { rotate: `${rotationRad.toFixed(3)}rad` },
      ],
    };
  });
  return (
    <Animated.View testID={testID} style={[anchorStyles.box, positionStyle]}>
      {children}
    </Animated.View>
  );
}
