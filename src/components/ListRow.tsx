import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type ColorName, colors, radii, spacing } from '../config/theme';
import { AppText } from './AppText';
import { PressableHighlight } from './PressableHighlight';

type Props = {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  onPress: () => void;
  isSelected?: boolean;
  titleColor?: ColorName;
  /** Rendered beside the row's own touch target, so it may be another button. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function ListRow({
  icon: Icon,
  title,
  subtitle,
  onPress,
  isSelected,
  titleColor,
  accessory,
  style,
}: Props) {
  const iconColor = isSelected ? 'onAccent' : (titleColor ?? 'textSecondary');
  return (
    <View style={[styles.row, style, isSelected && styles.selectedRow]}>
      <PressableHighlight
        aria-label={title}
        accessibilityHint={subtitle}
        aria-selected={isSelected}
        onPress={onPress}
        style={[styles.touchTarget, !accessory && styles.withoutAccessory]}
      >
        <View style={[styles.iconWell, isSelected && styles.selectedIconWell]}>
          <Icon size={18} color={colors[iconColor]} />
        </View>
        <View style={styles.texts}>
          <AppText weight="bold" color={titleColor} numberOfLines={3}>
            {title}
          </AppText>
          {subtitle && (
            <AppText variant="caption" color="textSecondary" numberOfLines={3}>
              {subtitle}
            </AppText>
          )}
        </View>
      </PressableHighlight>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  selectedRow: { backgroundColor: colors.accentContainer },
  touchTarget: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  withoutAccessory: { paddingRight: spacing.md },
  iconWell: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
  },
  selectedIconWell: { backgroundColor: colors.accent, borderColor: colors.accent },
  texts: { flex: 1, gap: 2 },
});
