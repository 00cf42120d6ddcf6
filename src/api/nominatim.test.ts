import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterEach, expect, test } from 'vitest';
import { createNominatimGeocoder } from './nominatim';

const SYDNEY_ENTRY = {
  display_name: 'Sydney, New South Wales, Australia',
  lat: '-33.8698',
  lon: '151.2083',
  boundingbox: ['-34.1', '-33.58', '150.9', '151.34'],
};

let server;
afterEach(() => server.close().closeAllConnections());

const replyWith =
  (body, status = 200) =>
  (response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));

/** Starts a server on loopback. Each request takes the next of `replies`, and the last repeats. */
async function startServer(...replies) {
  const requests = [];
  server = createServer((request, response) => {
    requests.push({ url: new URL(request.url, 'http://localhost'), headers: request.headers });
    (replies[requests.length - 1] ?? replies.at(-1))(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const options = {
    sendRequest: fetch,
    getServerUrl: () => `http://127.0.0.1:${server.address().port}`,
    languageTag: 'en-GB',
  };
  return { requests, options, geocoder: createNominatimGeocoder(options) };
}

test('a reply is converted to numbers', async () => {
  const { geocoder } = await startServer(replyWith([SYDNEY_ENTRY]));
  expect(await geocoder.search('Sydney')).toEqual([
    {
      displayName: SYDNEY_ENTRY.display_name,
      lat: -33.8698,
      lon: 151.2083,
      bbox: [-34.1, -33.58, 150.9, 151.34],
    },
  ]);
});

test('the request has the documented path and parameters', async () => {
  const { geocoder, requests } = await startServer(replyWith([]));
  await geocoder.search(' Sydney ');
  expect(requests[0].url.href).toBe('http://localhost/search?q=Sydney&format=jsonv2&limit=5');
});

test('the request names the app and the language', async () => {
  const { geocoder, requests } = await startServer(replyWith([]));
  await geocoder.search('Sydney');
  expect(requests[0].headers).toMatchObject({
    'user-agent': expect.stringMatching(/^Moonward\/\d/),
    'accept-language': 'en-GB',
  });
});

test.each(['A&limit=50#x', 'Tromsø + 東京 100%', '../reverse?lat=1\r\nX: y'])(
  'the query %j stays text',
  async (query) => {
    const { geocoder, requests } = await startServer(replyWith([]));
    await geocoder.search(query);
    expect(Object.fromEntries(requests[0].url.searchParams)).toEqual({
      q: query,
      format: 'jsonv2',
      limit: '5',
    });
  },
);

test('a missing bounding box becomes null', async () => {
  const { geocoder } = await startServer(replyWith([{ ...SYDNEY_ENTRY, boundingbox: undefined }]));
  expect((await geocoder.search('Sydney'))[0].bbox).toBeNull();
});

test('a repeated query is answered from the cache', async () => {
  const { geocoder, requests } = await startServer(replyWith([SYDNEY_ENTRY]));
  await geocoder.search('Sydney');
  await geocoder.search('Sydney');
  expect(requests).toHaveLength(1);
});

test('a failure is not cached', async () => {
  const { geocoder } = await startServer(replyWith('', 503), replyWith([SYDNEY_ENTRY]));
  await expect(geocoder.search('Sydney')).rejects.toThrow('503');
  expect(await geocoder.search('Sydney')).toHaveLength(1);
});

test.each([
  ['a 429', replyWith('Too many requests', 429)],
  ['a refusal', replyWith('<html>Forbidden</html>', 403)],
  ['a body that is not JSON', replyWith('<html>Sign in to this network</html>')],
  ['an object instead of a list', replyWith({ error: 'Bad request' })],
  ['an empty latitude', replyWith([{ ...SYDNEY_ENTRY, lat: '' }])],
  ['a latitude out of range', replyWith([{ ...SYDNEY_ENTRY, lat: '91' }])],
  ['a closed connection', (response) => response.destroy()],
])('%s rejects', async (_, reply) => {
  const { geocoder } = await startServer(reply);
  await expect(geocoder.search('Sydney')).rejects.toThrow();
});

test.each([
  ['no headers', () => {}],
  ['an unfinished body', (response) => response.writeHead(200).write('[')],
])('a reply with %s times out', async (_, reply) => {
  const { options } = await startServer(reply);
  await expect(
    createNominatimGeocoder({ ...options, timeoutMs: 50 }).search('Sydney'),
  ).rejects.toThrow(/abort/i);
});
