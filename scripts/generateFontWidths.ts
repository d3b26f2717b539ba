// Writes the glyph width table that chart layout measures text with.
// Run `npx tsx scripts/generateFontWidths.ts` after upgrading a Geist package.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { range } from 'es-toolkit';
import { create, type Font } from 'fontkit';

const OUTPUT_URL = new URL(
  '../packages/core/src/layout/fontWidths.generated.json',
  import.meta.url,
);
const UNITS_PER_EM = 1000;
const PRINTABLE_ASCII = range(0x20, 0x7f);

function openFont(fileName: string): Font {
  const path = createRequire(import.meta.url).resolve(`@expo-google-fonts/${fileName}`);
  const font = create(readFileSync(path));
  if (!('unitsPerEm' in font) || font.unitsPerEm !== UNITS_PER_EM) {
    throw new Error(`${fileName} must be a single font with unitsPerEm ${UNITS_PER_EM}`);
  }
  return font;
}

function getAdvance(font: Font, codePoint: number): number {
  return font.glyphForCodePoint(codePoint).advanceWidth;
}

/** Groups the advance widths into runs of consecutive code points. */
function listAdvanceRuns(font: Font): { start: number; advances: number[] }[] {
  const runs: { start: number; advances: number[] }[] = [];
  for (const codePoint of font.characterSet.filter((code) => code >= 0x20 && code < 0xffff)) {
    const run = runs.at(-1);
    const advance = getAdvance(font, codePoint);
    if (run && run.start + run.advances.length === codePoint) run.advances.push(advance);
    else runs.push({ start: codePoint, advances: [advance] });
  }
  return runs;
}

/** Returns the kerning of each pair of printable ASCII characters, as a row-major matrix. */
function listKerning(font: Font): number[] {
  return PRINTABLE_ASCII.flatMap((left) =>
    PRINTABLE_ASCII.map((right) => {
      const pairWidth = font.layout(String.fromCharCode(left, right)).advanceWidth;
      return pairWidth - getAdvance(font, left) - getAdvance(font, right);
    }),
  );
}

const medium = openFont('geist/500Medium/Geist_500Medium.ttf');
const semiBold = openFont('geist/600SemiBold/Geist_600SemiBold.ttf');
const monoRegular = openFont('geist-mono/400Regular/GeistMono_400Regular.ttf');
const monoBold = openFont('geist-mono/700Bold/GeistMono_700Bold.ttf');

// Kerning narrows a lyric by about 2%, which decides whether it wraps. Labels are short, and the
// monospace fonts have no kerning.
const fonts = {
  medium: { runs: listAdvanceRuns(medium), kerning: listKerning(medium) },
  semiBold: { runs: listAdvanceRuns(semiBold), kerning: [] },
  monoRegular: { runs: listAdvanceRuns(monoRegular), kerning: [] },
  monoBold: { runs: listAdvanceRuns(monoBold), kerning: [] },
};
writeFileSync(OUTPUT_URL, `${JSON.stringify({ unitsPerEm: UNITS_PER_EM, fonts })}\n`);
