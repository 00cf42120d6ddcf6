import { memo, type PropsWithChildren } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';
import { DrawingText } from '../../components/AppText';
import { createSequence } from '../../math/numbers';
import { getPolarPoint, type Point } from '../../math/plane';
import { HorizonEventMarker } from '../moon/HorizonEventMarker';
import { getCompassPoint } from '../settings/angleFormat';
import type { DialGeometry } from './dialGeometry';
import type { DialLabel, DialLayout } from './dialLayout';

const BOX_SIZE = 40;

const LABEL_COLORS = {
  pass: 'textPrimary',
  otherPass: 'textTertiary',
  below: 'belowHorizon',
  scale: 'textTertiary',
} as const;

/** The inverse of the dial's rotation, shared by everything that stays upright. */
type UprightProps = { uprightStyle: AnimatedStyle<ViewStyle> };

export function Upright({
  point,
  uprightStyle,
  children,
}: PropsWithChildren<UprightProps & { point: Point }>) {
  const position = { left: point.x - BOX_SIZE / 2, top: point.y - BOX_SIZE / 2 };
  return <Animated.View style={[styles.box, position, uprightStyle]}>{children}</Animated.View>;
}

export const BezelLabels = memo(function BezelLabels({
  geometry,
  labelIntervalDeg,
  uprightStyle,
}: UprightProps & { geometry: DialGeometry; labelIntervalDeg: number }) {
  const radius = (geometry.outerRadius + geometry.bezelRadius) / 2;
  return createSequence(0, 359, labelIntervalDeg).map((angleDeg) => (
    <Upright key={angleDeg} point={getPolarPoint(angleDeg, radius)} uprightStyle={uprightStyle}>
      {angleDeg % 90 === 0 ? (
        <DrawingText variant="body" weight="bold" color={angleDeg === 0 ? 'north' : 'textPrimary'}>
          {getCompassPoint(angleDeg)}
        </DrawingText>
      ) : (
        <DrawingText color="textSecondary">
          {angleDeg % 45 === 0 ? getCompassPoint(angleDeg) : angleDeg}
        </DrawingText>
      )}
    </Upright>
  ));
});

export const EventMarkers = memo(function EventMarkers({
  layout,
  uprightStyle,
}: UprightProps & { layout: DialLayout }) {
  return layout.markers.map((marker) => (
    <Upright key={marker.timeMs} point={marker} uprightStyle={uprightStyle}>
      <HorizonEventMarker event={marker.event} isDimmed={marker.tone === 'otherPass'} />
    </Upright>
  ));
});

export const PathLabel = memo(function PathLabel({
  label,
  uprightStyle,
}: UprightProps & { label: DialLabel }) {
  return (
    <Upright point={label} uprightStyle={uprightStyle}>
      <DrawingText
        testID="dial-label"
        weight={label.tone === 'scale' ? 'regular' : 'semibold'}
        color={LABEL_COLORS[label.tone]}
        style={styles.label}
      >
        {label.text}
      </DrawingText>
    </Upright>
  );
});

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { letterSpacing: -0.3 },
});
