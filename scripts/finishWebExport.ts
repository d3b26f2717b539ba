/** Adds the service worker and Brotli copies of the large files to the web export. */
import { globSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';

import { generateSW } from 'workbox-build';

const EXPORT_DIRECTORY = 'apps/mobile/dist/web';
const MAX_PRECACHED_FILE_BYTES = 20 * 1024 * 1024;
/** Qualities 10 and 11 take about a minute for this export. */
const BROTLI_QUALITY = 6;

/** It caches only the listed files, so that no API response is ever stored. */
async function generateServiceWorker(): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(EXPORT_DIRECTORY, 'service-worker.js'),
    globDirectory: EXPORT_DIRECTORY,
    globPatterns: ['**/*'],
    globIgnores: ['s/**', '**/*.br', 'metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    // Their names contain a hash of their content.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/s\//, /^\/health/, /^\/\.well-known\//],
    // The page of the first visit loads its lazy chunks offline too.
    clientsClaim: true,
    // An update waits until every tab has closed, so a running page keeps its own chunks.
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function compressFile(filePath: string): Promise<void> {
  const options = { params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } };
  const compressedBytes = await promisify(brotliCompress)(await readFile(filePath), options);
  await writeFile(`${filePath}.br`, compressedBytes);
}

void Promise.all([
  generateServiceWorker(),
  ...globSync(`${EXPORT_DIRECTORY}/**/{_expo,assets}/**/*.{js,wasm,ttf}`).map(compressFile),
]);
