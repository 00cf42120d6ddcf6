import type { Position } from 'geojson';
import { createSequence } from '../../math/numbers';
import { getPolarPoint, type Point, type Size } from '../../math/plane';
import type { MapCamera } from '../../services/tileMap';
import { getMetersPerPoint, type Projection } from './mercator';

const MAX_CELL_SIZE = 96;
const RING_COUNT = 4;

/** Returns the side of a grid cell: the largest 1, 2 or 5 × 10ⁿ metres that fits MAX_CELL_SIZE. */
export function getGridScale(camera: MapCamera) {
  const metersPerPoint = getMetersPerPoint(camera);
  const maxMeters = MAX_CELL_SIZE * metersPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  const meters = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxMeters) ?? 1);
  return {
    cellSize: meters / metersPerPoint,
    label: meters >= 1000 ? `${meters / 1000} km` : `${meters} m`,
  };
}

/** Returns square grid lines that pass through `origin`, and distance rings around it. */
export function getGridPositions(
  camera: MapCamera,
  { width, height }: Size,
  projection: Projection,
  origin: Point,
): Position[][] {
  const { cellSize } = getGridScale(camera);
  const listOffsets = (anchor: number, length: number) =>
    createSequence(anchor % cellSize, length, cellSize);
  const polylines = [
    ...listOffsets(origin.x, width).map((x) => [
      { x, y: 0 },
      { x, y: height },
    ]),
    ...listOffsets(origin.y, height).map((y) => [
      { x: 0, y },
      { x: width, y },
    ]),
    ...createSequence(1, RING_COUNT).map((ringIndex) =>
      createSequence(0, 360, 6).map((angleDeg) =>
        getPolarPoint(angleDeg, ringIndex * cellSize, origin),
      ),
    ),
  ];
  return polylines.map((points) => points.map(projection.toPosition));
}
