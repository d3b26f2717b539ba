import { expect, it } from 'vitest';

import { repairChord } from './chordRepair';

it.each([
  ['Cc', 'C'],
  ['c7', 'C7'],
  ['DIF#', 'D/F#'],
  ['GiB', 'G/B'],
  ['Am7/c', 'Am7/C'],
  ['Fim', 'F#m'],
  ['FH', 'F#'],
  ['Gt#m', 'G#m'],
  ['CHT', 'C#7'],
  ['Ern', 'Em'],
  ['Fmai7', 'Fmaj7'],
  ['8b', 'Bb'],
  ['Dmi1', 'Dm11'],
  ['Cadd99', 'Cadd9'],
  ['F/7sus', 'F7sus'],
])('reads %s as %s', (text, expected) => {
  expect(repairChord(text)).toEqual([expected]);
});

it.each(['Gdim', 'F#m7b5', 'Cadd9', 'C6/9', 'Ami', 'Fis', 'Cism', 'H7', 'Sol7', 'FA', '(Em)'])(
  'leaves %s as it is',
  (symbol) => {
    expect(repairChord(symbol)).toEqual([symbol]);
  },
);

it('splits chords whose spaces were missed', () => {
  expect(repairChord('EF#mD/F#G')).toEqual(['E', 'F#m', 'D/F#', 'G']);
});

it.each(['God', 'Father', 'come', '|'])('finds no chord in %s', (text) => {
  expect(repairChord(text)).toEqual([]);
});
