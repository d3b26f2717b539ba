import { expect, it } from 'vitest';

import { formatMemberCount, getInitials } from './members';

it.each([
  ['Demo Lead Singer', 'DS'],
  ['demo.singer', 'DS'],
  ['singer', 'S'],
  ['🎸 player', '🎸P'],
  ['...', ''],
])('the initials of %j are %j', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});

it('counts members in the singular and the plural', () => {
  expect([1, 2].map(formatMemberCount)).toEqual(['1 member', '2 members']);
});
