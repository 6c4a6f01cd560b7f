import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { LIMITS } from '@field-guide/core';
import { expect, test } from 'vitest';

import { DATABASE_FILE } from '../src/installation';
import { createBackup } from '../src/services/backup/create';
import { findUsageTotal } from '../src/services/derived/usage';
import { restoreBackup } from '../src/startup/restore';
import { scratchFolder } from './command';
import { expectRebuildToChangeNothing } from './derived';
import { Client, expectOk } from './harness';
import { useSchool } from './useSchool';

const school = useSchool();

const classUrl = (path: string) => `/classes/${school.schoolClass.id}/${path}`;
const tryAdding = (names: string[], more = {}) =>
  school.teacher.post(classUrl('students'), { names, ...more });
const add = async (names: string[], more = {}) => expectOk(await tryAdding(names, more)).items;
const holders = async () => expectOk(await school.teacher.get(classUrl('cards'))).items;
const tryCard = (code: string) => school.server.nobody.post('/auth/card', { code });
const replace = async ({ user }, manager = school.teacher) =>
  expectOk(await manager.post('/cards', { userIds: [user.id] })).items[0];
const allow = async ({ user }, nameAllowed: boolean) =>
  expectOk(await school.teacher.put(`/cards/${user.id}/permission`, { nameAllowed }));
const publicNames = async () =>
  Object.fromEntries(
    (await school.server.nobody.get('/students.json')).body.items.map((line) => [
      line.count,
      line.firstName,
    ]),
  );

async function signIn({ cardCode }) {
  const { token, user } = expectOk(await tryCard(cardCode));
  return new Client(school.server, token, user);
}

async function backUp() {
  const { server } = school;
  const file = join(scratchFolder(), 'backup.zip');
  await createBackup(server.context.db.$client, server.dataDir, file);
  return async (meanwhile = () => {}) => {
    await server.stop();
    meanwhile();
    await restoreBackup(server.context.settings, file, true);
    await server.start();
    school.teacher = await server.signIn('teacher', { email: school.teacher.user.email! });
  };
}

test('a card signs its holder in however it is typed, and no code or address is stored', async () => {
  const { server, reviewer, schoolClass } = school;
  const [sam] = await add(['Sam', 'Zoë']);
  expect(sam.cardCode).toMatch(/^\w{4}-\w{4}-\w{4}$/);
  const typed = ` ${sam.cardCode.toLowerCase().replace('-', ' ').replace('-', '–')}`;
  expect(expectOk(await tryCard(typed))).toMatchObject({
    role: 'student',
    user: { email: null, displayName: 'Sam', classId: schoolClass.id, nameAllowed: false },
  });
  expect((await tryCard('BBBB-BBBB-BBBB')).body.code).toBe('card_wrong');
  expect(await reviewer.listAll('/users?q=zoe')).toMatchObject([{ email: null, cardCheck: null }]);
  const after = expectOk(await reviewer.get(`/users?after=${sam.user.id}`));
  expect(after.items).toMatchObject([{ displayName: 'Zoë' }]);
  for (const role of ['teacher', 'reviewer']) {
    expect((await reviewer.patch(`/users/${sam.user.id}`, { role })).status).toBe(409);
  }
  await server.restart();
  expect(server.databaseHolds(sam.cardCode.replaceAll('-', ''))).toBe(false);
});

test('a whole school behind one address gets in, and endless guessing does not', async () => {
  const [sam] = await add(['Sam']);
  for (let tries = 1; tries < 1500; tries++) await tryCard('BBBB-BBBB-BBBB');
  expect((await tryCard(sam.cardCode)).status).toBe(200);
  expect((await tryCard('BBBB-BBBB-BBBB')).status).toBe(429);
});

test('a repeated request gives the same students new codes, and another adds namesakes', async () => {
  for (const more of [{}, { requestId: randomUUID() }]) {
    const lost = await add(['Sam', 'Sam'], more);
    const again = await add(['Sam', 'Sam'], more);
    const idsOf = (cards) => cards.map(({ user }) => user.id).sort();
    expect(idsOf(again)).toEqual(idsOf(lost));
    expect((await tryCard(lost[0].cardCode)).status).toBe(400);
    await signIn(again[0]);
  }
  expect(await holders()).toHaveLength(4);
});

test('a bad name or too many add nobody, and holders count against the quota', async () => {
  const { db } = school.server.context;
  const many = (length: number) => Array.from({ length }, () => 'Sam');
  expect((await tryAdding(['Sam', 'Ana Lee'])).body.message).toContain('“Ana Lee”');
  expect((await tryAdding(many(LIMITS.namesAtOnce + 1))).status).toBe(400);
  const used = () => findUsageTotal(db, school.teacher.user.id)!.records;
  const before = used();
  for (const length of [60, 59, 58]) await add(many(length));
  expect((await tryAdding(many(23))).body.code).toBe('class_full');
  expect(await holders()).toHaveLength(177);
  expect(used()).toBe(before + 177);
  expectRebuildToChangeNothing(school.server.context);
});

test('a new card ends the old one and its sign-ins, and keeps the records', async () => {
  const [old] = await add(['Sam']);
  const sam = await signIn(old);
  await sam.addSighting();
  const fresh = await replace(old);
  expect((await sam.get('/me')).status).toBe(401);
  expect((await tryCard(old.cardCode)).status).toBe(400);
  expect(await (await signIn(fresh)).listAll('/sightings')).toHaveLength(1);
  for (const url of ['/cards', '/cards/sign-ins']) {
    const userIds = [school.student.user.id];
    expect((await school.teacher.post(url, { userIds })).status).toBe(400);
  }
});

test('a holder who loses their class is deleted if unused, and otherwise left to reviewers', async () => {
  const { server, teacher, reviewer, schoolClass } = school;
  const [removed, typo, stays] = await add(['Ana', 'Typo', 'Sam', 'Unused']);
  for (const card of [removed, stays]) await signIn(card).then(() => allow(card, true));
  for (const { user } of [removed, typo]) await teacher.delete(classUrl(`roster/${user.id}`));
  const successor = await server.signIn('teacher');
  await reviewer.post(classUrl('teacher'), { email: successor.user.email });
  expect((await teacher.post('/cards', { userIds: [stays.user.id] })).status).toBe(404);
  await replace(stays, successor);
  expectOk(await successor.remove('classes', schoolClass));

  const left = (await reviewer.listAll('/users')).filter(({ email }) => email === null);
  expect(left).toMatchObject([
    { displayName: 'Ana', nameAllowed: false },
    { displayName: 'Sam', nameAllowed: false },
  ]);
  const ana = await signIn(await replace(removed, reviewer));
  expectOk(await ana.post('/me/class', { joinCode: (await teacher.addClass()).joinCode }));
  expectOk(await reviewer.delete(`/users/${stays.user.id}`));
  expectRebuildToChangeNothing(server.context);
});

test('a name is public only while a guardian allows it, and only where the preview had it', async () => {
  const { server, reviewer, teacher } = school;
  const [card] = await add(['Samuel']);
  const sam = await signIn(card);
  const speciesId = (await reviewer.addSpecies()).id;
  const fields = { speciesId, classId: school.schoolClass.id, publicConsent: true };
  const early = await sam.addSighting({ ...fields, count: 1 });
  expect(early.agreedLine).toMatchObject({ firstName: null, className: 'Room 5' });
  const agreedLine = { ...early.agreedLine, firstName: 'Samuel' };
  const stale = await sam.addSighting({ ...fields, count: 2, agreedLine });
  expect((await teacher.listAll('/sightings'))[0].byline.firstName).toBe('Samuel');

  await allow(card, true);
  const late = await sam.addSighting({ ...fields, count: 3 });
  for (const sighting of [early, stale, late]) await reviewer.approve(sighting);
  expect(await publicNames()).toEqual({ 1: null, 2: null, 3: 'Samuel' });
  expect((await server.nobody.get('/students')).body).toContain('Samuel');

  const restore = await backUp();
  await allow(card, false);
  expect((await server.nobody.get('/students')).body).not.toContain('Samuel');
  await restore();
  expect(await publicNames()).toEqual({ 1: null, 2: null, 3: null });
});

test('a restore keeps the newest cards, and ends them all when it cannot know them', async () => {
  const [old] = await add(['Sam']);
  await allow(old, true);
  const restore = await backUp();
  const fresh = await replace(old);
  const [newcomer] = await add(['Ana']);
  await restore();
  expect((await tryCard(old.cardCode)).status).toBe(400);
  expect((await signIn(fresh)).user.cardCheck).toBe(fresh.user.cardCheck);
  expect((await signIn(newcomer)).user).toMatchObject(newcomer.user);
  expectRebuildToChangeNothing(school.server.context);

  await restore(() => rmSync(join(school.server.dataDir, DATABASE_FILE)));
  expect((await tryCard(old.cardCode)).status).toBe(400);
  expect(await holders()).toMatchObject([{ cardWorks: false, nameAllowed: false }]);
  await signIn(await replace(old));
});
