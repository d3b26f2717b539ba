import type { Page } from '@playwright/test';

import { fillField, tapButton } from './fixtures';

interface SongInput {
  title: string;
  /** ChordPro. */
  body: string;
  key?: string;
  artist?: string;
  tempo?: number;
}

const SONG_URL_PATTERN = /\/songs\/([\da-f-]{36})$/;

/** Creates a song in the editor, which leaves `page` on its Song View. Returns the song's id. */
export async function createSong(page: Page, { title, body, key, artist, tempo }: SongInput) {
  await page.goto('/songs/new');
  await fillField(page, 'Title', title);
  if (artist) await fillField(page, 'Artist', artist);
  if (tempo) await fillField(page, 'Tempo', String(tempo));
  if (key) {
    await tapButton(page, 'Key: Auto');
    await page.getByRole('radio', { name: key, exact: true }).tap();
  }
  await page.getByRole('radio', { name: 'ChordPro' }).tap();
  await fillField(page, 'Chords and lyrics', body);
  await tapButton(page, 'Save');
  await page.waitForURL(SONG_URL_PATTERN);
  return SONG_URL_PATTERN.exec(page.url())![1]!;
}
