/** Fills an account's library through POST /sync, for end-to-end tests and benchmarks. */
import { randomUUID } from 'node:crypto';

import { chunk } from 'es-toolkit';

import type { Account, Schemas, Session } from '@/api/types';

import { createSessionClient } from './apiClient';

type Change = Schemas['Change'];
type Server = { url: string };

export type SeedSong = Partial<Schemas['SongRecord']> & { title: string };

export interface SeedSetlist {
  name: string;
  date?: string;
  libraryId?: string;
  entries: { songId: string; keyOverride?: string; note?: string }[];
}

const MAX_BATCH_CHANGES = 500;

/** By default, the change creates an entity in the personal library. */
export function buildChange(
  account: Account,
  entityType: Change['entityType'],
  fields: Change['fields'],
  { libraryId = account.libraryId, ...overrides }: Partial<Change> = {},
): Change {
  const ids = { changeId: randomUUID(), entityId: randomUUID() };
  return { ...ids, entityType, libraryId, updatedAt: Date.now(), fields, ...overrides };
}

/** Throws unless the server applies each change. */
export async function seedChanges(server: Server, session: Session, changes: Change[]) {
  const api = createSessionClient(server.url, session);
  for (const batch of chunk(changes, MAX_BATCH_CHANGES)) {
    const { results } = await api.post('/sync', { body: { changes: batch } });
    const refusal = results.find((result) => result.code !== 'applied');
    if (refusal) throw new Error(`A seeded change was ${refusal.code}: ${refusal.message}`);
  }
}

/** Returns the songs' ids in order. */
export async function seedSongs(server: Server, session: Session, songs: SeedSong[]) {
  const changes = songs.map(({ libraryId, ...fields }) =>
    buildChange(session.account, 'song', { createdAt: Date.now(), ...fields }, { libraryId }),
  );
  await seedChanges(server, session, changes);
  return changes.map((change) => change.entityId);
}

export async function seedSetlist(
  server: Server,
  session: Session,
  { entries, libraryId, ...fields }: SeedSetlist,
) {
  const setlistChange = buildChange(session.account, 'setlist', fields, { libraryId });
  const setlistId = setlistChange.entityId;
  const entryChanges = entries.map((entry, position) =>
    buildChange(session.account, 'setlistEntry', { ...entry, setlistId, position }),
  );
  await seedChanges(server, session, [setlistChange, ...entryChanges]);
  return { setlistId, entryIds: entryChanges.map((change) => change.entityId) };
}
