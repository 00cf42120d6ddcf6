import { memoizeByKey } from '../../math/memoize';
import {
  type DayPath,
  findMoonPasses,
  getDayPath,
  getMoonPosition,
  type MoonPass,
  type MoonPosition,
  type Observer,
  type PathSegment,
  selectMoonPass,
  splitPathAtHorizon,
} from '../astronomy';
import { getLocalDate } from '../time/localDate';

export type MoonSite = Observer & { id: string; timeZone: string };

/** Everything that stays constant while the selected time moves within one local day. */
export type MoonDay = {
  site: MoonSite;
  path: DayPath;
  segments: PathSegment[];
  passes: MoonPass[];
};

/** `day` and `pass` keep their identity across snapshots, so they can key memoised drawings. */
export type MoonSnapshot = { timeMs: number; day: MoonDay; pass: MoonPass; position: MoonPosition };

const DAY_CACHE_SIZE = 4;

const loadMoonDay = memoizeByKey((cacheKey: string): MoonDay => {
  const { date, site } = JSON.parse(cacheKey) as { date: string; site: MoonSite };
  const path = getDayPath(date, site);
  return {
    site,
    path,
    segments: splitPathAtHorizon(path),
    passes: findMoonPasses(path.range, site),
  };
}, DAY_CACHE_SIZE);

export function getMoonSnapshot(
  timeMs: number,
  { id, lat, lon, elevationM, timeZone }: MoonSite,
): MoonSnapshot {
  const site = { id, lat, lon, elevationM, timeZone };
  const day = loadMoonDay(JSON.stringify({ date: getLocalDate(timeMs, timeZone), site }));
  return {
    timeMs,
    day,
    pass: selectMoonPass(day.passes, timeMs),
    position: getMoonPosition(timeMs, site),
  };
}
