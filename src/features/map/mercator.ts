import type { Position } from 'geojson';
import type { GeocodeResult } from '../../api/nominatim';
import {
  getAngleDifference,
  normalizeDegrees,
  normalizeSignedDegrees,
  RADIANS_PER_DEGREE,
} from '../../math/angles';
import { clampNumber } from '../../math/numbers';
import type { Point, Size } from '../../math/plane';
import { EQUATORIAL_RADIUS_KM } from '../../math/wgs84';
import type { MapCamera } from '../../services/tileMap';
import type { Coordinates } from '../locations/location';

/** The projection diverges at the poles. */
const MAX_LAT = 89.9999;
const WORLD_SIZE = 512;
const MIN_ZOOM = 1;
const MAX_ZOOM = 19;
const EQUATOR_LENGTH_M = 2 * Math.PI * EQUATORIAL_RADIUS_KM * 1000;
const DEFAULT_METERS_PER_POINT = 12;

export function clampLat(lat: number): number {
  return clampNumber(lat, -MAX_LAT, MAX_LAT);
}

/** Returns the Mercator northing of `lat`, in the units of degrees of longitude. */
function getNorthing(lat: number): number {
  return Math.asinh(Math.tan(clampLat(lat) * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function getLat(northing: number): number {
  return clampLat(Math.atan(Math.sinh(northing * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE);
}

export function getMetersPerPoint({ lat, zoom }: Pick<MapCamera, 'lat' | 'zoom'>): number {
  return (
    (EQUATOR_LENGTH_M * Math.cos(clampLat(lat) * RADIANS_PER_DEGREE)) / (WORLD_SIZE * 2 ** zoom)
  );
}

/**
 * Longitudes are continuous around `referenceLon`, so geometry that crosses the date line from
 * there stays in one piece.
 */
export function createProjection(
  camera: MapCamera,
  { width, height }: Size,
  referenceLon = camera.lon,
) {
  const pointsPerDegree = (WORLD_SIZE * 2 ** camera.zoom) / 360;
  const centerLon = referenceLon + getAngleDifference(referenceLon, camera.lon);
  const centerNorthing = getNorthing(camera.lat);
  return {
    toPoint: ([lon = 0, lat = 0]: Position): Point => ({
      x: width / 2 + (lon - centerLon) * pointsPerDegree,
      y: height / 2 - (getNorthing(lat) - centerNorthing) * pointsPerDegree,
    }),
    toPosition: ({ x, y }: Point): [number, number] => [
      centerLon + (x - width / 2) / pointsPerDegree,
      getLat(centerNorthing - (y - height / 2) / pointsPerDegree),
    ],
  };
}

export type Projection = ReturnType<typeof createProjection>;

/** Moves the map's content by `offset` points. */
export function panCamera(camera: MapCamera, offset: Point): MapCamera {
  const [lon, lat] = createProjection(camera, { width: 0, height: 0 }).toPosition({
    x: -offset.x,
    y: -offset.y,
  });
  return { lat, lon: normalizeSignedDegrees(lon), zoom: camera.zoom };
}

/** Scales the map around `focus`, which is relative to the centre of the view. */
export function zoomCamera(camera: MapCamera, scale: number, focus: Point): MapCamera {
  const zoom = clampNumber(
    camera.zoom + Math.log2(scale),
    Math.min(MIN_ZOOM, camera.zoom),
    MAX_ZOOM,
  );
  return panCamera({ ...panCamera(camera, { x: -focus.x, y: -focus.y }), zoom }, focus);
}

/** Returns a camera on `coordinates` that has the same ground scale at every latitude. */
export function createCamera({ lat, lon }: Coordinates): MapCamera {
  const zoom = Math.log2(getMetersPerPoint({ lat, zoom: 0 }) / DEFAULT_METERS_PER_POINT);
  return { lat: clampLat(lat), lon, zoom };
}

/** Returns the closest camera that shows all of `result`'s bounding box within `size`. */
export function fitCamera(result: GeocodeResult, size: Size): MapCamera {
  const defaultCamera = createCamera(result);
  if (!result.bbox) return defaultCamera;
  const [south, north, west, east] = result.bbox;
  // A box that spans every longitude belongs to a region on both sides of the date line.
  const isWorldWide = east - west >= 359;
  const lonSpan = isWorldWide ? 0 : normalizeDegrees(east - west);
  const pointsPerDegree = Math.min(
    size.width / lonSpan,
    size.height / (getNorthing(north) - getNorthing(south)),
  );
  const fittedZoom = Math.log2((pointsPerDegree * 360) / WORLD_SIZE);
  if (!(fittedZoom < defaultCamera.zoom + 2))
    return { ...defaultCamera, zoom: defaultCamera.zoom + 2 };
  return {
    lat: getLat((getNorthing(north) + getNorthing(south)) / 2),
    lon: isWorldWide ? result.lon : normalizeSignedDegrees(west + lonSpan / 2),
    zoom: Math.max(MIN_ZOOM, fittedZoom),
  };
}
