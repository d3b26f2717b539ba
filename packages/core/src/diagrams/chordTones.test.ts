import { describe, expect, it } from 'vitest';

import { getChordTones } from './chordTones';

const NOTE_NAMES = ['C', 'Db', 'D', 'Eb', 'E', 'F', 'Gb', 'G', 'Ab', 'A', 'Bb', 'B'];

const formatNotes = (pitchClasses) => pitchClasses.map((note) => NOTE_NAMES[note]).join(' ');

describe('getChordTones', () => {
  it.each([
    ['C Cmaj CM Cdur', 'C E G'],
    ['Cm Cmi Cmin C- Cmoll', 'C Eb G'],
    ['C5 C(no3)', 'C G'],
    ['C6', 'C E G A'],
    ['C69 C6/9 C6add9', 'C D E G A'],
    ['C7', 'C E G Bb'],
    ['Cmaj7 CM7 CMaj7 Cma7 CΔ C7M', 'C E G B'],
    ['Cm(maj7) CmM7 Cm#7 Cmi7+', 'C Eb G B'],
    ['Cm7b5 Cm7-5 Cø', 'C Eb Gb Bb'],
    ['Cdim C°', 'C Eb Gb'],
    ['Cdim7 Co7', 'C Eb Gb A'],
    ['Caug C+ C5+', 'C E Ab'],
    ['Caug7 C+7 C7+ C7#5', 'C E Ab Bb'],
    ['Csus Csus4 C4', 'C F G'],
    ['Csus2 C2', 'C D G'],
    ['C7sus4 C7sus C7/4', 'C F G Bb'],
    ['Cadd9 Cadd2 C(9) C+2', 'C D E G'],
    ['Cmadd9', 'C D Eb G'],
    ['C9 C7/9', 'C D E G Bb'],
    ['C7b9 C7(b9) C7/9-', 'C Db E G Bb'],
    ['C7#9 C7+9', 'C Eb E G Bb'],
    ['Cm11', 'C D Eb F G Bb'],
    ['C13b9', 'C Db E F G A Bb'],
  ])('reads %s as %s', (symbols, expectedNotes) => {
    for (const symbol of symbols.split(' ')) {
      expect(formatNotes(getChordTones(symbol).allowed), symbol).toBe(expectedNotes);
    }
  });

  it('reads 7+ as a major seventh in solfège', () => {
    expect(formatNotes(getChordTones('Do7+', 'solfege').allowed)).toBe('C E G B');
  });

  it('requires the third, seventh and highest extension of a large chord', () => {
    expect(formatNotes(getChordTones('C13').required)).toBe('E A Bb');
  });

  it.each(['N.C.', 'E7z', 'G37'])('returns null for %s', (symbol) => {
    expect(getChordTones(symbol)).toBeNull();
  });
});
