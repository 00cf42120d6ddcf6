import { StyleSheet, View } from 'react-native';
import { type AppTextProps, DrawingText } from '../../components/AppText';
import { colors, radii, spacing } from '../../config/theme';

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

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  invertedLabel: {
    borderWidth: 1,
    borderColor: colors.lineCasing,
    backgroundColor: colors.textPrimary,
  },
});
