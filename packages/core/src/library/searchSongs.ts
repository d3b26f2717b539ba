import { normalizeSearchText } from './searchText';

/** The text fields hold the output of `normalizeSearchText`. */
export interface SearchableSong {
  searchTitle: string;
  /** The artist and the tags. */
  searchDetails: string;
  searchLyrics: string;
  /** The key as it is displayed. */
  keyName: string | null;
}

export interface SongMatch<Song> {
  song: Song;
  isLyricMatch: boolean;
}

export interface SearchTerm {
  text: string;
  /** The term read as a lowercase key name, which keeps the sharp sign that `text` loses. */
  keyName: string;
  boundary: 'wordStart' | 'wholeWord' | 'none';
}

export interface SearchQuery {
  phrase: SearchTerm;
  /** Longest first, because a long word rules a song out soonest. */
  words: SearchTerm[];
}

const RANK = {
  exactTitle: 0,
  titleStart: 1,
  titleWords: 2,
  key: 3,
  details: 4,
  titleSubstring: 5,
};

/** Thai, Lao, kana and Han are written without spaces between words. */
const UNSPACED_SCRIPT_PATTERN = /[\u0e00-\u0eff\u3040-\u9fff]/;

/** Returns null if `input` has no letter or digit. */
export function parseSearchQuery(input: string): SearchQuery | null {
  const words = input
    .split(/\s+/)
    .map(parseTerm)
    .filter(({ text }) => text !== '')
    .sort((left, right) => right.text.length - left.text.length);
  return words.length > 0 ? { phrase: parseTerm(input.trim()), words } : null;
}

/**
 * Returns the first `maxCount` songs that have every word of `input`, best first and otherwise in
 * their order. Lyrics rank last, so they are read only until the result is full.
 */
export function searchSongs<Song extends SearchableSong>(
  songs: readonly Song[],
  input: string,
  maxCount = Infinity,
): SongMatch<Song>[] {
  const query = parseSearchQuery(input);
  if (!query) return songs.slice(0, maxCount).map((song) => ({ song, isLyricMatch: false }));

  const matchesByRank = Object.values(RANK).map((): SongMatch<Song>[] => []);
  const remainingSongs: Song[] = [];
  for (const song of songs) {
    const rank = rankMetadata(song, query);
    if (rank === null) remainingSongs.push(song);
    else matchesByRank[rank]?.push({ song, isLyricMatch: false });
  }

  const matches = matchesByRank.flatMap((rankMatches) => rankMatches.slice(0, maxCount));
  const separateWordMatches: SongMatch<Song>[] = [];
  for (const song of remainingSongs) {
    if (matches.length >= maxCount) break;
    if (containsTerm(song.searchLyrics, query.phrase) && hasAllWords(song, query)) {
      matches.push({ song, isLyricMatch: true });
    } else if (
      separateWordMatches.length < maxCount &&
      query.words.length > 1 &&
      hasAllWords(song, query)
    ) {
      separateWordMatches.push({ song, isLyricMatch: true });
    }
  }
  return [...matches, ...separateWordMatches].slice(0, maxCount);
}

export function containsTerm(normalizedText: string, { text, boundary }: SearchTerm): boolean {
  if (boundary === 'none') return normalizedText.includes(text);
  let index = normalizedText.indexOf(text);
  while (index !== -1) {
    const startsWord = index === 0 || normalizedText[index - 1] === ' ';
    const endsWord = (normalizedText[index + text.length] ?? ' ') === ' ';
    if (startsWord && (endsWord || boundary === 'wordStart')) return true;
    index = normalizedText.indexOf(text, index + 1);
  }
  return false;
}

function parseTerm(input: string): SearchTerm {
  const text = normalizeSearchText(input);
  const keyName = input.toLowerCase().replace('♯', '#').replace('♭', 'b');
  if (UNSPACED_SCRIPT_PATTERN.test(text)) return { text, keyName, boundary: 'none' };
  // "F#" must not match every word that starts with an f.
  return { text, keyName, boundary: /[#♯♭]/.test(input) ? 'wholeWord' : 'wordStart' };
}

function hasAllWords(song: SearchableSong, { words }: SearchQuery): boolean {
  return words.every((word) => isInMetadata(song, word) || containsTerm(song.searchLyrics, word));
}

function isInMetadata(song: SearchableSong, word: SearchTerm): boolean {
  return (
    containsTerm(song.searchTitle, word) ||
    containsTerm(song.searchDetails, word) ||
    isKeyName(song, word)
  );
}

function isKeyName({ keyName }: SearchableSong, term: SearchTerm): boolean {
  return keyName?.length === term.keyName.length && keyName.toLowerCase() === term.keyName;
}

function rankMetadata(song: SearchableSong, { phrase, words }: SearchQuery): number | null {
  const { searchTitle } = song;
  if (!words.every((word) => isInMetadata(song, word))) {
    const isTitleSubstring = phrase.boundary === 'wordStart' && searchTitle.includes(phrase.text);
    return isTitleSubstring ? RANK.titleSubstring : null;
  }
  if (words.every((word) => containsTerm(searchTitle, word))) {
    if (searchTitle === phrase.text) return RANK.exactTitle;
    return searchTitle.startsWith(phrase.text) ? RANK.titleStart : RANK.titleWords;
  }
  return isKeyName(song, phrase) ? RANK.key : RANK.details;
}
