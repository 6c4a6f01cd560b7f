import {
  addSpecies,
  AT_THE_RIVER,
  button,
  checkAccess,
  chooseFile,
  expect,
  goOffline,
  shown,
  syncBadge,
  test,
} from './support/fixtures';

test('a new threat protects a species, and a sheet undoes that only where it is ticked', async ({
  deviceOf,
  reviewer,
}) => {
  const { id } = await addSpecies(reviewer);
  const stored = () => reviewer.get(`/species/${id}`);
  const page = await deviceOf(reviewer);
  await page.goto(`/app/staff/species/${id}`);
  await page
    .getByRole('radiogroup', { name: /^Conservation status/ })
    .getByRole('radio', { name: 'Endangered', exact: true })
    .click();
  await expect(page.getByRole('switch', { name: 'Sensitive location' })).toBeChecked();
  await button(page, 'Save').click();
  await expect.poll(stored).toMatchObject({ sensitiveLocation: true });

  await page.goto('/app/staff/import');
  await page.getByRole('switch', { name: 'Publish now' }).click();
  const sheet = [
    'group,commonName,species,status,climateSensitivity,sensitiveLocation,published',
    'mammal,Beaver,Castor canadensis,LC,low,no,yes',
    'bird,Osprey,Pandion haliaetus,LC,low,no,no',
  ].join('\n');
  const expose = page.getByRole('checkbox', { name: 'Beaver: make its places public' });
  await chooseFile(page, 'Choose guide files', 'species.csv', sheet);
  await expect(expose).not.toBeChecked();
  await checkAccess(page);
  await button(page, 'Import').click();
  await expect.poll(stored).toMatchObject({ conservationStatus: 'LC', sensitiveLocation: true });
  expect((await reviewer.get('/guide')).changed.species).toHaveLength(1);

  await chooseFile(page, 'Choose guide files', 'species.csv', sheet);
  await expose.click();
  await expect(shown(page, '0 new, 1 changed, 1 unchanged')).toBeVisible();
  await button(page, 'Import').click();
  await expect.poll(stored).toMatchObject({ sensitiveLocation: false });
});

test('a report made after a student was removed stays out of the class', async ({
  deviceOf,
  reviewer,
  teacher,
  student,
  schoolClass,
}) => {
  const { id } = await addSpecies(reviewer);
  const page = await deviceOf(student, AT_THE_RIVER);
  await goOffline(page);
  async function report(pending: number) {
    await page.goto(`/app/species/${id}`);
    await button(page, 'Report sighting').click();
    await expect(shown(page, /within 8/i)).toBeVisible();
    await button(page, 'Submit').click();
    await expect(syncBadge(page)).toHaveText(new RegExp(`Pending ${pending}`));
  }
  await report(1);
  await teacher.send('DELETE', `/classes/${schoolClass.id}/roster/${student.user.id}`);
  await report(2);
  await page.context().setOffline(false);
  await expect(syncBadge(page)).toHaveText(/Synced/);

  expect((await student.get('/sightings')).items).toHaveLength(2);
  expect((await teacher.get('/sightings')).items).toHaveLength(1);
});
