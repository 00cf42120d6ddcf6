import { useMemo, useState } from 'react';
import { parseCoordinate, parseCoordinatePair, parseElevation } from './parseCoordinate';
import type { LocationPosition } from './useLocationForm';

const PAIR_FRACTION_DIGITS = 7;

/** Holds the typed position. A pair in either coordinate field fills both. */
export function useCoordinateFields() {
  const [texts, setTexts] = useState({ lat: '', lon: '', elevation: '' });

  const parsed = useMemo(() => {
    const results = {
      lat: parseCoordinate(texts.lat, 'lat'),
      lon: parseCoordinate(texts.lon, 'lon'),
      elevation: parseElevation(texts.elevation),
    };
    const { lat, lon, elevation } = results;
    const position: LocationPosition | null =
      lat.ok && lon.ok && elevation.ok
        ? { lat: lat.value, lon: lon.value, elevationM: elevation.value, source: 'manual' }
        : null;
    return { results, position };
  }, [texts]);

  /** Returns whether `text` was a pair. */
  function applyPair(text: string): boolean {
    const pair = parseCoordinatePair(text);
    if (!pair) return false;
    const toText = (valueDeg: number) =>
      valueDeg.toFixed(PAIR_FRACTION_DIGITS).replace(/\.?0+$/, '');
    setTexts((previous) => ({ ...previous, lat: toText(pair.lat), lon: toText(pair.lon) }));
    return true;
  }

  return {
    ...parsed,
    texts,
    applyPair,
    changeText(field: keyof typeof texts, text: string) {
      // A pair that is being typed is split on blur instead, so that no later digit is misplaced.
      const isPaste = field !== 'elevation' && Math.abs(text.length - texts[field].length) > 1;
      if (isPaste && applyPair(text)) return;
      setTexts((previous) => ({ ...previous, [field]: text }));
    },
  };
}

export type CoordinateFieldsState = ReturnType<typeof useCoordinateFields>;
