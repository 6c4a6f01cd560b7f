import { readdirSync } from 'node:fs';

import { getTableConfig, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { expect, test } from 'vitest';

import { DERIVED_TABLES } from '../src/models/derived';
import { rewriteBodies } from '../src/models/migrations/step';
import { rebuildDerived } from '../src/services/derived/rebuild';
import { expectRebuildToChangeNothing } from './derived';
import { expectOk, IN_AREA } from './harness';
import { useSchool } from './useSchool';

const school = useSchool();

const snakeCase = (name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

test('the steps make the tables, columns and indexes that the models describe', async () => {
  const files = readdirSync(new URL('../src/models', import.meta.url)).filter((name) =>
    name.endsWith('.ts'),
  );
  const modules = await Promise.all(
    files.map((name) => import(`../src/models/${name.replace(/\.ts$/, '')}.ts`)),
  );
  const described = modules
    .flatMap((module) => Object.values(module))
    .filter((value) => value instanceof SQLiteTable)
    .map((table) => getTableConfig(table))
    .flatMap(({ name, columns, indexes }) => [
      ...columns.map((column) => `${name}.${snakeCase(column.name)}`),
      ...indexes.map((index) => `${name} by ${index.config.name}`),
    ]);
  const made = school.server.context.db.$client
    .prepare(
      `select t.name || '.' || c.name from sqlite_schema t, pragma_table_info(t.name) c
         where t.type = 'table' and t.name not like 'sqlite%'
       union select tbl_name || ' by ' || name from sqlite_schema
         where type = 'index' and sql not like '%unique%'`,
    )
    .pluck()
    .all();
  expect(made.sort()).toEqual(described.sort());
});

test('bodies that were stored before a field existed get its default, here and on devices', async () => {
  const { server, reviewer, student } = school;
  const species = await reviewer.addSpecies();
  const sighting = await student.addSighting({ note: '' });
  server.context.db.$client.exec(`
    update content set body = json_remove(body, '$.aliases');
    update guide_entries set json = json_remove(json, '$.aliases');
    update records set body = json_remove(body, '$.note');
    update meta set value = 'an earlier release' where key = 'releaseStamp'`);
  const { version } = expectOk(await student.get('/guide'));
  const { cursor } = expectOk(await student.get('/sync'));
  await server.restart();

  expect(await student.listAll('/species')).toEqual([species]);
  const { changed } = expectOk(await student.get(`/guide?after=${version}`));
  expect(changed.species).toMatchObject([{ id: species.id, aliases: [] }]);
  const { items } = expectOk(await student.get(`/sync?after=${cursor}`));
  expect(items).toEqual([{ kind: 'sightings', record: sighting }]);
});

test('a step that rewrites records reaches devices, and leaves the others alone', async () => {
  const { server, student } = school;
  const { id } = await student.addSighting({ note: 'old form' });
  await student.addSighting({ note: 'fine' });
  const { cursor } = expectOk(await student.get('/sync'));
  rewriteBodies(server.context.db.$client, 'records', 'sightings', (body) =>
    body.note === 'old form' ? { ...body, note: 'new form' } : body,
  );
  const later = await student.addSighting();

  const { items } = expectOk(await student.get(`/sync?after=${cursor}`));
  expect(items).toMatchObject([{ record: { id, note: 'new form' } }, { record: { id: later.id } }]);
});

test('with every derived table emptied, a rebuild gives the same answers', async () => {
  const { server, reviewer, teacher, student, schoolClass } = school;
  await reviewer.addArea();
  const [species, withdrawn] = [await reviewer.addSpecies(), await reviewer.addSpecies()];
  const photoUrls = [await student.addPhoto()];
  const fields = { ...IN_AREA, speciesId: species.id, publicConsent: true, photoUrls };
  await reviewer.approve(await student.addSighting(fields));
  await student.patch('/me', { displayName: 'Renamed' });
  await teacher.save('classes', { ...schoolClass, name: 'Renamed class' });
  const { version } = expectOk(await student.get('/guide'));
  await reviewer.save('species', { ...withdrawn, published: false });

  const answers = async () => ({
    page: expectOk(await server.nobody.get('/students.json')),
    guide: expectOk(await student.get('/guide')).changed,
    feed: await teacher.listAll('/sightings'),
    photo: (await teacher.get(photoUrls[0]!)).status,
  });
  const before = await answers();
  expect(before.page.items).toMatchObject([{ firstName: 'StudentA', className: 'Room 5' }]);
  for (const table of DERIVED_TABLES) server.context.db.delete(table).run();
  rebuildDerived(server.context);

  expect(await answers()).toEqual(before);
  expect(expectOk(await student.get(`/guide?after=${version}`)).removed).toEqual([withdrawn.id]);
});

test('an area drawn around sightings of every state leaves nothing for a rebuild to change', async () => {
  const { server, reviewer, student } = school;
  const fields = { ...IN_AREA, speciesId: (await reviewer.addSpecies()).id, publicConsent: true };
  await student.addSighting({ ...fields, state: 'draft' });
  await student.addSighting(fields);
  await reviewer.approve(await student.addSighting(fields));
  const area = await reviewer.addArea();
  expectRebuildToChangeNothing(server.context);
  await reviewer.remove('areas', area);
  expectRebuildToChangeNothing(server.context);
});
