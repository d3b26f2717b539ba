import { describe, expect, it } from 'vitest';

import { parseChordPro } from '../chart';
import { suggestChords } from './chordSuggestions';

describe('suggestChords', () => {
  it.each([
    ['a major key', '', 'G', 'G C D Em Am Bm'],
    ['a minor key', '', 'Am', 'Am Dm E7 F C G'],
    ['C without a key', '', null, 'C F G Am Dm Em'],
    ['the shapes under a capo', '{capo: 2}', 'A', 'G C D Em Am Bm'],
    ['the key in a fixed order', '[D]Row [Em]on', 'G', 'G C D Em Am Bm'],
    ['the song first', '[Cadd9]Row [G]on', 'G', 'Cadd9 G C D Em Am Bm'],
  ])('offers the chords of %s', (_name, body, key, expected) => {
    expect(suggestChords(parseChordPro(body), key).join(' ')).toBe(expected);
  });

  it("uses the song's notation", () => {
    expect(suggestChords(parseChordPro('', 'german'), 'G')).toContain('Hm');
  });
});
