import { expect, it } from 'vitest';

import { canRemoveSong, canWriteSetlists } from './roles';

it.each([
  ['owner', true],
  ['leader', true],
  ['member', false],
] as const)('canWriteSetlists(%s) is %s', (role, expected) => {
  expect(canWriteSetlists(role)).toBe(expected);
});

it.each([
  ['owner', null, true],
  ['leader', 'other', true],
  ['member', 'user', true],
  ['member', 'other', false],
  ['member', null, false],
] as const)('canRemoveSong(%s) of a song created by %s is %s', (role, createdBy, expected) => {
  expect(canRemoveSong(role, 'user', createdBy)).toBe(expected);
});
