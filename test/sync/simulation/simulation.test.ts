/** Three devices run random operations with the app's sync code against the real server. */
import * as fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';

import type { ApiClient } from '@/api/client';
import { findSong } from '@/db/repositories/songs';
import { folders, syncNotices } from '@/db/schema';

import { createSessionClient } from '../../server/apiClient';
import { type RealServer, startRealServer } from '../../server/realServer';
import { createSession } from '../../server/sessions';
import { createNodeDevice, type NodeDevice } from '../nodeDevice';
import { CLOCK_SKEWS_MS, OPERATIONS } from './operations';
import { createSimulatedDevice, type SimulatedDevice } from './simulatedDevice';

const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const OPERATION_COUNT = Number(process.env.SIMULATION_OPERATIONS ?? 600);
const WEIGHT_BY_OPERATION: Record<string, number> = {
  editChart: 5,
  moveFolder: 4,
  moveEntryToTop: 2,
};

const savedBodiesBySongId = new Map<string, string[]>();
const devices: SimulatedDevice[] = [];
let server: RealServer;
let api: ApiClient;
let newDevice: NodeDevice;

function generateSteps() {
  const operationNames = Object.keys(OPERATIONS).map((name) => ({
    arbitrary: fc.constant(name),
    weight: WEIGHT_BY_OPERATION[name] ?? 1,
  }));
  const step = fc.record({
    operationName: fc.oneof(...operationNames),
    deviceIndex: fc.nat(devices.length - 1),
    choices: fc.tuple(fc.nat(), fc.nat()),
  });
  return fc.sample(fc.noBias(step), { seed: SEED, numRuns: OPERATION_COUNT });
}

async function runSimulation() {
  server = await startRealServer();
  const session = await createSession(server);
  api = createSessionClient(server.url, session);
  for (const clockSkewMs of CLOCK_SKEWS_MS) {
    devices.push(await createSimulatedDevice(server.url, session, clockSkewMs));
  }

  const steps = await generateSteps();
  for (const [stepIndex, { operationName, deviceIndex, choices }] of steps.entries()) {
    const step = { device: devices[deviceIndex]!, text: `Take ${stepIndex}`, choices };
    await OPERATIONS[operationName]!({ ...step, savedBodiesBySongId });
  }

  for (const device of devices) await device.runSyncCycle();
  newDevice = await createNodeDevice(server.url, session);
  for (const app of [newDevice, ...devices.map((device) => device.app)]) await app.pullChanges();
}

beforeAll(runSimulation, 120_000 + OPERATION_COUNT * 200);
afterAll(() => server.stopServer());

it('all devices converge on what a new device receives', async () => {
  const expectedRows = await newDevice.readAllRows();

  for (const { app } of devices) expect(await app.readAllRows()).toEqual(expectedRows);
});

it('each saved chart is current or in History', async () => {
  for (const [songId, savedBodies] of savedBodiesBySongId) {
    const song = await findSong(newDevice.database, songId);
    const revisions = await api.get('/songs/{song_id}/revisions', { path: { song_id: songId } });

    const keptBodies = [song!, ...revisions].map(({ body }) => body);
    expect(keptBodies.sort()).toEqual(savedBodies.sort());
  }
});

it('each folder is reachable from the top level', async () => {
  const rows = await newDevice.database.orm.select().from(folders);
  const listDescendantIds = (parentId: string | null): string[] =>
    rows
      .filter((folder) => folder.parentId === parentId)
      .flatMap(({ id }) => [id, ...listDescendantIds(id)]);

  expect(listDescendantIds(null)).toHaveLength(rows.length);
});

it('edits conflict and folder cycles are refused, and nothing else is', async () => {
  const notices = await Promise.all(
    devices.map(({ app }) => app.database.orm.select().from(syncNotices)),
  );

  const kinds = new Set(notices.flat().map(({ kind }) => kind));
  expect(kinds).toEqual(new Set(['lost_edit', 'folder_cycle']));
});
