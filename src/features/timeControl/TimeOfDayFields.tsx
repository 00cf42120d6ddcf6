import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Stepper } from '../../components/Stepper';
import { spacing } from '../../config/theme';
import { HOUR_MS, MINUTE_MS } from '../../math/durations';
import { toDisplayTime } from '../time/localDay';
import { formatHour, type TimeFormat } from '../time/timeFormat';
import { stepTimeOfDay } from './stepTimeOfDay';

type Props = {
  timeMs: number;
  timeZone: string;
  timeFormat: TimeFormat;
  onChange: (timeMs: number) => void;
};

export function TimeOfDayFields({ timeMs, timeZone, timeFormat, onChange }: Props) {
  const time = toDisplayTime(timeMs, timeZone);
  return (
    <View style={styles.row}>
      <Stepper
        value={formatHour(time.hour, timeFormat)}
        decrementLabel="One hour earlier"
        incrementLabel="One hour later"
        onStep={(direction) => onChange(stepTimeOfDay(timeMs, direction * HOUR_MS, timeZone))}
      />
      <AppText aria-hidden variant="titleSmall" color="textSecondary">
        :
      </AppText>
      <Stepper
        value={time.toFormat('mm')}
        decrementLabel="One minute earlier"
        incrementLabel="One minute later"
        onStep={(direction) => onChange(stepTimeOfDay(timeMs, direction * MINUTE_MS, timeZone))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
