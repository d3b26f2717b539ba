import { isNashvilleNumber, isNoChord, splitChord } from './chord';

/** `mark` is a beat, dash, repeat count or other sign that belongs on a chord line. */
export type TokenKind = 'chord' | 'noChord' | 'bar' | 'mark' | 'word';

export interface Token {
  kind: TokenKind;
  text: string;
  /** The offset of `text` in the tokenized string. */
  start: number;
}

const BAR_OR_WORD =
  /(:?[|‖𝄆𝄇]+(?::|\.(?!\S)|[12][.>]?(?= ))?)|(?:[^\s|‖𝄆𝄇[\]:]|:(?!\|)|(?<=\b[A-H][#b]?m?\d?) (?=(?:add|sus|maj)\d))+/gu;
const MARK = /^(?:[^\p{L}\p{N}]+|\(?(?:[x×*] ?\d{1,2}|\d{1,2}[x×]?|x)[.,]?\)?)$/iu;
/** Spares most words the attempt to split them. */
const PLAIN_WORD = /^[A-Za-z][a-z']+$/;
/** `D.C.` and `D.S.` are instructions, not pairs of chords. */
const ABBREVIATION = /^\(?(?:[A-Z]\.){2}|^\(?D\.[CS]\b/;
const MAX_COMPOUND_LENGTH = 80;
/** Ways to join tokens without a space, tried in order: `C-G`, `G///`, `G/Dm`, `D2F#`, `Ex2`. */
const COMPOUND_SEPARATORS = [
  /([-–—,.…_>~:;=→]+|\/{2,}|^\/|\/$)/,
  /([/\\()])/,
  /(?<=[\d#m])(?=[A-G])|(?<=^[A-G])(?=[A-G](?:[#\d]|sus))/,
  /(?<=.)(?=[x×]\d$)/,
];

/** Splits a chord line, a grid line or the content of a bracket. Brackets count as whitespace. */
export function tokenizeChords(text: string): Token[] {
  const tokens: Token[] = [];
  for (const match of text.matchAll(BAR_OR_WORD)) {
    if (match[1]) tokens.push({ kind: 'bar', text: match[0], start: match.index });
    else tokens.push(...tokenizeWord(match[0], match.index));
  }
  return tokens;
}

function tokenizeWord(text: string, start: number): Token[] {
  if (splitChord(text)) return [{ kind: 'chord', text, start }];
  if (isNoChord(text)) return [{ kind: 'noChord', text, start }];
  if (PLAIN_WORD.test(text)) return [{ kind: 'word', text, start }];
  if (MARK.test(text)) return [{ kind: 'mark', text, start }];
  return splitCompound(text, start) ?? splitRemark(text, start) ?? [{ kind: 'word', text, start }];
}

/** Splits a chord from a remark that touches it: `C(hold)`. */
function splitRemark(text: string, start: number): Token[] | null {
  const remarkIndex = text.indexOf('(');
  if (remarkIndex < 1 || !splitChord(text.slice(0, remarkIndex))) return null;
  return [
    { kind: 'chord', text: text.slice(0, remarkIndex), start },
    { kind: 'word', text: text.slice(remarkIndex), start: start + remarkIndex },
  ];
}

function splitCompound(text: string, start: number): Token[] | null {
  if (text.length > MAX_COMPOUND_LENGTH || ABBREVIATION.test(text)) return null;
  const separator = COMPOUND_SEPARATORS.find((pattern) => pattern.test(text));
  if (!separator) return null;

  const tokens: Token[] = [];
  let offset = start;
  for (const part of text.split(separator)) {
    if (part !== '') tokens.push(...tokenizeWord(part, offset));
    offset += part.length;
  }
  return tokens.some((token) => token.kind === 'word') ? null : tokens;
}

/** Tells whether a chord symbol is also a word in some language: `a`, `La`, `As`, `Go`, `Ami`. */
export function isWordLikeChord(symbol: string): boolean {
  return !/[\d#♯♭/+°]|maj|sus|dim|aug|^\(?[A-H]b?(?:m|min|M)?(?!\p{L})/u.test(symbol);
}

/** Tells a mistyped chord, such as `Camj7` or `Dd`, from a word, such as `Fade` or `Be`. */
export function isChordLike(text: string): boolean {
  return /^[A-H](?:[a-z]{0,4}[#\d/]|[b-dgj-m]?$)/.test(text);
}

const LETTER_PHRASE =
  /^[A-H] (?:section|part)\b|^A (?!minor|major|riff|bass|chord|lick|run|shape|barr?e?\b)\p{L}/iu;

/**
 * Returns the chords in the content of a bracket: `G`, `C-G`, `| Bb /// | F |`, `E riff`.
 * Prose such as `Part B` or `A cappella` has none.
 */
export function findBracketChords(content: string): Token[] {
  const symbol = content.trim();
  if (splitChord(symbol)) return [{ kind: 'chord', text: symbol, start: content.indexOf(symbol) }];

  const tokens = tokenizeChords(content);
  const chords = tokens.filter((token) => token.kind === 'chord');
  if (!tokens.some((token) => token.kind === 'word')) return chords;

  const unambiguousChords = chords.filter((token) => !isWordLikeChord(token.text));
  if (unambiguousChords.length > 1) return unambiguousChords;
  return unambiguousChords.filter(
    (token) => token.text.length > 1 || (token === tokens[0] && !LETTER_PHRASE.test(symbol)),
  );
}

/** Tells whether the content of a bracket is understood, so that the editor need not warn of it. */
export function isKnownChord(content: string): boolean {
  return (
    findBracketChords(content).length > 0 ||
    isNoChord(content) ||
    tokenizeChords(content).every(({ kind, text }) => kind !== 'word' || isNashvilleNumber(text))
  );
}

const POSSIBLE_CHORD =
  /\b(?:[A-H]|Do|Re|Mi|Fa|Sol|La|Si)b?(?![a-z])|\b[A-HLMRS][a-z]{0,3}(?:m\b|maj|sus|add|dim|m?i?\d)/;
const UNMISTAKABLE_CHORD = /[#/]|m\d|maj|sus|add|dim/;
/** Notes in a comment on these subjects do not depend on the key. */
export const FIXED_PITCH_SUBJECT =
  /\b(?:original|tun(?:e|ed|ing)|capo|strings?|ladění|stimmung|afinaci[oó]n)/i;
/** Matches an order of sections, such as `V1 C V2 C B C`, whose C and B are no chords. */
export const ARRANGEMENT = /\bV\d?(?:[ ,-]{1,3}(?:PC|[VCBPIEOTR])\d?(?![\w#])){3}/;
const CHORD_PREPOSITION =
  /(?:\b(?:on|over|(?:change|modulates?) to|(?:key|bars?) of)|^\(?hold|(?:key|intro|outro|solo) ?[:–-]) +$/i;
const MAX_PREPOSITION_LENGTH = 16;

/** A quick test that spares most prose from being tokenized. */
export function mayHaveCapitalizedChord(text: string): boolean {
  return POSSIBLE_CHORD.test(text);
}

/** Returns the chords in a comment: a progression (`Solo: Am F C`) or a cue (`End on G`). */
export function findCommentChords(comment: string): Token[] {
  if (!mayHaveCapitalizedChord(comment) || FIXED_PITCH_SUBJECT.test(comment)) return [];
  if (ARRANGEMENT.test(comment)) return [];

  const runs: Token[][] = [[]];
  for (const token of tokenizeChords(comment)) {
    if (token.kind === 'chord' && /[A-Z]/.test(token.text)) runs.at(-1)?.push(token);
    else if (token.kind === 'word' || token.text === '&') runs.push([]);
  }
  return runs.filter((run) => isChordRun(run, comment)).flat();
}

function isChordRun(run: Token[], comment: string): boolean {
  const [first] = run;
  if (!first) return false;
  if (run.every((token) => isWordLikeChord(token.text))) {
    return new Set(run.map((token) => token.text)).size > 2;
  }
  const context = comment.slice(Math.max(0, first.start - MAX_PREPOSITION_LENGTH), first.start);
  const isArticle = /^Am? \p{L}/u.test(comment.slice(first.start, first.start + 4));
  return (
    run.length > 1 ||
    UNMISTAKABLE_CHORD.test(first.text) ||
    (CHORD_PREPOSITION.test(context) && !isArticle)
  );
}

/** Replaces each of `tokens`, which must be in order, in the `text` that they came from. */
export function replaceTokens(
  text: string,
  tokens: Token[],
  getReplacement: (tokenText: string) => string,
): string {
  let result = '';
  let offset = 0;
  for (const token of tokens) {
    result += text.slice(offset, token.start) + getReplacement(token.text);
    offset = token.start + token.text.length;
  }
  return result + text.slice(offset);
}
