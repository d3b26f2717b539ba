import { describe, expect, it } from 'vitest';

import { getKeyOverride } from './keys';

describe('getKeyOverride', () => {
  it.each([
    ['G', 'Bb', 'Bb'],
    ['G', 'G', null],
    ['G', 'Em', null],
    ['Am', 'A', null],
    ['Am', 'D', 'Bm'],
    [null, 'D', 'D'],
  ])('for a song in %s that is played in %s is %s', (originalKey, key, expected) => {
    expect(getKeyOverride({ originalKey, transpose: 0 }, key)).toBe(expected);
  });

  it('keeps the original key of a song that the user has transposed', () => {
    expect(getKeyOverride({ originalKey: 'G', transpose: 2 }, 'G')).toBe('G');
  });
});
