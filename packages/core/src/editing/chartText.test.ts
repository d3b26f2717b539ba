import { describe, expect, it } from 'vitest';

import { convertChartText, listUnknownChords, splitChordSpans } from './chartText';

describe('convertChartText', () => {
  it('returns the typed text in its own format', () => {
    const text = '{C:Intro}  \r\n[G]Row\ton ';
    expect(convertChartText({ text, format: 'chordpro' }, 'chordpro')).toBe(text);
  });

  it('shows section blocks as headings above chords over lyrics', () => {
    const text =
      '{start_of_verse: Verse 1}\n[G]Row\n{end_of_verse}\n\n{start_of_chorus}\n[C]Home\n{end_of_chorus}';
    expect(convertChartText({ text, format: 'chordpro' }, 'chordsOverLyrics')).toBe(
      '[Verse 1]\nG\nRow\n\n[Chorus]\nC\nHome',
    );
  });

  it.each([
    ['has a blank line', '{start_of_chorus}\nRow\n\nHome\n{end_of_chorus}'],
    ['has a label that names no section', '{start_of_chorus: Everyone}\nRow\n{end_of_chorus}'],
  ])('keeps the directives of a chorus that %s', (_condition, text) => {
    expect(convertChartText({ text, format: 'chordpro' }, 'chordsOverLyrics')).toBe(text);
  });

  it('anchors chords over lyrics to their syllables', () => {
    const text = 'G     C\nRow along';
    expect(convertChartText({ text, format: 'chordsOverLyrics' }, 'chordpro')).toBe(
      '[G]Row al[C]ong',
    );
  });
});

describe('splitChordSpans', () => {
  const chartText = { text: '[G]Row\n[E7z]on', format: 'chordpro' } as const;

  it('separates known and unknown chords from the text around them', () => {
    expect(splitChordSpans(chartText, 100)).toEqual([
      { text: '[', kind: 'plain' },
      { text: 'G', kind: 'chord' },
      { text: ']Row\n[', kind: 'plain' },
      { text: 'E7z', kind: 'unknownChord' },
      { text: ']on', kind: 'plain' },
    ]);
  });

  it('keeps the lines past maxLength as plain text', () => {
    expect(splitChordSpans(chartText, 10).at(-1)).toEqual({ text: ']Row\n[E7z]on', kind: 'plain' });
  });
});

describe('listUnknownChords', () => {
  it('lists each unknown chord once', () => {
    const text = '[E7z]Row [N.C.]on [E7z]and [G]on';
    expect(listUnknownChords({ text, format: 'chordpro' })).toEqual(['E7z']);
  });
});
