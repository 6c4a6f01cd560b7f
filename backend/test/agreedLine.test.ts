import Papa from 'papaparse';
import { beforeEach, describe, expect, test } from 'vitest';

import { expectOk } from './harness';
import { square } from './samples';
import { useSchool } from './useSchool';

const school = useSchool();
let beaver;
beforeEach(async () => {
  school.server.setTime('2027-11-20T18:00:00Z');
  beaver = await school.reviewer.addSpecies();
});

const MONTH_ONLY = { date: '2027-11', place: null, firstName: null, className: null };
const ROUNDED = '47.35° N, 114.31° W';

const submit = (fields = {}) => school.student.addSighting({ speciesId: beaver.id, ...fields });
const publish = async (fields = {}) => school.reviewer.approve(await submit(fields));
const lines = async () => expectOk(await school.server.nobody.get('/students.json')).items;

async function exported(query = '') {
  const text = expectOk(await school.reviewer.get(`/exports/sightings?${query}`));
  return Papa.parse<any>(text, { header: true, skipEmptyLines: true }).data;
}

describe('a line shows no more than its student agreed to', () => {
  test('after a sensitive species is corrected to an ordinary one', async () => {
    const trout = await school.reviewer.addSpecies({
      commonName: 'Bull trout',
      scientificName: 'Salvelinus confluentus',
      sensitiveLocation: true,
    });
    await school.reviewer.approve(await submit({ speciesId: trout.id }), { speciesId: beaver.id });
    expect(await lines()).toMatchObject([{ species: 'American beaver', ...MONTH_ONLY }]);
    expect(await exported()).toMatchObject([{ eventDate: '2027-11', decimalLatitude: '47.3' }]);
  });

  test.each([{ sensitiveLocation: true }, { published: false }])(
    'when %o ends',
    async (protection) => {
      await publish({ count: 1 });
      const hidden = await school.reviewer.save('species', { ...beaver, ...protection });
      await publish({ count: 2 });
      await school.reviewer.save('species', { ...beaver, edits: hidden.edits });
      expect(await lines()).toMatchObject([
        { count: 1, date: '2027-11-20', place: ROUNDED, firstName: 'StudentA' },
        { count: 2, ...MONTH_ONLY },
      ]);
    },
  );

  test("when the device's guide was out of date", async () => {
    await school.reviewer.addArea();
    const nothing = { day: false, point: false, areaId: null, firstName: null, className: null };
    await publish({ agreedLine: nothing });
    await publish({ agreedLine: { ...nothing, day: true, point: true, className: 'Any text' } });
    expect(await lines()).toMatchObject([{ place: ROUNDED, className: null }, MONTH_ONLY]);
  });

  test('when an area is drawn around it', async () => {
    await publish();
    await school.reviewer.addArea();
    expect(await lines()).toMatchObject([{ place: ROUNDED }]);
    expect(await exported()).toMatchObject([{ locality: '' }]);
  });

  test('when a smaller area is drawn around it, or its own is withdrawn', async () => {
    const area = await school.reviewer.addArea();
    await publish();
    const polygon = square(-114.32, 47.35, 0.01);
    const yard = await school.reviewer.addArea({ name: 'Yard', acres: 1, polygon });
    expect(await lines()).toMatchObject([{ place: null }]);
    await school.reviewer.save('areas', { ...yard, published: false });
    expect(await lines()).toMatchObject([{ place: 'Example bend' }]);
    await school.reviewer.save('areas', { ...area, published: false });
    expect(await lines()).toMatchObject([{ place: null, firstName: 'StudentA' }]);
  });

  test('when the name and the class were changed before approval', async () => {
    const sighting = await submit();
    await school.student.patch('/me', { displayName: 'Changed' });
    await school.teacher.save('classes', { ...school.schoolClass, name: 'Changed' });
    await school.reviewer.approve(sighting);
    expect(await lines()).toMatchObject([{ place: ROUNDED, firstName: null, className: null }]);
  });
});

test.each(['Surname, First', 'First.Surname', 'Surname First'])(
  'no part of "%s" is published',
  async (displayName) => {
    expectOk(await school.student.patch('/me', { displayName }));
    await publish();
    expect(await lines()).toMatchObject([{ firstName: null, className: 'Room 5' }]);
  },
);

test('points that round to one place share a square, on the map and in the shared export', async () => {
  for (const offset of [-0.004, 0.004]) await publish({ lat: 47.4 + offset, lng: -114.2 + offset });
  const place = '47.40° N, 114.20° W';
  expect(await lines()).toMatchObject([{ place }, { place }]);
  const centre = { decimalLatitude: '47.41', decimalLongitude: '-114.19' };
  expect(await exported()).toMatchObject([centre, centre]);
  const [{ densityFile }] = expectOk(await school.student.get('/guide')).changed.species;
  expect(expectOk(await school.student.get(densityFile.url)).cells).toEqual([
    [-114.2, 47.4, 0.02, 2, [[11, 2]]],
  ]);
});

test('a sighting has one occurrenceID, and the exact export marks a take-down', async () => {
  const sighting = await publish();
  const [{ occurrenceID, recordNumber }] = await exported();
  expect(recordNumber).toBe('');
  expect(await exported('precision=exact')).toMatchObject([
    { occurrenceID, recordNumber: sighting.id, occurrenceRemarks: '' },
  ]);

  await school.reviewer.review(sighting, 'withdraw');
  expect(await exported('precision=exact')).toMatchObject([
    { occurrenceRemarks: expect.stringMatching(/^Taken down/) },
  ]);
  const check = async (query) =>
    expectOk(await school.reviewer.get(`/exports/sightings/check?${query}`));
  expect(await check('precision=exact')).toEqual({ empty: false });
  expect(await check('precision=generalised')).toEqual({ empty: true });
});

test.each(['group=birds', 'after=nonsense'])(
  '/students?%s is a page with a way on',
  async (query) => {
    const { status, headers, body } = await school.server.nobody.get(`/students?${query}`);
    expect([status, headers['content-type']]).toEqual([400, 'text/html; charset=utf-8']);
    expect(body).toContain('<a href="?group=bird">Birds</a>');
    const feed = await school.server.nobody.get(`/students.json?${query}`);
    expect(feed).toMatchObject({ status: 400, body: { code: 'invalid' } });
  },
);
