import { GROUPS } from '@field-guide/core';

import {
  addMedia,
  addSighting,
  addSpecies,
  button,
  checkAccess,
  chooseFile,
  expect,
  field,
  goOffline,
  listenToAudio,
  picture,
  review,
  shown,
  syncBadge,
  test,
  tone,
} from './support/fixtures';

const heading = (page, name: string) => page.getByRole('heading', { name, exact: true });

test('acceptance 1: with nothing published, a student sees "No species published yet"', async ({
  deviceOf,
  student,
  reviewer,
}) => {
  await addSpecies(reviewer, { published: false });
  const page = await deviceOf(student);
  await expect(shown(page, 'No species published yet')).toBeVisible();
  await expect(button(page, 'Add species')).toHaveCount(0);
});

test('acceptance 2: a mammal shows Tracks, and a bird shows songs and calls but no Tracks', async ({
  deviceOf,
  student,
  reviewer,
}) => {
  const mammal = await addSpecies(reviewer);
  await addMedia(reviewer, await picture(), {
    speciesId: mammal.id,
    kind: 'track',
    trackSizeMm: 150,
    gaitNote: 'A waddle.',
  });
  const bird = await addSpecies(reviewer, { group: 'bird', commonName: 'Dipper' });
  for (const kind of ['song', 'call'])
    await addMedia(reviewer, tone(1), { speciesId: bird.id, kind });

  const page = await deviceOf(student);
  await button(page, /^Beaver/).click();
  await expect(heading(page, 'Tracks')).toBeVisible();
  await expect(shown(page, /150 mm/)).toBeVisible();
  await expect(heading(page, 'Sounds')).toHaveCount(0);
  await button(page, 'Back').click();
  await button(page, /^Dipper/).click();
  for (const control of [
    heading(page, 'Songs and calls'),
    button(page, 'Song'),
    button(page, 'Call'),
  ])
    await expect(control).toBeVisible();
  await expect(heading(page, 'Tracks')).toHaveCount(0);
});

test('acceptance 3: after one name button and then the other, only the second clip plays', async ({
  deviceOf,
  student,
  reviewer,
}) => {
  // Made-up letters, not words.
  const nameSalish = 'zzq\u0313\u02B7\u026Bx\u0323';
  const { id: speciesId } = await addSpecies(reviewer, {
    nameSalish,
    nameKootenai: 'zz\u023C\u0294\u2C61',
  });
  await addMedia(reviewer, tone(50), { speciesId, kind: 'nameSalish' });
  await addMedia(reviewer, tone(60), { speciesId, kind: 'nameKootenai' });
  const page = await deviceOf(student);
  const audio = await listenToAudio(page);
  await page.getByRole('searchbox').fill("zzq'wlx");
  await button(page, /Matched in Salish/).click();
  await expect(shown(page, nameSalish)).toHaveCSS('font-family', 'Andika');

  await button(page, /^Salish/).click();
  await expect.poll(audio).toEqual(['started 50', 'playing 50']);
  await button(page, /^Kootenai/).click();
  await expect.poll(audio).toEqual(['started 50', 'started 60', 'playing 60']);
  await button(page, 'Back').click();
  await expect.poll(audio).toEqual(['started 50', 'started 60']);
});

test('one species of each group reads offline after a reload, with its map and sound', async ({
  deviceOf,
  student,
  reviewer,
}) => {
  for (const [index, group] of GROUPS.entries()) {
    const { id: speciesId } = await addSpecies(reviewer, { group, commonName: `Test ${group}` });
    await addMedia(reviewer, await picture(`#${index}08060`), { speciesId, kind: 'photo' });
    await addMedia(reviewer, tone(20 + index), { speciesId, kind: 'sound' });
    await review(reviewer, await addSighting(student, { speciesId }), { decision: 'approve' });
  }
  const page = await deviceOf(student);
  await goOffline(page);
  const audio = await listenToAudio(page);
  for (const [index, group] of GROUPS.entries()) {
    await button(page, new RegExp(`^Test ${group}`)).click();
    await expect(
      button(page, /Open full screen/)
        .locator('img')
        .last(),
    ).toHaveJSProperty('naturalWidth', 800);
    await expect(button(page, /^Salish/)).toContainText('Recording unavailable');
    await button(page, 'Sound').click();
    await expect.poll(audio).toContain(`playing ${20 + index}`);
    await page.getByRole('radio', { name: 'Whole range' }).click();
    for (const part of ['map-shape', 'map-density'])
      await expect(page.getByTestId(part)).toBeVisible();
    await button(page, 'Back').click();
  }
  await expect(syncBadge(page)).toHaveText(/Offline/);
});

test("the map pans, zooms and counts a cell, and leaves the page's scrolling alone", async ({
  deviceOf,
  student,
  reviewer,
}) => {
  const { id: speciesId } = await addSpecies(reviewer, { description: 'Words. '.repeat(200) });
  for (let round = 0; round < 2; round++)
    await review(reviewer, await addSighting(student, { speciesId }), { decision: 'approve' });
  const page = await deviceOf(student);
  await button(page, /^Beaver/).click();
  const map = page
    .getByRole('application', { name: /Range map: Beaver. It lives here.*Records: 2/ })
    .last();
  const cell = page.getByTestId('map-density').last();
  const middleOf = async (part) => {
    const { x, y, width, height } = (await part.boundingBox())!;
    return [x + width / 2, y + height / 2] as const;
  };
  const outline = () => page.getByTestId('map-shape').last().getAttribute('d');

  await expect(page.getByRole('radio', { name: 'Reservation' })).toBeChecked();
  await page.getByRole('radio', { name: 'Whole range' }).click();
  await map.hover();
  await page.mouse.click(...(await middleOf(cell)));
  await expect(shown(page, /^2 records somewhere in this square/)).toBeVisible();
  const [before, [, top]] = [await outline(), await middleOf(map)];
  await page.mouse.wheel(0, -60);
  await expect.poll(async () => (await middleOf(map))[1]).toBeGreaterThan(top);
  expect(await outline()).toBe(before);

  await button(page, 'Show the map full screen').click();
  await expect(page.getByRole('dialog').getByTestId('map-density')).toBeVisible();
  const [x, y] = await middleOf(cell);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 80, y + 50, { steps: 4 });
  await page.mouse.up();
  await expect
    .poll(() => middleOf(cell))
    .toEqual([expect.closeTo(x - 80, -1), expect.closeTo(y + 50, -1)]);
  const panned = await outline();
  const { width } = (await cell.boundingBox())!;
  await page.mouse.wheel(0, -100);
  await expect.poll(outline).not.toBe(panned);
  await expect.poll(async () => (await cell.boundingBox())!.width).toBeCloseTo(width, 0);
});

test('a reviewer imports a sheet after seeing its plan, then occurrences, and undoes them', async ({
  deviceOf,
  reviewer,
}) => {
  const page = await deviceOf(reviewer);
  await page.goto('/app/staff/import');
  const sheet = (climate: string) =>
    `Group;Common name;Scientific name;Status;Climate sensitivity\nBirds;Osprey;Pandion haliaetus;Least Concern;${climate}`;
  await chooseFile(page, 'Choose guide files', 'species.csv', sheet('hot'));
  await expect(shown(page, 'species.csv, row 2, column climateSensitivity')).toBeVisible();
  await button(page, 'Close').click();
  await chooseFile(page, 'Choose guide files', 'species.csv', sheet('Low'));
  await expect(shown(page, '1 new, 0 changed, 0 unchanged')).toBeVisible();
  await checkAccess(page);
  await button(page, 'Import').click();
  await expect(shown(page, 'Guide files imported')).toBeVisible();

  await chooseFile(
    page,
    'Choose an occurrence file',
    'records.csv',
    'species,lat,lng\nPandion haliaetus,47.3,-114.3\nLynx rufus,47,-114',
  );
  await expect(page.getByRole('dialog')).toContainText(/1 of 2 rows used[^]*Lynx rufus/);
  await button(page, 'Undo this import').click();
  await button(page, 'Undo import').click();
  await expect(shown(page, 'Import undone')).toBeVisible();

  await page.goto('/app/staff/species');
  await button(page, 'Select').click();
  await page.getByRole('checkbox', { name: 'All listed' }).click();
  await button(page, 'Publish 1').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Publish 1' }).click();
  await expect(button(page, /^Osprey/)).toContainText(/Lacks photo, range, song.*Published/);

  await button(page, /^Osprey/).click();
  await field(page, 'Description').fill('Not saved.');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Description')).toHaveValue('Not saved.');
});
