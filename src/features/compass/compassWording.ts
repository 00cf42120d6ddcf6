import { getAngleDifference } from '../../math/angles';
import { getHorizonEvents, isInMoonPass, type MoonEvent, type MoonPosition } from '../astronomy';
import type { MoonSnapshot } from '../moon/moonDay';
import { getDayFlag, getEventVerb, MISSING_EVENT_MESSAGES } from '../moon/moonWording';
import { formatBearing, formatDegrees, formatSkyPoint } from '../settings/angleFormat';
import type { DisplayFormat } from '../settings/displayFormat';
import { toDisplayTime } from '../time/localDay';

export const FACING_TOLERANCE_DEG = 3;

export function describeDial(
  { timeMs, position, pass }: MoonSnapshot,
  format: DisplayFormat,
): string {
  const describeEvent = (event: MoonEvent) =>
    `${getEventVerb(event, timeMs).toLowerCase()} at ${format.formatTimeWithDay(event.timeMs)} at ${formatBearing(event.azimuthDeg, format.bearing)}`;
  const direction = formatSkyPoint(position, format.bearing);
  return `At ${format.formatTime(timeMs)} the moon is at ${direction}; it ${describeEvent(pass.rise)} and ${describeEvent(pass.set)}.`;
}

export function describeTurn(headingDeg: number, moon: MoonPosition): string {
  const turnDeg = getAngleDifference(headingDeg, moon.azimuthDeg);
  if (Math.abs(turnDeg) <= FACING_TOLERANCE_DEG) {
    return moon.isUp ? 'facing the moon' : 'in line with the moon';
  }
  return `turn ${formatDegrees(Math.abs(turnDeg))} ${turnDeg > 0 ? 'right' : 'left'}`;
}

/** Lists the selected pass's rise and set with the day's other ones, in time order. */
export function listPassEvents({ timeMs, day, pass }: MoonSnapshot, format: DisplayFormat) {
  const otherEvents = getHorizonEvents(day.path).filter(
    (event) => !isInMoonPass(pass, event.timeMs),
  );
  const getQualifier = (event: MoonEvent) => {
    if (event.timeMs > timeMs) return 'later';
    return toDisplayTime(event.timeMs, day.site.timeZone).hour < 12 ? 'this morning' : 'earlier';
  };
  const nextEvent = pass.rise.timeMs > timeMs ? pass.rise : pass.set;
  return [pass.rise, pass.set, ...otherEvents]
    .sort((first, second) => first.timeMs - second.timeMs)
    .map((event) => {
      const isOtherPass = otherEvents.includes(event);
      return {
        timeMs: event.timeMs,
        verb: getEventVerb(event, timeMs),
        time: format.formatTimeWithDay(event.timeMs),
        qualifier: getQualifier(event),
        isOtherPass,
        isNext: event === nextEvent,
      };
    });
}

/** Explains why the dial lacks a rise or set marker. */
export function describeMissingEvents({ day: { path } }: MoonSnapshot): string | null {
  const missingType = (['rise', 'set'] as const).find((type) => !path[type]);
  return getDayFlag(path) ?? (missingType ? MISSING_EVENT_MESSAGES[missingType] : null);
}
