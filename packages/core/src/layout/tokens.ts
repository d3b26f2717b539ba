import type { Segment } from '../chart';
import type { MeasureText } from './measureText';
import { CHORD_SCALE, LABEL_LETTER_SPACING } from './metrics';
import type { LayoutSymbol } from './types';

/** Measures the two parts of a token, in em of the font size of its text. */
export interface TokenMeasurer {
  measureText: (text: string) => number;
  measureSymbol: (text: string) => number;
  /** The least distance between two symbols: one space of the chord font. */
  symbolGap: number;
  spaceWidth: number;
}

/** A word, or the part of one between chords, with its trailing spaces. Widths are in em. */
export interface Token {
  symbol: LayoutSymbol | null;
  symbolWidth: number;
  text: string;
  /** The width of `text` without its trailing spaces. */
  trimmedWidth: number;
  width: number;
  canBreakBefore: boolean;
}

/** A line that wraps by word, measured once for every font size. */
export interface TokenizedLine {
  lineIndex: number;
  tokens: Token[];
  measurer: TokenMeasurer;
  isRightToLeft: boolean;
  /** An upper bound of the line's width on one row. */
  maxWidth: number;
  maxTokenWidth: number;
}

// Chinese and Japanese wrap between any two characters, except before closing punctuation.
const CJK_RANGES = '\\u2e80-\\u2fff\\u3001-\\u9fff\\uf900-\\ufaff\\uff00-\\uffef';
const CJK_OPENERS = '「『（《〈【';
const CJK_CLOSERS = '、。，．：；！？」』）》〉】ー々ゃゅょっャュョッ…,.!?';
const WORD_PATTERN = new RegExp(
  `(?:[^\\s${CJK_RANGES}]+|[${CJK_OPENERS}]?[${CJK_RANGES}][${CJK_CLOSERS}]*)\\s*|\\s+`,
  'g',
);
const CJK_START_PATTERN = new RegExp(`^(?![${CJK_CLOSERS}])[${CJK_RANGES}]`);
const CHARACTER_PATTERN = /.[\p{M}\p{Cf}]*/gsu;

export function createLyricMeasurer(measureText: MeasureText): TokenMeasurer {
  const measureSymbol = (text: string): number => measureText(text, 'monoBold') * CHORD_SCALE;
  return {
    measureText: (text) => measureText(text, 'medium'),
    measureSymbol,
    symbolGap: measureSymbol(' '),
    spaceWidth: measureText(' ', 'medium'),
  };
}

export function createLabelMeasurer(measureText: MeasureText): TokenMeasurer {
  return {
    ...createLyricMeasurer(measureText),
    measureText: (text) => measureText(text, 'semiBold') + text.length * LABEL_LETTER_SPACING,
    spaceWidth: measureText(' ', 'semiBold') + LABEL_LETTER_SPACING,
  };
}

/** Splits `text` into code points, each with the combining marks and joiners that follow it. */
export function splitCharacters(text: string): string[] {
  return text.match(CHARACTER_PATTERN) ?? [];
}

function createToken(
  symbol: LayoutSymbol | null,
  text: string,
  canBreakBefore: boolean,
  measurer: TokenMeasurer,
): Token {
  const trimmedText = text.trimEnd();
  const trimmedWidth = measurer.measureText(trimmedText);
  return {
    symbol,
    symbolWidth: symbol ? measurer.measureSymbol(symbol.text) : 0,
    text,
    trimmedWidth,
    width: trimmedWidth + (text.length - trimmedText.length) * measurer.spaceWidth,
    canBreakBefore,
  };
}

function getSymbol({ chord, annotation }: Segment): LayoutSymbol | null {
  if (chord) return { text: chord, isChord: true };
  return annotation ? { text: annotation, isChord: false } : null;
}

export function tokenizeSegments(segments: Segment[], measurer: TokenMeasurer): Token[] {
  const tokens: Token[] = [];
  let followsSpace = true;
  for (const segment of segments) {
    let symbol = getSymbol(segment);
    // Leading spaces are dropped, because an indent marks a wrapped row.
    const lyric = symbol || tokens.length > 0 ? segment.lyric : segment.lyric.trimStart();
    if (!symbol && !lyric) continue;

    for (const word of lyric.replace(/[^\S ]/g, ' ').match(WORD_PATTERN) ?? ['']) {
      const canBreakBefore = followsSpace || CJK_START_PATTERN.test(word);
      tokens.push(createToken(symbol, word, canBreakBefore, measurer));
      symbol = null;
      if (word) followsSpace = word.endsWith(' ');
    }
  }
  return tokens;
}

export function tokenizeText(text: string, measurer: TokenMeasurer): Token[] {
  return tokenizeSegments([{ chord: null, annotation: null, lyric: text }], measurer);
}

export function createTokenizedLine(
  lineIndex: number,
  tokens: Token[],
  measurer: TokenMeasurer,
  isRightToLeft: boolean,
): TokenizedLine {
  let maxWidth = 0;
  let maxTokenWidth = 0;
  for (const { symbol, symbolWidth, width } of tokens) {
    const tokenWidth = symbol ? Math.max(width, symbolWidth + measurer.symbolGap) : width;
    maxWidth += tokenWidth;
    if (tokenWidth > maxTokenWidth) maxTokenWidth = tokenWidth;
  }
  return { lineIndex, tokens, measurer, isRightToLeft, maxWidth, maxTokenWidth };
}

/** Splits `text` into fragments of at most `maxWidth`, after a space where there is one. */
export function splitText(
  text: string,
  maxWidth: number,
  measure: (text: string) => number,
): string[] {
  const fragments: string[] = [];
  let fragment = '';
  for (const character of splitCharacters(text)) {
    while (fragment && character !== ' ' && measure(fragment + character) > maxWidth) {
      const end = fragment.lastIndexOf(' ') + 1 || fragment.length;
      fragments.push(fragment.slice(0, end).trimEnd());
      fragment = fragment.slice(end);
    }
    fragment += character;
  }
  return [...fragments, fragment];
}

/** Splits the symbol and text of `token` into tokens of at most `maxWidth`. */
export function splitToken(token: Token, maxWidth: number, measurer: TokenMeasurer): Token[] {
  const { symbol } = token;
  const symbols = symbol
    ? splitText(symbol.text.trimEnd(), maxWidth, measurer.measureSymbol).map((text) => ({
        ...symbol,
        text,
      }))
    : [null];
  // The text starts under the last fragment of the symbol.
  const texts = [
    ...symbols.slice(1).map(() => ''),
    ...splitText(token.text, maxWidth, measurer.measureText),
  ];
  return texts.map((text, index) => {
    const canBreakBefore = index > 0 || token.canBreakBefore;
    const fragment = createToken(symbols[index] ?? null, text, canBreakBefore, measurer);
    // A fragment ends its row: rejoined with the next, kerning could make it wider than measured.
    return text && index < texts.length - 1 ? { ...fragment, width: Infinity } : fragment;
  });
}
