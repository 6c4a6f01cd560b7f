import { expect, test } from 'vitest';

import { PIN } from './tablet';
import { useTablet } from './useTablet';

const school = useTablet();

test('signing a waiting student out takes their PIN, and their work is still sent', async () => {
  const { tablet, onServer } = school;
  tablet.setOnline(false);
  await tablet.report({}, 1);
  await tablet.device.accounts.handOver();
  const [{ key }] = tablet.session.switchable;
  await expect(tablet.device.accounts.release(key, '0000')).rejects.toThrow('not right');
  expect(tablet.session.switchable).toHaveLength(1);

  await tablet.device.accounts.release(key, PIN);
  await tablet.start();
  expect(tablet.session).toMatchObject({ user: null, switchable: [] });
  await expect(tablet.device.accounts.unlock(key, PIN)).rejects.toThrow('Sign in again');
  await tablet.reconnect();
  expect(await onServer()).toMatchObject([{ photoUrls: [expect.any(String)] }]);
  await tablet.sync();
  expect(tablet.sent('POST', '/auth/sign-out')).toHaveLength(1);
});

test('a new sign-in ends a forgotten PIN', async () => {
  const { tablet, server, student } = school;
  const { accounts } = tablet.device;
  const { email } = student.user;
  await accounts.handOver();
  await accounts.verify({ email, role: 'student', code: await server.requestCode(email) });
  expect(tablet.session.hasPin).toBe(false);
  await expect(accounts.handOver()).rejects.toThrow('Choose a PIN');
});
