import { expect, it } from 'vitest';

import { formatFileSize } from './fileSize';

it.each([
  [1, '1 KB'],
  [86_000, '84 KB'],
  [1_048_000, '1 MB'],
  [2_500_000, '2.4 MB'],
  [52_428_800, '50 MB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
