import type { Notation, Note } from './note';

export interface Chord {
  root: Note;
  /** Everything between root and bass, as typed: `m7`, `sus4`, `mi`, `(add9)`. */
  suffix: string;
  bass: Note | null;
}

/** The text of each part of a chord symbol. Joined in this order, they give the normalized symbol. */
export interface ChordSpelling {
  opening: string;
  root: string;
  suffix: string;
  /** Also the `add` of `CaddD`, whose added note transposes as a bass does. */
  slash: string;
  bass: string;
  closing: string;
}

export type ChordQuality = 'major' | 'minor' | 'diminished';

/** Bounds the cost of matching a symbol. */
const MAX_CHORD_LENGTH = 32;

const ACCIDENTAL = '##|bb|[#b♯♭]|sharp|flat';
const SYLLABLE =
  '[Dd][oó]|[Rr][eé]|[Mm]i|[Ff][aá]|[Ss]ol|[Ll][aá]|[Ss]i|D[OÓ]|R[EÉ]|MI|F[AÁ]|SOL|L[AÁ]|SI';
const NOTE = `(?:${SYLLABLE})(?:${ACCIDENTAL}|(?<=[A-Z])B)?|[AEae]s|[A-Ha-h](?:${ACCIDENTAL}|es|(?<![BbHh])is)?`;
const SUFFIX_PART = [
  '[Mm][Aa][Jj]|[Mm]a(?=\\d)|(?:j|dom)(?=7)|[Mm]in|MIN|mi|moll|dur|m(?!m(?!a))|M(?!M)',
  '[Dd]im|DIM|[Aa]ug|AUG|[Ss]us|SUS|s(?=[24])|[Aa]dd|ADD|alt|(?:no|omit)(?= ?\\d)',
  '1[013]|[2-9¹²³⁴⁵⁶⁷⁹]|(?<=3)rd|(?<=[4-9])th',
  '[#b♯♭](?=\\d)|(?<=\\d)[#b♯♭](?!\\d)',
  '/(?=[#b+-]?\\d|maj|add|sus)|(?<=\\d),(?=[#b\\d])',
  ' (?=\\(?(?:add|sus|no|maj|min|dim|aug|m7?$|[#b]?\\d))',
  '(?<!-)-(?!-)|[+°º˚øØΔ∆△^()]',
].join('|');
/** Valid only directly after a letter root: `Co7` and `C0` are diminished, and `C1` is a unison. */
const ROOT_SIGN = '(?:(?<=[A-H#b])(?:[o0]|1(?!\\d)))?';
const CHORD = new RegExp(
  `^(\\(?)(${NOTE})(${ROOT_SIGN}(?:${SUFFIX_PART})*?)(?:( ?/ ?|add(?=[A-H]))(${NOTE}))?([)*'’†!?]*)$`,
);
const NO_CHORD = /^\(?(?:N\.? ?C\.?|N\/C|n\.c\.?|[Nn]o [Cc]hords?|[Tt]acet)\)?$/;
const NASHVILLE_NUMBER = new RegExp(`^\\(?[#b]?[1-7]o?(?:${SUFFIX_PART})*(?:/[#b]?1)?\\)?$`);

/** Cyrillic and full-width keyboards produce characters that look like those of a chord. */
const HOMOGLYPH = /[АВСЕНＡ-Ｇｍ＃]/g;
const LATIN_BY_CYRILLIC: Record<string, string> = { А: 'A', В: 'B', С: 'C', Е: 'E', Н: 'H' };
/** Matches the end of `Fm#`, a common misspelling of `F#m`. */
const MISPLACED_SHARP = /m#(?=$|\/)/;
/** Matches the root of `DF#`, a first inversion that lacks its slash. */
const ROOT_WITHOUT_SLASH = /^(?=(?:DF|AC|EG|BD)#$)./;

const NOTE_BY_LETTER = { f: -1, c: 0, g: 1, d: 2, a: 3, e: 4, b: 5, h: 5 };
// prettier-ignore
const NOTE_BY_SYLLABLE = {
  fa: -1, fá: -1, do: 0, dó: 0, sol: 1, re: 2, ré: 2, la: 3, lá: 3, mi: 4, si: 5,
};
// prettier-ignore
const FIFTHS_BY_ACCIDENTAL: Record<string, number> = {
  '#': 7, '♯': 7, is: 7, sharp: 7, '##': 14,
  b: -7, '♭': -7, es: -7, s: -7, flat: -7, bb: -14,
};
const GERMAN_B: Note = -2;
const LETTER_NOTES = addAccidentals(NOTE_BY_LETTER);
const SOLFEGE_NOTES = addAccidentals(NOTE_BY_SYLLABLE);

// A library repeats a few hundred symbols, and matching CHORD is the main cost of transposing.
const spellingCache = new Map<string, ChordSpelling | null>();
const MAX_CACHE_SIZE = 5000;

function addAccidentals(naturals: Record<string, Note>): Map<string, Note> {
  const notes = new Map<string, Note>();
  for (const [name, note] of Object.entries(naturals)) {
    notes.set(name, note);
    for (const [accidental, fifths] of Object.entries(FIFTHS_BY_ACCIDENTAL)) {
      notes.set(name + accidental, note + fifths);
    }
  }
  return notes;
}

/** Splits a chord symbol in any notation into its parts; returns null if it is not a chord. */
export function splitChord(symbol: string): ChordSpelling | null {
  if (symbol.length > MAX_CHORD_LENGTH) return null;
  let spelling = spellingCache.get(symbol);
  if (spelling === undefined) {
    if (spellingCache.size >= MAX_CACHE_SIZE) spellingCache.clear();
    spelling = matchChord(symbol);
    spellingCache.set(symbol, spelling);
  }
  return spelling;
}

function normalizeSymbol(symbol: string): string {
  return symbol
    .replace(HOMOGLYPH, (character) => LATIN_BY_CYRILLIC[character] ?? character.normalize('NFKC'))
    .replace(MISPLACED_SHARP, '#m')
    .replace(ROOT_WITHOUT_SLASH, '$&/');
}

function matchChord(symbol: string): ChordSpelling | null {
  const match = CHORD.exec(normalizeSymbol(symbol));
  if (!match) return null;
  const [, opening = '', root = '', suffix = '', slash = '', bass = '', closing = ''] = match;
  const isSuffixOpen = suffix.lastIndexOf('(') > suffix.lastIndexOf(')');
  return isSuffixOpen && !bass && closing.startsWith(')')
    ? { opening, root, suffix: `${suffix})`, slash, bass, closing: closing.slice(1) }
    : { opening, root, suffix, slash, bass, closing };
}

/** Like `splitChord`, except that `Do` and `Do7` are D diminished outside a solfège song. */
export function splitChordInNotation(symbol: string, notation: Notation): ChordSpelling | null {
  const spelling = splitChord(symbol);
  const isDiminished =
    notation !== 'solfege' && spelling?.root === 'Do' && /^7?$/.test(spelling.suffix);
  return isDiminished ? { ...spelling, root: 'D', suffix: `o${spelling.suffix}` } : spelling;
}

export function isSolfegeName(noteName: string): boolean {
  return noteName.length > 1 && SOLFEGE_NOTES.has(noteName.toLowerCase());
}

/** Reads the `root` or `bass` of a `ChordSpelling`. Only the meaning of `B` depends on `notation`. */
export function parseNoteName(noteName: string, notation: Notation): Note {
  const name = noteName.toLowerCase();
  if (name === 'b' && notation === 'german') return GERMAN_B;
  return LETTER_NOTES.get(name) ?? SOLFEGE_NOTES.get(name) ?? 0;
}

/** Parses one chord, ignoring parentheses around it and footnote marks after it. */
export function parseChord(
  symbol: string,
  notation: Notation = 'letter',
  isCaseSignificant = false,
): Chord | null {
  const spelling = splitChordInNotation(symbol, notation);
  if (!spelling) return null;
  return {
    root: parseNoteName(spelling.root, notation),
    suffix: getExplicitSuffix(spelling, notation, isCaseSignificant),
    bass: spelling.bass ? parseNoteName(spelling.bass, notation) : null,
  };
}

/**
 * Returns the suffix with the `m` that a lowercase root implies in German notation, and in any song
 * for which `isCaseSignificant`, the result of `marksMinorByLowercase`, is true.
 */
export function getExplicitSuffix(
  spelling: ChordSpelling,
  notation: Notation,
  isCaseSignificant: boolean,
): string {
  const isImpliedMinor = (isCaseSignificant || notation === 'german') && isLowercaseMinor(spelling);
  return isImpliedMinor ? `m${spelling.suffix}` : spelling.suffix;
}

function isLowercaseMinor({ root, suffix }: ChordSpelling): boolean {
  return root[0] !== root[0]?.toUpperCase() && /^(?!5)\d*$/.test(suffix);
}

/** Tells whether a song's chord `symbols` mark minor by case alone: `C a d G`, `DO la re SOL`. */
export function marksMinorByLowercase(symbols: Iterable<string>): boolean {
  const chords = [...new Set(symbols)].map(splitChord).filter((chord) => chord !== null);
  const lowercaseChords = chords.filter(isLowercaseMinor);
  const [firstChord] = lowercaseChords;
  if (!firstChord || lowercaseChords.length === chords.length) return false;
  // The only lowercase chord of `C F G g` is more likely a typing error or a bass note.
  const isStray =
    lowercaseChords.length === 1 &&
    chords.some((chord) => chord !== firstChord && chord.root.toLowerCase() === firstChord.root);
  return !isStray && chords.every(({ suffix }) => getChordQuality(suffix) !== 'minor');
}

export function getChordQuality(suffix: string): ChordQuality {
  if (suffix === '' || suffix === '7') return 'major';
  if (suffix === 'm' || suffix === 'm7') return 'minor';
  if (/^ ?(?:[Dd]im|DIM|[o0°º˚øØ]|(?:mi?n?|-)7\(?[b♭-]5)/.test(suffix)) return 'diminished';
  return /^ ?(?:m(?!a(?:j|\d))|Min|MIN|-)/.test(suffix) ? 'minor' : 'major';
}

export function isNoChord(symbol: string): boolean {
  return NO_CHORD.test(symbol);
}

export function isNashvilleNumber(symbol: string): boolean {
  return symbol.length <= MAX_CHORD_LENGTH && NASHVILLE_NUMBER.test(symbol);
}
