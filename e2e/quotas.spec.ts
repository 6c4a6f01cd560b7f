import { addSighting } from './support/api';
import { answer, button, expect, shown, test } from './support/fixtures';

test('an unconfirmed class is marked and can be set aside, until its teacher is confirmed', async ({
  deviceOf,
  reviewer,
  student,
}) => {
  await addSighting(student);
  const desk = await deviceOf(reviewer);
  const setAside = async () => {
    await button(desk, /^Filter/).click();
    await desk.getByRole('radio', { name: 'Set aside' }).click();
    await button(desk, 'Done').click();
  };
  const waiting = button(desk, /^Unknown/);

  await desk.goto('/app/review');
  await expect(waiting).toContainText('Unconfirmed class');
  await setAside();
  await expect(shown(desk, 'No sighting fits the filter')).toBeVisible();

  await desk.goto('/app/staff/people');
  await button(desk, /teacher@.*Not confirmed/).click();
  await desk.waitForTimeout(500);
  await button(desk, 'Confirm teacher').click();
  await answer(desk, 'Confirm teacher');
  await expect(shown(desk, 'Confirmed')).toBeVisible();

  await desk.goto('/app/review');
  await setAside();
  await expect(waiting).not.toContainText('Unconfirmed class');
});
