import { useRef, useState } from 'react';
import type { GeocodeResult, Geocoder } from '../../api/nominatim';
import { createRequiredContext } from '../../hooks/createRequiredContext';
import { useServices } from '../../services/ServicesContext';
import { formatCoordinates, MAX_INPUT_LENGTH } from '../locations/location';
import { parseCoordinatePair } from '../locations/parseCoordinate';

export const [GeocoderProvider, useGeocoder] = createRequiredContext<Geocoder>('Geocoder');

type SearchState =
  | { status: 'idle' | 'searching' | 'none' | 'offline' | 'unavailable' | 'tooLong' }
  | { status: 'results'; results: GeocodeResult[] };

const IDLE_STATE: SearchState = { status: 'idle' };

/** Searches on submit only, as Nominatim's usage policy requires. */
export function usePlaceSearch() {
  const geocoder = useGeocoder();
  const { network } = useServices();
  const [query, setQuery] = useState('');
  const [state, setState] = useState<SearchState>(IDLE_STATE);
  const latestRequestId = useRef(0);

  async function resolveQuery(text: string): Promise<SearchState> {
    if (text.length > MAX_INPUT_LENGTH) return { status: 'tooLong' };
    const coordinates = parseCoordinatePair(text);
    if (coordinates) {
      return {
        status: 'results',
        results: [
          {
            ...coordinates,
            displayName: formatCoordinates(coordinates).replace(',', ''),
            bbox: null,
          },
        ],
      };
    }
    try {
      const results = await geocoder.search(text);
      return results.length > 0 ? { status: 'results', results } : { status: 'none' };
    } catch {
      // The reported network state is unreliable, so it only chooses the message.
      return { status: (await network.isOnline()) ? 'unavailable' : 'offline' };
    }
  }

  return {
    query,
    state,
    changeQuery(text: string) {
      latestRequestId.current++;
      setQuery(text);
      setState(IDLE_STATE);
    },
    async submitQuery() {
      if (query.trim() === '') return;
      const requestId = ++latestRequestId.current;
      setState({ status: 'searching' });
      const outcome = await resolveQuery(query.trim());
      if (requestId === latestRequestId.current) setState(outcome);
    },
  };
}

export type PlaceSearch = ReturnType<typeof usePlaceSearch>;
