import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** JSON values that survive a restart and never leave the device, such as drafts. */
export const deviceValues = sqliteTable('device_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
