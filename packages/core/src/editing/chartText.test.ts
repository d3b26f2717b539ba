import { describe, expect, it } from 'vitest';

import { convertChartText, listUnknownChords, splitChordSpans } from './chartText';

describe('convertChartText', () => {
  it('returns the typed text in its own format', () => {
    const text = '{C:Intro}  \r\n[G]Row\ton ';
    expect(convertChartText({ text, format: 'chordpro' }, 'chordpro')).toBe(text);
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
