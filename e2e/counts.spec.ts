import {
  addArea,
  addSighting,
  addSpecies,
  answer,
  button,
  expect,
  field,
  openTab,
  shown,
  signInByApi,
  syncBadge,
  test,
} from './support/fixtures';

const REFRESH_MS = 15_000;

test("counts from two tablets make one sheet, which the teacher's open lists follow", async ({
  deviceOf,
  server,
  student,
  teacher,
  reviewer,
  schoolClass,
  expectedConsole,
}) => {
  expectedConsole.push(/ERR_INTERNET_DISCONNECTED/, /500.*\/sheets/);
  await addSpecies(reviewer);
  const mallard = await addSpecies(reviewer, {
    group: 'bird',
    commonName: 'Mallard',
    scientificName: 'Anas platyrhynchos',
  });
  const area = await addArea(reviewer);
  const phone = { viewport: { width: 360, height: 700 } };
  const tablets = [await deviceOf(student, phone), await deviceOf(student, phone)];
  for (const [index, page] of tablets.entries()) {
    await page.goto('/app/activities');
    await expect(button(page, /^Count species/)).toBeVisible();
    await page.context().setOffline(true);
    await button(page, /^Count species/).click();
    await expect(page.getByRole('heading', { name: /^(Mammals|Birds)$/ })).toHaveText([
      'Mammals',
      'Birds',
    ]);
    await field(page, 'Beaver').fill('2');
    await field(page, 'Mallard').selectText();
    // The field selects its text again in a timer, which would take a digit typed before it.
    await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
    await page.keyboard.type('12345', { delay: 30 });
    await expect(shown(page, /Not saved, so it stays at 0/)).toBeVisible();
    await expect(shown(page, / 2 counted/)).toBeVisible();
    await button(page, 'Back').click();
    await button(page, /scavenger/).click();
    await page.getByRole('checkbox').nth(index).click();
    await expect(shown(page, '1 of 10 found')).toBeVisible();
    await button(page, 'Back').click();
  }
  for (const page of tablets) {
    await page.context().setOffline(false);
    await expect(syncBadge(page)).toHaveText(/Synced/);
  }
  await button(tablets[1], /scavenger/).click();
  await expect(shown(tablets[1], '2 of 10 found')).toBeVisible();

  const [{ tripDate }] = (await student.get('/counts')).items;
  const desk = await deviceOf(teacher, phone);
  await desk.clock.install();
  await openTab(desk, 'Class');
  await desk.getByRole('radio', { name: 'Students' }).click();
  await expect(button(desk, /^Remove Student/)).toBeVisible();
  const person = { email: 'late@example.org', role: 'student', displayName: 'Latecomer' };
  const late = await signInByApi(server, { ...person, joinCode: schoolClass.joinCode });
  await desk.clock.fastForward(REFRESH_MS);
  await expect(button(desk, /^Remove Latecomer/)).toBeVisible();

  await desk.getByRole('radio', { name: 'Counts' }).click();
  await expect(button(desk, /1 tally sheet/)).toBeVisible();
  await button(desk, /1 tally sheet/).click();
  await expect(shown(desk, 'Total 2 · highest single count 2')).toBeVisible();
  await late.put('counts', { tripDate, tallies: { [mallard.id]: 99 } });
  await desk.clock.fastForward(REFRESH_MS);
  await expect(shown(desk, /^Total 99/)).toBeVisible();
  await button(desk, 'Set aside').first().click();
  await expect(shown(desk, /^Total 99/)).toHaveCount(0);
  await expect(shown(desk, 'Mallard 99')).toBeVisible();
  await desk.context().route('**/sheets?*', (route) => route.fulfill({ status: 500 }));
  await desk.clock.fastForward(REFRESH_MS);
  await expect(shown(desk, /^This list is from .* may be out of date/)).toBeVisible();
  await button(desk, 'Close').click();

  const endedAt = new Date().toISOString();
  await teacher.put('trips', { classId: schoolClass.id, date: tripDate, areaId: area.id, endedAt });
  await desk.reload();
  await expect(button(desk, /Ended · Example Bend/)).toBeVisible();
  await button(desk, 'Start or plan a trip').click();
  await button(desk, 'Start the trip now').click();
  await expect(button(desk, /Under way · Example Bend/)).toBeVisible();
  await button(desk, 'Start or plan a trip').click();
  await desk.getByRole('radio', { name: 'None' }).click();
  await button(desk, 'Start the trip now').click();
  await expect(shown(desk, /already has a trip to Example Bend/)).toBeVisible();
  await answer(desk, 'Change the area');
  await expect(button(desk, /Under way$/)).toBeVisible();
});

test('the review queue refreshes, keeps the sighting being read, and closes a deleted one', async ({
  deviceOf,
  student,
  reviewer,
  expectedConsole,
}) => {
  expectedConsole.push(/404.*\/sightings\//);
  const first = await addSighting(student, { note: 'As first written' });
  const desk = await deviceOf(reviewer, { viewport: { width: 1280, height: 800 } });
  await desk.clock.install();
  await openTab(desk, 'Review');
  await expect(shown(desk, 'As first written')).toBeVisible();

  await addSighting(student, { count: 7 });
  const edited = await student.put('sightings', { ...first, note: 'As written again' });
  await desk.clock.fastForward(REFRESH_MS);
  await expect(button(desk, /^Unknown × 7/)).toBeVisible();
  await expect(shown(desk, 'As first written')).toBeVisible();
  await button(desk, 'Show the latest').click();
  await expect(shown(desk, 'As written again')).toBeVisible();

  const edits = [...edited.edits, crypto.randomUUID()].join();
  await student.send('DELETE', `/sightings/${first.id}?edits=${edits}`);
  await desk.clock.fastForward(REFRESH_MS);
  await expect(shown(desk, 'That sighting has been deleted.')).toBeVisible();
  await expect(button(desk, 'Approve')).toHaveCount(0);
});
