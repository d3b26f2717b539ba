import fontWidths from './fontWidths.generated.json';

/** Geist 500 and 600, and Geist Mono 400 and 700. */
export type ChartFont = 'medium' | 'semiBold' | 'monoRegular' | 'monoBold';

/** Returns the width of `text` in em, that is, in points at font size 1. */
export type MeasureText = (text: string, font: ChartFont) => number;

/** Widths in font units. */
interface WidthTable {
  advances: Map<number, number>;
  /** The kerned advance of ASCII `code` after `previousCode`, at `previousCode * 128 + code`. */
  pairAdvances: Int16Array;
}

const ASCII_CODE_COUNT = 128;
const SPACE_CODE = 0x20;
const DELETE_CODE = 0x7f;

/**
 * Widths in em of characters that Geist lacks, first match wins. They are at least the average of
 * the system fonts that draw them, so that a row wraps early rather than overflows.
 */
const FALLBACK_WIDTHS: [RegExp, number][] = [
  [/[\p{Mn}\p{Me}\p{Cf}]/u, 0],
  [/[♭♮♯]/, 0.75],
  [/\p{So}/u, 1.4],
  // Greek, Cyrillic, Armenian, Hebrew, Arabic and Thai.
  [/[\u0370-\u06ff\u0e00-\u0e7f\u1f00-\u1fff]/, 0.66],
];
const DEFAULT_FALLBACK_WIDTH = 1;

const widthTables: Partial<Record<ChartFont, WidthTable>> = {};

function createWidthTable(font: ChartFont): WidthTable {
  const { runs, kerning } = fontWidths.fonts[font];
  const advances = new Map<number, number>();
  for (const run of runs) {
    run.advances.forEach((advance, index) => advances.set(run.start + index, advance));
  }

  const pairAdvances = new Int16Array(ASCII_CODE_COUNT * ASCII_CODE_COUNT);
  for (let code = SPACE_CODE; code < DELETE_CODE; code++) {
    const advance = advances.get(code) ?? 0;
    for (let previousCode = SPACE_CODE; previousCode < DELETE_CODE; previousCode++) {
      const pairIndex =
        (previousCode - SPACE_CODE) * (DELETE_CODE - SPACE_CODE) + code - SPACE_CODE;
      pairAdvances[previousCode * ASCII_CODE_COUNT + code] = advance + (kerning[pairIndex] ?? 0);
    }
  }
  return { advances, pairAdvances };
}

function estimateAdvance(codePoint: number, advances: Map<number, number>): number {
  const character = String.fromCodePoint(codePoint);
  const match = FALLBACK_WIDTHS.find(([pattern]) => pattern.test(character));
  const advance = (match?.[1] ?? DEFAULT_FALLBACK_WIDTH) * fontWidths.unitsPerEm;
  advances.set(codePoint, advance);
  return advance;
}

/** Measures `text` with the widths and kerning of the bundled fonts. */
export const measureText: MeasureText = (text, font) => {
  const { advances, pairAdvances } = (widthTables[font] ??= createWidthTable(font));
  let width = 0;
  // The space kerns with nothing, so it also stands for the start and for non-ASCII characters.
  let previousCode = SPACE_CODE;
  for (let index = 0; index < text.length; index++) {
    const code = text.codePointAt(index) ?? 0;
    if (code >= SPACE_CODE && code < DELETE_CODE) {
      width += pairAdvances[previousCode * ASCII_CODE_COUNT + code] ?? 0;
      previousCode = code;
    } else {
      width += advances.get(code) ?? estimateAdvance(code, advances);
      previousCode = SPACE_CODE;
      if (code > 0xffff) index++;
    }
  }
  return width / fontWidths.unitsPerEm;
};
