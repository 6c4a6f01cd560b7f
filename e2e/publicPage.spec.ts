import { readFile } from 'node:fs/promises';

import { unzipSync } from 'fflate';
import Papa from 'papaparse';

import {
  addArea,
  addMedia,
  addSpecies,
  answer,
  AT_THE_RIVER,
  button,
  expect,
  field,
  picture,
  review,
  shown,
  signInByApi,
  test,
} from './support/fixtures';

test('the page and the exports show what a child agreed to, under a single first name', async ({
  newDevice,
  deviceOf,
  server,
  schoolClass: { joinCode },
  reviewer,
  expectedConsole,
}) => {
  const fish = (commonName, scientificName, fields = {}) =>
    addSpecies(reviewer, { group: 'fish', commonName, scientificName, ...fields });
  await fish('Bull Trout', 'Salvelinus confluentus', { sensitiveLocation: true });
  const brook = await fish('Brook Trout', 'Salvelinus fontinalis');
  await fish('Lake Trout', 'Salvelinus namaycush', { published: false });
  const email = 'child@example.org';
  const child = await signInByApi(server, { email, role: 'student', joinCode });

  const page = await newDevice(AT_THE_RIVER);
  await page.goto('/app/');
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send me a code').click();
  await field(page, 'Six-digit code').fill(await server.codeFor(email));
  await page.getByRole('radio', { name: /student/i }).click();
  await button(page, 'Sign in').click();
  async function mendName(wrong: string, right: string) {
    await field(page, 'Your first name').fill(wrong);
    await page.keyboard.press('Enter');
    await expect(shown(page, /Type only your first name/)).toBeVisible();
    await field(page, 'Your first name').fill(right);
    await page.keyboard.press('Enter');
  }
  await mendName('Surname, First', 'First');
  await button(page, 'Settings').click();
  await button(page, /^First/).click();
  await mendName('First.Surname', 'First-Surname');
  await answer(page, 'No');
  await expect(shown(page, /Take your last name out/)).toBeVisible();
  expect((await child.get('/me')).displayName).toBe('First');
  await field(page, 'Your first name').fill('Mary-Jane');
  await button(page, 'Save').click();
  await answer(page, 'Yes, all of it');
  await expect(field(page, 'Your first name')).toBeHidden();

  for (const [name, preview] of [
    ['Bull Trout', /Place withheld$/],
    ['Brook Trout', /° W · Mary-Jane, Grade 7 Science$/],
  ] as const) {
    await page.goto('/app/');
    await button(page, new RegExp(`^${name}`)).click();
    await button(page, 'Report sighting').click();
    await page.getByRole('switch').click();
    await shown(page, preview).scrollIntoViewIfNeeded();
    await button(page, 'Submit').click();
    await expect(button(page, new RegExp(`^${name} ×.*Submitted`))).toBeVisible();
  }
  await expect.poll(async () => (await child.get('/sightings')).items).toHaveLength(2);
  await addArea(reviewer);
  for (const sighting of (await child.get('/sightings')).items) {
    await review(reviewer, sighting, { decision: 'approve', speciesId: brook.id });
  }

  await addMedia(reviewer, await picture(), { speciesId: brook.id, kind: 'photo' });

  expectedConsole.push(/400.*group=birds/);
  await page.goto('/students?group=birds');
  await page.getByRole('link', { name: 'Fish' }).click();
  await expect(page.getByRole('listitem')).toHaveText([
    /Brook Trout.*° W\s+Mary-Jane, Grade 7 Science/s,
    /Brook Trout × 1\s+\w+ \d{4}\s+Place withheld\s*$/,
  ]);

  await expect(page.locator('img').first()).toHaveJSProperty('naturalWidth', 320);
  await expect(page.getByRole('row').last().getByRole('cell')).toHaveText(['2', '1']);

  const desk = await deviceOf(reviewer);
  await desk.goto('/app/staff/export');
  async function exportedIds() {
    const download = desk.waitForEvent('download');
    await button(desk, 'Export').click();
    const text = await readFile(await (await download).path(), 'utf8');
    const rows = Papa.parse<any>(text, { header: true, skipEmptyLines: true }).data;
    return rows.map(({ occurrenceID }) => occurrenceID).sort();
  }
  await expect(shown(desk, /on the student page or not.*with no names, notes/)).toBeVisible();
  const sharedIds = await exportedIds();
  expect(sharedIds).toHaveLength(2);

  await desk.getByRole('radio', { name: 'Darwin Core Archive' }).click();
  await field(desk, 'Title').fill('Stream sightings');
  await field(desk, 'Organization').fill('Example department');
  await field(desk, 'Contact e-mail address').fill('data@example.org');
  await button(desk, 'Export').click();
  await expect(shown(desk, /needs a license/).first()).toBeVisible();
  await desk.getByRole('radio', { name: 'CC BY 4.0' }).click();
  const archive = desk.waitForEvent('download');
  await button(desk, 'Export').click();
  const files = unzipSync(await readFile(await (await archive).path()));
  expect(Buffer.from(files['eml.xml']).toString()).toMatch(/Example department.*licenses\/by\/4/s);
  expect(Buffer.from(files['occurrence.csv']).toString()).toContain(sharedIds[0]);

  await desk.getByRole('radio', { name: 'Darwin Core CSV' }).click();
  await desk.getByRole('radio', { name: /^Exact/ }).click();
  await expect(shown(desk, /may name a child.*taken down are included/)).toBeVisible();
  expect(await exportedIds()).toEqual(sharedIds);

  await button(desk, 'All species').click();
  await button(desk, /^Lake Trout/).click();
  await button(desk, 'Export').click();
  await expect(shown(desk, /nothing to export/)).toBeVisible();
});
