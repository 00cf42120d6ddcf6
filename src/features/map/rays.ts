import { destination } from '@turf/destination';
import type { Position } from 'geojson';
import { RADIANS_PER_DEGREE } from '../../math/angles';
import { createSequence } from '../../math/numbers';
import { ECCENTRICITY_SQUARED } from '../../math/wgs84';
import type { MapLabelKind } from '../../services/tileMap';
import { getHorizonEvents, isInMoonPass, type MoonEvent, type MoonPass } from '../astronomy';
import type { Coordinates } from '../locations/location';
import type { MoonDay, MoonSnapshot } from '../moon/moonDay';
import { EVENT_TITLES } from '../moon/moonWording';
import { formatDegrees, formatHeight, formatPreciseBearing } from '../settings/angleFormat';
import type { DisplayFormat } from '../settings/displayFormat';
import { getMapOrigin } from './polarFrame';

/** A geodesic from the location toward the moon, with its label unless `text` is empty. */
export type Ray = {
  id: string;
  kind: MapLabelKind;
  text: string;
  detail: string;
  positions: Position[];
};

// Short first steps keep the direction right at high zoom, where Mercator bends a long chord.
const VERTEX_DISTANCES_KM = [0.05, 0.2, 0.5, 1, 2, 3, ...createSequence(5, 150, 5)];

/** Converts an azimuth on the WGS84 ellipsoid to the bearing that follows it on turf's sphere. */
function toSphericalBearing(azimuthDeg: number, lat: number): number {
  const curvatureRatio =
    (1 - ECCENTRICITY_SQUARED) /
    (1 - ECCENTRICITY_SQUARED * Math.sin(lat * RADIANS_PER_DEGREE) ** 2);
  const azimuthRad = azimuthDeg * RADIANS_PER_DEGREE;
  return (
    Math.atan2(Math.sin(azimuthRad) * curvatureRatio, Math.cos(azimuthRad)) / RADIANS_PER_DEGREE
  );
}

/** Longitudes are continuous from `origin`, and so may pass ±180. */
export function getRayPositions(origin: Coordinates, azimuthDeg: number): Position[] {
  const start = [origin.lon, origin.lat];
  const bearingDeg = toSphericalBearing(azimuthDeg, origin.lat);
  return [
    start,
    ...VERTEX_DISTANCES_KM.map(
      (distanceKm) => destination(start, distanceKm, bearingDeg).geometry.coordinates,
    ),
  ];
}

/** Returns the rise, set and hour rays, in the order in which their labels are placed. */
export function getDayRays(day: MoonDay, pass: MoonPass, format: DisplayFormat): Ray[] {
  const createEventRay = (event: MoonEvent, kind: MapLabelKind): Ray => ({
    id: `${event.type}-${event.timeMs}`,
    kind,
    text: EVENT_TITLES[event.type],
    detail: format.formatTimeWithDay(event.timeMs),
    positions: getRayPositions(getMapOrigin(day.site), event.azimuthDeg),
  });
  const hourRays = day.path.hourPoints
    .filter((point) => point.isUp)
    .map(({ timeMs, localHour, azimuthDeg, altitudeDeg }): Ray => ({
      id: `hour-${timeMs}`,
      kind: isInMoonPass(pass, timeMs) ? 'hour' : 'dimmed',
      text: format.formatHour(localHour) + (format.timeFormat === 24 ? 'h' : ''),
      detail: formatDegrees(altitudeDeg),
      positions: getRayPositions(getMapOrigin(day.site), azimuthDeg),
    }));
  return [
    createEventRay(pass.rise, 'event'),
    createEventRay(pass.set, 'event'),
    ...hourRays.filter((ray) => ray.kind === 'hour'),
    ...hourRays.filter((ray) => ray.kind === 'dimmed'),
    // The other pass's rise or set runs close to this pass's, where a label would be misread.
    ...getHorizonEvents(day.path)
      .filter((event) => !isInMoonPass(pass, event.timeMs))
      .map((event) => ({ ...createEventRay(event, 'dimmed'), text: '' })),
  ];
}

/** Returns null while the moon is down, since it then gives no light. */
export function getSelectedRay(
  { timeMs, day, position }: MoonSnapshot,
  format: DisplayFormat,
): Ray | null {
  if (!position.isUp) return null;
  const height = formatHeight(Math.max(0, position.altitudeDeg), 1);
  return {
    id: 'selected',
    kind: 'selected',
    text: format.formatTime(timeMs),
    detail: `· ${formatPreciseBearing(position.azimuthDeg, format.bearing)} · ${height}`,
    positions: getRayPositions(getMapOrigin(day.site), position.azimuthDeg),
  };
}
