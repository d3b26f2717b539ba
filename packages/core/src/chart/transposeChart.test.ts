import { describe, expect, it } from 'vitest';

import { formatChordPro, parseChordPro } from './chordPro';
import { transposeChart } from './transposeChart';

function transposeSource(source, semitones = 2) {
  return formatChordPro(transposeChart(parseChordPro(source), semitones));
}

describe('transposeChart', () => {
  it('keeps the scale degree of borrowed chords', () => {
    expect(transposeSource('{key: C}\n[Ab]Rust and [Bb]rain [G/B]roll [C]home', 7)).toBe(
      '{key: G}\n[Eb]Rust and [F]rain [D/F#]roll [G]home',
    );
  });

  it('corrects a carelessly spelled diatonic chord', () => {
    expect(transposeSource('{key: F}\n[F] [A#]', 5)).toBe('{key: Bb}\n[Bb] [Eb]');
  });

  it('respells nothing without a transposition', () => {
    expect(transposeSource('{key: Gb}\n[Cb] [A#]', 0)).toBe('{key: Gb}\n[Cb] [A#]');
  });

  it('spells each part of a song for its own key', () => {
    expect(transposeSource('{key: C}\n[F]\n{key: D}\n[F#m]', 4)).toBe(
      '{key: E}\n[A]\n{key: F#}\n[A#m]',
    );
  });

  it.each([
    ['German', '{key: F}\n[F]Leiser [B]Wind am [H7]Tor', '{key: G}\n[G]Leiser [C]Wind am [C#7]Tor'],
    ['letter', '[C] [Do7] [Do] [G]', '[D] [Eo7] [Eo] [A]'],
    ['Czech', '[Ami] [E7]', '[Hmi] [F#7]'],
    ['solfège', '[Do] [SOL7/SI] [lam]', '[Re] [LA7/DO#] [sim]'],
  ])('stays in %s notation', (_notation, source, expectedSource) => {
    expect(transposeSource(source)).toBe(expectedSource);
  });

  it.each([
    [
      'a grid',
      '{key: G}\n{start_of_grid}\n| G . D/F# . | % |\n{end_of_grid}',
      '{key: A}\n{start_of_grid}\n| A . E/G# . | % |\n{end_of_grid}',
    ],
    ['a lyric after an unclosed tab', '{sot}\ne|--3--|\n[G]Row', '{sot}\ne|--3--|\n[A]Row'],
    ['parentheses', '[(G] [C)] [D(hold)]', '[(A] [D)] [E(hold)]'],
    ['one bracket', '[G-C] [| G /// | D/// |] [E riff]', '[A-D] [| A /// | E/// |] [F# riff]'],
    ['a line without brackets', 'G C D', 'A D E'],
    ['a partly bracketed grid', '| [G] . | C . |', '| [A] . | D . |'],
    ['a comment', '{c: Solo: G C D, end on G}\n[G]', '{c: Solo: A D E, end on A}\n[A]'],
  ])('moves the chords in %s', (_location, source, expectedSource) => {
    expect(transposeSource(source)).toBe(expectedSource);
  });

  it.each([
    ['typographic signs', '[C△7] [G⁷] [B˚]', '[D△7] [A⁷] [C#˚]'],
    ['rare suffixes', '[C1] [B0] [Fadd10] [Gdom7]', '[D1] [C#0] [Gadd10] [Adom7]'],
    ['a spaced suffix', '[C maj7] [A min]', '[D maj7] [B min]'],
    ['Cyrillic homoglyphs', '[\u0410m] [\u04157] [\u0421]', '[Bm] [F#7] [D]'],
    ['full-width characters', '[Ａ] [F＃m]', '[B] [G#m]'],
    ['a misplaced sharp', '[D] [Fm#]', '[E] [G#m]'],
    ['a missing slash', '[G] [DF#]', '[A] [E/G#]'],
    ['Portuguese accents', '[Dó] [Fá] [Lám]', '[Re] [Sol] [Sim]'],
    ['an uppercase flat', '[FA] [SIB]', '[SOL] [DO]'],
  ])('moves chords with %s', (_spelling, source, expectedSource) => {
    expect(transposeSource(source)).toBe(expectedSource);
  });

  it.each([
    '{comment: V1 C V2 C B C C}',
    'V1 C C B B C C',
    '[B Section]',
    '[N.C.] [Xyz] [*A] [6m]',
    '[A cappella] [Part B] [D.C. al Fine]',
    '{comment: A little slower}',
    '{comment: Verse A}',
    '{comment: Tuning D A D G A D}',
    '{sot}\nG\ne|--3--|\n{eot}',
    'La la la',
  ])('leaves "%s" as it is', (source) => {
    expect(transposeSource(source)).toBe(source);
  });
});
