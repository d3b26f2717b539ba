import { describe, expect, it } from 'vitest';

import { convertPagesToChart } from './convertPages';
import {
  createItem,
  createPage,
  listBodyLines,
  measureWidth,
  parseChart,
  typesetLines,
} from './test/pages';
import type { PositionedPage } from './types';

const VERSE = [
  'A[G]mazing grace how [C]sweet the [G]sound',
  'That [Em]saved a wretch like [D]me',
  'I [G]once was lost but [C]now am found',
];
const SECOND_VERSE = [
  'Through [G]many dangers [C]toils and snares',
  'I [Em]have already [D]come',
  'And [G]grace will lead me [C]home',
];
const TITLE = createItem('Amazing Grace', 40, 50, 18);

const convertToLines = (...pages: PositionedPage[]) => listBodyLines(convertPagesToChart(pages));
const convertToSongs = (...pages: PositionedPage[]) => parseChart(convertPagesToChart(pages));

describe('chord positions', () => {
  it('puts each chord on its syllable in a proportional font', () => {
    expect(convertToLines(createPage(typesetLines(VERSE)))).toEqual(VERSE);
  });

  it('writes chords over lyrics', () => {
    const chart = convertPagesToChart([createPage(typesetLines(['Till I [G]win my [D]way']))]);
    expect(chart.text).toBe('       G      D\nTill I win my way');
  });

  it('does not depend on the order of the items', () => {
    expect(convertToLines(createPage(typesetLines(VERSE).reverse()))).toEqual(VERSE);
  });

  it('keeps a chord that is past the end of its lyric', () => {
    const page = createPage(typesetLines(['[G]Carry me home']), createItem('D7', 250, 120));
    expect(convertToLines(page)).toEqual(['[G]Carry me home [D7]']);
  });

  it('joins a superscript and a bass note to their chord', () => {
    const suffix = createItem('sus4', 100 + measureWidth('D'), 115, 8);
    const bass = createItem('/F#', suffix.x + suffix.width, 120);
    const page = createPage(typesetLines(['[D]Carry me home']), suffix, bass);
    expect(convertToLines(page)).toEqual(['[Dsus4/F#]Carry me home']);
  });

  it('pairs chords at the end of a page with the lyric on the next', () => {
    const firstPage = createPage(typesetLines(VERSE), createItem('Am', 100, 204));
    const secondPage = createPage(createItem('Was blind but now I see', 100, 120));
    expect(convertToLines(firstPage, secondPage)).toEqual([
      ...VERSE,
      '[Am]Was blind but now I see',
    ]);
  });
});

describe('text', () => {
  it('is empty for a scan', () => {
    expect(convertPagesToChart([createPage()])).toEqual({ title: '', text: '' });
  });

  it.each([
    ['The ﬁre and the ﬂood', 'ligatures'],
    ['The \0re and the \0ood', 'unmapped ligatures'],
  ])('spells out %j (%s)', (text) => {
    expect(convertToLines(createPage(typesetLines([`[G]${text}`])))).toEqual([
      '[G]The fire and the flood',
    ]);
  });

  it('reads overprinted bold type once', () => {
    expect(convertToLines(createPage(typesetLines(VERSE), typesetLines(VERSE, 100.3)))).toEqual(
      VERSE,
    );
  });
});

describe('layout', () => {
  it('reads the left column before the right one', () => {
    const page = createPage(typesetLines(VERSE, 40), typesetLines(SECOND_VERSE, 310));
    expect(convertToLines(page)).toEqual([...VERSE, ...SECOND_VERSE]);
  });

  it('reads a right column of a single line', () => {
    const page = createPage(typesetLines(VERSE, 40), typesetLines(SECOND_VERSE.slice(0, 1), 310));
    expect(convertToLines(page)).toEqual([...VERSE, SECOND_VERSE[0]]);
  });

  it('does not take an equal gap in repeated lyrics for a gutter', () => {
    const page = createPage(
      typesetLines([
        ...VERSE,
        ...SECOND_VERSE,
        '[G]Row the heavy boat ashore',
        '[G]Row the heavy boat ashore',
      ]),
      typesetLines(['[C]hallelujah', '[C]hallelujah'], 245, 288),
    );
    expect(convertToLines(page).at(-1)).toBe('[G]Row the heavy boat ashore [C]hallelujah');
  });

  it('moves a margin label above its section', () => {
    const page = createPage(createItem('Verse 1', 40, 134), typesetLines(VERSE));
    expect(convertToLines(page)).toEqual(['{comment: Verse 1}', ...VERSE]);
  });

  it.each(['Intro', 'Intro (2x)'])('keeps the chords of %s off a remark below them', (label) => {
    const intro = [
      createItem(label, 40, 80),
      createItem('G D', 100, 80),
      createItem('piano only', 100, 94),
    ];
    expect(convertToLines(createPage(intro, typesetLines(VERSE))).slice(1, 3)).toEqual([
      '[G] [D]',
      'piano only',
    ]);
  });

  it('drops a sidebar of diagrams', () => {
    const sidebar = ['G', 'C', 'Em'].flatMap((name, index) => [
      createItem(name, 540 - measureWidth(name) / 2, 120 + 60 * index),
      createItem('x o o', 530, 130 + 60 * index, 6),
    ]);
    expect(convertToLines(createPage(typesetLines(VERSE), sidebar))).toEqual(VERSE);
  });

  it('drops a row of diagrams', () => {
    const names = ['G', 'C', 'Em', 'D'].map((name, index) =>
      createItem(name, 130 + 70 * index - measureWidth(name) / 2, 700),
    );
    expect(convertToLines(createPage(typesetLines(VERSE), names))).toEqual(VERSE);
  });

  it('keeps the evenly spaced chords of an ending', () => {
    const ending = ['G', 'C', 'D'].map((name, index) => createItem(name, 100 + 70 * index, 240));
    expect(convertToLines(createPage(typesetLines(VERSE), ending))).toEqual([
      ...VERSE,
      '[G] [C] [D]',
    ]);
  });

  it('drops running headers, footers and page numbers', () => {
    const pages = [VERSE, SECOND_VERSE].map((lines, index) =>
      createPage(
        TITLE,
        typesetLines(lines),
        createItem('Harbour Folk Club', 40, 800),
        createItem(`Page ${index + 1} of 2`, 280, 825),
      ),
    );
    expect(convertToLines(...pages)).toEqual([...VERSE, ...SECOND_VERSE]);
  });

  it('keeps a repeated copyright footer once', () => {
    const pages = [VERSE, SECOND_VERSE].map((lines) =>
      createPage(typesetLines(lines), createItem('© 1779 Olney Hymns', 40, 810, 8)),
    );
    expect(convertToLines(...pages)).toEqual([
      '{copyright: 1779 Olney Hymns}',
      ...VERSE,
      ...SECOND_VERSE,
    ]);
  });
});

describe('titles', () => {
  it('reads the title, artist, key, tempo and time from the header', () => {
    const header = [
      TITLE,
      createItem('Key of G', 480, 50, 18),
      createItem('John Newton', 40, 68),
      createItem('(80 bpm) 3/4', 480, 68),
    ];
    expect(convertToSongs(createPage(header, typesetLines(VERSE)))).toMatchObject([
      {
        title: 'Amazing Grace',
        artist: 'John Newton',
        originalKey: 'G',
        tempo: 80,
        timeSig: '3/4',
      },
    ]);
  });

  it('takes the key out of the title', () => {
    const page = createPage(createItem('Amazing Grace (Em)', 100, 80), typesetLines(VERSE));
    expect(convertToSongs(page)).toMatchObject([{ title: 'Amazing Grace', originalKey: 'Em' }]);
  });

  it('splits a songbook at its titles, without its cover and contents', () => {
    const songs = convertToSongs(
      createPage(
        createItem('Club Songbook', 100, 200, 30),
        createItem('Psalm 23.........2', 100, 300),
      ),
      createPage(createItem('Psalm 23', 40, 50, 18), typesetLines(VERSE)),
      createPage(createItem('Psalm 100', 40, 50, 18), typesetLines(SECOND_VERSE)),
    );
    expect(songs).toMatchObject([
      { title: 'Psalm 23', body: VERSE.join('\n') },
      { title: 'Psalm 100', body: SECOND_VERSE.join('\n') },
    ]);
  });
});
