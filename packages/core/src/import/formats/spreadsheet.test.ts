import { describe, expect, it } from 'vitest';

import { readFiles } from '../test/readFiles';

const CSV = 'Title,Artist,Key,BPM,Length\nRiver Road,Traditional,G,96,3:20\nCafé Lantern,,Bb,,';
const LIBRARY_SONG = {
  id: 'stored',
  title: 'River Road',
  artist: 'The Lamplighters',
  originalKey: 'G',
  transpose: null,
};
const HELPER_HEADER = 'Name,GenreName,ArtistName,Key,Notes,Lyrics,Tempo,SongLength,Other';
const HELPER_CATALOG = `${HELPER_HEADER}\r\nCaf&#233; Lantern,Jazz,,RÉm,,[Dm]Light the lantern  [A7]Low,120,2:45,`;

async function readEntries(csv: string) {
  return (await readFiles({ 'gig.csv': csv }, { librarySongs: [LIBRARY_SONG] })).setlists[0]
    ?.entries;
}

describe('a spreadsheet', () => {
  it('keeps control characters out of a title', async () => {
    const { titles } = await readFiles({ 'gig.csv': CSV.replace('River Road', 'River Road\0') });
    expect(titles[0]).toBe('River Road');
  });

  it.each([
    ['commas', CSV],
    ['semicolons', `sep=;\n${CSV.replaceAll(',', ';')}`],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['spaces after commas', CSV.replaceAll(',', ', ')],
    ['CR line endings', CSV.replaceAll('\n', '\r')],
    ['a title row and empty rows', `Songs,,,,\n,,,,\n${CSV}\n,,,,\n`],
    ['other headings', CSV.replace(/.*/, 'SONG NAME,performer,Tonart,Tempo (bpm),Time')],
    ['a rule between two rows', CSV.replace('\nCafé', '\n-----,,,,\nCafé')],
    ['a code fence', ['```csv', CSV, '```'].join('\n')],
    ['a repeated header', `${CSV}\nTitle,Artist,Key,BPM,Length`],
  ])('with %s becomes a setlist of new songs', async (_variant, csv) => {
    expect(await readFiles({ 'Saturday market.csv': csv })).toMatchObject({
      songs: [
        {
          title: 'River Road',
          artist: 'Traditional',
          originalKey: 'G',
          tempo: 96,
          durationSeconds: 200,
        },
        { title: 'Café Lantern', artist: null, originalKey: 'Bb', body: '' },
      ],
      setlists: [
        { name: 'Saturday market', entries: [{ songId: 'song-1' }, { songId: 'song-2' }] },
      ],
      errors: [],
    });
  });

  it('is recognized without its extension', async () => {
    expect((await readFiles({ 'gig.txt': CSV })).setlists).toHaveLength(1);
  });

  it('matches library songs by title and artist, in the key of the row', async () => {
    const entries = await readEntries(
      'Title,Artist,Key\nriver road!,Lamplighters,A\nRiver Road,,G\nRiver Road,Other Band,',
    );
    expect(entries).toMatchObject([
      { songId: 'stored', keyOverride: 'A' },
      { songId: 'stored', keyOverride: null },
      { songId: 'song-1' },
    ]);
  });

  it('creates a repeated song once', async () => {
    expect(await readEntries('Song\nShenandoah\nShenandoah')).toMatchObject([
      { songId: 'song-1' },
      { songId: 'song-1' },
    ]);
  });

  it('orders rows by their position', async () => {
    expect(await readEntries('#,Title\n10,Last\n9,First')).toMatchObject([
      { title: 'First' },
      { title: 'Last' },
    ]);
  });

  it('keeps the order of sets that each count from 1, and notes where they start', async () => {
    expect(await readEntries('Set,#,Title\n1,1,One\n1,2,Two\n2,1,Three')).toMatchObject([
      { title: 'One', note: 'Set 1' },
      { title: 'Two', note: null },
      { title: 'Three', note: 'Set 2' },
    ]);
  });

  it('makes a setlist of each name in a setlist column', async () => {
    const { setlists } = await readFiles({
      'a.csv': 'Setlist,Title\nFriday,One\n,Two\nSunday,One',
    });
    expect(setlists.map(({ name, entries }) => [name, entries.length])).toEqual([
      ['Friday', 2],
      ['Sunday', 1],
    ]);
  });

  it.each(['2027-03-26', '26.03.2027', '3/26/27', 'March 26th, 2027', '26-Mar-27'])(
    'reads the date %s',
    async (date) => {
      const { setlists } = await readFiles({ 'a.csv': `Title,Date\nOne,"${date}"` });
      expect(setlists[0]?.date).toBe('2027-03-26');
    },
  );

  it("ignores case and punctuation in a setlist's name", async () => {
    expect(await readEntries('Setlist,Title\nFriday,One\nFRIDAY.,Two')).toHaveLength(2);
  });

  it('makes one setlist of songs that each have their own date', async () => {
    expect(await readEntries('Title,Date\nOne,2027-01-01\nTwo,2027-02-02')).toHaveLength(2);
  });

  it('does not guess an ambiguous date', async () => {
    expect(await readFiles({ 'a.csv': 'Title,Date\nOne,01/02/2027' })).toMatchObject({
      setlists: [{ date: null }],
      errors: [expect.stringContaining('"01/02/2027" is unclear')],
    });
  });

  it('keeps the rows after an unmatched quotation mark', async () => {
    expect(await readFiles({ 'a.csv': 'Title,Key\n"One,G\n"Two, Three",D' })).toMatchObject({
      titles: ['One', 'Two, Three'],
      errors: [expect.stringContaining('a.csv, line 2')],
    });
  });

  it('needs a title column', async () => {
    const { errors } = await readFiles({ 'a.csv': 'Fee,Venue\n100,Town hall' });
    expect(errors).toEqual([expect.stringContaining('no title column')]);
  });
});

describe('Setlist Helper', () => {
  it('restores the entities and line breaks of a catalog', async () => {
    expect(
      await readFiles({ 'a.csv': Buffer.from(`\ufeff${HELPER_CATALOG}`, 'utf16le') }),
    ).toMatchObject({
      songs: [
        {
          title: 'Café Lantern',
          originalKey: 'Dm',
          tags: ['Jazz'],
          body: '[Dm]Light the lantern\n[A7]Low',
        },
      ],
      setlists: [],
    });
  });

  it('links a setlist to a catalog that was chosen after it', async () => {
    const setlist = `SequenceNumber,${HELPER_HEADER}\r\n1,Caf&#233; Lantern,Jazz,,Em,,,120,2:45,`;
    expect(await readFiles({ 'gig.csv': setlist, 'catalog.csv': HELPER_CATALOG })).toMatchObject({
      songs: [{ id: 'song-1', originalKey: 'Dm' }],
      setlists: [{ entries: [{ songId: 'song-1', keyOverride: 'Em' }] }],
    });
  });
});

describe('a catalog chart with a capo', () => {
  it.each(['G', 'A'])('sounds in A with G shapes, capo 2 and the key %s', async (key) => {
    const csv = `Title,Key,Chart\nRiver Road,${key},"{capo: 2}\n[G]Row [C]on [D]home"`;
    expect((await readFiles({ 'songs.csv': csv })).songs).toMatchObject([{ originalKey: 'A' }]);
  });
});
