import { differenceBy, isEqual, sortBy } from 'es-toolkit';

import type { Transaction } from '@/db/database';
import { listBands, replaceBands } from '@/db/repositories/bands';
import { deleteSyncNotice, saveSyncNotice } from '@/db/repositories/syncNotices';
import type { Band } from '@/db/schema';

/** Stores the bands of a pull if they changed, and leaves a notice for each that is gone. */
export async function applyBands(transaction: Transaction, bands: Band[]): Promise<void> {
  const storedBands = await listBands(transaction);
  if (isEqual(sortBy(storedBands, ['id']), sortBy(bands, ['id']))) return;

  await replaceBands(transaction, bands);
  for (const band of bands) await deleteSyncNotice(transaction, band.id);
  for (const { id, name } of differenceBy(storedBands, bands, (band) => band.id)) {
    await saveSyncNotice(transaction, { kind: 'band_lost', entityId: id, entityName: name });
  }
}
