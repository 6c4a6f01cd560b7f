import Papa from 'papaparse';
import { beforeEach, describe, expect, test } from 'vitest';

import { expectOk, OUTSIDE_AREAS } from './harness';
import { useSchool } from './useSchool';

const school = useSchool();
let beaver, area;
beforeEach(async () => {
  school.server.setTime('2027-11-20T18:00:00Z');
  [beaver, area] = [await school.reviewer.addSpecies(), await school.reviewer.addArea()];
});

const publish = async (fields = {}) =>
  school.reviewer.approve(await school.student.addSighting({ speciesId: beaver.id, ...fields }));
const feed = async (query = '') =>
  expectOk(await school.server.nobody.get(`/students.json${query}`));
const page = () => school.server.nobody.get('/students');

async function exported(query: string) {
  const text = expectOk(await school.reviewer.get(`/exports/sightings?${query}`));
  expect(text.startsWith('\uFEFF')).toBe(true);
  return Papa.parse<any>(text, { header: true, skipEmptyLines: true }).data;
}

describe('the student page', () => {
  test('shows what the spec lists and nothing else, until it is taken down', async () => {
    await school.student.patch('/me', { displayName: 'First' });
    const sighting = await publish({
      note: 'A private note',
      count: 3,
      photoUrls: [await school.student.addPhoto()],
    });
    await publish({ ...OUTSIDE_AREAS, observedAt: '2027-11-01T18:00:00Z' });
    await publish({ publicConsent: false });
    await school.student.addSighting();

    const line = {
      species: 'American beaver',
      group: 'mammal',
      firstName: 'First',
      className: 'Room 5',
    };
    expect(await feed()).toMatchObject({ totals: { sightings: 2, animals: 4, species: 1 } });
    expect((await feed()).items).toEqual([
      { ...line, count: 3, date: '2027-11-20', place: 'Example bend' },
      { ...line, count: 1, date: '2027-11-01', place: '47.70° N, 114.10° W' },
    ]);
    const { body, headers } = await page();
    expect(body).toContain('First, Room 5');
    expect(body).not.toMatch(
      /private note|example\.org|\/media\/|<script|https?:|[\da-f]{8}-[\da-f]{4}/,
    );
    expect(headers).toMatchObject({
      'cache-control': 'public, max-age=20',
      'x-robots-tag': 'noindex, nofollow',
    });
    expect(headers['x-frame-options']).toBeUndefined();
    expect(headers['content-security-policy']).toMatch(/^default-src 'none';(?!.*frame-ancestors)/);

    await school.reviewer.review(sighting, 'withdraw');
    expect(await feed()).toMatchObject({ items: [{ count: 1 }], totals: { sightings: 1 } });
  });

  test('pages through each line once, and filters by group', async () => {
    for (let count = 1; count <= 120; count++)
      await publish({ count, observedAt: `2027-11-0${count % 12 ? 2 : 1}T18:00:00Z` });
    const counts = (await school.server.nobody.listAll('/students.json')).map(({ count }) => count);
    expect(counts.sort((a, b) => a - b)).toEqual(Array.from({ length: 120 }, (_, at) => at + 1));
    expect(await feed('?group=bird')).toMatchObject({
      items: [],
      totals: { sightings: 0 },
      sightingsByGroup: { mammal: 120 },
    });
  });

  test.each([{ sensitiveLocation: true }, { published: false }])(
    'after %o a line loses its day, place and observer',
    async (change) => {
      await publish();
      await publish({ speciesId: null, observedAt: '2027-11-02T18:00:00Z' });
      await school.reviewer.save('species', { ...beaver, ...change });
      expect((await feed()).items).toMatchObject([
        { species: 'Unknown' },
        {
          species: 'American beaver',
          date: '2027-11',
          place: null,
          firstName: null,
          className: null,
        },
      ]);
    },
  );

  test("neither the order nor a typed cursor gives away a newly sensitive line's day", async () => {
    const trout = await school.reviewer.addSpecies({ commonName: 'Bull trout' });
    const lines = [];
    for (let count = 1; count <= 130; count++) {
      const day = `2027-0${5 + (count % 3)}-${10 + (count % 19)}`;
      const speciesId = count % 2 ? trout.id : beaver.id;
      const { id } = await publish({ count, speciesId, observedAt: `${day}T18:00:00Z` });
      lines.push({ id, count, date: count % 2 ? day.slice(0, 7) : day });
    }
    await school.reviewer.save('species', { ...trout, sensitiveLocation: true });
    const expected = lines
      .sort((a, b) => b.date.localeCompare(a.date) || (a.id < b.id ? 1 : -1))
      .map(({ count, date }) => ({ count, date }));

    expect(await school.server.nobody.listAll('/students.json')).toMatchObject(expected);
    expect((await feed('?after=2027-06-12.0')).items).toMatchObject(
      expected.filter(({ date }) => date <= '2027-06-12').slice(0, 50),
    );
  });

  test('it stays newest first when the time zone is changed', async () => {
    // One evening in Montana. Lines of one day are in order of id, which would put these backwards.
    const idFrom = (digit) => `${digit.repeat(8)}-0000-4000-8000-000000000000`;
    await publish({ id: idFrom('f'), observedAt: '2027-11-10T02:00:00Z' });
    await publish({ id: idFrom('0'), observedAt: '2027-11-10T06:30:00Z' });
    const dates = async () => (await feed()).items.map(({ date }) => date);
    expect(await dates()).toEqual(['2027-11-09', '2027-11-09']);

    await school.server.restart({ TIME_ZONE: 'America/Chicago' });
    expect(await dates()).toEqual(['2027-11-10', '2027-11-09']);
  });

  test('a line keeps the names that the reviewer saw', async () => {
    await publish();
    await school.student.patch('/me', { displayName: 'Renamed' });
    await school.teacher.save('classes', { ...school.schoolClass, name: 'Renamed' });
    expect((await page()).body).toContain('StudentA, Room 5');
  });
});

test.each([
  ['2027-03-14T07:07:00Z', '2027-03-14', '00:07:00-07:00'],
  ['2027-03-15T05:30:00Z', '2027-03-14', '23:30:00-06:00'],
  ['2027-11-07T06:07:00Z', '2027-11-07', '00:07:00-06:00'],
  ['2027-11-08T06:30:00Z', '2027-11-07', '23:30:00-07:00'],
])('%s is %s on the page and in the export', async (observedAt, date, eventTime) => {
  await publish({ observedAt });
  expect((await feed()).items).toMatchObject([{ date }]);
  expect(await exported(`precision=exact&from=${date}&to=${date}`)).toMatchObject([
    { eventDate: date, eventTime },
  ]);
});

test('names and notes stay text on the page and in a spreadsheet', async () => {
  await school.teacher.save('classes', { ...school.schoolClass, name: '<script>"x"' });
  await school.reviewer.save('species', { ...beaver, commonName: '=SUM(A1), "quoted"' });
  await publish({ note: '=SUM(A1)' });
  expect((await page()).body).toContain('&#60;script&#62;&#34;x&#34;');
  expect(await exported('precision=exact')).toMatchObject([
    {
      vernacularName: `'=SUM(A1), "quoted"`,
      occurrenceRemarks: 'Note: =SUM(A1)',
      decimalLongitude: '-114.311',
    },
  ]);
});

describe('the export', () => {
  test('holds approved sightings with no name or address, as CSV or GeoJSON, by its filters', async () => {
    await publish({ accuracyM: 7.2 });
    await publish({ speciesId: null, ...OUTSIDE_AREAS });
    await school.student.addSighting();
    expect(await exported('precision=exact')).toHaveLength(2);
    expect(JSON.stringify(await exported('precision=exact'))).not.toMatch(
      /StudentA|example\.org|Room 5/,
    );
    for (const filter of [`speciesId=${beaver.id}`, `areaId=${area.id}`]) {
      const { body } = await school.reviewer.get(
        `/exports/sightings?precision=exact&format=geojson&${filter}`,
      );
      expect(body.features).toMatchObject([
        {
          geometry: { coordinates: [-114.311, 47.351] },
          properties: {
            scientificName: 'Castor canadensis',
            coordinateUncertaintyInMeters: 8,
            locality: 'Example bend',
          },
        },
      ]);
    }
    expect(
      (await school.reviewer.get('/exports/sightings?from=2027-02-01&to=2027-01-01')).body.message,
    ).toMatch(/first date is after/);
  });

  test('says how sure a pin is, and widens the square of one that is vaguer than it', async () => {
    await publish({ accuracyM: null, pinUncertaintyM: 4100 });
    expect(await exported('precision=exact')).toMatchObject([
      {
        coordinateUncertaintyInMeters: '4100',
        georeferenceRemarks: expect.stringMatching(/pin placed by hand.*zoom and base/),
      },
    ]);
    expect(await exported('')).toMatchObject([{ coordinateUncertaintyInMeters: '6461' }]);
  });

  test("for sharing gives away no sensitive species' day or area, not even through a filter", async () => {
    await school.reviewer.save('species', { ...beaver, sensitiveLocation: true });
    await publish({ note: 'By the den' });
    await school.reviewer.review(await publish(), 'withdraw');
    const coarse = {
      eventDate: '2027-11',
      eventTime: '',
      decimalLatitude: '47.3',
      decimalLongitude: '-114.3',
      locality: '',
      occurrenceRemarks: '',
    };
    expect(await exported('')).toMatchObject([coarse]);
    expect(await exported('from=2027-11-01&to=2027-11-02')).toMatchObject([coarse]);
    expect(await exported(`areaId=${area.id}`)).toEqual([]);
  });
});
