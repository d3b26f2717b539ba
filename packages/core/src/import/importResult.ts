import type { AttachmentKind } from '../attachments';
import type { ParsedSong } from '../chart';
import type { Key } from '../chords';
import type { ArchivedSettings, ArchivedSongState } from '../export/archive/manifest';
import type { PositionedPage } from './documents';

export interface ImportFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
  /** Absent for a file that the platform cannot open, such as a zip member. */
  convertToJpeg?: () => Promise<Uint8Array>;
}

export interface SqliteDatabase {
  queryRows: (sql: string) => Promise<Record<string, unknown>[]>;
  close: () => Promise<void>;
}

/** Opens a private copy of the database file whose content is `bytes`. */
export type OpenSqlite = (bytes: Uint8Array) => Promise<SqliteDatabase>;

/** What the importers need from the platform. */
export interface ImportPlatform {
  openSqlite: OpenSqlite;
  /** If the file is at fault, the error's `reason` is `damaged` or `password`. */
  readPdfPages: (bytes: Uint8Array) => Promise<PositionedPage[]>;
  /** Awaited after each short step of work. */
  yieldToEventLoop: () => Promise<void>;
}

/** The context in which one chosen file, and each file inside it, is read. */
export interface FileContext extends ImportPlatform {
  /** What the chosen file has used of the archive limits, the zips inside it included. */
  zipUsage: { memberCount: number; inflatedBytes: number };
  /** The number of zips around the file that is being read. */
  zipDepth: number;
}

export interface ImportedSong extends ParsedSong {
  /** Folder names from the top level down. */
  folderPath?: string[];
  /** Present for a song from Standlight's own archive. */
  archivedState?: ArchivedSongState;
}

export interface ImportedEntry {
  /** A song that no result lists in `songs` is matched with the library by title and artist. */
  song: ImportedSong;
  keyOverride?: Key | null;
  capo?: number | null;
  note?: string | null;
}

export interface ImportedSetlist {
  name: string;
  /** Formatted `yyyy-MM-dd`. */
  date: string | null;
  entries: ImportedEntry[];
}

export interface ImportedAttachment {
  song: ImportedSong;
  kind: AttachmentKind;
  fileName: string;
  bytes: Uint8Array;
  /** Whether the user reads this file in place of the chart. */
  isPreferred?: boolean;
  createdAt?: number;
}

export interface ImportFailure {
  /** The name of the file, song or setlist. */
  sourceName: string;
  message: string;
}

export interface ImportCounts {
  songs: number;
  setlists: number;
  attachments: number;
}

/** What every importer returns. One result is stored as a whole or not at all. */
export interface ImportResult {
  songs?: ImportedSong[];
  setlists?: ImportedSetlist[];
  attachments?: ImportedAttachment[];
  /** Folders to create even if no song is in them. */
  folderPaths?: string[][];
  settings?: ArchivedSettings;
  failures?: ImportFailure[];
  /** The rest of the file, in reading order. */
  tasks?: ImportTask[];
}

/** A file, archive member or record that is read on demand. If it throws, only it is lost. */
export interface ImportTask {
  name: string;
  expectedCounts: Partial<ImportCounts>;
  /** The amount of work, relative to the tasks beside it. Defaults to 1. */
  relativeCost?: number;
  /** Prepended to the folder path of each song of this task and of its subtasks. */
  folderPath?: string[];
  /** Runs after all files, because it can refer to their songs by title. */
  isDeferred?: boolean;
  readResult: () => ImportResult | Promise<ImportResult>;
}
