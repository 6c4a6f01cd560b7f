import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

/** `vi.mock` cannot replace a module that an earlier file has loaded. */
const MOCK_MODULES = ['backend/test/{dataFolder,longWrites,naming}.test.ts'];

export default defineConfig({
  resolve: { alias: { '~': fileURLToPath(new URL('mobile/src', import.meta.url)) } },
  test: {
    testTimeout: 180_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'shared',
          include: ['{core,backend}/test/**/*.test.ts', 'e2e/sync/**/*.test.ts'],
          exclude: MOCK_MODULES,
          // Loading the server anew for each file would take a third of the run.
          isolate: false,
        },
      },
      { extends: true, test: { name: 'isolated', include: MOCK_MODULES } },
    ],
  },
});
