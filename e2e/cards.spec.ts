import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';

import {
  addSpecies,
  answer,
  AT_THE_RIVER,
  button,
  checkAccess,
  expect,
  field,
  goOffline,
  openTab,
  review,
  shown,
  syncBadge,
  test,
} from './support/fixtures';

const CLASS_NAME = '<b>Room 5</b>';

async function choosePin(page: Page, pin: string) {
  await field(page, 'Four-digit PIN').fill(pin);
  await expect(field(page, 'The same PIN again')).toBeFocused();
  await page.keyboard.type(pin);
  await button(page, 'Save PIN').click();
}

/** Reads each card as a child and a camera would. */
async function readCards(sheet: Page) {
  const cards: { name: string; code: string; link: string }[] = [];
  for (const card of await sheet.getByRole('article').all()) {
    const svg = await card.locator('svg').evaluate((element) => element.outerHTML);
    const { data, info } = await sharp(Buffer.from(svg))
      .raw()
      .toBuffer({ resolveWithObject: true });
    const link = jsQR(new Uint8ClampedArray(data), info.width, info.height)!.data;
    const [name, code] = await card.locator('h2, code').allInnerTexts();
    cards.push({ name, code, link });
  }
  return cards;
}

test('a class gets in by cards, shares a tablet, and is named in public only by permission', async ({
  deviceOf,
  newDevice,
  server,
  teacher,
  reviewer,
  expectedConsole,
}) => {
  expectedConsole.push(/ERR_(FAILED|INTERNET_DISCONNECTED)/);
  const { id: classId } = await teacher.put('classes', { name: CLASS_NAME });
  await addSpecies(reviewer);
  const tablet = await deviceOf(teacher, { ...AT_THE_RIVER, serviceWorkers: 'allow' });
  await openTab(tablet, 'Class');
  await tablet.getByRole('radio', { name: 'Students' }).click();
  await button(tablet, /^Add students with cards/).click();
  await field(tablet, 'First names').fill('First name\nAna\nSam Lee\nSam');
  await button(tablet, 'Make cards').click();
  await expect(shown(tablet, 'Line 3: “Sam Lee” is not a single first name.')).toBeVisible();

  await field(tablet, 'First names').fill('First name\nAna\nSam\nSam');
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await tablet.context().route('**/students', loseReply, { times: 1 });
  await button(tablet, 'Make cards').click();
  await expect(tablet.getByRole('dialog').getByText(/connection/i)).toBeVisible();
  await button(tablet, 'Make cards').click();
  await expect(button(tablet, 'Print the cards')).toBeVisible();
  await tablet.goBack();
  await answer(tablet, 'Close');
  await expect(shown(tablet, 'Close without the cards?')).toBeVisible();
  await answer(tablet, 'Cancel');
  await checkAccess(tablet);

  await tablet.evaluate(() =>
    new MutationObserver(() => {
      const frame = document.querySelector('iframe');
      if (frame) (window as any).printed = frame.srcdoc;
    }).observe(document.body, { childList: true }),
  );
  await button(tablet, 'Print the cards').click();
  await button(tablet, 'I have printed them').click();
  await expect(tablet.locator('iframe')).toHaveCount(0);
  await openTab(tablet, 'Class');
  const phone = await newDevice();
  await phone.setContent(await tablet.evaluate(() => (window as any).printed));
  await expect(phone.getByText(CLASS_NAME)).toHaveCount(3);
  const [ana, sam, otherSam] = await readCards(phone);
  expect(ana.link).toBe(`${server.url}/app/#card=${ana.code}`);
  expect(sam.name).toMatch(/^Sam \(\d+\)$/);
  expect(sam.name).not.toBe(otherSam.name);
  expect((await teacher.get(`/classes/${classId}/roster`)).items).toHaveLength(3);

  await phone.goto(sam.link);
  await expect(syncBadge(phone)).toHaveText(/Synced/);
  await phone.goto(otherSam.link);
  await expect(shown(phone, /It is Sam’s turn/)).toBeVisible();
  await answer(phone, 'Cancel');
  const history = await phone.evaluate(() =>
    (window as any).navigation.entries().map(({ url }) => url),
  );
  expect(history.join()).not.toContain('card=');

  const permission = tablet.getByRole('checkbox', { name: /allows “Ana”/ });
  await permission.click();
  await expect(permission).toBeChecked();
  await checkAccess(tablet);
  await button(tablet, /^Set up this tablet/).click();
  await expect(tablet.getByRole('checkbox', { name: sam.name, exact: true })).toContainText(
    'Already on a device',
  );
  await tablet.getByRole('checkbox', { name: 'Ana', exact: true }).click();
  await tablet.getByRole('checkbox', { name: otherSam.name, exact: true }).click();
  await button(tablet, 'Hand over the tablet').click();
  await button(tablet, /^Ana/).click();
  await choosePin(tablet, '1111');
  await expect(tablet.getByRole('dialog')).toHaveCount(0);
  await button(tablet, 'Ana').click();
  await field(tablet, 'Four-digit PIN').fill('1111');
  await button(tablet, 'Take my turn').click();
  await expect(syncBadge(tablet)).toHaveText(/Synced/);

  await goOffline(tablet);
  await button(tablet, 'Settings').click();
  await button(tablet, /^Switch student/).click();
  await button(tablet, 'Ana').click();
  await button(tablet, 'I forgot my PIN').click();
  await field(tablet, 'Card code').fill(sam.code);
  await choosePin(tablet, '2222');
  await expect(shown(tablet, 'Type the code from Ana’s own card.')).toBeVisible();
  await field(tablet, 'Card code').fill(ana.code.toLowerCase());
  await button(tablet, 'Save PIN').click();

  await button(tablet, /^Beaver/).click();
  await button(tablet, 'Report sighting').click();
  await tablet.getByRole('switch').click();
  await expect(shown(tablet, `° W · Ana, ${CLASS_NAME}`)).toBeVisible();
  await button(tablet, 'Submit').click();
  await tablet.context().setOffline(false);
  await expect.poll(async () => (await reviewer.get('/sightings')).items).toHaveLength(1);
  const [sighting] = (await reviewer.get('/sightings')).items;
  await review(reviewer, sighting, { decision: 'approve' });
  await phone.goto('/students');
  await expect(shown(phone, `Ana, ${CLASS_NAME}`)).toBeVisible();
  await teacher.send('PUT', `/cards/${sighting.userId}/permission`, { nameAllowed: false });
  await phone.reload();
  await expect(shown(phone, CLASS_NAME)).toBeVisible();
  await expect(shown(phone, /\bAna\b/)).toHaveCount(0);
});
