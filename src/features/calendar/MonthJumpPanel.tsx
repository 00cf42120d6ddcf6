import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedText } from '../../components/AppText';
import { PressableHighlight } from '../../components/PressableHighlight';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../../config/theme';
import { createSequence } from '../../math/numbers';
import { getFirstDateOfMonth, MAX_YEAR, MIN_YEAR } from '../time/localDate';
import { formatDate } from '../time/timeFormat';

const CENTURY_OPTIONS = [
  { value: 1900, label: '1900s' },
  { value: 2000, label: '2000s' },
  { value: MAX_YEAR, label: String(MAX_YEAR) },
];

type OptionGridProps = {
  title: string;
  values: number[];
  selectedValue: number;
  columnCount: number;
  formatValue: (value: number) => string;
  onSelect: (value: number) => void;
};

function OptionGrid({
  title,
  values,
  selectedValue,
  columnCount,
  formatValue,
  onSelect,
}: OptionGridProps) {
  return (
    <Section title={title}>
      <View style={styles.grid}>
        {values.map((value) => (
          <PressableHighlight
            key={value}
            aria-label={`${title} ${formatValue(value)}`}
            aria-selected={value === selectedValue}
            onPress={() => onSelect(value)}
            style={[
              styles.option,
              { width: `${Math.floor(10_000 / columnCount) / 100}%` },
              value === selectedValue && styles.selectedOption,
            ]}
          >
            <FittedText
              variant="bodySmall"
              weight="semibold"
              color={value === selectedValue ? 'accent' : 'textPrimary'}
            >
              {formatValue(value)}
            </FittedText>
          </PressableHighlight>
        ))}
      </View>
    </Section>
  );
}

type Props = { monthIndex: number; onSelect: (monthIndex: number) => void };

/** Reaches any month in at most four taps: century, decade, year, month. */
export function MonthJumpPanel({ monthIndex, onSelect }: Props) {
  const [year, setYear] = useState(MIN_YEAR + Math.floor(monthIndex / 12));
  const century = year - (year % 100);
  const decade = year - (year % 10);
  const januaryIndex = (year - MIN_YEAR) * 12;
  return (
    <>
      <SegmentedControl
        label="Century"
        options={CENTURY_OPTIONS}
        value={century}
        onChange={(value) => setYear(Math.min(MAX_YEAR, value + (year % 100)))}
      />
      {year < MAX_YEAR && (
        <>
          <OptionGrid
            title="Decade"
            values={createSequence(century, century + 90, 10)}
            selectedValue={decade}
            columnCount={5}
            formatValue={(value) => `${value}s`}
            onSelect={(value) => setYear(value + (year % 10))}
          />
          <OptionGrid
            title="Year"
            values={createSequence(decade, decade + 9)}
            selectedValue={year}
            columnCount={5}
            formatValue={String}
            onSelect={setYear}
          />
        </>
      )}
      <OptionGrid
        title="Month"
        values={createSequence(januaryIndex, januaryIndex + 11)}
        selectedValue={monthIndex}
        columnCount={6}
        formatValue={(value) => formatDate(getFirstDateOfMonth(value), 'shortMonth')}
        onSelect={onSelect}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -spacing.xs },
  option: {
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selectedOption: { backgroundColor: colors.accentContainer, borderColor: colors.accentOutline },
});
