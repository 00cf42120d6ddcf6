import { normalizeDegrees } from '../../math/angles';
import type { SkyPoint } from '../astronomy';
import type { Settings } from './settingsStore';

export type BearingFormat = Pick<Settings, 'angleUnit' | 'northRef'> & {
  /** True azimuth of the displayed north: 0 for true north, the declination for magnetic north. */
  northOffsetDeg: number;
};

const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

export function getCompassPoint(bearingDeg: number): string {
  return COMPASS_POINTS[Math.round(normalizeDegrees(bearingDeg) / 22.5) % 16] as string;
}

/** Formats a signed angle with a typographic minus, and never as "−0°". */
export function formatDegrees(angleDeg: number, fractionDigits = 0): string {
  const magnitude = Math.abs(angleDeg).toFixed(fractionDigits);
  return `${angleDeg < 0 && Number(magnitude) > 0 ? '−' : ''}${magnitude}°`;
}

/** Formats as "227.5°" or "SW", never as "360°", and without naming the north reference. */
export function formatBearingValue(azimuthDeg: number, format: BearingFormat, fractionDigits = 0) {
  const bearingDeg = normalizeDegrees(azimuthDeg - format.northOffsetDeg);
  if (format.angleUnit === 'points') return getCompassPoint(bearingDeg);
  return formatDegrees(Number(bearingDeg.toFixed(fractionDigits)) % 360, fractionDigits);
}

export function getNorthSuffix({ northRef }: BearingFormat): string {
  return northRef === 'magnetic' ? ' mag' : '';
}

/** Formats as "228° SW" or "SW", followed by "mag" for a magnetic bearing. */
export function formatBearing(azimuthDeg: number, format: BearingFormat): string {
  const point = getCompassPoint(azimuthDeg - format.northOffsetDeg);
  const degrees = format.angleUnit === 'deg' ? `${formatBearingValue(azimuthDeg, format)} ` : '';
  return `${degrees}${point}${getNorthSuffix(format)}`;
}

/** Formats as "227.5°" or "SW", followed by "mag" for a magnetic bearing. */
export function formatPreciseBearing(azimuthDeg: number, format: BearingFormat): string {
  return formatBearingValue(azimuthDeg, format, 1) + getNorthSuffix(format);
}

/** Formats as "55° up" or "12° below"; an altitude that rounds to zero has no direction. */
export function formatHeight(altitudeDeg: number, fractionDigits = 0): string {
  const magnitude = formatDegrees(Math.abs(altitudeDeg), fractionDigits);
  if (parseFloat(magnitude) === 0) return 'on the horizon';
  return `${magnitude} ${altitudeDeg > 0 ? 'up' : 'below'}`;
}

/** Formats as "228° SW, 55° up". */
export function formatSkyPoint(
  { azimuthDeg, altitudeDeg }: SkyPoint,
  format: BearingFormat,
): string {
  return `${formatBearing(azimuthDeg, format)}, ${formatHeight(altitudeDeg)}`;
}
