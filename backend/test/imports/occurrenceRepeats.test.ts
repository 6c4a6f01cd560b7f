import { hash } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { occurrenceBlocks } from '../../src/models/occurrences';
import { BlockBuilder, shardOf } from '../../src/services/sources/occurrences';
import { expectOk } from '../harness';
import { useSchool } from '../useSchool';

const school = useSchool();
let beaver;
beforeEach(async () => void (beaver = await school.reviewer.addSpecies()));

const importRows = async (header: string, ...rows: string[]) => {
  const lines = rows.map((row) => `Castor canadensis,47.351,-114.311,${row}`);
  const table = [`species,lat,lng,${header}`, ...lines].join('\n');
  return expectOk(await school.reviewer.upload(table as never, 'a.csv', '/imports/occurrences'));
};
const fromEbird = (...rows: string[]) =>
  importRows(
    'GLOBAL UNIQUE IDENTIFIER,GROUP IDENTIFIER,APPROVED,EXOTIC CODE,EFFORT DISTANCE KM',
    ...rows.map((row) => `URN:CornellLabOfOrnithology:EBIRD:${row}`),
  );
const fromGbif = (id: string) => importRows('occurrenceID', `URN:catalog:CLO:EBIRD:${id}`);

async function mapped() {
  const { densityFile } = expectOk(await school.student.get('/guide')).changed.species[0];
  const { cells } = expectOk(await school.student.get(densityFile.url));
  return cells.map((cell: number[]) => cell[3]);
}

test('a shared checklist counts once, by way of GBIF too, and doubtful eBird records not at all', async () => {
  const { report } = await fromEbird(
    'OBS1,G1,1,,0.5',
    'OBS2,G1,1,,0.5',
    'OBS3,,0,,',
    'OBS4,,1,,60',
    'OBS5,,1,X,',
  );
  expect(report.used).toBe(1);
  expect(report.skipped.map(({ reason, count }) => `${reason} ${count}`)).toEqual([
    'captive 1',
    'unconfirmed 1',
    'tooVague 1',
    'alreadyImported 1',
  ]);
  expect((await fromGbif('OBS2')).report.used).toBe(0);
  expect((await fromEbird('OBS6,G1,1,,')).report.used).toBe(0);
  expect(await mapped()).toEqual([1]);
});

test('a checklist that came first from GBIF counts once, and outlasts the undoing of that import', async () => {
  const first = await fromGbif('OBS2');
  expect((await fromEbird('OBS1,G1,1,,', 'OBS2,G1,1,,', 'OBS3,,1,,')).report.used).toBe(1);
  expect(await mapped()).toEqual([2]);
  expectOk(await school.reviewer.delete(`/imports/occurrences/${first.id}`));
  expect(await mapped()).toEqual([2]);
});

test('a record counts once however its date is spelled', async () => {
  for (const date of ['2020-05-01', '5/1/20', '1 May 2020', '01-May-20', '20200501', '43952']) {
    await importRows('date', date);
  }
  expect(await mapped()).toEqual([1]);
  expect((await importRows('date', '1 June 2020')).report.used).toBe(1);
});

test('records stored under the keys of the first release are still repeats', async () => {
  const keyOf = (text: string) => parseInt(hash('sha1', text).slice(0, 13), 16);
  const keys = [
    keyOf('URN:catalog:CLO:EBIRD:OBS1'),
    keyOf('URN:CornellLabOfOrnithology:EBIRD:OBS2'),
    -keyOf(' 47.35100 -114.31100 1,2020'),
  ];
  for (const key of keys) {
    const builder = new BlockBuilder();
    builder.add({ key, point: { lat: 47.351, lng: -114.311 }, uncertaintyM: 0 });
    const block = { importId: 'old', speciesId: beaver.id, shard: shardOf(key) };
    school.server.context.db
      .insert(occurrenceBlocks)
      .values({ ...block, records: builder.block() })
      .run();
  }
  expect((await fromGbif('OBS1')).report.used).toBe(0);
  expect((await fromEbird('OBS1,,1,,', 'OBS2,G1,1,,', 'OBS3,G1,1,,')).report.used).toBe(0);
  expect((await importRows('date', '1 May 2020')).report.used).toBe(0);
});

test("the guide's own exported sightings are not counted again, but another guide's are", async () => {
  const sighting = await school.student.addSighting({ speciesId: beaver.id });
  await school.reviewer.approve(sighting);
  const exported = expectOk(await school.reviewer.get('/exports/sightings?precision=exact'));
  const [ownId] = /field-guide:\w+/.exec(exported)!;
  const ids = [ownId, `urn:uuid:${sighting.id}`, 'field-guide:0123'];
  expect((await importRows('occurrenceID', ...ids)).report).toMatchObject({
    used: 1,
    skipped: [{ reason: 'ownSighting', count: 2 }],
  });
});
