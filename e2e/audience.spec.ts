import {
  addSpecies,
  button,
  checkAccess,
  chooseFile,
  expect,
  field,
  shown,
  test,
  tone,
} from './support/fixtures';

test('a name and a note need an audience, and the plan says who gets a loose recording', async ({
  deviceOf,
  reviewer,
}) => {
  const { id } = await addSpecies(reviewer);
  const page = await deviceOf(reviewer);
  const choose = (name: string) => page.getByRole('radio', { name, exact: true }).click();
  const save = () => page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await page.goto(`/app/staff/species/${id}`);

  await button(page, 'Add a photo or sound').click();
  await expect(page.getByRole('radiogroup', { name: 'Audience' })).toHaveCount(0);
  await choose('Name in Salish');
  await chooseFile(page, 'Choose a file', 'a.wav', tone(0.5));
  await expect(shown(page, 'Uploaded a.wav')).toBeVisible();
  await save();
  await expect(shown(page, 'Choose who may have this.')).toBeVisible();
  await checkAccess(page);
  await choose('Draft');
  await field(page, 'Caption').fill('zzqq');
  await save();
  await expect(button(page, /^Name in Salish.*Draft: reviewers only · All year/)).toBeVisible();

  await button(page, 'Add a cultural note').click();
  await choose('Kootenai');
  await field(page, 'Note').fill('Test text.');
  await field(page, 'Approved by').fill('Tester');
  await choose('Confirmed');
  for (const name of ['Dec', 'Jan']) {
    await page.getByRole('dialog').getByRole('checkbox', { name }).click();
  }
  await save();
  await expect(button(page, /^Kootenai.*Confirmed classes · Dec.+Jan/)).toBeVisible();

  await page.goto(`/app/species/${id}`);
  await expect(button(page, /^Salish.*zzqq/)).toBeVisible();

  await page.goto('/app/staff/import');
  await chooseFile(page, 'Choose guide files', 'Beaver Kootenai.wav', tone(1));
  await expect(shown(page, /names no audience, so it is for everyone who signs in/)).toBeVisible();
  await expect(shown(page, 'Everyone · All year')).toBeVisible();
});
