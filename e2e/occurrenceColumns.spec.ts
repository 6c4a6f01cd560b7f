import {
  addSpecies,
  button,
  checkAccess,
  chooseFile,
  expect,
  shown,
  test,
} from './support/fixtures';

test('a reviewer says which column is which, and which projection, over a map', async ({
  deviceOf,
  reviewer,
  expectedConsole,
}) => {
  expectedConsole.push(/400.*\/imports\/occurrences/);
  const { scientificName } = await addSpecies(reviewer);
  const page = await deviceOf(reviewer);
  await page.goto('/app/staff/import');
  const rows = ['700200,5245300', '715000,5270000'].map((place) => `${scientificName},${place}`);
  await chooseFile(
    page,
    'Choose an occurrence file',
    'survey.csv',
    ['Critter,Across,Up', ...rows].join('\n'),
  );
  await expect(shown(page, /has no column for species name/)).toBeVisible();

  const columns = { 'Species name': 'Critter', Latitude: 'Up', Longitude: 'Across' };
  for (const [column, heading] of Object.entries(columns)) {
    await button(page, new RegExp(`^${column}`)).click();
    await page.getByRole('radio', { name: heading, exact: true }).click();
  }
  await page.getByRole('radio', { name: 'UTM', exact: true }).click();
  await expect(shown(page, /does not say which UTM zone/)).toBeVisible();
  await expect(button(page, 'Import these records')).toBeDisabled();
  await page.getByRole('radio', { name: '11', exact: true }).click();
  await expect(shown(page, /On or near the reservation: 2/)).toBeVisible();
  await checkAccess(page);
  await button(page, 'Import these records').click();
  await expect(page.getByRole('dialog')).toContainText('2 of 2 rows used');
});
