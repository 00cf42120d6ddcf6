import type { MoonlightRating, Night, NoDarkSkyReason, TimeRange } from '../astronomy';
import type { DisplayFormat } from '../settings/displayFormat';

const MOONLIGHT_TITLES: Record<MoonlightRating, string> = {
  none: 'No moonlight',
  faint: 'Faint moonlight',
  moderate: 'Soft moonlight',
  bright: 'Bright moonlight',
};

const MOONLIGHT_ADVICE: Record<MoonlightRating, string> = {
  none: 'The moon stays down after dusk. Good for stars; bring a light.',
  faint: 'Too little to see by, even with the moon at its highest. Bring a light.',
  moderate: 'Enough to make out open ground while the moon is high.',
  bright: 'Casts shadows and lights the landscape while the moon is high.',
};

const NO_DARK_SKY_REASONS: Record<NoDarkSkyReason, string> = {
  sunUp: 'sun up all night',
  twilight: 'twilight all night',
  moonUp: 'moon up all night',
};

function formatRanges(ranges: TimeRange[], { formatTime }: DisplayFormat): string {
  return ranges
    .map(({ startMs, endMs }) => `${formatTime(startMs)}–${formatTime(endMs)}`)
    .join(', ');
}

function isWholeNight([range]: TimeRange[], night: Night): boolean {
  return range?.startMs === night.range.startMs && range.endMs === night.range.endMs;
}

export function describeNight(night: Night, format: DisplayFormat) {
  const { moonlight, noDarkSkyReason, moonUpRanges, darkSkyRanges } = night;
  const isSunUp = noDarkSkyReason === 'sunUp';
  const formatNightRanges = (ranges: TimeRange[]) =>
    isWholeNight(ranges, night) ? 'all night' : formatRanges(ranges, format);
  const formatSunEvent = (timeMs: number | null) => {
    if (timeMs !== null) return format.formatTimeWithDay(timeMs);
    return isSunUp ? 'sun stays up' : 'sun stays down';
  };
  const brightSkyTitle = isSunUp ? 'Midnight sun' : 'Bright twilight';
  const darkSky = noDarkSkyReason
    ? NO_DARK_SKY_REASONS[noDarkSkyReason]
    : formatNightRanges(darkSkyRanges);

  return {
    title: moonlight ? MOONLIGHT_TITLES[moonlight] : brightSkyTitle,
    advice: moonlight ? MOONLIGHT_ADVICE[moonlight] : 'The sky stays brighter than any moonlight.',
    summary: noDarkSkyReason ? `No dark sky: ${darkSky}` : `Dark sky ${darkSky}`,
    sunset: formatSunEvent(night.sunsetMs),
    sunrise: formatSunEvent(night.sunriseMs),
    moonUp: moonUpRanges.length > 0 ? formatNightRanges(moonUpRanges) : 'down all night',
    darkSky: noDarkSkyReason ? `none, ${darkSky}` : darkSky,
  };
}
