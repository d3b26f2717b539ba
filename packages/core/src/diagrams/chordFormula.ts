import type { Notation } from '../chords';

/** The tones of a chord, in semitones above its root; null where the chord omits one. */
export interface ChordFormula {
  third: number | null;
  fifth: number | null;
  seventh: number | null;
  /** Suspended, added and altered tones. */
  added: number[];
  /** Tones that the name implies and players usually omit, such as the ninth of a 13th chord. */
  implied: number[];
}

interface FormulaState extends ChordFormula {
  /** The interval of the seventh that a following 7, 9, 11 or 13 adds. */
  seventhQuality: number;
}

export const MAJOR_THIRD = 4;
export const FOURTH = 5;
export const FIFTH = 7;
const MINOR_THIRD = 3;
const SIXTH = 9;
const MINOR_SEVENTH = 10;
const MAJOR_SEVENTH = 11;
const MAJOR_SCALE = [0, 2, 4, 5, 7, 9, 11];

/** Rewrites, applied in this order, from the spellings in use to the tokens of `TOKEN_RULES`. */
const SYNONYMS: [RegExp, string][] = [
  [/♯/g, '#'],
  [/♭/g, 'b'],
  [/\((?=(?:2|4|6|9|11|13)\))/g, 'add'],
  [/[(),\s]|dur|rd|th/g, ''],
  [/^(?:moll|min|mi|-m?)/, 'm'],
  [/[Δ∆△^](?!\d)/, 'M7'],
  [/maj|ma(?!dd|ug)|[Δ∆△^j]/, 'M'],
  [/([79])M(?!\d)/, 'M$1'],
  [/(.)[#+]7/, '$1M7'],
  [/^m7\+$/, 'mM7'],
  [/^[øØ]7?/, 'm7b5'],
  [/^[o°º]/, 'dim'],
  [/^5$/, 'no3'],
  [/(5|9|11)[#+]$/, '#$1'],
  [/(5|9|13)[b-]$/, 'b$1'],
  [/-b/, 'b'],
  [/^(m?)\+(?=9)|\+(?=[24])/, '$1add'],
  // A bare 2 means add2 to some writers and sus2 to others; the notes of sus2 belong to both.
  [/^([79]?)\/?(?=[24])/, '$1sus'],
  [/sus9/, 'sus2'],
];

/** Returns the interval of a degree such as `9`, `b13` or `+5`. */
function getInterval(degree: string): number {
  const natural = MAJOR_SCALE[(Number(degree.replace(/\D/, '')) - 1) % MAJOR_SCALE.length] ?? 0;
  if (/^[#+]/.test(degree)) return natural + 1;
  return /^[b-]/.test(degree) ? natural - 1 : natural;
}

function addDegree(state: FormulaState, degree: string): Partial<FormulaState> {
  const natural = getInterval(degree.replace(/\D/, ''));
  return {
    added: [...state.added, getInterval(degree)],
    implied: state.implied.filter((interval) => interval !== natural),
  };
}

/** Stacks thirds up to `degree`. The 9 of a 6/9 chord brings no seventh. */
function extendToDegree(state: FormulaState, degree: string): Partial<FormulaState> {
  if (degree === '7') return { seventh: state.seventhQuality };
  return {
    seventh: state.added.includes(SIXTH) ? state.seventh : state.seventhQuality,
    added: [...state.added, getInterval(degree)],
    implied: ['9', '11'].filter((lower) => Number(lower) < Number(degree)).map(getInterval),
  };
}

const TOKEN_RULES: [RegExp, (state: FormulaState, degree: string) => Partial<FormulaState>][] = [
  [/^m/, () => ({ third: MINOR_THIRD })],
  [/^M/, () => ({ seventhQuality: MAJOR_SEVENTH })],
  [/^dim/, () => ({ third: MINOR_THIRD, fifth: FIFTH - 1, seventhQuality: SIXTH })],
  [/^sus(#?[24]|)/, (state, degree) => ({ third: null, ...addDegree(state, degree || '4') })],
  [/^(?:no|omit)3/, () => ({ third: null })],
  [/^(?:no|omit)5/, () => ({ fifth: null })],
  [/^([#+b-]5)/, (_, degree) => ({ fifth: getInterval(degree) })],
  [/^(7|9|11|13)/, extendToDegree],
  [/^(?:add)?([#+b-]?(?:[2469]|11|13))/, addDegree],
  [/^(?:aug|\+)/, () => ({ fifth: FIFTH + 1 })],
  [/^alt/, () => ({ fifth: FIFTH + 1, seventh: MINOR_SEVENTH })],
  [/^\//, () => ({})],
];

function normalizeSuffix(suffix: string, notation: Notation): string {
  // 7+ is an augmented seventh chord in English charts, and a major seventh in continental ones.
  const localized = notation === 'letter' ? suffix : suffix.replace(/7\+$/, 'M7');
  return SYNONYMS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    localized.replace(/ma[j\d]|min?|sus|add|dim|aug/gi, (word) => word.toLowerCase()),
  );
}

/** Returns the tones that a chord `suffix` names, or null if any part of it is unknown. */
export function parseChordFormula(suffix: string, notation: Notation): ChordFormula | null {
  const state: FormulaState = {
    third: MAJOR_THIRD,
    fifth: FIFTH,
    seventh: null,
    added: [],
    implied: [],
    seventhQuality: MINOR_SEVENTH,
  };
  let remainder = normalizeSuffix(suffix, notation);
  while (remainder) {
    const rule = TOKEN_RULES.find(([pattern]) => pattern.test(remainder));
    if (!rule) return null;
    const [pattern, getChanges] = rule;
    Object.assign(state, getChanges(state, pattern.exec(remainder)?.[1] ?? ''));
    remainder = remainder.replace(pattern, '');
  }
  return state;
}
