import { describe, expect, it } from 'vitest';

import { insertChord, insertGrid, revertSmartPunctuation, type TextEdit } from './textEdits';

/** `^` marks the caret in the input and in the result. */
function applyEdit(
  markedText: string,
  createEdit: (text: string, offset: number) => TextEdit | null,
) {
  const edit = createEdit(markedText.replace('^', ''), markedText.indexOf('^'));
  return edit && `${edit.text.slice(0, edit.caretOffset)}^${edit.text.slice(edit.caretOffset)}`;
}

describe('insertChord in ChordPro', () => {
  it.each([
    ['in an empty text', '^', '[Am]^'],
    ['after a syllable that looks like a chord', 'A^', 'A[Am]^'],
    ['inside a word', 'be^low', 'be[Am]^low'],
    ['instead of the chord under the caret', '[G^7]Row', '[Am]^Row'],
    ['after an opening bracket', '[^Row on', '[Am]^Row on'],
    ['below a directive', '{c: In^tro}\nRow', '{c: Intro}\n[Am]^\nRow'],
    ['in an empty bar', '{sog}\n| ^. | . |\n{eog}', '{sog}\n| Am | ^. |\n{eog}'],
    ['in the last bar', '{sog}\n| G | ^. |\n{eog}', '{sog}\n| G | Am^ |\n{eog}'],
  ])('inserts %s', (_name, input, expected) => {
    expect(applyEdit(input, (text, offset) => insertChord(text, offset, 'Am', 'chordpro'))).toBe(
      expected,
    );
  });
});

describe('insertChord in chords over lyrics', () => {
  it.each([
    ['in an empty line', '^', 'Am^'],
    ['after another chord', 'G^', 'G Am^'],
    ['after the chord under the caret', 'G^maj7', 'Gmaj7 Am^'],
    ['before another chord', '^G', 'Am^ G'],
    ['without moving later chords', 'G   ^     C\nRow on and on', 'G   Am^   C\nRow on and on'],
    ['in a new line above a lyric', 'Row ^on', '    Am\nRow ^on'],
    ['in the chord line above a lyric', 'G        C\nRow ^on and on', 'G   Am   C\nRow ^on and on'],
    ['past the end of the chord line', 'G\nRow on ^home', 'G      Am\nRow on ^home'],
    ['in brackets where a line has inline chords', '[G]Row ^on', '[G]Row [Am]^on'],
    ['below a heading', '[Chorus]^', '[Chorus]\nAm^'],
  ])('inserts %s', (_name, input, expected) => {
    expect(
      applyEdit(input, (text, offset) => insertChord(text, offset, 'Am', 'chordsOverLyrics')),
    ).toBe(expected);
  });
});

describe('insertGrid', () => {
  const grid = '{start_of_grid}\n| ^. | . | . | . |\n{end_of_grid}';

  it('leaves a line to continue on', () => {
    expect(applyEdit('^', insertGrid)).toBe(`${grid}\n`);
  });

  it('does not split the line under the caret', () => {
    expect(applyEdit('Row ^on\nHome', insertGrid)).toBe(`Row on\n${grid}\nHome`);
  });

  it('does not separate a chord line from its lyric', () => {
    expect(applyEdit('G^   C\nRow on', insertGrid)).toBe(`G   C\nRow on\n${grid}\n`);
  });

  it('adds a row inside a grid', () => {
    expect(applyEdit('{sog}\n| G^ |\n{eog}', insertGrid)).toBe(
      '{sog}\n| G |\n| ^. | . | . | . |\n{eog}',
    );
  });
});

describe('revertSmartPunctuation', () => {
  it.each([
    ['G ^', 'G. ', 'G  ^'],
    ['e|-^0', 'e|—0', 'e|--^0'],
    ['| G ..^', '| G …', '| G ...^'],
  ])('reverts %j becoming %j', (input, newText, expected) => {
    expect(applyEdit(input, (text, offset) => revertSmartPunctuation(text, offset, newText))).toBe(
      expected,
    );
  });

  it('keeps a period that is typed before a space', () => {
    expect(revertSmartPunctuation('Mr Lantern', 2, 'Mr. Lantern')).toBeNull();
  });
});
