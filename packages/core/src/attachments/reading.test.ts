import { describe, expect, it } from 'vitest';

import { formatSpread, listSpreads, selectAttachments } from './reading';

describe('selectAttachments', () => {
  const attachments = [
    { id: 'lead', kind: 'pdf' },
    { id: 'photo1', kind: 'image' },
    { id: 'horns', kind: 'pdf' },
    { id: 'photo2', kind: 'image' },
  ] as const;

  it.each([
    ['the chart by default', null, true, []],
    ['the preferred PDF', 'horns', true, ['horns']],
    ['the preferred photo and the later ones', 'photo1', true, ['photo1', 'photo2']],
    ['the chart if the preferred attachment is gone', 'bass', true, []],
    ['the first attachment of a song without a chart', null, false, ['lead']],
  ])('selects %s', (_name, preferredId, hasChart, expectedIds) => {
    const files = selectAttachments(attachments, preferredId, hasChart);

    expect(files.map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('listSpreads', () => {
  const listLabels = (width: number, height: number) =>
    listSpreads(3, { width, height }).map((spread) => formatSpread(spread, 3));

  it('pairs pages from a width of 600 in landscape', () => {
    expect(listLabels(600, 400)).toEqual(['Pages 1–2 of 3', 'Page 3 of 3']);
  });

  it.each([
    [599, 400],
    [820, 1180],
  ])('has single pages at %d by %d', (width, height) => {
    expect(listLabels(width, height)).toEqual(['Page 1 of 3', 'Page 2 of 3', 'Page 3 of 3']);
  });
});
