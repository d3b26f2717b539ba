import { describe, expect, it } from 'vitest';

import { formatKey, parseKey, transposeKey } from './key';

describe('parseKey', () => {
  it.each([
    ['H Moll', 'Bm'],
    ['B-Dur', 'Bb'],
    ['fis-moll', 'F#m'],
    ['RÉm', 'Dm'],
    ['Si bémol majeur', 'Bb'],
    ['B♭', 'Bb'],
    ['[G]', 'G'],
    ['bb', 'Bb'],
    ['E flat minor', 'Ebm'],
    [' F# m ', 'F#m'],
    ['G (capo 2)', 'G'],
  ])('reads "%s" as %s', (text, expectedKey) => {
    expect(parseKey(text)).toBe(expectedKey);
  });

  it.each(['', 'TBD', 'Any'])('finds no key in "%s"', (text) => {
    expect(parseKey(text)).toBeNull();
  });
});

describe('formatKey', () => {
  it("writes a key in the song's notation", () => {
    expect([formatKey('Bm', 'german'), formatKey('Bb', 'solfege')]).toEqual(['Hm', 'Sib']);
  });
});

describe('transposeKey', () => {
  it('chooses the conventional spelling for the mode', () => {
    expect([transposeKey('C', 1), transposeKey('Cm', 1)]).toEqual(['Db', 'C#m']);
  });

  it('keeps the spelling of a key that does not move', () => {
    expect(transposeKey('Gb', 12)).toBe('Gb');
  });
});
