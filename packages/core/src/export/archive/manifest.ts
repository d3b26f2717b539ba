import { z } from 'zod';

import { INK_COLORS, MARK_KINDS, STAMP_TYPES } from '../../annotations/model';
import { NOTATIONS } from '../../chords';
import { INSTRUMENTS } from '../../library/instrument';
import * as limits from '../../library/limits';

export const MANIFEST_FILE_NAME = 'standlight.json';
export const MANIFEST_VERSION = 1;

function createIntegerSchema({ min, max }: limits.Range): z.ZodNullable<z.ZodInt> {
  return z.int().min(min).max(max).nullable();
}

const nameSchema = z.string().min(1);
const keySchema = z
  .string()
  .regex(/^[A-G](?:#{1,2}|b{1,2})?m?$/)
  .nullable();
const flagSchema = z.boolean().nullable();
const capoSchema = createIntegerSchema(limits.CAPO_RANGE);
const scrollSecondsSchema = createIntegerSchema(limits.SCROLL_SECONDS_RANGE);
const instrumentSchema = z.enum(INSTRUMENTS).nullable();
const pointSchema = z.object({ x: z.number(), y: z.number() });

const annotationSchema = z.object({
  kind: z.enum(MARK_KINDS),
  stampType: z.enum(STAMP_TYPES).nullable(),
  color: z.enum(INK_COLORS),
  points: z.array(pointSchema).min(1),
  lineBox: pointSchema.extend({ width: z.number(), height: z.number() }),
  lineIndex: z.int(),
  lineHash: z.string(),
  lineText: z.string(),
  occurrenceIndex: z.int(),
  occurrenceCount: z.int(),
  characterOffset: z.int(),
});

const preferenceSchema = z.object({
  transpose: createIntegerSchema(limits.TRANSPOSE_RANGE),
  transposeBaseKey: keySchema,
  capo: capoSchema,
  instrument: instrumentSchema,
  lyricsOnly: flagSchema,
  nashville: flagSchema,
  scrollSecondsPerScreen: scrollSecondsSchema,
});

const attachmentSchema = z.object({
  path: z.string(),
  fileName: nameSchema.max(limits.MAX_FILE_NAME_LENGTH),
  createdAt: z.int(),
  isPreferred: z.boolean(),
});

export const songSchema = z.object({
  id: z.string(),
  path: z.string(),
  /** The number of lines at the top of the file that are not part of the body. */
  headerLineCount: z.int().min(0),
  title: nameSchema.max(limits.MAX_TITLE_LENGTH),
  artist: z.string().max(limits.MAX_ARTIST_LENGTH).nullable(),
  originalKey: keySchema,
  notation: z.enum(NOTATIONS),
  tempo: createIntegerSchema(limits.TEMPO_RANGE),
  timeSig: z.string().regex(/^[1-9]\d?\/[1-9]\d?$/),
  durationSeconds: createIntegerSchema(limits.DURATION_SECONDS_RANGE),
  scrollSecondsPerScreen: scrollSecondsSchema,
  folderId: z.string().nullable(),
  tags: z.array(nameSchema.max(limits.MAX_TAG_LENGTH)).max(limits.MAX_TAG_COUNT),
  createdAt: z.int(),
  preference: preferenceSchema.nullable(),
  annotations: z.array(annotationSchema),
  attachments: z.array(attachmentSchema),
});

export const folderSchema = z.object({
  id: z.string(),
  name: nameSchema.max(limits.MAX_NAME_LENGTH),
  parentId: z.string().nullable(),
});

export const setlistSchema = z.object({
  name: nameSchema.max(limits.MAX_NAME_LENGTH),
  date: z.iso.date().nullable(),
  entries: z.array(
    z.object({
      songId: z.string(),
      keyOverride: keySchema,
      capo: capoSchema,
      note: z.string().max(limits.MAX_ENTRY_NOTE_LENGTH).nullable(),
    }),
  ),
});

export const settingsSchema = z
  .object({
    theme: z.enum(['system', 'light', 'dark']).nullable(),
    fontScale: z
      .number()
      .min(limits.FONT_SCALE_RANGE.min)
      .max(limits.FONT_SCALE_RANGE.max)
      .nullable(),
    defaultInstrument: instrumentSchema,
    leftHanded: flagSchema,
    lyricsOnly: flagSchema,
    scrollSecondsPerScreen: scrollSecondsSchema,
    metronomeMode: z.enum(['click', 'flash']).nullable(),
  })
  .partial();

export type ArchivedSong = z.infer<typeof songSchema>;
export type ArchivedAttachment = z.infer<typeof attachmentSchema>;
export type ArchivedSetlist = z.infer<typeof setlistSchema>;
export type ArchivedSettings = z.infer<typeof settingsSchema>;

/** What only this archive, and no other import format, records about a song. */
export type ArchivedSongState = Pick<
  ArchivedSong,
  'createdAt' | 'scrollSecondsPerScreen' | 'preference' | 'annotations'
>;

export interface Manifest {
  version: number;
  /** ISO 8601, in UTC. */
  exportedAt: string;
  settings: ArchivedSettings;
  folders: z.infer<typeof folderSchema>[];
  songs: ArchivedSong[];
  setlists: ArchivedSetlist[];
}
