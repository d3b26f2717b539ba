/** Runs the app's importers on the files named on the command line and prints one JSON object. */
import { readFileSync } from 'node:fs';
import { basename, resolve } from 'node:path';

import { getSoundingKey } from '@standlight/core';
import { createImportResult, type ImportResult, importTextFile } from '@standlight/core/import';

function importPath(path: string): ImportResult {
  let bytes: Uint8Array;
  try {
    // npm runs a script in the repository root, and passes the caller's directory in INIT_CWD.
    bytes = readFileSync(resolve(process.env.INIT_CWD ?? '', path));
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    return createImportResult({ errors: [`${basename(path)}: ${reason}`] });
  }
  return importTextFile(basename(path), bytes);
}

function describeSongs({ songs }: ImportResult): object[] {
  return songs.map(({ title, artist, originalKey, transpose, body }) => ({
    title,
    artist,
    originalKey,
    soundingKey: getSoundingKey(originalKey, { transpose }),
    body,
  }));
}

function describeSetlists({ songs, setlists }: ImportResult): object[] {
  const songsBySourceId = new Map(songs.map((song) => [song.sourceId, song]));
  return setlists.map(({ name, date, entries }) => ({
    name,
    date,
    entries: entries.flatMap(({ songSourceId, keyOverride }) => {
      const song = songsBySourceId.get(songSourceId);
      if (!song) return [];
      return {
        title: song.title,
        soundingKey: getSoundingKey(song.originalKey, song, keyOverride),
      };
    }),
  }));
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npm run -s inspect-import -- <file>...');
  process.exit(2);
}

const results = paths.map(importPath);
const report = {
  songs: results.flatMap(describeSongs),
  setlists: results.flatMap(describeSetlists),
  attachments: results
    .flatMap((result) => result.attachments)
    .map(({ fileName, bytes }) => ({ fileName, sizeBytes: bytes.length })),
  errors: results.flatMap((result) => result.errors),
};
console.log(JSON.stringify(report, null, 2));
