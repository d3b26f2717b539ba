import { expect, it } from 'vitest';

import { formatInviteCode, parseInviteCode } from './inviteCode';

it.each([
  'K7QM2XWD',
  ' k7qm 2xwd\n',
  'K7QM-2XWD',
  '\u200eK7QM\u00a0–\u00a02XWD',
  'Join us: https://standlight.test/join/K7QM2XWD?from=chat.',
])('reads the code in %j', (text) => {
  expect(parseInviteCode(text)).toBe('K7QM2XWD');
});

it.each(['', 'K7QM 2XW', 'K7QM2XWDA', 'K7QM/2XW', 'https://standlight.test/join/K7QM'])(
  'finds no code in %j',
  (text) => {
    expect(parseInviteCode(text)).toBeNull();
  },
);

it('formats a code in two groups', () => {
  expect(formatInviteCode('K7QM2XWD')).toBe('K7QM 2XWD');
});
