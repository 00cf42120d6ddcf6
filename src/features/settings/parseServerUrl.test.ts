import { expect, test } from 'vitest';
import { parseServerUrl } from './parseServerUrl';

test.each([
  ['search.example.org', 'https://search.example.org'],
  [' HTTPS://Search.Example.org/ ', 'https://search.example.org'],
  ['https://example.org:8443/nominatim/search/', 'https://example.org:8443/nominatim'],
])('%j becomes %s', (text, expected) => {
  expect(parseServerUrl(text)).toEqual({ ok: true, value: expected });
});

test.each([
  ['', 'Enter'],
  ['my server', 'isn’t a web address'],
  ['http://example.org', 'must start with https://'],
  ['https://user:secret@example.org', 'password'],
  ['https://example.org/?key=1', '“?”'],
])('%j is rejected with "%s"', (text, expected) => {
  expect(parseServerUrl(text).reason).toContain(expected);
});
