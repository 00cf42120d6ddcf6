import lookUpZoneName from '@photostructure/tz-lookup';
import { DAY_MS } from '../../math/durations';
import { assertInRange, createSequence } from '../../math/numbers';
import { formatUtcOffset } from '../time/timeFormat';
import { getUtcOffsetMs, isKnownZone } from '../time/zones';
import { type Coordinates, getDestination } from './location';

/** The lookup's data is coarse enough to return a neighbouring zone this far from a border. */
const BORDER_RADIUS_KM = 25;
const NEARBY_RADII_KM = [BORDER_RADIUS_KM, 100, 300];
const SEASON_MS = 91 * DAY_MS;

type ZoneList = [string, ...string[]];

function getFixedOffsetZone(offsetHours: number): string {
  // The sign in an Etc/GMT name is the inverse of the UTC offset.
  return offsetHours === 0
    ? 'Etc/GMT'
    : `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

function isFixedOffsetZone(timeZone: string): boolean {
  return timeZone.startsWith('Etc/');
}

export const FIXED_OFFSET_ZONES = createSequence(-12, 14).map(getFixedOffsetZone);

/** Returns the land zones known to the phone at `center` and on circles around it, nearest first. */
function findLandZones(center: Coordinates, radiiKm: number[]): string[] {
  assertInRange('lat', center.lat, -90, 90);
  assertInRange('lon', center.lon, -180, 180);
  const surroundingZones = radiiKm.flatMap((radiusKm) =>
    createSequence(0, 315, 45).map((bearingDeg) => {
      const { lat, lon } = getDestination(center, radiusKm * 1000, bearingDeg);
      return lookUpZoneName(lat, lon);
    }),
  );
  return [...new Set([lookUpZoneName(center.lat, center.lon), ...surroundingZones])].filter(
    (timeZone) => !isFixedOffsetZone(timeZone) && isKnownZone(timeZone),
  );
}

/**
 * Returns the zones that may apply at `coordinates`, most likely first. Zones that have equal
 * offsets through the year after `timeMs` count as one, so several entries mean a real ambiguity.
 */
export function findZoneCandidates(coordinates: Coordinates, timeMs: number): ZoneList {
  const zones = findLandZones(coordinates, [BORDER_RADIUS_KM]);
  const offsetSignatures = zones.map((timeZone) =>
    createSequence(timeMs, timeMs + 3 * SEASON_MS, SEASON_MS)
      .map((sampleMs) => getUtcOffsetMs(sampleMs, timeZone))
      .join(),
  );
  const nauticalZone = getFixedOffsetZone(Math.round(coordinates.lon / 15));
  const [primaryZone = nauticalZone, ...otherZones] = zones.filter(
    (_, index) => offsetSignatures.indexOf(offsetSignatures[index] as string) === index,
  );
  return [primaryZone, ...otherZones];
}

/** Near a border, the phone's own zone decides between the candidates for its GPS position. */
export function findGpsZone(fix: Coordinates, timeMs: number, phoneZone: string | null): string {
  const candidates = findZoneCandidates(fix, timeMs);
  if (phoneZone === null || !isKnownZone(phoneZone)) return candidates[0];
  if (candidates.includes(phoneZone)) return phoneZone;
  const phoneOffsetMs = getUtcOffsetMs(timeMs, phoneZone);
  return candidates.find((zone) => getUtcOffsetMs(timeMs, zone) === phoneOffsetMs) ?? candidates[0];
}

export function findNearbyZones(coordinates: Coordinates): string[] {
  return findLandZones(coordinates, NEARBY_RADII_KM);
}

/** Formats as "Helsinki · UTC+2", or as "UTC−10" for a fixed offset. */
export function describeZone(timeZone: string, timeMs: number): string {
  const offset = formatUtcOffset(timeMs, timeZone);
  if (isFixedOffsetZone(timeZone)) return offset;
  return `${timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ')} · ${offset}`;
}
