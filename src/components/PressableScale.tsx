import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { motion } from '../config/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const DISABLED_OPACITY = 0.35;

type Props = Omit<PressableProps, 'style' | 'onPressIn'> & { style?: StyleProp<ViewStyle> };

/** A button that scales down on a spring while pressed. Reanimated honours reduced motion. */
export function PressableScale({ style, disabled, onPressOut, ...pressableProps }: Props) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => scale.set(withSpring(motion.pressedScale, motion.pressSpring))}
      onPressOut={(event) => {
        scale.set(withSpring(1, motion.pressSpring));
        onPressOut?.(event);
      }}
      style={[style, disabled && { opacity: DISABLED_OPACITY }, scaleStyle]}
      {...pressableProps}
    />
  );
}
