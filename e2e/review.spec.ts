import {
  addArea,
  addSighting,
  addSpecies,
  AT_THE_RIVER,
  button,
  checkAccess,
  expect,
  field,
  openTab,
  shown,
  test,
} from './support/fixtures';

/** Counted from a second tap whose own time may still lie 200 ms ahead. */
const LONGER_THAN_A_DOUBLE_TAP = 800;

/** Taps where the control is, and again on that spot once `changed` shows. */
async function tapTwice(page, control, changed) {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  const session = await page.context().newCDPSession(page);
  // The taps carry their own times, so they are 200 ms apart on a machine of any speed.
  const start = Date.now() / 1000;
  for (const timestamp of [start, start + 0.2]) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      const spot = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1 };
      await session.send('Input.dispatchMouseEvent', { type, timestamp, ...spot });
    }
    await expect(changed).toBeVisible();
  }
  await page.waitForTimeout(LONGER_THAN_A_DOUBLE_TAP);
}

test('a double tap or a held key decides one sighting, and each decision can be taken back', async ({
  deviceOf,
  student,
  reviewer,
}) => {
  const { id: speciesId } = await addSpecies(reviewer);
  await addSpecies(reviewer, { commonName: 'Muskrat', scientificName: 'Ondatra zibethicus' });
  for (const count of [1, 2, 3])
    await addSighting(student, { speciesId, count, publicConsent: true });
  const counts = async (state) =>
    (await reviewer.get(`/sightings?state=${state}`)).items.map(({ count }) => count);
  const lines = async () => (await reviewer.get('/students.json')).items;

  const page = await deviceOf(reviewer);
  await openTab(page, 'Review');
  await button(page, /^Beaver ×\s1/).click();
  await tapTwice(page, button(page, 'Approve'), shown(page, /^Beaver ×\s2 · /));
  expect(await counts('approved')).toEqual([1]);
  await button(page, 'Undo').click();
  await expect(shown(page, /^Beaver ×\s1 · /)).toBeVisible();
  expect(await lines()).toEqual([]);

  // The sheet's own Reject opens under the finger.
  await tapTwice(page, button(page, 'Reject'), field(page, 'Reason'));
  await expect(shown(page, /at least 5/)).toHaveCount(0);
  await field(page, 'Reason').fill('By mistake');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Rejected: Beaver')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, /^Beaver ×\s1 · /)).toBeVisible();

  await page.getByRole('switch', { name: 'Keep off the student page' }).click();
  await expect(page.getByRole('switch', { name: 'Keep off the student page' })).toBeChecked();
  await button(page, 'Approve').press('Enter');
  await expect(shown(page, /^Beaver ×\s2 · /)).toBeVisible();
  expect([await counts('approved'), await lines()]).toEqual([[1], []]);

  await page.waitForTimeout(LONGER_THAN_A_DOUBLE_TAP);
  await button(page, 'Approve').focus();
  await page.keyboard.down('Enter');
  await expect(shown(page, /^Beaver ×\s3 · /)).toBeVisible();
  await page.waitForTimeout(LONGER_THAN_A_DOUBLE_TAP);
  await button(page, 'Approve').focus();
  await page.keyboard.down('Enter');
  await page.keyboard.up('Enter');

  await button(page, 'Back to the list').click();
  await page.getByRole('radio', { name: 'Approved' }).click();
  await button(page, /^Beaver ×\s2/).click();
  await button(page, 'Correct the species').click();
  await button(page, /Ondatra/).click();
  await expect.poll(lines).toMatchObject([{ species: 'Muskrat', count: 2 }]);
  await button(page, 'Review again').click();
  await expect.poll(() => counts('submitted')).toEqual([2, 3]);
});

test('an Unknown named as a sensitive species keeps its name and is approved apart from its trip', async ({
  deviceOf,
  student,
  reviewer,
}) => {
  await addArea(reviewer);
  const bear = { commonName: 'Grizzly Bear', scientificName: 'Ursus arctos', published: false };
  await addSpecies(reviewer, bear);
  for (const count of [1, 2, 3]) await addSighting(student, { count, publicConsent: true });
  const lines = async () => (await reviewer.get('/students.json')).items;

  const page = await deviceOf(reviewer, { viewport: { width: 1280, height: 800 } });
  await openTab(page, 'Review');
  await button(page, 'Name the species').click();
  await button(page, /Ursus/).click();
  await expect(shown(page, /now waits under Sensitive/)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Sensitive (1)' })).toBeVisible();
  await page.keyboard.press('a');
  await page.keyboard.press('j');
  await page.keyboard.press('k');
  await expect(shown(page, /^Unknown ×\s2 · /)).toBeVisible();

  const session = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  for (const timestamp of [start, start + 0.2]) {
    await session.send('Input.dispatchKeyEvent', { type: 'keyDown', key: 'a', timestamp });
    await session.send('Input.dispatchKeyEvent', { type: 'keyUp', key: 'a', timestamp });
    await expect(shown(page, /^Unknown ×\s3 · /)).toBeVisible();
  }
  await page.waitForTimeout(LONGER_THAN_A_DOUBLE_TAP);
  expect(await lines()).toMatchObject([{ count: 2 }]);
  await page.keyboard.press('a');

  await button(page, 'Open sensitive reports').click();
  await expect(shown(page, /^Grizzly Bear ×\s1 · .* · Place withheld$/)).toBeVisible();
  await checkAccess(page);
  await button(page, 'Approve').click();
  await expect
    .poll(lines)
    .toContainEqual(expect.objectContaining({ species: 'Grizzly Bear', place: null }));

  await page.goto('/app/staff/export');
  await button(page, 'All species').click();
  await button(page, /Ursus/).click();
  await expect(button(page, 'Grizzly Bear')).toBeVisible();
});

test('a stepper takes every fast tap', async ({ deviceOf, student }) => {
  const page = await deviceOf(student, AT_THE_RIVER);
  await button(page, 'Report sighting').click();
  await expect(shown(page, 'GPS within 8 m')).toBeVisible();
  await button(page, 'Count: one more').click({ clickCount: 5, delay: 30 });
  await expect(field(page, 'Count')).toHaveValue('6');
});
