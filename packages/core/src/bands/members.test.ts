import { expect, it } from 'vitest';

import { getInitials } from './members';

it.each([
  ['Demo Lead Singer', 'DS'],
  ['demo.singer', 'DS'],
  ['singer', 'S'],
  ['🎸 player', '🎸P'],
  ['...', ''],
])('the initials of %j are %j', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});
