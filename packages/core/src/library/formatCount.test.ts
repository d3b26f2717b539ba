import { expect, it } from 'vitest';

import { formatCount } from './formatCount';

it.each([
  [0, '0 members'],
  [1, '1 member'],
  [3, '3 members'],
  [1200, '1,200 members'],
])('formats %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'member')).toBe(expected);
});

it('takes an irregular plural', () => {
  expect(formatCount(2, 'press', 'presses')).toBe('2 presses');
});
