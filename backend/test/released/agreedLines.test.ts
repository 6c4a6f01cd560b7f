import { join } from 'node:path';

import Database from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';

import { scratchFolder } from '../command';
import { Client, expectOk } from '../harness';
import { FIRST_RELEASE } from './fixtures';

test('lines of schema 1 never show more than they did, nor what may be a surname', async () => {
  const DATA_DIR = scratchFolder();
  FIRST_RELEASE.unzip('data-folder.zip', DATA_DIR);
  const stored = new Database(join(DATA_DIR, 'field-guide.sqlite'));
  stored.exec(`
    update sightings set byline = replace(byline, 'NameAtApproval', 'First.Surname');
    update users set display_name = 'StudentB First' where display_name like 'StudentB%'`);
  stored.close();
  const server = await FIRST_RELEASE.startOnItsDay({ DATA_DIR });
  onTestFinished(() => server.close());

  const reviewer = new Client(server, FIRST_RELEASE.first('reviewer').token);
  const trout = (await reviewer.listAll('/species')).find(({ group }) => group === 'fish');
  await reviewer.save('species', { ...trout, conservationStatus: 'LC', sensitiveLocation: false });
  expect(expectOk(await server.nobody.get('/students.json')).items).toMatchObject([
    { species: 'Beaver', place: 'Example Bend', firstName: null, className: 'Room 5' },
    { species: 'American dipper', place: '47.70° N, 114.10° W', firstName: null },
    { species: 'Beaver', firstName: 'StudentA' },
    { species: 'Bull trout', date: '2027-01', place: null, firstName: null, className: null },
  ]);
});
