import { XMLValidator } from 'fast-xml-parser';
import JSZip from 'jszip';
import { expect, it } from 'vitest';

import { displaySong, getCredits, listChords } from '../../chart';
import { readFiles } from '../../import/test/readFiles';
import { A4_SIZE } from '../pageSize';
import { createDocument, SWEDISH_LINE, UNSAFE_TITLE } from '../test/documents';
import type { ExportDocument } from '../types';
import { createDocx } from './createDocx';

async function importExportedFile(document: ExportDocument) {
  return (await readFiles({ 'export.docx': await createDocx(document, A4_SIZE) })).songs;
}

it('imports back with its metadata and each chord on its syllable', async () => {
  const [song] = await importExportedFile(createDocument({}));

  expect(song).toMatchObject({
    title: 'Blå sjö',
    artist: 'Traditional',
    tempo: 96,
    timeSig: '3/4',
  });
  expect(song?.body).toContain(`${SWEDISH_LINE}\n[Em]Down the river [D/F#]road we go`);
});

it('imports back in the chosen key and capo', async () => {
  const [song] = await importExportedFile(
    createDocument({ keyOverride: 'Bb', preference: { capo: 1 } }),
  );

  expect(displaySong(song!)).toMatchObject({ soundingKey: 'Bb', capoLabel: 'Capo 1 – play in A' });
});

it('has the credits', async () => {
  const [song] = await importExportedFile(createDocument({}));

  expect(getCredits(displaySong(song!).chart)).toEqual({
    copyright: '2026 Harbor Songs',
    ccliNumber: '1234567',
  });
});

it('has no chords under lyrics-only', async () => {
  const [song] = await importExportedFile(createDocument({ lyricsOnly: true }));

  expect(listChords(displaySong(song!).lines)).toEqual([]);
});

it('has the songs of a setlist in order', async () => {
  const songs = await importExportedFile(
    createDocument({ title: 'River Road' }, { title: 'Harbor Light' }),
  );

  expect(songs.map((song) => song.title)).toEqual(['River Road', 'Harbor Light']);
});

it('is well-formed with markup and control characters in a title', async () => {
  const zip = await JSZip.loadAsync(
    await createDocx(createDocument({ title: UNSAFE_TITLE }), A4_SIZE),
  );

  const xml = await zip.file('word/document.xml')!.async('string');

  expect(XMLValidator.validate(xml)).toBe(true);
  expect(xml).toContain('&lt;/script&gt; &amp; {key: C}    </w:t>');
});
