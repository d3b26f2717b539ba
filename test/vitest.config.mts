import path from 'node:path';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': path.resolve('apps/mobile/src') } },
  test: {
    dir: 'test',
    testTimeout: 300_000,
    hookTimeout: 300_000,
    // Each file starts a server of its own.
    maxWorkers: 2,
  },
});
