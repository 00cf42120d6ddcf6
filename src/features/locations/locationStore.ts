import { createStore, useStore } from 'zustand';
import { createRequiredContext } from '../../hooks/createRequiredContext';
import type { Services } from '../../services/types';
import {
  type Coordinates,
  getDistanceM,
  GPS_LOCATION_ID,
  type GpsFix,
  type LocationDraft,
  MAX_SAVED_LOCATION_COUNT,
  type SavedLocation,
} from './location';

export type LocationState = {
  locations: SavedLocation[];
  activeLocationId: string;
  /** A map pin or search result. It overrides `activeLocationId` until it is saved or dismissed. */
  temporaryLocation: LocationDraft | null;
  lastGpsFix: GpsFix | null;
};

type LocationChanges = Partial<Pick<SavedLocation, 'name' | 'timeZone' | 'isFavorite'>>;

const DUPLICATE_RADIUS_M = 50;

/** Orders favourites first, and otherwise keeps the order of creation. */
export function sortLocations(locations: SavedLocation[]): SavedLocation[] {
  return [...locations].sort(
    (first, second) => Number(second.isFavorite) - Number(first.isFavorite),
  );
}

export function findDuplicateLocation(locations: SavedLocation[], coordinates: Coordinates) {
  return locations.find((location) => getDistanceM(location, coordinates) <= DUPLICATE_RADIUS_M);
}

/** Replaces an `activeLocationId` that matches no location: GPS if it has a fix, else the first. */
export function repairActiveLocationId(state: LocationState): LocationState {
  const { locations, activeLocationId, lastGpsFix } = state;
  if (activeLocationId === GPS_LOCATION_ID || locations.some(({ id }) => id === activeLocationId)) {
    return state;
  }
  const fallbackId = lastGpsFix ? undefined : sortLocations(locations)[0]?.id;
  return { ...state, activeLocationId: fallbackId ?? GPS_LOCATION_ID };
}

export function createLocationStore(clock: Services['clock']) {
  const store = createStore<LocationState>(() => ({
    locations: [],
    activeLocationId: GPS_LOCATION_ID,
    temporaryLocation: null,
    lastGpsFix: null,
  }));

  return {
    ...store,
    activateLocation: (activeLocationId: string) =>
      store.setState({ activeLocationId, temporaryLocation: null }),
    setTemporaryLocation: (temporaryLocation: LocationDraft | null) =>
      store.setState({ temporaryLocation }),
    /** Saves `draft` and makes it the active location. */
    saveLocation(draft: LocationDraft) {
      const { locations } = store.getState();
      if (locations.length >= MAX_SAVED_LOCATION_COUNT) {
        throw new RangeError(`locations already holds the limit of ${MAX_SAVED_LOCATION_COUNT}`);
      }
      const timeMs = clock.getTimeMs();
      const id = `${timeMs.toString(36)}-${Math.random().toString(36).slice(2)}`;
      const location = {
        ...draft,
        id,
        createdAt: new Date(timeMs).toISOString(),
        isFavorite: false,
      };
      store.setState({
        locations: [...locations, location],
        activeLocationId: id,
        temporaryLocation: null,
      });
    },
    updateLocation: (id: string, changes: LocationChanges) =>
      store.setState(({ locations }) => ({
        locations: locations.map((location) =>
          location.id === id ? { ...location, ...changes } : location,
        ),
      })),
    deleteLocation: (id: string) =>
      store.setState((state) =>
        repairActiveLocationId({
          ...state,
          locations: state.locations.filter((location) => location.id !== id),
        }),
      ),
  };
}

export type LocationStore = ReturnType<typeof createLocationStore>;

export const [LocationStoreProvider, useLocationStore] =
  createRequiredContext<LocationStore>('LocationStore');

export function useLocationState<Value>(selectValue: (state: LocationState) => Value): Value {
  return useStore(useLocationStore(), selectValue);
}
