import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../config/theme';
import { getPolarPoint } from '../../math/plane';
import type { MoonPosition } from '../astronomy';

const MARGIN = 5;

/** A quarter circle that sweeps up from the horizon, or down when the moon is down. */
export function AltitudeArc({ position, size }: { position: MoonPosition; size: number }) {
  const { isUp, altitudeDeg } = position;
  const radius = size - 2 * MARGIN;
  const center = { x: MARGIN, y: isUp ? size - MARGIN : MARGIN };
  const color = isUp ? colors.accent : colors.belowHorizon;
  const getTip = (sweepDeg: number) =>
    getPolarPoint(90 + (isUp ? -sweepDeg : sweepDeg), radius, center);
  const getArc = (sweepDeg: number) => {
    const { x, y } = getTip(sweepDeg);
    return `M${center.x + radius} ${center.y}A${radius} ${radius} 0 0 ${isUp ? 0 : 1} ${x} ${y}`;
  };
  const sweepDeg = Math.max(0, isUp ? altitudeDeg : -altitudeDeg);
  const tip = getTip(sweepDeg);
  return (
    <Svg width={size} height={size} fill="none">
      <Path d={`M${center.x} ${center.y}h${radius}`} stroke={colors.outlineStrong} />
      <Path d={getArc(90)} stroke={colors.outline} strokeWidth={3.5} strokeLinecap="round" />
      <Path d={`${getArc(sweepDeg)}L${center.x} ${center.y}Z`} fill={color} fillOpacity={0.16} />
      <Path d={getArc(sweepDeg)} stroke={color} strokeWidth={3.5} strokeLinecap="round" />
      <Circle cx={tip.x} cy={tip.y} r={4.5} fill={colors.textPrimary} />
    </Svg>
  );
}
