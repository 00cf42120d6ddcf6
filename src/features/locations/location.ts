import { destination } from '@turf/destination';
import { distance } from '@turf/distance';
import * as z from 'zod/mini';
import { normalizeSignedDegrees } from '../../math/angles';
import { acceptValue, type ParseResult, rejectInput } from '../../math/parseResult';
import { MAX_ELEVATION_M, MIN_ELEVATION_M } from '../astronomy';
import { formatUtcOffset } from '../time/timeFormat';
import { isKnownZone } from '../time/zones';

export const GPS_LOCATION_ID = 'gps';
export const MAX_SAVED_LOCATION_COUNT = 1000;
export const MAX_NAME_LENGTH = 60;
/** Applies to the search and coordinate fields. */
export const MAX_INPUT_LENGTH = 200;

export function parseLocationName(text: string): ParseResult<string> {
  const name = text.trim().replace(/\s+/g, ' ');
  const characterCount = [...name].length;
  if (characterCount === 0) return rejectInput('Enter a name.');
  if (characterCount > MAX_NAME_LENGTH) {
    return rejectInput(`Use at most ${MAX_NAME_LENGTH} characters. This has ${characterCount}.`);
  }
  return acceptValue(name);
}

const coordinatesShape = {
  lat: z.number().check(z.gte(-90), z.lte(90)),
  lon: z.number().check(z.gte(-180), z.lte(180)),
};

export const locationDraftSchema = z.object({
  name: z.string().check(z.refine((name) => parseLocationName(name).ok)),
  ...coordinatesShape,
  elevationM: z.nullable(z.number().check(z.gte(MIN_ELEVATION_M), z.lte(MAX_ELEVATION_M))),
  timeZone: z.string().check(z.refine(isKnownZone)),
  source: z.enum(['gps', 'search', 'pin', 'manual']),
});

export const savedLocationSchema = z.extend(locationDraftSchema, {
  id: z.string().check(z.minLength(1)),
  createdAt: z.iso.datetime(),
  isFavorite: z.boolean(),
});

export const gpsFixSchema = z.object({
  ...coordinatesShape,
  accuracyM: z.number(),
  at: z.iso.datetime(),
});

export type Coordinates = { lat: number; lon: number };
/** A location that has not been saved. */
export type LocationDraft = z.infer<typeof locationDraftSchema>;
export type SavedLocation = z.infer<typeof savedLocationSchema>;
export type GpsFix = z.infer<typeof gpsFixSchema>;

export function getDistanceM(from: Coordinates, to: Coordinates): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });
}

/** Returns the point `distanceM` from `from` along the great circle that starts at `bearingDeg`. */
export function getDestination(
  from: Coordinates,
  distanceM: number,
  bearingDeg: number,
): Coordinates {
  const { geometry } = destination([from.lon, from.lat], distanceM, bearingDeg, {
    units: 'meters',
  });
  const [lon, lat] = geometry.coordinates as [number, number];
  return { lat, lon: normalizeSignedDegrees(lon) };
}

export function formatCoordinate(valueDeg: number, axis: 'lat' | 'lon', fractionDigits = 3) {
  const magnitude = Math.abs(valueDeg).toFixed(fractionDigits);
  const [positiveLetter, negativeLetter] = axis === 'lat' ? 'NS' : 'EW';
  return `${magnitude}° ${valueDeg < 0 && Number(magnitude) > 0 ? negativeLetter : positiveLetter}`;
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${formatCoordinate(lat, 'lat')}, ${formatCoordinate(lon, 'lon')}`;
}

/** Formats as "51.507° N, 0.128° W · UTC+0", with the offset at `timeMs`. */
export function describeLocation(location: Coordinates & { timeZone: string }, timeMs: number) {
  return `${formatCoordinates(location)} · ${formatUtcOffset(timeMs, location.timeZone)}`;
}
