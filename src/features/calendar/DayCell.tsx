import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, FittedText } from '../../components/AppText';
import { PressableHighlight } from '../../components/PressableHighlight';
import { colors, radii, spacing } from '../../config/theme';
import { MoonDisc } from '../moon/MoonDisc';
import { formatIllumination, PHASE_NAMES } from '../moon/moonWording';
import { formatDate } from '../time/timeFormat';
import type { MonthCell } from './monthCells';

type Props = {
  cell: MonthCell;
  discSize: number;
  /** Puts the day number beside the disc instead of above it. */
  isCompact?: boolean;
  isSelected: boolean;
  isToday: boolean;
  /** When given, the cell also shows its illumination and this text. */
  riseText?: string;
  spokenRiseText?: string;
  onSelect: (date: string) => void;
};

export const DayCell = memo(function DayCell({
  cell,
  discSize,
  isCompact,
  isSelected,
  isToday,
  riseText,
  spokenRiseText,
  onSelect,
}: Props) {
  const illumination = formatIllumination(cell.illumination);
  const label = [
    formatDate(cell.date, 'spoken'),
    isToday && 'today',
    cell.mainPhase && PHASE_NAMES[cell.mainPhase],
    `${illumination} lit`,
    spokenRiseText,
  ];
  return (
    <PressableHighlight
      aria-label={label.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onSelect(cell.date)}
      style={[
        styles.cell,
        isCompact && styles.compactCell,
        cell.mainPhase && styles.mainPhaseCell,
        isSelected && styles.selectedCell,
      ]}
    >
      <View style={isCompact ? styles.compactHeading : styles.heading}>
        <View
          style={[
            styles.dayNumber,
            isCompact && styles.compactDayNumber,
            isToday && styles.todayNumber,
          ]}
        >
          <AppText
            variant={isCompact ? 'caption' : 'bodySmall'}
            weight="bold"
            color={isToday ? 'onAccent' : 'textPrimary'}
          >
            {formatDate(cell.date, 'day')}
          </AppText>
        </View>
        <MoonDisc size={discSize} appearance={cell.appearance} />
      </View>
      {riseText && (
        <View style={styles.figures}>
          <FittedText
            variant="micro"
            weight="semibold"
            color={cell.mainPhase ? 'accent' : 'textPrimary'}
            isCentered
          >
            {illumination}
          </FittedText>
          <FittedText variant="micro" color="textSecondary" isCentered style={styles.riseText}>
            {riseText}
          </FittedText>
        </View>
      )}
    </PressableHighlight>
  );
});

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 1,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  mainPhaseCell: { backgroundColor: colors.surfaceRaised, borderColor: colors.outline },
  selectedCell: { backgroundColor: colors.accentContainer, borderColor: colors.accent },
  compactCell: { borderRadius: spacing.sm },
  heading: { alignItems: 'center', gap: 2, marginBottom: 1 },
  compactHeading: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  dayNumber: { paddingHorizontal: spacing.xs + 2, borderRadius: radii.pill },
  compactDayNumber: { paddingHorizontal: 2 },
  todayNumber: { backgroundColor: colors.accent },
  figures: { alignSelf: 'stretch' },
  riseText: { letterSpacing: -0.3 },
});
