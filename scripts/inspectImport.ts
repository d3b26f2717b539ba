/** Runs the app's importers on the files named on the command line and prints one JSON object. */
import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';

import { getSoundingKey } from '@standlight/core';
import {
  createTitleAssigner,
  type ImportBatch,
  type ImportFile,
  importFiles,
} from '@standlight/core/import';
import { openSqlite } from '@standlight/core/import/test/openSqlite';
import { partition } from 'es-toolkit';

import { readPdfPages } from './readPdfPages';

function openFile(path: string): ImportFile {
  return { name: basename(path), sizeBytes: statSync(path).size, readBytes: () => readFile(path) };
}

async function readBatches(paths: string[]): Promise<ImportBatch[]> {
  const batches: ImportBatch[] = [];
  await importFiles(paths.map(openFile), {
    librarySongs: [],
    createId: randomUUID,
    openSqlite,
    readPdfPages,
    yieldToEventLoop: () => Promise.resolve(),
    writeBatch: async (batch) => void batches.push(batch),
  });
  return batches;
}

function buildReport(batches: ImportBatch[], missingPaths: string[]): object {
  const assignTitle = createTitleAssigner();
  const songs = batches
    .flatMap((batch) => batch.songs)
    .map((song) => ({ ...song, title: assignTitle(song) }));
  const songById = new Map(songs.map((song) => [song.id, song]));
  return {
    songs: songs.map(({ title, artist, originalKey, transpose, body, archivedState }) => ({
      title,
      artist,
      originalKey,
      soundingKey: getSoundingKey(originalKey, {
        transpose,
        transposeBaseKey: archivedState?.preference?.transposeBaseKey,
      }),
      body,
    })),
    setlists: batches
      .flatMap((batch) => batch.setlists)
      .map(({ name, date, entries }) => ({
        name,
        date,
        entries: entries.map(({ songId, keyOverride }) => {
          const song = songById.get(songId);
          const soundingKey = getSoundingKey(song?.originalKey ?? null, song, keyOverride);
          return { title: song?.title, soundingKey };
        }),
      })),
    attachments: batches
      .flatMap((batch) => batch.attachments)
      .map(({ fileName, bytes }) => ({ fileName, sizeBytes: bytes.length })),
    errors: [
      ...missingPaths.map((path) => `${basename(path)}: There is no such file.`),
      ...batches
        .flatMap((batch) => batch.failures)
        .map(({ sourceName, message }) => `${sourceName}: ${message}`),
    ],
  };
}

// npm runs a script in the repository root, and passes the caller's directory in INIT_CWD.
const paths = process.argv.slice(2).map((path) => resolve(process.env.INIT_CWD ?? '', path));
if (paths.length === 0) {
  console.error('Usage: npm run -s inspect-import -- <file>...');
  process.exit(2);
}

const [filePaths, missingPaths] = partition(
  paths,
  (path) => statSync(path, { throwIfNoEntry: false })?.isFile() ?? false,
);
void readBatches(filePaths).then((batches) => {
  console.log(JSON.stringify(buildReport(batches, missingPaths), null, 2));
});
