import { parseChordRow } from '../../chart/chordRow';
import { parseHeaderField } from '../../chart/headerFields';
import { parseSectionLabel } from '../../chart/sectionLabel';
import { splitKeySuffix } from './keySuffix';
import { splitLine, type TextLine } from './textLines';

/** `field` is a line such as `Key: G`; `other` has too few letters to be a word. */
export type TextKind = 'chords' | 'label' | 'field' | 'prose' | 'other';

/** A part of a line between wide gaps. It never spans two columns. */
export interface Phrase extends TextLine {
  kind: TextKind;
}

const MAX_WORD_GAP = 0.9;
/** The `x` and `o` above a diagram's strings are not letters of a word. */
const WORD = /(?![xo]{3})\p{L}{3}/iu;

export function classifyText(text: string): TextKind {
  if (parseSectionLabel(text) !== null) return 'label';
  if (parseHeaderField(splitKeySuffix(text).title)) return 'field';
  if (parseChordRow(text)) return 'chords';
  return WORD.test(text) ? 'prose' : 'other';
}

export function splitPhrases(line: TextLine): Phrase[] {
  return splitLine(line, MAX_WORD_GAP).map((part) => ({ ...part, kind: classifyText(part.text) }));
}
