/** What the app relies on, checked against both the in-memory server and the real one. */
import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import type { Schemas } from '@/api/types';

import { buildChange } from '../server/seedLibrary';
import { CONTRACT_SERVERS, type ContractServer, type ContractUser } from './contractServers';

type Change = Schemas['Change'];

const CREATION_TIME = 1000;
const SOCKET_TIMEOUT = { timeout: 30_000 };

describe.each(CONTRACT_SERVERS)('%s', (_name, startServer) => {
  let server: ContractServer;
  let user: ContractUser;
  let songId: string;

  const pushChanges = (...changes: Change[]) => user.api.post('/sync', { body: { changes } });
  const pullPage = (since?: string) => user.api.get('/sync', { query: { since } });
  const pullSong = async () => (await pullPage()).records.song[0];
  const listRevisions = (reader = user) =>
    reader.api.get('/songs/{song_id}/revisions', { path: { song_id: songId } });
  const buildEdit = (fields: Change['fields'], updatedAt: number, baseBodyUpdatedAt?: number) =>
    buildChange(user.account, 'song', fields, { entityId: songId, updatedAt, baseBodyUpdatedAt });
  const buildFolders = (folderCount: number) =>
    Array.from({ length: folderCount }, () =>
      buildChange(user.account, 'folder', { name: 'Folk' }),
    );

  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.stopServer?.());
  beforeEach(async () => {
    user = await server.createUser();
    songId = randomUUID();
    const fields = { title: 'River Road', body: '[G]Row', originalKey: 'G', createdAt: 1 };
    await pushChanges(buildEdit(fields, CREATION_TIME));
  });

  it('returns a whole record, with defaults', async () => {
    expect(await pullSong()).toEqual({
      id: songId,
      libraryId: user.account.libraryId,
      updatedAt: CREATION_TIME,
      deletedAt: null,
      title: 'River Road',
      artist: null,
      body: '[G]Row',
      originalKey: 'G',
      notation: 'letter',
      tempo: null,
      timeSig: '4/4',
      durationSeconds: null,
      scrollSecondsPerScreen: null,
      folderId: null,
      tags: [],
      createdAt: 1,
      createdBy: user.account.id,
      bodyUpdatedAt: CREATION_TIME,
      overwrittenChangeId: null,
      sourceSongId: null,
    });
  });

  it('lists the personal library', async () => {
    expect((await pullPage()).libraries).toEqual([{ id: user.account.libraryId, role: 'owner' }]);
  });

  it('continues a pull after its cursor, in pages', async () => {
    await pushChanges(...buildFolders(500));

    const firstPage = await pullPage();
    const secondPage = await pullPage(firstPage.cursor);

    expect(firstPage.remainingCount).toBe(1);
    expect(secondPage).toMatchObject({ remainingCount: 0, records: { folder: [{}], song: [] } });
  });

  it('keeps the later write of each field', async () => {
    await pushChanges(buildEdit({ tempo: 90 }, 3000));

    const response = await pushChanges(buildEdit({ tempo: 80, artist: 'Traditional' }, 2000));

    expect(response).toMatchObject({
      results: [{ status: 200, code: 'superseded' }],
      records: { song: [{ tempo: 90, artist: 'Traditional' }] },
    });
  });

  it('clamps a future timestamp', async () => {
    await pushChanges(buildEdit({ tempo: 90 }, Date.now() + 86_400_000));

    const { records, serverTime } = await pullPage();

    expect(records.song[0]?.updatedAt).toBeLessThanOrEqual(serverTime);
  });

  it('ignores a replayed change', async () => {
    const change = buildEdit({ body: '[G]Sail' }, 2000, CREATION_TIME);
    await pushChanges(change);
    const { cursor } = await pullPage();

    const { results } = await pushChanges(change);

    expect(results).toMatchObject([{ code: 'applied' }]);
    expect((await pullPage(cursor)).records.song).toEqual([]);
  });

  it('keeps a song deleted when a later edit arrives', async () => {
    await pushChanges(buildEdit({ deletedAt: 2000 }, 2000));

    await pushChanges(buildEdit({ body: '[G]Sail' }, 3000, CREATION_TIME));

    expect(await pullSong()).toMatchObject({ deletedAt: 2000, body: '[G]Sail' });
  });

  it('accepts an edit of the current chart whatever its timestamp', async () => {
    await pushChanges(buildEdit({ body: '[G]Sail' }, 500, CREATION_TIME));

    expect(await pullSong()).toMatchObject({ body: '[G]Sail' });
    expect(await listRevisions()).toMatchObject([{ body: '[G]Row', reason: 'replaced' }]);
  });

  it('keeps a losing chart, with its key, as a revision', async () => {
    await pushChanges(buildEdit({ body: '[G]Later' }, 3000, CREATION_TIME));

    const losingEdit = buildEdit({ body: '[A]Earlier', originalKey: 'A' }, 2000, CREATION_TIME);
    const { results } = await pushChanges(losingEdit);

    expect(results).toMatchObject([{ status: 200, code: 'chart_superseded' }]);
    expect(await pullSong()).toMatchObject({ body: '[G]Later', originalKey: 'G' });
    expect((await listRevisions())[0]).toMatchObject({ ...losingEdit.fields, reason: 'conflict' });
  });

  it('names the change that a concurrent edit overwrote', async () => {
    const losingEdit = buildEdit({ body: '[G]Earlier' }, 2000, CREATION_TIME);

    await pushChanges(losingEdit, buildEdit({ body: '[G]Later' }, 3000, CREATION_TIME));

    expect(await pullSong()).toMatchObject({ overwrittenChangeId: losingEdit.changeId });
  });

  it('refuses an invalid change and applies the rest', async () => {
    const response = await pushChanges(
      buildEdit({ tempo: 999 }, 2000),
      buildEdit({ artist: 'Traditional' }, 2001),
    );

    expect(response).toMatchObject({
      results: [{ status: 422, code: 'invalid' }, { status: 200 }],
      records: { song: [{ tempo: null, artist: 'Traditional' }] },
    });
  });

  it('refuses an edit of an unknown song', async () => {
    const { results } = await pushChanges(buildChange(user.account, 'song', { title: 'Lost' }));

    expect(results).toMatchObject([{ status: 404, code: 'not_found' }]);
  });

  it('refuses a folder cycle', async () => {
    const parent = buildChange(user.account, 'folder', { name: 'Folk' });
    const { entityId } = parent;
    const child = buildChange(user.account, 'folder', { name: 'Irish', parentId: entityId });
    const move = buildChange(user.account, 'folder', { parentId: child.entityId }, { entityId });

    const { results } = await pushChanges(parent, child, move);

    expect(results[2]).toMatchObject({ status: 422, code: 'folder_cycle' });
  });

  it("refuses another user's edit without revealing the song", async () => {
    const stranger = await server.createUser();

    const changes = [buildEdit({ tempo: 90 }, 2000)];
    const response = await stranger.api.post('/sync', { body: { changes } });

    expect(response).toMatchObject({ results: [{ status: 403 }], records: { song: [] } });
    await expect(listRevisions(stranger)).rejects.toMatchObject({ status: 404 });
  });

  it("lists a member's band without its invite code", async () => {
    const leader = await server.createUser();
    const id = await server.createBand(leader, user);

    const members = [
      { userId: leader.account.id, role: 'leader' },
      { userId: user.account.id, role: 'member', displayName: user.account.displayName },
    ];
    expect((await pullPage()).bands).toMatchObject([
      { id, role: 'member', leaderId: leader.account.id, inviteCode: null, members },
    ]);
  });

  it("refuses a member's band setlist", async () => {
    const libraryId = await server.createBand(await server.createUser(), user);

    const response = await pushChanges(
      buildChange(user.account, 'setlist', { name: 'Fair' }, { libraryId }),
    );

    expect(response.results).toMatchObject([{ status: 403 }]);
  });

  it('refuses a bad cursor', async () => {
    await expect(pullPage('yesterday')).rejects.toMatchObject({ code: 'invalid_cursor' });
  });

  it('refuses a batch of more than 500 changes', async () => {
    await expect(pushChanges(...buildFolders(501))).rejects.toMatchObject({ status: 422 });
  });

  it('announces a change on the socket', async () => {
    const messageTypes: string[] = [];
    user.realtimeClient.subscribeToMessages(({ type }) => messageTypes.push(type));
    user.realtimeClient.openSocket();
    onTestFinished(() => user.realtimeClient.closeSocket());
    await expect.poll(() => messageTypes, SOCKET_TIMEOUT).toContain('ready');

    await pushChanges(buildEdit({ tempo: 90 }, 2000));

    await expect.poll(() => messageTypes, SOCKET_TIMEOUT).toContain('library.changed');
  });

  describe('files', () => {
    const content = '%PDF-1.7';
    let url: string;

    const sendRequest = (method: string, body?: string, { http, accessToken } = user) =>
      http.request({
        method,
        url,
        data: body && new TextEncoder().encode(body),
        headers: { Authorization: `Bearer ${accessToken}` },
        responseType: 'arraybuffer',
        validateStatus: null,
      });

    beforeEach(async () => {
      const file = { kind: 'pdf', fileName: 'lead.pdf', sizeBytes: content.length, createdAt: 1 };
      const change = buildChange(user.account, 'attachment', { songId, ...file });
      await pushChanges(change);
      url = `/files/${change.entityId}`;
    });

    it('serves an uploaded file at its remotePath', async () => {
      expect((await sendRequest('put', content)).status).toBe(204);

      expect((await pullPage()).records.attachment).toMatchObject([{ remotePath: url }]);
      expect(Buffer.from((await sendRequest('get')).data).toString()).toBe(content);
    });

    it.each([
      ['%PDF-', 422],
      ['<html />', 415],
    ])('refuses the upload %s with status %d', async (body, expectedStatus) => {
      expect((await sendRequest('put', body)).status).toBe(expectedStatus);
    });

    it("hides another user's file", async () => {
      await sendRequest('put', content);

      expect((await sendRequest('get', undefined, await server.createUser())).status).toBe(404);
    });
  });
});
