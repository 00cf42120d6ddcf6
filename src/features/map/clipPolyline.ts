import { bboxClip } from '@turf/bbox-clip';
import type { LineString, MultiLineString } from 'geojson';
import type { Point, Rect } from '../../math/plane';

/** Returns the parts of `points` that lie inside `rect`, in their original order. */
export function clipPolyline(points: Point[], { left, top, right, bottom }: Rect): Point[][] {
  const line: LineString = { type: 'LineString', coordinates: points.map(({ x, y }) => [x, y]) };
  const geometry = bboxClip(line, [left, top, right, bottom]).geometry as
    LineString | MultiLineString;
  const parts = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
  return parts.map((part) => part.map(([x = 0, y = 0]) => ({ x, y })));
}
