import { expect, it } from 'vitest';

import { displaySong, parseSong, parseSongs } from '../chart';
import { listKeys } from '../chords';
import { createChordProText } from './chordPro';
import { createDocument, SWEDISH_LINE } from './test/documents';

it('writes the metadata back', () => {
  expect(parseSong(createChordProText(createDocument({})))).toMatchObject({
    title: 'Blå sjö',
    artist: 'Traditional',
    originalKey: 'G',
    tempo: 96,
    timeSig: '3/4',
    durationSeconds: 210,
    tags: ['folk'],
    body: expect.stringContaining(SWEDISH_LINE),
  });
});

it.each(listKeys(false))('imports back to the same view in %s with a capo', (keyOverride) => {
  const document = createDocument({ keyOverride, preference: { capo: 3 } });

  const display = displaySong(parseSong(createChordProText(document)));

  expect(display).toMatchObject({
    soundingKey: keyOverride,
    capo: 3,
    lines: document.songs[0]!.display.lines,
  });
});

it('leaves out chords, grids and the capo under lyrics-only', () => {
  const text = createChordProText(createDocument({ lyricsOnly: true, preference: { capo: 2 } }));

  expect(text.slice(text.indexOf('{key'))).toBe(`{key: G}
{copyright: 2026 Harbor Songs}
{meta: ccli 1234567}

{start_of_verse: Verse 1}
Blå sjö och gröna ängar där vi går på vägen hem
Down the river road we go
{end_of_verse}
`);
});

it('writes a setlist as one file with its songs in order', () => {
  const document = createDocument(
    { title: 'First', body: '[G]One\n{new_song}\nTwo' },
    { title: 'Second' },
  );

  expect(parseSongs(createChordProText(document)).map((song) => song.title)).toEqual([
    'First',
    'Second',
  ]);
});

it('keeps a title with braces and line breaks in one directive', () => {
  const text = createChordProText(createDocument({ title: '<b> & }\n\u0000{capo: 5}' }));

  expect(text.split('\n')[0]).toBe('{title: <b> & ) (capo: 5)}');
});

it('keeps the key of a song whose chords fit a lower key better', () => {
  const document = createDocument({
    body: '[F]One [C]two [G]three [Dm]four [F]five',
    preference: { capo: 2 },
  });

  expect(parseSong(createChordProText(document)).originalKey).toBe('G');
});
