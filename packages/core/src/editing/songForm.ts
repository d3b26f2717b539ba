import { z } from 'zod';

import { detectSoundingKey, parseChordPro, SongTooLargeError } from '../chart';
import { countUtf8Bytes } from '../chart/parseSongs';
import { readDuration, readTimeSignature } from '../chart/songFields';
import { type Key, type Notation, NOTATIONS } from '../chords';
import {
  MAX_ARTIST_LENGTH,
  MAX_BODY_BYTES,
  MAX_TAG_COUNT,
  MAX_TITLE_LENGTH,
  type Range,
  SCROLL_SECONDS_RANGE,
  TEMPO_RANGE,
} from '../library/limits';
import { type ChartText, convertChartText } from './chartText';

/** The stored fields that the editor writes. */
export interface SongFields {
  title: string;
  artist: string | null;
  body: string;
  originalKey: Key | null;
  notation: Notation;
  tempo: number | null;
  timeSig: string;
  durationSeconds: number | null;
  scrollSecondsPerScreen: number | null;
  folderId: string | null;
  tags: string[];
}

export const EMPTY_SONG_FIELDS: SongFields = {
  title: '',
  artist: null,
  body: '',
  originalKey: null,
  notation: 'letter',
  tempo: null,
  timeSig: '4/4',
  durationSeconds: null,
  scrollSecondsPerScreen: null,
  folderId: null,
  tags: [],
};

/** Empty text is null; other text must give a value from `readValue`. */
function createOptionalSchema<Value>(
  readValue: (text: string) => Value | null,
  message: string,
): z.ZodType<Value | null, string> {
  return z
    .string()
    .trim()
    .refine((text) => text === '' || readValue(text) !== null, message)
    .transform(readValue);
}

function readInteger(text: string, { min, max }: Range): number | null {
  const value = Number(text);
  return /^\d+$/.test(text) && value >= min && value <= max ? value : null;
}

/** Requires a separator, since `3` could be minutes or seconds. Accepts a number pad's `3.45`. */
function readClockTime(text: string): number | null {
  return /^\d+(?:[:.,][0-5]\d){1,2}$/.test(text) ? readDuration(text.replace(/[.,]/g, ':')) : null;
}

function formatClockTime(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export const songFormSchema = z
  .object({
    title: z
      .string()
      .trim()
      .min(1, 'Enter a title.')
      .max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters.`),
    artist: z
      .string()
      .trim()
      .max(MAX_ARTIST_LENGTH, `Use at most ${MAX_ARTIST_LENGTH} characters.`)
      .transform((artist) => artist || null),
    /** Null infers the key from the chords. */
    originalKey: z.string().nullable(),
    /** Null detects the notation from the chords. */
    notation: z.enum(NOTATIONS).nullable(),
    tempo: createOptionalSchema(
      (text) => readInteger(text, TEMPO_RANGE),
      `Enter a tempo from ${TEMPO_RANGE.min} to ${TEMPO_RANGE.max}, as a whole number.`,
    ),
    timeSig: createOptionalSchema(readTimeSignature, 'Enter a time signature like 4/4 or 6/8.'),
    durationSeconds: createOptionalSchema(readClockTime, 'Enter minutes and seconds, like 3:45.'),
    scrollSecondsPerScreen: createOptionalSchema(
      (text) => readInteger(text, SCROLL_SECONDS_RANGE),
      `Enter ${SCROLL_SECONDS_RANGE.min} to ${SCROLL_SECONDS_RANGE.max} seconds per screen.`,
    ),
    folderId: z.string().nullable(),
    tags: z.array(z.string()).max(MAX_TAG_COUNT, `Use at most ${MAX_TAG_COUNT} tags.`),
    body: z
      .custom<ChartText>()
      .transform((chartText) => convertChartText(chartText, 'chordpro'))
      .refine((body) => countUtf8Bytes(body) <= MAX_BODY_BYTES, new SongTooLargeError().message),
  })
  .transform((fields): SongFields => {
    const chart = parseChordPro(fields.body, fields.notation ?? undefined);
    return {
      ...fields,
      originalKey: fields.originalKey ?? detectSoundingKey(chart),
      notation: chart.notation,
      timeSig: fields.timeSig ?? EMPTY_SONG_FIELDS.timeSig,
    };
  });

export type SongFormValues = z.input<typeof songFormSchema>;

export function createSongFormValues(song: SongFields): SongFormValues {
  return {
    title: song.title,
    artist: song.artist ?? '',
    originalKey: song.originalKey,
    // A notation that was never corrected keeps following the chords.
    notation: song.notation === parseChordPro(song.body).notation ? null : song.notation,
    tempo: String(song.tempo ?? ''),
    timeSig: song.timeSig,
    durationSeconds: song.durationSeconds === null ? '' : formatClockTime(song.durationSeconds),
    scrollSecondsPerScreen: String(song.scrollSecondsPerScreen ?? ''),
    folderId: song.folderId,
    tags: song.tags,
    body: { text: song.body, format: 'chordpro' },
  };
}
