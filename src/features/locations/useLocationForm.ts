import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { getRejectionReason } from '../../math/parseResult';
import { useServices } from '../../services/ServicesContext';
import {
  type Coordinates,
  type LocationDraft,
  MAX_SAVED_LOCATION_COUNT,
  parseLocationName,
} from './location';
import { findDuplicateLocation, useLocationState, useLocationStore } from './locationStore';
import { findZoneCandidates } from './zoneLookup';

export type LocationPosition = Coordinates & Pick<LocationDraft, 'elevationM' | 'source'>;

type Options = {
  /** Null while the typed position is invalid. */
  position: LocationPosition | null;
  initialName?: string;
  initialZone?: string;
  onDone: () => void;
};

/** The rules for saving a location, shared by every way of adding one. */
export function useLocationForm({ position, initialName = '', initialZone, onDone }: Options) {
  const { clock } = useServices();
  const locationStore = useLocationStore();
  const locations = useLocationState((state) => state.locations);
  const [nameText, setNameText] = useState(initialName);
  const [chosenZone, setChosenZone] = useState(initialZone);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [warnedDuplicateId, setWarnedDuplicateId] = useState<string | null>(null);

  const { zoneCandidates, duplicate } = useMemo(
    () => ({
      zoneCandidates: position ? findZoneCandidates(position, clock.getTimeMs()) : [],
      duplicate: position ? findDuplicateLocation(locations, position) : undefined,
    }),
    [position, clock, locations],
  );
  const name = parseLocationName(nameText);
  const timeZone =
    zoneCandidates.find((zone) => zoneCandidates.length === 1 || zone === chosenZone) ?? null;
  const isZoneMissing = hasSubmitted && position !== null && timeZone === null;
  const isFull = locations.length >= MAX_SAVED_LOCATION_COUNT;
  const isDuplicateWarned = duplicate !== undefined && duplicate.id === warnedDuplicateId;

  function submitDraft(): LocationDraft | null {
    // The keyboard would cover the messages of the fields below the focused one.
    Keyboard.dismiss();
    setHasSubmitted(true);
    if (!position || !name.ok || !timeZone) return null;
    const { lat, lon, elevationM, source } = position;
    return { name: name.value, lat, lon, elevationM, timeZone, source };
  }

  let warning: string | null = null;
  if (isZoneMissing) {
    warning = 'Choose a time zone first.';
  } else if (isFull) {
    warning = `You have ${MAX_SAVED_LOCATION_COUNT} saved locations, which is the limit. Delete one to save another.`;
  } else if (isDuplicateWarned) {
    warning = `“${duplicate.name}” is already saved within 50 m of here.`;
  }

  return {
    nameText,
    setNameText,
    nameError: hasSubmitted ? getRejectionReason(name) : undefined,
    zoneCandidates,
    timeZone,
    setChosenZone,
    hasSubmitted,
    isZoneMissing,
    warning,
    saveLabel: isDuplicateWarned ? 'Save anyway' : 'Save location',
    saveLocation() {
      const draft = submitDraft();
      if (!draft || isFull) return;
      if (duplicate && !isDuplicateWarned) return setWarnedDuplicateId(duplicate.id);
      locationStore.saveLocation(draft);
      onDone();
    },
    showWithoutSaving() {
      const draft = submitDraft();
      if (!draft) return;
      locationStore.setTemporaryLocation(draft);
      onDone();
    },
  };
}

export type LocationForm = ReturnType<typeof useLocationForm>;
