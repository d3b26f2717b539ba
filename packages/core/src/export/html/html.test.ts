import { expect, it } from 'vitest';

import { A4_SIZE, getPageSize } from '../pageSize';
import { createDocument, UNSAFE_TITLE } from '../test/documents';
import { createChartHtml } from './chartHtml';
import { createStageListHtml } from './stageListHtml';

const listChords = (html: string) =>
  [...html.matchAll(/<bdi>(.*?)<\/bdi>/g)].map(([, chord]) => chord);

it('prints the shapes of the chosen key and capo', () => {
  const html = createChartHtml(
    createDocument({ keyOverride: 'Bb', preference: { capo: 1 } }),
    A4_SIZE,
  );

  expect(html).toContain('Key: Bb | Capo 1 – play in A | Tempo: 96 bpm | Time: 3/4');
  expect(listChords(html)).toEqual(['A', 'D', 'E', 'F#m', 'E/G#']);
});

it('prints the credits', () => {
  expect(createChartHtml(createDocument({}), A4_SIZE)).toMatch(
    /© 2026 Harbor Songs.*CCLI Song # 1234567/,
  );
});

it('prints no chords, grids or capo under lyrics-only', () => {
  const html = createChartHtml(
    createDocument({ lyricsOnly: true, preference: { capo: 2 } }),
    A4_SIZE,
  );

  expect(html).toContain('Blå sjö och gröna ängar där vi går på vägen hem');
  expect(html).not.toMatch(/<bdi>|row grid|Capo/);
});

it('sets a Hebrew line from right to left', () => {
  expect(createChartHtml(createDocument({ body: '[G]הנה מה [C]טוב' }), A4_SIZE)).toContain(
    'class="row lyric" dir="rtl"',
  );
});

it.each([createChartHtml, createStageListHtml])('escapes all text in %o', (createHtml) => {
  const body = '{c: <script>}\n[<script>]a <script> & b';
  const document = createDocument({
    title: UNSAFE_TITLE,
    artist: UNSAFE_TITLE,
    note: UNSAFE_TITLE,
    body,
  });

  const html = createHtml(document, A4_SIZE);

  expect(html).toContain('&lt;script&gt;alert(&quot;1&quot;)&lt;/script&gt; &amp; {key: C}    <');
  expect(html).not.toContain('<script');
});

it('lists titles, cues and set keys on the stage list', () => {
  const document = createDocument(
    {},
    { title: 'River Road', keyOverride: 'Bb', preference: { capo: 3 }, note: 'count in' },
  );

  expect(createStageListHtml(document, A4_SIZE)).toMatch(
    />2<.*River Road.*Capo 3 · 96 bpm · count in.*>Bb</,
  );
});

it.each([
  ['US', '612pt 792pt'],
  ['SE', '595pt 842pt'],
  [null, '595pt 842pt'],
])('uses the paper of region %s', (regionCode, expectedSize) => {
  expect(createChartHtml(createDocument({}), getPageSize(regionCode))).toContain(
    `size: ${expectedSize}`,
  );
});
