import { isNull, omitBy } from 'es-toolkit';

import type { Reader, Transaction } from '../database';
import { type EntityFields, upsertEntity } from '../entityWrites';
import { userSettings } from '../schema';

type StoredSettings = Omit<EntityFields<'userSettings'>, 'deletedAt'>;
export type Settings = { [Name in keyof StoredSettings]-?: NonNullable<StoredSettings[Name]> };

const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  fontScale: 1,
  defaultInstrument: 'guitar',
  leftHanded: false,
  lyricsOnly: false,
  scrollSecondsPerScreen: 40,
  metronomeMode: 'click',
};

export async function getSettings({ orm }: Reader): Promise<Settings> {
  const row = await orm.select().from(userSettings).get();
  if (!row) return DEFAULT_SETTINGS;
  const { id, libraryId, updatedAt, deletedAt, ...storedSettings } = row;
  return { ...DEFAULT_SETTINGS, ...(omitBy(storedSettings, isNull) as Partial<Settings>) };
}

export function updateSettings(
  transaction: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  return upsertEntity(transaction, 'userSettings', transaction.account.id, changes);
}
