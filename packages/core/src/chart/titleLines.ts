import { takeWhile } from 'es-toolkit';

import { normalizeSearchText } from '../library/searchText';
import { getPlainLyric } from './lineContent';
import { countHeaderLines, hasChords } from './metadata';
import type { ChartLine } from './model';
import { parseCommentLabel, parseSectionLabel } from './sectionLabel';

export interface TitleLines {
  title: string;
  artist: string | null;
  /** The lines that title and artist were read from. */
  lines: ChartLine[];
}

const MAX_TITLE_LINE_LENGTH = 100;
const MAX_TITLE_WORD_COUNT = 12;
const MAX_LOWERCASE_ARTIST_WORD_COUNT = 3;
const MIN_MATCH_LENGTH = 4;
const NOT_A_NAME =
  /@|www\.|https?:|\.(?:com|net|org)\b|^(?:from|date|to|subject|notes?):|\b(?:tuning|tabbed|transcribed|standard)\b|^chords\b|[:,=]$| = /i;
const BYLINE = /^(?:(?:words|music|lyrics|written|performed|recorded|as|and|&) ){0,3}by:? (.+)/i;
const TITLE_SUFFIX = /[ -]+\(?(?:(?:guitar|ukulele) )?(?:chords|tabs?|lyrics|acordes)\)?$/i;
const OBJECT_OF_BY = /^(?:me|you|my|your|our|us|him|her|now|day|one|step|side)\b/i;

/**
 * Finds the title and artist in the plain lines at the top of a chart.
 * `fileTitle` settles which line, and which side of `A - B`, is the title.
 */
export function findTitleLines(lines: ChartLine[], fileTitle: string): TitleLines | null {
  const header = takeWhile(lines.slice(0, countHeaderLines(lines)), (line) => !isMusic(line));
  const textLines = header.filter((line) => getText(line) !== '');
  const [firstLine] = textLines;
  if (!firstLine) return null;

  const titleLine = isSetApart(firstLine, lines)
    ? firstLine
    : textLines.find((line) => lines.some(hasChords) && matchesFileTitle(line, fileTitle));
  if (!titleLine) return null;

  const { title, artist } = splitTitle(getText(titleLine), fileTitle);
  const nextLine = textLines[textLines.indexOf(titleLine) + 1];
  if (artist || !nextLine) return { title, artist, lines: [titleLine] };

  const isAdjacent = lines[lines.indexOf(titleLine) + 1] === nextLine;
  const nextArtist = readArtist(getText(nextLine), isAdjacent && isSetApart(nextLine, lines));
  return { title, artist: nextArtist, lines: nextArtist ? [titleLine, nextLine] : [titleLine] };
}

function isMusic(line: ChartLine): boolean {
  if (line.type === 'directive') return line.name.startsWith('start_of_') || isHeading(line);
  return isHeading(line);
}

function isHeading(line: ChartLine): boolean {
  if (line.type !== 'directive') return parseSectionLabel(getPlainLyric(line) ?? '') !== null;
  return line.name === 'comment' && parseCommentLabel(line.value) !== null;
}

/** Returns the text of a plain line without its frame of dashes or stars; otherwise ''. */
function getText(line: ChartLine): string {
  const text = (getPlainLyric(line) ?? '').replace(/\s+/g, ' ').trim();
  if (text.length > MAX_TITLE_LINE_LENGTH) return text;
  return /[\p{L}\d]/u.test(text) ? text.replace(/^[-=*_~|# ]+|[-=*_~|# ]+$/g, '') : '';
}

function isName(text: string, maxWordCount: number): boolean {
  const isShort = text.length <= MAX_TITLE_LINE_LENGTH && text.split(' ').length <= maxWordCount;
  return isShort && !NOT_A_NAME.test(text);
}

function isTitleCase(text: string): boolean {
  return !/(?:^| )\p{Ll}{4}|^\p{Ll}| \p{Ll}+$/u.test(text);
}

/** Tells a title or artist from the start of a verse, by what follows it. */
function isSetApart(line: ChartLine, lines: ChartLine[]): boolean {
  const text = getText(line);
  if (!isName(text, MAX_TITLE_WORD_COUNT)) return false;

  const followingLines = lines.slice(lines.indexOf(line) + 1);
  const paragraph = takeWhile(followingLines, (next) => getText(next) !== '' && !isHeading(next));
  const laterLines = followingLines.slice(paragraph.length);
  if (laterLines.every((next) => next.type === 'blank')) return false;

  const isOnlyLyrics = laterLines.every((next) => next.type === 'blank' || getText(next) !== '');
  const touchesChords = laterLines[0] !== undefined && hasChords(laterLines[0]);
  const isShortParagraph = paragraph.length <= (isOnlyLyrics ? 0 : 1);
  return (isShortParagraph && !touchesChords) || (isTitleCase(text) && /\p{Ll}/u.test(text));
}

function toComparable(text: string): string {
  return normalizeSearchText(text).replace(/^the /, '').replaceAll(' ', '');
}

function isInFileTitle(text: string, fileTitle: string): boolean {
  const [name, fileName] = [toComparable(text), toComparable(fileTitle)];
  if (Math.min(name.length, fileName.length) < MIN_MATCH_LENGTH) return name === fileName;
  return fileName.includes(name) || name.includes(fileName);
}

function matchesFileTitle(line: ChartLine, fileTitle: string): boolean {
  const text = getText(line);
  return (
    isName(text, MAX_TITLE_WORD_COUNT) &&
    isInFileTitle(splitTitle(text, fileTitle).title, fileTitle)
  );
}

/** Splits `Title by Artist`, `Title - Artist` or `Artist - Title`. */
function splitTitle(text: string, fileTitle: string): Omit<TitleLines, 'lines'> {
  const dashParts = /^(.+?) [-–—]{1,2} ?(?:by:? )?(.+)$/i.exec(text);
  const [, left, right] = dashParts ?? /^(.+) by:? (.+)$/i.exec(text) ?? [];
  if (!left || !right) return { title: cleanTitle(text), artist: null };

  const [hasLeft, hasRight] = [left, right].map((part) =>
    isInFileTitle(cleanTitle(part), fileTitle),
  );
  if (dashParts && (TITLE_SUFFIX.test(right) || (hasRight && !hasLeft))) {
    return { title: cleanTitle(right), artist: left };
  }
  const isByline = / by:? \P{Ll}/u.test(text) && !OBJECT_OF_BY.test(right);
  return dashParts || isByline || (hasLeft && !hasRight)
    ? { title: cleanTitle(left), artist: right }
    : { title: cleanTitle(text), artist: null };
}

function cleanTitle(text: string): string {
  return text
    .replace(/,$/, '')
    .replace(TITLE_SUFFIX, '')
    .replace(/^["“]([^"”]+)["”]/, '$1');
}

function readArtist(text: string, isBelowTitle: boolean): string | null {
  const name = BYLINE.exec(text)?.[1] ?? (isBelowTitle && !text.startsWith('(') ? text : null);
  if (name === null) return null;
  const maxWordCount = isTitleCase(name) ? MAX_TITLE_WORD_COUNT : MAX_LOWERCASE_ARTIST_WORD_COUNT;
  return isName(name, maxWordCount) && !name.includes(':') ? name : null;
}
