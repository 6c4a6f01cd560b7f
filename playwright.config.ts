import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  // The tests bundle the server into this folder, and Babel need not read it again.
  build: { external: ['**/test-results/**'] },
  fullyParallel: true,
  // Playwright's own percentage also counts the cores that this process may not use.
  workers: availableParallelism(),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
