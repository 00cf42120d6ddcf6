import { getAngleDifference } from '../../math/angles';
import { createSequence, getConsecutivePairs } from '../../math/numbers';
import { getPolarPoint, type Point } from '../../math/plane';
import type { SkyPoint } from '../astronomy';

type SkyDirection = Pick<SkyPoint, 'azimuthDeg' | 'altitudeDeg'>;

const HORIZON_RADIUS_FRACTION = 0.62;
const BEZEL_WIDTH = 26;
const SMALL_BEZEL_WIDTH = 22;
const MAX_SMALL_SIZE = 300;
const NADIR_MARGIN = 3;
/** Near the nadir the azimuth changes quickly, and a straight chord would cross the sky disc. */
const MAX_AZIMUTH_STEP_DEG = 4;

/** Points are relative to the dial's centre, with the displayed north at the top. */
export function createDialGeometry(size: number, northOffsetDeg: number) {
  const outerRadius = size / 2;
  const isSmall = size < MAX_SMALL_SIZE;
  const bezelRadius = outerRadius - (isSmall ? SMALL_BEZEL_WIDTH : BEZEL_WIDTH);
  const horizonRadius = outerRadius * HORIZON_RADIUS_FRACTION;

  function getRadius(altitudeDeg: number): number {
    const bandWidth = altitudeDeg >= 0 ? horizonRadius : bezelRadius - NADIR_MARGIN - horizonRadius;
    return horizonRadius - (bandWidth * altitudeDeg) / 90;
  }

  function projectDirection({ azimuthDeg, altitudeDeg }: SkyDirection): Point {
    return getPolarPoint(azimuthDeg - northOffsetDeg, getRadius(altitudeDeg));
  }

  function projectSegment(directions: SkyDirection[]): Point[] {
    const interpolated = getConsecutivePairs(directions).flatMap(([from, to]) => {
      const sweepDeg = getAngleDifference(from.azimuthDeg, to.azimuthDeg);
      const stepCount =
        from.altitudeDeg < 0 ? Math.ceil(Math.abs(sweepDeg) / MAX_AZIMUTH_STEP_DEG) : 1;
      return createSequence(1, stepCount).map((step) => ({
        azimuthDeg: from.azimuthDeg + (sweepDeg * step) / stepCount,
        altitudeDeg: from.altitudeDeg + ((to.altitudeDeg - from.altitudeDeg) * step) / stepCount,
      }));
    });
    return [...directions.slice(0, 1), ...interpolated].map(projectDirection);
  }

  return {
    size,
    isSmall,
    outerRadius,
    bezelRadius,
    horizonRadius,
    getRadius,
    projectDirection,
    projectSegment,
  };
}

export type DialGeometry = ReturnType<typeof createDialGeometry>;
