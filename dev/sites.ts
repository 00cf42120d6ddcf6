/** Real locations that scenarios and tests share. */
function createSite(name: string, lat: number, lon: number, timeZone: string) {
  return { id: name.toLowerCase(), name, lat, lon, elevationM: null, timeZone };
}

export type Site = ReturnType<typeof createSite>;

export const LONDON = createSite('London', 51.507, -0.128, 'Europe/London');
export const SYDNEY = createSite('Sydney', -33.87, 151.208, 'Australia/Sydney');
export const TROMSO = createSite('Tromsø', 69.649, 18.955, 'Europe/Oslo');
export const NEW_YORK = createSite('New York', 40.71, -74.01, 'America/New_York');
export const CHICAGO = createSite('Chicago', 41.88, -87.63, 'America/Chicago');
export const BERLIN = createSite('Berlin', 52.52, 13.4, 'Europe/Berlin');
export const OSTERSUND = createSite('Östersund', 63.18, 14.64, 'Europe/Stockholm');
export const REYKJAVIK = createSite('Reykjavík', 64.15, -21.94, 'Atlantic/Reykjavik');
export const LONGYEARBYEN = createSite('Longyearbyen', 78.22, 15.65, 'Arctic/Longyearbyen');
export const SANTIAGO = createSite('Santiago', -33.45, -70.67, 'America/Santiago');
export const APIA = createSite('Apia', -13.83, -171.76, 'Pacific/Apia');
export const QUITO = createSite('Quito', -0.18, -78.47, 'America/Guayaquil');
export const HAVANA = createSite('Havana', 23.11, -82.37, 'America/Havana');
export const SOUTH_POLE = createSite('South Pole', -90, 0, 'Antarctica/McMurdo');
export const BUENOS_AIRES = createSite(
  'Buenos Aires',
  -34.6,
  -58.38,
  'America/Argentina/Buenos_Aires',
);

/** Has a name of the maximum length. */
export const LONG_NAME_SITE = createSite(
  'Upper viewpoint above the old lighthouse at Beachy Head East',
  50.738,
  0.247,
  'Europe/London',
);
