import { MAX_NAME_LENGTH } from '../locations/location';

/** Splits a geocoder's comma-separated name into a valid location name and the remaining address. */
export function splitDisplayName(displayName: string) {
  const parts = displayName
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);
  // A street address starts with a house number, which is no name by itself.
  const namePartCount = /^\d+\w?$/.test(parts[0] ?? '') ? 2 : 1;
  const fullName = parts.slice(0, namePartCount).join(' ') || displayName;
  return {
    name: [...fullName].slice(0, MAX_NAME_LENGTH).join(''),
    address: parts.slice(namePartCount).join(', '),
  };
}
