import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Release } from '../../backend/test/released/fixtures';
import { test as base } from './fixtures';
import { replaceIndexedDb } from './storedDevice';

const ROOT = path.join(import.meta.dirname, '../..');

interface Fixtures {
  server: any;
  /** Today's app with no signal, on a store in `mobile/test/fixtures`. It is not yet open. */
  storedDevice: (file: string) => Promise<Page>;
}

/** A test whose server is today's, on the data folder that this release's devices last spoke to. */
export const testOf = (release: Release) =>
  base.extend<Fixtures>({
    async server({}, use) {
      const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'field-guide-'));
      release.unzip('data-folder.zip', DATA_DIR);
      const WEB_DIR = path.join(ROOT, 'dist/web');
      const server = await release.startOnItsDay({ DATA_DIR, WEB_DIR });
      await server.listen();
      await use(server);
      await server.close();
      rmSync(DATA_DIR, { recursive: true });
    },
    async storedDevice({ server, newDevice }, use) {
      await use(async (file) => {
        const store = readFileSync(path.join(ROOT, 'mobile/test/fixtures', file), 'utf8');
        const page = await newDevice();
        await page.clock.install({ time: release.writtenAt });
        await page.goto('/app/');
        await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
        await page.goto('/students');
        const moved = store.replaceAll(JSON.parse(store).server, server.url);
        await replaceIndexedDb(page, JSON.parse(moved));
        await page.context().setOffline(true);
        return page;
      });
    },
  });
