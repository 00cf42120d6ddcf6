import {
  findMoonEvents,
  findPhaseEvents,
  getMoonPosition,
  getUprightAppearance,
  isInRange,
  type MainPhase,
  type MoonAppearance,
  type Observer,
  type TimeRange,
} from '../astronomy';
import { getFirstDateOfMonth, listDatesOfMonth } from '../time/localDate';
import { getLocalDay, resolveLocalTime } from '../time/localDay';

type ZonedObserver = Observer & { timeZone: string };

export type MonthCell = {
  date: string;
  range: TimeRange;
  /** At local noon, as is `appearance`. */
  illumination: number;
  appearance: MoonAppearance;
  mainPhase: MainPhase | null;
};

/** The day's first rise, or the reason that it has none. */
type RiseSummary = { timeMs: number } | 'alwaysUp' | 'alwaysDown' | 'noRise';

const NOON_MINUTE_OF_DAY = 12 * 60;

export function getMonthRange(monthIndex: number, timeZone: string): TimeRange {
  return {
    startMs: resolveLocalTime(getFirstDateOfMonth(monthIndex), 0, timeZone),
    endMs: resolveLocalTime(getFirstDateOfMonth(monthIndex + 1), 0, timeZone),
  };
}

function selectInRange<Event extends { timeMs: number }>(events: Event[], range: TimeRange) {
  return events.filter(({ timeMs }) => isInRange(timeMs, range));
}

/** Returns one cell per date of the month that exists in the location's zone. */
export function getMonthCells(monthIndex: number, location: ZonedObserver): MonthCell[] {
  const { timeZone } = location;
  const phaseEvents = findPhaseEvents(getMonthRange(monthIndex, timeZone));
  return listDatesOfMonth(monthIndex).flatMap((date) => {
    const range = getLocalDay(date, timeZone);
    if (range.startMs === range.endMs) return [];
    const noon = getMoonPosition(resolveLocalTime(date, NOON_MINUTE_OF_DAY, timeZone), location);
    return {
      date,
      range,
      illumination: noon.illumination,
      appearance: getUprightAppearance(noon, location.lat),
      mainPhase: selectInRange(phaseEvents, range)[0]?.type ?? null,
    };
  });
}

/** Searches the month's events once, and returns a lookup of the rise of any day in it. */
export function createRiseLookup(monthIndex: number, location: ZonedObserver) {
  const crossings = findMoonEvents(getMonthRange(monthIndex, location.timeZone), location).filter(
    (event) => event.type !== 'transit',
  );
  return (dayRange: TimeRange): RiseSummary => {
    const dayCrossings = selectInRange(crossings, dayRange);
    if (dayCrossings.length > 0) {
      return dayCrossings.find((event) => event.type === 'rise') ?? 'noRise';
    }
    return getMoonPosition(dayRange.startMs, location).isUp ? 'alwaysUp' : 'alwaysDown';
  };
}
