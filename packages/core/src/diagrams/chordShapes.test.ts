import { describe, expect, it } from 'vitest';

import { getChordDefinitions, parseChordPro } from '../chart';
import { INSTRUMENTS } from '../library/instrument';
import { getChordShapes } from './chordShapes';

const ROOTS = ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'];
const MIDI_TUNINGS = {
  guitar: [40, 45, 50, 55, 59, 64],
  ukulele: [67, 60, 64, 69],
  mandolin: [55, 62, 69, 76],
  banjo: [67, 50, 55, 59, 62],
};
const INTERVALS_BY_SUFFIX = {
  '': [0, 4, 7],
  m: [0, 3, 7],
  5: [0, 7],
  dim: [0, 3, 6],
  dim7: [0, 3, 6, 9],
  aug: [0, 4, 8],
  sus2: [0, 2, 7],
  sus4: [0, 5, 7],
  '7sus4': [0, 5, 7, 10],
  6: [0, 4, 7, 9],
  69: [0, 2, 4, 7, 9],
  7: [0, 4, 7, 10],
  '7b5': [0, 4, 6, 10],
  '7#5': [0, 4, 8, 10],
  '7b9': [0, 1, 4, 7, 10],
  '7#9': [0, 3, 4, 7, 10],
  9: [0, 2, 4, 7, 10],
  11: [0, 2, 4, 5, 7, 10],
  13: [0, 2, 4, 5, 7, 9, 10],
  maj7: [0, 4, 7, 11],
  maj9: [0, 2, 4, 7, 11],
  m6: [0, 3, 7, 9],
  m7: [0, 3, 7, 10],
  m7b5: [0, 3, 6, 10],
  m9: [0, 2, 3, 7, 10],
  m11: [0, 2, 3, 5, 7, 10],
  mmaj7: [0, 3, 7, 11],
  add4: [0, 4, 5, 7],
  add9: [0, 2, 4, 7],
  madd9: [0, 2, 3, 7],
};

const listAbsoluteFrets = ({ frets, baseFret }) =>
  frets.map((fret) => (fret > 0 ? fret + baseFret - 1 : fret));

const listIntervals = (shape, instrument, root) =>
  listAbsoluteFrets(shape).flatMap((fret, index) =>
    fret < 0 ? [] : (MIDI_TUNINGS[instrument][index] + fret - ROOTS.indexOf(root)) % 12,
  );

function formatFirstShape(symbol, options = {}) {
  const [shape] = getChordShapes(symbol, { instrument: 'guitar', ...options });
  return listAbsoluteFrets(shape).join('').replaceAll('-1', 'x');
}

const parseDefinitions = (source) => getChordDefinitions(parseChordPro(source));

describe.each(INSTRUMENTS)('shapes for %s', (instrument) => {
  const chords = ROOTS.flatMap((root) =>
    Object.entries(INTERVALS_BY_SUFFIX).map(([suffix, intervals]) => {
      const symbol = root + suffix;
      return { symbol, root, intervals, shapes: getChordShapes(symbol, { instrument }) };
    }),
  );

  it('exist for every chord', () => {
    expect(chords.filter(({ shapes }) => shapes.length === 0)).toEqual([]);
  });

  it('sound only the notes of their chord', () => {
    for (const { symbol, root, intervals, shapes } of chords) {
      const sounded = shapes.flatMap((shape) => listIntervals(shape, instrument, root));
      expect(intervals, symbol).toEqual(expect.arrayContaining(sounded));
    }
  });

  it('span at most five frets', () => {
    expect(chords.filter(({ shapes }) => shapes.some((shape) => shape.fretCount > 5))).toEqual([]);
  });

  it('include alternative voicings', () => {
    expect(getChordShapes('G', { instrument }).length).toBeGreaterThanOrEqual(3);
  });
});

describe('getChordShapes', () => {
  it.each([
    ['guitar', 'C', 'x32010'],
    ['guitar', 'Bm', 'x24432'],
    ['guitar', 'G5', '355xxx'],
    ['ukulele', 'G', '0232'],
    ['mandolin', 'D', '2002'],
    ['banjo', 'G', '00000'],
    ['banjo', 'A', 'x2222'],
  ])('lists the usual %s shape of %s first', (instrument, symbol, expectedFrets) => {
    expect(formatFirstShape(symbol, { instrument })).toBe(expectedFrets);
  });

  it.each([
    ['B', 'german', 'Bb'],
    ['Hmi', 'german', 'Bm'],
    ['Sol7', 'solfege', 'G7'],
    ['A#', 'letter', 'Bb'],
  ])('reads %s in %s notation as %s', (symbol, notation, letterSymbol) => {
    expect(formatFirstShape(symbol, { notation })).toBe(formatFirstShape(letterSymbol));
  });

  it('gives a shape up the neck its base fret and barre', () => {
    expect(getChordShapes('C#m', { instrument: 'guitar' })[0]).toEqual({
      frets: [-1, 1, 3, 3, 2, 1],
      baseFret: 4,
      fretCount: 4,
      barres: [{ fret: 1, firstString: 1, lastString: 5 }],
    });
  });

  it('mirrors frets and barres for a left-handed player', () => {
    expect(getChordShapes('C#m', { instrument: 'guitar', isLeftHanded: true })[0]).toMatchObject({
      frets: [1, 2, 3, 3, 1, -1],
      barres: [{ fret: 1, firstString: 0, lastString: 4 }],
    });
  });

  it.each(ROOTS.slice(1))('plays C/%s on guitar as C above that bass', (bass) => {
    for (const shape of getChordShapes(`C/${bass}`, { instrument: 'guitar' })) {
      const intervals = listIntervals(shape, 'guitar', 'C');
      expect(intervals[0]).toBe(ROOTS.indexOf(bass));
      expect(new Set(intervals)).toEqual(new Set([0, 4, 7, ROOTS.indexOf(bass)]));
    }
  });

  it('falls back to the chord without its bass', () => {
    expect(formatFirstShape('D/F#', { instrument: 'ukulele' })).toBe('2220');
  });

  it.each(['N.C.', 'E7z'])('has no shape for %s', (symbol) => {
    expect(getChordShapes(symbol, { instrument: 'guitar' })).toEqual([]);
  });
});

describe('a definition in the song', () => {
  it('comes before the usual shape', () => {
    const definitions = parseDefinitions('{define: G base-fret 3 frets 1 3 3 2 1 1}');
    expect(formatFirstShape('G', { definitions })).toBe('355433');
  });

  it('gives an unknown chord a shape', () => {
    const definitions = parseDefinitions('{define: E7z base-fret 1 frets 0 2 0 1 3 x}');
    expect(formatFirstShape('E7z', { definitions })).toBe('02013x');
  });

  it('does not replace the plain chord if its name has a footnote mark', () => {
    const definitions = parseDefinitions('{define: G* base-fret 3 frets 1 3 3 2 1 1}');

    expect(formatFirstShape('G*', { definitions })).toBe('355433');
    expect(formatFirstShape('G', { definitions })).toBe('320003');
  });

  it('applies only to the instrument on which it sounds the chord', () => {
    const definitions = parseDefinitions('{define: G base-fret 1 frets 7 5 2 3}');

    expect(formatFirstShape('G', { definitions, instrument: 'mandolin' })).toBe('7523');
    expect(formatFirstShape('G', { definitions, instrument: 'ukulele' })).toBe('0232');
  });
});
