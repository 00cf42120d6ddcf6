import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { FittedText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { PressableScale } from '../../components/PressableScale';
import { colors, spacing, TOUCH_TARGET_SIZE } from '../../config/theme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { clampMonthIndex, getFirstDateOfMonth, MAX_MONTH_INDEX } from '../time/localDate';
import { formatDate } from '../time/timeFormat';

type Props = {
  monthIndex: number;
  step?: 'month' | 'year';
  onChange: (monthIndex: number) => void;
  onPressTitle: () => void;
};

export function MonthNavigator({ monthIndex, step = 'month', onChange, onPressTitle }: Props) {
  const { isNarrow } = useWindowLayout();
  const firstDate = getFirstDateOfMonth(monthIndex);
  const stepMonths = step === 'year' ? 12 : 1;
  return (
    <View style={styles.row}>
      <PressableScale
        aria-label={`Go to a month, now ${formatDate(firstDate, 'monthAndYear')}`}
        onPress={onPressTitle}
        style={styles.title}
      >
        <FittedText variant="titleMedium" style={styles.titleText}>
          {step === 'month' && `${formatDate(firstDate, isNarrow ? 'shortMonth' : 'month')} `}
          <FittedText
            variant="titleMedium"
            color={step === 'month' ? 'textSecondary' : 'textPrimary'}
          >
            {formatDate(firstDate, 'year')}
          </FittedText>
        </FittedText>
        <ChevronDown size={18} color={colors.accent} />
      </PressableScale>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${step}`}
        disabled={monthIndex === 0}
        onPress={() => onChange(clampMonthIndex(monthIndex - stepMonths))}
      />
      <IconButton
        icon={ChevronRight}
        label={`Next ${step}`}
        disabled={monthIndex === MAX_MONTH_INDEX}
        onPress={() => onChange(clampMonthIndex(monthIndex + stepMonths))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  titleText: { flexShrink: 1 },
});
