import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  addSighting,
  addSpecies,
  answer,
  AT_THE_RIVER,
  button,
  chooseFile,
  expect,
  field,
  goOffline,
  openTab,
  picture,
  review,
  shown,
  syncBadge,
  test,
} from './support/fixtures';

async function startReport(page) {
  await button(page, 'Report sighting').click();
  await expect(shown(page, 'GPS within 8 m')).toBeVisible();
}

test('acceptance 5: a sighting with a photo waits offline, then is Submitted with its URL, once from two tabs', async ({
  deviceOf,
  student,
}) => {
  const page = await deviceOf(student, AT_THE_RIVER);
  await goOffline(page);
  await startReport(page);
  await chooseFile(page, 'Choose photo', 'mine.jpg', await picture());
  await button(page, 'Submit').dblclick();
  await expect(syncBadge(page)).toHaveText(/Pending 1/);

  const second = await page.context().newPage();
  await second.goto('/app/sightings');
  await expect(syncBadge(second)).toHaveText(/Pending 1/);
  const writes: string[] = [];
  page
    .context()
    .on('request', (request) => request.method() !== 'GET' && writes.push(request.method()));
  await page.context().setOffline(false);
  for (const tab of [page, second]) await expect(syncBadge(tab)).toHaveText(/Synced/);
  expect(writes).toEqual(['POST', 'PUT']);
  expect((await student.get('/sightings')).items).toMatchObject([
    { state: 'submitted', photoUrls: [expect.stringMatching(/^\/media\//)] },
  ]);
});

test('Submit ends on My Sightings, even in a browser that is slow to step back', async ({
  deviceOf,
  student,
}) => {
  const page = await deviceOf(student, AT_THE_RIVER);
  await startReport(page);
  await page.evaluate(() => {
    const go = history.go.bind(history);
    history.go = (steps) => void setTimeout(go, 500, steps);
    addEventListener('popstate', () => setTimeout(() => ((window as any).steppedBack = true), 200));
  });
  await button(page, 'Submit').click();
  await page.waitForFunction(() => (window as any).steppedBack);
  await expect(page).toHaveURL('/app/sightings');
  await expect(button(page, /^Unknown × 1/)).toBeVisible();
});

test('acceptance 6: a count of 0 or 1000 blocks Submit with a range message', async ({
  deviceOf,
  student,
}) => {
  const page = await deviceOf(student, AT_THE_RIVER);
  await startReport(page);
  await field(page, 'Habitat note').fill('Kept through it all');
  for (const count of ['0', '1000']) {
    await field(page, 'Count').fill(count);
    await button(page, 'Submit').click();
    await expect(shown(page, 'Count must be a whole number from 1 to 999.').first()).toBeVisible();
  }
  await page.reload();
  await field(page, 'Count').fill('999');
  await button(page, 'Submit').click();
  await expect
    .poll(async () => (await student.get('/sightings')).items)
    .toMatchObject([{ count: 999, note: 'Kept through it all' }]);
});

test('acceptance 7: with location denied a pin is needed, and one outside the box is rejected', async ({
  deviceOf,
  student,
}) => {
  const page = await deviceOf(student, { permissions: [] });
  await button(page, 'Report sighting').click();
  await expect(shown(page, /Location is turned off/)).toBeVisible();
  await button(page, 'Submit').click();
  await expect(
    shown(page, 'Place a pin on the map to show where you saw it.').first(),
  ).toBeVisible();

  const map = page.getByRole('application');
  await map.click({ position: { x: 10, y: 100 } });
  await button(page, 'Submit').click();
  await expect(shown(page, /outside the area this guide covers/).first()).toBeVisible();
  await page.getByTestId('map-pin').hover();
  await page.mouse.down();
  await map.hover();
  await page.mouse.up();
  await button(page, 'Submit').click();
  await expect
    .poll(async () => (await student.get('/sightings')).items)
    .toMatchObject([{ accuracyM: null, lng: expect.closeTo(-114.25, 1) }]);
});

test('acceptance 8: an approved sighting is on the student page with consent, and not without', async ({
  deviceOf,
  student,
  reviewer,
}) => {
  const { id: speciesId } = await addSpecies(reviewer);
  await addSighting(student, { speciesId, count: 2, publicConsent: true });
  await addSighting(student, { speciesId, count: 3, publicConsent: false });
  const page = await deviceOf(reviewer, { viewport: { width: 1280, height: 800 } });
  await openTab(page, 'Review');
  for (const cue of [/^Beaver ×\s2 · /, /did not ask to show this/]) {
    await expect(shown(page, cue)).toBeVisible();
    // Any sooner, it would be the second half of a double press.
    await page.waitForTimeout(600);
    await page.keyboard.press('a');
  }
  await expect(shown(page, 'No sightings to review')).toBeVisible();
  const publicPage = await page.context().newPage();
  await publicPage.goto('/students');
  await expect(publicPage.getByRole('listitem')).toHaveText([/Beaver × 2/]);

  await page.getByRole('radio', { name: 'Approved' }).click();
  await button(page, /^Beaver × 2/).click();
  await button(page, 'Take down').click();
  await answer(page, 'Take down');
  await expect(button(page, /^Beaver × 2/)).toContainText('Taken down');
  await publicPage.reload();
  await expect(shown(publicPage, 'No sightings here yet.')).toBeVisible();
});

test('acceptance 9: a rejection needs a reason, which the student reads before resubmitting', async ({
  deviceOf,
  student,
  reviewer,
}) => {
  await addSighting(student);
  const desk = await deviceOf(reviewer);
  await openTab(desk, 'Review');
  await button(desk, /^Unknown × 1/).click();
  await button(desk, 'Reject').click();
  await field(desk, 'Reason').fill('No');
  await desk.keyboard.press('Enter');
  await expect(shown(desk, 'Give a reason of at least 5 characters.')).toBeVisible();
  await field(desk, 'Reason').fill('Please check the count.');
  await desk.keyboard.press('Enter');
  await expect(shown(desk, 'No sightings to review')).toBeVisible();

  const page = await deviceOf(student);
  await openTab(page, 'My Sightings');
  await button(page, /Please check the count.*Rejected/).click();
  await button(page, 'Edit').click();
  await button(page, 'Count: one more').click();
  await button(page, 'Submit').click();
  await expect(button(page, /^Unknown × 2/)).toContainText('Submitted');
  await expect
    .poll(async () => (await student.get('/sightings')).items)
    .toMatchObject([{ state: 'submitted', count: 2 }]);
});

test('a sighting keeps to its limits, from a draft until it is deleted with its photos', async ({
  deviceOf,
  student,
  reviewer,
  server,
}) => {
  await review(reviewer, await addSighting(student, { count: 7 }), { decision: 'approve' });
  const geolocation = { ...AT_THE_RIVER.geolocation, accuracy: 150 };
  const page = await deviceOf(student, { ...AT_THE_RIVER, geolocation });
  await button(page, 'Report sighting').click();
  await expect(shown(page, /only sure to within 150 m/)).toBeVisible();
  for (const color of ['red', 'green', 'blue']) {
    await chooseFile(page, 'Choose photo', 'mine.jpg', await picture(color, 3200, 2400));
    await expect(page.getByRole('progressbar')).toHaveCount(0);
  }
  await expect(button(page, 'Remove photo 3')).toBeVisible();
  await expect(button(page, 'Choose photo')).toHaveCount(0);

  const refusals = [
    ['Date and time', '2999-01-01T12:00', /future/],
    ['Date and time', '2001-01-01T12:00', /year/],
    ['Habitat note', 'x'.repeat(501), /at most 500/],
  ] as const;
  for (const [label, wrong, message] of refusals) {
    const input = page.getByLabel(label, { exact: true });
    const before = await input.inputValue();
    await input.fill(wrong);
    await button(page, 'Submit').click();
    await expect(shown(page, message).first()).toBeVisible();
    await input.fill(before);
  }

  await button(page, 'Save as draft').click();
  await button(page, /^Unknown × 1.*Draft/).click();
  await button(page, 'Edit').click();
  await button(page, 'Submit').click();
  const submitted = async () => (await reviewer.get('/sightings?state=submitted')).items;
  await expect.poll(submitted).toHaveLength(1);
  const [{ photoUrls }] = await submitted();
  const headers = { authorization: `Bearer ${student.token}` };
  const statuses = () =>
    Promise.all(photoUrls.map(async (url) => (await fetch(server.url + url, { headers })).status));
  expect(await statuses()).toEqual([200, 200, 200]);

  await button(page, /^Unknown × 1.*Submitted/).click();
  await button(page, 'Delete').click();
  await answer(page, 'Delete');
  await expect.poll(statuses).toEqual([404, 404, 404]);

  await button(page, /^Unknown × 7.*Approved/).click();
  await expect(shown(page, 'Not for the student page')).toBeVisible();
  await expect(button(page, /^(Edit|Delete)$/)).toHaveCount(0);
});

test('a species can be found and reported by keyboard alone', async ({
  deviceOf,
  student,
  reviewer,
}) => {
  const { id: speciesId } = await addSpecies(reviewer);
  const page = await deviceOf(student, { permissions: [] });
  async function tabTo(control, key: string) {
    await expect(control).toBeVisible();
    for (
      let presses = 0;
      !(await control.evaluate((element) => element === document.activeElement));
      presses++
    ) {
      expect(presses).toBeLessThan(50);
      await page.keyboard.press('Tab');
    }
    await expect(control).toHaveCSS('outline-style', 'solid');
    await page.keyboard.press(key);
  }
  await tabTo(button(page, /^Beaver/), 'Enter');
  await tabTo(button(page, 'Report sighting'), 'Enter');
  await tabTo(page.getByRole('application', { name: /Map for the pin/ }), 'ArrowLeft');
  await page.keyboard.press('Enter');
  await tabTo(page.getByRole('switch'), 'Space');
  await tabTo(button(page, 'Submit'), 'Enter');
  await expect
    .poll(async () => (await student.get('/sightings')).items)
    .toMatchObject([{ speciesId, publicConsent: true }]);
});

const releasing = test.extend<{ webDir: string }>({
  async webDir({}, use) {
    const folder = await mkdtemp(path.join(tmpdir(), 'field-guide-web-'));
    await cp(path.join(import.meta.dirname, '../dist/web'), folder, {
      recursive: true,
      filter: (file) => !/sw\.js\.(br|gz)$/.test(file),
    });
    await use(folder);
    await rm(folder, { recursive: true });
  },
  settings: ({ webDir }, use) => use({ WEB_DIR: webDir }),
});

releasing(
  'a new release reaches an open app without losing its queue',
  async ({ deviceOf, student, webDir, expectedConsole }) => {
    expectedConsole.push(/ERR_FAILED.*\/sightings\//, /ERR_INTERNET_DISCONNECTED/);
    const page = await deviceOf(student, AT_THE_RIVER);
    await goOffline(page);
    await startReport(page);
    await button(page, 'Submit').click();
    await expect(button(page, /^Unknown × 1.*Pending/)).toBeVisible();
    await page.context().route('**/sightings/*', (route) => route.abort());

    const change = async (name: string, edit: (text: string) => string) =>
      writeFile(path.join(webDir, name), edit(await readFile(path.join(webDir, name), 'utf8')));
    await change('index.html', (text) => text.replace('<body>', '<body data-release="next">'));
    await change('sw.js', (text) => text.replace(/(url:"index.html",revision:")\w+/, '$1next'));
    const syncEnded = page.waitForEvent('requestfailed', (sent) => sent.method() === 'PUT');
    await page.context().setOffline(false);
    await syncEnded;
    await expect(button(page, 'Update')).toBeVisible();
    // Requests that reached the old worker would keep the new one waiting.
    await page.evaluate(() => void setInterval(() => fetch('/health'), 20));
    await button(page, 'Update').click();
    await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
    await expect(syncBadge(page)).toHaveText(/Pending 1/);

    await page.context().unrouteAll();
    await syncBadge(page).click();
    await button(page, 'Sync now').click();
    await expect.poll(async () => (await student.get('/sightings')).items).toHaveLength(1);
  },
);
