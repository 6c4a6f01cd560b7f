import { expect, test, vi } from 'vitest';

import { errorLog } from '~/lib/errors/errorLog';

import { useTablet } from './useTablet';

const school = useTablet();

test.each([
  ['a mismatched answer of the server', 'unexpected_answer', { id: 'a', edits: 7 }],
  ['the JSON of a login page', 'no_connection', { captive: true }],
])('%s counts as %s, is logged, and is retried', async (_what, code, answer) => {
  const { tablet } = school;
  tablet.link = async (request, send) => (request.method === 'PUT' ? answer : send());
  const { id } = await tablet.report({ note: 'Behind our barn' });
  await tablet.syncIfDue();
  expect(tablet.view(id)).toMatchObject({ sync: 'pending', problem: { code } });

  const log = errorLog.read().join('\n');
  expect(log).toMatch(new RegExp(`sync.send: ApiError \\d+ ${code}\n.*invalid_type at .*edits`));
  for (const secret of [id, 'barn', school.student.user.email, tablet.server.url]) {
    expect(log).not.toContain(secret);
  }

  tablet.link = (_request, send) => send();
  await tablet.wait(5000);
  expect(tablet.view(id)).toMatchObject({ sync: 'synced' });
  expect(await school.onServer()).toHaveLength(1);
});

test('a save that fails on a disk with room does not blame a full one', async () => {
  const { tablet } = school;
  vi.spyOn(tablet.values, 'set').mockImplementationOnce(() => {
    throw new Error('database is locked');
  });
  await expect(tablet.report()).rejects.toThrow(/could not be saved on this device/);
  expect(errorLog.read()[0]).toMatch(/storage_failed\n.*"database is locked"/);
  expect(tablet.session.pending).toBe(0);
});
