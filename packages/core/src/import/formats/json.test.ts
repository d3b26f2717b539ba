import { describe, expect, it } from 'vitest';

import { readFiles } from '../test/readFiles';

const BAND_HELPER_EXPORT = {
  song: {
    aaaaaa: {
      name: 'River Road',
      key: 'H Moll',
      tempo: '96',
      duration: '0',
      tags: 'tttttt',
      lyrics: '<p><strong>Bm</strong> &nbsp; Em<br />\nDown the road</p>\n<p>Row &amp; row</p>',
    },
    bbbbbb: { name: 'Shenandoah', active: '0' },
  },
  tag: { tttttt: { name: 'folk' } },
  event: { eeeeee: { date_start: '2027-03-06' } },
  set_list_set_name: { nnnnnn: { name: 'Set 2' } },
  set_list_pause_name: [],
  set_list: {
    ssssss: {
      name: 'Saturday market',
      events: 'eeeeee',
      songs: '-,bbbbbb,/,-nnnnnn,aaaaaa,~,bbbbbb',
    },
  },
};

const CONCERT = {
  eventDate: '06-03-2027',
  artist: { name: 'The Lamplighters' },
  venue: { name: 'Town Hall' },
  sets: {
    set: [
      { song: [{ name: 'River Road' }, { name: '' }] },
      {
        encore: 1,
        song: [{ name: 'Shenandoah', cover: { name: 'Traditional' }, info: 'Acoustic' }],
      },
    ],
  },
};

function readJson(value: unknown) {
  return readFiles({ 'export.json': JSON.stringify(value, null, 2) });
}

describe('BandHelper', () => {
  it('converts the HTML and free-text fields of a song', async () => {
    expect((await readJson(BAND_HELPER_EXPORT)).songs[0]).toMatchObject({
      originalKey: 'Bm',
      tempo: 96,
      durationSeconds: null,
      tags: ['folk'],
      body: '[Bm]Down [Em]the road\n\nRow & row',
    });
  });

  it('keeps the order and date of a set list, with its breaks as notes', async () => {
    expect((await readJson(BAND_HELPER_EXPORT)).setlists).toMatchObject([
      {
        name: 'Saturday market',
        date: '2027-03-06',
        entries: [
          { title: 'Shenandoah', note: null },
          { title: 'River Road', note: 'Set 2' },
          { title: 'Shenandoah', note: 'Pause' },
        ],
      },
    ]);
  });

  it('keeps the songs before a cut', async () => {
    const text = JSON.stringify(BAND_HELPER_EXPORT);
    expect(
      await readFiles({ 'export.json': text.slice(0, text.indexOf('Shenan') + 3) }),
    ).toMatchObject({
      titles: ['River Road'],
      errors: expect.arrayContaining([expect.stringContaining('cut short')]),
    });
  });
});

describe('setlist.fm', () => {
  it('names a concert after its artist and venue, and reads its date day first', async () => {
    expect(await readJson(CONCERT)).toMatchObject({
      songs: [{ artist: 'The Lamplighters' }, { artist: 'Traditional' }],
      setlists: [
        {
          name: 'The Lamplighters at Town Hall',
          date: '2027-03-06',
          entries: [{ title: 'River Road' }, { title: 'Shenandoah', note: 'Encore · Acoustic' }],
        },
      ],
    });
  });

  it('shares songs between the concerts of a page', async () => {
    const { songs, setlists } = await readJson({ type: 'setlists', setlist: [CONCERT, CONCERT] });
    expect([songs.length, setlists.length]).toEqual([2, 2]);
  });
});
