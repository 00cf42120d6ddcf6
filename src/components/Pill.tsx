import type { LucideIcon } from 'lucide-react-native';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../config/theme';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

const TONES = {
  neutral: { background: 'control', border: 'outline', foreground: 'textPrimary' },
  floating: { background: 'overlay', border: 'outline', foreground: 'textPrimary' },
  accent: { background: 'accentContainer', border: 'accentOutline', foreground: 'accent' },
  solid: { background: 'accent', border: 'accent', foreground: 'onAccent' },
} as const;

type PillProps = {
  label: string;
  /** Stays whole when `label` is truncated. */
  suffix?: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  maxLineCount?: number;
};

export function Pill({ label, suffix, tone = 'neutral', icon: Icon, maxLineCount }: PillProps) {
  const { background, border, foreground } = TONES[tone];
  return (
    <View
      style={[styles.pill, { backgroundColor: colors[background], borderColor: colors[border] }]}
    >
      {Icon && (
        <View>
          <Icon size={15} color={colors[foreground]} strokeWidth={2.25} />
        </View>
      )}
      <AppText
        variant="bodySmall"
        weight="semibold"
        color={foreground}
        isCentered={!Icon}
        numberOfLines={maxLineCount}
        style={styles.label}
      >
        {label}
      </AppText>
      {suffix && (
        <AppText variant="caption" color="textSecondary">
          {suffix}
        </AppText>
      )}
    </View>
  );
}

type PillButtonProps = PillProps & AccessibilityProps & { onPress: () => void };

export function PillButton({ label, suffix, tone, icon, ...pressableProps }: PillButtonProps) {
  return (
    <PressableScale aria-label={label} style={styles.touchTarget} {...pressableProps}>
      <Pill label={label} suffix={suffix} tone={tone} icon={icon} maxLineCount={1} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', flexShrink: 1 },
  pill: {
    minHeight: 34,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
