import { personalNumber } from '../core/src/namesakes';
import {
  addSighting,
  addSpecies,
  answer,
  button,
  expect,
  field,
  handOver,
  openTab,
  review,
  shown,
  signIn,
  signInByApi,
  test,
} from './support/fixtures';

const PHONE = { viewport: { width: 390, height: 844 } };

test('two students of one name are told apart, and only their PIN signs them out', async ({
  deviceOf,
  server,
  teacher,
  schoolClass: { joinCode },
}) => {
  const join = (email: string) =>
    signInByApi(server, { email, role: 'student', displayName: 'Sam', joinCode });
  const sams = [await join('first@example.org'), await join('second@example.org')];
  const [first, second] = sams.map(({ user }) => `Sam \\(${personalNumber(user.id)}`);
  const tablet = await deviceOf(sams[0], PHONE);
  await handOver(tablet, '1111');
  await signIn(tablet, server, sams[0].user);
  await button(tablet, 'Settings').click();
  await expect(shown(tablet, `Your number is ${personalNumber(sams[0].user.id)}`)).toBeVisible();
  await button(tablet, 'Back').click();
  await handOver(tablet, '2222');
  await signIn(tablet, server, sams[1].user);
  await handOver(tablet, '3333');
  await expect(button(tablet, new RegExp(`^${second}`))).toBeVisible();

  await button(tablet, new RegExp(`^${first}`)).click();
  await field(tablet, 'Four-digit PIN').fill('1111');
  await button(tablet, 'Sign out of this device').click();
  await answer(tablet, 'Sign out');
  await expect(shown(tablet, /That PIN is not right/)).toBeVisible();
  await field(tablet, 'Four-digit PIN').fill('2222');
  await button(tablet, 'Sign out of this device').click();
  await answer(tablet, 'Sign out');
  await expect(tablet.getByRole('dialog')).toHaveCount(0);
  await expect(button(tablet, /^Sam/)).toHaveCount(1);

  const desk = await deviceOf(teacher, PHONE);
  await openTab(desk, 'Class');
  await desk.getByRole('radio', { name: 'Students' }).click();
  for (const name of [first, second]) await expect(shown(desk, new RegExp(name))).toBeVisible();
});

test('a map keeps its squares while the new ones hang, and Resume fetches them', async ({
  deviceOf,
  reviewer,
  student,
}) => {
  const { id: speciesId } = await addSpecies(reviewer);
  const approveOne = async () =>
    review(reviewer, await addSighting(student, { speciesId }), { decision: 'approve' });
  await approveOne();
  const page = await deviceOf(student, PHONE);
  await button(page, 'Settings').click();
  await expect(shown(page, /The whole guide is on this device/)).toBeVisible();

  let hangs = true;
  await page.route('**/guide/files/**', (route) => (hangs ? undefined : route.continue()));
  await approveOne();
  const asked = page.waitForRequest('**/guide/files/**');
  await page.goto(`/app/species/${speciesId}`);
  await asked;
  await shown(page, /^Records: 1,/).scrollIntoViewIfNeeded();

  await page.goto('/app/settings');
  await button(page, 'Pause').click();
  hangs = false;
  await button(page, 'Resume').click();
  await expect(shown(page, /The whole guide is on this device/)).toBeVisible();
  await page.goto(`/app/species/${speciesId}`);
  await expect(shown(page, /^Records: 2,/)).toBeVisible();
});
