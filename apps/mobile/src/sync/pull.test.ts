import {
  addAttachment,
  addSong,
  createDevicePair,
  editSong,
  writeOnDevice,
} from '@test/syncedDevices';
import { createSyncContext, createTestDevice, syncDevice } from '@test/testDevice';

import { openDatabase } from '@/db/database';
import { getCorrectedTime, updateEntity } from '@/db/entityWrites';
import { findSong } from '@/db/repositories/songs';
import { getSyncState, saveSyncState } from '@/db/repositories/syncState';
import { attachments } from '@/db/schema';

import { pullChanges } from './pull';

const DAY_MS = 86_400_000;

it('leaves a field with a pending change alone, and updates the others', async () => {
  const { phone, tablet, songId } = await createDevicePair();
  await editSong(phone, songId, { title: 'Phone Road' });
  await editSong(tablet, songId, { title: 'Tablet Road', tempo: 90 });
  await syncDevice(tablet);

  await pullChanges(createSyncContext(phone));

  expect(await findSong(phone.database, songId)).toMatchObject({ title: 'Phone Road', tempo: 90 });
});

it('derives the search columns of a pulled song', async () => {
  const { phone, tablet, songId } = await createDevicePair();
  await editSong(phone, songId, { body: '[G]Harbor lights' });
  await syncDevice(phone);

  await syncDevice(tablet);

  expect((await findSong(tablet.database, songId))?.searchLyrics).toMatch(/harbor lights/i);
});

it("keeps an attachment's local path and upload state", async () => {
  const { phone, tablet, songId } = await createDevicePair();
  const id = await addAttachment(phone, songId);
  await syncDevice(phone);
  await syncDevice(tablet);
  await writeOnDevice(tablet, (transaction) =>
    updateEntity(transaction, 'attachment', id, { fileName: 'horns.pdf' }),
  );
  await syncDevice(tablet);

  await syncDevice(phone);

  expect(await phone.database.orm.select().from(attachments)).toMatchObject([
    { fileName: 'horns.pdf', localPath: 'files/lead', uploadState: 'pending' },
  ]);
});

it('corrects a clock that is a day ahead', async () => {
  jest.useFakeTimers();
  const phone = await createTestDevice();
  const getDeviceTime = () => Date.now() + DAY_MS;
  phone.database = await openDatabase({ ...phone.services, account: phone.account, getDeviceTime });

  await syncDevice(phone);

  expect(await writeOnDevice(phone, getCorrectedTime)).toBe(Date.now());
});

it('starts over if the server refuses the cursor', async () => {
  const { phone, tablet } = await createDevicePair();
  const songId = await addSong(tablet, { title: 'Harbor Lights' });
  await syncDevice(tablet);
  const state = { ...(await getSyncState(phone.database)), cursor: 'damaged' };
  await writeOnDevice(phone, (transaction) => saveSyncState(transaction, state));

  await syncDevice(phone);

  expect(await findSong(phone.database, songId)).toMatchObject({ title: 'Harbor Lights' });
});
