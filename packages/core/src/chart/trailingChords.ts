import { FIXED_PITCH_SUBJECT, type Token, tokenizeChords } from '../chords/tokens';
import { mayBeWord } from './chordRow';
import { createChordSegments } from './mergeChordRow';
import { formatSegments } from './segments';

export interface TrailingChords {
  /** The line as ChordPro. */
  inlineText: string;
  /** Whether the chords could as well be the last words of the lyric. */
  isAmbiguous: boolean;
}

const COLUMN_GAP = /\S(?: {2}| ?\|)/;

/** Parses a lyric with its chords to the right of a gap or a bar line: `Row on | a G C`. */
export function parseTrailingChords(text: string): TrailingChords | null {
  if (!COLUMN_GAP.test(text) || /[[{]/.test(text) || FIXED_PITCH_SUBJECT.test(text)) return null;
  const tokens = tokenizeChords(text);
  const lastWordIndex = tokens.findLastIndex(({ kind }) => kind === 'word');
  const startsColumn = ({ kind, start }: Token): boolean =>
    kind === 'bar' || text.endsWith('  ', start);
  const startIndex = tokens.findIndex(
    (token, index) => index > lastWordIndex && startsColumn(token),
  );
  if (lastWordIndex < 0 || startIndex < 0) return null;

  const isCertainChord = (token: Token): boolean =>
    token.kind === 'chord' && !mayBeWord(token.text);
  const columnTokens = tokens.slice(tokens[startIndex]?.text === '|' ? startIndex + 1 : startIndex);
  const chords = columnTokens.filter(({ kind }) => kind === 'chord');
  if (chords.length === 0 || tokens.slice(0, startIndex).some(isCertainChord)) return null;

  const lyric = text.slice(0, tokens[startIndex]?.start).trimEnd();
  return {
    inlineText: `${lyric} ${formatSegments(createChordSegments(columnTokens))}`,
    isAmbiguous: !chords.some(isCertainChord),
  };
}
