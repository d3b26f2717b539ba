import { describe, expect, it } from 'vitest';

import { inferKey } from './keyInference';
import { detectNotation } from './notationDetection';

describe('inferKey', () => {
  it.each([
    ['G C D', 'G'],
    ['Am Dm E7 Am', 'Am'],
    ['Dm7 G7 C C', 'C'],
    ['E7 A7 E7 B7 A7 E7', 'E'],
    ['A# D# F A#', 'Bb'],
    ['Sol Do Re Sol', 'G'],
    ['d F g A d', 'Dm'],
    ['la re MI7 la', 'Am'],
  ])('puts %s in %s', (chords, expectedKey) => {
    const symbols = chords.split(' ');
    expect(inferKey(symbols, detectNotation(symbols))).toBe(expectedKey);
  });

  it('gives a song that modulates its opening key', () => {
    const symbols = `${'C F G C '.repeat(16)}${'D G A D '.repeat(24)}D`.split(' ');
    expect(inferKey(symbols)).toBe('C');
  });

  it('finds no key without chords', () => {
    expect(inferKey([])).toBeNull();
  });
});
