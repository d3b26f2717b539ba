import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Schemas } from '@/api/types';

import type { EntityType } from './entities';

/** Local changes that the server has not acknowledged, in the order in which they were made. */
export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    changeId: text().notNull(),
    entityType: text().$type<EntityType>().notNull(),
    entityId: text().notNull(),
    libraryId: text().notNull(),
    updatedAt: integer().notNull(),
    /** For an edit of `body`: the `bodyUpdatedAt` of the text that was edited. */
    baseBodyUpdatedAt: integer(),
    fields: text({ mode: 'json' }).$type<Record<string, unknown>>().notNull(),
  },
  (table) => [index('outbox_by_entity').on(table.entityId)],
);

/** Has at most one row. */
export const syncState = sqliteTable('sync_state', {
  id: integer().primaryKey(),
  cursor: text(),
  /** The server's clock minus the device's. */
  clockOffsetMs: integer().notNull().default(0),
  isFirstPullComplete: integer({ mode: 'boolean' }).notNull().default(false),
});

/** The libraries that the last pull listed. Empty before the first pull. */
export const libraries = sqliteTable('libraries', {
  id: text().primaryKey(),
  role: text().$type<Schemas['LibraryRole']['role']>().notNull(),
});

/** This device's last accepted edit of each chart, to recognize when it is overwritten. */
export const chartEdits = sqliteTable('chart_edits', {
  songId: text().primaryKey(),
  changeId: text().notNull(),
});

/** What sync must tell the user about an entity, until the user dismisses it. */
export const syncNotices = sqliteTable('sync_notices', {
  entityId: text().primaryKey(),
  kind: text({
    enum: [
      'lost_edit',
      'personal_copy',
      'device_only',
      'band_lost',
      'forbidden',
      'not_found',
      'invalid',
      'folder_cycle',
    ],
  }).notNull(),
  /** `null` for a preference. */
  entityName: text(),
  createdAt: integer().notNull(),
});

export type OutboxChange = typeof outbox.$inferSelect;
export type SyncNotice = typeof syncNotices.$inferSelect;
