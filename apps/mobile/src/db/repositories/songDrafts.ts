import type { SongFormValues } from '@standlight/core/editing';
import { like, sql } from 'drizzle-orm';

import type { Reader } from '../database';
import { deviceValues, type Song } from '../schema';
import { defineDeviceValue, type DeviceValue } from './deviceValues';
import type { PreferenceFields } from './preferences';

export interface SongDraft {
  /** The version that the edit started from; null for a new song. */
  baseSong: Song | null;
  initialValues: SongFormValues;
  values: SongFormValues;
  /** The transposition and capo from the header of a pasted chart. */
  preference?: PreferenceFields;
}

export interface SongDraftSummary {
  songId: string | null;
  title: string;
}

const KEY_PREFIX = 'songDraft:';

/** A null `songId` stands for the new song. */
export function defineSongDraft(songId: string | null): DeviceValue<SongDraft> {
  return defineDeviceValue(KEY_PREFIX + (songId ?? ''));
}

export async function findAnySongDraft({ orm }: Reader): Promise<SongDraftSummary | null> {
  const title = sql<string>`json_extract(${deviceValues.value}, '$.values.title')`;
  const row = await orm
    .select({ key: deviceValues.key, title })
    .from(deviceValues)
    .where(like(deviceValues.key, `${KEY_PREFIX}%`))
    .get();
  return row ? { songId: row.key.slice(KEY_PREFIX.length) || null, title: row.title } : null;
}
