import { getMagneticField } from '../orientation/magneticField';
import { parseLocalDate } from '../time/localDate';
import { formatHour, formatTime, formatTimeRelativeToDate } from '../time/timeFormat';
import type { BearingFormat } from './angleFormat';
import type { Settings } from './settingsStore';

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
