import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { mailAlerts } from '../src/services/accounts/alertMail';
import { startServer } from './harness';

test('a slow or failing mail server holds up no report, and the alert names no child or place', async () => {
  const inbox: string[] = [];
  let answerRecipient = (done: (error?: Error) => void) => void held.push(done);
  const held: ((error?: Error) => void)[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    onRcptTo: (_address, _session, done) => answerRecipient(done),
    onData: (stream, _session, done) =>
      void text(stream).then((message) => {
        inbox.push(message);
        done();
      }),
  });
  await new Promise<void>((listening) => smtp.listen(0, '127.0.0.1', listening));
  const server = await startServer();
  onTestFinished(async () => {
    await server.close();
    await new Promise<void>((closed) => smtp.close(closed));
  });
  const { reviewer, student } = await server.school();
  await server.restart({
    SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    MAIL_FROM: 'guide@example.org',
  });
  const area = await reviewer.addArea();
  const { id: speciesId } = await reviewer.addSpecies({ commonName: 'Black Bear', alert: true });
  const sighting = await student.addSighting({ speciesId, note: 'playground' });

  const sending = mailAlerts(server.context);
  await expect.poll(() => held.length).toBe(1);
  await student.addSighting({ speciesId });
  held[0]!(new Error('Try later'));
  await sending;
  expect(server.printed.at(-1)).toContain('An alert could not be sent');

  answerRecipient = (done) => void done();
  server.advance(3 * 60_000);
  await mailAlerts(server.context);
  expect(inbox).toEqual([expect.stringContaining(`To: ${reviewer.user.email}`)]);
  expect(inbox[0]).toContain('Black Bear');
  for (const secret of ['StudentA', 'Room 5', 'playground', area.name, sighting.lat, sighting.id]) {
    expect(inbox[0]).not.toContain(String(secret));
  }
});
