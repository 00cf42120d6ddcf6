import { MAP_LABEL_PADDING, MAP_LABEL_STYLES } from '../../config/mapStyle';
import { typography } from '../../config/theme';
import { clampNumber, getConsecutivePairs } from '../../math/numbers';
import {
  createCenteredRect,
  doRectsOverlap,
  getDistance,
  type Point,
  type Rect,
  type Size,
} from '../../math/plane';
import { clipPolyline } from './clipPolyline';
import type { Projection } from './mercator';
import type { Ray } from './rays';

export type PlacedLabel = { ray: Ray; point: Point; rect: Rect };

export const MAP_MOON_SIZE = 32;

/** Mean advance of a label's characters, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.57;
const LABEL_MARGIN = 3;
const CANDIDATE_SPACING = 8;
const PREFERRED_LABEL_DISTANCE = 150;
const MOON_DISTANCES = [205, 245, 105, 70];
/** Covering the location, the moon or a rise or set label counts as this many covered hour labels. */
const ESSENTIAL_COVER_COST = 10;
const DETACHED_LABEL_COST = 1.5;
const ORIGIN_CLEARANCE = { width: 40, height: 36 };
const MOON_BOX = { width: MAP_MOON_SIZE, height: MAP_MOON_SIZE };

function getLabelSize({ kind, text, detail }: Ray): Size {
  const { fontSize, lineHeight } = typography[MAP_LABEL_STYLES[kind].variant];
  const textWidth = `${text} ${detail}`.length * fontSize * CHARACTER_WIDTH_EM;
  return {
    width: textWidth + 2 * MAP_LABEL_PADDING.horizontal + LABEL_MARGIN,
    height: lineHeight + 2 * MAP_LABEL_PADDING.vertical + LABEL_MARGIN,
  };
}

/** Returns the centres at which a box of `size` lies inside `area`. */
function insetRect(area: Rect, { width, height }: Size): Rect {
  return {
    left: area.left + width / 2,
    top: area.top + height / 2,
    right: area.right - width / 2,
    bottom: area.bottom - height / 2,
  };
}

type Candidate = Point & { distance: number };

/** Lists points along the ray's first part inside `rect`, with their distance along that part. */
function listCandidates(ray: Ray, projection: Projection, rect: Rect): Candidate[] {
  const [visiblePart = []] = clipPolyline(ray.positions.map(projection.toPoint), rect);
  const candidates: Candidate[] = [];
  let segmentStart = 0;
  let distance = 0;
  for (const [from, to] of getConsecutivePairs(visiblePart)) {
    const length = getDistance(from, to);
    for (; distance < segmentStart + length; distance += CANDIDATE_SPACING) {
      const fraction = (distance - segmentStart) / length;
      candidates.push({
        x: from.x + (to.x - from.x) * fraction,
        y: from.y + (to.y - from.y) * fraction,
        distance,
      });
    }
    segmentStart += length;
  }
  return candidates;
}

function sortByDistance(candidates: Candidate[], preferredDistance: number): Candidate[] {
  const getError = ({ distance }: Candidate) => Math.abs(distance - preferredDistance);
  return [...candidates].sort((first, second) => getError(first) - getError(second));
}

/** Puts each label on its ray inside `area`. A label is omitted where it has no free position. */
export function layOutDayLabels(
  rays: Ray[],
  origin: Point,
  projection: Projection,
  area: Rect,
): PlacedLabel[] {
  const labels: PlacedLabel[] = [];
  const obstacles = [createCenteredRect(origin, ORIGIN_CLEARANCE)];
  for (const ray of rays.filter(({ text }) => text !== '')) {
    const size = getLabelSize(ray);
    const candidates = listCandidates(ray, projection, insetRect(area, size));
    const point = sortByDistance(candidates, PREFERRED_LABEL_DISTANCE).find((candidate) => {
      const rect = createCenteredRect(candidate, size);
      return !obstacles.some((obstacle) => doRectsOverlap(rect, obstacle));
    });
    if (!point) continue;
    const rect = createCenteredRect(point, size);
    labels.push({ ray, point, rect });
    obstacles.push(rect);
  }
  return labels;
}

export function findCoveredLabels(labels: PlacedLabel[], rects: Rect[]): PlacedLabel[] {
  return labels.filter((label) => rects.some((rect) => doRectsOverlap(label.rect, rect)));
}

/**
 * Puts the moon on the selected ray and its label near it, where they cover the fewest
 * `dayLabels`. Returns null when the ray is outside `area`.
 */
export function layOutSelection(
  ray: Ray,
  dayLabels: PlacedLabel[],
  origin: Point,
  projection: Projection,
  area: Rect,
) {
  const size = getLabelSize(ray);
  const bounds = insetRect(area, size);
  const verticalOffset = (MAP_MOON_SIZE + size.height) / 2 + LABEL_MARGIN;
  const originRect = createCenteredRect(origin, ORIGIN_CLEARANCE);
  const candidates = listCandidates(ray, projection, insetRect(area, MOON_BOX));

  const moonPoints = MOON_DISTANCES.flatMap((distance) =>
    sortByDistance(candidates, distance).slice(0, 1),
  );
  // On a small screen the only free space may be beside the location, opposite the rays.
  const placements = [
    ...moonPoints.map((moonPoint) => ({ moonPoint, anchor: moonPoint, baseCost: 0 })),
    ...moonPoints.map((moonPoint) => ({
      moonPoint,
      anchor: origin,
      baseCost: DETACHED_LABEL_COST,
    })),
  ];

  const layouts = placements
    .flatMap((placement) =>
      [verticalOffset, -verticalOffset].map((offset) => ({
        ...placement,
        y: placement.anchor.y + offset,
      })),
    )
    .filter(({ y }) => y >= bounds.top && y <= bounds.bottom)
    .map(({ moonPoint, anchor, baseCost, y }) => {
      const point = { x: clampNumber(anchor.x, bounds.left, bounds.right), y };
      const label = { ray, point, rect: createCenteredRect(point, size) };
      const moonRect = createCenteredRect(moonPoint, MOON_BOX);
      const coveredLabels = findCoveredLabels(dayLabels, [label.rect, moonRect]);
      const essentialCount =
        coveredLabels.filter((covered) => covered.ray.kind === 'event').length +
        [originRect, moonRect].filter((rect) => doRectsOverlap(label.rect, rect)).length;
      const cost = baseCost + coveredLabels.length + essentialCount * ESSENTIAL_COVER_COST;
      return { moonPoint, label, coveredLabels, cost };
    });
  return layouts.sort((first, second) => first.cost - second.cost)[0] ?? null;
}
