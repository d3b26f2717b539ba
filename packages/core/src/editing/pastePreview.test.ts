import { describe, expect, it } from 'vitest';

import { buildPastePreview, buildPreviewLines, toggleLineKind } from './pastePreview';

const listKinds = (text: string) => buildPastePreview(text, []).items.map((item) => item.kind);

describe('buildPastePreview', () => {
  it('joins a chord line and its lyric', () => {
    const { items } = buildPastePreview('G    C\nRow along', []);
    expect(items.flatMap(buildPreviewLines)).toMatchObject([
      {
        segments: [
          { chord: 'G', lyric: 'Row a' },
          { chord: 'C', lyric: 'long' },
        ],
      },
    ]);
  });

  it('joins the lines of double-spaced text', () => {
    expect(listKinds('G\n\nRow along\n\nC\n\nRow home')).toEqual(['chords', 'chords']);
  });

  it('joins the strings of a tablature staff', () => {
    expect(listKinds('e|--0--2--|\nB|--1--3--|')).toEqual(['tab']);
  });

  it('omits the lines that became fields', () => {
    expect(listKinds('Tin Roof by The Lamplighters\nCapo 2\n\n[Verse]\nG\nRow along')).toEqual([
      'other',
      'chords',
    ]);
  });

  it('applies a correction to each line with the same text', () => {
    const corrections = toggleLineKind([], { kind: 'chords', lineText: 'A' });
    const { songs } = buildPastePreview('G\nRow\nA\nlantern\nA\nlight', corrections);
    expect(songs[0]?.body).toBe('[G]Row\n[]A\nlantern\n[]A\nlight');
  });

  it('keeps a corrected first line in the preview', () => {
    const corrections = toggleLineKind([], { kind: 'chords', lineText: 'Am' });
    const { items } = buildPastePreview('Am\n\nG\nRow along', corrections);
    expect(items[0]).toMatchObject({ kind: 'lyric', lineText: 'Am' });
  });

  it('anchors a line that is corrected to chords', () => {
    const text = 'G softly now\nRow along the river';
    const corrections = toggleLineKind([], buildPastePreview(text, []).items[0]!);
    expect(buildPastePreview(text, corrections).songs[0]?.body).toMatch(/^\[G\]Ro/);
  });
});
