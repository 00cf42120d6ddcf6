import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet, View } from 'react-native';
import { FloatingNote } from '../../components/FloatingNote';
import { PillButton } from '../../components/Pill';
import { TOUCH_TARGET_SIZE } from '../../config/theme';
import { useThrottledStore } from '../../hooks/useThrottledStore';
import { formatDegrees } from '../settings/angleFormat';
import type { PoseStore } from './useCameraAxes';

const selectOffsetDeg = ({ offsetDeg }: { offsetDeg: number }) => offsetDeg;

/** Explains the alignment drag, and after one shows the offset as a button that resets it. */
export function AlignmentControl({ poseStore }: { poseStore: PoseStore }) {
  const offsetDeg = useThrottledStore(poseStore, selectOffsetDeg);
  const shift = `${formatDegrees(Math.abs(offsetDeg), 1)} ${offsetDeg < 0 ? 'right' : 'left'}`;
  return (
    <View style={styles.row}>
      {offsetDeg === 0 ? (
        <FloatingNote icon={MoveHorizontal} text="Drag sideways to line it up" />
      ) : (
        <PillButton
          icon={RotateCcw}
          tone="accent"
          label={`Moved ${shift} · Reset`}
          onPress={poseStore.resetOffset}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
