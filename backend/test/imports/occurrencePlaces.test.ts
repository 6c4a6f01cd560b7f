import { boundsOf } from '@field-guide/core';
import { beforeEach, expect, test } from 'vitest';

import { expectOk } from '../harness';
import { useSchool } from '../useSchool';
import { sendFiles, shapefileOf, zipOf } from './files';

const school = useSchool();
beforeEach(async () => void (await school.reviewer.addSpecies()));

const tableOf = (header: string, ...rows: string[]) =>
  [`Species,${header}`, ...rows.map((row) => `Castor canadensis,${row}`)].join('\n');
const post = async (table: string, action: string, choices = {}) =>
  school.reviewer.post(
    `${await sendFiles(school.reviewer, { 'a.csv': table })}/${action}`,
    choices,
  );
const skipsOf = async (table: string) =>
  expectOk(await post(table, 'occurrences')).report.skipped.map(
    ({ reason, count }) => `${reason} ${count}`,
  );

test('coordinates are read by their headings, or by the choices', async () => {
  const cases = [
    ['Lat (N),Long (°W)', '47.51,114.11', {}, 47.51, -114.11],
    ['Lat,Long', '47.51,114.11', { west: true }, 47.51, -114.11],
    ['Lat,Long', '４７.５１,(114.11)', {}, 47.51, -114.11],
    ['Lat,Long', '47.51,114.11-', {}, 47.51, -114.11],
    ['Lat_deg,Lat_min,Long_deg,Long_min', '47,19.8,-114,21.0', {}, 47.33, -114.35],
    ['Lat,Min,Sec,Long W,Min,Sec', '47,19,48,114,21,0', {}, 47.33, -114.35],
    ['Easting,Northing,Zone', '700200,5245300,11T', {}, 47.3305, -114.3502],
    ['A,B', '700200,5245300', { lng: 'A', lat: 'B', zone: 11 }, 47.3305, -114.3502],
    ['X,Y', '600000,1000', { projection: 'montana-metres' }, 44.259, -109.5],
    ['X,Y', '1968503.937,3280.84', { projection: 'montana-feet' }, 44.259, -109.5],
    ['Lat,Long,Datum', '47.5,-114.2,NAD27', {}, 47.4999, -114.201],
  ] as const;
  for (const [header, row, choices, lat, lng] of cases) {
    expect(expectOk(await post(tableOf(header, row), 'points', choices)).points, header).toEqual([
      { lat: expect.closeTo(lat, 3), lng: expect.closeTo(lng, 3) },
    ]);
  }
});

test('longitudes without their minus sign are not mapped in Asia, unless GBIF puts them there', async () => {
  const refused = await post(tableOf('Lat,Long', '47.33,114.35'), 'occurrences');
  expect(refused.body.message).toContain('lack their minus sign');
  expect(await skipsOf(tableOf('Lat,Long', '47.33,-114.35', '46.1,110.2'))).toEqual(['noMinus 1']);
  expect(await skipsOf(tableOf('Lat,Long,gbifID', '47.33,114.35,1'))).toEqual([]);
});

test('units, whole degrees and hidden places make a point too vague', async () => {
  const rows = ['10 km', '1-5 miles', '±3000 ft', 'poor'].map((doubt) => `47.81,-114.11,${doubt}`);
  expect(await skipsOf(tableOf('Lat,Long,Accuracy', ...rows, '47,-114,'))).toEqual([
    'badUncertainty 1',
    'tooVague 3',
  ]);
  expect(await skipsOf(tableOf('Lat,Long,Accuracy (km)', '47.81,-114.11,10'))).toEqual([
    'tooVague 1',
  ]);
  const observations = ['47.81,-114.11,obscured,research', '47.81,-114.11,open,casual'];
  expect(await skipsOf(tableOf('Lat,Long,geoprivacy,quality_grade', ...observations))).toEqual([
    'unconfirmed 1',
    'tooVague 1',
  ]);
});

test('a table with unknown headings offers them, and imports once they are chosen', async () => {
  const table = 'Spring survey\n\nCritter;Up;Across\nCastor canadensis;47,31;-114,31';
  expect(expectOk(await post(table, 'points'))).toMatchObject({
    headings: ['Critter', 'Up', 'Across'],
    problem: 'a.csv has no column for species name or latitude or longitude.',
  });
  const choices = { name: 'Critter', lat: 'Up', lng: 'Across' };
  expect(expectOk(await post(table, 'occurrences', choices)).report).toMatchObject({
    used: 1,
    inServiceBox: 1,
  });
});

test('a long table is previewed by its first rows', async () => {
  const table = tableOf('Lat,Long', ...Array(500).fill('47.31,-114.31'));
  expect(expectOk(await post(table, 'points'))).toMatchObject({ rows: 200, problem: null });
});

test.each(['D_North_American_1927', 'North_American_Datum_1927'])(
  'a shapefile in %s is shifted to WGS 84',
  async (datum) => {
    const prj = `GEOGCS["GCS_North_American_1927",DATUM["${datum}",SPHEROID["Clarke_1866",6378206.4,294.9786982]],PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]]`;
    const shp = shapefileOf([
      [-114.2, 47.5],
      [-114.2, 47.6],
      [-114.1, 47.6],
      [-114.2, 47.5],
    ]);
    const path = await sendFiles(school.reviewer, {
      'a.zip': zipOf({ 'a.shp': shp, 'a.prj': prj }),
    });
    const { geometry } = expectOk(await school.reviewer.post(`${path}/shape?purpose=range`, {}));
    expect(boundsOf(geometry)[0]).toBeCloseTo(-114.201, 3);
  },
);
