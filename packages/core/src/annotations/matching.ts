import { groupBy, minBy } from 'es-toolkit';

import {
  buildReadingLines,
  formatLyricsOnly,
  parseChordPro,
  type ReadingLine,
  type StoredChart,
} from '../chart';
import { isChordOnly } from '../layout/items';
import type { Annotation, LineIdentity } from './model';

export interface MatchedAnnotations {
  /** With the current index of their line. */
  matched: Annotation[];
  orphaned: Annotation[];
}

/** Spaces and hyphens move with chords, and a character offset does not count them. */
const UNHASHED_PATTERN = /[\s\-‐-―]/g;

function getLineText(line: ReadingLine): string {
  switch (line.type) {
    case 'blank':
      return '';
    case 'grid':
      return line.bars.map((bar) => bar.cells.map((cell) => cell.text).join(' ')).join(' | ');
    case 'lyric':
      return isChordOnly(line.segments)
        ? line.segments.flatMap(({ chord, annotation }) => chord ?? annotation ?? []).join(' ')
        : formatLyricsOnly(line.segments);
    default:
      return line.text;
  }
}

/** Identifies each reading line of a song, in order. No key, capo or view option affects it. */
export function identifyLines(song: Pick<StoredChart, 'body' | 'notation'>): LineIdentity[] {
  const identities = buildReadingLines(parseChordPro(song.body, song.notation)).map((line) => {
    const lineText = getLineText(line);
    // A line is short enough to be its own hash, which rules out collisions.
    const lineHash = `${line.type}:${lineText.normalize('NFC').replace(UNHASHED_PATTERN, '')}`;
    return {
      lineIndex: line.lineIndex,
      lineHash,
      lineText,
      occurrenceIndex: 0,
      occurrenceCount: 1,
    };
  });
  for (const occurrences of Object.values(groupBy(identities, (identity) => identity.lineHash))) {
    occurrences.forEach((identity, index) => {
      identity.occurrenceIndex = index;
      identity.occurrenceCount = occurrences.length;
    });
  }
  return identities;
}

/**
 * Finds the line of each annotation among the identical lines: the same occurrence while their
 * number is unchanged, so that a new verse moves no mark to another chorus, and else the nearest.
 */
export function matchAnnotations(
  annotations: Annotation[],
  lines: LineIdentity[],
): MatchedAnnotations {
  const linesByHash = new Map(Object.entries(groupBy(lines, (line) => line.lineHash)));
  const result: MatchedAnnotations = { matched: [], orphaned: [] };
  for (const annotation of annotations) {
    const candidates = linesByHash.get(annotation.lineHash) ?? [];
    const line =
      candidates.length === annotation.occurrenceCount
        ? candidates[annotation.occurrenceIndex]
        : minBy(candidates, ({ lineIndex }) => Math.abs(lineIndex - annotation.lineIndex));
    if (line) result.matched.push({ ...annotation, ...line });
    else result.orphaned.push(annotation);
  }
  return result;
}
