import { join } from 'node:path';

import Database from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';

import { scratchFolder } from '../command';
import { Client, expectOk } from '../harness';
import { FIRST_RELEASE } from './fixtures';

test('the first place-name clip of schema 1 is Salish, whatever its number', async () => {
  const DATA_DIR = scratchFolder();
  FIRST_RELEASE.unzip('data-folder.zip', DATA_DIR);
  const stored = new Database(join(DATA_DIR, 'field-guide.sqlite'));
  stored.exec(`update content set body = json_set(body, '$.position', 5)
    where body ->> 'kind' = 'placeName' and body ->> 'position' = 0`);
  stored.close();
  const server = await FIRST_RELEASE.startOnItsDay({ DATA_DIR });
  onTestFinished(() => server.close());

  const { changed } = expectOk(
    await new Client(server, FIRST_RELEASE.first('reviewer').token).get('/guide'),
  );
  const spoken = changed['media-assets']
    .filter(({ language }: any) => language !== null)
    .map(({ position, language }: any) => `${position} ${language}`);
  expect(spoken.sort()).toEqual(['1 salish', '5 english']);
});
