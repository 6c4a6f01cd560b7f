import {
  addArea,
  addSighting,
  addSpecies,
  button,
  checkAccess,
  expect,
  field,
  goOffline,
  handOver,
  openTab,
  review,
  shown,
  signIn,
  signInByApi,
  syncBadge,
  test,
} from './support/fixtures';

const SMALL_PHONE = { viewport: { width: 360, height: 640 } };
const DAY_MS = 86_400_000;

test('each student on a shared tablet has their own ticks, and answers that wait offline until read', async ({
  deviceOf,
  newDevice,
  server,
  reviewer,
  student,
  schoolClass: { joinCode },
}) => {
  await addArea(reviewer);
  const beaver = await addSpecies(reviewer);
  const muskrat = await addSpecies(reviewer, {
    commonName: 'Muskrat',
    scientificName: 'Ondatra zibethicus',
    lookAlikes: [{ name: 'Castor canadensis', difference: 'A muskrat has a thin tail.' }],
  });
  const duck = { group: 'bird', commonName: 'Mallard', scientificName: 'Anas platyrhynchos' };
  const mallard = await addSpecies(reviewer, duck);
  await addSighting(student, { speciesId: mallard.id });
  for (const [count, decision] of [
    [2, { decision: 'approve', speciesId: muskrat.id, note: 'Good eyes!' }],
    [3, { decision: 'reject', reason: 'Did you see its tail?' }],
    [4, { decision: 'approve', taxonName: 'Nutria' }],
  ] as const) {
    await review(reviewer, await addSighting(student, { speciesId: beaver.id, count }), decision);
  }
  const person = { email: 'other@example.org', role: 'student', displayName: 'Other', joinCode };
  const classmate = await signInByApi(server, person);

  const page = await deviceOf(student, SMALL_PHONE);
  await expect(shown(page, 'Staff answered 3 of your reports.')).toBeVisible();
  await handOver(page, '1111');
  await signIn(page, server, classmate.user);
  await goOffline(page);
  await expect(button(page, /^Muskrat/)).not.toHaveAccessibleName(/You saw it/);
  await openTab(page, 'My Sightings');
  await expect(button(page, 'My animals: 0 of 3')).toBeVisible();
  await expect(shown(page, /Staff answered/)).toHaveCount(0);
  await handOver(page, '2222');
  await button(page, /^Student/).click();
  await field(page, 'Four-digit PIN').fill('1111');
  await page.keyboard.press('Enter');

  await openTab(page, 'Species');
  await expect(button(page, /^Muskrat/)).toHaveAccessibleName(/You saw it/);
  await expect(button(page, /^Mallard/)).toHaveAccessibleName(/You reported it/);
  await button(page, /^Filter/).click();
  await page.getByRole('radio', { name: 'Not seen yet' }).click();
  await button(page, /^Show 1/).click();
  await expect(button(page, /^(Beaver|Muskrat|Mallard)/)).toHaveText([/Beaver/]);

  await button(page, 'Read').click();
  await expect(button(page, /^Beaver.*Staff ask: Did you see its tail.*Rejected/)).toBeVisible();
  await checkAccess(page);
  await button(page, 'My animals: 2 of 3').click();
  await expect(page.getByRole('dialog')).toContainText(/Mammals1 of 2.*Birds1 of 1.*Nutria/);
  await checkAccess(page);
  await button(page, 'Close').click();

  await button(page, /^Muskrat ×\s2/).click();
  for (const words of ['Good eyes!', 'First at this area this year', 'A muskrat has a thin tail.'])
    await expect(shown(page, words)).toBeVisible();
  await expect(page.getByRole('heading', { level: 3 })).toHaveText(['Beaver', 'Muskrat']);
  await button(page, 'Back').click();
  await expect(page).not.toHaveURL(/sighting\//);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'My Sightings, 2 new' })).toBeVisible();
  await button(page, 'Mark as read').click();
  await expect(shown(page, /Staff answered/)).toHaveCount(0);

  // The first is lost through a classmate's record, while none of the student's own changes.
  const [{ observedAt }] = (await student.get('/sightings')).items.filter(
    ({ count }) => count === 2,
  );
  const earlier = { speciesId: muskrat.id, observedAt: new Date(Date.parse(observedAt) - 1000) };
  await review(reviewer, await addSighting(classmate, earlier), { decision: 'approve' });
  await expect(button(page, /^Muskrat ×\s2/)).toContainText('First at this area');
  await page.context().setOffline(false);
  await expect(syncBadge(page)).toHaveText(/Synced/);
  await expect(button(page, /^Muskrat ×\s2/)).not.toContainText('First at this area');
  await expect(shown(page, /Staff answered/)).toHaveCount(0);

  const later = await newDevice(SMALL_PHONE);
  await later.clock.setSystemTime(Date.now() + 15 * DAY_MS);
  await later.goto('/app/');
  await signIn(later, server, student.user);
  await openTab(later, 'My Sightings');
  await expect(button(later, /^Nutria ×\s4/)).toBeVisible();
  await expect(shown(later, /Staff answered/)).toHaveCount(0);
});
