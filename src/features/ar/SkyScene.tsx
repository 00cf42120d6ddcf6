import { Fragment, memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { colors, radii } from '../../config/theme';
import { HorizonEventMarker } from '../moon/HorizonEventMarker';
import { EVENT_TITLES } from '../moon/moonWording';
import { getCompassPoint, getNorthSuffix } from '../settings/angleFormat';
import type { DisplayFormat } from '../settings/displayFormat';
import { SkyAnchor, type SkyView } from './SkyAnchor';
import { SkyLabel } from './SkyLabel';
import { SkyLines } from './SkyLines';
import { createHorizonScene, offsetDirection, type PathScene } from './arScene';

/** Distance in points from an hour point to the centre of its label, for each time format. */
const HOUR_LABEL_DISTANCE = { 12: 44, 24: 37 };

type Props = SkyView & { scene: PathScene; format: DisplayFormat };

/** The horizon and the moon's path. It renders once per path, and moves on the UI thread. */
export const SkyScene = memo(function SkyScene({ scene, format, ...view }: Props) {
  const { northOffsetDeg, angleUnit } = format.bearing;
  const horizon = useMemo(() => createHorizonScene(northOffsetDeg), [northOffsetDeg]);
  const hourLabelOffsetRad = HOUR_LABEL_DISTANCE[format.timeFormat] / view.viewport.focalLength;

  return (
    <>
      <Svg
        width={view.viewport.width}
        height={view.viewport.height}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <SkyLines
          {...view}
          testID="ar-horizon"
          polylines={horizon.lines}
          color={colors.textPrimary}
          width={1}
        />
        <SkyLines
          {...view}
          testID="ar-path-below"
          polylines={scene.dashedLines}
          color={colors.belowHorizon}
          width={2}
        />
        <SkyLines
          {...view}
          testID="ar-path-above"
          polylines={scene.solidLines}
          color={colors.accent}
          width={3}
        />
      </Svg>
      {horizon.labels.map(({ bearingDeg, direction }) => {
        const isCompassPoint = bearingDeg % 45 === 0;
        if (!isCompassPoint && angleUnit === 'points') return null;
        return (
          <SkyAnchor key={bearingDeg} {...view} direction={direction}>
            <SkyLabel
              variant={isCompassPoint ? 'body' : 'micro'}
              color={bearingDeg === 0 ? 'north' : 'textPrimary'}
            >
              {(isCompassPoint ? getCompassPoint(bearingDeg) : `${bearingDeg}°`) +
                getNorthSuffix(format.bearing)}
            </SkyLabel>
          </SkyAnchor>
        );
      })}
      {scene.hours.map(({ timeMs, isUp, direction, labelNormal }) => (
        <Fragment key={timeMs}>
          <SkyAnchor {...view} testID="ar-hour-point" direction={direction}>
            <View style={[styles.hourDot, !isUp && styles.belowHorizonDot]} />
          </SkyAnchor>
          {labelNormal && (
            <SkyAnchor
              {...view}
              direction={offsetDirection(direction, labelNormal, hourLabelOffsetRad)}
            >
              <SkyLabel color={isUp ? 'textPrimary' : 'belowHorizon'}>
                {format.formatTime(timeMs)}
              </SkyLabel>
            </SkyAnchor>
          )}
        </Fragment>
      ))}
      {scene.events.map(({ event, direction }) => (
        <SkyAnchor key={event.timeMs} {...view} direction={direction}>
          <HorizonEventMarker event={event} />
          <View style={styles.eventLabel}>
            <SkyLabel isInverted>
              {EVENT_TITLES[event.type]} {format.formatTimeWithDay(event.timeMs)}
            </SkyLabel>
          </View>
        </SkyAnchor>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  eventLabel: { position: 'absolute', top: 2, left: 0, right: 0, alignItems: 'center' },
  hourDot: {
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.textPrimary,
  },
  belowHorizonDot: { backgroundColor: colors.belowHorizon },
});
