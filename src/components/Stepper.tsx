import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { colors, radii, TOUCH_TARGET_SIZE } from '../config/theme';
import { useRepeatingPress } from '../hooks/useRepeatingPress';
import { FittedText } from './AppText';
import { PressableScale } from './PressableScale';

type Props = {
  value: string;
  decrementLabel: string;
  incrementLabel: string;
  onStep: (direction: -1 | 1) => void;
};

function StepButton({
  label,
  icon: Icon,
  onPress,
}: {
  label: string;
  icon: typeof Plus;
  onPress: () => void;
}) {
  return (
    <PressableScale aria-label={label} style={styles.button} {...useRepeatingPress(onPress)}>
      <Icon size={18} color={colors.textSecondary} />
    </PressableScale>
  );
}

/** Holding either button repeats its step. */
export function Stepper({ value, decrementLabel, incrementLabel, onStep }: Props) {
  return (
    <View style={styles.stepper}>
      <StepButton label={decrementLabel} icon={Minus} onPress={() => onStep(-1)} />
      <FittedText variant="titleSmall" aria-live="polite" style={styles.value}>
        {value}
      </FittedText>
      <StepButton label={incrementLabel} icon={Plus} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radii.button,
    backgroundColor: colors.control,
  },
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  value: { flexShrink: 1 },
});
