import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getPitchClass, listKeys, normalizeSemitones, parseChord } from '../chords';
import { formatChordPro, parseChordPro } from './chordPro';
import { findChordRanges } from './chordRanges';
import { collectChords } from './chordSymbols';
import { displaySong } from './displaySong';
import { formatChordsOverLyrics } from './formatChordsOverLyrics';
import { parseChordsOverLyrics } from './parseChordsOverLyrics';
import { parseSong } from './parseSongs';
import { transposeChart } from './transposeChart';

fc.configureGlobal({ seed: 1, numRuns: 1000 });

function joinArray(item, separator, maxLength) {
  return fc.array(item, { minLength: 1, maxLength }).map((items) => items.join(separator));
}

const note = fc.constantFrom(...'C C# Db D Eb E F F# Gb G G# Ab A A# Bb B'.split(' '));
const suffix = fc.constantFrom('', 'm', '7', 'maj7', 'sus4', 'm7b5', '(add9)');
const chord = fc
  .tuple(note, suffix, fc.option(note, { freq: 2 }))
  .map(([root, quality, bass]) => root + quality + (bass ? `/${bass}` : ''));
const bracket = fc.oneof(chord, chord, fc.constantFrom('N.C.', '*rit.', '*let ring', 'Xyz'));
const syllable = fc.constantFrom(
  '',
  ' ',
  'a',
  'A ',
  'row ',
  'lan',
  'tern, ',
  'café ',
  'אור ',
  '🎵',
);
const segment = fc.tuple(syllable, bracket, syllable).map(([a, b, c]) => `${a}[${b}]${c}`);
const line = fc.oneof(
  joinArray(segment, '', 5),
  joinArray(chord, ' | ', 4).map((bars) => `{sog}\n| ${bars} |\n{eog}`),
  fc.constantFrom('', 'Row the boat', '{soc}', '{eoc}', '{chorus}', '{comment: Verse 1}', '# note'),
);
const body = joinArray(line, '\n', 10);
const semitones = fc.integer({ min: -11, max: 11 });
const fragment = fc.constantFrom(
  ...'[]{}()|:\n\t -/*#',
  'G',
  'Am',
  'La',
  '{sot}',
  '{key:',
  'Intro',
);
const arbitraryText = joinArray(fc.oneof(fragment, fc.string({ unit: 'binary' }), line), '', 30);

function listRoots(lines, offset = 0) {
  return collectChords(lines).map((symbol) =>
    normalizeSemitones(getPitchClass(parseChord(symbol)!.root) + offset),
  );
}

describe('any text', () => {
  it('imports and displays with consecutive line indexes', async () => {
    await fc.assert(
      fc.property(arbitraryText, semitones, (text, transpose) => {
        const { lines } = displaySong(parseSong(text), { transpose });
        expect(lines.map(({ lineIndex }) => lineIndex)).toEqual([...lines.keys()]);
      }),
    );
  });

  it('has chord ranges that point at their symbols', async () => {
    await fc.assert(
      fc.property(
        arbitraryText,
        fc.constantFrom('chordpro', 'chordsOverLyrics'),
        (text, format) => {
          const ranges = findChordRanges(text, format);
          expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(
            ranges.map((range) => range.symbol),
          );
        },
      ),
    );
  });
});

describe('any chart', () => {
  it('is written back as the same ChordPro', async () => {
    await fc.assert(
      fc.property(body, (source) => {
        expect(formatChordPro(parseChordPro(source))).toBe(source);
      }),
    );
  });

  it('changes only in spacing through chords over lyrics', async () => {
    await fc.assert(
      fc.property(body, (source) => {
        const chart = parseChordsOverLyrics(formatChordsOverLyrics(parseChordPro(source)));
        expect(formatChordPro(chart).replaceAll(' ', '')).toBe(source.replaceAll(' ', ''));
      }),
    );
  });

  it('has every root moved by a transposition', async () => {
    await fc.assert(
      fc.property(body, semitones, (source, offset) => {
        const chart = parseChordPro(source, 'letter');
        expect(listRoots(transposeChart(chart, offset).lines)).toEqual(
          listRoots(chart.lines, offset),
        );
      }),
    );
  });

  it('has no Cb, Fb, E#, B# or double accidental after a transposition', async () => {
    await fc.assert(
      fc.property(body, fc.integer({ min: 1, max: 11 }), (source, offset) => {
        const { lines } = transposeChart(parseChordPro(source), offset);
        expect(collectChords(lines).join(' ')).not.toMatch(/[CF]b|[EB]#|##|bb/);
      }),
    );
  });

  it('sounds the same under any capo', async () => {
    await fc.assert(
      fc.property(body, fc.constantFrom(...listKeys(false)), fc.nat(11), (source, key, capo) => {
        const song = { body: source, originalKey: null, notation: 'letter' } as const;
        expect(listRoots(displaySong(song, { capo }, key).lines, capo)).toEqual(
          listRoots(displaySong(song, null, key).lines),
        );
      }),
    );
  });

  it('has the same lines in any key and as Nashville numbers', async () => {
    await fc.assert(
      fc.property(body, semitones, fc.boolean(), (source, transpose, nashville) => {
        const song = { body: source, originalKey: 'C', notation: 'letter' } as const;
        const listTypes = (preference) =>
          displaySong(song, preference).lines.map(({ type }) => type);
        expect(listTypes({ transpose, nashville })).toEqual(listTypes(null));
      }),
    );
  });
});
