import { join } from 'node:path';

import { expect, test } from 'vitest';

import { createBackup } from '../../backend/src/services/backup/create';
import { restoreBackup } from '../../backend/src/startup/restore';
import { PIN } from './tablet';
import { useTablet } from './useTablet';

const school = useTablet();

test.each(['signs out', 'has the token refused'])(
  'what is pending when a student %s is sent on return',
  async (how) => {
    const { tablet, student, reviewer, onServer } = school;
    tablet.setOnline(false);
    await tablet.report({}, 1);
    await tablet.report();
    if (how === 'signs out') await tablet.device.accounts.signOut();
    else await reviewer.post(`/users/${student.user.id}/sign-out`);
    await tablet.reconnect();
    expect(tablet.session).toMatchObject({
      user: null,
      records: { sightings: [] },
    });

    expect(tablet.status.pending).toBe(2);

    await tablet.start();
    await tablet.signIn(student.user.email);
    expect(await (how === 'signs out' ? onServer() : reviewer.listAll('/sightings'))).toHaveLength(
      2,
    );
  },
);

test('students who share a device offline each keep and send their own', async () => {
  const { tablet, teacher, reviewer, schoolClass, student, server } = school;
  const { joinCode } = schoolClass;
  const users = [
    student.user,
    await tablet.signIn('b@example.org', { joinCode }),
    await tablet.signIn('c@example.org', { joinCode }),
  ];
  tablet.setOnline(false);
  for (const { displayName } of users) {
    await tablet.switchTo(displayName);
    expect(tablet.session.records.sightings).toEqual([]);
    await tablet.report({ note: displayName }, 1);
  }
  const nextClass = await teacher.addClass({ name: 'Next year' });
  await server.signIn('student', { email: 'b@example.org', joinCode: nextClass.joinCode });

  await tablet.start();
  await tablet.device.accounts.handOver();
  await tablet.reconnect();
  const arrived = (await reviewer.listAll('/sightings')).map(({ note, userId, classId }) => [
    note,
    userId,
    classId,
  ]);
  expect(arrived.sort()).toEqual(
    users.map(({ displayName, id }) => [displayName, id, schoolClass.id]).sort(),
  );
});

test("signing out everywhere ends a waiting student's PIN at the next sync", async () => {
  const { tablet, student, reviewer, schoolClass } = school;
  await tablet.signIn('b@example.org', { joinCode: schoolClass.joinCode });
  const [{ key }] = tablet.session.switchable;
  await reviewer.post(`/users/${student.user.id}/sign-out`);
  await tablet.sync();
  expect(tablet.session.switchable).toEqual([]);
  await expect(tablet.device.accounts.unlock(key, PIN)).rejects.toThrow('Sign in again');
});

test("a class that is handed over leaves its teacher's device, and can come back", async () => {
  const { tablet, teacher, reviewer, schoolClass, server } = school;
  await teacher.save('trips', { classId: schoolClass.id, date: '2027-05-04' });
  await tablet.signIn(teacher.user.email, { role: 'teacher' });
  async function heldAfterHandingTo({ user: { email } }) {
    await reviewer.post(`/classes/${schoolClass.id}/teacher`, { email });
    await tablet.sync();
    return [tablet.session.records.classes.length, tablet.session.records.trips.length];
  }
  expect(await heldAfterHandingTo(await server.signIn('teacher'))).toEqual([0, 0]);
  expect(await heldAfterHandingTo(teacher)).toEqual([1, 1]);
});

test('wrong PINs slow down, and staff are never held for switching', async () => {
  const { tablet } = school;
  const { accounts } = tablet.device;
  await tablet.signIn('teacher@example.org', { role: 'teacher' });
  const [{ key }] = tablet.session.switchable;
  for (const guess of ['0000', '0001', '0002'])
    await expect(accounts.unlock(key, guess)).rejects.toThrow('not right');
  await expect(accounts.unlock(key, PIN)).rejects.toThrow('Too many wrong tries');
  await tablet.wait(31_000);
  await accounts.unlock(key, PIN);
  expect(tablet.session).toMatchObject({ user: { role: 'student' }, switchable: [] });
});

test('deleting an account leaves nothing of it on the device or the server', async () => {
  const { tablet, server } = school;
  await tablet.report({ note: 'private words' }, 1);
  await tablet.syncIfDue();
  await tablet.device.accounts.deleteAccount();
  expect(
    [...tablet.files.keys(), ...tablet.values.keys()].filter((name) =>
      name.startsWith('accounts/'),
    ),
  ).toEqual([]);
  expect(server.mediaFiles()).toEqual([]);
});

test('after a restore, the device signs in again and resends what the server has lost', async () => {
  const { tablet, server, student } = school;
  const [edited, deleted] = [await tablet.report({ note: 'old' }), await tablet.report()];
  await tablet.syncIfDue();
  const file = join(server.dataDir, 'backup.zip');
  await createBackup(server.context.db.$client, server.dataDir, file);

  await tablet.edit(edited.id, { note: 'edited since' });
  await tablet.device.records.remove('sightings', deleted.id);
  await tablet.report({ note: 'made since' }, 1);
  await tablet.syncIfDue();
  await server.stop();
  await restoreBackup(server.context.settings, file, true);
  await server.start();

  await expect.poll(() => tablet.sync().then(() => tablet.session.user)).toBeNull();
  await tablet.signIn(student.user.email);
  const reviewer = await server.signIn('reviewer');
  const restored = await reviewer.listAll('/sightings');
  expect(restored.map(({ note }) => note).sort()).toEqual(['edited since', 'made since']);
  expect(
    (await reviewer.get(restored.find(({ note }) => note === 'made since').photoUrls[0])).status,
  ).toBe(200);
});
