import { createSequence } from '../../math/numbers';
import { getDirectionDeg, getDistance, getPolarPoint, type Point } from '../../math/plane';
import { getHorizonEvents, isInMoonPass, type MoonPass } from '../astronomy';
import type { MoonDay } from '../moon/moonDay';
import { formatHour, type TimeFormat } from '../time/timeFormat';
import type { DialGeometry } from './dialGeometry';

export type DialTone = 'pass' | 'otherPass' | 'below';

/** Circular bounds stay disjoint at every rotation of the dial. */
export type Circle = Point & { radius: number };
export type DialLabel = Circle & { id: string; text: string; tone: DialTone | 'scale' };

export const ALTITUDE_RINGS_DEG = [30, 60];
export const HOUR_DOT_RADIUS = 3;
const EVENT_MARKER_RADIUS = 10;

const ORIGIN = { x: 0, y: 0 };
const PATH_HALF_WIDTH = 1.5;
const LABEL_GAP = 1.5;

export function doCirclesOverlap(first: Circle, second: Circle): boolean {
  return getDistance(first, second) < first.radius + second.radius;
}

function getLabelRadius(text: string): number {
  return text.length > 2 ? 11 : 8;
}

/** Lower values are placed first, so a tight path keeps every sixth, then every second hour. */
function getHourPriority(localHour: number): number {
  return [6, 2, 1].findIndex((interval) => localHour % interval === 0);
}

function getCentroid(points: Point[]): Point {
  return {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
}

/** Positions everything on the dial that does not move with the selected time. */
export function layOutDial(
  day: MoonDay,
  pass: MoonPass,
  geometry: DialGeometry,
  timeFormat: TimeFormat,
) {
  const getTone = (isUp: boolean, timeMs: number): DialTone => {
    if (!isUp) return 'below';
    return isInMoonPass(pass, timeMs) ? 'pass' : 'otherPass';
  };
  const segments = day.segments.map(({ isUp, startMs, points }) => ({
    startMs,
    tone: getTone(isUp, startMs),
    points: geometry.projectSegment(points),
  }));
  const dots = day.path.hourPoints.map((point) => ({
    ...geometry.projectDirection(point),
    radius: HOUR_DOT_RADIUS,
    timeMs: point.timeMs,
    localHour: point.localHour,
    tone: getTone(point.isUp, point.timeMs),
  }));
  const markers = getHorizonEvents(day.path).map((event) => ({
    ...geometry.projectDirection(event),
    radius: EVENT_MARKER_RADIUS,
    timeMs: event.timeMs,
    event,
    tone: getTone(true, event.timeMs),
  }));

  const pathPoints = segments.flatMap((segment) => segment.points);
  const obstacles: Circle[] = [
    ...markers,
    ...dots,
    ...pathPoints.map(({ x, y }) => ({ x, y, radius: PATH_HALF_WIDTH })),
  ];
  const labels: DialLabel[] = [];

  function addLabel(label: Omit<DialLabel, keyof Circle>, candidates: Point[]) {
    const radius = getLabelRadius(label.text);
    const bounds = candidates
      .map(({ x, y }) => ({ x, y, radius }))
      .find(
        (circle) =>
          getDistance(circle, ORIGIN) + radius <= geometry.bezelRadius + LABEL_GAP &&
          !obstacles.some((obstacle) => doCirclesOverlap(circle, obstacle)),
      );
    if (!bounds) return;
    labels.push({ ...label, ...bounds });
    obstacles.unshift(bounds);
  }

  const centroid = getCentroid(dots);
  const labelledDots = dots
    .filter((dot) => !geometry.isSmall || dot.localHour % 2 === 0)
    .filter((dot) => !markers.some((marker) => getDistance(dot, marker) < marker.radius))
    .sort((first, second) => getHourPriority(first.localHour) - getHourPriority(second.localHour));
  for (const dot of labelledDots) {
    const text = formatHour(dot.localHour, timeFormat);
    const offset = HOUR_DOT_RADIUS + LABEL_GAP + getLabelRadius(text);
    const index = dots.indexOf(dot);
    const tangentDeg = getDirectionDeg(dots[index - 1] ?? dot, dots[index + 1] ?? dot);
    const sides = [90, -90].map((turnDeg) => getPolarPoint(tangentDeg + turnDeg, offset, dot));
    // The outer side of the loop has more room, and one consistent side reads as a scale.
    sides.sort((first, second) => getDistance(second, centroid) - getDistance(first, centroid));
    addLabel({ id: `hour-${dot.timeMs}`, text, tone: dot.tone }, sides);
  }

  // The middle of the path's loop is the emptiest part of the sky.
  const centroidSideDeg = Math.round(getDirectionDeg(ORIGIN, centroid) / 180) * 180;
  for (const altitudeDeg of ALTITUDE_RINGS_DEG) {
    addLabel(
      { id: `altitude-${altitudeDeg}`, text: `${altitudeDeg}°`, tone: 'scale' },
      createSequence(0, 315, 45).map((turnDeg) =>
        getPolarPoint(centroidSideDeg + turnDeg, geometry.getRadius(altitudeDeg)),
      ),
    );
  }

  return { segments, dots, markers, labels };
}

export type DialLayout = ReturnType<typeof layOutDial>;

const MAX_TAP_DISTANCE = 28;

/** Returns the time of the marker under `point`, or else of the nearest dot or marker in reach. */
export function findTappedTimeMs({ markers, dots }: DialLayout, point: Point): number | null {
  const coveringMarkers = markers.filter((marker) => getDistance(marker, point) <= marker.radius);
  const [nearest] = (coveringMarkers.length > 0 ? coveringMarkers : [...markers, ...dots])
    .filter((target) => getDistance(target, point) <= MAX_TAP_DISTANCE)
    .sort((first, second) => getDistance(first, point) - getDistance(second, point));
  return nearest?.timeMs ?? null;
}
