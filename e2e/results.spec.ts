import { readFileSync } from 'node:fs';

import {
  addArea,
  addSighting,
  addSpecies,
  button,
  checkAccess,
  expect,
  openTab,
  review,
  RIVER,
  shown,
  test,
} from './support/fixtures';

test('a teacher and a reviewer read Results, filter them and save both files', async ({
  deviceOf,
  reviewer,
  teacher,
  student,
  schoolClass,
}) => {
  const area = await addArea(reviewer);
  const beaver = await addSpecies(reviewer);
  const toad = await addSpecies(reviewer, {
    group: 'amphibian',
    commonName: 'Western Toad',
    scientificName: 'Anaxyrus boreas',
    climateSensitivity: 'high',
  });
  const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000).toISOString();
  for (const [index, days] of [20, 20, 20, 90, 130, 130, 200, 240, 300].entries()) {
    const sighting = await addSighting(student, {
      speciesId: (index % 3 ? beaver : toad).id,
      observedAt: daysAgo(days),
      lat: RIVER.lat + (index % 4) * 0.03,
      waterTempC: 6 + index,
    });
    await review(reviewer, sighting, { decision: 'approve' });
  }
  const date = daysAgo(20).slice(0, 10);
  await teacher.put('trips', { classId: schoolClass.id, areaId: area.id, date });
  await student.put('counts', { tripDate: date, tallies: { [beaver.id]: 2 } });

  const phone = await deviceOf(teacher, { viewport: { width: 360, height: 700 } });
  await openTab(phone, 'Class');
  await button(phone, /^Results/).click();
  await expect(shown(phone, /not a census/)).toBeVisible();
  await expect(shown(phone, /1 of the 2 rated species/)).toBeVisible();
  await button(phone, /^Filters/).click();
  await button(phone, 'All species').click();
  await button(phone, /^Beaver/).click();
  await expect(shown(phone, /0 of the 1 rated species/)).toBeVisible();
  await checkAccess(phone);
  await button(phone, /1 tally sheet/).click();
  await expect(shown(phone, '2 in all, at most 2 on a sheet')).toBeVisible();

  const desk = await deviceOf(reviewer, { viewport: { width: 1280, height: 1000 } });
  await openTab(desk, 'Review');
  await button(desk, /^Results/).click();
  await button(desk, /^Filters/).click();
  await desk.getByRole('radio', { name: 'Amphibians' }).click();
  await expect(shown(desk, /1 of the 1 rated species/)).toBeVisible();

  async function saved(label: string) {
    const [file] = await Promise.all([desk.waitForEvent('download'), button(desk, label).click()]);
    return readFileSync(await file.path(), 'utf8');
  }
  expect(await saved('Save CSV')).toContain('Western Toad,High,3,');
  const printable = await desk.context().newPage();
  await printable.setContent(await saved('Page to print'));
  await expect(printable.getByRole('row', { name: /^Western Toad High 3/ })).toBeVisible();
  await expect(printable.getByText('Beaver')).toHaveCount(0);
});
