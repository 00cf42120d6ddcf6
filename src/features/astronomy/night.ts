import { RADIANS_PER_DEGREE } from '../../math/angles';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../math/durations';
import { createSequence, getConsecutivePairs } from '../../math/numbers';
import { findPositiveRanges } from './crossings';
import { getMoonVector } from './ephemeris';
import { getHorizonClearance } from './horizon';
import { createMoonLocator } from './moonPosition';
import { createLocalEphemeris } from './topocentric';
import { findRangesDarkerThan, findSolarNoons } from './twilight';
import type { MoonPosition, Observer, TimeRange } from './types';

export type MoonlightRating = 'none' | 'faint' | 'moderate' | 'bright';
export type NoDarkSkyReason = 'sunUp' | 'twilight' | 'moonUp';

export type Night = {
  /** Sunset to sunrise. Solar noon replaces either bound where that event does not occur. */
  range: TimeRange;
  sunsetMs: number | null;
  sunriseMs: number | null;
  moonUpRanges: TimeRange[];
  /** The sun is below -18° and the moon is down. */
  darkSkyRanges: TimeRange[];
  noDarkSkyReason: NoDarkSkyReason | null;
  /** Rates the brightest moonlight after civil twilight; null where civil twilight does not end. */
  moonlight: MoonlightRating | null;
};

const MOONLIGHT_SAMPLE_INTERVAL_MS = 20 * MINUTE_MS;
// Thresholds are fractions of the ground illuminance of a full moon at the zenith.
const BRIGHT_MOONLIGHT_FRACTION = 0.12;
const MODERATE_MOONLIGHT_FRACTION = 0.025;

/** Allen's lunar phase law, multiplied by the sine of the altitude for level ground. */
function getRelativeIlluminance({ phaseAngleDeg, altitudeDeg }: MoonPosition): number {
  const angleFromFullDeg = 180 - phaseAngleDeg;
  const magnitudeLoss = 0.026 * angleFromFullDeg + 4e-9 * angleFromFullDeg ** 4;
  return 10 ** (-0.4 * magnitudeLoss) * Math.sin(altitudeDeg * RADIANS_PER_DEGREE);
}

function rateMoonlight(moonUpRanges: TimeRange[], observer: Observer): MoonlightRating {
  if (moonUpRanges.length === 0) return 'none';
  const samples = moonUpRanges.flatMap((range) =>
    [...createSequence(range.startMs, range.endMs, MOONLIGHT_SAMPLE_INTERVAL_MS), range.endMs].map(
      createMoonLocator(range, observer),
    ),
  );
  const peakIlluminance = Math.max(...samples.map(getRelativeIlluminance));
  if (peakIlluminance >= BRIGHT_MOONLIGHT_FRACTION) return 'bright';
  return peakIlluminance >= MODERATE_MOONLIGHT_FRACTION ? 'moderate' : 'faint';
}

function intersectRanges(firstRanges: TimeRange[], secondRanges: TimeRange[]): TimeRange[] {
  return firstRanges
    .flatMap((first) =>
      secondRanges.map((second) => ({
        startMs: Math.max(first.startMs, second.startMs),
        endMs: Math.min(first.endMs, second.endMs),
      })),
    )
    .filter(({ startMs, endMs }) => startMs < endMs);
}

/** A night's time span, which is cheap to compute and selects the night to evaluate. */
type NightBounds = Pick<Night, 'range' | 'sunsetMs' | 'sunriseMs'> & { isSunUp: boolean };

/** Returns one entry per solar day, in time order, covering every instant of `range`. */
export function findNightBounds(range: TimeRange, observer: Observer): NightBounds[] {
  const marginMs = DAY_MS + HOUR_MS;
  const noons = findSolarNoons(
    { startMs: range.startMs - marginMs, endMs: range.endMs + 2 * marginMs },
    observer,
  );
  return getConsecutivePairs(noons).map(([startMs, endMs]) => {
    const [sunDownRange] = findRangesDarkerThan('day', { startMs, endMs }, observer);
    const nightRange = sunDownRange ?? { startMs, endMs };
    return {
      range: nightRange,
      sunsetMs: nightRange.startMs > startMs ? nightRange.startMs : null,
      sunriseMs: nightRange.endMs < endMs ? nightRange.endMs : null,
      isSunUp: !sunDownRange,
    };
  });
}

/** Returns the night in progress at `timeMs`, or the next night during daytime. */
export function selectNightBounds(nights: NightBounds[], timeMs: number): NightBounds {
  const night = nights.find(({ range }) => range.endMs > timeMs);
  if (!night) throw new RangeError(`timeMs must precede the end of nights, got ${timeMs}`);
  return night;
}

export function evaluateNight({ isSunUp, ...bounds }: NightBounds, observer: Observer): Night {
  const { range } = bounds;
  const locateMoon = createLocalEphemeris(getMoonVector, observer);
  const getClearance = (timeMs: number) => getHorizonClearance(locateMoon(timeMs));
  const moonUpRanges = findPositiveRanges(getClearance, range);
  const moonDownRanges = findPositiveRanges((timeMs) => -getClearance(timeMs), range);
  const duskToDawn = findRangesDarkerThan('civil', range, observer);
  const astronomicalNight = findRangesDarkerThan('astronomical', range, observer);
  const darkSkyRanges = intersectRanges(astronomicalNight, moonDownRanges);

  let noDarkSkyReason: NoDarkSkyReason | null = null;
  if (isSunUp) noDarkSkyReason = 'sunUp';
  else if (astronomicalNight.length === 0) noDarkSkyReason = 'twilight';
  else if (darkSkyRanges.length === 0) noDarkSkyReason = 'moonUp';

  const moonlight =
    duskToDawn.length > 0
      ? rateMoonlight(intersectRanges(duskToDawn, moonUpRanges), observer)
      : null;
  return { ...bounds, moonUpRanges, darkSkyRanges, noDarkSkyReason, moonlight };
}
