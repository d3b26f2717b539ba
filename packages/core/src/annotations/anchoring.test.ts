import { describe, expect, it } from 'vitest';

import { displaySong } from '../chart';
import { layoutChart, measureText } from '../layout';
import { PHONE, TABLET, WAYFARING_STRANGER } from '../layout/test/fixtures';
import { anchorMark, layoutAnnotations, reattachAnnotations } from './anchoring';
import { getMarkBounds } from './markGeometry';
import { identifyLines, matchAnnotations } from './matching';

const PEN = { id: 'mark', kind: 'pen', stampType: null, color: 'red' };

function createSurface({ body = WAYFARING_STRANGER, preference = {}, ...options } = {}) {
  const song = { body, originalKey: 'Am', notation: 'letter' };
  const { lines } = displaySong(song, preference);
  const layout = layoutChart(lines, { viewport: PHONE, fontSize: 18, ...options });
  return { layout, lines: identifyLines(song) };
}

/** Finds a word from the laid out text alone, without anchors. */
function findWordBox({ pages, fontSize }, word) {
  for (const [pageIndex, { rows }] of pages.entries()) {
    for (const row of rows) {
      const segment = row.segments?.find(({ text }) => text.includes(word));
      if (!segment) continue;
      const prefix = segment.text.slice(0, segment.text.indexOf(word));
      return {
        pageIndex,
        x: row.x + segment.x + measureText(prefix, 'medium') * fontSize,
        y: row.y + row.chordHeight,
        width: measureText(word, 'medium') * fontSize,
        height: row.lyricHeight,
      };
    }
  }
  throw new Error(`The layout does not contain "${word}".`);
}

function circleWord(surface, word) {
  const { x, y, width, height } = findWordBox(surface.layout, word);
  const points = [
    { x, y: y + height / 2 },
    { x: x + width / 2, y },
    { x: x + width, y: y + height / 2 },
    { x: x + width / 2, y: y + height },
  ];
  return anchorMark({ ...PEN, points }, surface);
}

function expectCircleAround(word, annotation, { layout, lines }) {
  const { pageIndex, ...wordBox } = findWordBox(layout, word);
  const { matched } = matchAnnotations([annotation], lines);
  const [mark] = layoutAnnotations(matched, layout, pageIndex);
  const bounds = getMarkBounds(mark, 0);
  for (const [name, expected] of Object.entries(wordBox)) {
    expect(Math.abs(bounds[name] - expected), name).toBeLessThan(1);
  }
}

describe('a circled word', () => {
  it.each([
    ['in the same layout', {}],
    ['after transposing', { preference: { transpose: 1 } }],
    ['with Nashville numbers', { preference: { nashville: true } }],
    ['after rotating', { viewport: { width: 844, height: 300 }, mode: 'fitted' }],
    ['at twice the font size', { fontSize: 36 }],
    ['under lyrics-only', { lyricsOnly: true }],
    ['in columns', { viewport: TABLET, fontSize: 22, mode: 'fitted' }],
    ['under a new verse', { body: `[Am]One more mile\nTo go\n\n${WAYFARING_STRANGER}` }],
    ['after a chord is corrected', { body: WAYFARING_STRANGER.replace('golden ', '[F]golden ') }],
  ])('stays circled %s', (_, change) => {
    const annotation = circleWord(createSurface(), 'before');

    expectCircleAround('before', annotation, createSurface(change));
  });

  it('stays circled when its line no longer wraps', () => {
    const annotation = circleWord(createSurface({ fontSize: 36 }), 'before');

    expectCircleAround('before', annotation, createSurface());
  });
});

describe('anchorMark', () => {
  it('normalizes points on a wrapped row to the unwrapped line', () => {
    const { points } = circleWord(createSurface({ fontSize: 36 }), 'danger');

    expect(points[2].x).toBeCloseTo(1);
    expect(points[3].y).toBeCloseTo(1);
  });

  it('returns null on an empty chart', () => {
    expect(
      anchorMark({ ...PEN, points: [{ x: 1, y: 1 }] }, createSurface({ body: '' })),
    ).toBeNull();
  });
});

describe('layoutAnnotations', () => {
  it('hides a mark on a grid under lyrics-only', () => {
    const surface = createSurface();
    const grid = surface.layout.pages[0].rows.find((row) => row.kind === 'grid');
    const annotation = anchorMark({ ...PEN, points: [{ x: 40, y: grid.y + 10 }] }, surface);

    expect(layoutAnnotations([annotation], surface.layout)).toHaveLength(1);
    expect(layoutAnnotations([annotation], createSurface({ lyricsOnly: true }).layout)).toEqual([]);
  });

  it('keeps a stamp in the margin on the page when the type grows', () => {
    const stamp = { ...PEN, kind: 'stamp', stampType: 'rit', points: [{ x: 350, y: 10 }] };
    const annotation = anchorMark(stamp, createSurface({ body: 'Row on' }));
    const { layout } = createSurface({ body: 'Row on', fontSize: 36 });

    const bounds = getMarkBounds(layoutAnnotations([annotation], layout)[0], 36);

    expect(bounds.x + bounds.width).toBeCloseTo(PHONE.width);
  });
});

describe('reattachAnnotations', () => {
  it('keeps the shape of a mark on a line of another length', () => {
    const orphan = circleWord(createSurface(), 'golden');
    const surface = createSurface({ body: 'So golden' });
    const { x, y, width } = findWordBox(surface.layout, 'golden');

    const [annotation] = reattachAnnotations([orphan], { x: x + width / 2, y }, surface);

    expectCircleAround('golden', annotation, surface);
  });
});
