import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, spacing } from '../config/theme';
import { useSvgId } from '../hooks/useSvgId';

/** Keeps the light status bar legible over a bright map or camera view. */
export const StatusBarScrim = memo(function StatusBarScrim() {
  const gradientId = useSvgId();
  const height = useSafeAreaInsets().top + spacing.xl;
  return (
    <View style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.3} stopColor={colors.background} stopOpacity={0.7} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, top: 0, right: 0, pointerEvents: 'none' },
});
