import { randomUUID } from 'node:crypto';

import { FAKE_ACCOUNTS } from '../dev/fakeAuth';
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
