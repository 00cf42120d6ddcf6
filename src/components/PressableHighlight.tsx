import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../config/theme';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A button for rows and grid cells, which mount in large numbers and so use no animation. */
export function PressableHighlight({ style, ...pressableProps }: Props) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && { backgroundColor: colors.control }]}
      {...pressableProps}
    />
  );
}
