import { acceptValue, type ParseResult, rejectInput } from '../../math/parseResult';

/** Returns the base URL of a Nominatim server, without a trailing slash or `/search`. */
export function parseServerUrl(text: string): ParseResult<string> {
  const trimmed = text.trim();
  if (trimmed === '') return rejectInput('Enter the server’s address.');

  const address = trimmed.includes('://') ? trimmed : `https://${trimmed}`;
  if (/\s/.test(address) || !URL.canParse(address)) {
    return rejectInput('That isn’t a web address. Try one like https://search.example.org.');
  }
  const url = new URL(address);
  if (url.protocol !== 'https:') return rejectInput('The address must start with https://.');
  if (url.username || url.password) return rejectInput('Leave out the user name and password.');
  if (url.search || url.hash) return rejectInput('Leave out everything from the “?” or “#” on.');
  return acceptValue(url.origin + url.pathname.replace(/(\/search)?\/*$/, ''));
}
