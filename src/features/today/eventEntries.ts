import { findNextMoonEvent, type MoonEvent } from '../astronomy';
import type { MoonDay } from '../moon/moonDay';

const EVENT_TYPES = ['rise', 'transit', 'set'] as const;

/** Lists the day's events in time order, then the next event of each type that the day lacks. */
export function listEventEntries({
  path,
  site,
}: MoonDay): { event: MoonEvent; isOnDay: boolean }[] {
  const nextEvents = EVENT_TYPES.filter((type) => !path[type])
    .map((type) => findNextMoonEvent(type, path.range.endMs, site))
    .sort((first, second) => first.timeMs - second.timeMs);
  return [...path.events, ...nextEvents].map((event) => ({
    event,
    isOnDay: event.timeMs < path.range.endMs,
  }));
}
