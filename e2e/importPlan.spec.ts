import {
  addSpecies,
  button,
  checkAccess,
  chooseFile,
  expect,
  picture,
  shown,
  test,
} from './support/fixtures';

test('dropped photos and a changed sheet are shown in the plan, and a lost reply is no loss', async ({
  deviceOf,
  reviewer,
  expectedConsole,
}) => {
  expectedConsole.push(/ERR_FAILED/);
  await addSpecies(reviewer);
  const page = await deviceOf(reviewer);
  await page.goto('/app/staff/import');
  await expect(shown(page, 'Or drag the files onto this page.')).toBeVisible();

  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const dragged = new DataTransfer();
      for (const name of ['Beaver 1.jpg', 'beaver_tracks.jpg', 'IMG_7.jpg', 'beaver name.m4a'])
        dragged.items.add(new File([new Uint8Array(bytes)], name));
      return dragged;
    },
    [...(await picture())],
  );
  await page.dispatchEvent('body', 'drop', { dataTransfer });
  await expect(shown(page, 'Beaver: track')).toBeVisible();
  await expect(shown(page, 'Put either Salish or Kootenai in its name.')).toBeVisible();
  await checkAccess(page);

  await page.route('**/apply*', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const lost = page.waitForEvent('requestfailed');
  await button(page, /^Import$/).click();
  await lost;
  await expect(async () => {
    await button(page, /^Import$/).click({ timeout: 1000 });
    await expect(shown(page, /These files already went in/)).toBeVisible({ timeout: 3000 });
  }).toPass();
  expect((await reviewer.get('/media-assets')).items).toHaveLength(2);

  const sheet = 'scientificName,description,climateNote\nCastor canadensis,,Needs deep ponds\n';
  await chooseFile(page, 'Choose guide files', 'species.csv', sheet);
  await expect(shown(page, '1 value will be cleared.')).toBeVisible();
  await expect(shown(page, 'Now: A large rodent with a flat tail.')).toBeVisible();
  await expect(shown(page, 'New: Needs deep ponds')).toBeVisible();
  await checkAccess(page);
});
