/** Embeds PDF.js's image decoders and symbol fonts in one module, so that it fetches nothing. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const PACKAGE_DIRECTORY = 'node_modules/pdfjs-dist';
const OUTPUT_PATH = 'apps/mobile/src/services/pdf/pdfAssets.generated.json';
const ASSET_PATHS = [
  'wasm/jbig2.wasm',
  'wasm/openjpeg.wasm',
  // System fonts replace the other standard fonts.
  'standard_fonts/FoxitDingbats.pfb',
  'standard_fonts/FoxitSymbol.pfb',
];

const entries = ASSET_PATHS.map((assetPath) => [
  path.basename(assetPath),
  readFileSync(path.join(PACKAGE_DIRECTORY, assetPath), 'base64'),
]);
writeFileSync(OUTPUT_PATH, JSON.stringify(Object.fromEntries(entries)));
