export * from './createLibraryArchive';
export type { LibrarySnapshot, SnapshotAttachment, SnapshotSong } from './snapshot';
