import { describe, expect, it } from 'vitest';

import { normalizeSearchText } from './searchText';

describe('normalizeSearchText', () => {
  it.each([
    ['case', 'River ROAD', 'river road'],
    ['accents', 'Café žluťoučký', 'cafe zlutoucky'],
    ['letters without a decomposition', 'Straße Sjø', 'strasse sjo'],
    ['apostrophes', "Don’t won't", 'dont wont'],
    ['punctuation', ' Row, row (again)! ', 'row row again'],
  ])('ignores %s', (_difference, text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });

  it('keeps letters of other scripts', () => {
    expect(normalizeSearchText('Песня אור')).toBe('песня אור');
  });
});
