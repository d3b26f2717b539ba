import { describe, expect, it } from 'vitest';

import { moveMetadataToFields } from './moveMetadata';
import {
  createSongFormValues,
  EMPTY_SONG_FIELDS,
  songFormSchema,
  type SongFormValues,
} from './songForm';

function saveBody(text: string, editedValues: Partial<SongFormValues> = {}, initialBody = '') {
  const initialValues = createSongFormValues({
    ...EMPTY_SONG_FIELDS,
    title: 'Old',
    tags: ['folk'],
    body: initialBody,
  });
  const values = { ...initialValues, ...editedValues, body: { text, format: 'chordpro' as const } };
  return songFormSchema.parse(moveMetadataToFields(values, initialValues));
}

describe('moveMetadataToFields', () => {
  it('moves each directive that has a field', () => {
    const header =
      '{t: Tin Roof}\n{artist: Trad}\n{key: Em}\n{tempo: 96}\n{time: 3/4}\n{duration: 2:30}\n{tag: slow}';
    expect(saveBody(`${header}\n\n[G]Row on`)).toMatchObject({
      title: 'Tin Roof',
      artist: 'Trad',
      originalKey: 'Em',
      tempo: 96,
      timeSig: '3/4',
      durationSeconds: 150,
      tags: ['folk', 'slow'],
      body: '[G]Row on',
    });
  });

  it('keeps the capo in the body and stores the sounding key', () => {
    expect(saveBody('{key: G}\n{capo: 2}\n[G]Row [C]on')).toMatchObject({
      originalKey: 'A',
      body: '{capo: 2}\n[G]Row [C]on',
    });
  });

  it('prefers a field that was edited', () => {
    expect(saveBody('{title: Tin Roof}\n[G]Row on', { title: 'Typed' })).toMatchObject({
      title: 'Typed',
      body: '[G]Row on',
    });
  });

  it.each([
    ['changes in mid-song', '[G]Row on\n{key: A}\n{tempo: 140}\n{time: 6/8}\n[A]Row on'],
    ['a directive that cannot be read', '{tempo: slowly}\n[G]Row on'],
    ['a first line that looks like a title', 'Morning Light\n\n[G]Row on'],
  ])('keeps %s in the body', (_name, body) => {
    expect(saveBody(body)).toMatchObject({ title: 'Old', tempo: null, body });
  });

  it('keeps a subtitle in the body if the song has an artist', () => {
    const body = '{subtitle: Live version}\n[G]Row on';
    expect(saveBody(body, { artist: 'Trad' })).toMatchObject({ artist: 'Trad', body });
  });

  it('keeps a directive that the stored body already had', () => {
    const body = '{title: Second title}\n[G]Row on';
    expect(saveBody(`${body} home`, {}, body)).toMatchObject({
      title: 'Old',
      body: `${body} home`,
    });
  });
});
