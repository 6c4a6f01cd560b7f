import {
  addSighting,
  addSpecies,
  button,
  checkAccess,
  expect,
  field,
  openTab,
  RIVER,
  shown,
  signInByApi,
  square,
  test,
} from './support/fixtures';

test('an alert in the other section is pointed out, checked against the guide and followed up', async ({
  deviceOf,
  student,
  reviewer,
}) => {
  const sixMonthsOn = ((new Date().getMonth() + 6) % 12) + 1;
  const blackBear = { commonName: 'Black Bear', scientificName: 'Ursus americanus' };
  await addSpecies(reviewer, { ...blackBear, alert: true, sensitiveLocation: true });
  const { id: speciesId } = await addSpecies(reviewer, {
    commonName: 'Grizzly Bear',
    scientificName: 'Ursus arctos',
    alert: true,
    sensitiveLocation: true,
    months: [sixMonthsOn],
    lookAlikes: [{ name: blackBear.scientificName, difference: 'It has no shoulder hump.' }],
  });
  const geometry = square({ ...RIVER, lat: RIVER.lat + 0.3 });
  await reviewer.put('ranges', { speciesId, kind: 'local', geometry });
  await addSighting(student);
  const { id } = await addSighting(student, { speciesId, note: 'Behind the playground' });

  const page = await deviceOf(reviewer);
  await openTab(page, 'Review');
  await expect(shown(page, /Grizzly Bear is waiting under Sensitive/)).toBeVisible();
  await button(page, 'Open it').click();
  await expect(shown(page, /^Out of season/)).toBeVisible();
  await expect(shown(page, /outside its local range/)).toBeVisible();
  await field(page, 'Staff note').fill('Called the warden');
  await button(page, 'Reject').click();
  await field(page, 'Reason').fill('Did it have a hump?');
  await button(page, 'Close').click();

  await page.reload();
  await button(page, 'Open it').click();
  await expect(field(page, 'Staff note')).toHaveValue('Called the warden');
  await button(page, 'Save the note').click();
  await expect(shown(page, 'Note saved')).toBeVisible();
  await page.getByRole('switch', { name: 'Followed up' }).click();
  await expect
    .poll(() => reviewer.get(`/sightings/${id}/follow-up`))
    .toMatchObject({ note: 'Called the warden', followedUp: true });
  await checkAccess(page);
  await button(page, /^Change to Black Bear/).hover();
  await button(page, /^Change to Black Bear/).click();
  await expect(shown(page, 'Changed from Grizzly Bear to Black Bear')).toBeVisible();
  await button(page, 'Reject').click();
  await expect(field(page, 'Reason')).toHaveValue('Did it have a hump?');
});

test("classmates' reports of one animal are decided together, each as it was seen", async ({
  deviceOf,
  server,
  schoolClass: { joinCode },
  student,
  reviewer,
  expectedConsole,
}) => {
  expectedConsole.push(/409/);
  const { id: speciesId } = await addSpecies(reviewer);
  const report = { speciesId, publicConsent: true };
  await addSighting(student, report);
  const classmates = [];
  for (const [index, displayName] of ['Second', 'Third', 'Fourth'].entries()) {
    const person = { email: `${index}@example.org`, role: 'student', displayName, joinCode };
    const author = await signInByApi(server, person);
    classmates.push({ author, sent: await addSighting(author, { ...report, count: index + 2 }) });
  }
  await addSighting(classmates[0].author, { ...report, count: 9, lat: RIVER.lat + 0.1 });
  const approved = async () =>
    (await reviewer.get('/sightings?state=approved')).items.map(({ count }) => count).sort();

  const page = await deviceOf(reviewer, { viewport: { width: 1280, height: 800 } });
  await openTab(page, 'Review');
  await expect(shown(page, /^3 reports by classmates/)).toBeVisible();
  await button(page, 'Decide together').click();
  await expect(shown(page, /^Beaver ×\s4 · .*Fourth/)).toBeVisible();
  await page.getByRole('checkbox', { name: /^Third/ }).click();
  await checkAccess(page);
  const { author, sent } = classmates[2];
  await author.put('sightings', { ...sent, count: 40 });
  await button(page, 'Approve 3').click();
  await expect(shown(page, /^Approved: 2 of 3\. The student changed/)).toBeVisible();
  await expect(shown(page, /^Beaver ×\s3 · /)).toBeVisible();
  expect(await approved()).toEqual([1, 2]);
  await button(page, 'Undo').click();
  await expect(shown(page, 'Back in the queue: 2 of 2')).toBeVisible();
  expect(await approved()).toEqual([]);
});
