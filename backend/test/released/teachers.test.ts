import { expect, onTestFinished, test } from 'vitest';

import { scratchFolder } from '../command';
import { Client, expectOk } from '../harness';
import { released, startOnReleaseDay, unzipFixture } from './fixtures';

test('the upgrade confirms the teachers who were there, and no later one', async () => {
  const DATA_DIR = scratchFolder();
  unzipFixture('data-folder.zip', DATA_DIR);
  const server = await startOnReleaseDay({ DATA_DIR });
  onTestFinished(() => server.close());
  const { token } = released.people.find(({ role }) => role === 'teacher')!;
  expect(expectOk(await new Client(server, token).get('/sync')).user.confirmed).toBe(true);
  expect((await server.signIn('teacher')).user.confirmed).toBe(false);
});
