import { describe, expect, it } from 'vitest';

import { createLayout, listRows, renderText, WAYFARING_STRANGER } from './test/fixtures';

const listLabels = (layout) => listRows(layout, 'label').map((row) => row.text);

describe('layoutChart', () => {
  it('gives one page as tall as the chart in continuous mode', () => {
    const { pages } = createLayout(WAYFARING_STRANGER);
    const lastBlock = pages[0].blocks.at(-1);

    expect(pages).toHaveLength(1);
    expect(pages[0].height).toBeCloseTo(lastBlock.y + lastBlock.height);
  });

  it.each(['continuous', 'paged', 'fitted'])('gives an empty song one page in %s mode', (mode) => {
    expect(createLayout('', { mode }).pages).toMatchObject([{ rows: [], blocks: [] }]);
  });

  it('accepts a viewport that is not measured yet', () => {
    const layout = createLayout('[G]Row', { viewport: { width: 0, height: 0 }, mode: 'fitted' });
    expect(listRows(layout, 'lyric')).toMatchObject([{ segments: [{ text: 'Row' }] }]);
  });

  it('encloses a chorus and its label in a padded block', () => {
    const [{ blocks, rows }] = createLayout('{soc: Chorus}\n[C]Row on\n{eoc}').pages;
    const [label, lyric] = rows;

    expect(label).toMatchObject({ text: 'CHORUS', x: 16, y: 11 });
    expect(blocks).toEqual([
      { x: 8, y: 0, width: 374, height: lyric.y + lyric.height + 11, radius: 12 },
    ]);
  });
});

describe('lyrics-only', () => {
  it('joins syllables that were parted for chords', () => {
    expect(renderText('[G]Wan - [D]dering    [Em]half-awake', 80, true)).toEqual([
      'Wandering half-awake',
    ]);
  });

  it('shows a chorus reference in full', () => {
    const source = '{soc}\n[C]Row on\n{eoc}\n[G]Second mile\n{chorus}';
    expect(renderText(source, 80, true)).toEqual(['Row on', 'Second mile', 'Row on']);
  });

  it('hides chord-only lines, grids and tablature', () => {
    const source = '[G] - [C] x2\n{sog}\n| G | C |\n{eog}\n{sot}\ne|--0--|\n{eot}';
    expect(createLayout(source, { lyricsOnly: true }).pages[0].rows).toEqual([]);
  });

  it('hides a label that is left without content', () => {
    const layout = createLayout(WAYFARING_STRANGER, { lyricsOnly: true });
    expect(listLabels(layout)).toEqual(['VERSE 1', 'CHORUS', 'VERSE 2', 'CHORUS']);
  });

  it('keeps a label that only cues a repeat', () => {
    const layout = createLayout('[G]Row on\n\n{comment: Bridge}', { lyricsOnly: true });
    expect(listLabels(layout)).toEqual(['BRIDGE']);
  });
});
