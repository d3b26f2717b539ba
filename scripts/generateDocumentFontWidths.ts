// Writes the glyph widths that position the characters of Word files and PDFs. The argument is a
// directory with the TTF files named below, which are free fonts with the metrics of Word's own.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { mapValues, range } from 'es-toolkit';
import { create } from 'fontkit';

const OUTPUT_URL = new URL(
  '../packages/core/src/import/documents/glyphWidths.generated.json',
  import.meta.url,
);
const FILE_PREFIX_BY_FONT = {
  arial: 'LiberationSans',
  times: 'LiberationSerif',
  calibri: 'Carlito',
  cambria: 'Caladea',
};

const [fontDirectory] = process.argv.slice(2);
if (!fontDirectory) throw new Error('Usage: generateDocumentFontWidths.ts <font directory>');

/** Returns the advance of each printable ASCII character in thousandths of an em. */
function listAdvances(path: string): number[] {
  const font = create(readFileSync(path));
  if (!('unitsPerEm' in font)) throw new Error(`${path} is a font collection`);
  return range(0x20, 0x7f).map((codePoint) =>
    Math.round((font.glyphForCodePoint(codePoint).advanceWidth * 1000) / font.unitsPerEm),
  );
}

const fonts = mapValues(FILE_PREFIX_BY_FONT, (prefix) => ({
  regular: listAdvances(join(fontDirectory, `${prefix}-Regular.ttf`)),
  bold: listAdvances(join(fontDirectory, `${prefix}-Bold.ttf`)),
}));
writeFileSync(OUTPUT_URL, `${JSON.stringify(fonts)}\n`);
