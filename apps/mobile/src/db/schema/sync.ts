import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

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
});
