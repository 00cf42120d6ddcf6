import QuickLRU from 'quick-lru';
import * as z from 'zod/mini';
import { USER_AGENT } from '../config/environment';

export type GeocodeResult = {
  displayName: string;
  lat: number;
  lon: number;
  /** [south, north, west, east] in degrees. */
  bbox: [number, number, number, number] | null;
};

export type Geocoder = { search(query: string): Promise<GeocodeResult[]> };

type NominatimOptions = {
  sendRequest: (url: string, init: RequestInit) => Promise<Response>;
  getServerUrl: () => string;
  languageTag: string;
  timeoutMs?: number;
};

const DEFAULT_TIMEOUT_MS = 8000;
const MIN_REQUEST_INTERVAL_MS = 1000;
const CACHE_SIZE = 100;

function createDegreesSchema(limitDeg: number) {
  return z.pipe(
    z.pipe(z.string().check(z.trim(), z.minLength(1)), z.transform(Number)),
    z.number().check(z.gte(-limitDeg), z.lte(limitDeg)),
  );
}

const latSchema = createDegreesSchema(90);
const lonSchema = createDegreesSchema(180);
const replySchema = z.array(
  z.object({
    display_name: z.string().check(z.trim(), z.minLength(1)),
    lat: latSchema,
    lon: lonSchema,
    boundingbox: z.catch(z.nullable(z.tuple([latSchema, latSchema, lonSchema, lonSchema])), null),
  }),
);

/** `search` rejects on a timeout, a network failure, a non-2xx status or a malformed reply. */
export function createNominatimGeocoder(options: NominatimOptions): Geocoder {
  const { sendRequest, getServerUrl, languageTag, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const cache = new QuickLRU<string, Promise<GeocodeResult[]>>({ maxSize: CACHE_SIZE });
  let nextRequestSlot: Promise<unknown> = Promise.resolve();

  function waitForRequestSlot() {
    const slot = nextRequestSlot;
    nextRequestSlot = slot.then(
      () => new Promise((resolve) => setTimeout(resolve, MIN_REQUEST_INTERVAL_MS)),
    );
    return slot;
  }

  async function requestResults(url: string): Promise<GeocodeResult[]> {
    await waitForRequestSlot();
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await sendRequest(url, {
        headers: { 'User-Agent': USER_AGENT, 'Accept-Language': languageTag },
        signal: controller.signal,
      });
      if (!response.ok) throw new Error(`Search request failed with status ${response.status}`);
      return replySchema.parse(await response.json()).map((item) => ({
        displayName: item.display_name,
        lat: item.lat,
        lon: item.lon,
        bbox: item.boundingbox,
      }));
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    search(query) {
      const parameters = new URLSearchParams({ q: query.trim(), format: 'jsonv2', limit: '5' });
      const url = `${getServerUrl()}/search?${parameters}`;
      let results = cache.get(url);
      if (!results) {
        results = requestResults(url);
        cache.set(url, results);
        results.catch(() => cache.delete(url));
      }
      return results;
    },
  };
}
