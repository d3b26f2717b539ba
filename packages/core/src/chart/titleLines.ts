import { takeWhile } from 'es-toolkit';

import { getStartedBlock } from './directives';
import { getPlainLyric } from './lineContent';
import { countHeaderLines, hasChords } from './metadata';
import type { ChartLine } from './model';
import { parseCommentLabel, parseSectionLabel } from './sectionLabel';
import {
  createTitleScorer,
  isInFileTitle,
  orderNames,
  type SongNames,
  splitTitle,
} from './songNames';

export interface TitleLines extends SongNames {
  /** The lines that title and artist were read from. */
  lines: ChartLine[];
}

const MAX_TITLE_LINE_LENGTH = 100;
const MAX_TITLE_WORD_COUNT = 12;
const MAX_LOWERCASE_ARTIST_WORD_COUNT = 3;
/** Addresses, mail headers, file names, labeled values and transcribers' notes. */
const NOT_A_NAME =
  /@|www\.|https?:|\.(?:com|net|org|crd|txt)\b|^\W?(?:from|date|to|subject|notes?|strum\w*):|\b(?:tuning|tabbed|transcribed|standard)\b|^chords\b|[:,=]$| = /i;
const BYLINE = /^(?:(?:words|music|lyrics|written|performed|recorded|as|and|&) ){0,3}by:? (.+)/i;

/** Finds the title and artist in the plain lines at the top of a chart. */
export function findTitleLines(lines: ChartLine[], fileTitle: string): TitleLines | null {
  const header = takeWhile(lines.slice(0, countHeaderLines(lines)), (line) => !isMusic(line));
  const textLines = header.filter((line) => getText(line) !== '');
  const [firstLine] = textLines;
  if (!firstLine) return null;

  const scoreTitle = createTitleScorer(fileTitle, lines.slice(header.length));
  const isCorroborated = (line: ChartLine): boolean =>
    isName(getText(line), MAX_TITLE_WORD_COUNT) &&
    isInFileTitle(splitTitle(getText(line), fileTitle, scoreTitle).title, fileTitle);
  const laterCandidates = header.length < lines.length ? textLines : [];
  const titleLine = isSetApart(firstLine, lines) ? firstLine : laterCandidates.find(isCorroborated);
  if (!titleLine) return null;

  const names = splitTitle(getText(titleLine), fileTitle, scoreTitle);
  const nextLine = textLines[textLines.indexOf(titleLine) + 1];
  if (names.artist || !nextLine) return { ...names, lines: [titleLine] };

  const isAdjacent = lines[lines.indexOf(titleLine) + 1] === nextLine;
  const artist = readArtist(getText(nextLine), isAdjacent && isSetApart(nextLine, lines));
  if (!artist) return { ...names, lines: [titleLine] };
  return { ...orderNames(names.title, artist, scoreTitle), lines: [titleLine, nextLine] };
}

function isMusic(line: ChartLine): boolean {
  return isHeading(line) || (line.type === 'directive' && getStartedBlock(line) !== null);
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

function readArtist(text: string, isBelowTitle: boolean): string | null {
  const name = BYLINE.exec(text)?.[1] ?? (isBelowTitle && !text.startsWith('(') ? text : null);
  if (name === null) return null;
  const maxWordCount = isTitleCase(name) ? MAX_TITLE_WORD_COUNT : MAX_LOWERCASE_ARTIST_WORD_COUNT;
  return isName(name, maxWordCount) && !name.includes(':') ? name : null;
}
