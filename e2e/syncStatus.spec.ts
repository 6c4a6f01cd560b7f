import type { Page } from '@playwright/test';

import {
  addArea,
  addSpecies,
  AT_THE_RIVER,
  button,
  checkAccess,
  chooseFile,
  expect,
  field,
  openTab,
  picture,
  shown,
  syncBadge,
  test,
} from './support/fixtures';

const PHONE = { viewport: { width: 390, height: 844 }, serviceWorkers: 'block' } as const;
const BUSY = { status: 500, json: { code: 'internal', message: 'The server is busy.' } };
const WITH_NEXT_TRY = /The server is busy\. Next try at \d/;
const GUIDE = /\/guide(\?|$)/;
const PIN = '2468';

async function handOver(page: Page, isFirstTime = false) {
  await button(page, 'Settings').click();
  await button(page, /^Switch student/).click();
  if (!isFirstTime) return;
  await field(page, 'Four-digit PIN').fill(PIN);
  await field(page, 'The same PIN again').fill(PIN);
  await button(page, 'Save PIN').click();
}

async function unlock(page: Page) {
  await field(page, 'Four-digit PIN').fill(PIN);
  await page.keyboard.press('Enter');
}

async function report(page: Page, photo?: Buffer) {
  await openTab(page, 'My Sightings');
  await button(page, 'Report sighting').click();
  await expect(shown(page, /GPS/).first()).toBeVisible();
  if (photo) {
    await chooseFile(page, 'Choose photo', 'mine.jpg', photo);
    await expect(button(page, /^Remove photo/)).toBeVisible();
  }
  await button(page, 'Submit').click();
}

test('the badge and the Sync screen tell of a failing server and of everyone on a shared tablet', async ({
  newDevice,
  server,
  student,
  teacher,
  reviewer,
  schoolClass,
  expectedConsole,
}) => {
  expectedConsole.push(/500|401|ERR_CONNECTION_RESET|ERR_INTERNET_DISCONNECTED|Service Worker/);
  await addSpecies(reviewer);
  const page = await newDevice({ ...PHONE, ...AT_THE_RIVER });
  const badge = syncBadge(page);
  const fail = (path: RegExp) => page.route(path, (route) => route.fulfill(BUSY));

  /** Signs in, without waiting for a badge that will not read "Synced". */
  async function enter(email: string) {
    await field(page, 'E-mail address').fill(email);
    await button(page, 'Send me a code').click();
    await field(page, 'Six-digit code').fill(await server.codeFor(email));
    await field(page, 'Class code').fill(schoolClass.joinCode);
    await button(page, 'Sign in').click();
  }

  await test.step('a new device whose guide fails says why', async () => {
    await fail(GUIDE);
    await page.goto('/app/');
    await enter(student.user.email);
    await expect(shown(page, WITH_NEXT_TRY)).toBeVisible();
    await expect(badge).toHaveText(/Offline/);
    // The server mends only with the tap, or a try of the app's own could take the button away.
    await page.evaluate(() => addEventListener('click', () => (window.name = 'tapped'), true));
    await page.route(GUIDE, async (route) =>
      (await page.evaluate(() => window.name === 'tapped')) ? route.continue() : route.fallback(),
    );
    await button(page, 'Try again').click();
    await expect(badge).toHaveText(/Synced/);
    await page.unrouteAll();
  });

  await test.step('a report behind a failing sync says why', async () => {
    await fail(/\d\/sync(\?|$)/);
    await report(page, await picture());
    await badge.click();
    await expect(button(page, WITH_NEXT_TRY)).toBeVisible();
    await page.route(/\/media$/, (route) => route.abort('connectionreset'));
    await page.unroute(/\d\/sync(\?|$)/);
    await button(page, 'Back').click();
  });

  await test.step("a classmate's broken upload is counted, and holds up nobody", async () => {
    await handOver(page, true);
    await expect(button(page, /^Student/)).toBeVisible();
    await enter('second@example.org');
    await field(page, 'Your first name').fill('Second');
    await button(page, 'Start').click();
    await report(page);
    await expect.poll(async () => (await reviewer.get('/sightings')).items).toHaveLength(1);
    await expect(badge).toHaveText(/Pending 1/);
    await badge.click();
    await expect(shown(page, /Student has 1 record waiting on this device/)).toBeVisible();
    await checkAccess(page);
  });

  await test.step("the teacher's plans reach the student who is switched out", async () => {
    await page.unrouteAll();
    await button(page, 'Sync now').click();
    await expect(shown(page, 'Nothing is waiting')).toBeVisible();
    const area = await addArea(reviewer);
    const date = new Date().toLocaleDateString('en-CA', { timeZone: 'America/Denver' });
    await teacher.put('classes', { ...schoolClass, adoptedAreaId: area.id });
    await teacher.put('trips', { classId: schoolClass.id, date });
    await button(page, 'Back').click();
    await page.reload();
    await expect(badge).toHaveText(/Synced/);
    await page.context().setOffline(true);
    await handOver(page, true);
    await button(page, /^Student/).click();
    await unlock(page);
    await expect(button(page, /^Field trip today/)).toBeVisible();
    await openTab(page, 'Areas');
    await button(page, /^Example Bend/).click();
    await expect(shown(page, /Adopted by/)).toBeVisible();
    await button(page, 'Back').click();
  });

  await test.step('a student whose sign-in has ended is told to sign in again', async () => {
    await report(page);
    await handOver(page);
    await button(page, /^Second/).click();
    await unlock(page);
    await reviewer.send('POST', `/users/${student.user.id}/sign-out`);
    await page.context().setOffline(false);
    await expect(badge).toHaveText(/Pending 1/);
    await badge.click();
    await expect(shown(page, /Student must sign in here again\./)).toBeVisible();
  });
});
