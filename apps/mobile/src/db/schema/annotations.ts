import { INK_COLORS, MARK_KINDS, type Point, type Rect, STAMP_TYPES } from '@standlight/core';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Private to the account that owns this database. Not an entity table, so never synced. */
export const annotations = sqliteTable(
  'annotations',
  {
    id: text().primaryKey(),
    songId: text().notNull(),
    lineIndex: integer().notNull(),
    lineHash: text().notNull(),
    lineText: text().notNull(),
    occurrenceIndex: integer().notNull(),
    occurrenceCount: integer().notNull(),
    characterOffset: integer().notNull(),
    lineBox: text({ mode: 'json' }).$type<Rect>().notNull(),
    kind: text({ enum: MARK_KINDS }).notNull(),
    stampType: text({ enum: STAMP_TYPES }),
    color: text({ enum: INK_COLORS }).notNull(),
    points: text({ mode: 'json' }).$type<Point[]>().notNull(),
    updatedAt: integer().notNull(),
  },
  (table) => [index('annotations_by_song').on(table.songId)],
);
