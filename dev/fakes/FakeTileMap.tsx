import { memo, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useStore } from 'zustand';
import { MapGestures } from '../../src/features/map/MapGestures';
import { OverlayDrawing } from '../../src/features/map/OverlayDrawing';
import { useMapCamera } from '../../src/features/map/useMapCamera';
import { useMeasuredSize } from '../../src/hooks/useMeasuredSize';
import { useWindowLayout } from '../../src/hooks/useWindowLayout';
import { createSequence } from '../../src/math/numbers';
import type { TileMapProps } from '../../src/services/tileMap';
import type { DeviceStore } from './deviceState';

const PALETTES = {
  dark: { land: ['#2f3d2a', '#3c4630', '#47483a', '#2a3527', '#4d4a3e'], river: '#1d3340' },
  bright: { land: ['#f1e7c8', '#fbfaf4', '#e3d49f', '#d5dfb4', '#efe9dc'], river: '#9fd0e6' },
};

/** A fixed pattern of fields with about the contrast of satellite imagery. */
const Backdrop = memo(function Backdrop({ isBright }: { isBright: boolean }) {
  const { land, river } = PALETTES[isBright ? 'bright' : 'dark'];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 10 20" preserveAspectRatio="xMidYMid slice">
      {createSequence(0, 179).map((index) => (
        <Rect
          key={index}
          x={(index % 12) * 1.3 - 1}
          y={Math.floor(index / 12) * 1.7 - 4}
          width={1.35}
          height={1.75}
          transform="rotate(12)"
          fill={land[Math.floor(Math.abs(Math.sin(index * 12.9)) * 97) % land.length]}
        />
      ))}
      <Path d="M-1 13q3-3 5.5-1t6.5-3" fill="none" stroke={river} strokeWidth={0.8} />
    </Svg>
  );
});

/** Stands in for the Mapbox view: it draws the overlay that it receives, and reports load events. */
export function FakeTileMap({
  store,
  requestedCamera,
  overlay,
  onCameraChange,
  onLongPress,
  onLoad,
  onFailure,
}: TileMapProps & { store: DeviceStore }) {
  const mode = useStore(store, (state) => state.map);
  const [size, handleLayout] = useMeasuredSize(useWindowLayout());
  const { camera, getCamera, trackCamera } = useMapCamera(() => requestedCamera);
  useEffect(() => trackCamera(requestedCamera), [requestedCamera, trackCamera]);

  const reportCamera = useEffectEvent(onCameraChange);
  useEffect(() => {
    reportCamera(camera);
  }, [camera]);

  const reportLoad = useEffectEvent(() => {
    if (mode === 'cached') return onLoad();
    if (!store.getState().isOnline || mode === 'slow') return;
    if (mode === 'refused') return onFailure('refused');
    if (mode === 'broken') return onFailure('error');
    onLoad();
  });
  useEffect(() => {
    reportLoad();
  }, [mode]);

  return (
    <MapGestures
      size={size}
      getCamera={getCamera}
      onCameraChange={trackCamera}
      onLongPress={onLongPress}
    >
      <View testID="tile-map" onLayout={handleLayout} style={StyleSheet.absoluteFill}>
        <Backdrop isBright={mode === 'bright'} />
        <OverlayDrawing overlay={overlay} camera={camera} size={size} />
      </View>
    </MapGestures>
  );
}
