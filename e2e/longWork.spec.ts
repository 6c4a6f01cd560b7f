import { button, chooseFile, expect, shown, test } from './support/fixtures';

const HEADER = 'group,commonName,scientificName,description,conservationStatus,climateSensitivity';
const sheetOf = (rows: number) =>
  [
    HEADER,
    ...Array.from({ length: rows }, (_, at) => `fish,Fish ${at},Piscis n${at},A fish.,LC,low`),
  ].join('\n');

test('a long preview shows its progress and can be cancelled, and the next one works', async ({
  deviceOf,
  reviewer,
  expectedConsole,
}) => {
  expectedConsole.push(/status of 409/, /Cancelled/);
  const page = await deviceOf(reviewer);
  await page.goto('/app/staff/import');
  await chooseFile(page, 'Choose guide files', 'species.csv', sheetOf(10_000));
  await expect(shown(page, /(Reading|Checking)… \d+%/)).toBeVisible({ timeout: 60_000 });
  await button(page, 'Cancel').click();
  await expect(shown(page, 'Cancelled. Nothing was changed.')).toBeVisible();

  await chooseFile(page, 'Choose guide files', 'species.csv', sheetOf(1));
  await expect(shown(page, '1 new, 0 changed, 0 unchanged')).toBeVisible({ timeout: 60_000 });
});
