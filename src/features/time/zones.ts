import { DateTime, IANAZone } from 'luxon';
import { DAY_MS, MINUTE_MS } from '../../math/durations';
import { memoizeByKey } from '../../math/memoize';

/** Present-day equivalents of zone names that the time zone data of older phones lacks. */
const EQUIVALENT_ZONES: Record<string, string> = {
  'Europe/Kyiv': 'Europe/Kiev',
  'America/Nuuk': 'America/Godthab',
  'Pacific/Kanton': 'Pacific/Enderbury',
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
};

/** No zone changes its offset and reverts it within an interval of this length. */
const OFFSET_INTERVAL_MS = 3 * DAY_MS;
const OFFSET_CACHE_SIZE = 128;
const ZONE_CACHE_SIZE = 512;

/** Caches offsets, because each IANAZone lookup is a native Intl call on Hermes. */
class CachedZone extends IANAZone {
  private readonly getBoundaryOffset = memoizeByKey(
    (intervalIndex: number) => this.getUncachedOffset(intervalIndex * OFFSET_INTERVAL_MS),
    OFFSET_CACHE_SIZE,
  );

  override offset(timeMs: number): number {
    const intervalIndex = Math.floor(timeMs / OFFSET_INTERVAL_MS);
    const offset = this.getBoundaryOffset(intervalIndex);
    return offset === this.getBoundaryOffset(intervalIndex + 1)
      ? offset
      : this.getUncachedOffset(timeMs);
  }

  private getUncachedOffset(timeMs: number): number {
    return super.offset(timeMs);
  }
}

const loadZone = memoizeByKey((timeZone: string) => {
  const zone = new CachedZone(timeZone);
  return zone.isValid ? zone : new CachedZone(EQUIVALENT_ZONES[timeZone] ?? timeZone);
}, ZONE_CACHE_SIZE);

export function isKnownZone(timeZone: string): boolean {
  return loadZone(timeZone).isValid;
}

export function getZone(timeZone: string): IANAZone {
  const zone = loadZone(timeZone);
  if (!zone.isValid) throw new RangeError(`timeZone must be a known IANA zone, got ${timeZone}`);
  return zone;
}

export function getUtcOffsetMs(timeMs: number, timeZone: string): number {
  return Math.round(getZone(timeZone).offset(timeMs) * MINUTE_MS);
}

/** With the en-US locale, `toFormat` uses luxon's own name tables and makes no Intl call. */
export function toZonedTime(timeMs: number, timeZone: string): DateTime {
  return DateTime.fromMillis(timeMs, { zone: getZone(timeZone), locale: 'en-US' });
}
