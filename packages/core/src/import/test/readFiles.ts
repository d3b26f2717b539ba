import type { ImportBatch } from '../batchBuilder';
import { importFiles, type ImportOptions } from '../importFiles';
import { openSqlite } from './openSqlite';

/** Imports the files and merges the batches. Each entry also gets the `title` of its song. */
export async function readFiles(
  contentByName: Record<string, string | Uint8Array>,
  options: Partial<ImportOptions> = {},
) {
  const files = Object.entries(contentByName).map(([name, content]) => {
    const bytes = new Uint8Array(Buffer.from(content));
    return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
  });
  const batches: ImportBatch[] = [];
  let idCount = 0;
  const state = await importFiles(files, {
    librarySongs: [],
    createId: () => `song-${++idCount}`,
    openSqlite,
    readPdfPages: async () => [],
    yieldToEventLoop: () => Promise.resolve(),
    writeBatch: async (batch) => void batches.push(batch),
    ...options,
  });

  const songs = batches.flatMap((batch) => batch.songs);
  const titleById = new Map(songs.map(({ id, title }) => [id, title]));
  const setlists = batches
    .flatMap((batch) => batch.setlists)
    .map((setlist) => ({
      ...setlist,
      entries: setlist.entries.map((entry) => ({ ...entry, title: titleById.get(entry.songId) })),
    }));
  return {
    state,
    songs,
    titles: songs.map((song) => song.title),
    setlists,
    attachments: batches.flatMap((batch) => batch.attachments),
    errors: batches
      .flatMap((batch) => batch.failures)
      .map(({ sourceName, message }) => `${sourceName}: ${message}`),
  };
}
