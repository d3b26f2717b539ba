import { describe, expect, it } from 'vitest';

import { inferKey } from './keyInference';

describe('inferKey', () => {
  it.each([
    ['G C D', 'G'],
    ['Am Dm E7 Am', 'Am'],
    ['Dm7 G7 C C', 'C'],
    ['E7 A7 E7 B7 A7 E7', 'E'],
    ['A# D# F A#', 'Bb'],
    ['Sol Do Re Sol', 'G'],
  ])('puts %s in %s', (chords, expectedKey) => {
    expect(inferKey(chords.split(' '))).toBe(expectedKey);
  });

  it('finds no key without chords', () => {
    expect(inferKey([])).toBeNull();
  });
});
