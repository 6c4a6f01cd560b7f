import {
  addArea,
  addMedia,
  AT_THE_RIVER,
  button,
  chooseFile,
  expect,
  field,
  goOffline,
  listenToAudio,
  openTab,
  picture,
  shown,
  square,
  syncBadge,
  test,
  tone,
} from './support/fixtures';

test('acceptance 4: a place name plays in Salish and then English, with its transcript', async ({
  deviceOf,
  student,
  reviewer,
}) => {
  const { id: areaId } = await addArea(reviewer, {
    nameSalish: 'zzqq',
    translation: 'A test translation',
  });
  await addMedia(reviewer, tone(2), { areaId, kind: 'placeName', position: 1 });
  await addMedia(reviewer, tone(1), { areaId, kind: 'placeName', position: 0 });
  const page = await deviceOf(student);
  const audio = await listenToAudio(page);
  await openTab(page, 'Areas');
  await page.getByRole('application').click();
  await button(page, 'Salish, then English').click();
  await expect(shown(page, 'zzqq – A test translation')).toBeVisible();
  await expect.poll(audio).toEqual(['started 1', 'started 2']);
});

test('acceptance 10: inside an area the banner names it, and a new sighting gets its id', async ({
  deviceOf,
  student,
  reviewer,
}) => {
  const area = await addArea(reviewer);
  const page = await deviceOf(student, AT_THE_RIVER);
  await openTab(page, 'Areas');
  await expect(shown(page, 'You are in: Example Bend')).toBeVisible();
  await openTab(page, 'My Sightings');
  await button(page, 'Report sighting').click();
  await expect(shown(page, /Example Bend · GPS/)).toBeVisible();
  await button(page, 'Submit').click();
  await expect
    .poll(async () => (await student.get('/sightings')).items)
    .toMatchObject([{ areaId: area.id }]);

  await page.context().clearPermissions();
  await page.goto('/app/areas');
  await expect(shown(page, 'Total: 820 acres')).toBeVisible();
  await expect(shown(page, /You are in/)).toHaveCount(0);
});

test('acceptance 11: after adopting area A and then B offline, the class shows only B', async ({
  deviceOf,
  teacher,
  reviewer,
  schoolClass,
}) => {
  await addArea(reviewer, { name: 'Area A' });
  const second = await addArea(reviewer, {
    name: 'Area B',
    polygon: square({ lat: 47.5, lng: -114.3 }),
  });
  const page = await deviceOf(teacher);
  await goOffline(page);
  await openTab(page, 'Areas');
  for (const name of [/^Area A/, /^Area B/]) {
    await button(page, name).click();
    await button(page, 'Adopt for class').click();
    await expect(shown(page, `Adopted by ${schoolClass.name}`)).toBeVisible();
    await button(page, 'Back').click();
  }
  await openTab(page, 'Class');
  await expect(button(page, 'Area B')).toBeVisible();
  await expect(shown(page, 'Area A')).toHaveCount(0);
  await page.context().setOffline(false);
  await expect
    .poll(() => teacher.get(`/classes/${schoolClass.id}`))
    .toMatchObject({ adoptedAreaId: second.id });
});

test("Sync names this device's version of a class that was also renamed elsewhere", async ({
  deviceOf,
  teacher,
  schoolClass,
  expectedConsole,
}) => {
  expectedConsole.push(/ERR_INTERNET_DISCONNECTED/, /409/);
  const page = await deviceOf(teacher);
  await openTab(page, 'Class');
  await page.context().setOffline(true);
  await button(page, 'Rename class').click();
  await field(page, 'Class name').fill('Renamed here');
  await page.keyboard.press('Enter');
  await expect(syncBadge(page)).toHaveText(/Pending/);
  await teacher.put('classes', { ...schoolClass, name: 'Renamed elsewhere' });
  await page.context().setOffline(false);
  await expect(syncBadge(page)).toHaveText(/Failed 1/);
  await syncBadge(page).click();
  await expect(shown(page, 'Class: Renamed here')).toBeVisible();
  await button(page, 'Keep my version').click();
  await expect
    .poll(() => teacher.get(`/classes/${schoolClass.id}`))
    .toMatchObject({ name: 'Renamed here' });
});

test('acceptance 12: a journal entry is created, edited and deleted, back to the empty state', async ({
  deviceOf,
  student,
}) => {
  const page = await deviceOf(student);
  const onServer = async () => (await student.get('/journal-entries')).items;
  await openTab(page, 'Journal');
  await button(page, 'New entry').click();
  await field(page, 'Title').fill('By the river');
  await chooseFile(page, 'Choose photo', 'mine.jpg', await picture());
  await button(page, 'Save').click();
  await button(page, /^By the river/).click();
  await field(page, 'Entry').fill('It was cold.');
  await button(page, 'Save').click();
  await expect
    .poll(onServer)
    .toMatchObject([{ body: 'It was cold.', photoUrl: expect.stringMatching(/^\/media\//) }]);

  await button(page, /It was cold/).click();
  await button(page, 'Delete entry').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Start your first entry')).toBeVisible();
  await expect(syncBadge(page)).toHaveText(/Synced/);
  await expect.poll(onServer).toEqual([]);
});
