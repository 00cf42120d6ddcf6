export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Wraps `angleDeg` into [0, 360). */
export function normalizeDegrees(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Wraps `angleDeg` into [-180, 180). */
export function normalizeSignedDegrees(angleDeg: number): number {
  return angleDeg >= -180 && angleDeg < 180 ? angleDeg : normalizeDegrees(angleDeg + 180) - 180;
}

/** Returns the shortest rotation from `fromDeg` to `toDeg`; clockwise is positive. */
export function getAngleDifference(fromDeg: number, toDeg: number): number {
  return normalizeSignedDegrees(toDeg - fromDeg);
}
