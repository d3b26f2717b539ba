import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Schemas } from '@/api/types';

export type BandMember = Schemas['BandMember'];

/** The bands that the last pull listed. Only the server changes them. */
export const bands = sqliteTable('bands', {
  /** Also the id of the band's library. */
  id: text().primaryKey(),
  name: text().notNull(),
  /** This account's role. */
  role: text().$type<BandMember['role']>().notNull(),
  leaderId: text().notNull(),
  /** `null` unless this account is the leader. */
  inviteCode: text(),
  /** The longest-standing member first. */
  members: text({ mode: 'json' }).$type<BandMember[]>().notNull(),
});

export type Band = typeof bands.$inferSelect;
