import { globSync } from 'node:fs';
import { request } from 'node:http';

import { expect, it, onTestFinished } from 'vitest';

import { startRealServer } from '../server/realServer';
import { buildChange, seedChanges, seedSongs } from '../server/seedLibrary';
import { createSession } from '../server/sessions';

const SIZE_BYTES = 1_000_000;
const POLL_OPTIONS = { timeout: 30_000 };

it('keeps nothing of an upload whose connection breaks', async () => {
  const server = await startRealServer();
  onTestFinished(server.stopServer);
  const session = await createSession(server);
  const [songId] = await seedSongs(server, session, [{ title: 'River Road' }]);
  const fields = { songId, kind: 'pdf', fileName: 'lead.pdf', sizeBytes: SIZE_BYTES, createdAt: 1 };
  const change = buildChange(session.account, 'attachment', fields);
  await seedChanges(server, session, [change]);
  const url = `${server.url}/files/${change.entityId}`;
  const headers = { Authorization: `Bearer ${session.accessToken}` };
  const listFiles = () => globSync(`${server.fileDirectory}/attachments/*`);
  const upload = request(url, {
    method: 'PUT',
    headers: { ...headers, 'Content-Length': SIZE_BYTES },
  });
  upload.write('%PDF-1.7');
  await expect.poll(listFiles, POLL_OPTIONS).toHaveLength(1);

  await new Promise((resolve) => upload.on('error', resolve).destroy());

  await expect.poll(listFiles, POLL_OPTIONS).toEqual([]);
  expect((await fetch(url, { headers })).status).toBe(404);
});
