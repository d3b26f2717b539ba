import { describe, expect, it, vi } from 'vitest';

import { MAX_ATTACHMENT_BYTES } from '../library/limits';
import { importFiles, type ImportProgress } from './importFiles';
import type { ImportFile } from './importResult';
import { CHART, createLargeBackup, createZip, PDF_CONTENT } from './test/backups';
import { readFiles } from './test/readFiles';

const ACCENTED_BODY = '[G]Blå sjö och gröna [C]ängar där vi går på [D]vägen hem';

async function readBatch(file: ImportFile) {
  const writeBatch = vi.fn();
  const platform = { openSqlite: vi.fn(), readPdfPages: vi.fn(), yieldToEventLoop: vi.fn() };
  await importFiles([file], { ...platform, librarySongs: [], createId: () => 'id', writeBatch });
  return writeBatch.mock.calls[0]?.[0];
}

describe('chart files', () => {
  it('decodes HTML entities before measuring columns', async () => {
    const { songs } = await readFiles({ 'a.txt': 'G&nbsp;&nbsp;&nbsp;C\nI&#39;m home' });
    expect(songs[0]?.body).toBe("[G]I'm [C]home");
  });

  it.each([
    ['UTF-8', Buffer.from(ACCENTED_BODY)],
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${ACCENTED_BODY}`)],
    ['UTF-16LE', Buffer.from(`\ufeff${ACCENTED_BODY}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${ACCENTED_BODY}`, 'utf16le').swap16()],
    ['Windows-1252', Buffer.from(ACCENTED_BODY, 'latin1')],
    ['text with a stray NUL', Buffer.from(`${ACCENTED_BODY}\0\n`)],
  ])('keeps the accented letters of %s', async (_encoding, bytes) => {
    expect((await readFiles({ 'song.cho': bytes })).songs).toMatchObject([{ body: ACCENTED_BODY }]);
  });

  it('names an untitled song after its file', async () => {
    const { titles } = await readFiles({ ['blå-sjö.cho'.normalize('NFD')]: CHART });
    expect(titles).toEqual(['Blå sjö']);
  });

  it.each(['song', 'song.csv', 'song.pdf', 'song.sbp'])('reads a chart named %s', async (name) => {
    expect((await readFiles({ [name]: CHART })).songs).toMatchObject([{ body: CHART }]);
  });

  it('keeps the other songs of a file when one is too large', async () => {
    const text = `${CHART}\n{new_song}\n${'row '.repeat(60_000)}`;
    expect(await readFiles({ 'book.cho': text })).toMatchObject({
      songs: [{ body: CHART }],
      errors: [expect.stringContaining('book.cho, line 4: This song is larger than 200 KB')],
    });
  });
});

describe('documents', () => {
  it('converts the text of a PDF and attaches the original', async () => {
    const words = [
      { text: 'G', x: 50, y: 100, width: 8, height: 12 },
      { text: 'C', x: 90, y: 100, width: 8, height: 12 },
      { text: 'River', x: 50, y: 114, width: 35, height: 12 },
      { text: 'road', x: 90, y: 114, width: 28, height: 12 },
    ];
    const readPdfPages = async () => [{ width: 600, height: 800, words }];
    expect(await readFiles({ 'river.pdf': PDF_CONTENT }, { readPdfPages })).toMatchObject({
      songs: [{ id: 'song-1', body: '[G]River [C]road' }],
      attachments: [{ songId: 'song-1', kind: 'pdf', fileName: 'river.pdf' }],
    });
  });

  it.each([
    ['pdf', 'River Road.pdf', Buffer.from(PDF_CONTENT)],
    ['image', 'River Road.jpg', Buffer.from('ffd8ffe000104a464946', 'hex')],
  ])('makes an empty song of a scanned %s', async (kind, fileName, bytes) => {
    expect(await readFiles({ [fileName]: bytes })).toMatchObject({
      songs: [{ title: 'River Road', body: '' }],
      attachments: [{ kind, fileName }],
    });
  });

  it('converts a HEIC photo to JPEG', async () => {
    const convertToJpeg = async () => Uint8Array.of(0xff, 0xd8, 0xff);
    const readBytes = async () => Buffer.from('\0\0\0 ftypheic');
    const batch = await readBatch({ name: 'a.HEIC', sizeBytes: 12, readBytes, convertToJpeg });
    expect(batch.attachments).toMatchObject([{ fileName: 'a.jpg', bytes: await convertToJpeg() }]);
  });

  it('reports a PDF that does not open', async () => {
    const readPdfPages = () => Promise.reject({ reason: 'password' });
    expect(await readFiles({ 'a.pdf': PDF_CONTENT }, { readPdfPages })).toMatchObject({
      songs: [],
      errors: [expect.stringContaining('has a password')],
    });
  });

  it('attaches a PDF although the reader fails to load', async () => {
    const readPdfPages = () => Promise.reject(new Error('Failed to fetch'));
    expect(await readFiles({ 'a.pdf': PDF_CONTENT }, { readPdfPages })).toMatchObject({
      attachments: [{ fileName: 'a.pdf' }],
      errors: [expect.stringContaining('Convert to chart')],
    });
  });

  it('reports a Word file that has lost its text as one failure', async () => {
    const docx = await createZip({ '[Content_Types].xml': '<a/>', 'word/styles.xml': '<a/>' });
    const { errors } = await readFiles({ 'a.docx': docx });
    expect(errors).toEqual([expect.stringContaining('a.docx: This document is damaged')]);
  });

  it('reads a Word file', async () => {
    const paragraph = '<w:p><w:r><w:t>[G]Down the river [C]road</w:t></w:r></w:p>';
    const docx = await createZip({
      'word/document.xml': `<w:document><w:body>${paragraph}</w:body></w:document>`,
    });
    const { songs } = await readFiles({ 'river.docx': docx });
    expect(songs).toMatchObject([{ title: 'River', body: '[G]Down the river [C]road' }]);
  });
});

describe('files that are not read', () => {
  it.each([
    ['set.archive', 'bplist00\xd4\x01', 'import the .backup file'],
    ['library.msb', 'I\x96\x02\xd7\0\0\0\x06', 'MobileSheets'],
    ['song.doc', '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1', 'Save it as .docx'],
    ['song.txt', '{\\rtf1 Row}', 'RTF'],
    ['track.mp3', 'ID3\x04\0\0', 'audio'],
    ['track.m4a', '\0\0\0 ftypM4A ', 'audio'],
    ['song', '<?xml version="1.0"?><song/>', 'XML'],
    ['setup.exe', 'MZ\x90\0\x03\0\0\0\x04\0\0\0\x01\x02', 'This kind of file'],
    ['package.json', '{"name": "x"}', 'no songs or setlists'],
    ['song.txt', '', 'This file is empty'],
  ])('explains %s', async (name, content, expectedMessage) => {
    expect(await readFiles({ [name]: Buffer.from(content, 'latin1') })).toMatchObject({
      songs: [],
      errors: [expect.stringContaining(expectedMessage)],
    });
  });

  it('refuses text of more than 500,000 lines', async () => {
    const { errors } = await readFiles({ 'a.txt': '\n'.repeat(500_001) });
    expect(errors).toEqual([expect.stringContaining('more than 500,000 lines')]);
  });

  it('asks for a workbook as CSV', async () => {
    const { errors } = await readFiles({
      'gig.xlsx': await createZip({ 'xl/workbook.xml': '<a/>' }),
    });
    expect(errors).toEqual([expect.stringContaining('Save this one as CSV')]);
  });

  it('refuses a file over 500 MB without reading it', async () => {
    const readBytes = vi.fn();
    const batch = await readBatch({ name: 'a.zip', sizeBytes: 600 * 1024 * 1024, readBytes });
    expect(readBytes).not.toHaveBeenCalled();
    expect(batch.failures).toEqual([
      { sourceName: 'a.zip', message: 'This file is 600 MB and the limit is 500 MB.' },
    ]);
  });
});

describe('progress', () => {
  it('knows the totals of a backup before its first song, and ends complete', async () => {
    const reports: ImportProgress[] = [];
    await readFiles(
      { 'a.sbpbackup': await createLargeBackup(50) },
      { onProgress: (progress) => reports.push(progress) },
    );

    const totalCounts = { songs: 50, setlists: 2, attachments: 0 };
    expect(reports.find(({ counts }) => counts.songs === 1)).toMatchObject({ totalCounts });
    expect(reports.at(-1)).toMatchObject({ counts: totalCounts, fraction: expect.closeTo(1) });
  });

  it('keeps what was read before an abort', async () => {
    const signal = { aborted: false };
    const onProgress = ({ counts }: ImportProgress) => (signal.aborted = counts.songs === 2);
    const result = await readFiles(
      { 'a.sbpbackup': await createLargeBackup(50) },
      { signal, onProgress },
    );
    expect(result).toMatchObject({ state: 'stopped', titles: ['River Road 1', 'River Road 2'] });
  });
});

describe('a PDF over the attachment limit', () => {
  it('becomes a song without the file', async () => {
    const pdf = Buffer.concat([Buffer.from(PDF_CONTENT)], MAX_ATTACHMENT_BYTES + 1);
    expect(await readFiles({ 'Hymnal.pdf': pdf })).toMatchObject({
      titles: ['Hymnal'],
      attachments: [],
      errors: [expect.stringContaining('The song was imported without it.')],
    });
  });
});
