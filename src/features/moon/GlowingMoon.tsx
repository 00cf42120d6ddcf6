import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '../../config/theme';
import { useSvgId } from '../../hooks/useSvgId';
import type { MoonAppearance } from '../astronomy';
import { MoonDisc } from './MoonDisc';

const GLOW_SCALE = 1.75;

const Glow = memo(function Glow({ size }: { size: number }) {
  const gradientId = useSvgId();
  return (
    <Svg width={size} height={size} viewBox="-1 -1 2 2">
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.5} stopColor={colors.moonGlow} stopOpacity={0.3} />
          <Stop offset={0.66} stopColor={colors.moonGlow} stopOpacity={0.12} />
          <Stop offset={0.82} stopColor={colors.moonGlow} stopOpacity={0.035} />
          <Stop offset={1} stopColor={colors.moonGlow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={1} fill={`url(#${gradientId})`} />
    </Svg>
  );
});

type Props = { size: number; appearance: MoonAppearance };

/** A disc whose glow grows with the phase, and extends outside the layout box. */
export function GlowingMoon({ size, appearance }: Props) {
  const inset = (size * (1 - GLOW_SCALE)) / 2;
  const opacity = 0.25 + (0.75 * appearance.phaseAngleDeg) / 180;
  return (
    <View>
      <View style={[styles.glow, { left: inset, top: inset, opacity }]}>
        <Glow size={size * GLOW_SCALE} />
      </View>
      <MoonDisc size={size} appearance={appearance} />
    </View>
  );
}

const styles = StyleSheet.create({ glow: { position: 'absolute', pointerEvents: 'none' } });
