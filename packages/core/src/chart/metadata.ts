import { compact } from 'es-toolkit';

import { inferKey, isKnownChord, type Key, parseKey, transposeKey } from '../chords';
import { areChordsDiatonic, scoreKeyFit } from '../chords/keyInference';
import { CAPO_RANGE } from '../library/limits';
import { collectChords } from './chordSymbols';
import { getDirectiveValues, isDirective } from './directives';
import type { Chart, ChartLine } from './model';

export interface Credits {
  /** Without a leading copyright sign. */
  copyright: string | null;
  ccliNumber: string | null;
}

const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x xi'.split(' ');
const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');
const CARDINALS = 'one two three four five six seven eight nine ten'.split(' ');

/** Reads a fret from `2`, `3rd fret`, `III` or `on second fret`; returns null if there is none. */
export function parseCapo(text: string): number | null {
  for (const word of text.toLowerCase().match(/-?\d+|[a-z]+/g) ?? []) {
    if (word === 'no' || word === 'none') return 0;
    const names = [ROMAN_NUMERALS, ORDINALS, CARDINALS].find((list) => list.includes(word));
    const fret = names ? names.indexOf(word) + 1 : Number.parseInt(word, 10);
    if (!Number.isNaN(fret)) return fret >= CAPO_RANGE.min && fret <= CAPO_RANGE.max ? fret : null;
  }
  return null;
}

/** Returns the fret for which the chords are written; 0 without a `{capo}`. */
export function getSourceCapo(chart: Chart): number {
  const [value] = getDirectiveValues(chart.lines, 'capo');
  return value === undefined ? 0 : (parseCapo(value) ?? 0);
}

/** Reads the semitones of a `{transpose}`; an empty or invalid value is 0. */
export function parseTransposition(value: string): number {
  return Number.parseInt(value, 10) % 12 || 0;
}

export function hasChords(line: ChartLine): boolean {
  if (line.type !== 'lyric') return line.type === 'chords';
  return line.segments.some(({ chord }) => chord !== null && isKnownChord(chord));
}

/** Counts the lines before the first chord. A `{key}` or `{transpose}` after them is a key change. */
export function countHeaderLines(lines: ChartLine[]): number {
  const index = lines.findIndex(hasChords);
  return index < 0 ? lines.length : index;
}

/**
 * Moves a `{key}` that follows the first chord into a header that has none, if it is no key change:
 * it ends the file, or the chords before it are in that key too.
 */
export function hoistKeyDirective(chart: Chart): Chart {
  const { lines, notation } = chart;
  const index = lines.findIndex((line) => isDirective(line, 'key'));
  const keyLine = lines[index];
  if (keyLine?.type !== 'directive' || index < countHeaderLines(lines)) return chart;
  const key = parseKey(keyLine.value, notation);
  if (!key) return chart;

  const [earlierLines, laterLines] = [lines.slice(0, index), lines.slice(index + 1)];
  const symbols = collectChords(earlierLines);
  const writtenKey = resolveWrittenKey(chart, key);
  const isSongKey =
    !laterLines.some(hasChords) ||
    inferKey(symbols, notation) === writtenKey ||
    areChordsDiatonic(symbols, writtenKey, notation);
  return isSongKey ? { lines: [keyLine, ...earlierLines, ...laterLines], notation } : chart;
}

/** Returns the key of the chords as written, from the header's `{key}` or else by inference. */
export function detectWrittenKey(chart: Chart): Key | null {
  const { lines, notation } = chart;
  const [value] = getDirectiveValues(lines.slice(0, countHeaderLines(lines)), 'key');
  const declaredKey = value === undefined ? null : parseKey(value, notation);
  return declaredKey
    ? resolveWrittenKey(chart, declaredKey)
    : inferKey(collectChords(lines), notation);
}

/** Under a capo, some authors declare the key of the shapes and others the sounding key. */
export function resolveWrittenKey(chart: Chart, declaredKey: Key): Key {
  const { lines, notation } = chart;
  const capo = getSourceCapo(chart);
  if (capo === 0) return declaredKey;

  const symbols = collectChords(lines);
  const shapeKey = transposeKey(declaredKey, -capo);
  const isSoundingKey =
    scoreKeyFit(symbols, shapeKey, notation) > scoreKeyFit(symbols, declaredKey, notation);
  return isSoundingKey ? shapeKey : declaredKey;
}

/** Returns the key in which the chart sounds when played with its own capo. */
export function detectSoundingKey(chart: Chart): Key | null {
  const writtenKey = detectWrittenKey(chart);
  return writtenKey && transposeKey(writtenKey, getSourceCapo(chart));
}

export function getCredits({ lines }: Chart): Credits {
  const [copyright] = getDirectiveValues(lines, 'copyright');
  const [ccliNumber = null] = getDirectiveValues(lines, 'ccli');
  return { copyright: copyright?.replace(/^(?:©|\(c\)) */i, '') ?? null, ccliNumber };
}

/** Returns the lines that licenses require under a chart. */
export function formatCreditLines(chart: Chart): string[] {
  const { copyright, ccliNumber } = getCredits(chart);
  return compact([copyright && `© ${copyright}`, ccliNumber && `CCLI Song # ${ccliNumber}`]);
}
