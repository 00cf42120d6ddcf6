import { memo } from 'react';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '../../config/theme';
import { useSvgId } from '../../hooks/useSvgId';
import { createSequence } from '../../math/numbers';
import { getPolarPoint, toPathData } from '../../math/plane';
import type { DialGeometry } from './dialGeometry';
import { ALTITUDE_RINGS_DEG, type DialLayout, HOUR_DOT_RADIUS } from './dialLayout';

export const PATH_STYLES = {
  pass: { stroke: colors.accent, strokeWidth: 3 },
  otherPass: { stroke: colors.accentDimmed, strokeWidth: 3 },
  below: { stroke: colors.belowHorizon, strokeWidth: 1.5, strokeDasharray: [3, 5] },
};

const DOT_STYLES = {
  pass: { fill: colors.textPrimary, stroke: colors.accent },
  otherPass: { fill: colors.accentDimmed, stroke: colors.accentDimmed },
  below: { fill: colors.background, stroke: colors.belowHorizon },
};

function getRadialLines(anglesDeg: number[], innerRadius: number, outerRadius: number): string {
  return anglesDeg
    .map((angleDeg) =>
      toPathData([getPolarPoint(angleDeg, innerRadius), getPolarPoint(angleDeg, outerRadius)]),
    )
    .join('');
}

type Props = { geometry: DialGeometry; layout: DialLayout; labelIntervalDeg: number };

/** The bezel, the sky and the day's path. It is drawn once, and its parent view rotates. */
export const DialFace = memo(function DialFace({ geometry, layout, labelIntervalDeg }: Props) {
  const skyGradientId = useSvgId();
  const { size, outerRadius, bezelRadius, horizonRadius } = geometry;
  const tickAngles = createSequence(0, 355, 5).filter(
    (angleDeg) =>
      Math.abs(angleDeg - Math.round(angleDeg / labelIntervalDeg) * labelIntervalDeg) > 5,
  );
  const majorTicks = tickAngles.filter((angleDeg) => angleDeg % 10 === 0);
  const minorTicks = tickAngles.filter((angleDeg) => angleDeg % 10 !== 0);
  const tickRadius = (outerRadius + bezelRadius) / 2;

  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-outerRadius} ${-outerRadius} ${size} ${size}`}
      fill="none"
    >
      <Defs>
        <RadialGradient id={skyGradientId}>
          <Stop offset={0} stopColor={colors.skyZenith} />
          <Stop offset={1} stopColor={colors.skyHorizon} />
        </RadialGradient>
      </Defs>
      <Circle r={outerRadius - 0.5} fill={colors.surfaceRaised} stroke={colors.outline} />
      <Circle r={bezelRadius} fill={colors.background} stroke={colors.outline} />
      <Path
        d={getRadialLines(majorTicks, tickRadius - 4.5, tickRadius + 4.5)}
        stroke={colors.textTertiary}
      />
      <Path
        d={getRadialLines(minorTicks, tickRadius - 2.5, tickRadius + 2.5)}
        stroke={colors.outlineStrong}
      />
      <Circle
        r={horizonRadius}
        fill={`url(#${skyGradientId})`}
        stroke={colors.horizonLine}
        strokeWidth={1.5}
      />
      <G stroke={colors.skyGrid} strokeWidth={0.75}>
        <Path d={getRadialLines([0, 90, 180, 270], 0, horizonRadius)} />
        {ALTITUDE_RINGS_DEG.map((altitudeDeg) => (
          <Circle key={altitudeDeg} r={geometry.getRadius(altitudeDeg)} />
        ))}
      </G>
      {layout.segments.map(({ startMs, tone, points }) => (
        <Path
          key={startMs}
          testID={`dial-path-${tone}`}
          d={toPathData(points)}
          strokeLinecap="round"
          strokeLinejoin="round"
          {...PATH_STYLES[tone]}
        />
      ))}
      {layout.dots.map(({ timeMs, x, y, tone }) => (
        <Circle
          key={timeMs}
          testID="dial-hour-dot"
          cx={x}
          cy={y}
          r={HOUR_DOT_RADIUS}
          strokeWidth={1.25}
          {...DOT_STYLES[tone]}
        />
      ))}
      <Circle r={2.5} fill={colors.textPrimary} />
    </Svg>
  );
});
