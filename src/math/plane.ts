import { RADIANS_PER_DEGREE } from './angles';

// Screen coordinates in points: x increases rightward and y downward.

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Rect = { left: number; top: number; right: number; bottom: number };

/** Returns the point at `radius` from `origin`, at `angleDeg` clockwise from straight up. */
export function getPolarPoint(angleDeg: number, radius: number, origin: Point = { x: 0, y: 0 }) {
  const angleRad = angleDeg * RADIANS_PER_DEGREE;
  return { x: origin.x + radius * Math.sin(angleRad), y: origin.y - radius * Math.cos(angleRad) };
}

/** Returns the direction from `from` to `to`, clockwise from straight up. */
export function getDirectionDeg(from: Point, to: Point): number {
  return Math.atan2(to.x - from.x, from.y - to.y) / RADIANS_PER_DEGREE;
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function createCenteredRect({ x, y }: Point, { width, height }: Size): Rect {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function doRectsOverlap(first: Rect, second: Rect): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** Returns SVG path data for a polyline through `points`. */
export function toPathData(points: Point[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}
