import { describe, expect, it } from 'vitest';

import { detectNotation } from './notationDetection';

describe('detectNotation', () => {
  it.each([
    ['G C D', 'letter'],
    ['G B C Cm', 'letter'],
    ['Am F B7 E7', 'letter'],
    ['C G/B Am F', 'letter'],
    ['D Hm G A', 'german'],
    ['F B C Dm', 'german'],
    ['Es As B', 'german'],
    ['C Ami Dmi G', 'german'],
    ['C a d G', 'german'],
    ['Sim Em La Re', 'solfege'],
  ])('reads %s as %s', (chords, expectedNotation) => {
    expect(detectNotation(chords.split(' '))).toBe(expectedNotation);
  });
});
