import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { read, utils } from '@e965/xlsx';
import { CONTENT_KINDS } from '@field-guide/core';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { diskFile } from '../../src/services/imports/files/sourceFile';
import { holdsOccurrences } from '../../src/services/imports/occurrences/read';
import { scratchFolder } from '../command';
import { expectOk, startServer } from '../harness';
import { useSchool } from '../useSchool';
import { sendFiles, shapefileOf, workbookOfTabs, zipOf } from './files';

const school = useSchool();
const HEADER = ['group', 'commonName', 'scientificName', 'status', 'climateSensitivity'];
const OSPREY = ['bird', 'Osprey', 'Pandion haliaetus', 'LC', 'low'];
const EAGLE = ['bird', 'Bald Eagle', 'Haliaeetus leucocephalus', 'LC', 'low'];
/** Letters that plain CSV lacks, and no word of any language. */
const MADE_UP = 'zz\u026Bzz\u02B7';

async function importFiles(files, reviewer = school.reviewer) {
  return expectOk(await reviewer.post(`${await sendFiles(reviewer, files)}/apply`, {}));
}
const faultsOf = async (files) =>
  (await importFiles(files)).faults.map(
    ({ row, column, message }) => `${row} ${column}: ${message}`,
  );
const species = () => school.reviewer.listAll('/species');
const ospreyWith = (column: string, cell: string) => `${HEADER},${column}\n${OSPREY},"${cell}"`;

describe('lost letters', () => {
  test('are refused in a name, a description and a cultural note', async () => {
    const faults = await faultsOf({
      'species.csv': `${HEADER},nameSalish,description\n${OSPREY},zz?,\n${EAGLE},,Called zz? here.`,
      'notes.csv': 'species,nation,note,approvedBy\nPandion haliaetus,salish,Say z?z.,Test',
    });
    expect(faults.filter((fault) => fault.includes('Saving has turned')).sort()).toEqual(
      ['2 body', '2 nameSalish', '3 description'].map((place) => expect.stringContaining(place)),
    );
    expect(await species()).toEqual([]);
  });

  test('are known by the stored text, also once the damaged sheet is saved as a workbook', async () => {
    await school.reviewer.addSpecies({ nameSalish: MADE_UP, description: 'Say zz\u02B7' });
    const rows = [
      ['scientificName', 'nameSalish', 'description'],
      ['Castor canadensis', 'zzlzz?', 'Say zz?'],
    ];
    expect(await faultsOf({ 'species.xlsx': workbookOfTabs({ rows }) })).toEqual([
      expect.stringMatching(/^2 nameSalish: Saving has turned/),
      expect.stringMatching(/^2 description: Saving has turned/),
    ]);
  });

  test('are not seen in a real question or a web address', async () => {
    const description = 'Did you know? It dives (how deep?). See https://example.org/a?id=1 Why?';
    expect(await faultsOf({ 'species.csv': ospreyWith('description', description) })).toEqual([]);
    expect(await species()).toMatchObject([{ description }]);
  });
});

describe('an older encoding', () => {
  const inLatin1 = (text: string) => Buffer.from(text, 'latin1');

  test('is a fault of the cells that it leaves unclear, and of no column that is not read', async () => {
    expect(await faultsOf({ 'species.csv': inLatin1(ospreyWith('description', 'Crème')) })).toEqual(
      [expect.stringMatching(/^2 description: The file's encoding is unclear/)],
    );
    expect(await faultsOf({ 'species.csv': inLatin1(ospreyWith('remark', 'Crème')) })).toEqual([]);
  });

  test('is refused in the coordinates of an occurrence table, and not in its remarks', async () => {
    await school.reviewer.addSpecies();
    const send = (row: string) =>
      school.reviewer.upload(
        inLatin1(`species,lat,lng,remark\nCastor canadensis,${row}`),
        'a.csv',
        '/imports/occurrences',
      );
    expect((await send('47.51°,-114.11°,')).body.message).toMatch(/encoding is unclear/);
    expect(expectOk(await send('47.51,-114.11,Café')).report.used).toBe(1);
  });

  async function layersOf(languageDriver: number, more = {}) {
    const header = Buffer.alloc(65);
    header.writeUInt32LE(1, 4);
    header.writeUInt16LE(65, 8);
    header.writeUInt16LE(5, 10);
    header[29] = languageDriver;
    header.write('NAME', 32);
    header.write('C', 43);
    header[48] = 4;
    header[64] = 13;
    const ring = [
      [-114, 47],
      [-114, 48],
      [-113, 48],
      [-114, 47],
    ];
    const dbf = Buffer.concat([header, inLatin1(' Café')]);
    const zip = zipOf({ 'a.shp': shapefileOf(ring), 'a.dbf': dbf, ...more });
    const path = await sendFiles(school.reviewer, { 'a.zip': zip });
    return (await school.reviewer.get(`${path}/layers?purpose=area`)).body;
  }

  test('is read in a shapefile that names it, and refused in one that does not', async () => {
    expect((await layersOf(0x57)).layers[0].features).toEqual(['Café']);
    expect((await layersOf(0, { 'a.cpg': '1252' })).layers[0].features).toEqual(['Café']);
    expect((await layersOf(0)).message).toMatch(/encoding is unclear/);
  });
});

function withFirstTab(book: Uint8Array, edit: (xml: string) => string) {
  const parts = unzipSync(book);
  const name = 'xl/worksheets/sheet1.xml';
  return zipOf({ ...parts, [name]: edit(strFromU8(parts[name]!)) });
}

describe('a workbook', () => {
  test('has a fault for each error, date, formula with no result and sideways merge', async () => {
    const Species = [
      [...HEADER, 'nameSalish', 'description'],
      [...OSPREY, { t: 'e', v: 0x2a }, { t: 'n', f: 'A1', v: 12345 }],
      [...EAGLE, 'zz'],
    ];
    const Activities = [
      ['kind', 'gradeBand'],
      ['count', new Date('2027-03-05')],
    ];
    const book = workbookOfTabs({ Species, Activities }, ({ Sheets }) => {
      Sheets.Species!['!merges'] = [utils.decode_range('F3:G3')];
    });
    const uncalculated = withFirstTab(book, (xml) => xml.replace('<v>12345</v>', '<v></v>'));
    expect((await faultsOf({ 'guide.xlsx': uncalculated })).sort()).toEqual([
      expect.stringMatching(/^2 description: This formula has no result/),
      expect.stringMatching(/^2 gradeBand: .* into a date/),
      expect.stringMatching(/^2 nameSalish: .* error #N\/A/),
      expect.stringMatching(/^3 description: This cell is merged/),
    ]);
  });

  test('saved as CSV has the same faults for its errors and dates', async () => {
    const faults = await faultsOf({
      'species.csv': ospreyWith('description', '#REF!'),
      'activities.csv': 'kind,gradeBand\ncount,5-Mar',
    });
    expect(faults.sort()).toEqual([
      expect.stringMatching(/error #REF!/),
      expect.stringMatching(/into a date/),
    ]);
  });

  test('gives a merged cell to each of its rows, and only lists a hidden tab', async () => {
    const tabs = {
      Species: [['Our birds'], [...HEADER, 'sensitiveLocation'], [...OSPREY, 'yes'], EAGLE],
      Draft: [
        ['species', 'nation', 'note', 'approvedBy'],
        [OSPREY[2], 'salish', 'Test', 'Test'],
      ],
    };
    const book = workbookOfTabs(tabs, (made) => {
      made.Sheets.Species!['!merges'] = ['A1:F1', 'F3:F4'].map(utils.decode_range);
      utils.book_set_sheet_visibility(made, 'Draft', 1);
    });
    expect(await importFiles({ 'guide.xlsx': book })).toMatchObject({
      faults: [],
      ignored: ['guide.xlsx (Draft): a hidden tab'],
    });
    expect((await species()).map((each) => each.sensitiveLocation)).toEqual([true, true]);
    expect(await school.reviewer.listAll('/cultural-notes')).toEqual([]);
  });

  test('with a stray cell in its farthest corner names that row', async () => {
    const stray = '<row r="1048576"><c r="XFD1048576" t="str"><v>x</v></c></row></sheetData>';
    const book = withFirstTab(workbookOfTabs({ Species: [HEADER, OSPREY] }), (xml) =>
      xml.replace('</sheetData>', stray),
    );
    expect(await importFiles({ 'species.xlsx': book })).toMatchObject({
      faults: [],
      ignored: ['species.xlsx: a column with no heading, from row 1048576'],
    });
    expect(await species()).toHaveLength(1);
  });

  test('is exported with its text as text, and imports into another server whole', async () => {
    const { reviewer } = school;
    await reviewer.addSpecies({
      nameSalish: `${MADE_UP}?`,
      aliases: ['a|b', '+c'],
      description: '=1+1, <b> &amp; "quoted"\nand _x0041_',
      climateNote: "'=kept",
      localStatusNote: '007',
    });
    await reviewer.addArea({ acres: 1234.5 });
    const [activity] = await reviewer.listAll('/activities');
    await reviewer.save('activities', { ...activity, gradeBand: '3-5' });
    const { bytes } = await reviewer.get('/exports/guide?sheets=xlsx');
    const { Sheets } = read(unzipSync(bytes)['guide.xlsx'], { cellNF: true });
    expect(Object.values(Sheets.activities!).find(({ v }) => v === '3-5')).toMatchObject({
      t: 's',
      z: '@',
    });

    const other = await startServer();
    const there = await other.signIn('reviewer');
    expect(await importFiles({ 'guide.zip': bytes }, there)).toMatchObject({
      faults: [],
      ignored: [],
    });
    const contentOf = async (kind: string, client) =>
      (await client.listAll(`/${kind}`)).map(({ edits, createdAt, updatedAt, ...rest }) => rest);
    for (const kind of CONTENT_KINDS)
      expect(await contentOf(kind, there)).toEqual(await contentOf(kind, reviewer));
    await other.close();
  });
});

test('a GBIF key in exponent form is read, unless it was rounded', async () => {
  for (const cell of ['2.48E+06', 'NaN']) {
    expect(await faultsOf({ 'species.csv': ospreyWith('gbifTaxonKey', cell) })).toEqual([
      '2 gbifTaxonKey: The GBIF key must be digits or letters, with no spaces.',
    ]);
  }
  await importFiles({ 'species.csv': ospreyWith('gbifTaxonKey', '2.480726E+06') });
  expect(await species()).toMatchObject([{ gbifTaxonKey: 2480726 }]);
});

test('split accents and no-break spaces are no change to the same text', async () => {
  await importFiles({ 'species.csv': ospreyWith('description', 'A café') });
  const copied = ospreyWith('description', 'A\u00A0cafe\u0301');
  expect(await importFiles({ 'species.csv': copied })).toMatchObject({ changes: [], unchanged: 1 });
});

test('an areas sheet with a latitude and a longitude is no table of occurrences', async () => {
  const path = join(scratchFolder(), 'guide.zip');
  const isOccurrences = async (header: string) => {
    writeFileSync(path, zipOf({ 'areas.csv': header }));
    return holdsOccurrences(await diskFile(path));
  };
  expect(await isOccurrences('name,acres,polygon,latitude,longitude')).toBe(false);
  expect(await isOccurrences('name,latitude,longitude')).toBe(true);
});
