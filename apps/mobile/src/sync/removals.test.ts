import { INK_COLORS, MARK_KINDS } from '@standlight/core';
import { addAttachment, createDevicePair, editSong, writeOnDevice } from '@test/syncedDevices';
import { createSyncContext, syncDevice, type TestDevice } from '@test/testDevice';

import { deleteEntities } from '@/db/entityWrites';
import { listEntries, reorderEntries } from '@/db/repositories/setlistEntries';
import { createSetlist } from '@/db/repositories/setlists';
import { listSyncNotices } from '@/db/repositories/syncNotices';
import { annotations, attachments, songs } from '@/db/schema';

import { pullChanges } from './pull';

const BAND_LIBRARY_ID = '00000000-0000-4000-a000-000000000001';

let phone: TestDevice;
let tablet: TestDevice;
let songId: string;

const listSongs = (device: TestDevice) => device.database.orm.select().from(songs);
const listAttachments = () => phone.database.orm.select().from(attachments);

async function listEntityNotices() {
  const notices = await listSyncNotices(phone.database);
  return notices.filter(({ entityId }) => entityId !== BAND_LIBRARY_ID);
}

async function shareWithBand(entityId: string) {
  phone.server.store.setRole(phone.account, BAND_LIBRARY_ID, 'member');
  phone.server.store.moveEntity(entityId, BAND_LIBRARY_ID);
  await syncDevice(phone);
}

beforeEach(async () => {
  ({ phone, tablet, songId } = await createDevicePair());
});

describe.each([
  ['a purged song', async () => phone.server.store.moveEntity(songId, null)],
  [
    'a song of a lost library',
    async () => {
      await shareWithBand(songId);
      phone.server.store.setRole(phone.account, BAND_LIBRARY_ID, null);
    },
  ],
])('%s', (_name, removeSong) => {
  beforeEach(removeSong);

  it('leaves the device', async () => {
    await syncDevice(phone);

    expect(await listSongs(phone)).toEqual([]);
  });

  it('becomes a personal copy on all devices if it was edited offline', async () => {
    await editSong(phone, songId, { body: '[G]New verse' });

    await syncDevice(phone);
    await syncDevice(tablet);

    const [notice] = await listEntityNotices();
    expect(notice).toMatchObject({ kind: 'personal_copy' });
    expect(await listSongs(tablet)).toMatchObject([
      { id: notice!.entityId, libraryId: phone.account.libraryId, body: '[G]New verse' },
    ]);
  });

  it('becomes a personal copy if it was edited during the pull', async () => {
    await editSong(phone, songId, { body: '[G]New verse' });

    await pullChanges(createSyncContext(phone));

    expect(await listSongs(phone)).toMatchObject([
      { id: expect.not.stringMatching(songId), body: '[G]New verse' },
    ]);
  });

  it('hands a file that was attached offline to its copy', async () => {
    await addAttachment(phone, songId);

    await syncDevice(phone);

    const [copy] = await listSongs(phone);
    expect(await listAttachments()).toMatchObject([{ songId: copy!.id, localPath: 'files/lead' }]);
    expect(await listEntityNotices()).toMatchObject([{ kind: 'personal_copy' }]);
  });

  it('is not copied for an offline deletion', async () => {
    await writeOnDevice(phone, (transaction) => deleteEntities(transaction, 'song', [songId]));

    await syncDevice(phone);

    expect(await listSongs(phone)).toEqual([]);
  });

  it('keeps its annotations', async () => {
    const anchor = { lineIndex: 0, lineHash: 'hash', lineText: 'First verse', characterOffset: 0 };
    const occurrence = { occurrenceIndex: 0, occurrenceCount: 1 };
    const shape = { lineBox: { x: 0, y: 0, width: 1, height: 1 }, points: [] };
    const ink = { id: 'mark', kind: MARK_KINDS[0], color: INK_COLORS[0], updatedAt: 1 };
    await phone.database.orm
      .insert(annotations)
      .values({ songId, ...anchor, ...occurrence, ...shape, ...ink });

    await syncDevice(phone);

    expect(await phone.database.orm.select().from(annotations)).toHaveLength(1);
  });
});

it('keeps the local file of a song that moves to a band', async () => {
  await addAttachment(phone, songId);
  await syncDevice(phone);

  await shareWithBand(songId);

  expect(await listAttachments()).toMatchObject([
    { songId, libraryId: BAND_LIBRARY_ID, localPath: 'files/lead' },
  ]);
});

it("reverts a member's reorder of a band setlist, with one notice", async () => {
  const setlistId = await writeOnDevice(phone, (transaction) =>
    createSetlist(transaction, { name: 'Open mic' }, [{ songId }, { songId }]),
  );
  await syncDevice(phone);
  await shareWithBand(setlistId);
  const entries = await listEntries(phone.database, setlistId);
  const reversedIds = entries.map(({ id }) => id).reverse();
  await writeOnDevice(phone, (transaction) => reorderEntries(transaction, setlistId, reversedIds));

  await syncDevice(phone);

  expect(await listEntries(phone.database, setlistId)).toEqual(entries);
  expect(await listSyncNotices(phone.database)).toMatchObject([
    { kind: 'forbidden', entityName: 'Open mic' },
  ]);
});
