import { useMemo } from 'react';
import { evaluateNight, findNightBounds, type Night, selectNightBounds } from '../astronomy';
import type { MoonSnapshot } from '../moon/moonDay';

/** Returns the night in progress at the selected time, or else the coming one. */
export function useNight({ day, timeMs }: MoonSnapshot): Night {
  const nights = useMemo(() => findNightBounds(day.path.range, day.site), [day]);
  const bounds = selectNightBounds(nights, timeMs);
  return useMemo(() => evaluateNight(bounds, day.site), [bounds, day]);
}
