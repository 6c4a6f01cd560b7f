import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { expectRebuildToChangeNothing } from './derived';
import { expectOk } from './harness';
import { useSchool } from './useSchool';

const school = useSchool();

/** All that is shown of one approved report of an ordinary species, made inside an area. */
async function outputsOf(fields: object) {
  const { server, reviewer, student } = school;
  server.setTime('2027-11-20T18:00:00Z');
  const species = await reviewer.addSpecies();
  const area = await reviewer.addArea();
  const { displayName } = student.user;
  // An out-of-date device may agree to more than the server allows.
  const agreedLine = {
    day: true,
    point: false,
    areaId: area.id,
    firstName: displayName,
    className: null,
  };
  const sighting = await student.addSighting({ speciesId: species.id, agreedLine, ...fields });
  const apart = expectOk(await reviewer.get('/sightings?state=submitted&sensitive=true')).items;
  await reviewer.approve(sighting);

  const { changed } = expectOk(await student.get('/guide'));
  const [cell] = expectOk(await student.get(changed.species[0].densityFile.url)).cells;
  const csv = expectOk(await reviewer.get('/exports/sightings'));
  const [row] = Papa.parse<any>(csv, { header: true }).data;
  const [line] = expectOk(await server.nobody.get('/students.json')).items;
  expectRebuildToChangeNothing(server.context);
  return {
    isReviewedApart: apart.length === 1,
    isOnAreaList: changed.areas[0].speciesSeen.length === 1,
    squareDegrees: cell[2],
    exported: [row.eventDate, row.locality !== ''],
    line: line && [line.date, line.place !== null, line.firstName],
  };
}

const WITHHELD = {
  isReviewedApart: true,
  isOnAreaList: false,
  squareDegrees: 0.2,
  exported: ['2027-11', false],
  line: ['2027-11', false, null],
};

test.each([
  { evidence: ['nest'] },
  { evidence: ['seen', 'eggs'] },
  { keyAnswers: ['amphibianShape:eggs'] },
  { keyAnswers: ['amphibianMark:eggStrings'] },
])('a report of %j has its place on no public output', async (fields) => {
  expect(await outputsOf(fields)).toEqual(WITHHELD);
});

test('a nest is withheld from the maps and files without consent too', async () => {
  const outputs = await outputsOf({ evidence: ['nest'], publicConsent: false });
  expect(outputs).toEqual({ ...WITHHELD, line: undefined });
});

test('anything else that was found leaves a report ordinary', async () => {
  const evidence = ['seen', 'heard', 'track', 'sign', 'young', 'dead'];
  expect(await outputsOf({ evidence })).toEqual({
    isReviewedApart: false,
    isOnAreaList: true,
    squareDegrees: 0.02,
    exported: ['2027-11-20', true],
    line: ['2027-11-20', true, 'StudentA'],
  });
});
