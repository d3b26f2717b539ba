export type { BatchAttachment, BatchSetlist, BatchSong, ImportBatch } from './batchBuilder';
export * from './decodeText';
export * from './documents';
export { getFileTitle } from './fileNames';
export * from './importFiles';
export type * from './importResult';
export type { LibrarySong } from './songIndex';
export { createTitleAssigner } from './uniqueTitles';
