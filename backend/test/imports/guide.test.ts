import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { CONTENT_KINDS, gapsOf, GROUPS, SEASON_KINDS, shapeContains } from '@field-guide/core';
import { describe, expect, test } from 'vitest';

import { expectOk, makePhoto, makeRecording, square, startServer, type Client } from '../harness';
import { useSchool } from '../useSchool';
import { sendFiles, workbookOf, zipOf } from './files';

const school = useSchool();
const HEADER = 'group,commonName,scientificName,conservationStatus,climateSensitivity';
const OSPREY = 'bird,Osprey,Pandion haliaetus,LC,low';
const CLEAN = `${HEADER}\n${OSPREY}\n`;

async function importFiles(files, options = {}, reviewer = school.reviewer) {
  return expectOk(await reviewer.post(`${await sendFiles(reviewer, files)}/apply`, options));
}
const all = (kind: string, reviewer: Client = school.reviewer) => reviewer.listAll(`/${kind}`);

describe('a sheet as people save it gives the same species as a clean one', () => {
  test.each([
    ['clean', 'species.csv', CLEAN],
    [
      'semicolons, a byte-order mark and CRLF',
      'species.csv',
      `\uFEFF${CLEAN.replaceAll(',', ';').replaceAll('\n', '\r\n')}`,
    ],
    [
      'UTF-16 with tabs',
      'species.txt',
      Buffer.from(`\uFEFF${CLEAN.replaceAll(',', '\t')}`, 'utf16le'),
    ],
    ['a title and empty rows', 'Our list.csv', `Our animals,,,,\n\n${HEADER}\n,,,,\n${OSPREY}\n\n`],
    [
      'words spelled out',
      'species.csv',
      'Group,Common Name,SCIENTIFIC_NAME,Status,Climate sensitivity\nBirds, Osprey ,Pandion haliaetus,Least Concern,LOW',
    ],
    ['a workbook', 'species.xlsx', workbookOf([HEADER.split(','), OSPREY.split(',')])],
    [
      'a zipped folder',
      'guide.zip',
      zipOf({ 'guide/species.csv': CLEAN, '__MACOSX/guide/._species.csv': 'x' }),
    ],
  ])('%s', async (_name, file, content) => {
    expect(await importFiles({ [file]: content })).toMatchObject({ faults: [] });
    expect(await all('species')).toMatchObject([
      {
        group: 'bird',
        commonName: 'Osprey',
        scientificName: 'Pandion haliaetus',
        conservationStatus: 'LC',
        climateSensitivity: 'low',
        published: false,
      },
    ]);
  });
});

test('every fault is named by row, column and cause, and nothing is imported', async () => {
  const plan = await importFiles({
    'species.csv': `${CLEAN}insect,Mayfly,Baetis,LC,low\n${OSPREY}\n`,
    'media.csv':
      'file,scientificName,kind\na.jpg,Pandion haliaetus,track\ngone.jpg,Pandion haliaetus,photo\n../a.jpg,Baetis,photo\na.jpg,Nobody,photo',
    'a.jpg': await makePhoto(),
  });
  const faults = plan.faults.map(
    ({ file, row, column, message }) => `${file} ${row} ${column}: ${message}`,
  );
  expect(faults.sort()).toEqual([
    'media.csv 2 null: A track does not suit a bird.',
    expect.stringMatching(/^media.csv 3 file: .*gone.jpg was not found/),
    expect.stringMatching(/^media.csv 4 file: .*outside the guide's folder/),
    expect.stringMatching(/^media.csv 5 scientificName: Nobody is not in the guide/),
    expect.stringMatching(/^species.csv 3 group: Group must be one of/),
    'species.csv 4 null: This is already in species.csv, row 2.',
  ]);
  expect(await all('species')).toEqual([]);
});

test('a row is matched by alias, changes only its columns, and a new threat makes it sensitive', async () => {
  const before = await school.reviewer.addSpecies({
    aliases: ['Castor fiber'],
    description: 'Kept.',
  });
  const sheet = {
    'species.csv': 'scientificName,conservationStatus,published\ncastor fiber,Vulnerable,',
  };
  const plan = await importFiles(sheet);
  expect(plan.changes).toMatchObject([
    {
      kind: 'species',
      action: 'change',
      name: before.commonName,
      fields: ['conservationStatus', 'sensitiveLocation'],
    },
  ]);
  expect(await all('species')).toMatchObject([
    { id: before.id, scientificName: 'Castor canadensis', description: 'Kept.', published: true },
  ]);
  expect(await importFiles(sheet)).toMatchObject({ changes: [], unchanged: 1 });
  expect(readdirSync(join(school.server.dataDir, 'backups'))).toHaveLength(1);
});

test("a plan saves nothing, and is not applied over a reviewer's later save", async () => {
  const { reviewer } = school;
  const species = await reviewer.addSpecies();
  const path = await sendFiles(reviewer, {
    'species.csv': 'scientificName,description\nCastor canadensis,From the sheet.',
  });
  const { fingerprint } = expectOk(await reviewer.post(`${path}/plan`, {}));
  await reviewer.save('species', { ...species, description: 'Typed since.' });
  expect((await reviewer.post(`${path}/apply`, { fingerprint })).body.code).toBe('plan_changed');
  expect(await all('species')).toMatchObject([{ description: 'Typed since.' }]);
});

test('an export brings every kind of content to another server whole, and its cells stay text', async () => {
  const { reviewer } = school;
  const odd = '=1+1, "quoted"\nand a second line';
  const { id: speciesId } = await reviewer.addSpecies({
    nameSalish: "'x\u0323\u02B7\u026B",
    aliases: ['a|b', '+c'],
    description: odd,
    gbifTaxonKey: 'Q7',
    rangePolygon: square(-115, 47, 1),
  });
  const { id: areaId } = await reviewer.addArea({ acres: 1234.5 });
  await reviewer.save('media-assets', {
    speciesId,
    kind: 'track',
    url: await reviewer.addPhoto(),
    trackSizeMm: 150,
    position: 3,
  });
  await reviewer.save('media-assets', {
    areaId,
    kind: 'placeName',
    url: expectOk(await reviewer.upload(makeRecording())).url,
  });
  await reviewer.save('cultural-notes', {
    speciesId,
    nation: 'salish',
    body: odd,
    approvedBy: 'Tester',
  });
  await reviewer.save('map-layers', {
    name: 'Towns',
    kind: 'place',
    geometry: { type: 'Point', coordinates: [-114, 47] },
    labels: ['One'],
  });
  await reviewer.save('activities', { ...(await all('activities'))[0], gradeBand: '3-5' });
  const zip = { 'guide.zip': (await reviewer.get('/exports/guide')).bytes };

  const other = await startServer();
  const there = await other.signIn('reviewer');
  expect(await importFiles(zip, {}, there)).toMatchObject({ faults: [], ignored: [] });
  const contentOf = async (kind: string, client: Client) =>
    Promise.all(
      (await all(kind, client)).map(async ({ edits, createdAt, updatedAt, url, ...fields }) => [
        fields,
        url && (await client.get(url)).bytes,
      ]),
    );
  for (const kind of CONTENT_KINDS)
    expect(await contentOf(kind, there)).toEqual(await contentOf(kind, reviewer));
  await other.close();
  expect(await importFiles(zip)).toMatchObject({ changes: [] });
});

test('a zip that unpacks past the limit is refused at once', async () => {
  const path = await sendFiles(school.reviewer, {
    'range.zip': zipOf({ 'range.geojson': new Uint8Array(51_000_000) }),
  });
  expect(await school.reviewer.get(`${path}/layers?purpose=range`)).toMatchObject({
    status: 413,
    body: { message: 'Unzipped, range.zip is over the limit of 50 MB.' },
  });
});

const RESERVATION_MIDDLE = { lat: 47.5, lng: -114.25 };

function seasonOf(months: number[]) {
  if (months.includes(1)) return months.includes(7) ? 'yearRound' : 'winter';
  return months.includes(7) ? 'summer' : 'migration';
}

test('the starter guide loads as drafts, small, and complete but for what only the Tribes can add', async () => {
  const { reviewer } = school;
  const own = await reviewer.addSpecies({ description: 'Written by staff.', published: false });
  expect(expectOk(await reviewer.post('/imports/starter')).faults).toEqual([]);
  expect(expectOk(await reviewer.get(`/species/${own.id}`))).toMatchObject({
    description: 'Written by staff.',
  });

  const { changed } = expectOk(await reviewer.get('/guide?drafts=true'));
  expect(
    GROUPS.map((group) => changed.species.filter((each) => each.group === group).length),
  ).toEqual([16, 9, 7, 20, 48]);
  expect(changed['cultural-notes']).toEqual([]);
  const ranges = await reviewer.listAll('/ranges');
  expect(new Set(ranges.map(({ kind }) => kind))).toEqual(new Set(SEASON_KINDS));
  for (const species of changed.species.filter(({ id }) => id !== own.id)) {
    const media = changed['media-assets'].filter(({ speciesId }) => speciesId === species.id);
    const gaps = gapsOf(species, media);
    expect(gaps.filter((gap) => gap !== 'song')).toEqual([
      'nameSalish',
      'nameKootenai',
      'recordingSalish',
      'recordingKootenai',
    ]);
    expect(species).toMatchObject({
      published: false,
      unchecked: true,
      rangeNote: expect.stringMatching(/approximate/i),
    });

    expect(species.climateHelp).not.toBe('');
    if (species.climateSensitivity !== 'low') expect(species.climateCauses).not.toEqual([]);

    const seasons = ranges.filter(({ speciesId }) => speciesId === species.id);
    const here = seasons.filter(({ geometry }) => shapeContains(geometry, RESERVATION_MIDDLE));
    expect(
      here.map(({ kind }) => kind),
      species.commonName,
    ).toEqual(seasons.length > 0 ? [seasonOf(species.months)] : []);

    const plates = media.filter(({ kind }) => kind === 'photo');
    expect(plates.filter(({ marks }) => marks.length === 0)).toEqual([]);
    if (plates.length > 1) expect(plates.map(({ form }) => form)).not.toContain('');
    expect(media.flatMap(({ trackPart }) => trackPart ?? []).sort()).toEqual(
      species.group === 'mammal' ? ['front', 'hind', 'trail'] : [],
    );
  }

  const ids = changed.species.map(({ id }) => id);
  expect(expectOk(await reviewer.post('/species/publish', { ids, published: true }))).toEqual({
    changed: 100,
  });
  expect(await school.student.listAll('/species')).toHaveLength(100);

  const text = await school.student.get('/guide', { 'accept-encoding': 'gzip' });
  const bytesOf = (files) => files.reduce((sum, file) => sum + (file?.bytes ?? 0), 0);
  const pictures = changed['media-assets'];
  const usable = text.bytes.length + bytesOf(pictures.map(({ thumbnail }) => thumbnail));
  const rest = bytesOf([
    ...pictures.map(({ file }) => file),
    ...changed.species.map(({ rangeFile }) => rangeFile),
    ...changed.ranges.map(({ shapeFile }) => shapeFile),
  ]);
  expect(usable, 'the text and every thumbnail').toBeLessThan(2_000_000);
  expect(usable + rest).toBeLessThan(20_000_000);
});
