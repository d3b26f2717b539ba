import type { ParsedSong } from '../chart';
import type { Key } from '../chords';

export interface ImportedSong extends ParsedSong {
  /** Identifies the song within its `ImportResult`; it is not a library id. */
  sourceId: string;
}

export interface ImportedSetlistEntry {
  songSourceId: string;
  keyOverride: Key | null;
}

export interface ImportedSetlist {
  name: string;
  /** Formatted `yyyy-MM-dd`. */
  date: string | null;
  entries: ImportedSetlistEntry[];
}

export interface ImportedAttachment {
  songSourceId: string;
  fileName: string;
  bytes: Uint8Array;
}

/** What every importer returns for one file. What could be read is kept beside the errors. */
export interface ImportResult {
  songs: ImportedSong[];
  setlists: ImportedSetlist[];
  attachments: ImportedAttachment[];
  /** Messages for the user, each starting with the file's name. */
  errors: string[];
}

export function createImportResult(fields: Partial<ImportResult> = {}): ImportResult {
  return { songs: [], setlists: [], attachments: [], errors: [], ...fields };
}
