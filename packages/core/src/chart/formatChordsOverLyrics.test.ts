import { describe, expect, it } from 'vitest';

import { formatChordPro, parseChordPro } from './chordPro';
import { formatChordsOverLyrics } from './formatChordsOverLyrics';
import { parseChordsOverLyrics } from './parseChordsOverLyrics';

function formatSource(source) {
  return formatChordsOverLyrics(parseChordPro(source));
}

describe('formatChordsOverLyrics', () => {
  it('writes each chord above its syllable', () => {
    expect(formatSource('{comment: Verse 1}\n[G]Orchard [C]light')).toBe(
      '[Verse 1]\nG       C\nOrchard light',
    );
  });

  it('spaces chords that have no lyric', () => {
    expect(formatSource('[A][Bm7][E/G#]')).toBe('A Bm7 E/G#');
  });

  it.each([
    ['a chord wider than its syllable', '[Cmaj7]be[G/B]yond [Am7]a [F]hill'],
    ['annotations and unknown chords', '[G]Row the [*softly]wooden old [Xyz]boat'],
    ['only unknown chords', '[Xyz]Row on'],
    ['chords before a line without any', '[G] [C]\nRow on'],
    ['chords before tablature', '[G] [C]\n{sot}\ne|--0--|\n{eot}'],
    ['a lyric that looks like chords', '[G]A [C]B C'],
    ['directives and grids', '# draft\n{x_patch: 1}\n{sog}\n| G . | % |\n{eog}\n| [C] . |'],
  ])('survives the round trip with %s', (_feature, source) => {
    expect(formatChordPro(parseChordsOverLyrics(formatSource(source)))).toBe(source);
  });
});
