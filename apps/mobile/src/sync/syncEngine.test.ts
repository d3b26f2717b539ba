import { createErrorResponse } from '@test/memoryServer/memoryServer';
import { addSong } from '@test/syncedDevices';
import { createSyncContext, createTestDevice, type TestDevice } from '@test/testDevice';

import { countPendingChanges } from '@/db/repositories/outbox';

import { SyncEngine } from './syncEngine';

let phone: TestDevice;
let engine: SyncEngine;

async function runEngine(durationMs = 0) {
  engine.startSyncing();
  await jest.advanceTimersByTimeAsync(durationMs);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  phone = await createTestDevice();
  engine = new SyncEngine({ ...createSyncContext(phone), reporting: phone.services.reporting });
});

afterEach(() => engine.stopSyncing());

it('doubles the delay between retries, up to a limit', async () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(0);
  const requestSeconds: number[] = [];
  phone.server.addRoute(/sync/, () => {
    requestSeconds.push(Date.now() / 1000);
    return { status: 503 };
  });

  await runEngine(100_000);
  random.mockRestore();

  expect(requestSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

it("treats a captive portal's page as being offline, and keeps the outbox", async () => {
  phone.server.addRoute(/sync/, () => ({ status: 200, data: '<html>Welcome</html>' }));
  await addSong(phone);

  await runEngine();

  expect(engine.statusStore.getState().phase).toBe('offline');
  expect(await countPendingChanges(phone.database)).toBe(1);
});

it('reports a repeated failure once', async () => {
  phone.server.addRoute(/sync/, () => createErrorResponse(409, 'concurrent_insert'));

  await runEngine(60_000);

  expect(phone.services.reporting.reportError).toHaveBeenCalledTimes(1);
});

it('pushes a write that was made during a pull', async () => {
  const removeRoute = phone.server.addRoute(/^get/, async ({ config }) => {
    removeRoute();
    await addSong(phone);
    return phone.server.handleRequest(config);
  });

  await runEngine();

  expect(phone.server.store.entityByKey.size).toBe(1);
});

it('sends nothing after it is stopped', async () => {
  await runEngine();
  engine.stopSyncing();

  await addSong(phone);
  await jest.advanceTimersByTimeAsync(600_000);

  expect(await countPendingChanges(phone.database)).toBe(1);
});

describe('syncNow', () => {
  it('resolves only after the outbox is sent', async () => {
    engine.startSyncing();
    await addSong(phone);

    await engine.syncNow();

    expect(await countPendingChanges(phone.database)).toBe(0);
  });

  it('rejects if the cycle fails', async () => {
    phone.server.addRoute(/sync/, () => ({ status: 503 }));
    engine.startSyncing();

    await expect(engine.syncNow()).rejects.toMatchObject({ name: 'OfflineError' });
  });

  it('rejects while the engine is stopped', async () => {
    await expect(engine.syncNow()).rejects.toMatchObject({ code: 'unauthorized' });
  });
});
