import { describe, expect, it } from 'vitest';

import { UniqueTitles } from './uniqueTitles';

describe('UniqueTitles', () => {
  it('numbers duplicates from 2, ignoring case, and skips numbers in use', () => {
    const titles = new UniqueTitles(['river road', 'River Road (3)']);
    expect(['River Road', 'River Road'].map((title) => titles.reserveTitle(title))).toEqual([
      'River Road (2)',
      'River Road (4)',
    ]);
  });

  it('shortens a title to make room for its number', () => {
    const title = 'a'.repeat(200);
    expect(new UniqueTitles([title]).reserveTitle(title)).toBe(`${'a'.repeat(196)} (2)`);
  });
});
