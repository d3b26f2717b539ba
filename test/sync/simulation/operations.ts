import { getSubtreeIds } from '@standlight/core';

import type { Transaction } from '@/db/database';
import { deleteEntities, getTable, restoreEntities } from '@/db/entityWrites';
import { createFolder, deleteFolder, listFolders, moveFolder } from '@/db/repositories/folders';
import { updateSongPreference } from '@/db/repositories/preferences';
import { appendEntries, listEntries, reorderEntries } from '@/db/repositories/setlistEntries';
import { createSetlist } from '@/db/repositories/setlists';
import { updateSettings } from '@/db/repositories/settings';
import { createSong, findSong, updateSong } from '@/db/repositories/songs';
import type { EntityType, Song } from '@/db/schema';

import type { Fault, SimulatedDevice } from './simulatedDevice';

interface Step {
  device: SimulatedDevice;
  /** Unique in the run. */
  text: string;
  /** Two random non-negative integers. */
  choices: [number, number];
  savedBodiesBySongId: Map<string, string[]>;
}

type Operation = (step: Step) => unknown;

export const CLOCK_SKEWS_MS = [-86_400_000, 0, 86_400_000];

/** Operations pick among the latest entities only, so that devices often write the same one. */
const CANDIDATE_COUNT = 6;
/** A song's current chart and its 50 revisions. */
const MAX_BODIES_PER_SONG = 51;
const FAULTS: Fault[] = [
  { method: 'post', lostPart: 'request' },
  { method: 'post', lostPart: 'response' },
  { method: 'get', lostPart: 'request' },
  { method: 'get', lostPart: 'response' },
];

function pickItem<Item>(items: Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

function defineWrite(runWrites: (transaction: Transaction, step: Step) => Promise<unknown>) {
  return (step: Step) =>
    step.device.app.database.runTransaction((transaction) => runWrites(transaction, step));
}

/** The operation does nothing on a device that has no entity of `entityType`. */
function defineEntityWrite(
  entityType: EntityType,
  runWrites: (transaction: Transaction, id: string, step: Step) => unknown,
) {
  return defineWrite(async (transaction, step) => {
    const id = pickItem(await listCandidateIds(transaction, entityType), step.choices[0]);
    if (id) await runWrites(transaction, id, step);
  });
}

function defineSongWrite(runWrites: (transaction: Transaction, song: Song, step: Step) => unknown) {
  return defineEntityWrite('song', async (transaction, id, step) =>
    runWrites(transaction, (await findSong(transaction, id))!, step),
  );
}

async function listCandidateIds({ orm }: Transaction, entityType: EntityType) {
  const table = getTable(entityType);
  const rows = await orm.select({ id: table.id }).from(table).orderBy(table.id);
  return rows.slice(-CANDIDATE_COUNT).map(({ id }) => id);
}

const editChart = defineSongWrite(async (transaction, currentSong, step) => {
  const song = step.device.state.editorSong ?? currentSong;
  step.device.state.editorSong = undefined;
  const savedBodies = step.savedBodiesBySongId.get(song.id)!;
  if (savedBodies.length === MAX_BODIES_PER_SONG) return;
  await updateSong(transaction, song, { body: step.text });
  savedBodies.push(step.text);
});

const SONG_OPERATIONS: Record<string, Operation> = {
  createSong: defineWrite(async (transaction, { text, savedBodiesBySongId }) => {
    savedBodiesBySongId.set(await createSong(transaction, { title: text, body: text }), [text]);
  }),
  openEditor: defineSongWrite((_transaction, song, { device }) => {
    device.state.editorSong = song;
  }),
  editChart,
  renameSong: defineSongWrite((transaction, song, { text }) =>
    updateSong(transaction, song, { title: text }),
  ),
  fileSong: defineSongWrite(async (transaction, song, { choices }) => {
    const folderId = pickItem(await listCandidateIds(transaction, 'folder'), choices[1]);
    await updateSong(transaction, song, { folderId });
  }),
  toggleTrash: defineSongWrite((transaction, song) => {
    const writeTombstones = song.deletedAt === null ? deleteEntities : restoreEntities;
    return writeTombstones(transaction, 'song', [song.id]);
  }),
  setCapo: defineEntityWrite('song', (transaction, id, { choices }) =>
    updateSongPreference(transaction, id, { capo: choices[1] % 12 }),
  ),
  changeSetting: defineWrite((transaction, { choices }) =>
    updateSettings(transaction, { scrollSecondsPerScreen: 5 + (choices[0] % 100) }),
  ),
};

const FOLDER_OPERATIONS: Record<string, Operation> = {
  createFolder: defineWrite((transaction, { text }) => createFolder(transaction, text)),
  moveFolder: defineEntityWrite('folder', async (transaction, id, { choices }) => {
    const subtreeIds = getSubtreeIds(await listFolders(transaction), id);
    const parentId = pickItem(await listCandidateIds(transaction, 'folder'), choices[1])!;
    await moveFolder(transaction, id, subtreeIds.has(parentId) ? null : parentId);
  }),
  deleteFolder: defineEntityWrite('folder', deleteFolder),
};

const SETLIST_OPERATIONS: Record<string, Operation> = {
  createSetlist: defineWrite((transaction, { text }) => createSetlist(transaction, { name: text })),
  addEntries: defineEntityWrite('setlist', async (transaction, id) => {
    const songIds = await listCandidateIds(transaction, 'song');
    await appendEntries(
      transaction,
      id,
      songIds.map((songId) => ({ songId })),
    );
  }),
  removeEntry: defineEntityWrite('setlistEntry', (transaction, id) =>
    deleteEntities(transaction, 'setlistEntry', [id]),
  ),
  moveEntryToTop: defineEntityWrite('setlist', async (transaction, id, { choices }) => {
    const entryIds = (await listEntries(transaction, id)).map((entry) => entry.id);
    const movedIds = entryIds.splice(choices[1] % entryIds.length, 1);
    await reorderEntries(transaction, id, [...movedIds, ...entryIds]);
  }),
};

const DEVICE_OPERATIONS: Record<string, Operation> = {
  syncDevice: ({ device }) => device.runSyncCycle(),
  syncWithFault: ({ device, choices }) => device.runSyncCycle(pickItem(FAULTS, choices[0])),
  editDuringSync: (step) => {
    step.device.state.onResponsePending = () => editChart(step);
    return step.device.runSyncCycle();
  },
  // Also delivers a request that was lost, late.
  replayPush: ({ device, choices }) => {
    const config = pickItem(device.pushRequests.slice(-CANDIDATE_COUNT), choices[0]);
    return config && device.sendRequest({ ...config, validateStatus: (status) => status === 200 });
  },
  restartApp: ({ device }) => device.app.restartApp(),
  changeClock: ({ device, choices }) => {
    device.state.clockSkewMs = pickItem(CLOCK_SKEWS_MS, choices[0])!;
  },
};

export const OPERATIONS = {
  ...SONG_OPERATIONS,
  ...FOLDER_OPERATIONS,
  ...SETLIST_OPERATIONS,
  ...DEVICE_OPERATIONS,
};
