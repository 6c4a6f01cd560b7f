import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startServer, type TestServer } from './harness';

const inbox: string[] = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  onAuth: ({ username, password }, _session, done) =>
    password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
  onRcptTo({ address }, _session, done) {
    if (address.startsWith('unknown')) return done(new Error('No such mailbox'));
    done(address.startsWith('elsewhere') ? new Error('5.7.1 Relaying denied') : undefined);
  },
  onData: (stream, _session, done) =>
    void text(stream).then((message) => {
      inbox.push(message);
      done();
    }),
});

const mailSettings = (password: string, host = '127.0.0.1') => ({
  SMTP_URL: `smtp://guide:${password}@${host}:${(smtp.server.address() as AddressInfo).port}`,
  MAIL_FROM: 'Field guide <guide@example.org>',
});

let server: TestServer;
beforeAll(async () => {
  await new Promise<void>((listening) => smtp.listen(0, '127.0.0.1', listening));
  server = await startServer({ env: mailSettings('p%40ss') });
});
afterAll(async () => {
  await server.close();
  await new Promise<void>((closed) => smtp.close(closed));
});

test('the code arrives by mail and is never printed', async () => {
  const email = 'teacher@example.org';
  await server.nobody.post('/auth/code', { email });
  expect(inbox[0]).toContain(`To: ${email}`);
  expect(inbox[0]).toContain('From: Field guide <guide@example.org>');

  const code = /code is (\d{6})/.exec(inbox[0]!)![1];
  expect((await server.nobody.post('/auth/verify', { email, code, role: 'teacher' })).status).toBe(
    200,
  );
  expect(inbox[0]).toMatch(/long code:\s+(\w{4}-){3}\w{4}/);
  expect(server.printed).toEqual([]);
});

test('an address that the mail server refuses is named as the cause', async () => {
  const answer = await server.nobody.post('/auth/code', { email: 'unknown@example.org' });
  expect(answer).toMatchObject({ status: 400, body: { code: 'address_refused' } });
});

test("a mail server that will not relay is not the address's fault", async () => {
  const answer = await server.nobody.post('/auth/code', { email: 'elsewhere@example.org' });
  expect(answer).toMatchObject({ status: 503, body: { code: 'mail_failed' } });
});

test('beyond loopback, nothing is sent to a host that offers no TLS', async () => {
  // This address reaches the test's own mail server, but is not a loopback address.
  await server.restart(mailSettings('p%40ss', '0.0.0.0'));
  const answer = await server.nobody.post('/auth/code', { email: 'clear@example.org' });
  expect(answer).toMatchObject({ status: 503, body: { code: 'mail_failed' } });
  expect(server.printed.at(-1)).toContain('STARTTLS');
  expect(inbox.join()).not.toContain('clear@example.org');
});

test('when mail cannot be sent, the user and the operator are both told', async () => {
  await server.restart(mailSettings('wrong'));
  const answer = await server.nobody.post('/auth/code', { email: 'teacher@example.org' });
  expect(answer).toMatchObject({ status: 503, body: { code: 'mail_failed' } });
  expect(server.printed.at(-1)).toMatch(/^Mail could not be sent: .*Wrong password/);
});
