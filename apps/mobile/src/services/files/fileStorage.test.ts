import { randomBytes } from 'node:crypto';

import { CHUNK_BYTES } from './chunkedFiles';
import { fileStorage } from './fileStorage';

it.each([0, 1, CHUNK_BYTES, 2 * CHUNK_BYTES + 1])('reads back a file of %i bytes', async (size) => {
  const expected = randomBytes(size);

  await fileStorage.writeFile('files/backup', new Uint8Array(expected));

  expect(expected.equals(await fileStorage.readFile('files/backup'))).toBe(true);
});

it('reads a range without its end', async () => {
  await fileStorage.writeFile('files/sheet', Uint8Array.of(10, 11, 12, 13));

  expect(await fileStorage.readRange('files/sheet', 1, 3)).toEqual(Uint8Array.of(11, 12));
});
