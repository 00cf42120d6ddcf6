import { acceptValue, type ParseResult, rejectInput } from '../../math/parseResult';
import { MAX_ELEVATION_M, MIN_ELEVATION_M } from '../astronomy';
import { type Coordinates, MAX_INPUT_LENGTH } from './location';

const AXES = {
  lat: {
    name: 'latitude',
    limitDeg: 90,
    positive: 'N',
    negative: 'S',
    example: '51.5 or 51° 30′ N',
  },
  lon: {
    name: 'longitude',
    limitDeg: 180,
    positive: 'E',
    negative: 'W',
    example: '−0.12 or 0° 7′ W',
  },
};

const NUMBER = String.raw`(\d+(?:[.,]\d*)?|[.,]\d+)`;
const NUMBER_PATTERN = new RegExp(NUMBER, 'g');
const MAGNITUDE_PATTERN = new RegExp(
  `^${NUMBER}(?: ?°|(?: ?° ?|[ :-])${NUMBER}(?: ?'|(?: ?' ?|[ :-])${NUMBER}(?: ?")?)?)?$`,
);
const AFFIX_PATTERN = /^([NSEW]?) ?([+-]?) ?(.*?) ?([NSEW]?)$/;

/** Punctuation, a space, or the position between a hemisphere letter and a number. */
const PAIR_SEPARATOR_PATTERN = / ?[,;/] ?| |(?<=[NSEW])(?=\d)|(?<=[\d°'"])(?=[NSEW]\d)/g;

/** Maps typographic variants to the ASCII forms that the patterns use. */
function normalizeText(text: string): string {
  return text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`ʹ]/g, "'")
    .replace(/[″”“ʺ]|''/g, '"')
    .normalize('NFKC')
    .replace(/[−‐-―]/g, '-')
    .toUpperCase()
    .replace(/DEG(REES?)?/g, '°')
    .replace(/NORTH|SOUTH|EAST|WEST/g, (word) => word.charAt(0))
    .replace(/\s+/g, ' ')
    .trim();
}

function toNumber(digits: string): number {
  return Number(digits.replace(',', '.'));
}

/** Parses decimal degrees or degrees, minutes and seconds, with a sign or a hemisphere letter. */
export function parseCoordinate(text: string, axis: 'lat' | 'lon'): ParseResult<number> {
  const { name, limitDeg, positive, negative, example } = AXES[axis];
  if (text.length > MAX_INPUT_LENGTH) {
    return rejectInput(`Use at most ${MAX_INPUT_LENGTH} characters.`);
  }
  const normalized = normalizeText(text);
  if (normalized === '') return rejectInput(`Enter a ${name}.`);

  const [, prefix = '', sign, magnitude = '', suffix = ''] = AFFIX_PATTERN.exec(normalized) ?? [];
  const match = MAGNITUDE_PATTERN.exec(magnitude);
  if (!match || magnitude.endsWith(',')) {
    const [unexpected] = /[^\d.,°'" :+-]+/.exec(magnitude + suffix) ?? [];
    const cause = unexpected ? `Remove “${unexpected.toLowerCase()}”.` : `That isn’t one number.`;
    return rejectInput(`${cause} Write a ${name} like ${example}.`);
  }

  const letter = prefix + suffix;
  if (letter.length > 1) return rejectInput(`Use one letter only, ${positive} or ${negative}.`);
  if (letter !== '' && letter !== positive && letter !== negative) {
    return rejectInput(`A ${name} takes ${positive} or ${negative}, not ${letter}.`);
  }
  if ((sign === '-' && letter === positive) || (sign === '+' && letter === negative)) {
    return rejectInput(`The sign and the ${letter} disagree. Remove one of them.`);
  }

  const components = match.slice(1).filter((component) => component !== undefined);
  if (components.slice(0, -1).some((component) => /[.,]/.test(component))) {
    return rejectInput('Only the last number can have decimals.');
  }
  const [degrees = 0, minutes = 0, seconds = 0] = components.map(toNumber);
  if (minutes >= 60 || seconds >= 60) return rejectInput('Minutes and seconds must be below 60.');

  const valueDeg = degrees + minutes / 60 + seconds / 3600;
  if (valueDeg > limitDeg) {
    return rejectInput(`A ${name} must be between −${limitDeg} and ${limitDeg}.`);
  }
  const isNegative = valueDeg > 0 && (sign === '-' || letter === negative);
  return acceptValue(isNegative ? -valueDeg : valueDeg);
}

function parseInEitherOrder(first: string, second: string): Coordinates | null {
  // Only hemisphere letters can show that the longitude comes first.
  const [latText, lonText] = /[EW]/.test(first) ? [second, first] : [first, second];
  const lat = parseCoordinate(latText, 'lat');
  const lon = parseCoordinate(lonText, 'lon');
  return lat.ok && lon.ok ? { lat: lat.value, lon: lon.value } : null;
}

/** Returns null unless `text` is exactly one pair, and cannot be read as a single coordinate. */
export function parseCoordinatePair(text: string): Coordinates | null {
  if (text.length > MAX_INPUT_LENGTH) return null;
  if (parseCoordinate(text, 'lat').ok || parseCoordinate(text, 'lon').ok) return null;

  const normalized = normalizeText(text).replace(/^[([]|[)\]]$/g, '');
  const countNumbers = (part: string) => part.match(NUMBER_PATTERN)?.length;
  const readings = [...normalized.matchAll(PAIR_SEPARATOR_PATTERN)].flatMap(
    ({ 0: separator, index }) => {
      const first = normalized.slice(0, index);
      const second = normalized.slice(index + separator.length);
      const coordinates = parseInEitherOrder(first, second);
      if (!coordinates) return [];
      // In "51,5 0,12" only the space leaves both parts in the same notation.
      return { coordinates, isBalanced: countNumbers(first) === countNumbers(second) };
    },
  );
  const [reading, ...otherReadings] =
    readings.length > 1 ? readings.filter(({ isBalanced }) => isBalanced) : readings;
  return reading && otherReadings.length === 0 ? reading.coordinates : null;
}

const METERS_PER_FOOT = 0.3048;

/** Parses an optional elevation in metres or feet. A separator before three digits is grouping. */
export function parseElevation(text: string): ParseResult<number | null> {
  const normalized = normalizeText(text).replace(/^([1-9]\d?)[ ,.'](\d{3})(?!\d)/, '$1$2');
  if (normalized === '') return acceptValue(null);
  const [, digits, unit = 'M'] =
    /^([+-]?\d+(?:[.,]\d+)?) ?(M|METRES|METERS|FT|FEET)?$/.exec(normalized) ?? [];
  if (digits === undefined) return rejectInput('Write a number of metres, like 350.');
  const elevationM = toNumber(digits) * (unit.startsWith('F') ? METERS_PER_FOOT : 1);
  if (elevationM < MIN_ELEVATION_M || elevationM > MAX_ELEVATION_M) {
    return rejectInput(`Elevation must be between −${-MIN_ELEVATION_M} and ${MAX_ELEVATION_M} m.`);
  }
  return acceptValue(elevationM);
}
