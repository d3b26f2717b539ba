import { listStoredFiles, seedAttachment } from '@test/attachments';
import { seedSetlist, seedSong } from '@test/fixtures';
import { createSyncContext, createTestDevice, type TestDevice } from '@test/testDevice';

import { deleteEntities } from '@/db/entityWrites';
import { getAttachmentPath } from '@/services/files/filePaths';

import { getFakeToken } from '../../../dev/fakeAuth';
import { SyncEngine } from '../syncEngine';
import { FileSync } from './fileSync';

let phone: TestDevice;
let tablet: TestDevice;

/** Runs sync and file transfers for a second, as after a start of the app. */
async function runTransfers(device: TestDevice) {
  const { services, account } = device;
  const accessToken = getFakeToken(account);
  const credentials = {
    getAccessToken: () => 'expired',
    refreshAccessToken: async () => accessToken,
  };
  const context = { ...services, ...createSyncContext(device), credentials };
  const engine = new SyncEngine(context);
  device.setOnline(true);
  const stopTransfers = new FileSync({ ...context, engine }).startTransfers();
  engine.startSyncing();
  await jest.advanceTimersByTimeAsync(1000);
  stopTransfers();
  engine.stopSyncing();
}

async function seedSetlistFile(date: string | null) {
  const songId = await seedSong(phone);
  await seedSetlist(phone, { date, entries: [{ songId }] });
  return seedAttachment(phone, songId);
}

beforeEach(async () => {
  phone = await createTestDevice();
  tablet = await createTestDevice({ server: phone.server });
  jest.useFakeTimers({ now: new Date('2030-06-15T12:00:00') });
});
afterEach(() => jest.useRealTimers());

it('copies a file to a second device, refreshing an expired token', async () => {
  await seedSetlistFile(null);

  await runTransfers(phone);
  await runTransfers(tablet);

  expect(listStoredFiles(tablet)).toEqual(listStoredFiles(phone));
});

it('downloads the files of the next setlist first', async () => {
  const pastId = await seedSetlistFile('2030-06-14');
  const undatedId = await seedSetlistFile(null);
  const laterId = await seedSetlistFile('2030-07-01');
  const nextId = await seedSetlistFile('2030-06-15');
  await runTransfers(phone);

  await runTransfers(tablet);

  expect([...tablet.services.fileStorage.bytesByPath.keys()]).toEqual(
    [nextId, laterId, undatedId, pastId].map((id) => getAttachmentPath(tablet.account.id, id)),
  );
});

it('stores nothing of a truncated download', async () => {
  await seedSetlistFile(null);
  await runTransfers(phone);
  phone.server.addRoute(/^get \/files/, () => ({ status: 200, data: Buffer.from('%PDF-') }));

  await runTransfers(tablet);

  expect(listStoredFiles(tablet)).toEqual([]);
});

it('downloads a lost file again', async () => {
  await seedSetlistFile(null);
  await runTransfers(phone);
  phone.services.fileStorage.bytesByPath.clear();

  await runTransfers(phone);

  expect(listStoredFiles(phone)).toHaveLength(1);
});

it('deletes a file that has no attachment', async () => {
  const path = getAttachmentPath(phone.account.id, 'interrupted.partial');
  await phone.services.fileStorage.writeFile(path, new Uint8Array(1));

  await runTransfers(phone);

  expect(listStoredFiles(phone)).toEqual([]);
});

it('keeps the file of a deleted attachment, which can be restored', async () => {
  const id = await seedSetlistFile(null);
  await phone.database.runTransaction((transaction) =>
    deleteEntities(transaction, 'attachment', [id]),
  );

  await runTransfers(phone);

  expect(listStoredFiles(phone)).toHaveLength(1);
});
