import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { Anchored } from '../../components/Anchored';
import { colors, radii } from '../../config/theme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { getPolarPoint } from '../../math/plane';
import { GlowingMoon } from './GlowingMoon';

const WIDTH = 288;
const HEIGHT = 212;
const HORIZON_CENTER = { x: WIDTH / 2, y: 180 };
const ARC_RADIUS = 124;
const DOT_ANGLES_DEG = [-72, -54, -36, 36, 54, 72];
const APPEARANCE = { phaseAngleDeg: 118, brightLimbAngleDeg: 115, northPoleAngleDeg: 25 };

const { x: centerX, y: horizonY } = HORIZON_CENTER;
const ARC = `M${centerX - ARC_RADIUS} ${horizonY}a${ARC_RADIUS} ${ARC_RADIUS} 0 0 1 ${2 * ARC_RADIUS} 0`;
const BELOW_HORIZON = `M${centerX - ARC_RADIUS} ${horizonY}q0 16 4 30M${centerX + ARC_RADIUS} ${horizonY}q0 16 -4 30`;

/** The moon on its arc, over a badge that holds `icon`. It heads every full-screen message. */
export function MoonIllustration({ icon: Icon }: { icon: LucideIcon }) {
  const scale = useWindowLayout().isShort ? 0.6 : 1;
  return (
    <View style={{ marginVertical: (HEIGHT * (scale - 1)) / 2, transform: [{ scale }] }}>
      <Svg width={WIDTH} height={HEIGHT} fill="none">
        <Line x1={0} x2={WIDTH} y1={horizonY} y2={horizonY} stroke={colors.horizonLine} />
        <Path
          d={BELOW_HORIZON}
          stroke={colors.belowHorizon}
          strokeWidth={2}
          strokeDasharray="4 5"
        />
        <Path d={ARC} stroke={colors.accent} strokeWidth={3} strokeLinecap="round" />
        {DOT_ANGLES_DEG.map((angleDeg) => {
          const { x, y } = getPolarPoint(angleDeg, ARC_RADIUS, HORIZON_CENTER);
          return <Circle key={angleDeg} cx={x} cy={y} r={3.5} fill={colors.textPrimary} />;
        })}
      </Svg>
      <Anchored point={getPolarPoint(0, ARC_RADIUS, HORIZON_CENTER)}>
        <GlowingMoon size={104} appearance={APPEARANCE} />
      </Anchored>
      <Anchored point={HORIZON_CENTER}>
        <View style={styles.badge}>
          <Icon size={24} color={colors.accent} />
        </View>
      </Anchored>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    padding: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accentOutline,
    backgroundColor: colors.accentContainer,
  },
});
