import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { square } from '../../core/test/places';
import { expectRebuildToChangeNothing } from './derived';
import { expectOk, type Client } from './harness';
import { useSchool } from './useSchool';

const school = useSchool();

const BEND = { lat: 47.351, lng: -114.311 };
const ELSEWHERE = { lat: 47.571, lng: -114.131 };
const MARKUP = '<script>alert(1)</script>';

const read = async (reader: Client, query = '') => expectOk(await reader.get(`/results?${query}`));

/** Eight reports count. The figures in the tests were worked out from this list by hand. */
async function twoYears() {
  const { server, reviewer, teacher, student, schoolClass } = school;
  const add = (commonName: string, group: string, climateSensitivity: string, more = {}) =>
    reviewer.addSpecies({
      commonName,
      scientificName: `Genus ${commonName.toLowerCase()}`,
      group,
      climateSensitivity,
      sensitiveLocation: false,
      ...more,
    });
  const trout = await add('Trout', 'fish', 'high', { sensitiveLocation: true });
  const heron = await add('Heron', 'bird', 'low');
  const toad = await add('Toad', 'amphibian', 'moderate');
  const area = await reviewer.addArea({ name: `=${MARKUP}`, polygon: square(BEND, 0.02) });
  const otherTeacher = await server.signIn('teacher');
  const otherClass = await otherTeacher.addClass({ name: 'Room 9' });
  const other = await server.signIn('student', { joinCode: otherClass.joinCode });
  const report = async (author: Client, day: string, fields: object, review = {}) =>
    reviewer.approve(
      await author.addSighting({ observedAt: `${day}T18:00:00Z`, ...BEND, ...fields }),
      review,
    );

  server.setTime('2026-10-01T18:00:00Z');
  // Still New Year's Eve in Montana.
  await report(student, '', { speciesId: heron.id, observedAt: '2026-01-01T03:00:00Z' });
  await report(student, '2025-10-20', { speciesId: trout.id, waterTempC: 8 });
  await report(student, '2026-05-12', { speciesId: heron.id, count: 4, waterTempC: 11 });
  await report(student, '2026-05-12', { speciesId: heron.id, waterTempC: 12.5 });
  const frog = { speciesId: null, group: 'amphibian', ...ELSEWHERE };
  await report(student, '2026-06-03', frog, { taxonName: 'Bullfrog' });
  await report(other, '2026-06-30', { speciesId: toad.id, ...ELSEWHERE, waterTempC: 20 });
  await report(other, '2026-07-01', { speciesId: heron.id, ...ELSEWHERE });
  await report(other, '2026-07-01', { speciesId: null, ...ELSEWHERE });

  const takenDown = await report(student, '2026-05-12', { speciesId: toad.id, waterTempC: 30 });
  expectOk(await reviewer.review(takenDown, 'withdraw'));
  await student.addSighting({ speciesId: toad.id });

  for (const date of ['2025-10-20', '2026-05-12', '2026-05-12', '2026-10-09']) {
    await teacher.save('trips', { classId: schoolClass.id, areaId: area.id, date });
  }
  await otherTeacher.save('trips', { classId: otherClass.id, date: '2026-07-01' });
  const classmate = await server.signIn('student', { joinCode: schoolClass.joinCode });
  await student.save('counts', { tripDate: '2026-05-12', tallies: { [heron.id]: 3 } });
  await classmate.save('counts', {
    tripDate: '2026-05-12',
    tallies: { [heron.id]: 2, [toad.id]: 1 },
  });
  return { trout, heron, area, otherClass, classmate };
}

test('a worked case gives the figures that were counted by hand, under each filter', async () => {
  const { reviewer, student, server } = school;
  const { heron, area, otherClass, classmate } = await twoYears();
  await student.addSighting({ speciesId: heron.id, state: 'draft' });
  const all = await read(reviewer);

  expect(all).toMatchObject({ reports: 8, speciesFound: 4, trips: 3, waiting: 1 });
  expect(all.species.map(({ name, months }) => [name, months.join('')])).toEqual([
    ['Heron', '000020100001'],
    ['Bullfrog', '000001000000'],
    ['Toad', '000001000000'],
    ['Trout', '000000000100'],
    [null, '000000100000'],
  ]);
  expect(all.years).toMatchObject([
    { year: 2026, reports: 6, speciesFound: 3, trips: 2, share: { percent: 50 } },
    { year: 2025, reports: 2, speciesFound: 2, trips: 1, share: { percent: 50 } },
  ]);
  expect(all.climate.share).toEqual({ sensitive: 2, rated: 3, percent: 67 });
  expect(all.climate.unratedReports).toBe(2);
  expect(all.water).toEqual([
    { area: area.name, readings: 3, lowestC: 8, meanC: 10.5, highestC: 12.5 },
    { area: null, readings: 1, lowestC: 20, meanC: 20, highestC: 20 },
  ]);
  expect(all.map.squares).toEqual([
    { west: -114.32, south: 47.34, size: 0.02, reports: 4 },
    { west: -114.14, south: 47.56, size: 0.02, reports: 4 },
  ]);
  expect(all.latestTrips[1]).toEqual({
    date: '2026-05-12',
    className: 'Room 5',
    area: area.name,
    reports: 2,
    sheets: 2,
    tallies: [
      { name: 'Heron', total: 5, highest: 3 },
      { name: 'Toad', total: 1, highest: 1 },
    ],
  });
  for (const word of [student.user.id, classmate.user.id, 'StudentA']) {
    expect(JSON.stringify(all)).not.toContain(word);
  }

  const reportsAndTrips = {
    [`speciesId=${heron.id}`]: [4, 3],
    'group=amphibian': [2, 3],
    [`areaId=${area.id}`]: [4, 2],
    [`classId=${otherClass.id}`]: [3, 1],
    'from=2025-12-31&to=2026-06-30': [5, 1],
    [`group=bird&areaId=${area.id}&from=2026-01-01`]: [2, 1],
  };
  for (const [query, expected] of Object.entries(reportsAndTrips)) {
    const { reports, trips } = await read(reviewer, query);
    expect([reports, trips], query).toEqual(expected);
  }
  expect((await reviewer.get('/results?from=2026-02-01&to=2026-01-01')).status).toBe(400);
  expectRebuildToChangeNothing(server.context);
});

test('a teacher gets their own classes, with sensitive reports in large squares', async () => {
  const { reviewer, teacher, server } = school;
  const { heron, area, otherClass } = await twoYears();
  const own = await read(teacher);
  expect(own).toMatchObject({ reports: 5, trips: 2 });
  expect(own.map.squares).toEqual([
    { west: -114.4, south: 47.2, size: 0.2, reports: 1 },
    { west: -114.2, south: 47.4, size: 0.2, reports: 1 },
    { west: -114.32, south: 47.34, size: 0.02, reports: 3 },
  ]);
  for (const path of ['/results', '/results/csv', '/results/page']) {
    expect((await teacher.get(`${path}?classId=${otherClass.id}`)).status).toBe(404);
  }
  expect(await read(await server.signIn('teacher'))).toMatchObject({ reports: 0, trips: 0 });

  await reviewer.save('species', { ...heron, sensitiveLocation: true, group: 'mammal' });
  await reviewer.save('areas', { ...area, polygon: square(ELSEWHERE, 0.02) });
  const changed = await read(teacher, 'group=mammal');
  expect(changed.map.squares).toEqual([{ west: -114.4, south: 47.2, size: 0.2, reports: 3 }]);
  expect((await read(teacher, `areaId=${area.id}`)).reports).toBe(1);
  expectRebuildToChangeNothing(server.context);
});

test("both files hold the screen's figures, and users' text stays text", async () => {
  const { reviewer } = school;
  await twoYears();
  const rows = Papa.parse(expectOk(await reviewer.get('/results/csv'))).data;
  expect(rows).toContainEqual(['8', '4', '3', '2', '67']);
  expect(rows).toContainEqual(['Heron', 'Low', '4', ...'000020100001']);
  expect(rows).toContainEqual([`'=${MARKUP}`, '3', '46.4', '8', '50.9', '10.5', '54.5', '12.5']);

  const page = expectOk(await reviewer.get('/results/page'));
  expect(page).toContain('<dt>Reports</dt><dd>8</dd>');
  expect(page).toContain('not a census');
  expect(page).toContain('&#60;script&#62;');
  expect(page).not.toMatch(/<script|src=|href=/);
});
