import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Anchored } from '../../components/Anchored';
import { colors, radii } from '../../config/theme';
import { RADIANS_PER_DEGREE } from '../../math/angles';
import type { Rect, Size } from '../../math/plane';
import { MoonMarker } from '../moon/MoonMarker';
import type { MoonSnapshot } from '../moon/moonDay';
import { describeMoonStatus } from '../moon/moonWording';
import type { DisplayFormat } from '../settings/displayFormat';
import { MoonPointer } from './MoonPointer';
import { SkyAnchor, type SkyView } from './SkyAnchor';
import { SkyScene } from './SkyScene';
import { createViewport, toDirection } from './arProjection';
import { createPathScene } from './arScene';
import { type PoseStore, selectCameraAxes } from './useCameraAxes';

const MOON_SIZE = 48;
const DRAG_THRESHOLD = 10;
/** Limits the azimuth change per dragged point where the camera nears the zenith. */
const MIN_HORIZONTAL_COMPONENT = 0.3;

type Props = Pick<SkyView, 'axes'> & {
  poseStore: PoseStore;
  snapshot: MoonSnapshot;
  format: DisplayFormat;
  size: Size;
  visibleArea: Rect;
};

/** Everything drawn over the camera. A sideways drag corrects the compass. */
export function ArOverlay({ axes, poseStore, snapshot, format, size, visibleArea }: Props) {
  const { day, pass, position } = snapshot;
  const viewport = useMemo(() => createViewport(size), [size]);
  const scene = useMemo(
    () => createPathScene(day, pass, position.isUp),
    [day, pass, position.isUp],
  );
  const moonDirection = useMemo(() => toDirection(position), [position]);
  const [isDragging, setIsDragging] = useState(false);

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('ar-drag')
        .runOnJS(true)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onStart(() => setIsDragging(true))
        .onChange(({ changeX }) => {
          const [east = 1, north = 0] = selectCameraAxes(poseStore.getState())?.forward ?? [];
          const pointsPerRadian =
            viewport.focalLength * Math.max(MIN_HORIZONTAL_COMPONENT, Math.hypot(east, north));
          poseStore.addOffset(-changeX / pointsPerRadian / RADIANS_PER_DEGREE);
        })
        .onFinalize(() => setIsDragging(false)),
    [poseStore, viewport],
  );

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="img"
        aria-label={`The moon’s path over the camera view. ${describeMoonStatus(snapshot, format)}`}
        style={StyleSheet.absoluteFill}
      >
        <View aria-hidden style={styles.drawing}>
          <SkyScene axes={axes} viewport={viewport} scene={scene} format={format} />
          <Anchored point={{ x: size.width / 2, y: size.height / 2 }}>
            <View style={styles.reticle} />
          </Anchored>
          <SkyAnchor
            axes={axes}
            viewport={viewport}
            testID="ar-moon"
            direction={moonDirection}
            followsRoll
          >
            {/* The marker is ten times the real moon's size, and would hide it during alignment. */}
            <View style={isDragging && styles.translucent}>
              <MoonMarker snapshot={snapshot} size={MOON_SIZE} />
            </View>
          </SkyAnchor>
          <MoonPointer
            axes={axes}
            viewport={viewport}
            poseStore={poseStore}
            direction={moonDirection}
            visibleArea={visibleArea}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
  reticle: {
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.textPrimary,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.lineCasing,
    opacity: 0.6,
  },
  translucent: { opacity: 0.35 },
});
