import { memo, type PropsWithChildren, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Anchored } from '../../components/Anchored';
import { type AppTextProps, DrawingText } from '../../components/AppText';
import { colors, radii, spacing } from '../../config/theme';
import { HorizonEventMarker } from '../moon/HorizonEventMarker';
import { getCompassPoint } from '../settings/angleFormat';
import type { DisplayFormat } from '../settings/displayFormat';
import { SkyAnchor, type SkyView } from './SkyAnchor';
import { SkyLines } from './SkyLines';
import { createHorizonScene, type PathScene } from './arScene';

const EVENT_LABEL_OFFSET = { x: 0, y: -26 };
const HOUR_LABEL_DISTANCE_Y = 24;

export function SkyLabel({ isInverted, ...textProps }: AppTextProps & { isInverted?: boolean }) {
  return (
    <View style={[styles.label, isInverted && styles.invertedLabel]}>
      <DrawingText
        variant="caption"
        weight="semibold"
        color={isInverted ? 'onAccent' : 'textPrimary'}
        {...textProps}
      />
    </View>
  );
}

/** Moves the origin of `children` to the centre of the enclosing SkyAnchor. */
function AnchorOrigin({ children }: PropsWithChildren) {
  return <View style={styles.origin}>{children}</View>;
}

type Props = SkyView & { scene: PathScene; format: DisplayFormat };

/** The horizon and the moon's path. It renders once per path, and moves on the UI thread. */
export const SkyScene = memo(function SkyScene({ scene, format, ...view }: Props) {
  const { northOffsetDeg, northRef, angleUnit } = format.bearing;
  const horizon = useMemo(() => createHorizonScene(northOffsetDeg), [northOffsetDeg]);
  const hourLabelDistanceX = format.timeFormat === 12 ? 48 : 40;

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
                (northRef === 'magnetic' ? ' mag' : '')}
            </SkyLabel>
          </SkyAnchor>
        );
      })}
      {scene.hours.map(({ timeMs, isUp, direction, labelNormal }) => (
        <SkyAnchor key={timeMs} {...view} testID="ar-hour-point" direction={direction}>
          <View style={[styles.hourDot, !isUp && styles.belowHorizonDot]} />
          {labelNormal && (
            <AnchorOrigin>
              <Anchored
                point={{
                  x: labelNormal.x * hourLabelDistanceX,
                  y: labelNormal.y * HOUR_LABEL_DISTANCE_Y,
                }}
              >
                <SkyLabel color={isUp ? 'textPrimary' : 'belowHorizon'}>
                  {format.formatTime(timeMs)}
                </SkyLabel>
              </Anchored>
            </AnchorOrigin>
          )}
        </SkyAnchor>
      ))}
      {scene.events.map(({ event, direction }) => (
        <SkyAnchor key={event.timeMs} {...view} direction={direction}>
          <HorizonEventMarker event={event} />
          <AnchorOrigin>
            <Anchored point={EVENT_LABEL_OFFSET}>
              <SkyLabel isInverted>
                {event.type === 'rise' ? 'Rise' : 'Set'} {format.formatTimeWithDay(event.timeMs)}
              </SkyLabel>
            </Anchored>
          </AnchorOrigin>
        </SkyAnchor>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  invertedLabel: { backgroundColor: colors.textPrimary },
  origin: { position: 'absolute', left: '50%', top: '50%' },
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
