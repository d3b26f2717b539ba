import { maxBy, sumBy } from 'es-toolkit';

import { containsTerm, parseSearchQuery } from './searchSongs';
import { normalizeSearchText } from './searchText';

/** One line of lyrics, split around the words that a search matched. */
export interface LyricExcerptParts {
  prefix: string;
  match: string;
  suffix: string;
}

/** Keeps the match within the width of a list row. */
const MAX_PREFIX_WORD_COUNT = 3;

/** Returns the line of `lyrics` that has most of the search text `input`, or null if none has any. */
export function findLyricExcerpt(lyrics: string, input: string): LyricExcerptParts | null {
  const query = parseSearchQuery(input);
  if (!query) return null;
  const countMatchedCharacters = (text: string): number => {
    const normalizedText = normalizeSearchText(text);
    return sumBy(query.words, (term) =>
      containsTerm(normalizedText, term) ? term.text.length : 0,
    );
  };

  const lines = lyrics.split('\n');
  const bestLine =
    lines.find((line) => containsTerm(normalizeSearchText(line), query.phrase)) ??
    maxBy(lines, countMatchedCharacters);
  const words = bestLine?.match(/\S+\s*/g) ?? [];
  const isMatchByIndex = words.map((word) => countMatchedCharacters(word) > 0);
  const startIndex = isMatchByIndex.indexOf(true);
  if (startIndex === -1) return null;

  const endIndex = isMatchByIndex.lastIndexOf(true) + 1;
  const prefixIndex = Math.max(0, startIndex - MAX_PREFIX_WORD_COUNT);
  return {
    prefix: (prefixIndex > 0 ? '…' : '') + words.slice(prefixIndex, startIndex).join(''),
    match: words.slice(startIndex, endIndex).join(''),
    suffix: words.slice(endIndex).join(''),
  };
}
