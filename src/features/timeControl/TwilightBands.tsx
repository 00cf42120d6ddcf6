import { Rect } from 'react-native-svg';
import { twilightColors } from '../../config/theme';
import type { Size } from '../../math/plane';
import {
  type DaylightStage,
  findRangesDarkerThan,
  type Observer,
  type TimeRange,
} from '../astronomy';
import { getRangeFraction } from './timeScale';

/** Each stage with the colour of the next darker one, in painting order. */
const DARKER_COLORS: [DaylightStage, string][] = [
  ['day', twilightColors.civil],
  ['civil', twilightColors.nautical],
  ['nautical', twilightColors.astronomical],
  ['astronomical', twilightColors.night],
];

type RangeBarsProps = Size & {
  ranges: TimeRange[];
  axis: TimeRange;
  fill: string;
  y?: number;
  rx?: number;
};

/** SVG rectangles for `ranges` on a time `axis` that spans `width`. */
export function RangeBars({ ranges, axis, width, ...rectProps }: RangeBarsProps) {
  return ranges.map(({ startMs, endMs }) => {
    const x = getRangeFraction(startMs, axis) * width;
    return (
      <Rect key={startMs} x={x} width={getRangeFraction(endMs, axis) * width - x} {...rectProps} />
    );
  });
}

/** SVG rectangles that shade `range` from day to night. */
export function TwilightBands({
  range,
  observer,
  ...size
}: Size & { range: TimeRange; observer: Observer }) {
  return (
    <>
      <Rect {...size} fill={twilightColors.day} />
      {DARKER_COLORS.map(([stage, fill]) => (
        <RangeBars
          key={stage}
          ranges={findRangesDarkerThan(stage, range, observer)}
          axis={range}
          fill={fill}
          {...size}
        />
      ))}
    </>
  );
}
