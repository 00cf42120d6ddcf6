import { useCallback, useState } from 'react';
import { getMonthIndex } from '../time/localDate';

/**
 * Tracks the month on screen, which returns to the selected date's month when `selectedDate` or
 * `resetKey` changes. `jumpCount` changes on every move that did not come from scrolling.
 */
export function useVisibleMonth(selectedDate: string, resetKey: string) {
  const origin = `${selectedDate} ${resetKey}`;
  const [state, setState] = useState({
    origin,
    monthIndex: getMonthIndex(selectedDate),
    jumpCount: 0,
  });
  if (state.origin !== origin) {
    setState({ origin, monthIndex: getMonthIndex(selectedDate), jumpCount: state.jumpCount + 1 });
  }
  const jumpToMonth = useCallback(
    (monthIndex: number) =>
      setState((previous) => ({ ...previous, monthIndex, jumpCount: previous.jumpCount + 1 })),
    [],
  );
  const trackScrolledMonth = useCallback(
    (monthIndex: number) => setState((previous) => ({ ...previous, monthIndex })),
    [],
  );
  return {
    monthIndex: state.monthIndex,
    jumpCount: state.jumpCount,
    jumpToMonth,
    trackScrolledMonth,
  };
}
