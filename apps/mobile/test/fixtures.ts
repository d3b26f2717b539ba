import { appendEntries, type EntryEdit } from '@/db/repositories/setlistEntries';
import { createSetlist } from '@/db/repositories/setlists';
import { createSong, createSongs, type NewSong } from '@/db/repositories/songs';

import type { TestDevice } from './testDevice';

type Device = Pick<TestDevice, 'database'>;

/** Invented and traditional songs. */
export const SONGS = {
  riverRoad: {
    title: 'River Road',
    artist: 'The Lamplighters',
    originalKey: 'G',
    tempo: 120,
    durationSeconds: 180,
    body: '[G]Down the river [C]road we [D]go\n[G]Where the evening [C]lanterns [G]glow',
  },
  amazingGrace: {
    title: 'Amazing Grace',
    artist: 'John Newton',
    originalKey: 'G',
    tempo: 72,
    timeSig: '3/4',
    durationSeconds: 240,
    body: 'A[G]mazing grace, how [C]sweet the [G]sound\nThat saved a [Em]wretch like [D]me',
  },
  wayfaringStranger: {
    title: 'Wayfaring Stranger',
    artist: 'Traditional',
    originalKey: 'Am',
    tempo: 72,
    durationSeconds: 270,
    body: 'I am a [Am]poor wayfaring stranger\nTraveling [Dm]through this [E7]world be[Am]low',
  },
  shenandoah: {
    title: 'Shenandoah',
    artist: 'Traditional',
    originalKey: 'D',
    durationSeconds: 210,
    body: 'Oh [D]Shenandoah, I long to hear you\nA[G]way, you [A]rolling [D]river',
  },
} satisfies Record<string, NewSong>;

/** Stores River Road with `fields` applied, and returns its id. Seed before `renderApp`. */
export function seedSong({ database }: Device, fields: Partial<NewSong> = {}) {
  return database.runTransaction((transaction) =>
    createSong(transaction, { ...SONGS.riverRoad, ...fields }),
  );
}

export function seedSongs({ database }: Device, songs: NewSong[] = Object.values(SONGS)) {
  return database.runTransaction((transaction) => createSongs(transaction, songs));
}

interface SetlistSeed {
  name?: string;
  date?: string;
  libraryId?: string;
  /** Each item is a song to create, or the `songId` of a stored one. Defaults to all of SONGS. */
  entries?: ((NewSong | { songId: string }) & EntryEdit)[];
}

export function seedSetlist(
  { database }: Device,
  { name = 'Saturday market', date, libraryId, entries = Object.values(SONGS) }: SetlistSeed = {},
) {
  return database.runTransaction(async (transaction) => {
    const newEntries = [];
    for (const { keyOverride, note, ...song } of entries) {
      const songId =
        'songId' in song ? song.songId : await createSong(transaction, { libraryId, ...song });
      newEntries.push({ songId, keyOverride, note });
    }
    const setlistId = await createSetlist(transaction, { name, date, libraryId });
    const entryIds = await appendEntries(transaction, setlistId, newEntries);
    return { setlistId, entryIds, songIds: newEntries.map((entry) => entry.songId) };
  });
}
