import { randomUUID } from 'node:crypto';

import type { NewSong } from '@/db/repositories/songs';

import { FAKE_ACCOUNTS } from '../dev/fakeAuth';
import { seedSetlist } from './fixtures';
import type { MemoryServer } from './memoryServer/memoryServer';
import type { MemoryResponse } from './memoryServer/responses';
import { createTestDevice, syncDevice, type TestDevice } from './testDevice';

/** Creates a band on the devices' common server and syncs them. The first device leads it. */
export async function seedBand(devices: TestDevice[], name?: string) {
  const bandId: string = randomUUID();
  for (const [index, { server, account }] of devices.entries()) {
    server.store.setRole(account, bandId, index === 0 ? 'leader' : 'member');
    if (name) server.store.updateBand(bandId, { name });
  }
  for (const device of devices) await syncDevice(device);
  return bandId;
}

/** Returns the online devices of the leader and one member of Tuesday Trio. */
export async function createBandDevices() {
  const leader = await createTestDevice({ isOnline: true });
  const { server } = leader;
  const member = await createTestDevice({ account: FAKE_ACCOUNTS.singer, server, isOnline: true });
  return { leader, member, server, bandId: await seedBand([leader, member]) };
}

/** Like `createBandDevices`, with a setlist of `entries` that both devices have. */
export async function createBandWithSetlist(entries: NewSong[]) {
  const band = await createBandDevices();
  const setlist = await seedSetlist(band.leader, { libraryId: band.bandId, entries });
  await syncDevice(band.leader);
  await syncDevice(band.member);
  return { ...band, ...setlist };
}

/**
 * The in-memory server has no band routes: a test states the one request that it expects, such as
 * "post /bands", and its effect. The returned mock receives the request's body.
 */
export function stubRoute(
  server: MemoryServer,
  route: string,
  applyEffect: () => MemoryResponse = () => ({ status: 204 }),
) {
  const handleRequest = jest.fn<MemoryResponse, [unknown]>(applyEffect);
  server.addRoute(new RegExp(`^${route}$`), ({ config }) =>
    handleRequest(JSON.parse(config.data ?? 'null')),
  );
  return handleRequest;
}
