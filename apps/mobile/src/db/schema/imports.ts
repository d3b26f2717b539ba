import type { ImportCounts } from '@standlight/core/import';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// These tables describe the latest import until the user accepts or undoes it. They never sync.

/** Has at most one row. */
export const importJobs = sqliteTable('import_jobs', {
  id: integer().primaryKey(),
  sourceName: text().notNull(),
  /** Stays `running` if the app is killed. */
  state: text({ enum: ['running', 'done', 'stopped'] }).notNull(),
  counts: text({ mode: 'json' }).$type<ImportCounts>().notNull(),
});

/** What Undo reverts. For `userSettings`, `id` is the name of the setting. */
export const importedEntities = sqliteTable('imported_entities', {
  id: text().primaryKey(),
  entityType: text({ enum: ['song', 'setlist', 'folder', 'userSettings'] }).notNull(),
});

export const importFailures = sqliteTable('import_failures', {
  id: integer().primaryKey(),
  sourceName: text().notNull(),
  message: text().notNull(),
});

export type ImportJob = typeof importJobs.$inferSelect;
export type ImportedEntity = typeof importedEntities.$inferSelect;
