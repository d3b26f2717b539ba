import { describe, expect, it } from 'vitest';

import { parseSong, parseSongs } from './parseSongs';

const VERSE = 'G        C\nDown the river road';

describe('parseSong', () => {
  it('ignores a code fence around a chart', () => {
    const text = 'River Road\n\nG        C\nRow the boat home';
    expect(parseSong(['```text', text, '```'].join('\n'))).toEqual(parseSong(text));
  });

  it('moves metadata to fields, and leaves credits in the body', () => {
    const header = '{t: River Road}\n{st: The Oars}\n{key: G}\n{tempo: 96 bpm}\n{time: 6/8}';
    expect(parseSong(`${header}\n{duration: 3:05}\n{tag: folk, slow}\n{ccli: 22}\n[G]Row`)).toEqual(
      {
        title: 'River Road',
        artist: 'The Oars',
        body: '{ccli: 22}\n[G]Row',
        originalKey: 'G',
        notation: 'letter',
        tempo: 96,
        timeSig: '6/8',
        durationSeconds: 185,
        tags: ['folk', 'slow'],
        transpose: 0,
        capo: null,
      },
    );
  });

  it.each([
    'River Road by The Oars',
    'River Road - The Oars',
    'The Oars - River Road',
    'River Road Chords\nby The Oars',
    'River Road\nThe Oars\nKey: G',
    'ARTIST: The Oars\nSong: River Road',
    '{title: River Road}\n{artist: Words by: The Oars}\n{artist: Music by: The Oars}',
  ])('reads title and artist from "%s"', (header) => {
    expect(parseSong(`${header}\n\n${VERSE}`)).toMatchObject({
      title: 'River Road',
      artist: 'The Oars',
      body: '[G]Down the [C]river road',
    });
  });

  it('keeps "by" inside a title', () => {
    expect(parseSong(`Down by the Riverside\n\n${VERSE}`).title).toBe('Down by the Riverside');
  });

  it('does not take the first lyric for a title', () => {
    const text = 'A lantern on the water\n2. Down the gravel lane';
    expect(parseSong(text)).toMatchObject({ title: '', body: text });
  });

  it.each(['{key: G}\n{capo: 2}', '{key: A}\n{capo: 2}', 'Capo on 2nd fret', 'Key: A  Capo: II'])(
    'stores the sounding key of G shapes under "%s"',
    (header) => {
      expect(parseSong(`${header}\n[G]Orchard [C]light`)).toMatchObject({
        originalKey: 'A',
        body: '{capo: 2}\n[G]Orchard [C]light',
      });
    },
  );

  it("makes OnSong's capo a preference, since its chords sound as written", () => {
    expect(parseSong('Key: [G]\nCapo: 2\n\n[G]Row')).toMatchObject({
      originalKey: 'G',
      capo: 2,
      body: '[G]Row',
    });
  });

  it('makes only a transposition in the header a preference', () => {
    expect(parseSong('{transpose: -2}\n[G]Row\n{transpose: 1}\n[G]on')).toMatchObject({
      transpose: -2,
      body: '[G]Row\n{transpose: 1}\n[G]on',
    });
  });

  it("reads Planning Center's notes and key changes", () => {
    expect(parseSong('{Drums in}\nG\nRow\nTRANSPOSE KEY +2\nG\non').body).toBe(
      '{comment: Drums in}\n[G]Row\n{transpose: +2}\n[G]on',
    );
  });

  it('ignores spaces at the end of lines', () => {
    expect(parseSong('{soc} \n[G]Row  \n \n[C]on').body).toBe('{soc}\n[G]Row\n\n[C]on');
  });

  it('keeps a song whose tempo is out of range', () => {
    expect(parseSong('{tempo: 900}\n[G]Row').tempo).toBeNull();
  });

  it('shortens a title that is too long', () => {
    expect(parseSong(`{title: ${'a'.repeat(300)}}\n[G]Row`).title).toHaveLength(200);
  });

  it('refuses a body over the limit in UTF-8', () => {
    expect(() => parseSong('é'.repeat(110_000))).toThrow('larger than 200 KB');
  });
});

describe('parseSongs', () => {
  it('splits at {new_song}', () => {
    const songs = parseSongs('{ns}\n{title: One}\n[G]Row\n{new_song}\n{title: Two}\n[C]on');
    expect(songs.map((song) => song.title)).toEqual(['One', 'Two']);
  });

  it('counts overrides from the start of the whole text', () => {
    const songs = parseSongs('Row\n{ns}\nG softly\nOn', { overrides: { 2: 'chords' } });
    expect(songs[1]?.body).toBe('[G]On[*softly]');
  });
});

describe('key and capo', () => {
  it.each([
    'Capotraste na 2ª casa',
    'Kapodaster 2. Bund',
    'Capotasto 2',
    '{subtitle: Capo 2}',
    'Tuning: E A D G B EKey: ACapo: 2nd fret',
    'Intro: G C\nKey: A\nCapo 2',
  ])('reads %j as G shapes that sound in A', (header) => {
    expect(parseSong(`${header}\n\n${VERSE}`)).toMatchObject({
      originalKey: 'A',
      body: expect.stringContaining('{capo: 2}'),
    });
  });

  it('does not read a negative capo as a fret', () => {
    expect(parseSong(`Capo: -2\n\n${VERSE}`).originalKey).toBe('G');
  });

  it.each([
    ['after an intro', '[C] [G]\n{key: G}\n[C]Row', '[C] [G]\n[C]Row'],
    ['at the end', '[C]Row [F]on\n{key: G}', '[C]Row [F]on'],
  ])("takes a {key} %s as the song's key", (_position, source, body) => {
    expect(parseSong(source)).toMatchObject({ originalKey: 'G', body });
  });

  it('keeps a {key} that the earlier chords contradict as a key change', () => {
    const body = '[C]Row [F]on [G]and [C]on\n{key: D}\n[D]Row';
    expect(parseSong(body)).toMatchObject({ originalKey: 'C', body });
  });
});

describe('rows of bracketed chords', () => {
  it('merges them onto the lyrics below', () => {
    expect(parseSong('[G] [C]\nRow on\n[D]\nHome').body).toBe('[G]Row [C]on\n[D]Home');
  });

  it('leaves them in a song with inline chords', () => {
    const body = '[G] [C]\nRow on\n[D]\nHome\n[G]Again';
    expect(parseSong(body).body).toBe(body);
  });
});
