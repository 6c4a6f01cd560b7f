import { boundsOf, shapeContains } from '@field-guide/core';
import { expect, test } from 'vitest';

import { expectOk, square, startServer } from '../harness';
import { useSchool } from '../useSchool';
import { sendFiles } from './files';
import { featuresOf, geoPackageOf } from './rangeFiles';

const school = useSchool();
const SPECIES = `group,commonName,scientificName,conservationStatus,climateSensitivity,published
bird,Osprey,Pandion haliaetus,LC,low,yes`;
const [A, B, C, D, ELSEWHERE] = [-120, -118, -116, -114, -80].map((west) => square(west, 47, 1));
const STREAM = { type: 'LineString', coordinates: [-114.2, -114.1].map((lng) => [lng, 47.4]) };

const iucn = (seasonal: number, presence = 1, origin = 1) => ({ presence, origin, seasonal });
const IUCN = featuresOf(
  [iucn(1), A],
  [iucn(2, 2), B],
  [iucn(3, 1, 3), C],
  [iucn(4), D],
  [iucn(2, 5), ELSEWHERE],
  [iucn(2, 4), ELSEWHERE],
  [iucn(3, 1, 4), ELSEWHERE],
  [iucn(1, 6), ELSEWHERE],
);

async function run(step: 'plan' | 'apply', files, reviewer = school.reviewer) {
  return expectOk(await reviewer.post(`${await sendFiles(reviewer, files)}/${step}`, {}));
}
async function shapesByKind(reviewer = school.reviewer) {
  const ranges = await reviewer.listAll('/ranges');
  return Object.fromEntries(ranges.map(({ kind, geometry }) => [kind, geometry]));
}

test.each([
  ['iucn.geojson', IUCN, '2 extinct, 1 vagrant, 1 uncertain'],
  [
    'gap.geojson',
    featuresOf(
      [{ SeasonCode: 1, SeasonName: 'Year-round' }, A],
      [{ SeasonCode: 4, SeasonName: 'Summer' }, B],
      [{ SeasonCode: 3, SeasonName: 'Winter' }, C],
      [{ SeasonCode: 2, SeasonName: 'Migratory' }, D],
      [{ SeasonCode: 7, SeasonName: 'Vagrant' }, ELSEWHERE],
    ),
    '1 vagrant',
  ],
  [
    'ebird.gpkg',
    geoPackageOf({
      range: [
        ['resident', A],
        ['breeding', B],
        ['nonbreeding', C],
        ['prebreeding_migration', D],
      ],
      prediction_area: [['breeding', ELSEWHERE]],
    }),
    undefined,
  ],
])('a row with no kind gives each season of %s', async (name, file, leftOut) => {
  const plan = await run('apply', {
    'species.csv': SPECIES,
    'ranges.csv': `scientificName,geometry,credit\nPandion haliaetus,${name},A survey`,
    [name]: file,
  });
  expect(plan.faults).toEqual([]);
  expect(plan.ignored).toEqual(leftOut ? [`${name}: parts of the range (${leftOut})`] : []);
  expect(await shapesByKind()).toEqual({ yearRound: A, summer: B, winter: C, migration: D });
});

test('a file named for a species gives its seasons, and an overall range of where it lives', async () => {
  await run('apply', { 'species.csv': SPECIES });
  const plan = await run('apply', { 'Osprey.geojson': IUCN });
  expect(plan.changes.map(({ name }) => name)).toContain('Osprey (all year)');
  const [{ rangePolygon }] = await school.reviewer.listAll('/species');
  expect(boundsOf(rangePolygon)).toEqual([-120, 47, -113, 48]);
  expect(Object.keys(await shapesByKind())).toHaveLength(4);
  expect((await run('plan', { 'Osprey.geojson': IUCN })).changes).toEqual([]);
});

test('a range that cannot be right is refused with the cause', async () => {
  const { faults } = await run('plan', {
    'species.csv': SPECIES,
    'ranges.csv': `scientificName,kind,label,geometry,credit
Osprey,future,,a.geojson,A model
Osprey,future,2080,a.geojson,
Osprey,summer,,a.geojson,
Osprey,winter,,summer.geojson,
Osprey,yearRound,,gone.geojson,
Osprey,migration,,broken.gpkg,`,
    'a.geojson': JSON.stringify(STREAM),
    'summer.geojson': featuresOf([iucn(2), A]),
    'gone.geojson': featuresOf([iucn(1, 5), A]),
    'broken.gpkg': 'This is some text, and no database.',
  });
  expect(faults.map(({ message }) => message)).toEqual(
    [
      'needs a label',
      'needs its source',
      'A season needs polygons',
      'no winter part. It has: summer',
      'is a present range: 1 extinct',
      'GeoPackage',
    ].map((words) => expect.stringContaining(words)),
  );
});

test.each([
  [178, -178],
  [178, 182],
  [-182, -178],
])('a ring from %d to %d is cut at the date line', async (west, east) => {
  const ring = [west, east, east, west, west].map((lng, at) => [lng, [51, 51, 53, 53, 51][at]]);
  const file = JSON.stringify({ type: 'Polygon', coordinates: [ring] });
  const path = await sendFiles(school.reviewer, { 'island.geojson': file });
  const { geometry } = expectOk(await school.reviewer.post(`${path}/shape?purpose=range`, {}));
  const covered = [177, 179, -179, -177, -114].filter((lng) =>
    shapeContains(geometry, { lng, lat: 52 }),
  );
  expect(covered).toEqual([179, -179]);
});

test('ranges reach devices, survive an export, and once deleted stay deleted', async () => {
  const { reviewer } = school;
  await run('apply', {
    'species.csv': SPECIES,
    'ranges.csv': `scientificName,kind,label,geometry,credit
Osprey,,,iucn.geojson,
Osprey,local,Creeks,a.geojson,
Osprey,future,2080,a.geojson,A model`,
    'iucn.geojson': IUCN,
    'a.geojson': JSON.stringify(STREAM),
  });
  const { ranges } = expectOk(await reviewer.get('/guide')).changed;
  const local = ranges.find(({ kind }) => kind === 'local');
  expect(expectOk(await reviewer.get(local.shapeFile.url))).toEqual({ geometry: STREAM });

  const { bytes } = await reviewer.get('/exports/guide');
  const other = await startServer();
  const there = await other.signIn('reviewer');
  expect(await run('apply', { 'guide.zip': bytes }, there)).toMatchObject({ faults: [] });
  expect(await shapesByKind(there)).toEqual(await shapesByKind());
  await other.close();

  await reviewer.remove('ranges', expectOk(await reviewer.get(`/ranges/${local.id}`)));
  expect(await run('apply', { 'guide.zip': bytes })).toMatchObject({
    changes: [],
    undoings: [{ name: 'Osprey (local: Creeks)', undoes: ['removal'], allowed: false }],
  });
  expect(await reviewer.listAll('/ranges')).toHaveLength(5);
});
