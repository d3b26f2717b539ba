import { memoize } from 'es-toolkit';

import { containsTerm, parseSearchQuery, type SearchTerm } from './searchSongs';
import { normalizeSearchText } from './searchText';

/** One line of lyrics, split around the words that a search matched. */
export interface LyricExcerptParts {
  prefix: string;
  match: string;
  suffix: string;
}

/** Keeps the match within the width of a list row. */
const MAX_PREFIX_WORD_COUNT = 3;
/** Bounds the work on lyrics that were pasted without line breaks. */
const LINE_PATTERN = /(?:\S+[^\S\n]*){1,40}/g;

/** Returns the first line of `lyrics` that has the search text `input`, or else its longest word. */
export function findLyricExcerpt(lyrics: string, input: string): LyricExcerptParts | null {
  const query = parseSearchQuery(input);
  if (!query) return null;
  const lines = lyrics.match(LINE_PATTERN) ?? [];
  const normalizeLine = memoize(normalizeSearchText);
  for (const term of [query.phrase, ...query.words]) {
    const line = lines.find((candidate) => containsTerm(normalizeLine(candidate), term));
    if (line !== undefined) return splitAroundTerm(line, term);
  }
  return null;
}

function splitAroundTerm(line: string, term: SearchTerm): LyricExcerptParts {
  const words = line.match(/\S+\s*/g) ?? [];
  const joinWords = (start: number, end?: number): string => words.slice(start, end).join('');
  const hasTerm = (start: number, end: number): boolean =>
    containsTerm(normalizeSearchText(joinWords(start, end)), term);

  const endIndex = words.findIndex((_, index) => hasTerm(0, index + 1)) + 1;
  const startIndex = words.findLastIndex((_, index) => hasTerm(index, endIndex));
  const prefixIndex = Math.max(0, startIndex - MAX_PREFIX_WORD_COUNT);
  return {
    prefix: (prefixIndex > 0 ? '…' : '') + joinWords(prefixIndex, startIndex),
    match: joinWords(startIndex, endIndex),
    suffix: joinWords(endIndex),
  };
}
