import { sum } from 'es-toolkit';

import advancesByFont from './glyphWidths.generated.json';

export type DocumentFont = keyof typeof advancesByFont | 'monospace';

const FIRST_CODE = 0x20;
const UNITS_PER_EM = 1000;
const MONOSPACE_WIDTH = 0.6;
const FALLBACK_ADVANCE = 550;
const PROPORTIONAL_FONTS: DocumentFont[] = ['arial', 'times', 'calibri'];

/** Returns the width in em of each UTF-16 code unit of `text`. */
export function listGlyphWidths(text: string, font: DocumentFont, isBold = false): number[] {
  if (font === 'monospace') return text.split('').map(() => MONOSPACE_WIDTH);
  const advances = advancesByFont[font][isBold ? 'bold' : 'regular'];
  const getAdvance = (character: string): number | undefined =>
    advances[character.charCodeAt(0) - FIRST_CODE];
  return text.split('').map((character) => {
    const advance = getAdvance(character) ?? getAdvance(convertToAscii(character));
    return (advance ?? FALLBACK_ADVANCE) / UNITS_PER_EM;
  });
}

/** Returns the glyph widths of the known font in which `text` is closest to `totalWidth` em. */
export function estimateGlyphWidths(text: string, totalWidth: number): number[] {
  const getError = (widths: number[]): number => Math.abs(sum(widths) - totalWidth);
  return PROPORTIONAL_FONTS.map((font) => listGlyphWidths(text, font)).reduce((best, widths) =>
    getError(widths) < getError(best) ? widths : best,
  );
}

/** An accented letter decomposes to its base letter, which has the same width. */
function convertToAscii(character: string): string {
  return character.normalize('NFKD').replace(/[‘’]/, "'").replace(/[“”]/, '"');
}
