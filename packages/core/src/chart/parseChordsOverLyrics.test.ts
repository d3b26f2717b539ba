import { describe, expect, it } from 'vitest';

import { formatChordPro } from './chordPro';
import { parseChordsOverLyrics } from './parseChordsOverLyrics';
import { buildReadingLines } from './readingLines';

function convertText(text, overrides = {}) {
  return formatChordPro(parseChordsOverLyrics(text, { overrides }));
}

describe('parseChordsOverLyrics', () => {
  it.each([
    ['N.C.', 'N.C.     G\nHold the ferry', '[N.C.]Hold the [G]ferry'],
    ['chords past the lyric', 'G        C  D\nRow on', '[G]Row on [C] [D]'],
    ['tabs', 'G\tC\nRow the boat', '[G]Row the [C]boat'],
    ['non-breaking spaces', 'G\u00a0\u00a0\u00a0C\nRow\u00a0on', '[G]Row [C]on'],
    ['site markup', '[tab][ch]G[/ch]   [ch]C[/ch]\nRow on[/tab]', '[G]Row [C]on'],
    ['decomposed accents', 'G    C\nCafe\u0301 noir', '[G]Café [C]noir'],
    ['double-width characters', 'G   C\n划船回家', '[G]划船[C]回家'],
    ['double spacing', 'G\n\nRow on\n\nC\n\nSail on', '[G]Row on\n[C]Sail on'],
    ['a label and a repeat count', 'Intro: Em C (x2)', '{comment: Intro}\n[Em] [C] [*(x2)]'],
    ['Cyrillic homoglyphs', '\u0410m    \u0421\nПлыви домой', '[\u0410m]Плыви [\u0421]домой'],
    ['a repeat count that touches its chord', 'Gx2 C', '[G] [*x2] [C]'],
    ['an abbreviated label', 'V1: G C', 'V1:\n[G] [C]'],
    ['chords to the right', 'Row on    G C\nSail home\tD', 'Row on [G] [C]\nSail home [D]'],
    ['chords after a bar line', 'Row on | a G\nSail home | C', 'Row on [a] [G]\nSail home [C]'],
    ['a repeated solfège chord', 'DO   FA\nVoga via\nFA FA DO', '[DO]Voga [FA]via\n[FA] [FA] [DO]'],
    [
      'a lyric of solfège words',
      'Lam Fa\nMi sol\nDo   Mi7\nRema ya',
      '[Lam]Mi s[Fa]ol\n[Do]Rema [Mi7]ya',
    ],
    ['a lyric that starts with #', '   G\n#1 oar', ' #1 [G]oar'],
    ['a list of chords', 'Chords used: G, C', '{comment: Chords used}\n[G] [C]'],
    ['the lyric Go in a solfège song', '[DO]Time [FA]to\nGo', '[DO]Time [FA]to\nGo'],
    ['an echoed vocalise', 'G\nLa la la    (La la la)', '[G]La la la    (La la la)'],
    ['partly bracketed chords', '[D] Bm A G', '[D] [Bm] [A] [G]'],
    ['dashed chords', 'C-G-Am', '[C] [*-] [G] [*-] [Am]'],
    ['a remark', 'G   (let ring)\nRow on', '[G]Row [*(let ring)]on'],
    ['a spaced suffix', 'G add9  C\nRow the boat', '[G add9]Row the [C]boat'],
    ['a mistyped chord', 'G   Camj7\nRow on', '[G]Row [Camj7]on'],
    ['chords in parentheses', '(G)Row (C)on', '[G]Row [C]on'],
    ['solfège', 'Sol\nRema\nDo\nla la la', '[Sol]Rema\n[Do]la la la'],
    [
      'a barred line',
      '|: Am | F | C | G :|',
      '{start_of_grid}\n|: Am | F | C | G :|\n{end_of_grid}',
    ],
  ])('reads %s', (_feature, text, expectedSource) => {
    expect(convertText(text)).toBe(expectedSource);
  });

  it.each(['A lantern on the water\n2. Down the gravel lane', 'La la la\nAm I home', 'A mi\nlado'])(
    'keeps "%s" as lyrics',
    (text) => {
      expect(convertText(text)).toBe(text);
    },
  );

  it.each([
    'e|--0--2\\0--|\nB|--1--3/5--|',
    '   G\ne|--3--|',
    'E|-0-|',
    'G: 320003',
    'G      C\n320003 x32010',
    '  EADGBe\nG 320003',
    '  E A D G B E\nG 3 2 0 0 0 3',
  ])('keeps "%s" verbatim as tablature', (text) => {
    expect(convertText(text)).toBe(`{start_of_tab}\n${text}\n{end_of_tab}`);
  });

  it('keeps the verse that a license footer directly follows', () => {
    expect(convertText('Morning fills the valley\nCCLI Song # 0000000\n© 2020 Example Music')).toBe(
      '{meta: ccli 0000000}\n{copyright: 2020 Example Music}\nMorning fills the valley',
    );
  });

  it('reads a line as chords when told to', () => {
    expect(convertText('G   softly\nRow on', { 0: 'chords' })).toBe('[G]Row [*softly]on');
  });

  it('keeps a line a lyric when told to, also after saving', () => {
    const body = convertText('A B C\nRow on', { 0: 'lyric' });
    expect(buildReadingLines(parseChordsOverLyrics(body))).toMatchObject([
      { segments: [{ chord: null, lyric: 'A B C' }] },
      { segments: [{ chord: null, lyric: 'Row on' }] },
    ]);
  });
});
