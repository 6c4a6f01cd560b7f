import type { Page } from '@playwright/test';

import {
  addArea,
  addMedia,
  addSpecies,
  answer,
  button,
  checkAccess,
  expect,
  field,
  listenToAudio,
  openTab,
  picture,
  shown,
  syncBadge,
  test,
} from './support/fixtures';

test.use({ expectedConsole: [/ERR_INTERNET_DISCONNECTED|status of 400.*media-assets/] });

async function begin(page: Page, audience: string) {
  await field(page, "Speaker's credit").fill('Test speaker');
  await page.getByRole('radio', { name: audience }).click();
  await page.getByRole('checkbox', { name: 'The speaker agrees' }).click();
  await button(page, 'Begin').click();
}

async function record(page: Page) {
  await button(page, 'Record').click();
  await expect(shown(page, /^[1-9] of 30 seconds/)).toBeVisible();
  await button(page, 'Stop recording').click();
  await expect(shown(page, 'Not kept yet')).toBeVisible();
}

test('names are recorded in a house with no signal, and reach the guide afterwards', async ({
  deviceOf,
  reviewer,
}) => {
  const beaver = await addSpecies(reviewer, { published: false });
  await addMedia(reviewer, await picture(), { kind: 'photo', speciesId: beaver.id });
  await addSpecies(reviewer, { commonName: 'Mink', scientificName: 'Neogale vison' });
  const otter = await addSpecies(reviewer, { commonName: 'Otter', scientificName: 'Lontra una' });
  const area = await addArea(reviewer);
  const page = await deviceOf(reviewer, { permissions: ['microphone'] });

  async function openRecorder() {
    await openTab(page, 'Review');
    await button(page, 'Guide editors and tools').click();
    await button(page, /Record names/).click();
  }

  await test.step('the list is taken along, with what is unpublished', async () => {
    await openRecorder();
    await expect(shown(page, /you can record with no signal/)).toBeVisible();
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
    await page.context().setOffline(true);
    await page.goto('/app/');
    await openRecorder();
    await page.getByRole('radio', { name: 'Salish names' }).click();
    await begin(page, 'Confirmed');
    await expect(shown(page, '1 of 3')).toBeVisible();
    await expect(page.locator('img[src^="blob:"]').filter({ visible: true })).toHaveCount(1);
  });

  await test.step('keys type at the cursor, and a take outlasts a reload', async () => {
    const spelling = field(page, 'Spelling');
    await spelling.pressSequentially('zzqq');
    await spelling.press('ArrowLeft');
    await button(page, 'Apostrophe above the last letter').click();
    await button(page, 'Raised W').click();
    await expect(spelling).toBeFocused();
    await page.keyboard.type('z');
    await record(page);
    await page.reload();
    await expect(spelling).toHaveValue('zzq\u0313ʷzq');
    await expect(page.getByRole('switch', { name: /^Show the spelling/ })).not.toBeChecked();
    const heard = await listenToAudio(page);
    await button(page, 'Listen').click();
    await expect.poll(heard).toContainEqual(expect.stringMatching(/^started/));
    await checkAccess(page);
    await button(page, 'Keep').click();

    await button(page, 'Go to a name').click();
    await button(page, /^Otter/).click();
    await record(page);
    await button(page, 'Keep').click();
    await expect(shown(page, '2 of 3 kept')).toBeVisible();
    await expect(syncBadge(page)).toHaveText(/Pending 2/);
  });

  await test.step('a take of a deleted species stays, and can be saved', async () => {
    await reviewer.send(
      'DELETE',
      `/species/${otter.id}?edits=${otter.edits},${crypto.randomUUID()}`,
    );
    await syncBadge(page).click();
    await page.context().setOffline(false);
    await expect(shown(page, /That species is not in the guide/)).toBeVisible();
    const download = page.waitForEvent('download');
    await button(page, 'Save as a file').click();
    expect((await download).suggestedFilename()).toBe('Otter-Salish-name.webm');
    await button(page, 'Discard the take').click();
    await answer(page, 'Discard');
    await expect(shown(page, 'Nothing is waiting')).toBeVisible();
  });

  await test.step('a place name begins a sitting of its own', async () => {
    await page.goto(`/app/staff/areas/${area.id}`);
    await button(page, 'Record this place name').click();
    await begin(page, 'Everyone');
    await field(page, 'Spelling').fill('qqzz');
    await record(page);
    await button(page, 'Keep').click();
    await expect(shown(page, '2 of 2')).toBeVisible();
    await expect
      .poll(() => reviewer.get(`/areas/${area.id}`))
      .toMatchObject({ nameSalish: 'qqzz' });
  });

  expect((await reviewer.get(`/species/${beaver.id}`)).nameSalish).toBe('');
  expect((await reviewer.get('/media-assets')).items).toContainEqual(
    expect.objectContaining({
      speciesId: beaver.id,
      kind: 'nameSalish',
      audience: 'confirmed',
      caption: 'zzq\u0313ʷzq',
      credit: 'Test speaker',
      consent: expect.stringMatching(/^Test speaker agreed on \d{4}-\d\d-\d\d /),
    }),
  );
});
