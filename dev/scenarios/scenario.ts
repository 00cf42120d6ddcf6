import type { GpsFix, LocationDraft } from '../../src/features/locations/location';
import type { Settings } from '../../src/features/settings/settingsStore';
import type { DeviceState } from '../fakes/deviceState';
import type { Site } from '../sites';

/** A user action. Controls are found by accessibility label: an exact match, else a prefix. */
export type Step =
  | { press: string }
  | { fill: string; text: string }
  | { submit: string }
  | { dragArOverlayBy: number }
  | { waitMs: number };

export type Scenario = Partial<DeviceState> & {
  /** Saved and active. The phone is also there, unless `gpsPosition` is set. */
  site?: Site;
  otherSites?: Site[];
  /** Starts with empty storage. */
  isFreshInstall?: boolean;
  temporaryLocation?: LocationDraft;
  lastGpsFix?: GpsFix;
  /** A fixed selected time; without it the time is live. */
  selectedTime?: string;
  settings?: Partial<Settings>;
  steps?: Step[];
  /** Text that the screen shows after the steps; the tests and the screenshot script check it. */
  expectedTexts: string[];
  /** The scenario provokes an error, which React logs. */
  logsError?: boolean;
};

export type ScenarioSet = Record<string, Scenario>;

const toDocument = (fields: object) => JSON.stringify({ version: 1, ...fields });

/** Returns the device state, including stored data, that `scenario` starts from. */
export function toDeviceState(scenario: Omit<Scenario, 'expectedTexts'>): Partial<DeviceState> {
  const {
    site,
    otherSites = [],
    temporaryLocation = null,
    lastGpsFix = null,
    selectedTime,
    settings,
    isFreshInstall,
    ...device
  } = scenario;
  if (isFreshInstall) return device;
  const locations = [...(site ? [site] : []), ...otherSites].map((savedSite) => ({
    ...savedSite,
    source: 'search',
    createdAt: '2027-01-01T12:00:00.000Z',
    isFavorite: savedSite === site,
  }));
  return {
    ...(site && { gpsPosition: site, phoneZone: site.timeZone }),
    ...device,
    storedItems: {
      'moonward.locations': toDocument({
        locations,
        activeLocationId: site?.id ?? 'gps',
        temporaryLocation,
        lastGpsFix,
      }),
      'moonward.settings': toDocument({
        timeFormat: 24,
        angleUnit: 'deg',
        northRef: 'true',
        defaultView: 'today',
        searchServerUrl: null,
        ...settings,
      }),
      ...(selectedTime && {
        'moonward.time': toDocument({
          selectedDateTime: new Date(selectedTime).toISOString(),
          liveTime: false,
        }),
      }),
      ...device.storedItems,
    },
  };
}

/** Merges `defaults` into each scenario; the default steps run first. */
export function applyDefaults(defaults: Partial<Scenario>, scenarios: ScenarioSet): ScenarioSet {
  return Object.fromEntries(
    Object.entries(scenarios).map(([name, scenario]) => [
      name,
      {
        ...defaults,
        ...scenario,
        settings: { ...defaults.settings, ...scenario.settings },
        steps: [...(defaults.steps ?? []), ...(scenario.steps ?? [])],
      },
    ]),
  );
}

export function createSearchSteps(query: string): Step[] {
  return [
    { fill: 'Search for a place', text: query },
    { submit: 'Search for a place' },
    { waitMs: 500 },
  ];
}
