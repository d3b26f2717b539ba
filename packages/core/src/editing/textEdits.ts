import { type ChartFormat, classifyLines } from '../chart';
import { isPair } from '../chart/parseChordsOverLyrics';
import { splitLines } from '../chart/sourceLines';

export interface TextEdit {
  text: string;
  caretOffset: number;
}

const ROW_HEAD = '| ';
const ROW_TAIL = '. | . | . | . |';
const GRID_HEAD = `{start_of_grid}\n${ROW_HEAD}`;
const GRID_TAIL = `${ROW_TAIL}\n{end_of_grid}`;
const EMPTY_BAR = /^\. \|/;
const NEXT_EMPTY_BAR = /^ \| (?=\. \|)/;

/** What keyboards substitute for repeated keys. Each one shifts columns or breaks tablature. */
const SMART_PUNCTUATION = [
  { typedText: '  ', substitute: '. ' },
  { typedText: '--', substitute: '—' },
  { typedText: '...', substitute: '…' },
];

function getLineIndex(text: string, offset: number): number {
  return splitLines(text.slice(0, offset)).length - 1;
}

function createEdit(textBeforeCaret: string, textAfterCaret: string): TextEdit {
  return { text: textBeforeCaret + textAfterCaret, caretOffset: textBeforeCaret.length };
}

/**
 * Inserts `symbol` at `caretOffset`: bare in a chord line or grid, in brackets in a ChordPro lyric,
 * and in the line above a lyric in chords over lyrics.
 */
export function insertChord(
  text: string,
  caretOffset: number,
  symbol: string,
  format: ChartFormat,
): TextEdit {
  const [before, after] = [text.slice(0, caretOffset), text.slice(caretOffset)];
  const lineIndex = getLineIndex(text, caretOffset);
  const lines = classifyLines(text);
  const line = lines[lineIndex];
  if (line?.kind === 'chords') {
    // In ChordPro a lone `A` is the start of a lyric, as in `A[G]mazing`.
    const isLyric = format === 'chordpro' && line.row?.tokens.length === 1;
    return (isLyric ? insertBracketedChord : insertBareChord)(before, after, symbol);
  }
  if (line && line.kind !== 'lyric' && line.kind !== 'blank') {
    return insertLineBelow(text, caretOffset, format === 'chordpro' ? `[${symbol}]` : symbol, '');
  }
  if (format === 'chordpro' || line?.text.includes('[')) {
    return insertBracketedChord(before, after, symbol);
  }
  if (line?.kind !== 'lyric') return insertBareChord(before, after, symbol);
  return insertChordAbove(before, after, symbol, lines[lineIndex - 1]?.kind === 'chords');
}

/** A caret inside a bracket replaces that bracket's chord. */
function insertBracketedChord(before: string, after: string, symbol: string): TextEdit {
  const openBracket = /\[[^[\]\s]*$/.exec(before);
  if (!openBracket) return createEdit(`${before}[${symbol}]`, after);
  const head = before.slice(0, openBracket.index);
  return createEdit(`${head}[${symbol}]`, after.replace(/^[^[\]\s]*\]/, ''));
}

/** Fills an empty bar and moves on to the next one; never splits the token under the caret. */
function insertBareChord(before: string, after: string, symbol: string): TextEdit {
  if (before.endsWith('| ') && EMPTY_BAR.test(after)) {
    const barLine = NEXT_EMPTY_BAR.exec(after.slice(1))?.[0] ?? '';
    return createEdit(before + symbol + barLine, after.slice(1 + barLine.length));
  }
  const isAfterToken = before.slice(-1).trim() !== '';
  const tokenLength = isAfterToken ? after.search(/[\s|]|$/) : 0;
  const head = isAfterToken ? `${before}${after.slice(0, tokenLength)} ` : before;
  const tail = after.slice(tokenLength);
  return createEdit(head + symbol, shrinkLeadingGap(tail, symbol.length + Number(isAfterToken)));
}

/** Removes up to `columnCount` spaces so that later chords keep their columns; one always stays. */
function shrinkLeadingGap(text: string, columnCount: number): string {
  if (text === '' || text.startsWith('\n')) return text;
  const gapLength = text.search(/[^ ]|$/);
  return ' '.repeat(Math.max(1, gapLength - columnCount)) + text.slice(gapLength);
}

function insertChordAbove(
  before: string,
  after: string,
  symbol: string,
  hasChordLine: boolean,
): TextEdit {
  const lines = before.split('\n');
  const lyricHead = lines.pop() ?? '';
  const column = [...lyricHead].length;
  const chordLine = ((hasChordLine && lines.pop()) || '').padEnd(column);
  const edit = insertBareChord(chordLine.slice(0, column), chordLine.slice(column), symbol);
  return createEdit([...lines, edit.text, lyricHead].join('\n'), after);
}

/** Inserts `head` and `tail`, with the caret between them, on a line below that of `caretOffset`. */
function insertLineBelow(text: string, caretOffset: number, head: string, tail: string): TextEdit {
  const lineEnd = caretOffset + text.slice(caretOffset).search(/\n|$/);
  const before = text.slice(0, lineEnd);
  const isLineEmpty = before === '' || before.endsWith('\n');
  return createEdit(`${before}${isLineEmpty ? '' : '\n'}${head}`, tail + text.slice(lineEnd));
}

/** Inserts a grid of four empty bars, or one more row if `caretOffset` is in a grid. */
export function insertGrid(text: string, caretOffset: number): TextEdit {
  const [line, nextLine] = classifyLines(text).slice(getLineIndex(text, caretOffset));
  if (isPair(line, nextLine))
    return insertGrid(text, text.indexOf('\n', caretOffset) + 1 || text.length);
  const isInGrid = line?.kind === 'chords' && !line.row;
  if (isInGrid) return insertLineBelow(text, caretOffset, ROW_HEAD, ROW_TAIL);
  const edit = insertLineBelow(text, caretOffset, GRID_HEAD, GRID_TAIL);
  return edit.text.endsWith(GRID_TAIL) ? { ...edit, text: `${edit.text}\n` } : edit;
}

/** Returns the edit as typed if a keystroke at `caretOffset` triggered smart punctuation. */
export function revertSmartPunctuation(
  previousText: string,
  caretOffset: number,
  text: string,
): TextEdit | null {
  const [before, after] = [previousText.slice(0, caretOffset), previousText.slice(caretOffset)];
  for (const { typedText, substitute } of SMART_PUNCTUATION) {
    const earlierKeys = typedText.slice(1);
    const head = before.slice(0, -earlierKeys.length);
    if (before.endsWith(earlierKeys) && text === head + substitute + after) {
      return createEdit(head + typedText, after);
    }
  }
  return null;
}
