import { describe, expect, it } from 'vitest';

import { createLayout, listRows, TABLET, WAYFARING_STRANGER } from './test/fixtures';

function createVerses(lineCounts, line = '[G]Row on') {
  return lineCounts
    .map((lineCount, index) => `{sov: Verse ${index + 1}}\n${`${line}\n`.repeat(lineCount)}{eov}`)
    .join('\n');
}

function countLyricRowsPerPage(source) {
  const { pages } = createLayout(source, { mode: 'paged' });
  return pages.map((page) => page.rows.filter((row) => row.kind === 'lyric').length);
}

// A phone page holds 11 lines under one label, or 10 under two.
describe('paged mode', () => {
  it('breaks between sections', () => {
    expect(countLyricRowsPerPage(createVerses([7, 7]))).toEqual([7, 7]);
  });

  it('breaks inside a section where that saves a page', () => {
    expect(countLyricRowsPerPage(createVerses([6, 6, 6]))).toEqual([10, 8]);
  });

  it('fills a page with the start of a section that is taller than a page', () => {
    expect(countLyricRowsPerPage(createVerses([1, 21]))).toEqual([10, 11, 1]);
  });

  it('does not leave a short section alone on a page', () => {
    expect(countLyricRowsPerPage(createVerses([1, 11]))).toEqual([10, 2]);
  });

  it('moves a label to the page of its first line', () => {
    const viewport = { width: 390, height: 710 };
    const { pages } = createLayout(createVerses([11, 11]), { viewport, mode: 'paged' });
    expect(pages[1].rows[0]).toMatchObject({ text: 'VERSE 2', y: 0 });
  });

  it('keeps the rows of a wrapped line on one page', () => {
    const source = createVerses([7], '[G]I know dark clouds will gather [C]round me');
    expect(countLyricRowsPerPage(source)).toEqual([10, 4]);
  });

  it('gives a split chorus a block on each page', () => {
    const { pages } = createLayout(`{soc}\n${'[G]Row on\n'.repeat(15)}{eoc}`, { mode: 'paged' });
    expect(pages.map((page) => page.blocks)).toMatchObject([[{ y: 0 }], [{ y: 0 }]]);
  });

  it('fits a song on one tablet page in two columns', () => {
    const layout = createLayout(WAYFARING_STRANGER, { viewport: TABLET, mode: 'paged' });

    expect(layout.pages).toHaveLength(1);
    expect(listRows(layout, 'label').map((row) => row.x)).toEqual([32, 32, 32, 610, 610]);
  });

  it('uses no columns that would make most lines wrap', () => {
    const source = createVerses(
      [20],
      'Carry the lantern down the gravel lane and over the water to me',
    );
    expect(createLayout(source, { viewport: TABLET, mode: 'paged' }).columnCount).toBe(1);
  });
});

describe('fitted mode', () => {
  it('chooses the largest font size that keeps the page count', () => {
    const source = createVerses([8]);
    const { fontSize, pages } = createLayout(source, { mode: 'fitted' });

    expect(pages).toHaveLength(1);
    expect(createLayout(source, { mode: 'paged', fontSize: fontSize + 1 }).pages).toHaveLength(2);
  });

  it('never goes below the given font size', () => {
    expect(createLayout(createVerses([11]), { mode: 'fitted', fontSize: 22.4 }).fontSize).toBe(
      22.4,
    );
  });

  it('at most doubles the font size', () => {
    expect(createLayout('[G]Row on', { mode: 'fitted' }).fontSize).toBe(44);
  });

  it('stops growing before most lines wrap', () => {
    const layout = createLayout(createVerses([3], 'Carry the lantern home'), { mode: 'fitted' });

    expect(layout.fontSize).toBeGreaterThan(22);
    expect(listRows(layout, 'lyric')).toHaveLength(3);
  });

  it('stops growing before a section has to be split', () => {
    const { pages } = createLayout(createVerses([9, 4]), { mode: 'fitted' });
    expect(pages[1].rows[0]).toMatchObject({ text: 'VERSE 2' });
  });
});
