import { countPhaseEvents } from '../astronomy';
import { getMonthRange } from './monthCells';

export const PHASE_ROW_HEIGHT = 64;
export const MONTH_HEADING_HEIGHT = 40;
/** The heading, and the top and bottom borders of the month's card. */
const MONTH_FRAME_HEIGHT = MONTH_HEADING_HEIGHT + 2;

/**
 * Returns a month's exact position in the list of all months. Nothing is ever inserted above the
 * viewport, so the scroll position cannot jump.
 */
export function getMonthLayout(monthIndex: number, timeZone: string) {
  const range = getMonthRange(monthIndex, timeZone);
  const precedingRowCount = countPhaseEvents({
    startMs: getMonthRange(0, timeZone).startMs,
    endMs: range.startMs,
  });
  return {
    index: monthIndex,
    offset: monthIndex * MONTH_FRAME_HEIGHT + precedingRowCount * PHASE_ROW_HEIGHT,
    length: MONTH_FRAME_HEIGHT + countPhaseEvents(range) * PHASE_ROW_HEIGHT,
  };
}
