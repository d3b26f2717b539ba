import { sortBy } from 'es-toolkit';

import type { Account, Schemas } from '@/api/types';

import { buildRecordSet, type SyncStore } from './syncStore';

const MAX_PAGE_ROWS = 500;

/** `versions` is the decoded cursor: the last version that the device has of each library. */
export function pullChanges(
  store: SyncStore,
  account: Account,
  versions: Record<string, number>,
): Schemas['PullResponse'] {
  const libraries = store.listLibraries(account);
  const nextVersions = Object.fromEntries(libraries.map(({ id }) => [id, versions[id] ?? 0]));
  const entities = [...store.entityByKey.values()].map((entity) => ({
    ...entity,
    libraryId: entity.record.libraryId,
  }));
  const newRows = sortBy([...entities, ...store.removals], ['version']).filter(
    ({ libraryId, version }) => version > (nextVersions[libraryId] ?? Infinity),
  );
  const page = newRows.slice(0, MAX_PAGE_ROWS);
  for (const { libraryId, version } of page) nextVersions[libraryId] = version;

  const removals = page
    .filter((row) => 'entityId' in row)
    .map(({ version, ...removal }) => {
      const entity = store.findReadableEntity(account, removal.entityType, removal.entityId);
      return { ...removal, currentLibraryId: entity?.record.libraryId ?? null };
    });
  return {
    records: buildRecordSet(page.filter((row) => 'record' in row)),
    removals,
    libraries,
    bands: store.listBands(account),
    cursor: JSON.stringify(nextVersions),
    remainingCount: newRows.length - page.length,
    serverTime: Date.now(),
  };
}
