import { describe, expect, it } from 'vitest';

import { listBodyLines, parseChart } from '../test/pages';
import { convertDocxToCharts } from './convertDocx';

const COURIER = '<w:rFonts w:ascii="Courier New"/>';
const LYRIC = 'Michael row the boat ashore';
const CHORDS = 'C               G';
const EXPECTED_LINE = '[C]Michael row the [G]boat ashore';

function createRun(text: string, properties = COURIER) {
  const content = text
    .replace(/[^\t\n\f]+/g, '<w:t xml:space="preserve">$&</w:t>')
    .replaceAll('\t', '<w:tab/>')
    .replaceAll('\n', '<w:br/>')
    .replaceAll('\f', '<w:br w:type="page"/>');
  return `<w:r><w:rPr>${properties}</w:rPr>${content}</w:r>`;
}

const createParagraph = (content: string, properties = '') =>
  `<w:p><w:pPr>${properties}</w:pPr>${content}</w:p>`;
const createLines = (...lines: string[]) =>
  lines.map((line) => createParagraph(createRun(line))).join('');

function createTable(...rows: string[][]) {
  const grid = '<w:tblGrid><w:gridCol w:w="2400"/><w:gridCol w:w="2400"/></w:tblGrid>';
  const content = rows.map((cells) => `<w:tr><w:tc>${cells.join('</w:tc><w:tc>')}</w:tc></w:tr>`);
  return `<w:tbl>${grid}${content.join('')}</w:tbl>`;
}

function convertBody(body: string, parts: Record<string, string> = {}) {
  const members: Record<string, string> = {
    ...parts,
    'word/document.xml': `<?xml version="1.0"?><w:document><w:body>${body}</w:body></w:document>`,
  };
  return convertDocxToCharts((path) =>
    Promise.resolve(path in members ? new TextEncoder().encode(members[path]) : null),
  );
}

const convertToLines = async (body: string, parts?: Record<string, string>) =>
  (await convertBody(body, parts)).flatMap(listBodyLines);
const convertToSongs = async (body: string) => (await convertBody(body)).flatMap(parseChart);

describe('paragraphs', () => {
  it('joins the runs of a word and of a chord', async () => {
    const runs = [
      ['C', 'm', '7'],
      ['Mi', 'chael row'],
    ].map((texts) => texts.map((text) => createRun(text)));
    const body = runs.map((line) => createParagraph(line.join(''))).join('');
    expect(await convertToLines(body)).toEqual(['[Cm7]Michael row']);
  });

  it('starts a line at a line break', async () => {
    expect(await convertToLines(createLines(`${CHORDS}\n${LYRIC}`))).toEqual([EXPECTED_LINE]);
  });

  it('measures non-breaking spaces as spaces', async () => {
    const body = createLines(CHORDS.replaceAll(' ', '\u00a0'), LYRIC);
    expect(await convertToLines(body)).toEqual([EXPECTED_LINE]);
  });

  it('decodes entities', async () => {
    expect(await convertToLines(createLines('C', 'Milk &amp; honey &#233;'))).toEqual([
      '[C]Milk & honey é',
    ]);
  });

  it('advances a tab to the default stop', async () => {
    expect(await convertToLines(createLines('\tG', 'Carry me home'))).toEqual(['Carry [G]me home']);
  });

  it("advances a tab to the paragraph's own stop", async () => {
    const chords = createParagraph(
      createRun('C\tG'),
      '<w:tabs><w:tab w:val="left" w:pos="1920"/></w:tabs>',
    );
    expect(await convertToLines(chords + createLines(LYRIC))).toEqual([EXPECTED_LINE]);
  });

  it('leaves out deleted and hidden text', async () => {
    const lyric = createParagraph(
      `<w:del>${createRun('\told ')}</w:del>${createRun('hidden ', '<w:vanish/>')}${createRun(LYRIC)}`,
    );
    expect(await convertToLines(createLines(CHORDS) + lyric)).toEqual([EXPECTED_LINE]);
  });
});

describe('fonts', () => {
  it.each([
    ['Arial', 23],
    ['Times New Roman', 24],
    ['Calibri', 28],
  ])('measures spaces in %s', async (font, spaceCount) => {
    const run = createRun(`C${' '.repeat(spaceCount)}G\n${LYRIC}`, `<w:rFonts w:ascii="${font}"/>`);
    expect(await convertToLines(createParagraph(run))).toEqual([EXPECTED_LINE]);
  });

  it('inherits the font through styles', async () => {
    const styles = `<w:styles>
      <w:style w:styleId="Plain"><w:rPr>${COURIER}</w:rPr></w:style>
      <w:style w:styleId="Song"><w:basedOn w:val="Plain"/></w:style></w:styles>`;
    const body = createParagraph(createRun(`${CHORDS}\n${LYRIC}`, ''), '<w:pStyle w:val="Song"/>');
    expect(await convertToLines(body, { 'word/styles.xml': styles })).toEqual([EXPECTED_LINE]);
  });

  it('finds an unknown font to be monospaced from the font table', async () => {
    const fontTable = '<w:fonts><w:font w:name="Stage"><w:pitch w:val="fixed"/></w:font></w:fonts>';
    const body = createParagraph(createRun(`${CHORDS}\n${LYRIC}`, '<w:rFonts w:ascii="Stage"/>'));
    expect(await convertToLines(body, { 'word/fontTable.xml': fontTable })).toEqual([
      EXPECTED_LINE,
    ]);
  });
});

describe('containers', () => {
  it('reads a text box once, after the lyric that it is beside', async () => {
    const textBox = `<w:txbxContent>${createLines('Sing it slowly')}</w:txbxContent>`;
    const anchor = `<w:r><mc:AlternateContent><mc:Choice>${textBox}</mc:Choice>
      <mc:Fallback>${textBox}</mc:Fallback></mc:AlternateContent></w:r>`;
    const body = createParagraph(anchor + createRun(CHORDS)) + createLines(LYRIC);
    expect(await convertToLines(body)).toEqual([EXPECTED_LINE, 'Sing it slowly']);
  });

  it('aligns a table row of chords with the row of lyrics below', async () => {
    const table = createTable(
      [createLines('C'), createLines('G')],
      [createLines('Michael row the'), createLines('boat ashore')],
    );
    expect(await convertToLines(table + table)).toEqual([EXPECTED_LINE, EXPECTED_LINE]);
  });

  it('reads tall cells one after the other', async () => {
    const table = createTable([
      createLines('Verse 1', CHORDS, LYRIC),
      createLines('Chorus', 'F', 'Hallelujah'),
    ]);
    expect(await convertToLines(table)).toEqual([
      '{comment: Verse 1}',
      EXPECTED_LINE,
      '{comment: Chorus}',
      '[F]Hallelujah',
    ]);
  });
});

describe('songs', () => {
  const VERSE = createLines('', CHORDS, LYRIC, CHORDS, LYRIC, '');
  const EXPECTED_SONGS = [{ title: 'River Road' }, { title: 'Harbour Light' }];
  const createStyledLine = (text: string, styleId: string) =>
    createParagraph(createRun(text), `<w:pStyle w:val="${styleId}"/>`);

  it('splits at headings and skips the table of contents', async () => {
    const songs = EXPECTED_SONGS.map(({ title }) => createStyledLine(title, 'Heading1') + VERSE);
    const body = createStyledLine('River Road\t1', 'TOC1') + songs.join('');
    expect(await convertToSongs(body)).toMatchObject(EXPECTED_SONGS);
  });

  it('splits at a bold line after a page break', async () => {
    const songs = EXPECTED_SONGS.map(
      ({ title }) => createParagraph(createRun(title, '<w:b/>')) + VERSE,
    );
    expect(await convertToSongs(songs.join(createLines('\f')))).toMatchObject(EXPECTED_SONGS);
  });

  it('splits at titles that end in a key', async () => {
    const body =
      createLines('River Road (C)') + VERSE + createLines('Harbour Light (D Capo 2)') + VERSE;
    expect(await convertToSongs(body)).toMatchObject([
      { title: 'River Road', originalKey: 'C' },
      { title: 'Harbour Light', originalKey: 'D' },
    ]);
  });

  it('does not split at headings that name sections', async () => {
    const sections = ['River Road', 'Chorus', 'Slow part'].map(
      (name) => createStyledLine(name, 'Heading1') + VERSE,
    );
    expect(await convertToSongs(sections.join(''))).toMatchObject([{ title: 'River Road' }]);
  });
});
