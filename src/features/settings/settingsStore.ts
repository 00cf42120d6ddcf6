import * as z from 'zod/mini';
import { createStore } from 'zustand';
import { DEFAULT_SEARCH_SERVER_URL } from '../../config/environment';
import { createRequiredContext } from '../../hooks/createRequiredContext';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import { parseServerUrl } from './parseServerUrl';

export const settingSchemas = {
  timeFormat: z.literal([12, 24]),
  angleUnit: z.enum(['deg', 'points']),
  northRef: z.enum(['true', 'magnetic']),
  defaultView: z.enum(['today', 'compass', 'ar', 'map']),
  /** Null follows the default of the installed release. */
  searchServerUrl: z.nullable(z.string().check(z.refine((url) => parseServerUrl(url).ok))),
};

export type Settings = {
  [Key in keyof typeof settingSchemas]: z.infer<(typeof settingSchemas)[Key]>;
};

export function createSettingsStore(uses24HourClock: boolean) {
  return createStore<Settings>(() => ({
    timeFormat: uses24HourClock ? 24 : 12,
    angleUnit: 'deg',
    northRef: 'true',
    defaultView: 'today',
    searchServerUrl: null,
  }));
}

type SettingsStore = ReturnType<typeof createSettingsStore>;

export function selectSearchServerUrl(settings: Settings): string {
  return settings.searchServerUrl ?? DEFAULT_SEARCH_SERVER_URL;
}

export const [SettingsStoreProvider, useSettingsStore] =
  createRequiredContext<SettingsStore>('SettingsStore');

export function useSettings(): Settings {
  return useFocusedStore(useSettingsStore(), (settings) => settings);
}
