import { HOUR_MS } from '../../math/durations';
import type { DayPath, MoonEvent, Phase } from '../astronomy';
import { formatBearing, formatHeight } from '../settings/angleFormat';
import type { DisplayFormat } from '../settings/displayFormat';
import { formatDuration } from '../time/timeFormat';
import type { MoonSnapshot } from './moonDay';

export const PHASE_NAMES: Record<Phase, string> = {
  new: 'New moon',
  waxingCrescent: 'Waxing crescent',
  firstQuarter: 'First quarter',
  waxingGibbous: 'Waxing gibbous',
  full: 'Full moon',
  waningGibbous: 'Waning gibbous',
  lastQuarter: 'Last quarter',
  waningCrescent: 'Waning crescent',
};

export const EVENT_TITLES: Record<MoonEvent['type'], string> = {
  rise: 'Rise',
  transit: 'Transit',
  set: 'Set',
};

export const MISSING_EVENT_MESSAGES: Record<MoonEvent['type'], string> = {
  rise: 'no moonrise this day',
  transit: 'no transit this day',
  set: 'no moonset this day',
};

/** A rise further ahead than this is given as a clock time instead of a countdown. */
const MAX_COUNTDOWN_MS = 12 * HOUR_MS;

export function formatIllumination(illumination: number): string {
  return `${Math.round(illumination * 100)}%`;
}

export function getDayFlag({ alwaysUp, alwaysDown }: DayPath): string | null {
  if (alwaysUp) return 'Moon up all day';
  return alwaysDown ? 'Moon down all day' : null;
}

/** Returns the verb for a rise or set, in the tense that it has at `timeMs`. */
export function getEventVerb(event: MoonEvent, timeMs: number): string {
  const isPast = event.timeMs <= timeMs;
  if (event.type === 'rise') return isPast ? 'Rose' : 'Rises';
  return isPast ? 'Set' : 'Sets';
}

/** States whether the moon is up, and when that next changes. */
export function describeMoonStatus(
  { timeMs, day, position, pass }: MoonSnapshot,
  format: DisplayFormat,
) {
  if (position.isUp) {
    const height = formatHeight(Math.max(0, position.altitudeDeg)).replace(/ up$/, ' high');
    const bearing = formatBearing(position.azimuthDeg, format.bearing);
    return `Up at ${bearing}, ${height} · sets ${format.formatTimeWithDay(pass.set.timeMs)}`;
  }
  const delayMs = pass.rise.timeMs - timeMs;
  const riseTime =
    delayMs <= MAX_COUNTDOWN_MS
      ? `in ${formatDuration(delayMs)}`
      : format.formatTimeWithDay(pass.rise.timeMs);
  return `${day.path.alwaysDown ? 'Down all day' : 'Below the horizon'} · rises ${riseTime}`;
}
