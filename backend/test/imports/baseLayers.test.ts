import { pathsOf } from '@field-guide/core';
import { expect, test } from 'vitest';

import { expectOk, square, startServer } from '../harness';
import { useSchool } from '../useSchool';
import { sendFiles } from './files';

const school = useSchool();

const feature = (gnis_name: string | null, geometry: object) => ({
  type: 'Feature',
  properties: { gnis_id: '007', gnis_name },
  geometry,
});
const line = (name: string | null, coordinates: number[][]) =>
  feature(name, { type: 'LineString', coordinates });
const along = (lat: number, lngs: number[]) => lngs.map((lng) => [lng, lat]);
const fileOf = (features: object[]) => ({
  'streams.geojson': JSON.stringify({ type: 'FeatureCollection', features }),
});

async function layerOf(features: object[]) {
  const path = await sendFiles(school.reviewer, fileOf(features));
  return school.reviewer.post(`${path}/shape?purpose=layer`, {});
}

const FAR = line('Far Creek', along(46, [-106, -105]));
const STATEWIDE = [
  FAR,
  line('Home Creek', along(47.5, [-114, -113, -112])),
  line(null, along(47.2, [-114.2, -114.1, -113, -112])),
  line('Edge Creek', along(48.2, [-117, -116, -114, -113, -112])),
];
const CLIPPED = {
  geometry: {
    type: 'MultiLineString',
    coordinates: [
      along(47.5, [-114, -113, -112]),
      along(47.2, [-114.2, -114.1, -113]),
      along(48.2, [-116, -114, -113]),
    ],
  },
  labels: ['Home Creek', '', 'Edge Creek'],
};

test('a statewide layer is clipped to the service box and a margin, and each line keeps its name', async () => {
  expect(expectOk(await layerOf(STATEWIDE))).toMatchObject(CLIPPED);
});

test('what is left of a layer keeps every point', async () => {
  const winding = Array.from({ length: 30_000 }, (_, at) => [
    -114.5 + at / 1e5,
    47.5 + (at % 2) / 1e6,
  ]);
  const { geometry } = expectOk(await layerOf([FAR, line('Winding Creek', winding)]));
  expect(pathsOf(geometry)).toEqual([winding]);
});

test('a lake across the margin stays whole, and a far one goes', async () => {
  const lakes = [
    feature('Far Lake', square(-105, 46, 1)),
    feature('Edge Lake', square(-114, 48, 1)),
  ];
  expect(expectOk(await layerOf(lakes))).toMatchObject({
    geometry: square(-114, 48, 1),
    labels: ['Edge Lake'],
  });
});

test('a layer with nothing near the service box is refused with the cause', async () => {
  expect(await layerOf([FAR])).toMatchObject({
    status: 400,
    body: { message: 'Nothing in streams lies in or near the area that this guide covers.' },
  });
});

test('a guide import clips and names a layer, and its export brings both to another server', async () => {
  const { reviewer } = school;
  expectOk(await reviewer.post(`${await sendFiles(reviewer, fileOf(STATEWIDE))}/apply`, {}));
  expect(await reviewer.listAll('/map-layers')).toMatchObject([{ kind: 'water', ...CLIPPED }]);

  const zip = { 'guide.zip': (await reviewer.get('/exports/guide')).bytes };
  const other = await startServer();
  const there = await other.signIn('reviewer');
  expectOk(await there.post(`${await sendFiles(there, zip)}/apply`, {}));
  expect(await there.listAll('/map-layers')).toMatchObject([CLIPPED]);
  await other.close();
});
