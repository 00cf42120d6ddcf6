import { useMemo } from 'react';
import { useActiveLocation } from '../locations/activeLocation';
import { useSelectedDate } from '../time/timeStore';
import { createDisplayFormat, type DisplayFormat } from './displayFormat';
import { useSettings } from './settingsStore';

/** Returns formatters for the settings, the active location and the selected date. */
export function useDisplayFormat(): DisplayFormat {
  const settings = useSettings();
  const location = useActiveLocation();
  const selectedDate = useSelectedDate();
  return useMemo(
    () => createDisplayFormat(settings, location, selectedDate),
    [settings, location, selectedDate],
  );
}
