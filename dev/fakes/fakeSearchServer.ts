import type { DeviceStore } from './deviceState';

const REPLY_DELAY_MS = 300;

function createEntry(displayName: string, lat: number, lon: number, radiusDeg: number) {
  const boundingBox = [lat - radiusDeg, lat + radiusDeg, lon - radiusDeg, lon + radiusDeg];
  return {
    display_name: displayName,
    lat: String(lat),
    lon: String(lon),
    boundingbox: boundingBox.map(String),
  };
}

const ENTRIES = [
  createEntry('Sydney, New South Wales, Australia', -33.8698, 151.2083, 0.25),
  createEntry(
    'Sydney Opera House, Macquarie Street, Sydney, New South Wales, Australia',
    -33.8572,
    151.2151,
    0.001,
  ),
  createEntry('Sydney Mines, Cape Breton, Nova Scotia, Canada', 46.2436, -60.2203, 0.04),
  createEntry('London, Greater London, England, United Kingdom', 51.5074, -0.1278, 0.2),
  createEntry('Stonehenge, Amesbury, Wiltshire, England, United Kingdom', 51.1789, -1.8262, 0.001),
  createEntry('New York, United States', 40.7127, -74.006, 0.2),
  createEntry('Tromsø, Troms, Norway', 69.6496, 18.956, 0.1),
  createEntry('Tornio, Lapland, Finland', 65.85, 24.15, 0.05),
  createEntry('Tokyo, Japan', 35.6769, 139.7639, 0.2),
];

/** Stands in for `fetch` under the real Nominatim client. Any other query has no results. */
export function createFakeSearchServer(store: DeviceStore) {
  return (url: string, { signal }: RequestInit) =>
    new Promise<Response>((resolve, reject) => {
      const { isOnline, searchResponse } = store.getState();
      if (!isOnline) return reject(new TypeError('Network request failed'));
      signal?.addEventListener('abort', () => reject(new Error('Request aborted')));
      if (searchResponse === 'pending') return;

      const query = new URL(url).searchParams.get('q')?.toLowerCase() ?? '';
      const entries = ENTRIES.filter((entry) => entry.display_name.toLowerCase().includes(query));
      const reply =
        searchResponse === 'rateLimited'
          ? new Response('Too many requests', { status: 429 })
          : new Response(JSON.stringify(entries.slice(0, 5)));
      setTimeout(() => resolve(reply), REPLY_DELAY_MS);
    });
}
