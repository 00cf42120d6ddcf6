import { getDirectionDeg } from '../../math/plane';
import { type Coordinates, getDestination, getDistanceM } from '../locations/location';
import { clampLat } from './mercator';

// Near a pole, Mercator has no tiles and bends every line. There the grid shows the globe rotated
// so that the location lies at 0° N, 0° E with its own north up: the polar frame.

const MAX_TILE_LAT = 85;
const POLAR_FRAME_ORIGIN = { lat: 0, lon: 0 };

export function isPolarLatitude(lat: number): boolean {
  return Math.abs(lat) > MAX_TILE_LAT;
}

/** Returns the map coordinates at which `location` is drawn. */
export function getMapOrigin(location: Coordinates): Coordinates {
  return isPolarLatitude(location.lat) ? POLAR_FRAME_ORIGIN : location;
}

/** Converts `mapCoordinates` on the map of `location` to geographic coordinates. */
export function toGeographicCoordinates(
  mapCoordinates: Coordinates,
  location: Coordinates,
): Coordinates {
  if (!isPolarLatitude(location.lat)) return mapCoordinates;
  const bearingDeg = getDirectionDeg(
    { x: 0, y: 0 },
    { x: mapCoordinates.lon, y: -mapCoordinates.lat },
  );
  const distanceM = getDistanceM(POLAR_FRAME_ORIGIN, mapCoordinates);
  return getDestination({ lat: clampLat(location.lat), lon: location.lon }, distanceM, bearingDeg);
}
