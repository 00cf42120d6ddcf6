import type { GpsStatus } from './gpsStore';
import { formatCoordinates, type GpsFix } from './location';

const STATUS_TEXTS: Record<GpsStatus, string> = {
  checking: 'Finding your position…',
  locating: 'Finding your position…',
  undetermined: 'Tap to allow location access',
  denied: 'Location access is off. Tap to allow it.',
  blocked: 'Location access is off. Tap to open Settings.',
  servicesOff: 'Location services are off on this phone',
  failed: 'No GPS signal. Tap to try again.',
  ready: '',
};

export function describeGps(status: GpsStatus, fix: GpsFix | null): string {
  const position = fix && `${formatCoordinates(fix)} · ±${Math.round(fix.accuracyM)}\u00a0m`;
  return [position, STATUS_TEXTS[status]].filter(Boolean).join('\n');
}

/** True when a fix on screen is an old one that cannot currently be refreshed. */
export function isFixOutdated(status: GpsStatus): boolean {
  return status === 'failed' || status === 'servicesOff' || status === 'undetermined';
}
