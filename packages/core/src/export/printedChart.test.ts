import { expect, it } from 'vitest';

import { A4_SIZE } from './pageSize';
import { layOutPrintedChart } from './printedChart';
import { createSong } from './test/documents';

const layOutBody = (body: string) => layOutPrintedChart(createSong({ body }), A4_SIZE, 'paged');

it('sets a short song in one column of large type', () => {
  expect(layOutBody('[G]Down the river\n'.repeat(4))).toMatchObject({
    fontSize: 14,
    columnCount: 1,
  });
});

it('uses two columns and smaller type to save a page', () => {
  const { fontSize, pages } = layOutBody('[G]Down the river\n'.repeat(40));

  expect(fontSize).toBe(12);
  expect(pages.map((columns) => columns.length)).toEqual([2]);
});

it('keeps each line of a song of several pages', () => {
  const { pages } = layOutBody('[G]Down the river\n'.repeat(200));

  expect(pages.flat(2).flatMap((paragraph) => paragraph.rows)).toHaveLength(200);
});

it('aligns the bar lines of a grid', () => {
  const { pages } = layOutBody('{start_of_grid}\n|: G | Cmaj7 |\n| Em | D :| x2\n{end_of_grid}');

  expect(pages.flat(2)[0]?.rows).toMatchObject([
    { text: '|: G    | Cmaj7 |' },
    { text: '| Em    | D    :| x2' },
  ]);
});

it('separates the parts of wrapped tablature', () => {
  const bars = '--0--2--|'.repeat(16);

  const { pages } = layOutBody(`{start_of_tab}\ne|${bars}\nB|${bars}\n{end_of_tab}`);

  expect(pages.flat(2).map((paragraph) => paragraph.rows.length)).toEqual([2, 2]);
});
