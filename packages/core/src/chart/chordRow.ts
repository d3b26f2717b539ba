import {
  findBracketChords,
  findCommentChords,
  isWordLikeChord,
  type Token,
  tokenizeChords,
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

const MIN_CHORD_RATIO = 0.7;
const GROUP = /\[[^[\]]{0,80}\]|(?<!\S)\([^()[\]]{1,80}\)/g;
const PLAYING_CUE =
  /^\W?(?:riff|fill|lick|stop|hold|pause|mute|repeat|times|twice|bars?|rit|fade|etc|bis|veces|volte)\d?\W{0,3}$/i;
const TUNING =
  /^\W{0,3}(?:tuning|tune|afinaci[oó]n|stimmung)\b|^\s{0,40}[DE]b? Ab? Db? Gb? [ABH]b? [DEe]b?\s*$/i;

/** Returns the parts of `text` if at least 70% of its tokens, signs and cues aside, are chords. */
export function parseChordRow(text: string): ChordRow | null {
  if (hasThreeWordsInSequence(text) || TUNING.test(text)) return null;
  const row = tokenizeChordRow(text);
  const chordCount = row.tokens.filter(({ kind }) => kind === 'chord' || kind === 'noChord').length;
  const wordCount = row.tokens.filter(({ kind }) => kind === 'word').length;
  return chordCount > 0 && chordCount / (chordCount + wordCount) >= MIN_CHORD_RATIO ? row : null;
}

/** Rejects most lyrics without tokenizing them. Wide gaps, labels and remarks need the full test. */
function hasThreeWordsInSequence(text: string): boolean {
  return (
    /[a-z]*[kptvwy][a-z]* [a-z]+ [a-z]{3}/.test(text.slice(0, 40)) && !/ {2}|[:(|\]]/.test(text)
  );
}

/** Reads `text` as a chord line, whatever its share of chords. */
export function tokenizeChordRow(text: string): ChordRow {
  const heading = parseLeadingLabel(text) ?? parseLeadingKeyword(text);
  const chordText = heading ? ' '.repeat(heading.end) + text.slice(heading.end) : text;

  // A remark in parentheses and anything in brackets is one token, left out of the ratio.
  const groups: Token[] = [];
  const ungroupedText = chordText.replace(GROUP, (group, start: number) => {
    if (group[0] === '(' && tokenizeChords(group).every(({ kind }) => kind !== 'word'))
      return group;
    groups.push({ kind: 'mark', text: group, start });
    return ' '.repeat(group.length);
  });
  const tokens = tokenizeChords(ungroupedText)
    .map((token): Token => (PLAYING_CUE.test(token.text) ? { ...token, kind: 'mark' } : token))
    .concat(groups)
    .sort((first, second) => first.start - second.start);

  return { label: heading?.label ?? null, tokens, isAmbiguous: isAmbiguous(tokens, chordText) };
}

function isAmbiguous(tokens: Token[], text: string): boolean {
  if (tokens.some(({ kind }) => kind === 'bar' || kind === 'noChord')) return false;
  const symbols = tokens.filter(({ kind }) => kind === 'chord').map((token) => token.text);
  // Beside a word, A and E are more likely an article or a conjunction than a chord.
  if (!symbols.every((symbol) => isWordLikeChord(symbol) || /^(?:A|E|Am)$/.test(symbol))) {
    return false;
  }
  if (!symbols.some(isWordLikeChord)) return /^A [a-z]{3}/.test(text.trim());
  const distinctCount = new Set(symbols.map((symbol) => symbol.toLowerCase())).size;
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
