import { describe, expect, it, vi } from 'vitest';

import { CHART, createZip } from '../test/backups';
import { readFiles } from '../test/readFiles';
import { openZip } from './openZip';

const MEGABYTE = 1024 * 1024;
const CHARTS = { 'one.cho': CHART, 'two.cho': `${CHART}\nSecond`, 'three.cho': CHART };

/** Rewrites the inflated size that the central directory states for the member `name`. */
function setDeclaredSize(zip: Buffer, name: string, sizeBytes: number) {
  zip.writeUInt32LE(sizeBytes, zip.lastIndexOf(name) - 22);
}

describe('a zip of files', () => {
  it('turns directories below the common one into folders', async () => {
    const zip = await createZip({ 'Songs/one.cho': CHART, 'Songs/Folk/Slow/two.cho': CHART });
    const { songs } = await readFiles({ 'a.zip': zip });
    expect(songs.map((song) => song.folderPath)).toEqual([[], ['Folk', 'Slow']]);
  });

  it("skips the operating system's own files", async () => {
    const zip = await createZip({
      'one.cho': CHART,
      '__MACOSX/._one.cho': '\0\x05',
      '.DS_Store': '\0',
    });
    expect(await readFiles({ 'a.zip': zip })).toMatchObject({ titles: ['One'], errors: [] });
  });

  it('reads a zip inside a zip, to a limited depth', async () => {
    let zip = await createZip({ 'four.cho': CHART });
    for (const name of ['three.cho', 'two.cho', 'one.cho']) {
      zip = await createZip({ [name]: CHART, 'inner.zip': zip });
    }
    expect(await readFiles({ 'a.zip': zip })).toMatchObject({
      titles: ['One', 'Two', 'Three'],
      errors: [expect.stringContaining('inside too many other zips')],
    });
  });

  it.each(['../x', 'a/../../x', '..\\x'])('refuses a member named %s', async (name) => {
    const zip = await createZip({ [name]: CHART, 'one.cho': CHART });
    expect(await readFiles({ 'a.zip': zip })).toMatchObject({
      titles: ['One'],
      errors: [expect.stringContaining(`${name}: This name points outside the zip`)],
    });
  });
});

describe('a damaged zip', () => {
  it.each([false, true])(
    'keeps the members before a cut (data descriptors: %s)',
    async (streamFiles) => {
      const zip = Buffer.from(await createZip(CHARTS, { streamFiles }));
      const result = await readFiles({ 'a.zip': zip.subarray(0, zip.indexOf('three.cho') + 20) });
      expect(result).toMatchObject({
        titles: ['One', 'Two'],
        errors: [
          expect.stringContaining('a.zip: This zip is damaged'),
          expect.stringContaining('three.cho'),
        ],
      });
    },
  );

  it('loses only the member whose header is overwritten', async () => {
    const zip = Buffer.from(await createZip(CHARTS));
    zip.fill(0, zip.indexOf('two.cho') - 30, zip.indexOf('two.cho'));
    expect((await readFiles({ 'a.zip': zip })).titles).toEqual(['One', 'Three']);
  });

  it('loses only the member that fails its checksum', async () => {
    const zip = Buffer.from(await createZip(CHARTS, { compression: 'STORE' }));
    zip.write('X', zip.indexOf('Second'));
    expect(await readFiles({ 'a.zip': zip })).toMatchObject({
      titles: ['One', 'Three'],
      errors: ['two.cho: This file is damaged in the zip.'],
    });
  });

  it.each(['PK\x03\x04', 'Not found'])('reports a backup that is only %j', async (content) => {
    const { errors } = await readFiles({ 'a.sbpbackup': content });
    expect(errors).toEqual([expect.stringContaining("can't be opened as a zip")]);
  });
});

describe('archive limits', () => {
  it('refuses a member that inflates to more than 100 MB', async () => {
    const zip = Buffer.from(await createZip(CHARTS));
    setDeclaredSize(zip, 'two.cho', 3000 * MEGABYTE);
    expect(await readFiles({ 'a.zip': zip })).toMatchObject({
      titles: ['One', 'Three'],
      errors: ['two.cho: This file is 3000 MB and the limit is 100 MB.'],
    });
  });

  it('stops inflating a member that understates its size', async () => {
    const zip = Buffer.from(
      await createZip({ 'bomb.txt': new Uint8Array(MEGABYTE), 'one.cho': CHART }),
    );
    setDeclaredSize(zip, 'bomb.txt', 100);
    expect(await readFiles({ 'a.zip': zip })).toMatchObject({
      titles: ['One'],
      errors: [expect.stringContaining('unpacks to more than its stated size')],
    });
  });

  it('refuses a zip that inflates to more than 500 MB', async () => {
    const names = [...'abcdef'].map((letter) => `${letter}.cho`);
    const zip = Buffer.from(
      await createZip(Object.fromEntries(names.map((name) => [name, CHART]))),
    );
    for (const name of names) setDeclaredSize(zip, name, 90 * MEGABYTE);
    expect(await readFiles({ 'a.zip': zip })).toMatchObject({
      songs: [],
      errors: [expect.stringContaining('unpacks to more than 500 MB')],
    });
  });

  it('counts members towards the limit of 50,000', async () => {
    const platform = { openSqlite: vi.fn(), readPdfPages: vi.fn(), yieldToEventLoop: vi.fn() };
    const context = {
      ...platform,
      zipDepth: 1,
      zipUsage: { memberCount: 49_998, inflatedBytes: 0 },
    };
    await expect(openZip('a.zip', await createZip(CHARTS), context)).rejects.toThrow(
      'more than 50,000 files',
    );
  });
});
