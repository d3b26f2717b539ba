import { describe, expect, it } from 'vitest';

import { createSortKey, type SongOrder, type SortableSong, sortSongs } from './songOrder';

function sortTitles(fieldsByTitle: Record<string, Partial<SortableSong>>, order: SongOrder) {
  const songs = Object.entries(fieldsByTitle).map(([title, fields]) => ({
    id: title,
    sortTitle: createSortKey(title),
    sortArtist: null,
    createdAt: 0,
    updatedAt: 0,
    ...fields,
  }));
  return sortSongs(songs, order).map(({ id }) => id);
}

describe('sortSongs', () => {
  it('ignores case, accents and punctuation in titles', () => {
    expect(sortTitles({ Ferry: {}, '’Tis Late': {}, été: {} }, 'title')).toEqual([
      'été',
      'Ferry',
      '’Tis Late',
    ]);
  });

  it('orders numbers by value', () => {
    expect(sortTitles({ 'Psalm 100': {}, 'Psalm 23': {} }, 'title')).toEqual([
      'Psalm 23',
      'Psalm 100',
    ]);
  });

  it('puts songs without an artist last', () => {
    const songs = { A: {}, B: { sortArtist: 'zoe' }, C: { sortArtist: 'anna' } };

    expect(sortTitles(songs, 'artist')).toEqual(['C', 'B', 'A']);
  });

  it.each(['createdAt', 'updatedAt'] as const)(
    'puts the latest %s first, then sorts by title',
    (order) => {
      expect(sortTitles({ B: {}, A: {}, C: { [order]: 1 } }, order)).toEqual(['C', 'A', 'B']);
    },
  );
});
