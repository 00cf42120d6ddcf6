export { getMoonAppearance, getUprightAppearance, type MoonAppearance } from './moonAppearance';
export {
  findMoonEvents,
  findMoonPasses,
  findNextMoonEvent,
  findPreviousMoonEvent,
  isInMoonPass,
  type MoonPass,
  selectMoonPass,
} from './moonEvents';
export {
  type DayPath,
  getDayPath,
  getHorizonEvents,
  getMoonPath,
  type PathSegment,
  splitPathAtHorizon,
} from './moonPath';
export { getMoonPosition } from './moonPosition';
export {
  evaluateNight,
  findNightBounds,
  type MoonlightRating,
  type Night,
  type NoDarkSkyReason,
  selectNightBounds,
} from './night';
export { countPhaseEvents, findNextPhaseEvent, findPhaseEvents, getPhase } from './phases';
export { isInRange } from './timeRange';
export { type DaylightStage, findRangesDarkerThan } from './twilight';
export type {
  MainPhase,
  MoonEvent,
  MoonPosition,
  Observer,
  Phase,
  PhaseEvent,
  SkyPoint,
  TimeRange,
} from './types';
export { MAX_ELEVATION_M, MIN_ELEVATION_M } from './validation';
