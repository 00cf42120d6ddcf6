import Globe from 'lucide-react-native/icons/globe';
import Moon from 'lucide-react-native/icons/moon';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FloatingNote } from '../../components/FloatingNote';
import { Pill } from '../../components/Pill';
import { StatusBarScrim } from '../../components/StatusBarScrim';
import { colors, spacing } from '../../config/theme';
import { useFloatingLayout } from '../../hooks/useFloatingLayout';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useServices } from '../../services/ServicesContext';
import { LocationPill } from '../locations/LocationButton';
import { useActiveLocation, useIsRemoteLocation } from '../locations/activeLocation';
import { useMoonSnapshot } from '../moon/useMoonSnapshot';
import { InterferenceBanner } from '../orientation/InterferenceBanner';
import { formatBearing, formatHeight } from '../settings/angleFormat';
import { useDisplayFormat } from '../settings/useDisplayFormat';
import { TimeControl } from '../timeControl/TimeControl';
import { AlignmentControl } from './AlignmentControl';
import { ArOverlay } from './ArOverlay';
import { useCameraAxes } from './useCameraAxes';

type Props = {
  onCameraError: () => void;
  onPressLocation: () => void;
  onPressInterference: () => void;
};

/** The camera feed with its overlay and floating controls. */
export function ArView({ onCameraError, onPressLocation, onPressInterference }: Props) {
  const { Preview } = useServices().camera;
  const isActive = useIsScreenActive();
  const { name } = useActiveLocation();
  const isRemote = useIsRemoteLocation();
  const snapshot = useMoonSnapshot();
  const format = useDisplayFormat();
  const { isNarrow, textScale } = useWindowLayout();
  const { size, freeArea, screenProps, topProps, bottomProps } = useFloatingLayout();
  const { axes, poseStore, hasPose, hasInterference } = useCameraAxes();
  const { azimuthDeg, altitudeDeg } = snapshot.position;

  return (
    <View {...screenProps}>
      {/* Android has no way to pause the camera other than unmounting it. */}
      {isActive && <Preview onError={onCameraError} />}
      {hasPose && (
        <ArOverlay
          axes={axes}
          poseStore={poseStore}
          snapshot={snapshot}
          format={format}
          size={size}
          visibleArea={freeArea}
        />
      )}
      <StatusBarScrim />
      <View {...topProps}>
        <View style={[styles.pills, textScale > 1 && styles.wrappingPills]}>
          <LocationPill hasIcon={!isNarrow} onPress={onPressLocation} />
          <View>
            <Pill
              icon={isNarrow ? undefined : Moon}
              tone="floating"
              label={`${formatBearing(azimuthDeg, format.bearing)} · ${formatHeight(altitudeDeg)}`}
            />
          </View>
        </View>
        {isRemote && (
          <View style={styles.remoteNote}>
            <FloatingNote icon={Globe} text={`This is the sky at ${name}, not where you are`} />
          </View>
        )}
        {hasInterference && <InterferenceBanner onPress={onPressInterference} />}
      </View>
      {!hasPose && (
        <Card style={styles.waitingCard}>
          <ActivityIndicator color={colors.accent} />
          <AppText weight="bold" isCentered>
            Waiting for the motion sensors
          </AppText>
          <AppText variant="bodySmall" color="textSecondary" isCentered>
            Hold the phone up and move it a little.
          </AppText>
        </Card>
      )}
      <View {...bottomProps}>
        {hasPose && <AlignmentControl poseStore={poseStore} />}
        <TimeControl snapshot={snapshot} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  wrappingPills: { flexWrap: 'wrap' },
  remoteNote: { alignItems: 'flex-start', pointerEvents: 'none' },
  waitingCard: { alignSelf: 'center', gap: spacing.xs, margin: spacing.lg, padding: spacing.xl },
});
