import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { Client } from '../backend/test/harness';
import { FIRST_RELEASE } from '../backend/test/released/fixtures';
import { button, expect, field, shown, syncBadge, test as base } from './support/fixtures';
import { replaceIndexedDb } from './support/storedDevice';

const ROOT = path.join(import.meta.dirname, '..');
const STORE = readFileSync(path.join(ROOT, 'mobile/test/fixtures/store-1-browser.json'), 'utf8');

/** Today's server on the data folder that the stored device last spoke to. */
const test = base.extend<{ server: any }>({
  async server({}, use) {
    const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'field-guide-'));
    FIRST_RELEASE.unzip('data-folder.zip', DATA_DIR);
    const server = await FIRST_RELEASE.startOnItsDay({
      DATA_DIR,
      WEB_DIR: path.join(ROOT, 'dist/web'),
    });
    await server.listen();
    await use(server);
    await server.close();
    rmSync(DATA_DIR, { recursive: true });
  },
});

async function switchTo(page: Page, name: string, pin: string) {
  await page.goto('/app/settings');
  await button(page, /^Switch student/).click();
  await button(page, new RegExp(`^${name}`)).click();
  await page.getByLabel('Four-digit PIN').fill('0000');
  await button(page, 'Take my turn').click();
  await expect(shown(page, /That PIN is not right/)).toBeVisible();
  await page.getByLabel('Four-digit PIN').fill(pin);
  await button(page, 'Take my turn').click();
  await expect(syncBadge(page)).toBeVisible();
}

const expectPicture = (page: Page, name: string | RegExp, width: number) =>
  expect(button(page, name).first().locator('img').last()).toHaveJSProperty('naturalWidth', width);

test("a browser's store from the first release opens whole offline, and both students' queues are sent", async ({
  server,
  newDevice,
}) => {
  const page = await newDevice();
  await page.clock.install({ time: FIRST_RELEASE.writtenAt });
  await page.goto('/app/');
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  await page.goto('/students');
  await replaceIndexedDb(page, JSON.parse(STORE.replaceAll(JSON.parse(STORE).server, server.url)));
  await page.context().setOffline(true);

  await page.goto('/app/');
  await expect(syncBadge(page)).toHaveText(/Pending 4/);
  await button(page, 'Settings').click();
  await expect(shown(page, /The whole guide is on this device/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Beaver/).click();
  await expect(shown(page, 'Made-up name one').first()).toBeVisible();
  await expectPicture(page, /Open full screen/, 48);
  await page.getByRole('radio', { name: 'Whole range' }).click();
  await expect(page.getByTestId('map-shape').first()).toBeVisible();

  await button(page, 'Report sighting').click();
  await expect(field(page, 'Habitat note')).toHaveValue('Half written');
  await expect(field(page, 'Count')).toHaveValue('23');
  await expectPicture(page, 'Photo 1', 64);

  await switchTo(page, 'StudentB', '2468');
  await page.goto('/app/sightings');
  await expect(button(page, /^Beaver × 21/)).toContainText('Pending');
  await expect(button(page, /^American dipper × 4/)).toContainText('Approved');
  await expect(button(page, /^Beaver × 22/)).toHaveCount(0);

  await switchTo(page, 'StudentA', '1357');
  await page.goto('/app/sightings');
  await expect(button(page, /^American dipper × 7/)).toContainText('Rejected');
  await button(page, /^Beaver × 22/).click();
  await expectPicture(page, 'Photo 2', 64);
  await button(page, 'Back').click();

  await page.context().setOffline(false);
  await expect(syncBadge(page)).toHaveText(/Synced/);
  const [studentA, studentB] = FIRST_RELEASE.people
    .filter(({ role }) => role === 'student')
    .map(({ token }) => new Client(server, token));
  for (const [student, note, photoCount] of [
    [studentA, 'Queued by A', 2],
    [studentB, 'Queued by B', 1],
  ] as const) {
    const sent = async () =>
      (await student.listAll('/sightings')).filter((sighting) => /^Queued/.test(sighting.note));
    await expect.poll(sent).toMatchObject([{ note, state: 'submitted' }]);
    const [{ photoUrls }] = await sent();
    expect(photoUrls).toHaveLength(photoCount);
    for (const url of photoUrls) expect((await student.get(url)).status).toBe(200);
  }
  expect(await studentA.listAll('/journal-entries')).toMatchObject([{ title: 'Queued entry' }]);
});
