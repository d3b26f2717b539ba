import { isNoChord, splitChord } from '../chords/chord';
import {
  ARRANGEMENT,
  findBracketChords,
  findCommentChords,
  isChordLike,
  isWordLikeChord,
  mayHaveCapitalizedChord,
  type Token,
  tokenizeChords,
  type TokenKind,
} from '../chords/tokens';
import { parseLeadingKeyword, parseLeadingLabel } from './sectionLabel';

/** A line of chords without brackets, as written above a lyric or on its own. */
export interface ChordRow {
  /** The heading before the chords, as in `Intro: G C`. */
  label: string | null;
  tokens: Token[];
  /** Whether the line could as well be a lyric, as `La la la` or `A mi` could. */
  isAmbiguous: boolean;
}

/** Starts a lyric that would otherwise read as a chord line. The reader does not show it. */
export const LYRIC_ESCAPE = '[]';

const MIN_CHORD_RATIO = 0.7;
const BRACKET = /\[[^[\]]*\]/g;
const THREE_WORDS = /^.{0,12} [a-z]{0,9}[hnptvwyz][a-z]{1,9} [a-z]{1,9} [a-z]{3}/;
const GROUP = /\[[^[\]]{0,80}\]|\([^()[\]]{1,80}\)/g;
const PLAYING_CUE =
  /^\W?(?:riff|fill|lick|stop|hold|pause|mute|repeat|times|twice|bars?|rit|fade|etc|bis|veces|volte)\d?\W{0,3}$/i;
const TUNING =
  /^\W{0,3}(?:tuning|tune|afinaci[oó]n|stimmung)\b|^\s{0,40}[DE]b? Ab? Db? Gb? [ABH]b? [DEe]b?\s*$/i;

/** Returns the parts of `text` if at least 70% of its tokens, signs and cues aside, are chords. */
export function parseChordRow(text: string): ChordRow | null {
  if (!mayBeChordRow(text) || TUNING.test(text) || ARRANGEMENT.test(text)) return null;
  const row = tokenizeChordRow(text);
  if (hasInlineChords(text, row.tokens)) return null;
  const chordCount = row.tokens.filter(({ kind }) => kind === 'chord' || kind === 'noChord').length;
  const wordCount = row.tokens.filter(
    (token) => token.kind === 'word' && !isChordLike(token.text),
  ).length;
  return chordCount > 0 && chordCount / (chordCount + wordCount) >= MIN_CHORD_RATIO ? row : null;
}

/** Tells a ChordPro lyric such as `[G]La [C]la` from a chord line or grid with some brackets. */
function hasInlineChords(text: string, tokens: Token[]): boolean {
  if (text.startsWith(LYRIC_ESCAPE)) return true;
  const hasKind = (kind: TokenKind): boolean => tokens.some((token) => token.kind === kind);
  const hasBareChord = tokens.some((token) => token.kind === 'chord' && !mayBeWord(token.text));
  if (hasBareChord && !hasKind('word')) return false;
  if (/\p{L}\[|\]\p{L}/u.test(text)) return true;
  return !hasKind('bar') && tokens.some(isBracketedChord);
}

function isBracketedChord({ text }: Token): boolean {
  const content = text.slice(1, -1);
  return text[0] === '[' && (splitChord(content) !== null || isNoChord(content));
}

/** Beside a word, A and E are more likely an article or a conjunction than a chord. */
export function mayBeWord(symbol: string): boolean {
  return isWordLikeChord(symbol) || /^(?:A|E|Am|Hm)$/.test(symbol);
}

/** Rejects most lyrics without tokenizing them. */
function mayBeChordRow(text: string): boolean {
  const bareText = text.includes('[') ? text.replace(BRACKET, '') : text;
  if (THREE_WORDS.test(bareText) && !/ {2}|[:(|]/.test(bareText)) return false;
  if (bareText.includes(':') || mayHaveCapitalizedChord(bareText)) return true;
  const firstWord = /[\w#áéóÁÉÓАВСЕНＡ-Ｇ]+/.exec(bareText)?.[0] ?? '';
  return splitChord(firstWord) !== null || isNoChord(firstWord);
}

/** Reads `text` as a chord line, whatever its share of chords. */
export function tokenizeChordRow(text: string): ChordRow {
  const heading = parseLeadingLabel(text) ?? parseLeadingKeyword(text);
  const chordText = heading ? ' '.repeat(heading.end) + text.slice(heading.end) : text;
  const tokens = tokenizeWithGroups(chordText);
  return { label: heading?.label ?? null, tokens, isAmbiguous: isAmbiguous(tokens, chordText) };
}

/** Tokenizes `text` with each bracket, and each remark in parentheses, as one `mark`. */
export function tokenizeWithGroups(text: string): Token[] {
  const groups: Token[] = [];
  const ungroupedText = text.replace(GROUP, (group, start: number) => {
    if (group[0] === '(' && !isRemark(group, text[start - 1])) return group;
    groups.push({ kind: 'mark', text: group, start });
    return ' '.repeat(group.length);
  });
  return tokenizeChords(ungroupedText)
    .filter((token) => token.text !== ',')
    .map(reclassifyToken)
    .concat(groups)
    .sort((first, second) => first.start - second.start);
}

/** Tells `(let ring)` from optional chords, `(G C)`, and from the suffix of `G(add9)`. */
function isRemark(group: string, previousCharacter = ' '): boolean {
  if (previousCharacter !== ' ' && !group.includes(' ') && splitChord(`C${group}`)) return false;
  return tokenizeChords(group).some(({ kind }) => kind === 'word');
}

/** Leaves a cue such as `hold` out of the ratio, and reads the `as` of `as before` as a word. */
function reclassifyToken(token: Token, index: number, tokens: Token[]): Token {
  if (token.kind === 'word')
    return PLAYING_CUE.test(token.text) ? { ...token, kind: 'mark' } : token;
  const isBesideWord = tokens[index - 1]?.kind === 'word' || tokens[index + 1]?.kind === 'word';
  const isWord = isBesideWord && /^[a-z]/.test(token.text) && isWordLikeChord(token.text);
  return token.kind === 'chord' && isWord ? { ...token, kind: 'word' } : token;
}

function isAmbiguous(tokens: Token[], text: string): boolean {
  if (tokens.some(({ kind }) => kind === 'bar' || kind === 'noChord')) return false;
  const symbols = tokens.filter(({ kind }) => kind === 'chord').map((token) => token.text);
  if (/^Hm[,.!…]/.test(text)) return symbols.every((symbol) => symbol.startsWith('Hm'));
  if (!symbols.every(mayBeWord)) return false;
  if (!symbols.some(isWordLikeChord)) return /^A [a-z]{3}/.test(text.trim());
  const distinctCount = new Set(
    symbols
      .join()
      .toLowerCase()
      .match(/\p{L}+/gu),
  ).size;
  return distinctCount < 2 || !text.trim().includes('   ');
}

/** Returns the chords in the text of a `chords` line. */
export function findRowChords(text: string): Token[] {
  return tokenizeChordRow(text).tokens.flatMap((token) => {
    if (token.kind === 'chord') return [token];
    return findGroupChords(token.text).map((chord) => ({
      ...chord,
      start: token.start + 1 + chord.start,
    }));
  });
}

function findGroupChords(text: string): Token[] {
  if (text[0] === '(' || text.startsWith('[*')) return findCommentChords(text.slice(1, -1));
  return text[0] === '[' ? findBracketChords(text.slice(1, -1)) : [];
}
