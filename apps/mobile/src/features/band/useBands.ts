import { listBands } from '@/db/repositories/bands';
import { type Band, bands } from '@/db/schema';
import { type LiveQuery, useLiveQuery } from '@/db/useLiveQuery';

export const BANDS_QUERY: LiveQuery<Band[]> = {
  queryKey: ['bands'],
  tables: [bands],
  readData: listBands,
};

const NO_BANDS: Band[] = [];

/** Returns the account's bands, ordered by name. */
export function useBands(): Band[] {
  return useLiveQuery(BANDS_QUERY).data ?? NO_BANDS;
}

/** Returns the band that owns `libraryId`, or `null` for the personal library. */
export function useBand(libraryId: string | null | undefined): Band | null {
  return useBands().find((band) => band.id === libraryId) ?? null;
}
