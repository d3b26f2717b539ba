import { describe, expect, it } from 'vitest';

import { findChordRanges } from './chordRanges';

describe('findChordRanges', () => {
  it.each([
    ['chordpro', '[Chorus]\r\n[G]Row [*rit.]on [N.C.]and [Camj7]on'],
    ['chordsOverLyrics', 'Chorus:\r\nG\tN.C.  Camj7 x2\nA long way home'],
  ] as const)('locates known and unknown chords in %s', (format, text) => {
    const ranges = findChordRanges(text, format);
    expect(ranges.map(({ start, end, isKnown }) => [text.slice(start, end), isKnown])).toEqual([
      ['G', true],
      ['N.C.', true],
      ['Camj7', false],
    ]);
  });
});
