import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Point } from '../math/plane';

const BOX_WIDTH = 240;
const BOX_HEIGHT = 80;

export const anchorStyles = StyleSheet.create({
  /** Centres content of any size up to the box's on the parent's top-left corner. */
  box: {
    position: 'absolute',
    left: -BOX_WIDTH / 2,
    top: -BOX_HEIGHT / 2,
    width: BOX_WIDTH,
    height: BOX_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

/** Centres `children` on `point` in the parent's coordinates, without taking touches. */
export function Anchored({ point, children }: PropsWithChildren<{ point: Point }>) {
  const transform = [{ translateX: point.x }, { translateY: point.y }];
  return <View style={[anchorStyles.box, { transform }]}>{children}</View>;
}
