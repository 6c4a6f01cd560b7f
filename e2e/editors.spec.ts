import type { Page } from '@playwright/test';

import {
  addMedia,
  addSpecies,
  answer,
  button,
  checkAccess,
  chooseFile,
  expect,
  field,
  picture,
  shown,
  signIn,
  signInByApi,
  test,
} from './support/fixtures';

/** Holds the next such request until the result is called. */
async function hold(page: Page, url: string, method: string) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(url, async (route) => {
    if (route.request().method() === method) await released;
    await route.fallback();
  });
  return release;
}

test('an editor loses nothing to a slow save, a slow upload or another reviewer', async ({
  deviceOf,
  reviewer,
  expectedConsole,
}) => {
  expectedConsole.push(/409/);
  const { id } = await addSpecies(reviewer);
  const photo = await addMedia(reviewer, await picture(), { speciesId: id, kind: 'photo' });
  const stored = () => reviewer.get(`/species/${id}`);
  const page = await deviceOf(reviewer);
  await page.goto(`/app/staff/species/${id}`);

  const finishSave = await hold(page, `**/species/${id}`, 'PUT');
  await field(page, 'Description').fill('First.');
  const sending = page.waitForRequest((request) => request.method() === 'PUT');
  await button(page, 'Save').click();
  await sending;
  await field(page, 'Description').fill('First. Second.');
  finishSave();
  await expect(shown(page, /while it was saving is not saved yet/)).toBeVisible();
  await expect(field(page, 'Description')).toHaveValue('First. Second.');
  await expect(shown(page, /^Saved$/)).toHaveCount(0);

  const theirs = `${'Their long paragraph. '.repeat(20)}Their last words.`;
  await reviewer.put('species', { ...(await stored()), description: theirs, nameKootenai: 'A' });
  await field(page, 'Kootenai name').fill('B');
  await button(page, 'Save').click();
  await expect(shown(page, /both changed Kootenai name, Description\./)).toBeVisible();
  await expect(button(page, 'Save')).toHaveCount(0);
  await page.reload();
  await button(page, 'Compare and choose').click();
  await button(page, 'Keep theirs: Kootenai name').click();
  await expect(shown(page, theirs)).toBeVisible();
  await checkAccess(page);
  await button(page, 'Keep both: Description').press('Enter');
  await expect(shown(page, /Check the form and save/)).toBeVisible();
  await button(page, 'Save').press('Space');
  await expect
    .poll(stored)
    .toMatchObject({ description: `${theirs}\n\nFirst. Second.`, nameKootenai: 'A' });

  await page.reload();
  await button(page, /^Photo/).click();
  const finishUpload = await hold(page, '**/media', 'POST');
  await field(page, 'Credit').fill('New credit');
  await chooseFile(page, 'Replace the file', 'new.jpg', await picture('#aa5533'));
  const save = page.getByRole('dialog').getByRole('button', { name: 'Save' });
  await expect(save).toBeDisabled();
  finishUpload();
  await save.click();
  const storedPhoto = () => reviewer.get(`/media-assets/${photo.id}`);
  await expect.poll(storedPhoto).toMatchObject({ credit: 'New credit' });
  expect((await storedPhoto()).url).not.toBe(photo.url);

  await reviewer.put('species', { ...(await stored()), climateNote: 'Changed meanwhile.' });
  await button(page, 'Delete Beaver').click();
  await answer(page, 'Delete');
  await expect(shown(page, /Not deleted: another reviewer/)).toBeVisible();
  await expect(field(page, 'Climate reason')).toHaveValue('Changed meanwhile.');
  await button(page, 'Delete Beaver').click();
  await answer(page, 'Delete');
  await expect.poll(async () => (await reviewer.get('/species')).items).toEqual([]);
});

test('a form and a sheet outlast browser Back, a reload and being signed out', async ({
  deviceOf,
  reviewer,
  server,
  expectedConsole,
}) => {
  expectedConsole.push(/401/);
  const { id } = await addSpecies(reviewer);
  const page = await deviceOf(reviewer);
  await page.goto('/app/staff/species');
  await button(page, /^Beaver/).click();
  await button(page, /^Add a cultural note/).click();
  await field(page, 'Note').fill('Test text.');
  await page.goBack();
  await button(page, /^Beaver/).click();
  await button(page, /^Add a cultural note.*Unfinished/).click();
  await expect(field(page, 'Note')).toHaveValue('Test text.');

  page.on('dialog', (dialog) => dialog.accept());
  await page.reload();
  await field(page, 'Description').fill('Typed before the sign-out.');
  await reviewer.send('POST', `/users/${reviewer.user.id}/sign-out`);
  // The next request meets the refusal, and it may be a poll's.
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect(shown(page, /Your work is still on this device/)).toBeVisible();
  await signIn(page, server, reviewer.user);
  await page.goto('/app/staff');
  await expect(button(page, /^Test text/)).toBeVisible();
  await button(page, /^Beaver/).click();
  await expect(field(page, 'Description')).toHaveValue('Typed before the sign-out.');
  await button(page, 'Start over').click();
  await answer(page, 'Discard');
  await expect(field(page, 'Description')).toHaveValue('A large rodent with a flat tail.');

  await button(page, /^Add a cultural note/).click();
  await expect(field(page, 'Note')).toHaveValue('Test text.');
  await field(page, 'Approved by').fill('Tester');
  await page.getByRole('radio', { name: 'Salish' }).click();
  await page.getByRole('radio', { name: 'Everyone' }).click();
  await answer(page, 'Save');
  await expect(button(page, /^Salish.*Test text/)).toBeVisible();
  await expect(shown(page, 'Unfinished')).toHaveCount(0);
  const again = await signInByApi(server, reviewer.user);
  const { items } = await again.get('/cultural-notes');
  expect(items).toMatchObject([{ speciesId: id, body: 'Test text.' }]);

  await page.goto('/app/staff/import');
  const sheet = 'scientificName,nameKootenai,climateNote\nCastor canadensis,A,Changed\n';
  await chooseFile(page, 'Choose guide files', 'species.csv', sheet);
  await expect(shown(page, 'Climate reason')).toBeVisible();
});
