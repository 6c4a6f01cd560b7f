import {
  addSighting,
  addSpecies,
  button,
  checkAccess,
  expect,
  review,
  shown,
  test,
} from './support/fixtures';

const RONAN = { lat: 47.53, lng: -114.11 };
const DIXON = { lat: 47.31, lng: -114.31 };

/** A day well inside that month, in the past year. */
function lately(month: number) {
  const day = new Date();
  do day.setUTCDate(day.getUTCDate() - 1);
  while (day.getUTCMonth() + 1 !== month || Math.abs(day.getUTCDate() - 15) > 10);
  return day.toISOString();
}
const [JANUARY, JULY] = [lately(1), lately(7)];

test('marks keep clear of names, give true totals by tap, key and season, and hold still in a zoom', async ({
  deviceOf,
  student,
  teacher,
  reviewer,
}) => {
  const beaver = await addSpecies(reviewer);
  const trout = await addSpecies(reviewer, {
    group: 'fish',
    commonName: 'Bull trout',
    scientificName: 'Salvelinus confluentus',
    sensitiveLocation: true,
  });
  const seen = [
    [student, RONAN, JULY],
    [teacher, RONAN, JULY],
    [teacher, RONAN, JANUARY],
    [teacher, DIXON, JULY],
  ] as const;
  for (const { id: speciesId } of [beaver, trout])
    for (const [author, point, observedAt] of seen) {
      const sighting = await addSighting(author, { speciesId, ...point, observedAt });
      await review(reviewer, sighting, { decision: 'approve' });
    }
  const page = await deviceOf(student, { viewport: { width: 360, height: 640 } });
  await button(page, /^Beaver/).click();
  await page.getByRole('radio', { name: 'Reservation' }).click();
  const map = page.getByRole('application', { name: /Range map/ }).last();
  const chosen = page.getByTestId('map-chosen');
  const middleOf = async (part) => {
    const { x, y, width, height } = (await part.boundingBox())!;
    return [x + width / 2, y + height / 2] as const;
  };
  const numbers = map.locator('text', { hasText: /^\d+$/ });
  await expect(numbers).toHaveText(['3', '1']);
  await expect(page.getByTestId('map-own')).toHaveCount(1);

  const boxesOf = (parts) =>
    parts.evaluateAll((all) => all.map((part) => part.getBoundingClientRect().toJSON()));
  const names = await boxesOf(map.locator('text', { hasText: /^\D+$/ }));
  expect(names.length).toBeGreaterThan(0);
  for (const mark of await boxesOf(numbers))
    expect(
      names.filter(
        ({ left, top, right, bottom }) =>
          left < mark.right && mark.left < right && top < mark.bottom && mark.top < bottom,
      ),
    ).toEqual([]);

  await button(page, 'Go to the next mark of records').press('Enter');
  await expect(shown(page, /^3 records somewhere in this square.*Near Ronan/)).toBeVisible();
  await page.getByRole('radio', { name: /^Summer. Records here: June 0, July 3/ }).press('Space');
  await expect(shown(page, /^2 records somewhere in this square/)).toBeVisible();
  await checkAccess(page);

  await map.hover();
  const [x, y] = await middleOf(chosen);
  for (let presses = 0; presses < 4; presses++) await button(page, 'Zoom in').click();
  await expect(page.getByTestId('map-squares')).toBeVisible();
  expect(await middleOf(chosen)).toEqual([expect.closeTo(x, -1), expect.closeTo(y, -1)]);
  await page.mouse.click(x - 40, y);
  await expect(chosen).toHaveCount(0);
  await expect(shown(page, /records somewhere/)).toHaveCount(0);
  await button(page, 'Zoom in').click();

  await button(page, 'Layers and key').click();
  await page.getByRole('checkbox', { name: 'Records' }).click();
  await button(page, 'Close').click();
  await expect(shown(page, /your own sighting/)).toHaveCount(0);

  await button(page, 'Back').click();
  await button(page, /^Bull trout/).click();
  await page.getByRole('radio', { name: 'Reservation' }).click();
  await expect(page.getByTestId('map-squares')).toBeVisible();
  await expect(shown(page, /cannot be shown by season/)).toBeVisible();
  await expect(page.getByRole('radio', { name: /^Summer/ })).toHaveCount(0);
});
