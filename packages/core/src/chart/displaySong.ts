import {
  formatKey,
  getKeyInterval,
  getKeySignature,
  getPitchClass,
  type Key,
  type Notation,
  transposeKey,
} from '../chords';
import { parseChordPro } from './chordPro';
import { createDirective } from './directives';
import { countHeaderLines, detectSoundingKey, getSourceCapo } from './metadata';
import type { Chart, ReadingLine } from './model';
import { buildReadingLines } from './readingLines';
import { convertToNashville, transposeChart } from './transposeChart';

export interface StoredChart {
  body: string;
  /** The key in which `body` sounds with its own capo; null to infer it. */
  originalKey: Key | null;
  notation: Notation;
}

export interface TransposePreference {
  transpose: number;
  /** The song's `originalKey` when `transpose` was chosen. */
  transposeBaseKey: Key | null;
}

export interface ReaderPreference extends TransposePreference {
  /** Null stands for the capo of the source. */
  capo: number | null;
  nashville: boolean;
}

export interface DisplayedSong {
  /** The chords as displayed, under a `{key}` and `{capo}` that match them. */
  chart: Chart;
  lines: ReadingLine[];
  /** The stored key or else the inferred one. The keys are null for a song with neither. */
  originalKey: Key | null;
  soundingKey: Key | null;
  /** The key of the displayed chords. */
  shapeKey: Key | null;
  capo: number;
  sourceCapo: number;
  /** Such as `Capo 2 – play in G`; null without a capo. */
  capoLabel: string | null;
}

/** Applies a reader's key and capo to a song. Every view and export goes through this function. */
export function displaySong(
  song: StoredChart,
  preference: Partial<ReaderPreference> | null = null,
  keyOverride: Key | null = null,
): DisplayedSong {
  const source = parseChordPro(song.body, song.notation);
  const sourceCapo = getSourceCapo(source);
  const capo = preference?.capo ?? sourceCapo;
  const originalKey = song.originalKey ?? detectSoundingKey(source);
  const offset = getKeyOffset(originalKey, preference, keyOverride);

  const semitones = sourceCapo + offset - capo;
  const writtenKey = originalKey && transposeKey(originalKey, -sourceCapo);
  const shapeKey = writtenKey && transposeKey(writtenKey, semitones);
  const shapes = rewriteHeader(transposeChart(source, semitones, writtenKey), shapeKey, capo);
  const chart = preference?.nashville ? convertToNashville(shapes, shapeKey) : shapes;

  return {
    chart,
    lines: buildReadingLines(chart),
    originalKey,
    soundingKey: originalKey && transposeKey(originalKey, offset),
    shapeKey,
    capo,
    sourceCapo,
    capoLabel: formatCapoLabel(capo, shapeKey, song.notation),
  };
}

/** Returns the key that `displaySong` sounds in, without parsing a body. */
export function getSoundingKey(
  originalKey: Key | null,
  preference: Partial<TransposePreference> | null = null,
  keyOverride: Key | null = null,
): Key | null {
  if (!originalKey) return keyOverride;
  return transposeKey(originalKey, getKeyOffset(originalKey, preference, keyOverride));
}

/** Returns the preference that makes a song sound in `targetKey`, by the shorter direction. */
export function getTransposePreference(originalKey: Key, targetKey: Key): TransposePreference {
  const interval = getKeyInterval(originalKey, targetKey);
  return { transpose: interval > 6 ? interval - 12 : interval, transposeBaseKey: originalKey };
}

function getKeyOffset(
  originalKey: Key | null,
  preference: Partial<TransposePreference> | null,
  keyOverride: Key | null,
): number {
  if (originalKey && keyOverride) return getKeyInterval(originalKey, keyOverride);
  const { transpose = 0, transposeBaseKey } = preference ?? {};
  // A reader who chose no key follows the song when its stored key changes.
  if (transpose === 0 || !originalKey || !transposeBaseKey) return transpose;
  // Comparing signatures keeps a label corrected from G to Em from moving the chords.
  return (
    transpose + getPitchClass(getKeySignature(transposeBaseKey) - getKeySignature(originalKey))
  );
}

function rewriteHeader({ lines, notation }: Chart, shapeKey: Key | null, capo: number): Chart {
  const headerLineCount = countHeaderLines(lines);
  const remainingLines = lines.filter((line, index) => {
    if (line.type !== 'directive') return true;
    const isKeySetting = line.name === 'key' || line.name === 'transpose';
    return line.name !== 'capo' && !(isKeySetting && index < headerLineCount);
  });
  const header = [
    ...(shapeKey ? [createDirective('key', formatKey(shapeKey, notation))] : []),
    ...(capo > 0 ? [createDirective('capo', String(capo))] : []),
  ];
  return { lines: [...header, ...remainingLines], notation };
}

function formatCapoLabel(capo: number, shapeKey: Key | null, notation: Notation): string | null {
  if (capo === 0) return null;
  return shapeKey ? `Capo ${capo} – play in ${formatKey(shapeKey, notation)}` : `Capo ${capo}`;
}
