import { expect, test, vi } from 'vitest';
import { createNominatimGeocoder } from './nominatim';

test('simultaneous searches are sent one second apart', async () => {
  vi.useFakeTimers({ now: 0 });
  const requestTimes = [];
  const sendRequest = async () => {
    requestTimes.push(Date.now());
    return new Response('[]');
  };
  const geocoder = createNominatimGeocoder({
    sendRequest,
    getServerUrl: () => 'https://search.example',
    languageTag: 'en',
  });
  for (const query of ['Oslo', 'Lima', 'Apia']) void geocoder.search(query);
  await vi.advanceTimersByTimeAsync(5000);
  expect(requestTimes).toEqual([0, 1000, 2000]);
});
