import type { Page } from '@playwright/test';

import {
  addArea,
  addMedia,
  addSighting,
  addSpecies,
  AT_THE_RIVER,
  button,
  chooseFile,
  expect,
  field,
  openTab,
  picture,
  review,
  shown,
  syncBadge,
  test,
} from './support/fixtures';

const fixWithin = (accuracy: number) => ({ ...AT_THE_RIVER.geolocation, accuracy });

test('a report holds the place, time and photos that were meant, and a quiz outlasts Back', async ({
  deviceOf,
  student,
  reviewer,
}) => {
  await addArea(reviewer);
  for (const commonName of ['Mink', 'Elk', 'Otter', 'Coyote']) {
    const { id } = await addSpecies(reviewer, {
      commonName,
      scientificName: `${commonName} testus`,
    });
    await addMedia(reviewer, await picture(), { speciesId: id, kind: 'track', trackSizeMm: 50 });
  }
  const page = await deviceOf(student, { ...AT_THE_RIVER, geolocation: fixWithin(20_000) });
  const sightings = async () => (await student.get('/sightings')).items;
  await openTab(page, 'Areas');
  await expect(shown(page, /cannot tell which area/)).toBeVisible();
  await expect(shown(page, /You are in:/)).toHaveCount(0);

  await openTab(page, 'My Sightings');
  await button(page, 'Report sighting').click();
  await expect(shown(page, /20000 m. Wait a moment/)).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 120_000);
  await page.context().setGeolocation(fixWithin(8));
  await expect(shown(page, /GPS within 8\sm/)).toBeVisible();

  const when = page.getByLabel('Date and time', { exact: true });
  const now = await when.inputValue();
  await when.fill('20277-01-01T12:00');
  await button(page, 'Submit').click();
  await expect(shown(page, /Check the year/).first()).toBeVisible();
  await page.reload();
  await when.fill(now);
  for (const number of [1, 2]) {
    await chooseFile(page, 'Choose photo', 'same.jpg', await picture());
    await expect(button(page, `Remove photo ${number}`)).toBeVisible();
  }
  await button(page, 'Submit').click();
  await expect(syncBadge(page)).toHaveText(/Synced/);
  await expect.poll(sightings).toMatchObject([{ accuracyM: 8 }]);
  await button(page, /^Unknown × 1/).click();
  await button(page, 'Edit').click();
  await button(page, 'Remove photo 1').dblclick();
  await button(page, 'Submit').click();
  await expect.poll(sightings).toMatchObject([{ photoUrls: [expect.any(String)] }]);

  await openTab(page, 'Activities');
  await button(page, /track/i).click();
  for (let question = 1; question <= 4; question++) {
    await button(page, 'Elk').click();
    if (question < 4) await button(page, 'Next question').click();
  }
  await button(page, 'Back').click();
  await expect
    .poll(async () => (await student.get('/quiz-results')).items)
    .toMatchObject([{ score: 1, total: 4 }]);
});

async function editNote(page: Page, row: RegExp, note: string, finish: string) {
  await button(page, row).click();
  await button(page, 'Edit').click();
  await field(page, 'Habitat note').fill(note);
  await button(page, finish).click();
}

test('what happened elsewhere to a sighting costs its author nothing', async ({
  deviceOf,
  student,
  reviewer,
  expectedConsole,
}) => {
  expectedConsole.push(/status of (409|410|400|404|422)/, /ERR_INTERNET_DISCONNECTED/);
  const photoUrls = [await student.upload(await picture())];
  const rejected = await addSighting(student, { count: 6 });
  const deleted = await addSighting(student, { count: 2, photoUrls });
  const unfinished = await addSighting(student, { count: 3 });
  const draft = await addSighting(student, { count: 4, state: 'draft' });
  await addSighting(student, { count: 5, accuracyM: 3000 });
  const page = await deviceOf(student, { permissions: [] });
  const withNote = (note: string) => async () =>
    (await student.get('/sightings')).items.find((sighting) => sighting.note === note);

  await openTab(page, 'My Sightings');
  await button(page, 'Report sighting').click();
  await button(page, 'Same place as my last report').click();
  await expect(shown(page, /was only sure to within 3000 m/)).toBeVisible();
  await field(page, 'Habitat note').fill('same place');
  await button(page, 'Submit').click();
  await expect.poll(withNote('same place')).toMatchObject({ accuracyM: 3000 });

  await page.context().setOffline(true);
  await editNote(page, /^Unknown × 2/, 'rescued', 'Submit');
  await editNote(page, /^Unknown × 4/, 'private', 'Save as draft');
  await editNote(page, /^Unknown × 6/, 'mended', 'Submit');
  await editNote(page, /^Unknown × 3/, 'half a thought', 'Back');
  await button(page, 'Back').click();
  await review(reviewer, rejected, { decision: 'reject', reason: 'Check the count.' });
  await student.put('sightings', { ...draft, state: 'submitted' });
  for (const { id, edits } of [deleted, unfinished]) {
    await student.send('DELETE', `/sightings/${id}?edits=${[...edits, crypto.randomUUID()]}`);
  }
  await page.context().setOffline(false);
  await expect(syncBadge(page)).toHaveText(/Failed 3/);

  await button(page, /Check the count/).click();
  await button(page, 'Keep my version').click();
  await expect.poll(withNote('mended')).toMatchObject({ state: 'submitted' });
  await button(page, 'Back').click();

  await button(page, /^Unknown × 4/).click();
  await button(page, 'Keep mine as a new draft').click();
  await expect.poll(withNote('private')).toMatchObject({ state: 'draft' });
  await button(page, 'Back').click();

  await button(page, /^Unknown × 2/).click();
  await button(page, 'Save it as new').click();
  await expect.poll(withNote('rescued')).toMatchObject({ photoUrls: [expect.any(String)] });
  await expect(page).toHaveURL(`/app/sighting/${(await withNote('rescued')()).id}`);
  await button(page, 'Back').click();

  await button(page, /^Unfinished/).click();
  await expect(shown(page, /deleted on another device/)).toBeVisible();
  await button(page, 'Submit').click();
  await expect.poll(withNote('half a thought')).toMatchObject({ count: 3 });
});
