import { normalizeSearchText } from '../library/searchText';
import type { ChartLine } from './model';
import { joinLyrics } from './segments';

export interface SongNames {
  title: string;
  artist: string | null;
}

/** Rates how likely `name` is the song's title, and not its artist, from 0 to 3. */
type TitleScorer = (name: string) => number;

const MIN_MATCH_LENGTH = 4;
const LYRICS_SCORE = 2;
const TITLE_SUFFIX = /[ -]+\(?(?:(?:guitar|ukulele) )?(?:chords|tabs?|lyrics|acordes)\)?$/i;
const DASHED_NAMES = /^(.+?) [-–—]{1,2} ?(?:by:? )?(.+)$/i;
const TITLE_BY_ARTIST =
  /^([^(]+?(?:\([^()]*\))?)[.,]? (?:(?:as )?(?:recorded|performed) )?by:? (?!(?:me|you|my|your|our|us|now)\b)(.+)$/i;
const SLASHED_NAMES = /^(?:\w+: )?(.{4,}?) ?(?:\/| :) ?(.{4,})$/;
const TITLE_COMMA_ARTIST = /^(.{4,}?) ?, ([^,]{4,})$/;

function toComparable(text: string): string {
  return normalizeSearchText(text).replace(/^the /, '').replaceAll(' ', '');
}

export function isInFileTitle(text: string, fileTitle: string): boolean {
  const [name, fileName] = [toComparable(text), toComparable(fileTitle)];
  if (Math.min(name.length, fileName.length) < MIN_MATCH_LENGTH) return name === fileName;
  return fileName.includes(name) || name.includes(fileName);
}

/** A title is usually sung and usually names the file; an artist rarely is sung. */
export function createTitleScorer(fileTitle: string, bodyLines: ChartLine[]): TitleScorer {
  const lyrics = toComparable(
    bodyLines.map((line) => (line.type === 'lyric' ? joinLyrics(line.segments) : '')).join(' '),
  );
  return (name) => {
    const words = toComparable(cleanTitle(name));
    const isSung = words.length >= MIN_MATCH_LENGTH && lyrics.includes(words);
    return (isSung ? LYRICS_SCORE : 0) + Number(isInFileTitle(cleanTitle(name), fileTitle));
  };
}

/** Splits a short line such as `Title by Artist`, `Artist - Title` or `Title, Artist`. */
export function splitTitle(text: string, fileTitle: string, scoreTitle: TitleScorer): SongNames {
  const wholeTitle = { title: cleanTitle(text), artist: null };
  const pattern = [DASHED_NAMES, TITLE_BY_ARTIST, SLASHED_NAMES, TITLE_COMMA_ARTIST].find(
    (candidate) => candidate.test(text),
  );
  const [, left, right] = pattern?.exec(text) ?? [];
  if (!left || !right || scoreTitle(text) >= LYRICS_SCORE) return wholeTitle;
  if (pattern === DASHED_NAMES) return orderNames(left, right, scoreTitle);

  // The other separators also occur inside titles, so they need evidence.
  const scoreDifference = scoreTitle(left) - scoreTitle(right);
  if (pattern === SLASHED_NAMES && scoreDifference !== 0)
    return orderNames(left, right, scoreTitle);
  const isByline = pattern === TITLE_BY_ARTIST && / by:? \P{Ll}/u.test(text);
  const namesFile = scoreDifference > 0 && isInFileTitle(left, fileTitle);
  return isByline || namesFile ? { title: cleanTitle(left), artist: right } : wholeTitle;
}

/** Decides which of two names is the title; without evidence it is the first. */
export function orderNames(first: string, second: string, scoreTitle: TitleScorer): SongNames {
  return TITLE_SUFFIX.test(second) || scoreTitle(second) > scoreTitle(first)
    ? { title: cleanTitle(second), artist: first }
    : { title: cleanTitle(first), artist: second };
}

function cleanTitle(text: string): string {
  return text.replace(TITLE_SUFFIX, '').replace(/^["“]([^"”]+)["”]/, '$1');
}
