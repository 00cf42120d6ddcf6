import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Anchored } from '../../components/Anchored';
import { DrawingText } from '../../components/AppText';
import { clampNumber } from '../../math/numbers';
import type { DayPath } from '../astronomy';
import { formatHour, type TimeFormat } from '../time/timeFormat';
import { getRangeFraction } from './timeScale';

const HEIGHT = 20;
const LABEL_HALF_WIDTH = 10;
const LABEL_INTERVAL_HOURS = 6;

type Props = { path: DayPath; width: number; timeFormat: TimeFormat };

export const HourAxis = memo(function HourAxis({ path, width, timeFormat }: Props) {
  const ticks = [
    ...path.hourPoints.filter(
      ({ localHour }, index) =>
        index === 0 || (localHour > 0 && localHour % LABEL_INTERVAL_HOURS === 0),
    ),
    { timeMs: path.range.endMs, localHour: 24 },
  ];
  return (
    <View aria-hidden style={styles.axis}>
      {ticks.map(({ timeMs, localHour }) => {
        const x = clampNumber(
          getRangeFraction(timeMs, path.range) * width,
          LABEL_HALF_WIDTH,
          width - LABEL_HALF_WIDTH,
        );
        return (
          <Anchored key={timeMs} point={{ x, y: HEIGHT / 2 + 2 }}>
            <DrawingText color="textTertiary">{formatHour(localHour, timeFormat)}</DrawingText>
          </Anchored>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({ axis: { height: HEIGHT } });
