import { describe, expect, it } from 'vitest';

import { importTextFile } from './textFile';

const BODY = '[G]Blå sjö och gröna [C]ängar där vi går på [D]vägen hem';

describe('importTextFile', () => {
  it.each([
    ['UTF-8', Buffer.from(BODY)],
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${BODY}`)],
    ['UTF-16LE', Buffer.from(`\ufeff${BODY}`, 'utf16le')],

    ['text with a stray NUL', Buffer.from(`${BODY}\0\n`)],
    ['Windows-1252', Buffer.from(BODY, 'latin1')],
  ])('reads %s', (_encoding, bytes) => {
    expect(importTextFile('song.cho', bytes).songs[0]?.body).toBe(BODY);
  });

  it('names an untitled song after its file', () => {
    expect(importTextFile('river-road.cho', Buffer.from(BODY)).songs[0]?.title).toBe('River road');
  });

  it('names the encoding that it cannot read', () => {
    const bytes = Buffer.from(`\ufeff${BODY}`, 'utf16le').swap16();
    expect(importTextFile('song.cho', bytes).errors[0]).toContain('big-endian UTF-16');
  });

  it('reports an empty file', () => {
    expect(importTextFile('song.txt', new Uint8Array()).errors).toEqual([
      'song.txt: This file is empty.',
    ]);
  });

  it.each(['%PDF-1.7', '{\\rtf1 Row}', 'PK\x03\x04\0\0\x08\0\x01\x02'])(
    'refuses other formats, such as %j',
    (content) => {
      expect(importTextFile('song.txt', Buffer.from(content))).toMatchObject({
        songs: [],
        errors: [expect.stringContaining('not a chord chart')],
      });
    },
  );

  it('keeps the other songs of a file when one is too large', () => {
    const bytes = Buffer.from(`${BODY}\n{new_song}\n${'row '.repeat(60_000)}`);
    expect(importTextFile('book.cho', bytes)).toMatchObject({
      songs: [{ body: BODY }],
      errors: [expect.stringContaining('book.cho, line 3: This song is larger than 200 KB')],
    });
  });
});
