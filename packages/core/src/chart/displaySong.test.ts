import { describe, expect, it } from 'vitest';

import { formatChordPro } from './chordPro';
import { listChords } from './chordSymbols';
import { displaySong, getSoundingKey, getTransposePreference } from './displaySong';

const SONG = { body: '[G]Row [C]on [D7]home', originalKey: 'G', notation: 'letter' } as const;
const CAPO_SONG = { ...SONG, body: `{capo: 2}\n${SONG.body}`, originalKey: 'A' };

describe('displaySong', () => {
  it('transposes the chords and the key', () => {
    const { lines, soundingKey } = displaySong(SONG, { transpose: 2 });
    expect([soundingKey, listChords(lines)]).toEqual(['A', ['A', 'D', 'E7']]);
  });

  it('keeps a lowercase chord minor as a Nashville number', () => {
    const song = { body: '[C]Row [a]on [d7]home', originalKey: 'C', notation: 'german' } as const;
    const { chart } = displaySong(song, { nashville: true });
    expect(formatChordPro(chart)).toContain('[1]Row [6m]on [2m7]home');
  });

  it.each([
    ['[DO]Row [la]on [re7]home', '[1]Row [6m]on [2m7]home'],
    ['[do]Row [la]on [rem]home', '[1]Row [6]on [2m]home'],
  ])('reads lowercase solfège as minor only where case marks it: %s', (body, expected) => {
    const song = { body, originalKey: 'C', notation: 'solfege' } as const;
    expect(formatChordPro(displaySong(song, { nashville: true }).chart)).toContain(expected);
  });

  it('lowers the shapes under a capo, and not the sounding key', () => {
    expect(displaySong(SONG, { capo: 5 })).toMatchObject({
      soundingKey: 'G',
      shapeKey: 'D',
      capoLabel: 'Capo 5 – play in D',
    });
  });

  it('first shows a chart with its own capo as written', () => {
    const { lines, capoLabel } = displaySong(CAPO_SONG);
    expect([capoLabel, listChords(lines)]).toEqual(['Capo 2 – play in G', ['G', 'C', 'D7']]);
  });

  it('rewrites key and capo for a reader who removes the capo', () => {
    expect(formatChordPro(displaySong(CAPO_SONG, { capo: 0 }).chart)).toBe(
      '{key: A}\n[A]Row [D]on [E7]home',
    );
  });

  it("prefers a setlist's key to the reader's transposition", () => {
    expect(listChords(displaySong(SONG, { transpose: 2 }, 'Bb').lines)).toEqual(['Bb', 'Eb', 'F7']);
  });

  it("infers the key to reach a setlist's key", () => {
    const { lines } = displaySong({ ...SONG, originalKey: null }, null, 'A');
    expect(listChords(lines)).toEqual(['A', 'D', 'E7']);
  });

  it('shows the same Nashville numbers in any key', () => {
    const { chart } = displaySong(CAPO_SONG, { transpose: 3, nashville: true });
    expect(formatChordPro(chart)).toContain('[1]Row [4]on [5(7)]home');
  });
});

describe('getSoundingKey', () => {
  it("keeps a reader's own key when the stored chart is transposed", () => {
    expect(getSoundingKey('Bb', getTransposePreference('G', 'A'))).toBe('A');
  });

  it('follows the stored chart for a reader who chose no key', () => {
    expect(getSoundingKey('Bb', { transpose: 0, transposeBaseKey: 'G' })).toBe('Bb');
  });

  it('keeps the interval when the key is relabeled as its relative minor', () => {
    expect(getSoundingKey('Em', getTransposePreference('G', 'A'))).toBe('F#m');
  });
});
