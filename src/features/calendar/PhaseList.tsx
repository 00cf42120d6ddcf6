import { useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet, type ViewToken } from 'react-native';
import { spacing } from '../../config/theme';
import { memoizeByKey } from '../../math/memoize';
import { createSequence } from '../../math/numbers';
import { findNextPhaseEvent } from '../astronomy';
import { useActiveLocation } from '../locations/activeLocation';
import { MAX_MONTH_INDEX } from '../time/localDate';
import { useSelectedTimeMs, useTodayDate } from '../time/timeStore';
import { PhaseMonth } from './PhaseMonth';
import { getMonthLayout } from './phaseListLayout';

const MONTH_INDEXES = createSequence(0, MAX_MONTH_INDEX);
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 30 };

type Props = {
  /** Read on mount only. */
  initialMonthIndex: number;
  /** Must keep its identity, as FlatList requires. */
  onScrollToMonth: (monthIndex: number) => void;
  onSelectTime: (timeMs: number) => void;
};

/** Every month from 1900 to 2100. Only the months near the viewport are computed and mounted. */
export function PhaseList({ initialMonthIndex, onScrollToMonth, onSelectTime }: Props) {
  const { timeZone } = useActiveLocation();
  const [initialScrollIndex] = useState(initialMonthIndex);
  const todayDate = useTodayDate();
  const highlightedTimeMs = findNextPhaseEvent(useSelectedTimeMs() - 1).timeMs;
  const getLayout = useMemo(
    () =>
      memoizeByKey(
        (monthIndex: number) => getMonthLayout(monthIndex, timeZone),
        MONTH_INDEXES.length,
      ),
    [timeZone],
  );
  const handleViewableItemsChanged = useCallback(
    ({ viewableItems: [firstItem] }: { viewableItems: ViewToken<number>[] }) => {
      if (firstItem) onScrollToMonth(firstItem.item);
    },
    [onScrollToMonth],
  );

  return (
    <FlatList
      testID="phase-list"
      data={MONTH_INDEXES}
      keyExtractor={String}
      getItemLayout={(_, monthIndex) => getLayout(monthIndex)}
      initialScrollIndex={initialScrollIndex}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      windowSize={3}
      showsVerticalScrollIndicator={false}
      scrollsToTop={false}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItemsChanged}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <PhaseMonth
          monthIndex={item}
          todayDate={todayDate}
          highlightedTimeMs={highlightedTimeMs}
          onSelectTime={onSelectTime}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
