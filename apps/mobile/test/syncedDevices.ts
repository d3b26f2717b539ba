import type { Transaction } from '@/db/database';
import { insertEntity } from '@/db/entityWrites';
import {
  createSong,
  findSong,
  type NewSong,
  type SongEdit,
  updateSong,
} from '@/db/repositories/songs';

import { createTestDevice, syncDevice, type TestDevice } from './testDevice';

export function writeOnDevice<Result>(
  device: TestDevice,
  runWrites: (transaction: Transaction) => Promise<Result>,
) {
  return device.database.runTransaction(runWrites);
}

export function addSong(device: TestDevice, fields: Partial<NewSong> = {}) {
  const song = { title: 'River Road', originalKey: 'G', body: '[G]First verse', ...fields };
  return writeOnDevice(device, (transaction) => createSong(transaction, song));
}

export function editSong(device: TestDevice, songId: string, edit: SongEdit) {
  return writeOnDevice(device, async (transaction) =>
    updateSong(transaction, (await findSong(transaction, songId))!, edit),
  );
}

export function addAttachment(device: TestDevice, songId: string) {
  const file = { kind: 'pdf', fileName: 'lead.pdf', sizeBytes: 10, createdAt: 1 } as const;
  const localState = { localPath: 'files/lead', uploadState: 'pending' } as const;
  return writeOnDevice(device, (transaction) =>
    insertEntity(transaction, 'attachment', { songId, ...file, ...localState }),
  );
}

/** Returns two offline devices of one account, which both have one synced song. */
export async function createDevicePair() {
  const phone = await createTestDevice();
  const tablet = await createTestDevice({ server: phone.server });
  const songId = await addSong(phone);
  await syncDevice(phone);
  await syncDevice(tablet);
  return { phone, tablet, songId };
}
