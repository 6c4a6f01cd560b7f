import type { Page } from '@playwright/test';

import {
  addMedia,
  addSighting,
  addSpecies,
  answer,
  button,
  expect,
  field,
  goOffline,
  listenToAudio,
  openTab,
  picture,
  shown,
  signInByApi,
  syncBadge,
  test,
  tone,
} from './support/fixtures';

const ANIMALS = ['Beaver', 'Elk', 'Mink', 'Otter'];
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

test('a teacher makes a class, which a student joins by its code, leaves and joins again', async ({
  deviceOf,
  newDevice,
  server,
  teacher,
  expectedConsole,
}) => {
  expectedConsole.push(/404.*\/auth\/verify/);
  const desk = await deviceOf(teacher);
  await openTab(desk, 'Class');
  await field(desk, 'Class name').fill('Room 5');
  await button(desk, 'Make class').click();
  const code = shown(desk, /^[A-Z\d]{6}$/);
  const oldCode = await code.innerText();
  await button(desk, 'New code').click();
  await answer(desk, 'New code');
  await expect(code).not.toHaveText(oldCode);
  const joinCode = await code.innerText();

  const page = await newDevice();
  await page.goto('/app/');
  await field(page, 'E-mail address').fill('pupil@example.org');
  await button(page, 'Send me a code').click();
  await field(page, 'Six-digit code').fill(await server.codeFor('pupil@example.org'));
  await field(page, 'Class code').fill(oldCode);
  await button(page, 'Sign in').click();
  await expect(shown(page, 'Class not found')).toBeVisible();
  await field(page, 'Class code').fill(joinCode.toLowerCase());
  await button(page, 'Sign in').click();
  await field(page, 'Your first name').fill('Pupil-C');
  await button(page, 'Start').click();
  await answer(page, 'Yes, all of it');
  await openTab(page, 'Journal');
  await button(page, 'New entry').click();
  await field(page, 'Title').fill('Kept for next year');
  await button(page, 'Save').click();

  for (const letter of 'DBEA') {
    const person = { email: `${letter}@example.org`.toLowerCase(), displayName: `Pupil-${letter}` };
    await addSighting(await signInByApi(server, { ...person, role: 'student', joinCode }));
  }
  await choose(desk, 'Sightings');
  await expect(button(desk, /^Unknown × 1/)).toHaveCount(4);
  await choose(desk, 'Students');
  const roster = shown(desk, /^Pupil-\w$/);
  await expect(roster).toHaveText([/A$/, /B$/, /C$/, /D$/, /E$/]);
  await button(desk, 'Remove Pupil-C').click();
  await answer(desk, 'Remove');
  await expect(roster).toHaveCount(4);

  const next = await teacher.put('classes', { name: 'Room 6' });
  await page.reload();
  await button(page, 'Settings').click();
  await button(page, /^Join a new class.*Not in a class/).click();
  await field(page, 'Class code').fill(next.joinCode);
  await button(page, 'Join').click();
  await expect(button(page, /^Join a new class.*Room 6/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^Kept for next year/)).toBeVisible();
});

test("a trip's activities are done with no signal, outlast a restart and reach the teacher", async ({
  deviceOf,
  student,
  teacher,
  reviewer,
}) => {
  // A clip's length tells which animal it names.
  for (const [index, commonName] of ANIMALS.entries()) {
    const { id: speciesId } = await addSpecies(reviewer, { commonName });
    await addMedia(reviewer, tone(index + 1), { speciesId, kind: 'nameKootenai' });
    await addMedia(reviewer, await picture(), { speciesId, kind: 'track', trackSizeMm: 50 });
  }
  const desk = await deviceOf(teacher);
  await goOffline(desk);
  await openTab(desk, 'Class');
  await button(desk, 'Start or plan a trip').click();
  await button(desk, 'Start the trip now').click();
  await button(desk, 'Activities for this class').click();
  await desk.getByRole('switch', { name: 'Keep a journal' }).click();

  // The student's device never hears of the trip before it counts.
  const page = await deviceOf(student);
  await goOffline(page);
  await openTab(page, 'Activities');
  await button(page, /^Count species/).click();
  await field(page, 'Beaver').fill('3');
  await button(page, 'Beaver: one more').click();
  await expect(shown(page, /4 counted/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /scavenger/).click();
  await page.getByRole('checkbox', { name: 'A feather' }).click();
  await expect(shown(page, '1 of 10 found')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'A feather' })).toBeChecked();

  await page.goto('/app/activity/names');
  await expect(shown(page, 'Not enough species yet')).toBeVisible();
  await choose(page, 'Kootenai');
  const audio = await listenToAudio(page);
  for (const number of [1, 2, 3, 4]) {
    await expect(button(page, new RegExp(`^(${ANIMALS.join('|')})$`))).toHaveCount(4);
    await button(page, 'Play the name').click();
    const started = async () => (await audio()).filter((line) => line.startsWith('started'));
    await expect.poll(started).toHaveLength(number);
    await button(page, ANIMALS[Number((await started()).at(-1)!.at(-1)) - 1]).click();
    await button(page, number < 4 ? 'Next question' : 'See my score').click();
  }
  await expect(shown(page, 'You got 4 of 4')).toBeVisible();

  await page.goto('/app/activities');
  await expect(syncBadge(page)).toHaveText(/Pending 3/);
  for (const device of [desk, page]) {
    await device.context().setOffline(false);
    await expect(syncBadge(device)).toHaveText(/Synced/);
  }
  await expect(button(page, /^Field trip today/)).toBeVisible();
  await expect(button(page, /^Keep a journal/)).toHaveCount(0);
  expect((await student.get('/quiz-results')).items).toMatchObject([{ kind: 'names', score: 4 }]);
  await button(desk, /Under way/).click();
  await expect(shown(desk, 'Total 4 · highest single count 4')).toBeVisible();
  await button(desk, 'Close').click();
  await button(desk, 'End trip').click();
  await expect(button(desk, /^Field trip today/)).toHaveCount(0);
});
