import { describe, expect, it } from 'vitest';

import { parseChordPro } from './chordPro';
import { buildReadingLines } from './readingLines';
import { formatSegments } from './segments';

function readLines(source) {
  return buildReadingLines(parseChordPro(source));
}

function describeLines(source) {
  return readLines(source).map((line) =>
    line.type === 'lyric' ? formatSegments(line.segments) : `${line.type}: ${line.text}`,
  );
}

describe('buildReadingLines', () => {
  it('heads a numbered reference with its kind', () => {
    expect(describeLines('{Verse 2}\n[G]Row')).toEqual(['label: Verse 2', '[G]Row']);
  });

  it('expands a chorus reference', () => {
    expect(describeLines('{soc}\n[C]Row on\n{eoc}\n[G]Second mile\n{chorus}')).toEqual([
      'label: Chorus',
      '[C]Row on',
      '[G]Second mile',
      'label: Chorus',
      '[C]Row on',
    ]);
  });

  it('recalls a chorus by its label', () => {
    const source = '{soc: A}\nRow on\n{eoc}\n{soc: B}\nSail on\n{eoc}\n{chorus: A}';
    expect(describeLines(source).at(-1)).toBe('Row on');
  });

  it('applies a mid-song transposition to a recalled chorus', () => {
    const source = '{soc}\n[C]Row on\n{eoc}\n{transpose: 2}\n{transpose}\n{chorus}';
    expect(describeLines(source).at(-1)).toBe('[D]Row on');
  });

  it.each([
    '{start_of_verse: label="Verse 1"}',
    '{c: Verse 1:}',
    '[Verse 1]',
    'Verse 1:',
    'Verse 1',
  ])('starts a section at %s', (heading) => {
    expect(readLines(`Hum\n${heading}\nRow on`)).toMatchObject([
      { lineIndex: 0, sectionIndex: 0, sectionKind: 'other' },
      { lineIndex: 1, sectionIndex: 1, type: 'label', text: 'Verse 1' },
      { lineIndex: 2, sectionIndex: 1, sectionKind: 'verse' },
    ]);
  });

  it('shows one heading for a block that a comment names', () => {
    expect(describeLines('{c: Chorus 2}\n{soc}\nRow on\n{eoc}')).toEqual([
      'label: Chorus 2',
      'Row on',
    ]);
  });

  it('ends an unclosed chorus at a blank line', () => {
    expect(readLines('{soc}\nRow on\n\nSecond mile').at(-1)?.sectionKind).toBe('other');
  });

  it('ends an unclosed tab at a blank line', () => {
    expect(describeLines('{sot}\ne|-0-|\n\n[G]Row on')).toEqual(['tab: e|-0-|', '[G]Row on']);
  });

  it('hides markup, source comments and unknown directives', () => {
    expect(describeLines('# draft\n{x_patch: 1}\n[G]<b>Row</b> on')).toEqual(['[G]Row on']);
  });

  it('puts a chord line without brackets above its lyric', () => {
    expect(describeLines('G   C\nRow on')).toEqual(['[G]Row [C]on']);
  });

  it('shows words in a bracket as an annotation', () => {
    expect(describeLines('[G]Row on [Fade out]')).toEqual(['[G]Row on [*Fade out]']);
  });

  it.each(['|: Am . |2 F . :| x2', '|: [Am] . |2 [F] . :| x2'])('reads %s as a grid', (source) => {
    const beat = { text: '.', isChord: false };
    expect(readLines(source)).toMatchObject([
      {
        type: 'grid',
        bars: [
          { cells: [{ text: 'Am', isChord: true }, beat], startsRepeat: true, endsRepeat: false },
          { cells: [{ text: 'F', isChord: true }, beat], volta: '2', endsRepeat: true },
        ],
        suffix: 'x2',
      },
    ]);
  });

  it('keeps a barred line with words a lyric', () => {
    expect(describeLines('| [G]Row | [C]on |')).toEqual(['| [G]Row | [C]on |']);
  });
});
