import axios from 'axios';
import { DownloadTask, File, Paths, UploadTask } from 'expo-file-system';

import { OfflineError } from '@/api/errors';

import { fileStorage } from '../files/fileStorage';
import { createFileTransfers } from './fileTransfers';

const transfers = createFileTransfers(axios.create({ baseURL: 'https://a.test' }), fileStorage);
const transfer = {
  urlPath: '/files/1',
  localPath: 'files/1',
  accessToken: 'token',
  signal: new AbortController().signal,
};
const downloadFile = () => transfers.downloadFile({ ...transfer, sizeBytes: 4 });

/** Android writes into the destination as the bytes arrive, also if the download then fails. */
function mockNativeDownload(byteCount: number, error?: Error) {
  jest.spyOn(DownloadTask.prototype, 'downloadAsync').mockImplementation(async () => {
    const file = new File(Paths.document, 'files/1.partial');
    await file.write(Uint8Array.of(1, 2, 3, 4).slice(0, byteCount));
    if (error) throw error;
    return file;
  });
}

beforeEach(() => fileStorage.deleteDirectory('files'));

it('stores a complete download', async () => {
  mockNativeDownload(4);

  await downloadFile();

  expect(await fileStorage.listFiles('files')).toEqual(['files/1']);
  expect(await fileStorage.readRange('files/1', 1, 3)).toEqual(Uint8Array.of(2, 3));
});

it.each([
  ['an interrupted', new Error('unexpected end of stream')],
  ['a truncated', undefined],
])('keeps nothing of %s download', async (_name, error) => {
  mockNativeDownload(2, error);

  await expect(downloadFile()).rejects.toThrow(OfflineError);

  expect(await fileStorage.listFiles('files')).toEqual([]);
});

it('reports the status of a refused download', async () => {
  mockNativeDownload(0, new Error('Unable to download a file: server returned HTTP 401'));

  await expect(downloadFile()).rejects.toMatchObject({ status: 401 });
});

it("parses an upload's response", async () => {
  const response = {
    status: 429,
    body: '{"code":"rate_limited"}',
    headers: { 'Retry-After': '9' },
  };
  jest.spyOn(UploadTask.prototype, 'uploadAsync').mockResolvedValue(response);

  expect(
    await transfers.uploadFile({ ...transfer, method: 'POST', sessionType: 'foreground' }),
  ).toEqual({ status: 429, data: { code: 'rate_limited' }, headers: { 'retry-after': '9' } });
});
