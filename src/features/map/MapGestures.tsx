import { type PropsWithChildren, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Point, Size } from '../../math/plane';
import type { MapCamera, TileMapProps } from '../../services/tileMap';
import { createProjection, panCamera, zoomCamera } from './mercator';

type Props = PropsWithChildren<
  Pick<TileMapProps, 'onCameraChange' | 'onLongPress'> & { size: Size; getCamera: () => MapCamera }
>;

/** Pans on a drag, zooms on a pinch or a double tap, and reports a long press. */
export function MapGestures({ size, getCamera, onCameraChange, onLongPress, children }: Props) {
  const gesture = useMemo(() => {
    const zoomAt = (scale: number, { x, y }: Point) =>
      onCameraChange(
        zoomCamera(getCamera(), scale, { x: x - size.width / 2, y: y - size.height / 2 }),
      );
    return Gesture.Race(
      Gesture.Simultaneous(
        Gesture.Pan()
          .withTestId('map-pan')
          .runOnJS(true)
          .averageTouches(true)
          .onChange(({ changeX, changeY }) =>
            onCameraChange(panCamera(getCamera(), { x: changeX, y: changeY })),
          ),
        Gesture.Pinch()
          .withTestId('map-pinch')
          .runOnJS(true)
          .onChange(({ scaleChange, focalX, focalY }) =>
            zoomAt(scaleChange, { x: focalX, y: focalY }),
          ),
      ),
      Gesture.Tap()
        .numberOfTaps(2)
        .maxDistance(16)
        .runOnJS(true)
        .onStart((touch) => zoomAt(2, touch)),
      Gesture.LongPress()
        .withTestId('map-long-press')
        .runOnJS(true)
        .onStart((touch) => {
          const [lon, lat] = createProjection(getCamera(), size).toPosition(touch);
          onLongPress({ lat, lon });
        }),
    );
  }, [size, getCamera, onCameraChange, onLongPress]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </GestureDetector>
  );
}
