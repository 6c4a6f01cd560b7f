import { randomUUID } from 'node:crypto';

import { QUOTAS } from '@field-guide/core/quotas';
import { expect, test } from 'vitest';

import { expectRebuildToChangeNothing } from './derived';
import { expectOk, makePhoto, type Client } from './harness';
import { confirm, fillStorage } from './quotas';
import { useSchool } from './useSchool';

const school = useSchool();

const FULL = { status: 507, body: { code: 'quota' } };
const write = (client: Client) => client.trySave('journal-entries', { title: 'Herons' });
const newEdits = (length: number) => Array.from({ length }, () => randomUUID());

test('a teacher and their students, past ones too, share a quota until confirmed', async () => {
  const { server, reviewer, teacher, student, schoolClass } = school;
  const leaver = await server.signIn('student', { joinCode: schoolClass.joinCode });
  const entry = expectOk(await write(student));
  fillStorage(server, leaver, QUOTAS.teacher.bytes);
  expectOk(await teacher.delete(`/classes/${schoolClass.id}/roster/${leaver.user.id}`));

  for (const client of [teacher, student, leaver]) expect(await write(client)).toMatchObject(FULL);
  expect(await student.upload(await makePhoto())).toMatchObject(FULL);
  expect(server.mediaFiles()).toEqual([]);
  expect(await student.remove('trips', { id: randomUUID(), edits: [] })).toMatchObject(FULL);
  const padded = { ...entry, edits: [...entry.edits, ...newEdits(100)] };
  expect(await student.trySave('journal-entries', padded)).toMatchObject(FULL);
  expect(expectOk(await student.remove('journal-entries', padded)).edits).toHaveLength(2);
  expectOk(await write(await server.signIn('teacher')));
  expectRebuildToChangeNothing(server.context);

  await confirm(reviewer, teacher);
  for (const client of [teacher, student, leaver]) expectOk(await write(client));
  expectRebuildToChangeNothing(server.context);

  await confirm(reviewer, teacher, false);
  expectOk(await teacher.delete('/me'));
  expect(await write(student)).toMatchObject(FULL);
  expectRebuildToChangeNothing(server.context);
  expectOk(await reviewer.delete(`/users/${leaver.user.id}`));
  expectOk(await write(student));
});

test('all unconfirmed teachers share a cap, which does not hold for the others', async () => {
  const { server, reviewer, teacher, student } = school;
  for (let filled = 0; filled < QUOTAS.server.bytes; filled += QUOTAS.teacher.bytes) {
    fillStorage(server, await server.signIn('teacher'), QUOTAS.teacher.bytes);
  }
  expect((await write(student)).body.message).toMatch(/All new teachers together can store 20 GB/);
  await reviewer.addPhoto();
  await confirm(reviewer, teacher);
  expectOk(await write(student));
});

test('classes are counted, and so are deletions', async () => {
  const { server, teacher, schoolClass } = school;
  for (let made = 1; made < QUOTAS.teacher.classes; made++) await teacher.addClass();
  expect(await teacher.trySave('classes', { name: 'One more' })).toMatchObject(FULL);
  expectOk(await teacher.remove('classes', schoolClass));
  await teacher.addClass();

  const left = QUOTAS.teacher.records - QUOTAS.teacher.classes - 2;
  server.context.db.$client
    .prepare('update usage set records = records + ? where user_id = ?')
    .run(left, teacher.user.id);
  expectOk(await teacher.remove('trips', { id: randomUUID(), edits: [] }));
  expect((await write(teacher)).body.message).toMatch(/50,000 records/);
});

test('a record with the most edits can be deleted, and no list outlives its account', async () => {
  const { server, teacher, schoolClass } = school;
  const edits = newEdits(1999);
  const entry = await teacher.save('journal-entries', { title: 'Herons', edits });
  expectOk(await teacher.remove('journal-entries', entry));
  await teacher.save('classes', {
    ...schoolClass,
    edits: [...schoolClass.edits, ...edits.slice(1)],
  });

  expectOk(await teacher.delete('/me'));
  await server.restart();
  for (const id of [entry.id, edits[1]]) expect(server.databaseHolds(id)).toBe(false);
});

test('the queue is in order of arrival, and marks and sets aside unconfirmed classes', async () => {
  const { server, reviewer, teacher, student } = school;
  await confirm(reviewer, teacher);
  const stranger = await server.signIn('teacher');
  const draft = await stranger.addSighting({ state: 'draft' });
  const first = await student.addSighting();
  const past = new Date(server.now().getTime() - 20 * 86_400_000).toISOString();
  const backdated = await stranger.addSighting({ observedAt: past, createdAt: past });
  await stranger.save('sightings', { ...draft, state: 'submitted' });
  await student.save('sightings', { ...first, note: 'Mended' });

  expect(await reviewer.listAll('/sightings?state=submitted')).toMatchObject([
    { id: first.id, unconfirmed: false },
    { id: backdated.id, unconfirmed: true },
    { id: draft.id, unconfirmed: true },
  ]);
  const confirmedOnly = await reviewer.listAll('/sightings?state=submitted&classes=confirmed');
  expect(confirmedOnly).toMatchObject([{ id: first.id }]);
});
