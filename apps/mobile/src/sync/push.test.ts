import { addSong, createDevicePair, editSong, writeOnDevice } from '@test/syncedDevices';
import { createTestDevice, syncDevice, type TestDevice } from '@test/testDevice';

import { createFolder, listFolders, moveFolder } from '@/db/repositories/folders';
import { countPendingChanges } from '@/db/repositories/outbox';
import { createSongs, findSong } from '@/db/repositories/songs';
import { listSyncNotices } from '@/db/repositories/syncNotices';
import { songs } from '@/db/schema';

async function listPushedBatchSizes(songCount: number, body: string) {
  const phone = await createTestDevice();
  const newSongs = Array.from({ length: songCount }, () => ({ title: 'River Road', body }));
  await writeOnDevice(phone, (transaction) => createSongs(transaction, newSongs));
  const handleRequest = jest.spyOn(phone.server, 'handleRequest');
  await syncDevice(phone);
  return handleRequest.mock.calls
    .filter(([config]) => config.method === 'post')
    .map(([config]) => JSON.parse(config.data).changes.length);
}

async function editBodyLater(device: TestDevice, songId: string, body: string) {
  jest.advanceTimersByTime(1000);
  await editSong(device, songId, { body });
  jest.advanceTimersByTime(1000);
}

async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) await syncDevice(device);
}

beforeEach(() => jest.useFakeTimers());

describe('batches', () => {
  it('have at most 500 changes', async () => {
    expect(await listPushedBatchSizes(600, '')).toEqual([500, 100]);
  });

  it('are limited in UTF-8 bytes', async () => {
    expect(await listPushedBatchSizes(5, 'é'.repeat(100_000))).toEqual([3, 2]);
  });

  it('carry a change that exceeds the byte limit alone', async () => {
    expect(await listPushedBatchSizes(2, '\x01'.repeat(200_000))).toEqual([1, 1]);
  });
});

describe('conflicting chart edits', () => {
  it.each(['first', 'last'])('tell only the losing device when it syncs %s', async (order) => {
    const { phone, tablet, songId } = await createDevicePair();
    await editBodyLater(phone, songId, '[G]Phone verse');
    await editBodyLater(tablet, songId, '[G]Tablet verse');

    await syncInOrder(...(order === 'first' ? [phone, tablet, phone] : [tablet, phone, tablet]));

    expect(await findSong(phone.database, songId)).toMatchObject({ body: '[G]Tablet verse' });
    expect(await listSyncNotices(phone.database)).toMatchObject([{ kind: 'lost_edit' }]);
    expect(await listSyncNotices(tablet.database)).toEqual([]);
  });

  it('give no notice to a device whose last edit won', async () => {
    const { phone, tablet, songId } = await createDevicePair();
    await editBodyLater(phone, songId, '[G]Phone draft');
    await editBodyLater(tablet, songId, '[G]Tablet verse');
    await editBodyLater(phone, songId, '[G]Phone verse');

    await syncInOrder(tablet, phone);

    expect(await listSyncNotices(phone.database)).toEqual([]);
  });
});

describe('invalid input', () => {
  it('syncs without its NUL characters and lone surrogates', async () => {
    const { phone, tablet, songId } = await createDevicePair();
    await editSong(phone, songId, { body: 'Ro\0w\ud800 🎸', tags: ['fo\0lk'] });

    await syncInOrder(phone, tablet);

    expect(await findSong(tablet.database, songId)).toMatchObject({
      body: 'Row 🎸',
      tags: ['folk'],
    });
  });

  it('is not stored if it could never fit in a request', async () => {
    const phone = await createTestDevice();

    await expect(addSong(phone, { body: 'x'.repeat(11_000_000) })).rejects.toThrow('body exceeds');
  });

  it('keeps a refused new song on the device, and empties the outbox', async () => {
    const phone = await createTestDevice();
    const songId = await addSong(phone, { tempo: 999 });

    await syncDevice(phone);

    expect(await findSong(phone.database, songId)).not.toBeNull();
    expect(await listSyncNotices(phone.database)).toMatchObject([{ kind: 'device_only' }]);
    expect(await countPendingChanges(phone.database)).toBe(0);
  });

  it('syncs a refused new song once it is corrected', async () => {
    const phone = await createTestDevice();
    const tablet = await createTestDevice({ server: phone.server });
    const songId = await addSong(phone, { tempo: 999 });
    await syncDevice(phone);
    await editSong(phone, songId, { tempo: 99 });

    await syncInOrder(phone, tablet);

    expect(await tablet.database.orm.select().from(songs)).toMatchObject([{ tempo: 99 }]);
  });

  it('reverts a refused edit, and keeps its text in a copy', async () => {
    const { phone, songId } = await createDevicePair();
    await editSong(phone, songId, { body: '[G]New verse', tempo: 999 });

    await syncDevice(phone);

    expect(await phone.database.orm.select().from(songs).orderBy(songs.title)).toMatchObject([
      { title: 'River Road', body: '[G]First verse', tempo: null },
      { title: 'River Road (my copy)', body: '[G]New verse' },
    ]);
  });
});

it('reverts the folder move that would complete a cycle', async () => {
  const { phone, tablet } = await createDevicePair();
  const folkId = await writeOnDevice(phone, (transaction) => createFolder(transaction, 'Folk'));
  const hymnsId = await writeOnDevice(phone, (transaction) => createFolder(transaction, 'Hymns'));
  await syncInOrder(phone, tablet);
  await writeOnDevice(phone, (transaction) => moveFolder(transaction, folkId, hymnsId));
  await writeOnDevice(tablet, (transaction) => moveFolder(transaction, hymnsId, folkId));

  await syncInOrder(tablet, phone);

  expect(await listFolders(phone.database)).toEqual(await listFolders(tablet.database));
  expect(await listSyncNotices(phone.database)).toMatchObject([
    { kind: 'folder_cycle', entityName: 'Folk' },
  ]);
});
