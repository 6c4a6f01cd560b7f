import { featuresOf } from '../backend/test/imports/rangeFiles';
import {
  addSpecies,
  button,
  checkAccess,
  chooseFile,
  expect,
  field,
  shown,
  test,
} from './support/fixtures';

const line = (lat: number) => [-114.3, -114.2, -114.1].map((lng, at) => [lng, lat + at / 50]);
const box = (south: number) => ({
  type: 'Polygon',
  coordinates: [[-120, -105, -105, -120, -120].map((lng, at) => [lng, south + (at & 2) * 4])],
});

test('a reviewer adds a season from a coded file, and local waters by name', async ({
  deviceOf,
  reviewer,
}) => {
  const { id } = await addSpecies(reviewer, { sensitiveLocation: true });
  await reviewer.put('map-layers', {
    name: 'Streams',
    kind: 'water',
    geometry: { type: 'MultiLineString', coordinates: [47.3, 47.4, 47.5].map(line) },
    labels: ['Example Creek', 'Sample Creek', 'Example Creek'],
  });
  const page = await deviceOf(reviewer);
  const stored = async () => (await reviewer.get('/ranges')).items;
  const save = () => page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await page.goto(`/app/staff/species/${id}`);

  await page.getByText('Add a range').click();
  const file = featuresOf(
    [{ presence: 1, origin: 1, seasonal: 2 }, box(42)],
    [{ presence: 1, origin: 1, seasonal: 3 }, box(30)],
    [{ presence: 5, origin: 1, seasonal: 3 }, box(20)],
  );
  await chooseFile(page, 'Choose a file', 'range.geojson', file);
  await expect(shown(page, /1 part where it has died out/)).toBeVisible();
  await page.getByLabel('Season in the file').getByText('Winter').click();
  await expect(button(page, 'Use this shape')).toBeEnabled();
  await button(page, 'Use this shape').click();
  await expect(shown(page, /a range is drawn exactly/)).toBeVisible();
  await checkAccess(page);
  await save();
  await expect.poll(stored).toMatchObject([{ kind: 'winter', geometry: box(30) }]);

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByText('Add a range').click();
  await page.getByText('Local waters or places').click();
  await button(page, 'Pick streams by name').click();
  await page.getByRole('checkbox', { name: 'Example Creek' }).click();
  await button(page, 'Use these streams').click();
  await field(page, 'Label').fill('Creeks');
  await save();
  const geometry = { type: 'MultiLineString', coordinates: [47.3, 47.5].map(line) };
  await expect.poll(stored).toContainEqual(expect.objectContaining({ kind: 'local', geometry }));
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the layer sheet offers records today, and not for a future', async ({
  deviceOf,
  reviewer,
}) => {
  const { id } = await addSpecies(reviewer);
  await reviewer.put('ranges', {
    speciesId: id,
    kind: 'future',
    label: '2080',
    credit: 'Made up',
    geometry: box(42),
  });
  const page = await deviceOf(reviewer);
  const layers = page.getByRole('dialog').getByRole('checkbox');
  await page.goto(`/app/species/${id}`);
  await button(page, 'Layers and key').click();
  await expect(layers).toHaveText(['Its range', 'Records']);
  await button(page, 'Close').click();
  await page.getByRole('radio', { name: '2080' }).click();
  await button(page, 'Layers and key').click();
  await expect(layers).toHaveText(['Its range']);
});
