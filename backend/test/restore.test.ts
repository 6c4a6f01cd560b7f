import { cpSync, existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { DATABASE_FILE } from '../src/installation';
import { confirmTeacher } from '../src/services/accounts/confirm';
import { createBackup } from '../src/services/backup/create';
import { readSettings } from '../src/settings';
import { restoreBackup } from '../src/startup/restore';
import { fieldGuide, killedAtRename, scratchFolder } from './command';
import { expectRebuildToChangeNothing } from './derived';
import { expectOk, makeRecording, square, startServer, type Client } from './harness';
import { useSchool } from './useSchool';

const school = useSchool();

async function backUp(): Promise<string> {
  const file = join(scratchFolder(), 'backup.zip');
  await createBackup(school.server.context.db.$client, school.server.dataDir, file);
  return file;
}

async function restoreInPlace(file: string, meanwhile = () => {}) {
  await school.server.stop();
  meanwhile();
  await restoreBackup(school.server.context.settings, file, true);
  await school.server.start();
}

const again = ({ user }: Client, server = school.server) =>
  server.signIn(user.role, { email: user.email });

const addNote = (speciesId: string) =>
  school.reviewer.save('cultural-notes', {
    speciesId,
    nation: 'salish',
    body: 'Made-up text for a test',
    approvedBy: 'A committee',
  });

const emailsOf = async (reviewer: Client) =>
  (await reviewer.listAll('/users')).map(({ email }) => email);

test('what was withdrawn since the backup stays withdrawn when its data is replaced', async () => {
  const { server, reviewer, student } = school;
  const add = (name: string) => reviewer.addSpecies({ commonName: name, scientificName: name });
  const [kept, hidden, guarded, gone] = await Promise.all(['A a', 'B b', 'C c', 'D d'].map(add));
  const [note, keptNote] = [await addNote(kept.id), await addNote(kept.id)];
  const area = await reviewer.addArea();
  const named = await reviewer.save('species', { ...kept, nameSalish: 'Made-up name' });
  const addClip = async () => expectOk(await reviewer.upload(makeRecording(), 'tone.wav')).url;
  const sound = { speciesId: kept.id, kind: 'sound', url: await addClip() };
  const clip = await reviewer.save('media-assets', sound);
  const waters = { speciesId: kept.id, kind: 'local', geometry: square(-114.3, 47.3, 0.2) };
  const range = await reviewer.save('ranges', waters);
  const takenDown = await reviewer.approve(await student.addSighting({ speciesId: kept.id }));
  await reviewer.approve(await student.addSighting({ speciesId: guarded.id }));
  const photoUrl = await student.addPhoto();
  const entry = await student.save('journal-entries', { title: 'A secret place', photoUrl });
  const file = await backUp();

  expectOk(await reviewer.remove('cultural-notes', note));
  expectOk(await reviewer.remove('species', gone));
  await reviewer.save('species', { ...named, nameSalish: '' });
  await reviewer.save('cultural-notes', { ...keptNote, body: 'Less of it' });
  await reviewer.save('media-assets', { ...clip, url: await addClip() });
  await reviewer.save('species', { ...hidden, published: false });
  await reviewer.save('species', { ...guarded, sensitiveLocation: true });
  const narrower = square(-114.3, 47.3, 0.1);
  await reviewer.save('ranges', { ...range, geometry: narrower });
  await reviewer.save('areas', { ...area, published: false });
  expectOk(await reviewer.review(takenDown, 'withdraw'));
  expectOk(await student.remove('journal-entries', entry));
  const madeSince = await student.save('journal-entries', { title: 'Made and deleted since' });
  expectOk(await student.remove('journal-entries', madeSince));
  await restoreInPlace(file);

  const back = await again(student);
  const { changed } = expectOk(await back.get('/guide'));
  expect(changed.species.map(({ id }) => id).sort()).toEqual([kept.id, guarded.id].sort());
  expect(changed.species.find(({ id }) => id === kept.id)).toMatchObject({
    densityFile: null,
    nameSalish: '',
  });
  expect(changed['media-assets']).toEqual([]);
  expect(changed['cultural-notes']).toMatchObject([{ id: keptNote.id, body: 'Less of it' }]);
  expect(await back.listAll('/ranges')).toMatchObject([{ geometry: narrower }]);
  expect(changed.areas).toEqual([]);
  expect((await server.nobody.get('/students.json')).body).toMatchObject({
    paused: false,
    items: [{ species: 'C c', place: null, firstName: null }],
  });
  expect(await back.listAll('/journal-entries')).toEqual([]);
  expect((await back.put(`/journal-entries/${madeSince.id}`, madeSince)).status).toBe(410);
  expect(server.mediaFiles()).toEqual([]);
  expect(server.databaseHolds(entry.title)).toBe(false);
  expectRebuildToChangeNothing(server.context);
});

test('reopened and corrected approvals, an undone import and a class handed on stay so', async () => {
  const { server, reviewer, teacher, student, schoolClass } = school;
  const beaver = await reviewer.addSpecies();
  const mink = await reviewer.addSpecies({ commonName: 'Mink', scientificName: 'Neogale vison' });
  const approve = async () => reviewer.approve(await student.addSighting({ speciesId: beaver.id }));
  const [reopened, renamed, offPage, renamedToNew] = await Promise.all([1, 2, 3, 4].map(approve));
  const table = Buffer.from('gbifID,species,lat,lng\n1,Castor canadensis,47.351,-114.311');
  const imported = expectOk(await reviewer.upload(table, 'a.csv', '/imports/occurrences'));
  const file = await backUp();

  const added = await reviewer.addSpecies({ commonName: 'New', scientificName: 'Novus novus' });
  expectOk(await reviewer.review(reopened, 'reopen'));
  expectOk(await reviewer.review(renamed, 'correct', { speciesId: mink.id }));
  expectOk(await reviewer.review(offPage, 'correct', { offPage: true }));
  expectOk(await reviewer.review(renamedToNew, 'correct', { speciesId: added.id }));
  expectOk(await reviewer.delete(`/imports/occurrences/${imported.id}`));
  const heir = await server.signIn('teacher');
  expectOk(await reviewer.post(`/classes/${schoolClass.id}/teacher`, { email: heir.user.email }));
  expectOk(await reviewer.delete(`/users/${teacher.user.id}`));
  await restoreInPlace(file);

  const back = await again(reviewer);
  expect((await server.nobody.get('/students.json')).body.items).toMatchObject([
    { species: 'Mink' },
  ]);
  for (const { id } of [reopened, renamedToNew]) {
    expect((await back.get(`/sightings/${id}`)).body.state).toBe('submitted');
  }
  expect(await back.listAll('/imports/occurrences')).toEqual([]);
  expect(await (await again(heir)).listAll('/classes')).toMatchObject([{ id: schoolClass.id }]);
  expect((await again(student)).user.classId).toBe(schoolClass.id);
});

test("a deleted child stays deleted, and the backup's only reviewer stays demoted, through two restores", async () => {
  const { server, reviewer, teacher, student } = school;
  await student.addSighting({
    note: 'By the deleted child',
    photoUrls: [await student.addPhoto()],
  });
  const successor = await server.signIn('student', { joinCode: school.schoolClass.joinCode });
  confirmTeacher(server.context.db, teacher.user.id);
  const file = await backUp();
  confirmTeacher(server.context.db, teacher.user.id, false);
  expectOk(await reviewer.patch(`/users/${successor.user.id}`, { role: 'reviewer' }));
  expectOk(await successor.delete(`/users/${student.user.id}`));
  expectOk(await successor.patch(`/users/${reviewer.user.id}`, { role: 'teacher' }));

  for (let restores = 0; restores < 2; restores++) {
    await restoreInPlace(file);
    const { email } = reviewer.user;
    expect((await server.signIn('teacher', { email })).user.role).toBe('teacher');
    const heir = await server.signIn('teacher', { email: successor.user.email });
    expect((await again(teacher)).user.confirmed).toBe(false);
    expect((await emailsOf(heir)).sort()).toEqual(
      [email, teacher.user.email, successor.user.email].sort(),
    );
    expect(server.mediaFiles()).toEqual([]);
    expect(server.databaseHolds('By the deleted child')).toBe(false);
  }
});

test('nobody is taken for deleted because the replaced data never had them', async () => {
  const { server, reviewer } = school;
  const older = await backUp();
  const newcomer = await server.signIn('teacher');
  const newer = await backUp();
  await restoreInPlace(older);
  await restoreInPlace(newer);
  const back = await again(reviewer);
  expect(await emailsOf(back)).toContain(newcomer.user.email);
  expect((await back.get('/student-page')).body).toEqual({ paused: true, guidePaused: true });

  const env = { DATA_DIR: scratchFolder() };
  await (await startServer({ env })).close();
  expect(await restoreBackup(readSettings(env), newer, true)).toMatchObject({
    reapplied: 0,
    isPaused: true,
  });
});

test('when the replaced data cannot be read, notes, recordings and maps wait for a reviewer', async () => {
  const { server, reviewer, student } = school;
  const rangePolygon = square(-115, 47, 1);
  const { id: speciesId } = await reviewer.addSpecies({ rangePolygon });
  const note = await addNote(speciesId);
  const area = await reviewer.addArea();
  const { url } = expectOk(await reviewer.upload(makeRecording(), 'tone.wav'));
  await reviewer.save('media-assets', { speciesId, kind: 'sound', url });
  await reviewer.save('media-assets', { speciesId, kind: 'photo', url: await reviewer.addPhoto() });
  await reviewer.save('ranges', { speciesId, kind: 'local', geometry: rangePolygon });
  await reviewer.save('map-layers', { name: 'Edge', kind: 'boundary', geometry: rangePolygon });
  await reviewer.approve(await student.addSighting({ speciesId }));
  const whole = expectOk(await student.get('/guide')).changed;
  const [{ rangeFile, densityFile }] = whole.species;
  const shapeUrls = [
    rangeFile,
    densityFile,
    whole['map-layers'][0].shapeFile,
    whole.ranges[0].shapeFile,
  ].map(({ url }) => url);
  const waiting = [url, `/cultural-notes/${note.id}`, ...shapeUrls];

  await restoreInPlace(await backUp(), () =>
    writeFileSync(join(server.dataDir, DATABASE_FILE), 'damaged'.repeat(1000)),
  );
  const [child, staff] = [await again(student), await again(reviewer)];
  const held = expectOk(await child.get('/guide'));
  expect(held.changed).toMatchObject({
    species: [{ rangeFile: null, densityFile: null }],
    areas: [{ id: area.id, speciesSeen: [] }],
    'media-assets': [{ kind: 'photo' }],
    'cultural-notes': [],
    'map-layers': [],
    ranges: [],
  });
  for (const path of waiting) {
    expect([path, (await child.get(path)).status]).toEqual([path, 404]);
    expectOk(await staff.get(path));
  }
  expect(await child.listAll('/cultural-notes')).toEqual([]);
  expect(await child.listAll('/species')).toMatchObject([{ rangePolygon: null }]);
  expect((await child.get(`/species/${speciesId}`)).body.rangePolygon).toBeNull();
  expect((await staff.get('/student-page')).body).toEqual({ paused: true, guidePaused: true });

  expectOk(await staff.put('/student-page', { paused: false }));
  expect(expectOk(await child.get(`/guide?after=${held.version}`)).changed).toEqual(whole);
  for (const path of waiting) expectOk(await child.get(path));
});

test('a restore killed at any rename leaves all of the old data or all of the new', async () => {
  const { server, student } = school;
  await student.addSighting({ note: 'before', photoUrls: [await student.addPhoto()] });
  const file = await backUp();
  await student.addSighting({ note: 'since', photoUrls: [await student.addPhoto()] });
  await server.stop();
  const original = scratchFolder();
  cpSync(server.dataDir, original, { recursive: true });
  await server.start();

  const outcomes: string[] = [];
  for (let wasKilled = true; wasKilled;) {
    const env = { DATA_DIR: scratchFolder() };
    cpSync(original, env.DATA_DIR, { recursive: true });
    const killer = killedAtRename(outcomes.length + 1);
    const { output } = await fieldGuide(['restore', file, '--replace'], { ...env, ...killer });
    wasKilled = !output.includes('Restored');

    const next = await startServer({ env });
    const child = await again(student, next);
    const sightings = await child.listAll('/sightings');
    for (const { photoUrls } of sightings) expectOk(await child.get(photoUrls[0]));
    await next.close();
    const names = readdirSync(env.DATA_DIR);
    expect(names.filter((name) => /^\.|^unfinished/.test(name))).toEqual([]);
    const replaced = names.find((name) => name.startsWith('replaced-'));
    if (replaced) {
      expect(readdirSync(join(env.DATA_DIR, replaced, 'media'))).toHaveLength(2);
      expect(existsSync(join(env.DATA_DIR, replaced, DATABASE_FILE))).toBe(true);
    }
    outcomes.push(`${sightings.length} ${replaced ? 'replaced' : 'kept'}`);
  }
  expect(outcomes.length).toBeGreaterThan(5);
  expect(outcomes).toEqual(['2 kept', ...outcomes.slice(1).fill('1 replaced')]);
}, 120_000);

test('a folder that has media and no database is not started empty', async () => {
  await school.student.addPhoto();
  const DATA_DIR = scratchFolder();
  cpSync(school.server.context.mediaDir, join(DATA_DIR, 'media'), { recursive: true });
  await expect(startServer({ env: { DATA_DIR } })).rejects.toThrow(/has lost its field-guide/);
});
