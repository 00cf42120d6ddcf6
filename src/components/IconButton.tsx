import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { type ColorName, colors, radii, TOUCH_TARGET_SIZE } from '../config/theme';
import { PressableScale } from './PressableScale';

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'raised' | 'floating' | 'plain';
  color?: ColorName;
  disabled?: boolean;
};

export function IconButton({
  icon: Icon,
  label,
  variant = 'raised',
  color = 'textSecondary',
  ...pressableProps
}: Props) {
  return (
    <PressableScale aria-label={label} style={[styles.button, styles[variant]]} {...pressableProps}>
      <Icon size={20} color={colors[color]} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderColor: colors.outline,
  },
  raised: { backgroundColor: colors.surfaceRaised, borderWidth: 1 },
  floating: { backgroundColor: colors.overlay, borderWidth: 1 },
  plain: {},
});
