import { describe, expect, it } from 'vitest';

import { MAX_BODY_BYTES } from '../library/limits';
import {
  createSongFormValues,
  EMPTY_SONG_FIELDS,
  songFormSchema,
  type SongFormValues,
} from './songForm';

const BASE_VALUES = createSongFormValues({ ...EMPTY_SONG_FIELDS, title: 'River Road' });

const parseValues = (values: Partial<SongFormValues>) =>
  songFormSchema.safeParse({ ...BASE_VALUES, ...values });
const parseBody = (text: string) => parseValues({ body: { text, format: 'chordpro' } });

describe('songFormSchema', () => {
  it('returns an unedited song unchanged', () => {
    const song = {
      title: 'River Road',
      artist: 'The Lamplighters',
      body: '[G]Row  [B]on \n',
      originalKey: 'Gb',
      notation: 'german' as const,
      tempo: 72,
      timeSig: '6/8',
      durationSeconds: 3725,
      scrollSecondsPerScreen: 25,
      folderId: 'folder',
      tags: ['folk'],
    };
    expect(songFormSchema.parse(createSongFormValues(song))).toEqual(song);
  });

  it.each([
    ['title', '  ', 'Enter a title.'],
    ['title', 'x'.repeat(201), 'at most 200'],
    ['artist', 'x'.repeat(201), 'at most 200'],
    ['tempo', '19', 'from 20 to 300'],
    ['tempo', '301', 'from 20 to 300'],
    ['tempo', '72.5', 'whole number'],
    ['timeSig', '4/5', 'like 4/4'],
    ['durationSeconds', '3', 'like 3:45'],
    ['durationSeconds', '3:75', 'like 3:45'],
    ['scrollSecondsPerScreen', '4', '5 to 300'],
  ])('refuses an invalid %s (%#)', (field, text, message) => {
    expect(parseValues({ [field]: text }).error?.issues).toMatchObject([
      { path: [field], message: expect.stringContaining(message) },
    ]);
  });

  it.each(['3:45', ' 3.45', '0:03:45'])('reads the duration %j', (durationSeconds) => {
    expect(parseValues({ durationSeconds }).data?.durationSeconds).toBe(225);
  });

  it('accepts a body at the size limit', () => {
    expect(parseBody('é'.repeat(MAX_BODY_BYTES / 2)).success).toBe(true);
  });

  it('refuses a body past the size limit in UTF-8', () => {
    expect(parseBody('é'.repeat(MAX_BODY_BYTES / 2 + 1)).error?.issues).toMatchObject([
      { path: ['body'], message: expect.stringContaining('200 KB') },
    ]);
  });

  it('infers the sounding key', () => {
    expect(parseBody('{capo: 2}\n[G]Row [C]on [D]and [G]on').data?.originalKey).toBe('A');
  });

  it('detects the notation', () => {
    expect(parseBody('[E]Leiser [H7]Wind').data?.notation).toBe('german');
  });
});
