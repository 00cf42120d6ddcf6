import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { spacing } from '../../config/theme';
import { PATH_STYLES } from './DialFace';

const ENTRIES = [
  { tone: 'pass', label: 'Above horizon' },
  { tone: 'below', label: 'Below' },
  { tone: 'otherPass', label: 'Other pass' },
] as const;

export const DialLegend = memo(function DialLegend({ hasOtherPass }: { hasOtherPass: boolean }) {
  return (
    <View aria-hidden style={styles.legend}>
      {ENTRIES.filter(({ tone }) => hasOtherPass || tone !== 'otherPass').map(({ tone, label }) => (
        <View key={tone} style={styles.entry}>
          <Svg width={23} height={4}>
            <Path d="M2 2h19" strokeLinecap="round" {...PATH_STYLES[tone]} />
          </Svg>
          <AppText variant="micro" color="textTertiary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
