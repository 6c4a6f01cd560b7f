import { cpSync, existsSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { accountApi } from '@field-guide/core/api/account';
import { peopleApi } from '@field-guide/core/api/people';
import { publishingApi } from '@field-guide/core/api/publishing';
import { afterEach, expect, test, vi } from 'vitest';

import { backUpAutomatically } from '../src/services/backup/automatic';
import { withEarlyBackup } from '../src/services/backup/early';
import { inSlices } from '../src/services/derived/slices';
import { importGuide } from '../src/services/imports/guide/importGuide';
import { allSpeciesFacts } from '../src/services/sources/content';
import { readSettings } from '../src/settings';
import { openStore } from '../src/startup/openStore';
import { restoreBackup } from '../src/startup/restore';
import { scratchFolder } from './command';
import { expectRebuildToChangeNothing } from './derived';
import { expectOk, startServer } from './harness';
import { useSchool } from './useSchool';

const betweenSlices = vi.hoisted(() => vi.fn());
vi.mock('node:timers/promises', async (original) => ({
  ...(await original<typeof import('node:timers/promises')>()),
  setTimeout: betweenSlices,
}));

const school = useSchool();

afterEach(() => {
  betweenSlices.mockReset();
  vi.restoreAllMocks();
});

/** Makes each slice one step long. After the first, looks, and copies the data as a kill leaves it. */
function afterFirstSlice(look: () => Promise<void>): string {
  const copy = join(scratchFolder(), 'killed');
  let clock = performance.now();
  vi.spyOn(performance, 'now').mockImplementation(() => (clock += 100));
  betweenSlices.mockImplementationOnce(async () => {
    cpSync(school.server.dataDir, copy, { recursive: true });
    await look();
  });
  return copy;
}

test('a deleted student is out of sight at once, and a start after a kill erases the rest', async () => {
  const { server, reviewer, teacher, student } = school;
  const { id: speciesId } = await reviewer.addSpecies({ published: true });
  const url = await student.addPhoto();
  let last: any;
  for (let made = 0; made < 25; made++) {
    last = await student.addSighting({ speciesId, photoUrls: [url], publicConsent: true });
    await reviewer.approve(last);
  }
  const look = async () => ({
    listed: (await teacher.listAll('/sightings')).length,
    lines: (await server.nobody.get('/students.json')).body.items.length,
    statuses: [
      (await reviewer.get(`/sightings/${last.id}`)).status,
      (await reviewer.get(url)).status,
      (await student.get('/me')).status,
    ],
  });
  expect(await look()).toEqual({ listed: 25, lines: 25, statuses: [200, 200, 200] });

  let meanwhile: unknown;
  const DATA_DIR = afterFirstSlice(async () => {
    meanwhile = { ...(await look()), files: server.mediaFiles().length };
  });
  expectOk(await reviewer.delete(`/users/${student.user.id}`));
  expect(meanwhile).toEqual({ listed: 0, lines: 0, statuses: [404, 404, 401], files: 1 });

  const started = await startServer({ env: { DATA_DIR } });
  for (const each of [server, started]) {
    expect(each.mediaFiles()).toEqual([]);
    expect((await each.nobody.get('/students.json')).body.totals.sightings).toBe(0);
    expectRebuildToChangeNothing(each.context);
    await each.restart();
    expect(each.databaseHolds(last.id)).toBe(false);
  }
  await started.close();
});

test('a start after a kill publishes the rest, but for a species that was saved since', async () => {
  const { server, reviewer } = school;
  const species: any[] = [];
  for (const name of ['una', 'duo', 'tres']) {
    const fields = { commonName: name, scientificName: `Rana ${name}`, published: false };
    species.push(await reviewer.addSpecies(fields));
  }
  const DATA_DIR = afterFirstSlice(async () => {
    await reviewer.save('species', { ...species[2], description: 'Not ready.' });
    cpSync(server.dataDir, DATA_DIR, { recursive: true });
  });
  const ids = species.map(({ id }) => id);
  const answer = await reviewer.post('/species/publish', { ids, published: true });
  expect(answer.body).toEqual({ changed: 3 });
  expect((await reviewer.get('/guide')).body.changed.species).toHaveLength(3);

  const started = await startServer({ env: { DATA_DIR } });
  const { body } = await (await started.signIn('teacher')).get('/guide');
  expect(body.changed.species.map(({ id }: any) => id).sort()).toEqual(ids.slice(0, 2).sort());
  expectRebuildToChangeNothing(started.context);
  await started.close();
});

test('a large import is stored whole before others are served, and reaches devices after a kill', async () => {
  const folder = scratchFolder();
  const header = 'commonName,scientificName,group,conservationStatus,climateSensitivity';
  const rows = [...'abcdefghijklmnopqrstuvwxy'].map(
    (end) => `Frog ${end},Rana un${end},amphibian,LC,low`,
  );
  writeFileSync(join(folder, 'species.csv'), [header, ...rows].join('\n'));
  const { context } = school.server;
  let storedMeanwhile = 0;
  const DATA_DIR = afterFirstSlice(async () => {
    storedMeanwhile = allSpeciesFacts(context.db).length;
  });
  const { faults } = await importGuide(context, { path: folder }, { publish: true });
  expect([faults, storedMeanwhile]).toEqual([[], 25]);

  const started = await startServer({ env: { DATA_DIR } });
  for (const each of [school.server, started]) {
    const { body } = await (await each.signIn('teacher')).get('/guide');
    expect(body.changed.species).toHaveLength(25);
    expectRebuildToChangeNothing(each.context);
  }
  await started.close();
});

test('the app waits as long as it takes for an account to be deleted, or many species published', () => {
  const routes = [accountApi.remove, peopleApi.remove, publishingApi.publishSpecies];
  expect(routes.map(({ slow }) => slow)).toEqual([true, true, true]);
});

test('two long writes take turns, and neither works while the other rests', async () => {
  const events: string[] = [];
  let clock = performance.now();
  vi.spyOn(performance, 'now').mockImplementation(() => (clock += 100));
  betweenSlices.mockImplementation(async () => {
    await nextTurn();
    events.push('rest');
  });
  const writeInTwoSlices = (name: string) => {
    let left = 2;
    return inSlices(school.server.context, () => {
      events.push(name);
      return --left > 0;
    });
  };
  await Promise.all([writeInTwoSlices('first'), writeInTwoSlices('second')]);
  expect(events).toEqual(['first', 'rest', 'second', 'rest', 'first', 'second']);
});

test('an automatic backup copies no media, yet restores a photo deleted since, and is checked', async () => {
  const { server, student, reviewer } = school;
  const url = await student.addPhoto();
  const sighting = await student.addSighting({ photoUrls: [url] });
  const photo = (await student.get(url)).bytes;
  for (let made = 0; made < 4; made++) {
    await backUpAutomatically(server.context.db.$client, server.dataDir, 'import');
  }
  const kept = readdirSync(join(server.dataDir, 'backups'));
  expect([kept.length, statSync(join(server.dataDir, url)).nlink]).toEqual([3, 4]);
  expectOk(await student.remove('sightings', sighting));
  expect(server.mediaFiles()).toEqual([]);

  const backup = join(server.dataDir, 'backups', kept[0]!);
  const env = { DATA_DIR: join(scratchFolder(), 'data') };
  await restoreBackup(readSettings(env), backup, false);
  const restored = await startServer({ env });
  const there = await restored.signIn('reviewer', { email: reviewer.user.email });
  expect((await there.get(url)).bytes).toEqual(photo);
  await restored.close();

  writeFileSync(join(backup, url), 'other bytes');
  await expect(restoreBackup(readSettings(env), backup, true)).rejects.toThrow(/damaged/);
});

test("the command's early backup is dropped if unused, and made again if the server wrote since", async () => {
  const { server, reviewer } = school;
  const command = await openStore(readSettings({ DATA_DIR: server.dataDir }));
  const backups = () => readdirSync(server.dataDir).filter((name) => name.includes('backup'));
  await withEarlyBackup(command, async () => undefined);
  expect(backups()).toEqual([]);

  let species: any;
  await withEarlyBackup(command, async (backUp) => {
    const isCopied = () => existsSync(join(server.dataDir, backups()[0]!, 'backup/backup.json'));
    await vi.waitUntil(isCopied, 10_000);
    species = await reviewer.addSpecies();
    await backUp(command);
  });
  command.close();
  const kept = readdirSync(join(server.dataDir, 'backups'));
  expect([backups(), kept.length]).toEqual([['backups'], 1]);

  const settings = readSettings({ DATA_DIR: join(scratchFolder(), 'data') });
  await restoreBackup(settings, join(server.dataDir, 'backups', kept[0]!), false);
  const restored = await openStore(settings);
  expect(allSpeciesFacts(restored.db).map(({ id }) => id)).toContain(species.id);
  restored.close();
});
