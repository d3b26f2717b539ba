import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createLayout } from './test/fixtures';
import { listContentViolations, listGeometryViolations } from './test/layoutViolations';

const joinParts = (part, maxLength, separator = '') =>
  fc.array(part, { maxLength, size: 'max' }).map((parts) => parts.join(separator));

const chord = fc.constantFrom('G', 'Am', 'F#m7b5', 'Bbmaj7/D', 'N.C.');
const word = fc.oneof(
  fc.stringMatching(/^[A-Za-z]{1,9} {0,2}$/),
  fc.constantFrom(' ', ' - ', 'x2', 'אור ', '山高水長，', 'e\u0301te\u0301 ', '🎸', 'O'.repeat(60)),
  fc.string({ unit: 'grapheme', maxLength: 4 }),
);
const bracket = fc.oneof(chord, fc.constant('*hold this one until the singer comes back in'));
const lyricLine = joinParts(
  fc.oneof(
    word,
    word,
    bracket.map((text) => `[${text}]`),
  ),
  16,
);
const gridLine = joinParts(
  fc.oneof(chord, fc.constantFrom('|', '|:', ':|', '|1', '.', '%')),
  24,
  ' ',
);
const tabLine = joinParts(fc.constantFrom('----', '12', '3h5', '|'), 50);
const block = fc.oneof(
  joinParts(lyricLine, 6, '\n'),
  fc.constantFrom('', '{soc}', '{eoc}', '{chorus}'),
  joinParts(word, 8).map((text) => `{comment: ${text}}`),
  joinParts(word, 4).map((text) => `{start_of_verse: ${text}}`),
  joinParts(gridLine, 3, '\n').map((text) => `{sog}\n${text}\n{eog}`),
  joinParts(tabLine, 6, '\n').map((text) => `{sot}\n${text}\n{eot}`),
);
const layoutOptions = fc.record({
  viewport: fc.record({
    width: fc.integer({ min: 320, max: 1400 }),
    height: fc.integer({ min: 220, max: 1200 }),
  }),
  fontSize: fc.integer({ min: 14, max: 44 }),
  mode: fc.constantFrom('continuous', 'paged', 'fitted'),
  lyricsOnly: fc.boolean(),
});

function checkProperty(assertLayout) {
  const property = fc.property(joinParts(block, 12, '\n'), layoutOptions, assertLayout);
  return fc.assert(property, { seed: 20270109, numRuns: 300 });
}

describe('any layout', { timeout: 60_000 }, () => {
  it('shows the text of each line exactly once', async () => {
    await checkProperty((source, options) => {
      expect(listContentViolations(createLayout(source, options), options.lyricsOnly)).toEqual([]);
    });
  });

  it('has nothing overlapping or outside the viewport', async () => {
    await checkProperty((source, options) => {
      expect(listGeometryViolations(createLayout(source, options))).toEqual([]);
    });
  });

  it('ends a page on a label only if its column holds nothing else', async () => {
    await checkProperty((source, options) => {
      const pages = createLayout(source, { ...options, mode: 'paged' }).pages.slice(0, -1);
      for (const { rows } of pages.filter((page) => page.rows.at(-1).kind === 'label')) {
        const lastColumn = rows.filter((row) => row.x >= rows.at(-1).x);
        expect(lastColumn.filter((row) => row.kind !== 'label')).toEqual([]);
      }
    });
  });

  it('gains neither pages nor smaller type from fitting', async () => {
    await checkProperty((source, options) => {
      const fitted = createLayout(source, { ...options, mode: 'fitted' });
      const paged = createLayout(source, { ...options, mode: 'paged' });
      expect(fitted.pages.length).toBeLessThanOrEqual(paged.pages.length);
      expect(fitted.fontSize).toBeGreaterThanOrEqual(options.fontSize);
    });
  });
});
