import {
  AT_THE_RIVER,
  RIVER,
  goOffline,
  button,
  chooseFile,
  expect,
  field,
  openTab,
  picture,
  shown,
  signIn,
  square,
  syncBadge,
  test,
} from './support/fixtures';

test.use({ isBuilt: true });

test('a species is published, read offline, reported, approved and shown on the student page', async ({
  server,
  newDevice,
}) => {
  const desk = await newDevice();
  await desk.goto(await server.reviewerLink());
  await signIn(desk, server, {
    email: 'reviewer@example.org',
    role: 'reviewer',
    displayName: 'Reviewer',
  });
  await button(desk, 'Add species').click();
  await button(desk, 'Add species').click();
  await desk.getByRole('radio', { name: 'Mammal' }).click();
  await field(desk, 'Common name').fill('Beaver');
  await field(desk, 'Scientific name').fill('Castor canadensis');
  await field(desk, 'Description').fill('A large rodent with a flat tail.');
  await desk.getByRole('radio', { name: 'Moderate' }).click();
  await field(desk, 'Climate reason').fill('Its ponds need summer water.');
  await chooseFile(desk, 'Choose a file', 'range.geojson', JSON.stringify(square(RIVER, 2)));
  await button(desk, 'Use this shape').click();
  await desk.getByRole('switch', { name: 'Published' }).click();
  await button(desk, 'Save').click();
  await button(desk, 'Add a photo or sound').click();
  await chooseFile(desk, 'Choose a file', 'beaver.jpg', await picture());
  await expect(shown(desk, 'Uploaded beaver.jpg')).toBeVisible();
  await field(desk, 'Caption').fill('Look for the flat tail.');
  await desk.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(desk.getByRole('dialog')).toHaveCount(0);

  const classroom = await newDevice();
  await classroom.goto('/');
  await signIn(classroom, server, {
    email: 'teacher@example.org',
    role: 'teacher',
    displayName: 'Teacher',
  });
  await openTab(classroom, 'Class');
  await field(classroom, 'Class name').fill('Grade 7');
  await button(classroom, 'Make class').click();
  const joinCode = await classroom.getByTestId('join-code').innerText();

  const tablet = await newDevice(AT_THE_RIVER);
  await tablet.goto('/');
  await signIn(tablet, server, {
    email: 'student@example.org',
    role: 'student',
    displayName: 'Tester',
    joinCode,
  });
  await goOffline(tablet);
  await button(tablet, /^Beaver/).click();
  await expect(shown(tablet, 'Its ponds need summer water.')).toBeVisible();
  await expect(
    button(tablet, /Open full screen/)
      .locator('img')
      .last(),
  ).toHaveJSProperty('naturalWidth', 800);
  await tablet.getByRole('radio', { name: 'Whole range' }).click();
  await expect(tablet.getByTestId('map-shape')).toBeVisible();

  await button(tablet, 'Report sighting').click();
  await chooseFile(tablet, 'Choose photo', 'mine.jpg', await picture('#804020', 4000, 3000));
  await tablet.getByRole('switch', { name: 'Show on student page' }).click();
  await expect(shown(tablet, 'GPS within 8 m')).toBeVisible();
  await button(tablet, 'Submit').click();
  await expect(syncBadge(tablet)).toHaveText(/Pending 1/);
  await expect(tablet).toHaveURL('/app/sightings');
  await tablet.reload();
  await expect(syncBadge(tablet)).toHaveText(/Pending 1/);
  await tablet.context().setOffline(false);
  await expect(syncBadge(tablet)).toHaveText(/Synced/);
  await expect(button(tablet, /^Beaver × 1/)).toContainText('Submitted');

  await desk.goto('/app/review');
  await button(desk, /^Beaver × 1/).click();
  await expect(button(desk, 'Photo 1').locator('img')).toHaveJSProperty('naturalWidth', 1600);
  await button(desk, 'Approve').click();
  await expect(shown(desk, 'No sightings to review')).toBeVisible();
  await desk.goto('/students');
  await expect(desk.getByRole('listitem')).toContainText(
    /Beaver × 1[^]*47.35° N, 114.30° W[^]*Tester, Grade 7/,
  );
});
