import { RADIANS_PER_DEGREE } from '../../math/angles';
import { clampNumber } from '../../math/numbers';
import type { Point, Rect, Size } from '../../math/plane';
import type { CameraAxes, Direction } from '../orientation/attitude';

// The functions marked as worklets run on the UI thread for every frame.

export type Viewport = Size & { focalLength: number };

/** A main phone lens covers about 67° along the long side; no API reports the real value. */
const HALF_FIELD_OF_VIEW_DEG = 33.5;
/** Directions more than 55° off the axis are dropped. A portrait view ends within 44° of it. */
const MIN_FORWARD_COMPONENT = Math.cos(55 * RADIANS_PER_DEGREE);

export function createViewport({ width, height }: Size): Viewport {
  return {
    width,
    height,
    focalLength: height / 2 / Math.tan(HALF_FIELD_OF_VIEW_DEG * RADIANS_PER_DEGREE),
  };
}

export function toDirection({
  azimuthDeg,
  altitudeDeg,
}: {
  azimuthDeg: number;
  altitudeDeg: number;
}): Direction {
  const horizontal = Math.cos(altitudeDeg * RADIANS_PER_DEGREE);
  return [
    horizontal * Math.sin(azimuthDeg * RADIANS_PER_DEGREE),
    horizontal * Math.cos(azimuthDeg * RADIANS_PER_DEGREE),
    Math.sin(altitudeDeg * RADIANS_PER_DEGREE),
  ];
}

function getDotProduct(first: Direction, second: Direction): number {
  'worklet';
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

/** Returns null for a direction that is behind the camera or far outside the view. */
export function projectDirection(
  direction: Direction,
  axes: CameraAxes,
  viewport: Viewport,
): Point | null {
  'worklet';
  const depth = getDotProduct(direction, axes.forward);
  if (depth < MIN_FORWARD_COMPONENT) return null;
  const scale = viewport.focalLength / depth;
  return {
    x: viewport.width / 2 + scale * getDotProduct(direction, axes.right),
    y: viewport.height / 2 - scale * getDotProduct(direction, axes.up),
  };
}

/**
 * Returns SVG path data for `polylines`, whose vertices must be under 10° apart. A dropped vertex
 * ends the subpath, so nothing behind the camera is mirrored or joined across the view.
 */
export function projectPolylines(
  polylines: Direction[][],
  axes: CameraAxes,
  viewport: Viewport,
): string {
  'worklet';
  let pathData = '';
  for (const polyline of polylines) {
    let command = 'M';
    for (const direction of polyline) {
      const point = projectDirection(direction, axes, viewport);
      if (point)
        pathData += `${command}${Math.round(point.x * 2) / 2} ${Math.round(point.y * 2) / 2}`;
      command = point ? 'L' : 'M';
    }
  }
  return pathData;
}

export function getAngleFromAxisDeg(direction: Direction, axes: CameraAxes): number {
  return Math.acos(clampNumber(getDotProduct(direction, axes.forward), -1, 1)) / RADIANS_PER_DEGREE;
}

/** Returns the on-screen direction of the zenith as seen from `direction`, clockwise from up. */
export function getZenithAngleRad(direction: Direction, axes: CameraAxes): number {
  'worklet';
  const [east, north, up] = direction;
  const towardZenith: Direction = [-up * east, -up * north, 1 - up * up];
  return Math.atan2(getDotProduct(towardZenith, axes.right), getDotProduct(towardZenith, axes.up));
}

/**
 * Returns the arrow that points the shortest way to `direction`, on the edge of `arrowBounds`.
 * Returns null while the direction is inside `visibleArea`.
 */
export function getEdgeArrow(
  direction: Direction,
  axes: CameraAxes,
  viewport: Viewport,
  visibleArea: Rect,
  arrowBounds: Rect,
) {
  'worklet';
  const point = projectDirection(direction, axes, viewport);
  const { left, top, right, bottom } = visibleArea;
  if (point && point.x >= left && point.x <= right && point.y >= top && point.y <= bottom)
    return null;

  const angleRad = Math.atan2(
    getDotProduct(direction, axes.right),
    getDotProduct(direction, axes.up),
  );
  const halfWidth = (arrowBounds.right - arrowBounds.left) / 2;
  const halfHeight = Math.max(1, (arrowBounds.bottom - arrowBounds.top) / 2);
  const distance =
    1 /
    Math.max(Math.abs(Math.sin(angleRad)) / halfWidth, Math.abs(Math.cos(angleRad)) / halfHeight);
  return {
    x: arrowBounds.left + halfWidth + distance * Math.sin(angleRad),
    y: arrowBounds.top + halfHeight - distance * Math.cos(angleRad),
    angleRad,
  };
}
