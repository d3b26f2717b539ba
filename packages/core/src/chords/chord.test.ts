import { describe, expect, it } from 'vitest';

import { getChordQuality, parseChord } from './chord';
import { formatNote } from './note';

describe('parseChord', () => {
  it.each([
    ['F#m7b5/E', 'F#', 'm7b5', 'E'],
    ['B♭maj7', 'Bb', 'maj7', null],
    ['D6/9', 'D', '6/9', null],
    ['Eb2(no3)', 'Eb', '2(no3)', null],
    ['(C/G)', 'C', '', 'G'],
    ['G / B', 'G', '', 'B'],
    ['Am7*', 'A', 'm7', null],
    ['Asus', 'A', 'sus', null],
    ['As7', 'Ab', '7', null],
    ['Hmi/Fis', 'B', 'mi', 'F#'],
    ['Fadd9', 'F', 'add9', null],
    ['Faadd9', 'F', 'add9', null],
    ['Sol7/Si', 'G', '7', 'B'],
    ['MIb', 'Eb', '', null],
  ])('reads %s', (symbol, root, suffix, bass) => {
    const chord = parseChord(symbol)!;
    const bassName = chord.bass === null ? null : formatNote(chord.bass);
    expect([formatNote(chord.root), chord.suffix, bassName]).toEqual([root, suffix, bass]);
  });

  it.each(['', 'Bridge', 'Fade', 'Be', 'Add', 'Solo', 'Hmmm', 'His', 'Bob', 'N.C.'])(
    'rejects "%s"',
    (text) => {
      expect(parseChord(text)).toBeNull();
    },
  );

  it('reads B as B flat in German notation', () => {
    expect(parseChord('B', 'german')).toEqual(parseChord('Bb'));
  });

  it('reads a lowercase letter as minor in German notation', () => {
    expect(parseChord('a7', 'german')).toEqual(parseChord('Am7'));
  });
});

describe('getChordQuality', () => {
  it.each([
    ['major', ['', '7', 'maj7', 'ma7', 'M7', 'sus4']],
    ['minor', ['m', 'mi7', 'min', '-7', 'madd9', 'mmaj7']],
    ['diminished', ['dim', '°7', 'm7b5', 'm7-5', 'ø']],
  ])('recognizes %s suffixes', (quality, suffixes) => {
    expect(new Set(suffixes.map(getChordQuality))).toEqual(new Set([quality]));
  });
});
