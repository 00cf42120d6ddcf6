import { StyleSheet, View } from 'react-native';
import { colors, radii, TOUCH_TARGET_SIZE } from '../config/theme';
import { FittedText } from './AppText';
import { PressableScale } from './PressableScale';

/** With more options than this, each segment's width follows its label. */
const MAX_EQUAL_SEGMENT_COUNT = 3;

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              options.length <= MAX_EQUAL_SEGMENT_COUNT && styles.equalSegment,
            ]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <FittedText
                variant="bodySmall"
                weight="bold"
                color={isSelected ? 'onAccent' : 'textSecondary'}
              >
                {option.label}
              </FittedText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  segment: { flexGrow: 1, flexShrink: 1, height: TOUCH_TARGET_SIZE, padding: 3 },
  equalSegment: { flexBasis: 0 },
  thumb: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    paddingHorizontal: 6,
  },
  selectedThumb: { backgroundColor: colors.accent },
});
