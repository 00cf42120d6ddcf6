import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { colors, spacing } from '../../config/theme';
import { type Point, type Size, toPathData } from '../../math/plane';
import type { DayPath, SkyPoint } from '../astronomy';
import type { MoonDay } from '../moon/moonDay';
import { TwilightBands } from './TwilightBands';
import { getRangeFraction } from './timeScale';

const VERTICAL_PADDING = 8;
/** The altitude axis always includes this many degrees on each side of the horizon. */
const MIN_ALTITUDE_SPAN_DEG = 15;

export function createChartProjection(path: DayPath, { width, height }: Size) {
  const altitudes = path.points.map((point) => point.altitudeDeg);
  const maxDeg = Math.max(MIN_ALTITUDE_SPAN_DEG, ...altitudes);
  const minDeg = Math.min(-MIN_ALTITUDE_SPAN_DEG, ...altitudes);
  const pointsPerDegree = (height - 2 * VERTICAL_PADDING) / (maxDeg - minDeg);
  return ({ timeMs, altitudeDeg }: Pick<SkyPoint, 'timeMs' | 'altitudeDeg'>): Point => ({
    x: getRangeFraction(timeMs, path.range) * width,
    y: VERTICAL_PADDING + (maxDeg - altitudeDeg) * pointsPerDegree,
  });
}

/** The moon's altitude over the day's twilight bands. */
export const AltitudeChart = memo(function AltitudeChart({
  day,
  ...size
}: Size & { day: MoonDay }) {
  const projectPoint = createChartProjection(day.path, size);
  const horizonY = projectPoint({ timeMs: 0, altitudeDeg: 0 }).y;
  return (
    <View style={styles.chart}>
      <Svg {...size} fill="none">
        <TwilightBands range={day.path.range} observer={day.site} {...size} />
        <Line x1={0} x2={size.width} y1={horizonY} y2={horizonY} stroke={colors.horizonLine} />
        {day.segments.map(({ isUp, startMs, points }) => {
          const curve = toPathData(points.map(projectPoint));
          if (!isUp) {
            return (
              <Path
                key={startMs}
                d={curve}
                stroke={colors.belowHorizon}
                strokeWidth={1.25}
                strokeDasharray="3 4"
              />
            );
          }
          const area = `${curve}V${horizonY}H${getRangeFraction(startMs, day.path.range) * size.width}Z`;
          return [
            <Path key="area" d={area} fill={colors.accent} fillOpacity={0.16} />,
            <Path key="curve" d={curve} stroke={colors.accent} strokeWidth={2} />,
          ];
        })}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ chart: { borderRadius: spacing.sm, overflow: 'hidden' } });
