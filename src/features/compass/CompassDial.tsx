import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../config/theme';
import { getDirectionDeg, getDistance, getPolarPoint, type Point } from '../../math/plane';
import { MoonMarker } from '../moon/MoonMarker';
import type { MoonSnapshot } from '../moon/moonDay';
import type { DisplayFormat } from '../settings/displayFormat';
import { BezelLabels, EventMarkers, PathLabel, Upright } from './DialAnnotations';
import { DialFace } from './DialFace';
import { describeDial } from './compassWording';
import { createDialGeometry } from './dialGeometry';
import { doCirclesOverlap, findTappedTimeMs, layOutDial } from './dialLayout';

const POINTER_SIZE = 12;

type Props = {
  size: number;
  snapshot: MoonSnapshot;
  format: DisplayFormat;
  /** The displayed bearing at the top of the dial; it may lie outside [0, 360). */
  topBearingDeg: SharedValue<number>;
  isLive: boolean;
  onSelectTime: (timeMs: number) => void;
};

function Pointer({ pathData, color }: { pathData: string; color: string }) {
  return (
    <Svg width={POINTER_SIZE} height={POINTER_SIZE}>
      <Path d={pathData} fill={color} />
    </Svg>
  );
}

export function CompassDial({
  size,
  snapshot,
  format,
  topBearingDeg,
  isLive,
  onSelectTime,
}: Props) {
  const { day, pass, position } = snapshot;
  const { northOffsetDeg, angleUnit } = format.bearing;
  const geometry = useMemo(() => createDialGeometry(size, northOffsetDeg), [size, northOffsetDeg]);
  const layout = useMemo(
    () => layOutDial(day, pass, geometry, format.timeFormat),
    [day, pass, geometry, format.timeFormat],
  );
  const dialStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-topBearingDeg.get()}deg` }],
  }));
  const uprightStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${topBearingDeg.get()}deg` }],
  }));

  const tap = useMemo(
    () =>
      Gesture.Tap()
        .withTestId('dial-tap')
        .runOnJS(true)
        .onStart((touch: Point) => {
          const center = { x: size / 2, y: size / 2 };
          const bearingDeg = getDirectionDeg(center, touch) + topBearingDeg.get();
          const timeMs = findTappedTimeMs(
            layout,
            getPolarPoint(bearingDeg, getDistance(center, touch)),
          );
          if (timeMs !== null) onSelectTime(timeMs);
        }),
    [layout, onSelectTime, size, topBearingDeg],
  );

  const moonSize = geometry.isSmall ? 26 : 32;
  const moonBounds = { ...geometry.projectDirection(position), radius: moonSize / 2 - 1 };
  const labelIntervalDeg = angleUnit === 'points' ? 45 : 30;
  const needleColor = position.isUp ? colors.textPrimary : colors.belowHorizon;
  const needleLength = geometry.bezelRadius - 1;
  const needleStyle = {
    top: -needleLength,
    height: 2 * needleLength,
    transform: [{ rotate: `${position.azimuthDeg - northOffsetDeg}deg` }],
  };

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={describeDial(snapshot, format)}
        style={{ width: size, height: size }}
      >
        <Animated.View testID="dial" aria-hidden style={[styles.dial, dialStyle]}>
          <DialFace geometry={geometry} layout={layout} labelIntervalDeg={labelIntervalDeg} />
          <View style={[styles.origin, { left: size / 2, top: size / 2 }]}>
            <View style={[styles.needle, needleStyle]}>
              <Pointer pathData="M6 0l5.5 12H.5z" color={needleColor} />
              <View
                style={[
                  styles.needleLine,
                  { height: needleLength - POINTER_SIZE, backgroundColor: needleColor },
                ]}
              />
            </View>
            <BezelLabels
              geometry={geometry}
              labelIntervalDeg={labelIntervalDeg}
              uprightStyle={uprightStyle}
            />
            <EventMarkers layout={layout} uprightStyle={uprightStyle} />
            {layout.labels
              .filter((label) => !doCirclesOverlap(label, moonBounds))
              .map((label) => (
                <PathLabel key={label.id} label={label} uprightStyle={uprightStyle} />
              ))}
            <Upright point={moonBounds} uprightStyle={uprightStyle}>
              <MoonMarker snapshot={snapshot} size={moonSize} />
            </Upright>
          </View>
        </Animated.View>
        {isLive && (
          <View style={styles.headingPointer}>
            <Pointer pathData="M0 1h12L6 12z" color={colors.accent} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dial: { pointerEvents: 'none' },
  origin: { position: 'absolute' },
  needle: {
    position: 'absolute',
    left: -POINTER_SIZE / 2,
    width: POINTER_SIZE,
    alignItems: 'center',
  },
  needleLine: { width: 1, opacity: 0.55 },
  headingPointer: { position: 'absolute', top: -7, alignSelf: 'center' },
});
