import { describe, expect, it } from 'vitest';

import { formatNote, getPitchClass, simplifyNote } from './note';

describe('formatNote', () => {
  it.each([
    ['letter', ['Bb', 'C', 'B', 'F#']],
    ['german', ['B', 'C', 'H', 'F#']],
    ['solfege', ['Sib', 'Do', 'Si', 'Fa#']],
  ] as const)('spells notes in %s notation', (notation, expectedNames) => {
    expect([-2, 0, 5, 6].map((note) => formatNote(note, notation))).toEqual(expectedNames);
  });
});

describe('getPitchClass', () => {
  it('gives F# and Gb the same pitch class', () => {
    expect([6, -6].map(getPitchClass)).toEqual([6, 6]);
  });
});

describe('simplifyNote', () => {
  it.each([
    ['Cb', 'B', -7],
    ['Fb', 'E', -8],
    ['E#', 'F', 11],
    ['B#', 'C', 12],
    ['F##', 'G', 13],
    ['Bbb', 'A', -9],
  ])('respells %s as %s', (_name, expectedName, note) => {
    expect(formatNote(simplifyNote(note))).toBe(expectedName);
  });
});
