import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '~': fileURLToPath(new URL('mobile/src', import.meta.url)) } },
  test: {
    include: ['core/test/**/*.test.ts', 'backend/test/**/*.test.ts', 'e2e/sync/**/*.test.ts'],
    // Loading the server anew for each file would take a third of the run.
    isolate: false,
    testTimeout: 180_000,
    hookTimeout: 60_000,
  },
});
