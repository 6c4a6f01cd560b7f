import { beforeEach, expect, test } from 'vitest';

import { expectOk } from '../harness';
import { useSchool } from '../useSchool';
import { zipOf } from './files';

const school = useSchool();
let beaver;
beforeEach(async () => void (beaver = await school.reviewer.addSpecies()));

const FINE = [-114.32, 47.34, 0.02];
const send = (name: string, content) =>
  school.reviewer.upload(content, name, '/imports/occurrences');
const importTable = async (name: string, content) => expectOk(await send(name, content));
const tabbed = (rows: unknown[][]) => rows.map((row) => row.join('\t')).join('\n');

async function cells() {
  const { densityFile } = expectOk(await school.student.get('/guide')).changed.species[0];
  return densityFile ? expectOk(await school.student.get(densityFile.url)).cells : [];
}

const GBIF = tabbed([
  [
    'gbifID',
    'scientificName',
    'decimalLatitude',
    'decimalLongitude',
    'coordinateUncertaintyInMeters',
    'occurrenceStatus',
    'basisOfRecord',
    'recordedBy',
  ],
  [
    1,
    'Castor canadensis Kuhl, 1820',
    47.351,
    -114.311,
    30,
    'PRESENT',
    'HUMAN_OBSERVATION',
    '"Observer-One',
  ],
  [2, 'Castor canadensis', 44.2, -110.4, 20_000, 'PRESENT', '', ''],
  [3, 'Castor canadensis', 47.351, -114.311, 20_000, 'PRESENT', '', ''],
  [4, 'Castor canadensis', 47.351, -114.311, '', 'ABSENT', '', ''],
  [5, 'Castor canadensis', 47.351, -114.311, '', '', 'FOSSIL_SPECIMEN', ''],
  [6, 'Castor canadensis', '', '', '', '', '', ''],
  [7, 'Lynx rufus', 47.351, -114.311, '', '', '', ''],
]);

test("a GBIF download is counted into cells, with the reason for each skip and no observer's name", async () => {
  const { report } = await importTable('0001.zip', zipOf({ '0001.csv': GBIF }));
  expect(report).toMatchObject({
    rows: 7,
    withCoordinates: 6,
    inServiceBox: 5,
    used: 2,
    unknownNames: [{ name: 'Lynx rufus', count: 1 }],
  });
  expect(report.skipped.map(({ reason, firstRow }) => `${reason} ${firstRow}`)).toEqual([
    'unknownSpecies 8',
    'absent 5',
    'fossil 6',
    'noCoordinates 7',
    'tooVague 4',
  ]);
  expect(await cells()).toEqual([
    [-110.5, 44, 0.5, 1],
    [...FINE, 1],
  ]);
  await school.server.restart();
  expect(school.server.databaseHolds('Observer-One')).toBe(false);
});

test.each([
  [
    'iNaturalist',
    'id,url,scientific_name,latitude,longitude\n9,https://www.inaturalist.org/observations/9,Castor canadensis,47.351,-114.311',
  ],
  [
    'eBird',
    'Submission ID,Common Name,Scientific Name,Count,Latitude,Longitude\nS1,x,Castor canadensis,X,47.351,-114.311',
  ],
  ['a European spreadsheet', 'Field notes\n\nAnimal;Lat;Long\nAmerican beaver;47,351;-114,311'],
  ['degrees and minutes', `species,latitude,longitude\nCastor canadensis,47°21'04"N,114°18'40"W`],
  [
    'a Darwin Core archive',
    zipOf({
      'meta.xml': `<archive><core rowType="http://rs.tdwg.org/dwc/terms/Occurrence" fieldsTerminatedBy="\\t" fieldsEnclosedBy=""><files><location>o.txt</location></files>${['scientificName', 'decimalLatitude', 'decimalLongitude'].map((term, index) => `<field index="${index}" term="http://rs.tdwg.org/dwc/terms/${term}"/>`).join('')}</core></archive>`,
      'o.txt': 'Castor canadensis\t47.351\t-114.311\n',
    }),
  ],
])('a table from %s gives the same cell', async (_name, content) => {
  await importTable('records.csv', content);
  expect(await cells()).toEqual([[...FINE, 1]]);
});

test('importing twice counts once, and an undo leaves what another import also holds', async () => {
  const table = (...ids: number[]) =>
    tabbed([
      ['gbifID', 'species', 'lat', 'lng'],
      ...ids.map((id) => [id, 'Castor canadensis', 47.351, -114.311]),
    ]);
  const first = await importTable('a.csv', table(1, 2));
  expect(await importTable('a.csv', table(1, 2))).toMatchObject({ id: null, report: { used: 0 } });
  const second = await importTable('b.csv', table(2, 3));
  expect(await cells()).toEqual([[...FINE, 3]]);

  expectOk(await school.reviewer.delete(`/imports/occurrences/${first.id}`));
  expect(await cells()).toEqual([[...FINE, 2]]);
  expect(await school.reviewer.listAll('/imports/occurrences')).toMatchObject([{ id: second.id }]);
});

test('imported cells coarsen when the species becomes sensitive, and follow the service box', async () => {
  await importTable('a.csv', 'species,lat,lng\nCastor canadensis,47.351,-114.311');
  await school.server.restart({ SERVICE_BOX: '-110,44,-109,45' });
  expect(await cells()).toEqual([[-114.5, 47, 0.5, 1]]);
  await school.reviewer.save('species', { ...beaver, sensitiveLocation: true });
  expect(await cells()).toEqual([[-114.4, 47.2, 0.2, 1]]);
});

test('a table without coordinates is refused with the columns that it lacks', async () => {
  expect((await send('a.csv', 'species,town\nCastor canadensis,Dixon')).body.message).toBe(
    'a.csv has no column for latitude or longitude.',
  );
});

test('a point groups thousands only where the coordinates have decimal commas', async () => {
  const table = tabbed([
    ['scientificName', 'decimalLatitude', 'decimalLongitude', 'coordinateUncertaintyInMeters'],
    ['Castor canadensis', '47.351', '-114.311', '28.125'],
    ['Castor canadensis', '47,352', '-114,312', '28.125'],
  ]);
  const { report } = await importTable('records.tsv', table);
  expect(report.used).toBe(1);
  expect(report.skipped).toEqual([{ reason: 'tooVague', count: 1, firstRow: 3 }]);
});
