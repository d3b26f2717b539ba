import { parseISO } from 'date-fns';
import { z } from 'zod';

import type { ImportedEntry, ImportedSetlist, ImportTask } from '../importResult';
import {
  createImportedSetlist,
  createImportedSong,
  formatLocalDate,
  joinNotes,
  mergeLabels,
} from '../records';
import { createRecordTasks, flagField, listField, parseRecords, textField } from '../recordSchemas';

const nameField = z.object({ name: textField }).catch({ name: '' });

const concertSchema = z.object({
  eventDate: textField,
  artist: nameField,
  venue: nameField,
  sets: z.object({ set: listField }),
});
const setSchema = z.object({ name: textField, encore: flagField, song: listField });
const songSchema = z.object({
  name: textField,
  info: textField,
  cover: nameField,
  tape: flagField,
});
const pageSchema = z.object({ setlist: z.array(z.unknown()) });

type Concert = z.infer<typeof concertSchema>;

/** Reads one concert, a list or a result page. Returns no tasks if `json` is none of them. */
export function listSetlistFmTasks(json: unknown): ImportTask[] {
  const records = pageSchema.safeParse(json).data?.setlist ?? [json].flat();
  if (!records.some((record) => concertSchema.safeParse(record).success)) return [];

  return createRecordTasks('Setlist', concertSchema, records, (concert) => ({
    name: getConcertName(concert),
    expectedCounts: { setlists: 1 },
    isDeferred: true,
    readResult: () => ({ setlists: [readConcert(concert)] }),
  }));
}

function getConcertName({ artist, venue }: Concert): string {
  return [artist.name, venue.name].filter(Boolean).join(' at ');
}

function readConcert(concert: Concert): ImportedSetlist {
  const items = parseRecords(setSchema, concert.sets.set).flatMap(({ name, encore, song }) => [
    name || (encore ? 'Encore' : ''),
    ...parseRecords(songSchema, song)
      .filter((row) => row.name.trim() !== '')
      .map((row) => readEntry(row, concert)),
  ]);
  // `eventDate` is formatted dd-MM-yyyy.
  const isoDate = concert.eventDate.replace(/^(\d\d)-(\d\d)-(\d{4})$/, '$3-$2-$1');
  return createImportedSetlist(
    getConcertName(concert),
    formatLocalDate(parseISO(isoDate)),
    mergeLabels(items),
  );
}

function readEntry(
  { name, info, cover, tape }: z.infer<typeof songSchema>,
  { artist }: Concert,
): ImportedEntry {
  return {
    song: createImportedSong({ title: name, artist: cover.name || artist.name }),
    note: joinNotes(tape ? 'From tape' : null, info),
  };
}
