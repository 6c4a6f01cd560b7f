import {
  addSighting,
  addSpecies,
  answer,
  button,
  checkAccess,
  expect,
  field,
  openTab,
  shown,
  test,
} from './support/fixtures';

test('an unlisted frog is named, approved with a note, made a species and merged', async ({
  deviceOf,
  student,
  reviewer,
}) => {
  const kept = await addSpecies(reviewer, {
    group: 'amphibian',
    commonName: 'American bullfrog',
    scientificName: 'Rana catesbeiana',
  });
  const name = 'Bullfrog (Lithobates catesbeianus)';
  const { id } = await addSighting(student, { publicConsent: true });
  const stored = () => reviewer.get(`/sightings/${id}`);

  const page = await deviceOf(reviewer);
  await openTab(page, 'Review');
  await button(page, /^Unknown/).click();
  await button(page, 'Not in the guide').click();
  await field(page, 'Its name').fill(name);
  await checkAccess(page);
  await button(page, 'Name it').click();
  await button(page, 'Go on').click();
  await button(page, 'Open sensitive reports').click();
  await button(page, /^Bullfrog/).click();
  await button(page, 'Approve with a note').click();
  await field(page, 'Note').fill('You found a bullfrog.');
  await page.keyboard.press('Enter');
  await expect
    .poll(stored)
    .toMatchObject({ state: 'approved', taxonName: name, reviewNote: 'You found a bullfrog.' });

  await page.goto(new URL('/app/staff/species', page.url()).href);
  await expect(button(page, /^Bullfrog.*1 sighting/)).toBeVisible();
  await button(page, /^Bullfrog.*1 sighting/).click();
  await button(page, 'Make it a species').click();
  await expect(field(page, 'Scientific name')).toHaveValue('Lithobates catesbeianus');
  await page.getByRole('radio', { name: /^Amphibian/ }).click();
  await page.getByRole('radio', { name: /^Low/ }).click();
  await button(page, 'Save').click();
  await expect(shown(page, '1 sighting moved')).toBeVisible();

  await button(page, 'Merge into another species').click();
  await button(page, /^American bullfrog/).click();
  await expect(shown(page, /American bullfrog will be unpublished/)).toBeVisible();
  await answer(page, 'Merge');
  await expect(field(page, 'Scientific name')).toHaveValue('Rana catesbeiana');
  expect(await stored()).toMatchObject({ speciesId: kept.id, taxonName: null });
});
