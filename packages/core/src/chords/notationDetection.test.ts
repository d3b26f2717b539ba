import { describe, expect, it } from 'vitest';

import { detectNotation } from './notationDetection';

describe('detectNotation', () => {
  it.each([
    ['G C D', 'letter'],
    ['G B C Cm', 'letter'],
    ['Am F B7 E7', 'letter'],
    ['C G/B Am F', 'letter'],
    ['C B7 F G C', 'letter'],
    ['C G Am F B', 'letter'],
    ['C B7 C7 F Fm C A7 D7 G7', 'letter'],
    ['F B G7 C F', 'german'],
    ['D Hm G A', 'german'],
    ['F B C Dm', 'german'],
    ['Es As B', 'german'],
    ['C Ami Dmi G', 'german'],
    ['C a d G', 'german'],
    ['C a F G', 'german'],
    ['d F g Bb', 'german'],
    ['Dm B Gm A7', 'german'],
    ['D b e A', 'letter'],
    ['C F G g', 'letter'],
    ['E5 g#5 B5 A5', 'letter'],
    ['Sim Em La Re', 'solfege'],
  ])('reads %s as %s', (chords, expectedNotation) => {
    expect(detectNotation(chords.split(' '))).toBe(expectedNotation);
  });
});
