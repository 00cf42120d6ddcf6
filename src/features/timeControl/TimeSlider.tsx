import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, radii, spacing } from '../../config/theme';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { MINUTE_MS } from '../../math/durations';
import { useServices } from '../../services/ServicesContext';
import { getHorizonEvents } from '../astronomy';
import type { MoonSnapshot } from '../moon/moonDay';
import { useDisplayFormat } from '../settings/useDisplayFormat';
import { getSelectedTimeMs, useTimeStore } from '../time/timeStore';
import { AltitudeChart, createChartProjection } from './AltitudeChart';
import { HourAxis } from './HourAxis';
import { getRangeFraction, getTimeAtFraction, snapToRange } from './timeScale';

const THUMB_SIZE = 18;
const DRAG_THRESHOLD = 4;
const ACCESSIBILITY_STEP_MS = 15 * MINUTE_MS;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function TimeSlider({ snapshot: { timeMs, day, position } }: { snapshot: MoonSnapshot }) {
  const { haptics } = useServices();
  const timeStore = useTimeStore();
  const format = useDisplayFormat();
  const windowLayout = useWindowLayout();
  const height = windowLayout.isShort ? 36 : 54;
  const [{ width }, handleLayout] = useMeasuredSize({
    width: windowLayout.width - 2 * (spacing.lg + spacing.md + 1),
    height,
  });
  const { range } = day.path;

  const gesture = useMemo(() => {
    const selectTimeAt = ({ x }: { x: number }) => {
      const previousMs = getSelectedTimeMs(timeStore.getState(), day.site.timeZone);
      const nextMs = getTimeAtFraction(x / width, day.path.range);
      const crossesHorizon = getHorizonEvents(day.path).some(
        (event) => previousMs < event.timeMs !== nextMs < event.timeMs,
      );
      if (crossesHorizon) haptics.playTick();
      timeStore.selectTime(nextMs);
    };
    return Gesture.Race(
      Gesture.Pan()
        .withTestId('time-slider-pan')
        .runOnJS(true)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onStart(selectTimeAt)
        .onUpdate(selectTimeAt),
      Gesture.Tap().runOnJS(true).onStart(selectTimeAt),
    );
  }, [day, haptics, timeStore, width]);

  const projectPoint = useMemo(
    () => createChartProjection(day.path, { width, height }),
    [day, width, height],
  );
  const thumb = projectPoint(position);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Time of day"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(getRangeFraction(timeMs, range) * 100)}
        aria-valuetext={format.formatTime(timeMs)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          timeStore.selectTime(snapToRange(timeMs + direction * ACCESSIBILITY_STEP_MS, range));
        }}
        onLayout={handleLayout}
      >
        <AltitudeChart day={day} width={width} height={height} />
        <HourAxis path={day.path} width={width} timeFormat={format.timeFormat} />
        <View
          style={[styles.cursor, { height: height + 6, transform: [{ translateX: thumb.x }] }]}
        />
        <View
          style={[styles.thumb, { transform: [{ translateX: thumb.x }, { translateY: thumb.y }] }]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  cursor: {
    position: 'absolute',
    left: -1,
    top: -3,
    width: 2,
    borderRadius: 1,
    backgroundColor: colors.textPrimary,
  },
  thumb: {
    position: 'absolute',
    left: -THUMB_SIZE / 2,
    top: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.textPrimary,
  },
});
