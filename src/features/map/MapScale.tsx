import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DrawingText } from '../../components/AppText';
import { colors, radii, spacing } from '../../config/theme';
import type { MapCamera } from '../../services/tileMap';
import { getGridScale } from './grid';

/** The scale bar, which is as long as one grid cell, and the north arrow. */
export const MapScale = memo(function MapScale({ camera }: { camera: MapCamera }) {
  const { cellSize, label } = getGridScale(camera);
  return (
    <View accessible aria-label={`Scale bar of ${label}. True north is up.`} style={styles.scale}>
      <View style={[styles.bar, { width: cellSize }]}>
        <DrawingText color="textSecondary">{label}</DrawingText>
      </View>
      <Navigation2 size={11} color={colors.north} fill={colors.north} />
      <DrawingText weight="bold" color="north">
        N
      </DrawingText>
    </View>
  );
});

const styles = StyleSheet.create({
  scale: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
  bar: {
    alignItems: 'center',
    marginRight: spacing.sm,
    borderBottomWidth: 1.5,
    borderColor: colors.textSecondary,
  },
});
