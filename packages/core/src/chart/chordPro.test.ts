import { describe, expect, it } from 'vitest';

import { getChordDefinitions } from './chordDefinitions';
import { formatChordPro, parseChordPro } from './chordPro';
import { listChords } from './chordSymbols';
import { getCredits } from './metadata';

describe('parseChordPro', () => {
  it('keeps comments, unknown directives and spacing', () => {
    const source = '# draft\n{T:River Road}\n{x_patch: 12}\n\n  [G]Row  [*rit.]on [Xyz]\n';
    expect(formatChordPro(parseChordPro(source))).toBe(source);
  });

  it.each([
    ['[G Row [C]on', '[G] Row [C]on'],
    ['Row {Em]on', 'Row [Em]on'],
    ['Row [Em}on', 'Row [Em]on'],
    ['Row on [D', 'Row on [D]'],
    ['Row [slowly on', 'Row [slowly on'],
  ])('reads the mistyped bracket in "%s"', (source, expectedSource) => {
    expect(formatChordPro(parseChordPro(source))).toBe(expectedSource);
  });
});

describe('listChords', () => {
  it('lists each playable chord once, in order', () => {
    const chart = parseChordPro('[G]Row [N.C.]on [(G)] [C-D] [Xyz]\n{sog}\n| Em . | C . |\n{eog}');
    expect(listChords(chart.lines)).toEqual(['G', 'C', 'D', 'Em']);
  });
});

describe('getChordDefinitions', () => {
  it('reads frets, fingers and the instrument', () => {
    const chart = parseChordPro('{define-ukulele: D base-fret 2 frets x 1 1 0 fingers - 1 2 0}');
    expect(getChordDefinitions(chart)).toEqual([
      {
        name: 'D',
        instrument: 'ukulele',
        baseFret: 2,
        frets: [-1, 1, 1, 0],
        fingers: [0, 1, 2, 0],
      },
    ]);
  });
});

describe('getCredits', () => {
  it('reads the copyright and the song number, not the license number', () => {
    const chart = parseChordPro('{ccli_license: 1}\n{meta: ccli 22}\n{copyright: © 2020 Example}');
    expect(getCredits(chart)).toEqual({ copyright: '2020 Example', ccliNumber: '22' });
  });
});
