import { signInSchema } from '@field-guide/core';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { createInvitePath } from '../src/services/accounts/signIn';
import { startServer, type TestServer } from './harness';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const email = 'person@example.org';

let server: TestServer;
beforeEach(async () => void (server = await startServer()));
afterEach(() => server.close());

const verify = (code: string, more = {}) =>
  server.nobody.post('/auth/verify', { email, code, role: 'teacher', ...more });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

describe('codes', () => {
  test('a code signs in once, however the address is typed', async () => {
    const code = await server.requestCode(email);
    const { body } = await verify(code, { email: ' Person@Example.ORG ' });
    expect(signInSchema.parse(body).user).toMatchObject({
      email,
      role: 'teacher',
      displayName: '',
    });
    expect((await verify(code)).body.code).toBe('code_expired');
  });

  test('the answer is the same for a known and an unknown address, and holds no code', async () => {
    await server.signIn('teacher', { email });
    for (const address of [email, 'stranger@example.org']) {
      expect((await server.nobody.post('/auth/code', { email: address })).body).toEqual({
        ok: true,
      });
    }
  });

  test('a code lasts 10 minutes', async () => {
    const lasting = await server.requestCode(email);
    server.advance(9 * MINUTE);
    expect((await verify(lasting)).status).toBe(200);
    const late = await server.requestCode(email);
    server.advance(10 * MINUTE);
    expect((await verify(late)).body.code).toBe('code_expired');
  });

  test('a code dies after 5 wrong tries', async () => {
    const code = await server.requestCode(email);
    for (let tries = 0; tries < 5; tries++) {
      expect((await verify(otherThan(code))).body.code).toBe('code_wrong');
    }
    expect((await verify(code)).body.code).toBe('code_expired');
  });

  test('an address gets 15 codes an hour, and the last one still works', async () => {
    for (let sent = 0; sent < 15; sent++) await server.requestCode(email);
    expect((await server.nobody.post('/auth/code', { email })).status).toBe(429);
    expect((await verify(server.codeFor(email))).status).toBe(200);
  });

  test('300 pupils sign in from one network address', async () => {
    const { teacher, schoolClass } = await server.school();
    for (let pupil = 1; pupil < 300; pupil++) {
      await server.signIn('student', { joinCode: schoolClass.joinCode });
    }
    expect(await teacher.listAll(`/classes/${schoolClass.id}/roster`)).toHaveLength(300);
  });

  test("a forwarded address is believed only from the operator's proxy", async () => {
    const remainingFor = async (address: string) => {
      const answer = await server.nobody.send(
        'POST',
        '/auth/code',
        {},
        { 'x-forwarded-for': address },
      );
      return Number(answer.headers['x-ratelimit-remaining']);
    };
    expect([await remainingFor('192.0.2.1'), await remainingFor('192.0.2.2')]).toEqual([
      1499, 1498,
    ]);
    await server.restart({ TRUST_PROXY: '127.0.0.1' });
    expect([await remainingFor('192.0.2.1'), await remainingFor('192.0.2.2')]).toEqual([
      1499, 1499,
    ]);
  });
});

describe('students', () => {
  test('a missing or wrong join code does not use up the code, and case does not matter', async () => {
    const { schoolClass } = await server.school();
    const code = await server.requestCode(email);
    const asStudent = (joinCode?: string) => verify(code, { role: 'student', joinCode });

    expect(await asStudent()).toMatchObject({ status: 400, body: { code: 'join_code_needed' } });
    expect(await asStudent('AAAAAA')).toMatchObject({
      status: 404,
      body: { message: 'Class not found' },
    });
    expect((await asStudent(schoolClass.joinCode.toLowerCase())).body.user.classId).toBe(
      schoolClass.id,
    );
  });

  test('without the right code, nothing is learned about a join code', async () => {
    const code = otherThan(await server.requestCode(email));
    expect((await verify(code, { role: 'student', joinCode: 'AAAAAA' })).body.code).toBe(
      'code_wrong',
    );
  });

  test('a returning student needs no join code, and a new one moves them', async () => {
    const { teacher, student, schoolClass } = await server.school();
    const next = await teacher.addClass();
    const { email } = student.user;
    expect((await server.signIn('student', { email })).user).toEqual(student.user);
    expect(student.user.classId).toBe(schoolClass.id);
    expect((await server.signIn('student', { email, joinCode: next.joinCode })).user.classId).toBe(
      next.id,
    );
  });
});

describe('roles', () => {
  test('nobody makes themselves a reviewer, and the stored role wins', async () => {
    const code = await server.requestCode(email);
    expect((await verify(code, { role: 'reviewer' })).body.code).toBe('not_appointed');
    await verify(code);
    expect((await verify(await server.requestCode(email), { role: 'reviewer' })).body.role).toBe(
      'teacher',
    );
  });

  test('the link makes one reviewer, and only while there is none', async () => {
    const invite = createInvitePath(server.context)!.replace('/app/sign-in?invite=', '');
    const code = await server.requestCode(email);
    expect((await verify(code, { invite: 'guess' })).body.code).toBe('invite_expired');
    expect((await verify(code, { invite })).body.role).toBe('reviewer');

    const second = { email: 'second@example.org', invite };
    expect((await verify(await server.requestCode(second.email), second)).body.code).toBe(
      'invite_expired',
    );
    expect(createInvitePath(server.context)).toBeNull();
  });
});

describe('tokens', () => {
  test('one lasts while it is used, and ends after a year unused', async () => {
    const teacher = await server.signIn('teacher');
    for (const days of [300, 300]) {
      server.advance(days * DAY);
      expect((await teacher.get('/me')).status).toBe(200);
    }
    server.advance(366 * DAY);
    expect((await teacher.get('/me')).status).toBe(401);
  });

  test("signing out ends that device's token and no other", async () => {
    const phone = await server.signIn('teacher', { email });
    const desk = await server.signIn('teacher', { email });
    await phone.post('/auth/sign-out');
    expect([(await phone.get('/me')).status, (await desk.get('/me')).status]).toEqual([401, 200]);
  });

  test('neither a token nor a code is stored as it is', async () => {
    const { token } = await server.signIn('teacher');
    const code = await server.requestCode(email);
    await server.restart();
    expect(server.databaseHolds(token)).toBe(false);
    const row = server.context.db.$client.prepare('select * from sign_in_codes').get()!;
    expect(Object.values(row)).not.toContain(code);
  });
});
