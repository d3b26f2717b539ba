import type { DocumentFont } from '../glyphWidths';
import { findDescendants, getValue, type XmlElement } from './xml';

const FONT_BY_NAME: [RegExp, DocumentFont][] = [
  [/mono(?!type)|courier|consol|menlo|monaco|typewriter|\bcode\b/i, 'monospace'],
  [/calibri|carlito|aptos|candara|corbel|lato/i, 'calibri'],
  [/cambria|caladea|georgia|constantia/i, 'cambria'],
  [/arial|helvetica|sans/i, 'arial'],
  [/times|serif|garamond/i, 'times'],
];
/** The PANOSE classification of a Latin text font whose proportion is "monospaced". */
const MONOSPACE_PANOSE = /^02\w{4}09/;

/** Returns the font with known glyph widths that is most like the one called `name`. */
export function matchFont(name: string, fontTable?: XmlElement): DocumentFont {
  const font = findDescendants(fontTable, 'font').find(
    ({ attributes }) => attributes.name === name,
  );
  if (
    getValue(font, 'pitch') === 'fixed' ||
    MONOSPACE_PANOSE.test(getValue(font, 'panose1') ?? '')
  ) {
    return 'monospace';
  }
  const match = FONT_BY_NAME.find(([pattern]) => pattern.test(name));
  return match?.[1] ?? (getValue(font, 'family') === 'roman' ? 'times' : 'arial');
}
