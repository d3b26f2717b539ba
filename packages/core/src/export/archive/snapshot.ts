import type { ArchivedAttachment, ArchivedSong, Manifest } from './manifest';

export interface SnapshotAttachment extends Omit<ArchivedAttachment, 'path'> {
  sizeBytes: number;
  /** Null if the file is not on this device. */
  localPath: string | null;
}

export interface SnapshotSong extends Omit<
  ArchivedSong,
  'path' | 'headerLineCount' | 'attachments'
> {
  body: string;
  attachments: SnapshotAttachment[];
}

/** Everything that a user has outside Trash. */
export interface LibrarySnapshot extends Pick<Manifest, 'settings' | 'folders' | 'setlists'> {
  songs: SnapshotSong[];
}
