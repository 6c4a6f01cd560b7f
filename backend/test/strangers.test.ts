import { afterEach, beforeEach, expect, test } from 'vitest';

import { startServer, type TestServer } from './harness';

const MINUTE = 60_000;
const email = 'owner@example.org';

let server: TestServer;
beforeEach(async () => {
  server = await startServer();
  await server.signIn('reviewer', { email });
});
afterEach(() => server.close());

const askFor = (address = email) => server.nobody.post('/auth/code', { email: address });
const verify = (code: string, more = {}) =>
  server.nobody.post('/auth/verify', { email, code, role: 'reviewer', ...more });

function newestLongCode(): string {
  const start = `Long code for ${email}: `;
  return server.printed.findLast((line) => line.startsWith(start))!.slice(start.length);
}

async function askAndGuessWrong(times: number) {
  for (let round = 0; round < times; round++) {
    await askFor();
    await verify(server.codeFor(email) === '000000' ? '000001' : '000000');
  }
}

test('20 wrong guesses stop all guessing for a day, and the owner still signs in', async () => {
  await askAndGuessWrong(10);
  server.advance(61 * MINUTE);
  await askAndGuessWrong(10);
  await server.restart();
  expect((await askFor()).status).toBe(200);
  expect((await verify(server.codeFor(email))).status).toBe(429);
  expect((await verify(newestLongCode().toLowerCase())).body.role).toBe('reviewer');
  expect((await verify(await server.requestCode(email))).status).toBe(429);
  server.advance(24 * 60 * MINUTE);
  expect((await verify(await server.requestCode(email))).status).toBe(200);
});

test("a stranger's requests and guesses leave the owner a long code, time after time", async () => {
  await askFor();
  const first = newestLongCode();
  await askAndGuessWrong(30);
  for (let guess = 0; guess < 30; guess++) await verify('BBBB-BBBB-BBBB-BBBB');
  server.advance(59 * MINUTE);
  expect((await askFor()).status).toBe(429);
  expect((await verify(first)).status).toBe(200);
  expect((await askFor()).status).toBe(200);
  expect((await verify(newestLongCode())).status).toBe(200);
});

test('a long code works once, for its own address, for two hours', async () => {
  await askFor();
  await askFor('other@example.org');
  const elsewhere = { email: 'other@example.org', role: 'teacher' };
  expect((await verify(newestLongCode(), elsewhere)).body.code).toBe('code_wrong');
  expect((await verify(newestLongCode())).status).toBe(200);
  expect((await verify(newestLongCode())).status).toBe(400);
  await askFor();
  server.advance(120 * MINUTE);
  expect((await verify(newestLongCode())).status).toBe(400);
});

test("a stranger who uses up the network's limits keeps no owner out", async () => {
  for (let request = 0; request < 1500; request++) {
    await server.nobody.post('/auth/code', {});
    await server.nobody.post('/auth/verify', {});
  }
  const [known, unknown] = [await askFor(), await askFor('unknown@example.org')];
  expect([known.status, known.body]).toEqual([429, unknown.body]);
  expect(server.printed.join()).not.toContain('unknown@');
  expect((await verify(server.codeFor(email))).status).toBe(429);
  expect((await verify(newestLongCode())).status).toBe(200);
}, 60_000);

test('a code that could not be sent neither counts nor ends the last good one', async () => {
  const good = await server.requestCode(email);
  server.context.sendCode = () => Promise.reject(new Error('The mail server is down'));
  for (let tries = 0; tries < 20; tries++) expect((await askFor()).status).toBe(500);
  expect((await verify(good)).status).toBe(200);
});

test('wrong class codes have a cap of their own, which never bars signing in', async () => {
  const { student, schoolClass } = await server.school();
  const join = (joinCode: string) => student.post('/me/class', { joinCode });
  for (let tries = 0; tries < 50; tries++) expect((await join('AAAAAA')).status).toBe(404);
  expect((await join(schoolClass.joinCode)).status).toBe(429);
  expect((await server.signIn('student', { email: student.user.email })).user).toEqual(
    student.user,
  );
});
