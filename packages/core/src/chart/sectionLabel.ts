import { isKnownChord } from '../chords';
import type { SectionKind } from './model';

const KEYWORDS_BY_KIND: [SectionKind, string][] = [
  ['prechorus', 'pr[eé][- ]?(?:chorus|coro|refrain|refrão|estribillo|ritornello)'],
  ['chorus', 'chorus|refrain|refr[eé]ng?|refrão|refrein|ref|coro|estribillo|ritornello|припев'],
  ['verse', 'verses?|vers|verso|strophe|strofa|estrofa|couplet|sloka|zwrotka|куплет'],
  ['bridge', 'bridge|puente|ponte?|brücke|middle (?:8|eight)'],
  [
    'intro',
    'intro|introduction|introducci[oó]n|introdução|introduzione|vorspiel|wstęp|předehra|вступление',
  ],
  [
    'instrumental',
    'instrumental|instr|interlude|interludio|solo|sólo|assolo|break|riff|turnaround|vamp|' +
      'zwischenspiel|mezihra|strumentale|проигрыш',
  ],
  ['outro', 'outro|ending|coda|finale?|schluss|dohra'],
  ['other', 'tag|hook|breakdown|post[- ]?chorus|pre[- ]?verse|part|section|chords used'],
];
const KIND_PATTERNS = KEYWORDS_BY_KIND.map(([kind, keywords]) => ({
  kind,
  pattern: new RegExp(`^(?:${keywords})$`, 'i'),
}));

const QUALIFIER =
  '\\d(?:\\.|st|nd|rd|th)|first|second|third|fourth|last|final|half|double|alt|' +
  'guitar|piano|bass|drum|sax|keyboard|organ|harmonica';
const KEYWORD = KEYWORDS_BY_KIND.map(([, keywords]) => keywords).join('|');
const LABEL_START = new RegExp(`^(?:(?:${QUALIFIER}) )?(${KEYWORD})(?![a-zà-žа-я'’])`, 'i');
/** What can follow the keyword: a number or letter, a repeat count, a remark in parentheses. */
const LABEL_END =
  /^\.?(?: *#?\d{1,2}[a-z]?\.?| [IVX]{1,4}| [A-D])?(?: +(?:[xX] ?\d|\d ?[xX]))?(?: *\([^()]*\))?$/;
const CAPITALIZED_NAME = /^\p{Lu}[\p{L}-]*[\d.]?(?: [\p{Lu}\d][\p{L}\d]*)?$/u;
const DECORATION = /^[-=*_~(< ]+|[-=*_~> ]+$/g;
const MAX_LABEL_LENGTH = 60;
const MAX_COMMENT_LABEL_LENGTH = 24;

export interface LeadingLabel {
  label: string;
  /** The offset in the line at which the text after the label starts. */
  end: number;
}

/** Returns the kind of section that `label` starts by naming, or null if it names none. */
export function getSectionKind(label: string): SectionKind | null {
  const keyword = LABEL_START.exec(label)?.[1];
  if (keyword === undefined) return null;
  return KIND_PATTERNS.find(({ pattern }) => pattern.test(keyword))?.kind ?? null;
}

/** Tells whether `text` is only the name of a section: `Chorus`, `VERSE 2`, `Bridge (x2)`. */
export function isSectionName(text: string): boolean {
  const start = text.length <= MAX_LABEL_LENGTH ? LABEL_START.exec(text) : null;
  return start !== null && LABEL_END.test(text.slice(start[0].length));
}

/** Returns the label of a line that is only a heading: `[Chorus]`, `Chorus:` or `VERSE 1`. */
export function parseSectionLabel(line: string): string | null {
  const text = line.trim();
  if (text.length > MAX_LABEL_LENGTH) return null;
  const leadingLabel = parseLeadingLabel(text);
  if (leadingLabel?.end === text.length) return leadingLabel.label;

  const name = (text[0] === '(' ? text.replace(/\):?$/, '') : text).replace(DECORATION, '');
  // In lowercase, most keywords are more likely the last word of a lyric.
  return isSectionName(name) && /^(?:\P{Ll}|chorus|verse|intro|outro)|\d/u.test(name) ? name : null;
}

/** Parses a heading that other text may follow: `Intro: G C` or `[Intro] G C`. */
export function parseLeadingLabel(line: string): LeadingLabel | null {
  if (!line.includes(':') && !line.includes('[')) return null;
  const match = /^\s{0,40}(?:\[([^[\]*]{2,60})\]:?|([^\s[\]:|][^[\]:|]{0,59}):(?!\|))/.exec(line);
  if (!match) return null;
  const [source, bracketedText, plainText = ''] = match;
  const label = (bracketedText ?? plainText).replace(/:$/, '').trim();
  const isName =
    bracketedText === undefined ? CAPITALIZED_NAME.test(label) : /\p{L}{5}|\p{L} /u.test(label);
  const isLabel = getSectionKind(label) !== null || (isName && !isKnownChord(label));
  return isLabel ? { label, end: source.length } : null;
}

/** Parses a keyword without punctuation at the start of a chord line: `Intro G C`. */
export function parseLeadingKeyword(line: string): LeadingLabel | null {
  const text = line.trimStart();
  const keyword = LABEL_START.exec(text)?.[0];
  if (keyword === undefined) return null;
  const label = keyword + (/^ ?\d(?= )/.exec(text.slice(keyword.length))?.[0] ?? '');
  return { label, end: line.length - text.length + label.length };
}

/** Returns the heading in a comment such as `Verse 1:` or `Bridge, softly`; null for a remark. */
export function parseCommentLabel(comment: string): string | null {
  const label = parseSectionLabel(comment) ?? comment;
  const isShortPhrase = label.length <= MAX_COMMENT_LABEL_LENGTH && !/[[:|]/.test(label);
  return isSectionName(label) || (isShortPhrase && getSectionKind(label)) ? label : null;
}
