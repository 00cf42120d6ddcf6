import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import { AppText } from './AppText';

/** A small line of text that stays legible over a map or the camera. */
export function FloatingNote({ icon: Icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View style={styles.note}>
      <View>
        <Icon size={13} color={colors.textSecondary} />
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.button,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
