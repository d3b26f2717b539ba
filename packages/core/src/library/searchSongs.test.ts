import { describe, expect, it } from 'vitest';

import { extractSearchLyrics } from '../chart';
import { searchSongs } from './searchSongs';
import { normalizeSearchText } from './searchText';

function createSong(title: string, { details = '', body = '', keyName = 'C' } = {}) {
  return {
    title,
    keyName,
    searchTitle: normalizeSearchText(title),
    searchDetails: normalizeSearchText(details),
    searchLyrics: extractSearchLyrics(body),
  };
}

function findTitles(songs: ReturnType<typeof createSong>[], query: string) {
  return searchSongs(songs, query).map(({ song }) => song.title);
}

describe('searchSongs', () => {
  it('finds a lyric across a chord, an accent and an apostrophe', () => {
    const song = createSong('Tin Roof', { body: '[G]Don’t close the ca[C]fé, friend' });

    expect(searchSongs([song], 'dont close the cafe friend')).toEqual([
      { song, isLyricMatch: true },
    ]);
  });

  it.each([1, 2, 3])('returns the best %i matches when limited to that count', (maxCount) => {
    const songs = [
      createSong('Ferry', { body: 'A road by the river' }),
      createSong('Lantern', { body: 'Down the river road' }),
      createSong('River Road'),
    ];

    const titles = searchSongs(songs, 'river road', maxCount).map(({ song }) => song.title);

    expect(titles).toEqual(['River Road', 'Lantern', 'Ferry'].slice(0, maxCount));
  });

  it('ranks titles, then artists and tags, then lyrics', () => {
    const songs = [
      createSong('Ferry', { body: 'Over the river' }),
      createSong('Lantern', { details: 'River Trio' }),
      createSong('Old River'),
      createSong('River Road'),
      createSong('River'),
      createSong('Tin Roof'),
    ];

    expect(findTitles(songs, 'RIVER')).toEqual([
      'River',
      'River Road',
      'Old River',
      'Lantern',
      'Ferry',
    ]);
  });

  it('ranks a lyric phrase above its scattered words', () => {
    const songs = [
      createSong('Scattered', { body: 'Home is down the road' }),
      createSong('Phrase', { body: 'The road\nhome' }),
    ];

    expect(findTitles(songs, 'road home')).toEqual(['Phrase', 'Scattered']);
  });

  it('combines words from different fields', () => {
    const songs = [
      createSong('Ferry', { details: 'hymn', keyName: 'Eb' }),
      createSong('Ferry Two', { details: 'hymn', keyName: 'E' }),
    ];

    expect(findTitles(songs, 'eb hymn ferry')).toEqual(['Ferry']);
  });

  it.each(['F#', 'f♯'])('matches only the sharp key for %s', (query) => {
    const songs = [createSong('Ferry', { keyName: 'F' }), createSong('Lantern', { keyName: 'F#' })];

    expect(findTitles(songs, query)).toEqual(['Lantern']);
  });

  it('matches inside a word of a title but not of a lyric', () => {
    const songs = [createSong('Riverside'), createSong('Ferry', { body: 'Come inside' })];

    expect(findTitles(songs, 'side')).toEqual(['Riverside']);
  });

  it('matches inside lyrics that are written without spaces', () => {
    expect(findTitles([createSong('Moon', { body: '床前明[C]月光' })], '月光')).toEqual(['Moon']);
  });

  it('does not match chords or directives', () => {
    const songs = [createSong('Ferry', { body: '{start_of_chorus}\n[Gsus4]Row' })];

    expect([...findTitles(songs, 'gsus4'), ...findTitles(songs, 'chorus')]).toEqual([]);
  });

  it.each(['', '  ', '(*'])('keeps every song for the query %j', (query) => {
    expect(findTitles([createSong('B'), createSong('A')], query)).toEqual(['B', 'A']);
  });
});
