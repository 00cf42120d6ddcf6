import { expect, test } from 'vitest';
import { splitDisplayName } from './displayName';

test.each([
  ['Sydney, New South Wales, Australia', 'Sydney', 'New South Wales, Australia'],
  ['10, Downing Street, London', '10 Downing Street', 'London'],
  ['x'.repeat(80), 'x'.repeat(60), ''],
])('%s has the name %s', (displayName, name, address) => {
  expect(splitDisplayName(displayName)).toEqual({ name, address });
});
