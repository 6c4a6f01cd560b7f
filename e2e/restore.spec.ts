import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { button, expect, openTab, shown, signIn, test as base } from './support/fixtures';
import { COMMAND } from './support/server';

const BACKUP = path.join(import.meta.dirname, '../backend/test/fixtures/schema-1/backup.zip');

const test = base.extend({
  isBuilt: true,
  async settings({}, use) {
    const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'field-guide-'));
    execFileSync(process.execPath, [COMMAND, 'restore', BACKUP], { env: { DATA_DIR } });
    await use({ DATA_DIR });
    rmSync(DATA_DIR, { recursive: true });
  },
});

test('after a restore into an empty folder, a reviewer is told what waits, and reopens it', async ({
  server,
  newDevice,
}) => {
  const page = await newDevice();
  await page.goto('/app/');
  await signIn(page, server, { email: 'reviewer@example.org', role: 'reviewer' });
  await openTab(page, 'Review');
  const notice = shown(page, /students get no cultural notes, recordings or maps/);
  await expect(notice).toBeVisible();
  await button(page, 'Reopen them all').click();
  await expect(notice).toBeHidden();
  expect(await (await page.request.get('/students.json')).json()).toMatchObject({ paused: false });
});
