import { INSTRUMENTS, NOTATIONS } from '@standlight/core';
import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Columns of each synced table. Times are Unix milliseconds on the server's clock. */
const entityColumns = {
  id: text().primaryKey(),
  libraryId: text().notNull(),
  /** The latest timestamp among the row's fields. */
  updatedAt: integer().notNull(),
  /** The tombstone. A song or setlist that has one is in Trash. */
  deletedAt: integer(),
};

export const songs = sqliteTable(
  'songs',
  {
    ...entityColumns,
    title: text().notNull(),
    artist: text(),
    /** The sounding key of the stored chart, in letter notation. */
    originalKey: text(),
    notation: text({ enum: NOTATIONS }).notNull().default('letter'),
    tempo: integer(),
    timeSig: text().notNull().default('4/4'),
    durationSeconds: integer(),
    scrollSecondsPerScreen: integer(),
    folderId: text(),
    tags: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    /** `null` once the creator has left the song's band. */
    createdBy: text(),
    /** The song that the server copied this one from. */
    sourceSongId: text(),
    createdAt: integer().notNull(),
    /** The timestamp of `body`, which an edit sends as its base. */
    bodyUpdatedAt: integer().notNull().default(0),
    /** Derived from `title`; stays on the device. */
    sortTitle: text().notNull().default(''),
    /** Derived from `artist`; stays on the device. */
    sortArtist: text(),
    /** Derived from `body`; stays on the device. */
    searchLyrics: text().notNull().default(''),
    /** ChordPro without the metadata that has a column. */
    body: text().notNull().default(''),
  },
  // One index per sort order, so that the Library's first page takes the same time at any size.
  (table) => [
    index('songs_by_title').on(table.deletedAt, table.sortTitle),
    index('songs_by_artist').on(table.deletedAt, table.sortArtist, table.sortTitle),
    index('songs_by_creation').on(table.deletedAt, sql`created_at desc`, table.sortTitle),
    index('songs_by_update').on(table.deletedAt, sql`updated_at desc`, table.sortTitle),
    index('songs_by_source')
      .on(table.sourceSongId)
      .where(sql`source_song_id is not null`),
  ],
);

export const folders = sqliteTable('folders', {
  ...entityColumns,
  name: text().notNull(),
  parentId: text(),
});

export const setlists = sqliteTable('setlists', {
  ...entityColumns,
  name: text().notNull(),
  /** `yyyy-MM-dd`, without a time zone. */
  date: text(),
});

export const setlistEntries = sqliteTable(
  'setlist_entries',
  {
    ...entityColumns,
    setlistId: text().notNull(),
    songId: text().notNull(),
    /** Concurrent additions can share a position; order by position, then id. */
    position: integer().notNull(),
    keyOverride: text(),
    note: text(),
  },
  (table) => [
    index('setlist_entries_by_setlist').on(table.setlistId, table.position),
    index('setlist_entries_by_song').on(table.songId),
  ],
);

export const attachments = sqliteTable(
  'attachments',
  {
    ...entityColumns,
    songId: text().notNull(),
    kind: text({ enum: ['pdf', 'image'] }).notNull(),
    fileName: text().notNull(),
    sizeBytes: integer().notNull(),
    createdAt: integer().notNull(),
    /** Set by the server once it has the file. */
    remotePath: text(),
    /** Relative to the app's file storage, or `null` until downloaded; stays on the device. */
    localPath: text(),
    /** Stays on the device. */
    uploadState: text({ enum: ['pending', 'uploading', 'done', 'failed'] })
      .notNull()
      .default('done'),
  },
  (table) => [index('attachments_by_song').on(table.songId)],
);

// The next three tables are always in the personal library. `null` means "not chosen": defaults
// are applied on reading, so that a new device uploads none.

/** `id` is the song's id. */
export const songPreferences = sqliteTable('song_preferences', {
  ...entityColumns,
  transpose: integer(),
  /** The key that `transpose` is relative to. */
  transposeBaseKey: text(),
  capo: integer(),
  instrument: text({ enum: INSTRUMENTS }),
  lyricsOnly: integer({ mode: 'boolean' }),
  nashville: integer({ mode: 'boolean' }),
  scrollSecondsPerScreen: integer(),
  /** The attachment that the user reads in place of the chart. */
  attachmentId: text(),
});

/** `id` is the setlist entry's id. */
export const entryPreferences = sqliteTable('entry_preferences', {
  ...entityColumns,
  capo: integer(),
});

/** `id` is the account's id. */
export const userSettings = sqliteTable('user_settings', {
  ...entityColumns,
  theme: text({ enum: ['system', 'light', 'dark'] }),
  fontScale: real(),
  defaultInstrument: text({ enum: INSTRUMENTS }),
  leftHanded: integer({ mode: 'boolean' }),
  lyricsOnly: integer({ mode: 'boolean' }),
  scrollSecondsPerScreen: integer(),
  metronomeMode: text({ enum: ['click', 'flash'] }),
});

export const ENTITY_TABLES = {
  folder: folders,
  song: songs,
  attachment: attachments,
  setlist: setlists,
  setlistEntry: setlistEntries,
  songPreference: songPreferences,
  entryPreference: entryPreferences,
  userSettings,
};

export type EntityType = keyof typeof ENTITY_TABLES;
export type Entity<Type extends EntityType> = (typeof ENTITY_TABLES)[Type]['$inferSelect'];

export type Song = Entity<'song'>;
export type Folder = Entity<'folder'>;
export type Setlist = Entity<'setlist'>;
export type SetlistEntry = Entity<'setlistEntry'>;
export type Attachment = Entity<'attachment'>;
export type SongPreference = Entity<'songPreference'>;
