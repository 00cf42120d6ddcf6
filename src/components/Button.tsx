import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'control', foreground: 'textPrimary' },
  danger: { background: 'errorContainer', foreground: 'error' },
  plain: { background: 'transparent', foreground: 'accent' },
} as const;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
};

export function Button({ label, onPress, variant = 'primary', icon: Icon }: Props) {
  const { background, foreground } = VARIANTS[variant];
  return (
    <PressableScale
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      {Icon && <Icon size={18} color={colors[foreground]} strokeWidth={2.25} />}
      <AppText weight="bold" color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
});
