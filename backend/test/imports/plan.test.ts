import { randomUUID } from 'node:crypto';

import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';

import { expectOk, makePhoto, makeRecording, square, startServer } from '../harness';
import { useSchool } from '../useSchool';
import { sendFiles, zipOf } from './files';

const school = useSchool();
const HEADER = 'group,commonName,scientificName,conservationStatus,climateSensitivity';
const SPECIES = `${HEADER},aliases,description
mammal,Beaver,Castor canadensis,LC,low,Castor fiber,Flat tail
bird,Osprey,Pandion haliaetus,LC,low,,
bird,Song Sparrow,Melospiza melodia,LC,low,,`;

async function run(step: 'plan' | 'apply', files, reviewer = school.reviewer) {
  return expectOk(await reviewer.post(`${await sendFiles(reviewer, files)}/${step}`, {}));
}
async function addSpecies() {
  await run('apply', { 'species.csv': SPECIES });
  return (await school.reviewer.listAll('/species')).find((each) => each.commonName === 'Beaver');
}

test('the plan gives old and new values, what is cleared, and the files that go unused', async () => {
  await addSpecies();
  const plan = await run('plan', {
    'species.csv': 'scientificName,climateSensitivity,description\nCastor canadensis,high,',
    'stray.jpg': await makePhoto(),
  });
  expect(plan.changes[0].values).toEqual([
    { field: 'description', form: 'text', before: 'Flat tail', after: '' },
    { field: 'climateSensitivity', form: 'text', before: 'low', after: 'high' },
  ]);
  expect(plan.unused).toEqual([{ file: 'stray.jpg', reason: 'notNamed' }]);
});

test('all the faults of a row come at once, in row order', async () => {
  const { faults } = await run('plan', {
    'species.csv': `${HEADER},rangePolygon\nbirb,A,A a,LC,low,\nbirb,B,B b,XX,low,b.kml\nbird,C,C c,LC,low,`,
    'media.csv': 'file,scientificName,kind,position\nc.jpg,C c,track,x\nd.jpg,B b,foto,',
    'c.jpg': await makePhoto(),
  });
  expect(faults.map(({ file, row, column }) => `${file} ${row} ${column}`)).toEqual([
    'species.csv 2 group',
    'species.csv 3 rangePolygon',
    'species.csv 3 group',
    'species.csv 3 conservationStatus',
    'media.csv 2 position',
    'media.csv 2 null',
    'media.csv 3 file',
    'media.csv 3 kind',
  ]);
});

test('a rename by id is applied, even to an alias, and other sheets may keep the old name', async () => {
  const { id } = await addSpecies();
  const plan = await run('apply', {
    'species.csv': `id,scientificName\n${id},Castor fiber`,
    'media.csv': 'file,scientificName,kind\na.jpg,Castor canadensis,photo',
    'a.jpg': await makePhoto(),
  });
  expect(plan.faults).toEqual([]);
  expect(await school.reviewer.listAll('/species')).toContainEqual(
    expect.objectContaining({ id, scientificName: 'Castor fiber' }),
  );
  expect(await school.reviewer.listAll('/media-assets')).toMatchObject([{ speciesId: id }]);
});

test('importing again after a lost reply says that it went in, and adds nothing twice', async () => {
  const { reviewer } = school;
  const path = await sendFiles(reviewer, { 'species.csv': SPECIES });
  const { fingerprint } = expectOk(await reviewer.post(`${path}/plan`, {}));
  const apply = async () => expectOk(await reviewer.post(`${path}/apply`, { fingerprint }));
  const tries = await Promise.all([apply(), apply()]);
  expect(tries.map(({ alreadyImported }) => alreadyImported).sort()).toEqual([false, true]);
  expect(await reviewer.listAll('/species')).toHaveLength(3);
});

test('an export fills an empty server, records included, and each of its sheets imports alone', async () => {
  const { reviewer } = school;
  const beaver = await addSpecies();
  await reviewer.save('species', { ...beaver, rangePolygon: square(-114.3, 47.3, 0.2) });
  await run('apply', { 'beaver.jpg': await makePhoto() });
  for (const lat of [47.4, 47.5]) {
    const geometry = { type: 'LineString', coordinates: [-114.2, -114.1].map((x) => [x, lat]) };
    await reviewer.save('map-layers', {
      id: randomUUID(),
      name: 'Streams',
      kind: 'water',
      geometry,
    });
  }
  const table = 'scientificName,latitude,longitude\nCastor canadensis,47.512,-114.113';
  const addTable = async (client) =>
    expectOk(await client.upload(Buffer.from(table), 'survey.csv', '/imports/occurrences'));
  await addTable(reviewer);
  const { bytes } = await reviewer.get('/exports/guide');

  const other = await startServer();
  const there = await other.signIn('reviewer');
  expect(await run('apply', { 'guide.zip': bytes }, there)).toMatchObject({
    faults: [],
    unused: [],
    occurrences: [{ name: 'survey.csv', records: 1 }],
  });
  expect(await there.listAll('/map-layers')).toHaveLength(2);
  expect((await addTable(there)).report.skipped).toMatchObject([{ reason: 'alreadyImported' }]);
  expect(await run('plan', { 'guide.zip': bytes }, there)).toMatchObject({ occurrences: [] });
  await other.close();

  const sheets = Object.entries(unzipSync(bytes)).filter(([name]) => !name.includes('/'));
  let absent = 0;
  for (const [name, content] of sheets) {
    const plan = await run('plan', { [name]: content });
    expect(plan, name).toMatchObject({ faults: [], changes: [] });
    absent += plan.absentFiles;
  }
  expect(absent).toBe(4);
});

test('files with no sheet are matched by their names, and a language is never guessed', async () => {
  await addSpecies();
  const [photo, recording] = [await makePhoto(), await makeRecording()];
  const expected = {
    'Castor_canadensis-02.JPG': 'Beaver photo',
    'beaver copy.jpg': 'Beaver photo',
    'BeaverTracks.jpg': 'Beaver track',
    'Osprey/IMG_0001.jpg': 'Osprey photo',
    'Song Sparrow.wav': 'Song Sparrow sound',
    'song sparrow song.wav': 'Song Sparrow song',
    'osprey call, Kootenai River.wav': 'Osprey call',
    'beaver call.wav': 'Beaver sound',
    'Salish/beaver.wav': 'Beaver nameSalish',
    'beaver Kootenai name.wav': 'Beaver nameKootenai',
    'beaver name.wav': 'unclearLanguage',
    'beaver Salish Kootenai.wav': 'unclearLanguage',
    'beaver elder.wav': 'unclearRecording',
    'osprey track.jpg': 'unsuitedKind',
    'osprey and beaver.jpg': 'severalSpecies',
    'IMG_0002.jpg': 'noSpecies',
  };
  const files = Object.keys(expected).map((name) => [name, /wav$/.test(name) ? recording : photo]);
  const plan = await run('plan', { 'files.zip': zipOf(Object.fromEntries(files)) });
  const outcomes = [
    ...plan.changes.map(({ name, media }) => [name, `${media.owner} ${media.kind}`]),
    ...plan.unused.map(({ file, reason }) => [file, reason]),
  ];
  expect(plan.faults).toEqual([]);
  expect(Object.fromEntries(outcomes)).toEqual({
    ...expected,
    'Castor_canadensis-02.JPG': 'repeat',
  });
  expect(await school.reviewer.listAll('/media-assets')).toEqual([]);
});
