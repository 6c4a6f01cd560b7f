import type { Page } from '@playwright/test';

import {
  answer,
  button,
  expect,
  field,
  shown,
  signIn,
  signInByApi,
  syncBadge,
  test,
} from './support/fixtures';

const PHONE = { viewport: { width: 390, height: 844 } };
const question = (page: Page) => page.getByRole('dialog').last();

test('a reviewer gets past a stranger, and is told whom each change touches', async ({
  newDevice,
  deviceOf,
  server,
  reviewer,
  teacher,
  student,
  schoolClass,
  expectedConsole,
}) => {
  expectedConsole.push(/429.*\/auth\//);
  const { email } = reviewer.user;
  await server.longCodeFor(email);
  for (let round = 0; round < 25; round++) {
    const guess = { email, code: '000000', role: 'reviewer' };
    await student.send('POST', '/auth/code', { email }).catch(String);
    for (const body of [guess, guess])
      await student.send('POST', '/auth/verify', body).catch(String);
  }

  const desk = await newDevice(PHONE);
  await desk.goto('/app/sign-in?invite=used');
  await expect(shown(desk, /This link no longer works/)).toBeVisible();
  await expect(shown(desk, /first reviewer/)).toHaveCount(0);
  await field(desk, 'E-mail address').fill(email);
  await button(desk, 'Send me a code').click();
  await expect(field(desk, 'Long code')).toBeVisible();
  await desk.reload();
  await button(desk, 'Use the long code').click();
  await field(desk, 'Long code').fill(await server.longCodeFor(email));
  await button(desk, 'Sign in').click();
  await expect(question(desk)).toContainText('You are signed in as a reviewer');
  await answer(desk, 'Continue');

  await desk.goto('/app/staff/people');
  await button(desk, 'Appoint a reviewer').click();
  await field(desk, 'E-mail address').fill(student.user.email);
  await desk.keyboard.press('Enter');
  await expect(question(desk)).toContainText('Student is a student.');
  await answer(desk, 'Cancel');
  await expect(desk.getByRole('dialog')).toHaveCount(0);
  expect((await student.get('/me')).role).toBe('student');

  await teacher.put('trips', { classId: schoolClass.id, date: '2027-05-04' });
  const named = 'Grade 7 Science (1 student, 1 trip)';
  const phone = await deviceOf(teacher, PHONE);
  await button(phone, 'Settings').click();
  await button(phone, 'Delete my account').click();
  await expect(question(phone)).toContainText(named);
  await answer(phone, 'Cancel');

  const next = await signInByApi(server, { email: 'next@example.org', role: 'teacher' });
  await button(desk, /teacher@/).click();
  await desk.getByRole('radio', { name: 'Reviewer' }).click();
  await expect(question(desk)).toContainText(named);
  await answer(desk, 'Cancel');
  await button(desk, 'Delete user').click();
  await expect(question(desk)).toContainText(named);
  await answer(desk, 'Cancel');
  await button(desk, /^Grade 7 Science/).click();
  await field(desk, "New teacher's e-mail address").fill(next.user.email);
  await button(desk, 'Hand over').click();
  await expect(shown(desk, /next@example.org now teaches/)).toBeVisible();
  expect((await next.get('/trips')).items).toHaveLength(1);
});

test('a child who chose Teacher becomes a student, and can be signed out while waiting', async ({
  newDevice,
  server,
  reviewer,
  schoolClass: { joinCode },
  expectedConsole,
}) => {
  expectedConsole.push(/401/);
  const person = { email: 'child@example.org', role: 'teacher', displayName: 'Child' };
  const child = await signInByApi(server, person);
  const tablet = await newDevice(PHONE);
  await tablet.goto('/app/');
  await signIn(tablet, server, { ...person, role: 'student', joinCode });
  await button(tablet, 'Settings').click();
  await button(tablet, /^Switch student/).click();
  await field(tablet, 'Four-digit PIN').fill('2468');
  await field(tablet, 'The same PIN again').fill('2468');
  await button(tablet, 'Save PIN').click();
  await expect(button(tablet, 'Child')).toBeVisible();

  await reviewer.send('POST', `/users/${child.user.id}/sign-out`);
  await tablet.reload();
  await expect(field(tablet, 'E-mail address')).toBeVisible();
  await expect(button(tablet, 'Child').or(syncBadge(tablet))).toHaveCount(0);
});
