import type { Page } from '@playwright/test';

import { Client } from '../backend/test/harness';
import { FIRST_RELEASE, releaseOf } from '../backend/test/released/fixtures';
import { button, expect, field, shown, syncBadge } from './support/fixtures';
import { testOf } from './support/releasedDevice';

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

const testFirst = testOf(FIRST_RELEASE);

testFirst(
  'the store of 0.1.0 opens whole offline, and its queues are sent',
  async ({ server, storedDevice }) => {
    const page = await storedDevice('store-1-browser.json');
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
  },
);

const SECOND_RELEASE = releaseOf('0.2.0');
const testSecond = testOf(SECOND_RELEASE);

testSecond(
  'the stores of 0.2.0 keep their cards, sounds and waiting name',
  async ({ server, storedDevice }) => {
    const reviewer = new Client(server, SECOND_RELEASE.first('reviewer').token);
    const tablet = await storedDevice('0.2.0/tablet.json');
    await tablet.goto('/app/');
    await expect(syncBadge(tablet)).toHaveText(/Pending 4/);
    await button(tablet, /^Beaver/).click();
    await expect(shown(tablet, 'Zzqq in season.')).toBeVisible();
    await button(tablet, 'Report sighting').click();
    await expect(field(tablet, 'Habitat note')).toHaveValue('Half written');
    await expectPicture(tablet, 'Photo 1', 64);

    await switchTo(tablet, 'HolderA', '1122');
    await tablet.goto('/app/settings');
    await button(tablet, /^Switch student/).click();
    await expect(button(tablet, /^HolderB/)).toContainText('Tap to choose your PIN');
    await button(tablet, /^HolderA/).click();
    await button(tablet, 'I forgot my PIN').click();
    await field(tablet, 'Card code').fill(SECOND_RELEASE.people.at(-1)!.cardCode!);
    await field(tablet, 'Four-digit PIN').fill('3344');
    await field(tablet, 'The same PIN again').fill('3344');
    await button(tablet, 'Save PIN').click();
    await expect(syncBadge(tablet)).toBeVisible();

    await tablet.context().setOffline(false);
    await expect(syncBadge(tablet)).toHaveText(/Synced/);
    const sightings = await reviewer.listAll('/sightings');
    expect(sightings.find(({ note }) => note === 'Queued by B').photoUrls).toHaveLength(1);
    expect(sightings.find(({ note }) => note === 'Queued by A')).toMatchObject({
      evidence: expect.arrayContaining(['heard']),
      photoUrls: [expect.any(String), expect.any(String)],
      soundUrl: expect.stringMatching(/\.mp3$/),
    });

    const recorder = await storedDevice('0.2.0/recorder.json');
    await recorder.goto('/app/staff/names');
    await expect(shown(recorder, /^2 of \d+$/)).toBeVisible();
    await expect(syncBadge(recorder)).toHaveText(/Pending 1/);
    await recorder.context().setOffline(false);
    await expect(syncBadge(recorder)).toHaveText(/Synced/);
    const recordings = await reviewer.listAll('/media-assets');
    expect(recordings.find(({ credit }) => credit === 'Test speaker')).toMatchObject({
      kind: 'nameKootenai',
      caption: 'Zzqq waiting',
      audience: 'confirmed',
      consent: expect.stringContaining('Test speaker agreed'),
    });
  },
);
