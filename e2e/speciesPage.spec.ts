import { DEFAULT_SETTINGS, wallClock } from '@field-guide/core';

import {
  addMedia,
  addSpecies,
  button,
  checkAccess,
  expect,
  picture,
  shown,
  test,
} from './support/fixtures';

const SMALL_PHONE = { viewport: { width: 360, height: 640 } };
const DANGER = 'Stop, and back away slowly. Never try to touch it or to move it.';

test("a species' first screen warns, labels its picture and leads to its facts, look-alikes and tracks", async ({
  deviceOf,
  student,
  reviewer,
}) => {
  const { id: speciesId } = await addSpecies(reviewer, {
    description: 'Words. '.repeat(200),
    danger: DANGER,
    lengthCm: 100,
    months: [11, 12, 1, 2],
    origin: 'native',
    localStatus: 'threatened',
    voice: 'A slap of the tail.',
    unchecked: true,
    lookAlikes: [{ name: 'Ondatra zibethicus', difference: 'Its tail is thin.' }],
  });
  await addSpecies(reviewer, { commonName: 'Muskrat', scientificName: 'Ondatra zibethicus' });
  const add = async (fields) => addMedia(reviewer, await picture(), { speciesId, ...fields });
  await add({ kind: 'photo', caption: 'Low.', marks: [{ label: 'Flat tail', x: 0.6, y: 0.5 }] });
  await add({ kind: 'photo', position: 1, form: 'Kit' });
  await add({ kind: 'track', position: 2, trackPart: 'trail', gaitNote: 'A waddle.' });
  await add({ kind: 'track', position: 3, trackPart: 'hind', trackSizeMm: 150 });
  await add({ kind: 'track', position: 4, trackPart: 'front', trackSizeMm: 75 });

  const page = await deviceOf(student, SMALL_PHONE);
  await button(page, /^Beaver.*Danger.*Threatened here/).click();
  const climate = button(page, 'Climate risk: Low');
  for (const part of [
    shown(page, /Tell an adult now/),
    shown(page, 'Flat tail'),
    button(page, /^Length: 39.in/),
    button(page, 'Months here: Nov to Feb'),
    button(page, 'Origin: Native'),
    button(page, 'Status here: Threatened'),
    climate,
  ])
    await expect(part).toBeInViewport({ ratio: 0.99 });
  await expect(shown(page, /not yet checked/)).toHaveCount(1);
  await expect(shown(page, 'A slap of the tail.')).toBeVisible();
  await checkAccess(page);

  await button(page, /Look for: Flat tail/).click();
  const dialog = page.getByRole('dialog');
  const offCentre = async () => (await dialog.getByTestId('mark-spot').boundingBox())!.x + 3 - 180;
  await expect.poll(offCentre).toBeCloseTo(36, -1);
  await dialog.getByRole('button', { name: 'Zoom in' }).click();
  await expect.poll(offCentre).toBeCloseTo(72, -1);
  await dialog.getByRole('button', { name: 'Hide the labels' }).click();
  await expect(shown(page, 'Flat tail')).toHaveCount(0);
  await button(page, 'Close').click();

  await climate.click();
  await expect(shown(page, /Its ponds hold water/)).toBeInViewport();
  await button(page, /^Muskrat/).click();
  await expect(dialog).toContainText(/Beaver.*Flat tail.*Muskrat.*Its tail is thin/);
  await checkAccess(page);
  await button(page, 'Close').click();
  await expect(button(page, /^(Front foot|Hind foot|Trail)/)).toHaveText([
    /Front foot75 mm/,
    /Hind foot150 mm/,
    'Trail',
  ]);

  await button(page, 'Report sighting').click();
  await expect(page).toHaveURL(/sighting\/new/);
  await expect(shown(page, /A report does not call for help/).last()).toBeInViewport();
  await page.goto('/app/tracks');
  await expect(button(page, /^Beaver/)).toHaveText([/Front foot/, /Hind foot/]);
  await page.getByRole('radio', { name: 'Trails' }).click();
  await expect(button(page, /^Beaver/)).toHaveCount(1);
});

test('the list says how a search matched and what a filter hides, and opens at the form found', async ({
  deviceOf,
  student,
  reviewer,
}) => {
  const thisMonth = wallClock(Date.now(), DEFAULT_SETTINGS.timeZone).month() + 1;
  for (let number = 0; number < 12; number++)
    await addSpecies(reviewer, {
      commonName: `Moose ${number}`,
      scientificName: `Alces ${number}`,
    });
  const { id: speciesId } = await addSpecies(reviewer, {
    group: 'bird',
    commonName: 'Mallard',
    traits: ['birdShape:duck', 'colour:green'],
    months: [((thisMonth + 5) % 12) + 1],
  });
  await addMedia(reviewer, await picture(), { speciesId, kind: 'photo' });
  const hen = { speciesId, kind: 'photo', position: 1, form: 'Hen', traits: ['colour:brown'] };
  await addMedia(reviewer, await picture('#806040'), hen);

  const page = await deviceOf(student, SMALL_PHONE);
  await button(page, /^Moose 4/).scrollIntoViewIfNeeded();
  await page.getByRole('searchbox').fill('mouse');
  await expect(shown(page, /^Near spellings/)).toBeInViewport();

  await button(page, 'Filter').click();
  await page.getByRole('radio', { name: 'Here this month' }).click();
  await button(page, /^Show 12 species/).click();
  await page.getByRole('searchbox').fill('brown duck');
  await expect(shown(page, 'A filter hides 1 match.')).toBeVisible();
  await button(page, 'Clear the filters').click();
  await expect(shown(page, 'Animals that fit your words')).toBeVisible();

  await button(page, 'Show as pictures').click();
  await checkAccess(page);
  await button(page, /^Mallard.*Hen/).click();
  await expect(page.getByRole('radio', { name: 'Hen' })).toBeChecked();
  await expect(button(page, /^Mallard, Hen/)).toBeInViewport({ ratio: 0.9 });
});
