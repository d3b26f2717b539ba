import { describe, expect, it } from 'vitest';

import { findLyricExcerpt } from './lyricExcerpt';

const LYRICS = 'The lantern is old\nWe carry the light of the old lantern, friend';

describe('findLyricExcerpt', () => {
  it('marks only the phrase, and shortens the text before it', () => {
    expect(findLyricExcerpt(LYRICS, 'the old lant')).toEqual({
      prefix: '…the light of ',
      match: 'the old lantern, ',
      suffix: 'friend',
    });
  });

  it('falls back to the longest word when no line has the phrase', () => {
    expect(findLyricExcerpt(LYRICS, 'old carry')).toMatchObject({ prefix: 'We ', match: 'carry ' });
  });

  it('returns null if no word matches', () => {
    expect(findLyricExcerpt(LYRICS, 'ferry')).toBeNull();
  });
});
