import { describe, expect, it } from 'vitest';

import { createLayout, listRows, renderText } from './test/fixtures';
import { listGeometryViolations } from './test/layoutViolations';

describe('lyric rows', () => {
  it('keeps a space between adjacent chords and adds no empty lyric row', () => {
    expect(renderText('[A][Bm7][E/G#]')).toEqual(['A Bm7 E/G#']);
  });

  it('shows the signs of a chord-only line among its chords', () => {
    expect(renderText('[A] - [Bm7] x2')).toEqual(['A - Bm7 x2']);
  });

  it('treats sung numbers as a lyric', () => {
    expect(renderText('[A]1, 2, [D]3')).toEqual(['A     D', '1, 2, 3']);
  });

  it('pads a syllable that is narrower than its chord', () => {
    expect(renderText('[Cmaj7]I [G]go')).toEqual(['Cmaj7 G', 'I     go']);
  });

  it('does not break at a mid-word chord', () => {
    expect(renderText('[G]Carry the lantern be[D]yond', 20)).toEqual([
      'G',
      'Carry the lantern',
      '  D',
      'beyond',
    ]);
  });

  it('wraps a word whose chord would overflow', () => {
    expect(renderText('Carry it [Cmaj7]on', 12)).toEqual(['Carry it', 'Cmaj7', 'on']);
  });

  it('does not wrap a line of exactly the available width', () => {
    expect(renderText('Carry it on', 11)).toEqual(['Carry it on']);
  });

  it('breaks a word that is wider than a row', () => {
    expect(renderText('[G]Glooooooooria', 8)).toEqual(['G', 'Glooooo', 'oooria']);
  });

  it('does not rejoin a broken word that kerning makes too wide', () => {
    const layout = createLayout('the punishment,', {
      viewport: { width: 320, height: 440 },
      fontSize: 44,
    });
    expect(listGeometryViolations(layout)).toEqual([]);
  });

  it('wraps an annotation that is wider than a row at its spaces', () => {
    expect(renderText('[*slow down here]Row', 11)).toEqual(['slow down', 'here', 'Row']);
  });

  it('wraps Chinese between characters, but not before punctuation', () => {
    expect(renderText('山高水長，月明', 4)).toEqual(['山高水', '長，月', '明']);
  });

  it('indents a wrapped row', () => {
    const rows = listRows(createLayout('I know dark clouds will gather round me'), 'lyric');
    expect(rows.map((row) => row.x)).toEqual([16, expect.closeTo(33.6)]);
  });

  it('starts a right-to-left line at the right edge', () => {
    const [row] = listRows(createLayout('[Am]אור [G]בחלון'), 'lyric');
    const [first, second] = row.segments;

    expect(first).toMatchObject({ symbol: { text: 'Am' }, text: 'אור ' });
    expect(first.x + first.width).toBeCloseTo(row.width);
    expect(second).toMatchObject({ symbol: { text: 'G' }, text: 'בחלון' });
    expect(second.x + second.width).toBeCloseTo(first.x);
  });

  it('takes the direction of each line from its first letter', () => {
    const rows = listRows(createLayout('"אור" light\n"Light" אור'), 'lyric');
    expect(rows.map((row) => row.isRightToLeft)).toEqual([true, false]);
  });
});
