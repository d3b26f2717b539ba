import type {
  ImportCounts,
  ImportedAttachment,
  ImportedEntry,
  ImportedSetlist,
  ImportedSong,
  ImportFailure,
  ImportResult,
} from './importResult';
import { getKeyOverride } from './keys';
import { type LibrarySong, SongIndex } from './songIndex';

export type BatchSong = ImportedSong & { id: string; folderPath: string[] };
export type BatchEntry = Omit<ImportedEntry, 'song'> & { songId: string };
export type BatchSetlist = Omit<ImportedSetlist, 'entries'> & { entries: BatchEntry[] };
export type BatchAttachment = Omit<ImportedAttachment, 'song'> & { songId: string };

/** Results to store in one transaction, in which songs are referred to by their library ids. */
export interface ImportBatch extends Pick<ImportResult, 'settings'> {
  songs: BatchSong[];
  setlists: BatchSetlist[];
  attachments: BatchAttachment[];
  folderPaths: string[][];
  failures: ImportFailure[];
}

/** Keeps the time for which one write blocks the screen short. */
const MAX_BATCH_SIZE = 50;

function createBatch(): ImportBatch {
  return { songs: [], setlists: [], attachments: [], folderPaths: [], failures: [] };
}

export class BatchBuilder {
  /** The totals of all results so far. */
  readonly counts: ImportCounts = { songs: 0, setlists: 0, attachments: 0 };
  private readonly idBySong = new WeakMap<ImportedSong, string>();
  private readonly songIndex: SongIndex;
  private readonly createId: () => string;
  private batch = createBatch();

  constructor(librarySongs: LibrarySong[], createId: () => string) {
    this.songIndex = new SongIndex(librarySongs);
    this.createId = createId;
  }

  addResult(result: ImportResult, folderPath: string[]): void {
    const { batch, counts } = this;
    for (const song of result.songs ?? []) this.addSong(song, folderPath);
    for (const { song, ...attachment } of result.attachments ?? []) {
      batch.attachments.push({ ...attachment, songId: this.addSong(song, folderPath) });
      counts.attachments += 1;
    }
    for (const setlist of result.setlists ?? []) {
      const entries = setlist.entries.map((entry) => this.resolveEntry(entry));
      batch.setlists.push({ ...setlist, entries });
      counts.setlists += 1;
    }
    batch.folderPaths = batch.folderPaths.concat(result.folderPaths ?? []);
    batch.failures = batch.failures.concat(result.failures ?? []);
    batch.settings ??= result.settings;
  }

  /** An attachment fills a batch, so that only one song's files are in memory at a time. */
  isBatchFull(): boolean {
    const { songs, setlists, failures, attachments } = this.batch;
    const size = songs.length + setlists.length + failures.length;
    return size >= MAX_BATCH_SIZE || attachments.length > 0;
  }

  takeBatch(): ImportBatch {
    const { batch } = this;
    this.batch = createBatch();
    return batch;
  }

  /** Adds `song` unless it was added before, and returns its id. */
  private addSong(song: ImportedSong, parentPath: string[]): string {
    const knownId = this.idBySong.get(song);
    if (knownId) return knownId;

    const id = this.createId();
    const batchSong = { ...song, id, folderPath: [...parentPath, ...(song.folderPath ?? [])] };
    this.idBySong.set(song, id);
    this.songIndex.addSong(batchSong);
    this.batch.songs.push(batchSong);
    this.counts.songs += 1;
    return id;
  }

  private resolveEntry({ song, ...entry }: ImportedEntry): BatchEntry {
    const match = this.idBySong.has(song) ? undefined : this.songIndex.findSong(song);
    if (!match) return { ...entry, songId: this.addSong(song, []) };
    return { ...entry, songId: match.id, keyOverride: getKeyOverride(match, song.originalKey) };
  }
}
