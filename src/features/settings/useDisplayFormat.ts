import { useMemo } from 'react';
import { useActiveLocation } from '../locations/activeLocation';
import { getMagneticField } from '../orientation/magneticField';
import { parseLocalDate } from '../time/localDate';
import { formatHour, formatTime, formatTimeRelativeToDate } from '../time/timeFormat';
import { useSelectedDate } from '../time/timeStore';
import type { BearingFormat } from './angleFormat';
import { type Settings, useSettings } from './settingsStore';

type ZonedCoordinates = { lat: number; lon: number; timeZone: string };

export function createDisplayFormat(
  { timeFormat, angleUnit, northRef }: Pick<Settings, 'timeFormat' | 'angleUnit' | 'northRef'>,
  location: ZonedCoordinates,
  selectedDate: string,
) {
  const { timeZone } = location;
  const northOffsetDeg =
    northRef === 'magnetic'
      ? getMagneticField(location, parseLocalDate(selectedDate)).declinationDeg
      : 0;
  const bearing: BearingFormat = { angleUnit, northRef, northOffsetDeg };
  return {
    timeFormat,
    bearing,
    formatHour: (localHour: number) => formatHour(localHour, timeFormat),
    formatTime: (timeMs: number) => formatTime(timeMs, timeZone, timeFormat),
    /** Appends the weekday of a time that is not on the selected date. */
    formatTimeWithDay: (timeMs: number) =>
      formatTimeRelativeToDate(timeMs, selectedDate, timeZone, timeFormat),
  };
}

export type DisplayFormat = ReturnType<typeof createDisplayFormat>;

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
