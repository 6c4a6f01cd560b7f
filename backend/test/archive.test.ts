import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { beforeEach, expect, test } from 'vitest';

import { parseXml } from '../src/services/imports/files/xml';
import { expectOk, makeRecording, startServer } from './harness';
import { useSchool } from './useSchool';

const school = useSchool();
let beaver;
beforeEach(async () => {
  school.server.setTime('2027-11-20T18:00:00Z');
  beaver = await school.reviewer.addSpecies();
  await school.reviewer.addArea();
});

const DATASET = {
  title: 'Streams & <banks>',
  publisher: 'Example department',
  contactEmail: 'data@example.org',
  licence: 'cc-by-nc',
};

const publish = async (fields = {}, decision = {}) =>
  school.reviewer.approve(
    await school.student.addSighting({ speciesId: beaver.id, ...fields }),
    decision,
  );

const request = (query) => school.reviewer.get(`/exports/sightings?${new URLSearchParams(query)}`);

/** Read as a stranger's program would: by meta.xml, and a line to a record. */
async function archive(precision: string) {
  const { bytes, headers } = await request({ format: 'dwca', precision, ...DATASET });
  expect(headers['content-disposition']).toContain(`sightings-${precision}.zip`);
  const files = unzipSync(bytes);
  const meta = parseXml(strFromU8(files['meta.xml']));
  const eml = strFromU8(files[meta.documentElement!.getAttribute('metadata')!]);
  const table = strFromU8(files[meta.getElementsByTagName('location')[0].textContent!]);
  const fields = [...meta.getElementsByTagName('field')];
  const rows = table
    .split(/\r?\n/)
    .slice(1, -1)
    .map((line) => {
      const [cells] = Papa.parse<string[]>(line, { delimiter: ',' }).data;
      expect(cells).toHaveLength(fields.length);
      return Object.fromEntries(
        fields.map((field) => [
          field.getAttribute('term')!.replace('http://rs.tdwg.org/dwc/terms/', ''),
          cells[Number(field.getAttribute('index'))],
        ]),
      );
    })
    .sort((a, b) => a.individualCount - b.individualCount);
  return { bytes, eml, table, rows };
}

test('an animal is exported as the narrowest taxon that is known, never as a guess', async () => {
  const frog = { speciesId: null, group: 'amphibian', guess: 'Dragon' };
  await publish({ count: 1 });
  await publish({ count: 2, speciesId: null });
  await publish({ count: 3, ...frog });
  await publish({ count: 4, ...frog }, { taxonName: 'Green frog' });
  await publish({ count: 5, ...frog }, { taxonName: 'Bullfrog (Lithobates catesbeianus)' });
  for (const precision of ['exact', 'generalised']) {
    const { rows } = await archive(precision);
    expect(
      rows.map((row) => [row.scientificName, row.taxonRank, row.class, row.vernacularName]),
    ).toEqual([
      ['Castor canadensis', 'species', 'Mammalia', 'American beaver'],
      ['Animalia', 'kingdom', '', 'Unknown'],
      ['Amphibia', 'class', 'Amphibia', 'Unknown'],
      ['Amphibia', 'class', 'Amphibia', 'Green frog'],
      ['Lithobates catesbeianus', 'species', 'Amphibia', 'Bullfrog'],
    ]);
  }
});

test('the exact export has what was found, and the shared one cannot tell a nest from another withheld report', async () => {
  const { url: soundUrl } = expectOk(await school.student.upload(await makeRecording(), 'a.wav'));
  const frog = { speciesId: null, group: 'amphibian' };
  const found = { evidence: ['eggs', 'dead'], guess: 'Toad', waterTempC: 0, soundUrl };
  const named = { taxonName: 'Green frog' };
  await publish({ ...frog, ...found, count: 1, note: 'Dead one\nand "eggs"' }, named);
  await publish({ ...frog, count: 2 }, named);
  await publish({ count: 3, evidence: ['nest'] });
  await publish({ count: 4, evidence: ['dead'] });

  const exact = await archive('exact');
  expect(exact.rows[0]).toMatchObject({
    habitat: '',
    occurrenceRemarks: 'Note: Dead one and "eggs"',
    identificationRemarks: "The observer's guess: Toad",
    verbatimIdentification: 'Green frog',
    lifeStage: 'egg',
    vitality: 'uncertain',
    dynamicProperties:
      '{"evidence":["eggs","dead"],"waterTemperatureInCelsius":0,"soundRecorded":true}',
  });
  expect(exact.rows[3].vitality).toBe('dead');
  expect(exact.eml).toContain('Do not publish');
  expect(exact.eml).not.toContain('creativecommons');

  const { rows, table } = await archive('generalised');
  const [eggs, noEggs, den, other] = rows.map((row) => ({
    ...row,
    occurrenceID: '',
    individualCount: '',
  }));
  expect(eggs).toEqual(noEggs);
  expect(den).toMatchObject({ eventDate: '2027-11', decimalLatitude: '47.3', locality: '' });
  expect(other).toMatchObject({
    eventDate: '2027-11-20',
    informationWithheld: rows[2].informationWithheld,
  });
  expect(table).not.toMatch(/egg|nest|dead|toad|celsius|sound|47\.351/i);
});

test('an archive has what GBIF requires, as the reviewer stated it', async () => {
  await publish();
  const { eml, rows } = await archive('generalised');
  expect(rows).toMatchObject([
    {
      occurrenceID: expect.stringMatching(/^field-guide:\w{32}$/),
      basisOfRecord: 'HumanObservation',
      scientificName: 'Castor canadensis',
      eventDate: '2027-11-20',
    },
  ]);
  const first = (tag: string) => parseXml(eml).getElementsByTagName(tag)[0];
  expect(first('title').textContent).toBe(DATASET.title);
  expect(first('abstract').textContent).toContain('not a census');
  for (const role of ['creator', 'metadataProvider', 'contact']) {
    expect(first(role).textContent).toMatch(/Example department\s+data@example\.org/);
  }
  expect(first('ulink').getAttribute('url')).toBe(
    'http://creativecommons.org/licenses/by-nc/4.0/legalcode',
  );

  const causes = {
    title: /title/,
    publisher: /organization/,
    contactEmail: /contact/,
    licence: /license/,
  };
  for (const [field, cause] of Object.entries(causes)) {
    const others = Object.fromEntries(Object.entries(DATASET).filter(([key]) => key !== field));
    expect((await request({ format: 'dwca', ...others })).body.message).toMatch(cause);
  }
  const unwritable = await request({ format: 'dwca', ...DATASET, title: 'A\u0001' });
  expect(unwritable.body.message).toMatch(/one line of plain text/);
});

test('the importer reads an archive, and knows its own sightings in it', async () => {
  await publish();
  await publish({ note: 'Two\nlines' });
  const { bytes } = await archive('exact');
  const reportOf = async (reviewer) =>
    expectOk(await reviewer.upload(bytes, 'sightings.zip', '/imports/occurrences')).report;
  expect(await reportOf(school.reviewer)).toMatchObject({
    used: 0,
    skipped: [{ reason: 'ownSighting', count: 2 }],
  });

  const elsewhere = await startServer();
  try {
    const { reviewer } = await elsewhere.school();
    await reviewer.addSpecies();
    expect(await reportOf(reviewer)).toMatchObject({ rows: 2, used: 2, withoutMonth: 0 });
  } finally {
    await elsewhere.close();
  }
});
