import { expect, onTestFinished, test } from 'vitest';

import { scratchFolder } from '../command';
import { Client, expectOk } from '../harness';
import { FIRST_RELEASE } from './fixtures';

test('the upgrade confirms the teachers who were there, and no later one', async () => {
  const DATA_DIR = scratchFolder();
  FIRST_RELEASE.unzip('data-folder.zip', DATA_DIR);
  const server = await FIRST_RELEASE.startOnItsDay({ DATA_DIR });
  onTestFinished(() => server.close());
  const { token } = FIRST_RELEASE.first('teacher');
  expect(expectOk(await new Client(server, token).get('/sync')).user.confirmed).toBe(true);
  expect((await server.signIn('teacher')).user.confirmed).toBe(false);
});
