import { randomUUID } from 'node:crypto';
import { cpSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { findLookAlike, wasCorrected } from '@field-guide/core';
import { afterEach, expect, test, vi } from 'vitest';

import { backUpAutomatically } from '../src/services/backup/automatic';
import { readSettings } from '../src/settings';
import { restoreBackup } from '../src/startup/restore';
import { scratchFolder } from './command';
import { expectRebuildToChangeNothing } from './derived';
import { expectOk, formWith, square, startServer, type Client, type TestServer } from './harness';
import { sendFiles } from './imports/files';
import { useSchool } from './useSchool';

const betweenSlices = vi.hoisted(() => vi.fn());
vi.mock('node:timers/promises', async (original) => ({
  ...(await original<typeof import('node:timers/promises')>()),
  setTimeout: betweenSlices,
}));

const school = useSchool();

afterEach(() => {
  betweenSlices.mockReset();
  vi.restoreAllMocks();
});

function makeEachStepASlice(): void {
  let clock = performance.now();
  vi.spyOn(performance, 'now').mockImplementation(() => (clock += 100));
}

function copyAsKilled(): string {
  const copy = join(scratchFolder(), randomUUID());
  cpSync(school.server.dataDir, copy, { recursive: true });
  return copy;
}

const linesOf = async (server: TestServer) =>
  (await server.nobody.get('/students.json')).body.items;
const read = async (client: Client, kind: string, { id }: any) =>
  (await client.get(`/${kind}/${id}`)).body;
const merge = (gone: any, kept: any) =>
  school.reviewer.post(`/species/${gone.id}/merge`, { intoId: kept.id });
const addFrog = (name: string, more = {}) =>
  school.reviewer.addSpecies({
    group: 'amphibian',
    commonName: `${name} frog`,
    scientificName: `Rana ${name.toLowerCase()}`,
    ...more,
  });

test('a review names an unlisted animal, withholds its place and keeps what the child said', async () => {
  const { server, reviewer, student } = school;
  const [frog, other] = [await addFrog('Spotted'), await addFrog('Other')];
  const sighting = await student.addSighting({ speciesId: frog.id, taxonName: 'Dragon' });
  expect(sighting.taxonName).toBeNull();
  for (const naming of [{ taxonName: 'spotted frog' }, { taxonName: 'X', speciesId: frog.id }]) {
    expect((await reviewer.review(sighting, 'approve', naming)).status).toBe(400);
  }

  await reviewer.approve(sighting, { taxonName: ' Bullfrog ', note: 'A big one!' });
  const named = await read(student, 'sightings', sighting);
  expect(named).toMatchObject({ speciesId: null, taxonName: 'Bullfrog', reviewNote: 'A big one!' });
  expect([named.reportedSpeciesId, wasCorrected(named)]).toEqual([frog.id, true]);
  const [line] = await linesOf(server);
  expect(line).toMatchObject({ species: 'Bullfrog', place: null, firstName: null });
  expect(line.date).toMatch(/^\d{4}-\d\d$/);
  expect((await server.nobody.get('/students')).body).not.toContain('A big one');

  await reviewer.approve(await student.addSighting(), { taxonName: 'BULLFROG' });
  expect((await reviewer.get('/unlisted-animals')).body.items).toEqual([
    { name: 'Bullfrog', sightings: 2 },
  ]);
  expect(expectOk(await reviewer.review(named, 'correct', { speciesId: other.id }))).toMatchObject({
    taxonName: null,
    reviewNote: null,
    reportedSpeciesId: frog.id,
  });
  expectRebuildToChangeNothing(server.context);
});

test('a new species takes an unlisted animal’s sightings, through a kill, and shows only what was agreed', async () => {
  const { server, reviewer, student } = school;
  const rare = await addFrog('Rare', { sensitiveLocation: true });
  const reports = [
    { count: 1 },
    { count: 2, speciesId: rare.id },
    { count: 3, evidence: ['eggs'] },
  ];
  for (const fields of [...reports, { count: 4, publicConsent: false }]) {
    await reviewer.approve(await student.addSighting(fields), { taxonName: 'Bullfrog' });
  }
  const bullfrog = await addFrog('Bull');
  let DATA_DIR = '';
  makeEachStepASlice();
  betweenSlices.mockImplementationOnce(() => (DATA_DIR = copyAsKilled()));
  const answer = await reviewer.post(`/species/${bullfrog.id}/adopt`, { taxonName: 'bullfrog' });
  expect(answer.body).toEqual({ moved: 4 });

  const started = await startServer({ env: { DATA_DIR } });
  for (const each of [server, started]) {
    const lines = (await linesOf(each)).map((line: any) => [line.count, line.species, line.place]);
    expect(lines.sort()).toEqual([
      [1, 'Bull frog', '47.35° N, 114.31° W'],
      [2, 'Bull frog', null],
      [3, 'Bull frog', null],
    ]);
    expectRebuildToChangeNothing(each.context);
  }
  await started.close();
  expect((await reviewer.get('/unlisted-animals')).body.items).toEqual([]);
});

test('a renamed species keeps its old names, by which a look-alike finds it', async () => {
  const { reviewer } = school;
  const frog = await addFrog('Old');
  const names = { commonName: 'New frog', scientificName: 'Lithobates novus' };
  const renamed = await reviewer.save('species', { ...frog, ...names });
  expect(renamed.aliases).toEqual(['Old frog', 'Rana old']);
  expect(findLookAlike([await addFrog('Other'), renamed], 'rana old')).toBe(renamed);
  expect((await reviewer.save('species', { ...renamed, aliases: [] })).aliases).toEqual([]);
});

/** Two frogs that are one, with something of every kind on the one that goes. */
async function addTwoFrogs() {
  const { reviewer, student } = school;
  const kept = await addFrog('Kept', { rangePolygon: square(-115, 47, 1) });
  const gone = await addFrog('Gone', {
    sensitiveLocation: true,
    danger: 'Do not touch it.',
    rangePolygon: square(-113, 47, 1),
  });
  const toad = await addFrog('Third', { lookAlikes: [{ name: 'Rana gone', difference: 'Warts' }] });
  for (const { id: speciesId, scientificName } of [kept, gone]) {
    await reviewer.approve(await student.addSighting({ speciesId }));
    await reviewer.save('media-assets', {
      speciesId,
      kind: 'photo',
      url: await reviewer.addPhoto(),
      caption: scientificName,
    });
  }
  const speciesId = gone.id;
  const note = { speciesId, nation: 'salish', body: 'Test text.', approvedBy: 'Test' };
  await reviewer.save('cultural-notes', note);
  await reviewer.save('ranges', { speciesId, kind: 'summer', geometry: square(-113, 47, 1) });
  const table = 'species,lat,lng\nRana gone,47.51,-114.11\nRana kept,47.71,-114.51';
  expectOk(await reviewer.post('/imports/occurrences', formWith(table, 'a.csv')));
  await student.save('counts', { tripDate: '2027-05-04', tallies: { [kept.id]: 2, [gone.id]: 3 } });
  await student.save('journal-entries', { title: 'Frogs', speciesIds: [gone.id, kept.id] });
  return { kept, gone, toad };
}

async function expectMerged(server: TestServer, { kept, gone, toad }: any) {
  const reviewer = await server.signIn('reviewer', { email: school.reviewer.user.email });
  const student = await server.signIn('student', { email: school.student.user.email });
  expect((await reviewer.get(`/species/${gone.id}`)).status).toBe(404);
  const species = await read(reviewer, 'species', kept);
  expect(species).toMatchObject({
    commonName: 'Kept frog',
    aliases: ['Gone frog', 'Rana gone'],
    sensitiveLocation: true,
  });
  for (const kind of ['sightings', 'media-assets', 'cultural-notes', 'ranges']) {
    const owners = (await reviewer.listAll(`/${kind}`)).map(({ speciesId }) => speciesId);
    expect(owners, kind).toEqual(/sightings|media/.test(kind) ? [kept.id, kept.id] : [kept.id]);
  }
  expect((await student.listAll('/sightings')).some(wasCorrected)).toBe(false);
  expect((await student.listAll('/counts'))[0].tallies).toEqual({ [kept.id]: 5 });
  expect((await student.listAll('/journal-entries'))[0].speciesIds).toEqual([kept.id]);
  const guide = (await student.get('/guide')).body.changed.species;
  expect(guide.find(({ id }: any) => id === kept.id).densityCount).toBe(4);
  expectRebuildToChangeNothing(server.context);
  return { species, toad: await read(reviewer, 'species', toad) };
}

test('a merge takes everything along, shows no place meanwhile, and is finished after a kill', async () => {
  const { server, reviewer, student } = school;
  const frogs = await addTwoFrogs();
  const { kept, gone } = frogs;
  const copies: string[] = [];
  const places = new Set();
  let slices = 0;
  makeEachStepASlice();
  betweenSlices.mockImplementation(async () => {
    if ([0, 2, 37].includes(slices++)) copies.push(copyAsKilled());
    for (const { place } of await linesOf(server)) places.add(place);
  });
  expectOk(await merge(gone, kept));
  betweenSlices.mockReset();
  expect([copies.length, ...places]).toEqual([3, null]);

  const { species, toad } = await expectMerged(server, frogs);
  expect([species.danger, species.rangePolygon.coordinates.length]).toEqual([gone.danger, 2]);
  expect(toad.lookAlikes).toMatchObject([{ name: 'Rana kept', difference: 'Warts' }]);
  const photos = await reviewer.listAll('/media-assets');
  expect(photos.map(({ position, caption }) => `${position} ${caption}`).sort()).toEqual([
    '0 Rana kept',
    '1 Rana gone',
  ]);
  for (const DATA_DIR of copies) {
    const started = await startServer({ env: { DATA_DIR } });
    await expectMerged(started, frogs);
    await started.close();
  }

  expect(expectOk(await merge(gone, kept)).edits).toEqual(species.edits);
  expect((await merge(kept, gone)).status).toBe(400);
  expectOk(await merge(kept, toad));
  expect((await student.addSighting({ speciesId: gone.id })).speciesId).toBe(toad.id);
});

test('an export from before a merge imports onto the kept species', async () => {
  const { server, reviewer } = school;
  const frogs = await addTwoFrogs();
  const exported = (await reviewer.get('/exports/guide')).bytes;
  expectOk(await merge(frogs.gone, frogs.kept));
  const byName = 'commonName,scientificName\nGone frog,Rana gone\nKept frog,Rana kept';
  for (const files of [{ 'guide.zip': exported }, { 'species.csv': byName }] as any[]) {
    const plan = expectOk(await reviewer.post(`${await sendFiles(reviewer, files)}/apply`, {}));
    expect(plan.faults).toEqual([]);
    await expectMerged(server, frogs);
  }
});

test('a backup from before a merge is merged again, and loses nothing', async () => {
  const { server } = school;
  const frogs = await addTwoFrogs();
  await backUpAutomatically(server.context.db.$client, server.dataDir, 'import');
  const backups = join(server.dataDir, 'backups');
  const backup = join(backups, readdirSync(backups).sort().at(-1)!);
  expectOk(await merge(frogs.gone, frogs.kept));
  await server.stop();
  await restoreBackup(readSettings({ DATA_DIR: server.dataDir }), backup, true);
  await server.start();
  await expectMerged(server, frogs);
});

test('a merge that would lose a name or mix groups is refused, and a draft unpublishes the other', async () => {
  const { reviewer } = school;
  const kept = await addFrog('Kept', { nameSalish: 'made-up test name' });
  const named = await addFrog('Named', { nameSalish: 'another test name' });
  expect((await merge(named, kept)).body.message).toMatch(/Salish names differ/);
  expect((await merge(await reviewer.addSpecies(), kept)).body.message).toMatch(/different groups/);
  expect(await read(reviewer, 'species', kept)).toEqual(kept);
  const draft = await addFrog('Draft', { published: false });
  expect(expectOk(await merge(draft, kept)).published).toBe(false);
});
