import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useStore } from 'zustand';
import { createViewport } from '../../src/features/ar/arProjection';
import { useMeasuredSize } from '../../src/hooks/useMeasuredSize';
import { RADIANS_PER_DEGREE } from '../../src/math/angles';
import { clampNumber, createSequence } from '../../src/math/numbers';
import { toPathData } from '../../src/math/plane';
import type { CameraPreviewProps } from '../../src/services/types';
import type { DeviceStore } from './deviceState';

const PALETTES = {
  night: { zenith: '#070a16', horizon: '#27324f', ground: '#06080b' },
  day: { zenith: '#79b4ee', horizon: '#f3f7fa', ground: '#9fae7c' },
};

function getHillHeightDeg(bearingDeg: number): number {
  const angleRad = bearingDeg * RADIANS_PER_DEGREE;
  return 1.4 + Math.sin(9 * angleRad) + 0.5 * Math.sin(23 * angleRad + 1);
}

/** Draws a sky over hills, as seen in the simulated phone's direction. */
export function FakeCameraPreview({ store, onError }: CameraPreviewProps & { store: DeviceStore }) {
  const { camera, headingDeg, tiltDeg } = useStore(store);
  const [size, handleLayout] = useMeasuredSize({ width: 1, height: 1 });
  useEffect(() => {
    if (camera === 'broken') onError();
  }, [camera, onError]);
  if (camera === 'broken') return null;
  if (camera === 'throws') throw new Error('Simulated render error');

  const { width, height, focalLength } = createViewport(size);
  const skyline = createSequence(0, 60).map((index) => {
    const x = (index * width) / 60;
    const bearingDeg = headingDeg + Math.atan((x - width / 2) / focalLength) / RADIANS_PER_DEGREE;
    const depressionDeg = clampNumber(tiltDeg - getHillHeightDeg(bearingDeg), -80, 80);
    return { x, y: height / 2 + focalLength * Math.tan(depressionDeg * RADIANS_PER_DEGREE) };
  });
  const palette = PALETTES[camera];
  return (
    <View testID="camera-preview" onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id="fakeSky" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={palette.zenith} />
            <Stop offset={0.8} stopColor={palette.horizon} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill="url(#fakeSky)" />
        <Path d={`${toPathData(skyline)}V10000H0Z`} fill={palette.ground} />
      </Svg>
    </View>
  );
}
