import { boundsOf, countVertices, shapeContains } from '@field-guide/core';
import { expect, test } from 'vitest';

import { expectOk, square } from '../harness';
import { useSchool } from '../useSchool';
import { sendFiles, shapefileOf, zipOf } from './files';

const school = useSchool();

const UTM_11N =
  'PROJCS["WGS_1984_UTM_Zone_11N",GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137,298.257223563]],PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",500000],PARAMETER["False_Northing",0],PARAMETER["Central_Meridian",-117],PARAMETER["Scale_Factor",0.9996],PARAMETER["Latitude_Of_Origin",0],UNIT["Meter",1]]';
const IN_METRES = shapefileOf([
  [500_000, 5_205_164],
  [500_000, 5_316_300],
  [510_000, 5_260_000],
  [500_000, 5_205_164],
]);
const placemark = (name: string, west: number) =>
  `<Placemark><name>${name}</name><Polygon><outerBoundaryIs><LinearRing><coordinates>${square(west, 47, 1).coordinates[0].join(' ')}</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>`;
const KML = `<kml xmlns="http://www.opengis.net/kml/2.2"><Document><Folder><name>Summer</name>${placemark('West', -116)}${placemark('East', -114)}</Folder><Folder><name>Winter</name>${placemark('South', -110)}</Folder></Document></kml>`;

async function shapeOf(files, choice = {}) {
  const { reviewer } = school;
  return reviewer.post(`${await sendFiles(reviewer, files)}/shape?purpose=range`, choice);
}

test('a zipped shapefile is read in its own projection', async () => {
  const { geometry } = expectOk(
    await shapeOf({ 'range.zip': zipOf({ 'gis/range.shp': IN_METRES, 'gis/range.prj': UTM_11N }) }),
  );
  const [west, south, , north] = boundsOf(geometry);
  expect([west, south, north]).toEqual([
    expect.closeTo(-117, 4),
    expect.closeTo(47, 4),
    expect.closeTo(48, 4),
  ]);
});

test.each([
  ['range.kml', KML],
  ['range.kmz', zipOf({ 'doc.kml': KML })],
])('%s offers its layers and features', async (name, content) => {
  const path = await sendFiles(school.reviewer, { [name]: content });
  expect(expectOk(await school.reviewer.get(`${path}/layers?purpose=range`)).layers).toEqual([
    { name: 'Summer', form: 'polygons', features: ['West', 'East'] },
    { name: 'Winter', form: 'polygons', features: ['South'] },
  ]);
  expect(
    expectOk(await shapeOf({ [name]: content }, { layer: 0, features: [1] })).geometry,
  ).toEqual(square(-114, 47, 1));
});

test('a detailed range is simplified for phones, and keeps its extent and its hole', async () => {
  const circle = (radius: number, points: number) =>
    Array.from({ length: points }, (_, at) =>
      [Math.cos, Math.sin].map(
        (wave, axis) => [-114, 47][axis] + radius * wave((2 * Math.PI * at) / points),
      ),
    );
  const file = JSON.stringify({
    type: 'Polygon',
    coordinates: [circle(2, 60_000), circle(0.01, 400)],
  });
  const { geometry } = expectOk(await shapeOf({ 'range.geojson': file }));
  expect(countVertices(geometry)).toBeLessThanOrEqual(10_000);
  expect(boundsOf(geometry)).toEqual([-116, 45, -112, 49]);
  expect([
    shapeContains(geometry, { lng: -114, lat: 47 }),
    shapeContains(geometry, { lng: -113, lat: 47 }),
  ]).toEqual([false, true]);
});

test.each([
  ['no projection', { 'a.zip': zipOf({ 'a.shp': IN_METRES }) }, /not in degrees.*\.prj/],
  [
    'swapped axes',
    { 'a.geojson': JSON.stringify(square(47, -115, 1)) },
    /Longitude must come before latitude/,
  ],
  [
    'only lines',
    { 'a.geojson': '{"type":"LineString","coordinates":[[0,1],[1,1]]}' },
    /only lines/,
  ],
  ['cut off', { 'a.geojson': '{"type":"Poly' }, /cannot be read as GeoJSON/],
])('a shape file with %s is refused with the cause', async (_name, files, message) => {
  expect(await shapeOf(files)).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(message) },
  });
});
