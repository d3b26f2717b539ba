import { countBy } from 'es-toolkit';

import { parseChord } from '../chords';
import { findCommentChords, isWordLikeChord } from '../chords/tokens';
import { type ChordRow, parseChordRow, tokenizeChordRow } from './chordRow';
import { collectChords } from './chordSymbols';
import { createDirective } from './directives';
import { isKeyOrCapo, parseHeaderField, parseServiceLine } from './headerFields';
import { removeMarkup } from './markup';
import type { ChartLine } from './model';
import { parseSectionLabel } from './sectionLabel';
import { parseSegments } from './segments';
import { parseSourceLines, splitLines } from './sourceLines';
import { isFingeringLine, isFingeringRow, isStringNameRow, isTabLine } from './tablature';
import { parseTrailingChords } from './trailingChords';

export type LineKind = 'chords' | 'lyric' | 'label' | 'tab' | 'directive' | 'hidden' | 'blank';

/** A reader's corrections, by the index of the line in the source text. */
export type LineOverrides = Record<number, 'chords' | 'lyric'>;

export interface ClassifiedLine {
  kind: LineKind;
  /** The source line with tabs expanded and chord sites' markup removed. */
  text: string;
  /** Set for a chord line outside a grid block. */
  row?: ChordRow;
  /** Set for a line whose meaning does not depend on its neighbors. */
  chartLines?: ChartLine[];
}

const TAB_WIDTH = 8;
const SITE_MARKUP_AND_INVISIBLES = /\[\/?(?:ch|tab)\]|[\u00ad\u200b\u2060\ufeff]/g;
/** Chat and note apps put these lines around monospaced text. */
const CODE_FENCES = /^```[a-z]* *$/gm;
const UNUSUAL_SPACES = /[\u00a0\u2000-\u200a\u202f]/g;
const CONTROL_CHARACTERS = /[^\P{Cc}\s\u0085]/gu;
const ENCLOSED_WORD = /[(<]([^\s()<>]{1,12})[)>]/g;
/** The share of a song's chords from which a style of word-like chords counts as its own. */
const MIN_STYLE_RATIO = 0.25;
const MIN_TRAILING_CHORD_LINE_COUNT = 2;

/** Returns what each line of `text` is, for a chart in either format or a mix of both. */
export function classifyLines(text: string, overrides: LineOverrides = {}): ClassifiedLine[] {
  const cleanText = text
    .normalize('NFC')
    .replace(SITE_MARKUP_AND_INVISIBLES, '')
    .replace(CODE_FENCES, '')
    .replace(CONTROL_CHARACTERS, '')
    .replace(UNUSUAL_SPACES, ' ');
  const lines = parseSourceLines(splitLines(cleanText), expandTabs).map((line): ClassifiedLine =>
    typeof line === 'string'
      ? classifyLine(line)
      : { kind: line.type, text: line.text, chartLines: [line] },
  );
  const resolvedLines = extendTabStaves(resolveAmbiguousRows(lines)).map(extendChordLegend);
  return convertTrailingChords(convertHeaderFields(resolvedLines))
    .map(revealNumberLyric)
    .map(convertPlayingInstruction)
    .map((line, index) => applyOverride(line, overrides[index]));
}

function expandTabs(text: string): string {
  return text
    .split('\t')
    .reduce((result, part) => result + ' '.repeat(TAB_WIDTH - (result.length % TAB_WIDTH)) + part);
}

function classifyLine(text: string): ClassifiedLine {
  const directive = parseServiceLine(text);
  if (directive) return { kind: 'directive', text, chartLines: [directive] };
  if (isTabLine(text) || isFingeringLine(text)) return { kind: 'tab', text };
  const plainText = removeMarkup(text);
  if (parseSectionLabel(plainText) !== null) return { kind: 'label', text: plainText };
  const row = parseChordRow(plainText);
  return row
    ? { kind: 'chords', text: plainText, row }
    : { kind: 'lyric', text: bracketChords(text) };
}

/** Rewrites chords that are inline in other brackets, as in `(G)Row (C)on`, to ChordPro's. */
function bracketChords(text: string): string {
  if (text.includes('[') || !(text.includes('(') || text.includes('<'))) return text;
  const result = text.replace(ENCLOSED_WORD, (match, symbol: string) =>
    parseChord(symbol) && !isWordLikeChord(symbol) ? `[${symbol}]` : match,
  );
  return /\]\p{L}/u.test(result) || result.indexOf('[') < result.lastIndexOf('[') ? result : text;
}

/** Reads fields up to the first chord. Key and capo can also follow an intro or a list of chords. */
function convertHeaderFields(lines: ClassifiedLine[]): ClassifiedLine[] {
  let isInHeader = true;
  let isBeforeLyrics = true;
  return lines.map((line, index) => {
    if (!isBeforeLyrics || line.chartLines) return line;
    const chartLines = parseHeaderField(line.text);
    if (chartLines && (isInHeader || chartLines.every(isKeyOrCapo))) {
      return { kind: 'directive', text: line.text, chartLines };
    }
    const hasChords = listLineChords(line).length > 0;
    isInHeader &&= !hasChords;
    const isSung = line.kind === 'lyric' && (hasChords || lines[index - 1]?.row?.label === null);
    isBeforeLyrics = isInHeader || !isSung;
    return line;
  });
}

/** Brackets the chords to the right of each lyric, in a song that writes its chords there. */
function convertTrailingChords(lines: ClassifiedLine[]): ClassifiedLine[] {
  const isPlainRow = (line?: ClassifiedLine): boolean =>
    line?.row?.tokens.every(({ kind }) => kind !== 'word') ?? false;
  const matches = lines.map((line, index) => {
    const mayBeLyric = line.row ? !isPlainRow(line) : line.kind === 'lyric';
    return mayBeLyric && !isPlainRow(lines[index - 1]) ? parseTrailingChords(line.text) : null;
  });
  const certainCount = matches.filter(
    (match, index) => match?.isAmbiguous === false && !lines[index]?.row,
  ).length;
  if (certainCount < MIN_TRAILING_CHORD_LINE_COUNT) return lines;
  return lines.map((line, index) => {
    const match = matches[index];
    return match ? { kind: 'lyric', text: match.inlineText } : line;
  });
}

/** Below a chord line, `#1 in my heart` is a lyric and not a ChordPro comment. */
function revealNumberLyric(
  line: ClassifiedLine,
  index: number,
  lines: ClassifiedLine[],
): ClassifiedLine {
  return lines[index - 1]?.row && /^#\d/.test(line.text)
    ? { kind: 'lyric', text: line.text }
    : line;
}

/** Makes prose that names chords, such as `End on Em`, a comment, so that they transpose. */
function convertPlayingInstruction(
  line: ClassifiedLine,
  index: number,
  lines: ClassifiedLine[],
): ClassifiedLine {
  const { kind, text } = line;
  if (kind !== 'lyric' || text.includes('[') || lines[index - 1]?.row) return line;
  const namesChords = findCommentChords(text).some(
    (token) => !isWordLikeChord(token.text) && !/^\W?(?:[A-H]|Am|Hm)[)!?']*$/.test(token.text),
  );
  if (!namesChords) return line;
  return { kind: 'directive', text, chartLines: [createDirective('comment', text.trim())] };
}

/** Returns the chords of a chord line, or the inline chords of a lyric. */
export function listLineChords({ kind, text, row }: ClassifiedLine): string[] {
  if (row) return row.tokens.filter((token) => token.kind === 'chord').map((token) => token.text);
  return kind === 'lyric' ? collectChords([{ type: 'lyric', segments: parseSegments(text) }]) : [];
}

/** Keeps a line such as `Sol` or `La Mi` as chords only in a song that writes its chords so. */
function resolveAmbiguousRows(lines: ClassifiedLine[]): ClassifiedLine[] {
  if (!lines.some((line) => line.row?.isAmbiguous)) return lines;

  const isVocalise = (line: ClassifiedLine): boolean =>
    /(?:^|[\s,-])(\p{L}{1,3})(?:,? |-)\1(?![\p{L}\d#])/iu.test(line.text);
  const candidates = lines.filter((line) => !line.row?.isAmbiguous || !isVocalise(line));
  const symbols = candidates.flatMap(listLineChords);
  const counts = countBy(symbols, getChordStyle);
  const distinctSymbols = new Set(symbols);
  const distinctCounts = countBy([...distinctSymbols], getChordStyle);
  const isSongChord = (symbol: string): boolean => {
    const style = getChordStyle(symbol);
    return distinctCounts[style] > 1 && counts[style] / symbols.length >= MIN_STYLE_RATIO;
  };

  return lines.map((line, index) => {
    if (!line.row?.isAmbiguous) return line;
    const lineSymbols = listLineChords(line);
    const words = lineSymbols.filter(isWordLikeChord);
    // A lyric is expected below a chord line, so there `Mi sol` must fit the song's style entirely.
    const hasSongStyle = lines[index - 1]?.row ? words.every(isSongChord) : words.some(isSongChord);
    // `FA FA DO` repeats a syllable as `La la la` does, but has only the song's other chords.
    const isChordRow = isVocalise(line)
      ? new Set(lineSymbols.map((symbol) => symbol.toLowerCase())).size > 1 &&
        lineSymbols.every((symbol) => distinctSymbols.has(symbol))
      : hasSongStyle;
    return isChordRow ? line : { kind: 'lyric', text: line.text };
  });
}

function getChordStyle(symbol: string): 'lowercase' | 'solfege' | 'suffixed' | 'letter' {
  if (symbol === symbol.toLowerCase()) return 'lowercase';
  if (/^(?:d[oó]|r[eé]|mi|f[aá](?!dd|ug)|sol|l[aá]|si)/i.test(symbol)) return 'solfege';
  return /^[a-h][#b]?(?:mi(?!n)|[ie]?s(?!us)|o)/i.test(symbol) ? 'suffixed' : 'letter';
}

/** Adds to each staff its empty strings, and the chord names above it, which must stay aligned. */
function extendTabStaves(sourceLines: ClassifiedLine[]): ClassifiedLine[] {
  const lines = [...sourceLines];
  const isStaffLine = (line?: ClassifiedLine): boolean =>
    line?.kind === 'tab' && !line.chartLines && line.text.includes('--');
  const isStaffPart = ({ kind, text }: ClassifiedLine): boolean =>
    kind === 'lyric' && !/\p{L}{3}|\[/u.test(text);

  lines.forEach((line, index) => {
    if (isStaffPart(line) && isStaffLine(lines[index - 1])) {
      lines[index] = { kind: 'tab', text: line.text };
    }
  });
  for (const [index, line] of [...lines.entries()].reverse()) {
    if ((isStaffPart(line) || line.row?.label === null) && isStaffLine(lines[index + 1])) {
      lines[index] = { kind: 'tab', text: line.text };
    }
  }
  return lines;
}

/** Keeps a whole legend as written, since a transposed name would label the wrong fingering. */
function extendChordLegend(
  line: ClassifiedLine,
  index: number,
  lines: ClassifiedLine[],
): ClassifiedLine {
  const { text } = line;
  const nextText = lines[index + 1]?.text ?? '';
  const isInLegend =
    (line.row && isFingeringRow(nextText)) ||
    (lines[index - 1]?.row && isFingeringRow(text)) ||
    (isStringNameRow(text) && isFingeringLine(nextText));
  return isInLegend ? { kind: 'tab', text } : line;
}

function applyOverride(line: ClassifiedLine, kind?: 'chords' | 'lyric'): ClassifiedLine {
  if (!kind || kind === line.kind || line.kind === 'blank') return line;
  const { text } = line;
  return kind === 'chords' ? { kind, text, row: tokenizeChordRow(text) } : { kind, text };
}
