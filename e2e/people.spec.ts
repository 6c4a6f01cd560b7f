import {
  answer,
  button,
  expect,
  field,
  goOffline,
  shown,
  signIn,
  syncBadge,
  test,
} from './support/fixtures';

test('a reviewer manages people, and the last reviewer stays', async ({
  deviceOf,
  reviewer,
  student,
  server,
  expectedConsole,
}) => {
  expectedConsole.push(/409.*\/users\//, /401/);
  const desk = await deviceOf(reviewer);
  await desk.goto('/app/staff/people');
  const people = async () =>
    Object.fromEntries(
      (await reviewer.get('/users')).items.map(({ email, role }) => [email, role]),
    );
  async function act(person: RegExp, action: string) {
    await button(desk, person).click();
    await button(desk, action).click();
    await expect(desk.getByRole('heading', { name: action })).toBeVisible();
    await answer(desk, action);
  }

  await act(/reviewer@/, 'Delete user');
  await expect(shown(desk, /last reviewer|only reviewer/)).toBeVisible();
  await button(desk, 'Close').click();
  await button(desk, 'Appoint a reviewer').click();
  await field(desk, 'E-mail address').fill('second@example.org');
  await desk.keyboard.press('Enter');
  await expect(shown(desk, /Nobody has signed in with this address/)).toBeVisible();
  await answer(desk, 'Make reviewer');
  await button(desk, /second@.*Reviewer/).click();
  await desk.getByRole('radio', { name: 'Teacher' }).click();
  await answer(desk, 'Make teacher');
  await expect.poll(people).toMatchObject({ 'second@example.org': 'teacher' });
  await act(/second@/, 'Delete user');
  await expect.poll(people).not.toHaveProperty(['second@example.org']);

  // Signed out from afar, a student keeps what was not yet sent.
  const page = await deviceOf(student);
  await goOffline(page);
  await page.goto('/app/entry/new');
  await field(page, 'Title').fill('Not sent yet');
  await button(page, 'Save').click();
  await expect(syncBadge(page)).toHaveText(/Pending 1/);
  await act(/student@/, 'Sign out everywhere');
  await expect(desk.getByRole('dialog')).toHaveCount(0);
  await page.context().setOffline(false);
  await expect(shown(page, /Please sign in again/)).toBeVisible();
  await signIn(page, server, student.user);
  await page.goto('/app/journal');
  await expect(button(page, /^Not sent yet/)).toBeVisible();

  await button(page, 'Settings').click();
  await button(page, 'Delete my account').click();
  await answer(page, 'Delete');
  await expect(field(page, 'E-mail address')).toBeVisible();
  expect(Object.keys(await people())).toEqual(['reviewer@example.org', 'teacher@example.org']);
});
