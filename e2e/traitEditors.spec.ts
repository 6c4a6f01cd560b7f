import type { Page } from '@playwright/test';

import {
  addMedia,
  addSpecies,
  button,
  checkAccess,
  expect,
  field,
  picture,
  shown,
  test,
} from './support/fixtures';

const tick = (page: Page, name: string) =>
  page.getByRole('checkbox', { name, exact: true }).click();
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

test('a reviewer taps in traits, months, look-alikes and marks, and a reload loses none', async ({
  deviceOf,
  reviewer,
}) => {
  const { id } = await addSpecies(reviewer, {
    group: 'mammal',
    commonName: 'Beaver',
    scientificName: 'Castor canadensis',
  });
  await addSpecies(reviewer, {
    group: 'mammal',
    commonName: 'Muskrat',
    scientificName: 'Ondatra zibethicus',
    published: false,
  });
  const photo = await addMedia(reviewer, await picture(), { speciesId: id, kind: 'photo' });
  const page = await deviceOf(reviewer);
  await page.goto('/app/staff/species');
  await expect(button(page, /^Beaver/)).toContainText('traits, months');
  await button(page, /^Beaver/).click();

  await button(page, 'Colour: Not set').click();
  await tick(page, 'Rusty');
  await tick(page, 'Brown');
  await button(page, 'Tail: Not set').click();
  await tick(page, 'Flat tail');
  await expect(button(page, /^Bill/)).toHaveCount(0);
  await choose(page, 'Bird');
  await expect(shown(page, /no longer suit it.*Tail: Flat tail/)).toBeVisible();
  await choose(page, 'Mammal');
  await tick(page, 'Jun');
  await tick(page, 'Apr');
  await choose(page, 'Native');
  await button(page, 'Add a look-alike').click();
  await expect(page.getByRole('dialog')).not.toContainText('Beaver');
  await button(page, /^Muskrat/).click();
  await field(page, 'How to tell it from Muskrat').fill('Its tail is thin.');
  await checkAccess(page);
  await page.reload();
  await expect(button(page, 'Colour: Rusty, Brown')).toBeVisible();
  await button(page, 'Save').click();
  await expect
    .poll(() => reviewer.get(`/species/${id}`))
    .toMatchObject({
      traits: ['colour:rust', 'colour:brown', 'tail:flat'],
      months: [4, 6],
      origin: 'native',
      lookAlikes: [
        { name: 'Ondatra zibethicus', difference: 'Its tail is thin.', notInGuide: false },
      ],
    });

  await button(page, 'Preview').click();
  await expect(page.getByRole('dialog')).toContainText('Native');
  await button(page, 'Close').press('Enter');

  await button(page, /^Photo/).click();
  const sheet = page.getByRole('dialog');
  const save = sheet.getByRole('button', { name: 'Save' });
  await field(page, 'Form').fill('Kit');
  await sheet.getByRole('button', { name: 'Size: Not set' }).click();
  await tick(page, 'Like a shoe');
  const board = page.getByTestId('mark-board');
  async function tapAt(x: number, y: number) {
    const { width, height } = (await board.boundingBox())!;
    await board.click({ position: { x: x * width, y: y * height } });
  }
  await tapAt(0.2, 0.2);
  await save.click();
  await expect(shown(page, /A mark's label/)).toBeVisible();
  await field(page, 'Label of mark 1').fill('Flat tail');
  await button(page, /^Move mark 1/).click();
  await tapAt(0.8, 0.7);
  await button(page, 'Add a mark').press('Enter');
  await button(page, /^Move mark 2/).press('Shift+ArrowLeft');
  await button(page, 'Move it up').press('Enter');
  await field(page, 'Label of mark 2').fill('Small ears');
  await checkAccess(page);
  await save.click();
  await expect
    .poll(() => reviewer.get(`/media-assets/${photo.id}`))
    .toMatchObject({
      form: 'Kit',
      traits: ['size:shoe'],
      marks: [
        { label: 'Flat tail', x: expect.closeTo(0.8, 1.7), y: expect.closeTo(0.7, 1.7) },
        { label: 'Small ears', x: 0.4, y: 0.49 },
      ],
    });
});
