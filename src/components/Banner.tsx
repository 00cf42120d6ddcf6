import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

type Props = PropsWithChildren<{ message: string; icon?: LucideIcon | null }>;

/** A warning that screen readers announce when it appears. `children` follow the message. */
export function Banner({ message, icon: Icon = TriangleAlert, children }: Props) {
  useAnnouncement(message);
  return (
    <View style={styles.banner}>
      {Icon && <Icon size={20} color={colors.warning} style={styles.icon} />}
      <AppText variant="bodySmall" weight="semibold" color="warning" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexGrow: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accentOutline,
    backgroundColor: colors.warningContainer,
  },
  icon: { marginRight: spacing.md },
  message: { flex: 1, marginRight: spacing.xs },
});
