import { beforeEach, describe, expect, test } from 'vitest';

import { occurrenceBlocks } from '../src/models/occurrences';
import { rebuildDerived } from '../src/services/derived/rebuild';
import { readDate } from '../src/services/imports/occurrences/dates';
import { unpackRecords } from '../src/services/sources/occurrences';
import { expectOk, startServer, type Client } from './harness';
import { sendFiles } from './imports/files';
import { useSchool } from './useSchool';

test.each([
  ['2020-05-01', 2020, 5],
  ['2011-07-03T21:00:00-0600', 2011, 7],
  ['2020/5/1 10:11:12', 2020, 5],
  ['20200501', 2020, 5],
  ['43952', 2020, 5],
  ['2020-05', 2020, 5],
  ['5/2020', 2020, 5],
  ['Sept 3, 1998', 1998, 9],
  ['01-May-20', null, 5],
  ['5/13/2020', 2020, 5],
  ['13.5.2020', 2020, 5],
  ['5/5/2020 10:11', 2020, 5],
  ['5/6/2020', 2020, null],
  ['5/6/20', null, null],
  ['2020', 2020, null],
  ['2020-00-00', 2020, null],
  ['2020-05-01/15', 2020, 5],
  ['2020-05-01/2020-05-20', 2020, 5],
  ['2020-05-01/2020-07-03', 2020, null],
  ['2020-05-30/06-02', 2020, null],
  ['2020-05/07', 2020, null],
  ['2019-05-01/2020-05-01', null, null],
  ['May to July 2020', 2020, null],
  ['marsh survey', null, null],
])('"%s" is in year %s and month %s', (date, year, month) => {
  expect(readDate({ date, month: '', year: '' })).toEqual({ year, month });
});

describe('a density file', () => {
  const school = useSchool();
  let beaver;
  beforeEach(async () => {
    school.server.setTime('2027-11-20T18:00:00Z');
    beaver = await school.reviewer.addSpecies();
  });

  const FINE = [-114.32, 47.34, 0.02];
  const COARSE = [-114.4, 47.2, 0.2];
  const HERE = '47.351,-114.311';
  const totals = (counts: Record<number, number>) =>
    Array.from({ length: 12 }, (_, index) => counts[index + 1] ?? 0);

  async function importRows(header: string, ...rows: string[]) {
    const table = [`species,lat,lng,${header}`, ...rows.map((row) => `Castor canadensis,${row}`)];
    const path = '/imports/occurrences';
    return expectOk(await school.reviewer.upload(table.join('\n') as never, 'a.csv', path));
  }
  const guide = async (client: Client = school.student) =>
    expectOk(await client.get('/guide')).changed;
  async function grid(client: Client = school.student) {
    const { densityFile } = (await guide(client)).species.find(({ id }) => id === beaver.id);
    return expectOk(await client.get(densityFile.url));
  }
  const publish = async (fields = {}, correction = {}) =>
    school.reviewer.approve(
      await school.student.addSighting({ speciesId: beaver.id, ...fields }),
      correction,
    );

  test('counts imports and sightings by local month, also after a rebuild and on another server', async () => {
    const { report } = await importRows(
      'date,month',
      `${HERE},2020-10-01,`,
      `${HERE},2019,May`,
      `${HERE},5/6/2020,`,
      '44.2,-110.4,2020-07-01,',
    );
    expect(report).toMatchObject({ used: 4, withoutMonth: 1, monthsFilled: 0 });
    const imported = await grid();

    const lastNightOfOctober = await publish({ observedAt: '2027-11-01T02:00:00.000Z' });
    const expected = {
      cells: [
        [-110.5, 44, 0.5, 1, [[7, 1]]],
        [
          ...FINE,
          4,
          [
            [5, 1],
            [10, 2],
          ],
        ],
      ],
      months: totals({ 5: 1, 10: 2 }),
    };
    expect(await grid()).toEqual(expected);
    rebuildDerived(school.server.context);
    expect(await grid()).toEqual(expected);
    await school.reviewer.review(lastNightOfOctober, 'withdraw');
    expect(await grid()).toEqual(imported);

    const other = await startServer();
    const there = await other.signIn('reviewer');
    const zip = (await school.reviewer.get('/exports/guide')).bytes;
    const path = await sendFiles(there, { 'guide.zip': zip });
    const { fingerprint } = expectOk(await there.post(`${path}/plan`, {}));
    expectOk(await there.post(`${path}/apply`, { fingerprint }));
    expect(await grid(there)).toEqual(imported);
    const blocks = other.context.db.select().from(occurrenceBlocks).all();
    const years = blocks.flatMap(({ records }) =>
      [...unpackRecords(records)].map(({ year }) => year),
    );
    expect(years.sort()).toEqual([2019, 2020, 2020, 2020]);
    await other.close();
  });

  test('gains the months of stored records when their table comes again, and counts them once', async () => {
    const rows = [`${HERE},7,2020-05-01`, `${HERE},,2020-06-01`, `${HERE},,2020-06-01`];
    await importRows('gbifID,date', ...rows);
    const { db } = school.server.context;
    const undate = db.$client.prepare('update occurrence_blocks set records = ? where id = ?');
    for (const { id, records } of db.select().from(occurrenceBlocks).all()) {
      for (let end = 19; end <= records.length; end += 19) records.fill(0, end - 3, end);
      undate.run(records, id);
    }
    rebuildDerived(school.server.context);
    expect(await grid()).toEqual({ cells: [[...FINE, 3]] });

    const again = await importRows('gbifID,date', ...rows);
    expect(again.report).toMatchObject({ used: 0, monthsFilled: 3 });
    expect((await grid()).cells).toEqual([
      [
        ...FINE,
        3,
        [
          [5, 1],
          [6, 2],
        ],
      ],
    ]);
    expect((await importRows('gbifID,date', ...rows)).id).toBeNull();
    expectOk(await school.reviewer.delete(`/imports/occurrences/${again.id}`));
    expect(await grid()).toEqual({ cells: [[...FINE, 3]] });
  });

  test("ties no month to a sensitive species' square, or to one side of the service box's edge", async () => {
    await publish();
    await importRows('date', '46.85,-114.311,2020-05-01', '46.95,-114.311,2020-06-01');
    await school.reviewer.save('species', { ...beaver, sensitiveLocation: true });
    await publish();
    expect(await grid()).toEqual({
      cells: [
        [-114.4, 46.8, 0.2, 2],
        [...COARSE, 2],
      ],
      months: totals({ 5: 1, 6: 1, 11: 2 }),
    });
  });

  test('keeps a sighting whose line withholds its place to a coarse square, with no month or area', async () => {
    await school.reviewer.addArea();
    const trout = await school.reviewer.addSpecies({
      commonName: 'Bull trout',
      scientificName: 'Salvelinus confluentus',
      sensitiveLocation: true,
    });
    await publish({ speciesId: trout.id }, { speciesId: beaver.id });
    async function expectWithheld() {
      expect(await grid()).toEqual({ cells: [[...COARSE, 1]] });
      expect((await guide()).areas[0].speciesSeen).toEqual([]);
    }
    await expectWithheld();
    rebuildDerived(school.server.context);
    await expectWithheld();
  });
});
