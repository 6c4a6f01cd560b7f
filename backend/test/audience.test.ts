import { join } from 'node:path';

import { playableUrlOf } from '@field-guide/core';
import { beforeEach, expect, test, vi } from 'vitest';

import { printChanges } from '../src/cli/printPlan';
import { createBackup } from '../src/services/backup/create';
import { restoreBackup } from '../src/startup/restore';
import { addClip, addNote, addOneOfEach, labelsOf } from './audiences';
import { scratchFolder } from './command';
import { expectRebuildToChangeNothing } from './derived';
import { expectOk, makeRecording, type Client } from './harness';
import { sendFiles } from './imports/files';
import { confirm } from './quotas';
import { useSchool } from './useSchool';

const school = useSchool();
/** In Denver it is still January. */
beforeEach(() => school.server.setTime('2027-02-01T06:00:00Z'));
const HOUR_MS = 3_600_000;
const RESTRICTED = '/guide?restricted=true';

type Items = Awaited<ReturnType<typeof addOneOfEach>>;

/** Every way to the notes, the recordings and their files gives just these. */
async function expectToHave(client: Client, { notes, clips }: Items, labels: string[]) {
  const shared = expectOk(await client.get('/guide')).changed;
  const own = expectOk(await client.get(RESTRICTED)).changed;
  for (const [kind, items] of Object.entries({ 'cultural-notes': notes, 'media-assets': clips })) {
    expect(labelsOf(shared[kind])).toEqual(['everyone']);
    expect(labelsOf([...shared[kind], ...own[kind]])).toEqual(labels);
    expect(labelsOf(await client.listAll(`/${kind}`))).toEqual(labels);
    for (const [label, { id, url }] of Object.entries(items)) {
      for (const path of [`/${kind}/${id}`, ...(url ? [url, playableUrlOf(url)] : [])]) {
        const { status } = await client.get(path);
        expect(status, `${label} at ${path}`).toBe(labels.includes(label) ? 200 : 404);
      }
    }
  }
}

async function importFiles(files: Record<string, string | Uint8Array>, options = {}) {
  const upload = await sendFiles(school.reviewer, files);
  return expectOk(await school.reviewer.post(`${upload}/apply`, options));
}

const read = async (kind: string, { id }: any, reviewer = school.reviewer) =>
  expectOk(await reviewer.get(`/${kind}/${id}`));

test('each person gets their own part on every path, as their standing and the month change', async () => {
  const { server, reviewer, teacher, student, schoolClass } = school;
  const items = await addOneOfEach(reviewer);
  const open = ['everyone', 'january'];
  await expectToHave(reviewer, items, ['confirmed', 'draft', ...open]);
  await expectToHave(teacher, items, open);

  let version = '';
  async function expectNewPart(labels: string[]) {
    const update = expectOk(await student.get(`${RESTRICTED}&after=${version}`));
    version = update.version;
    expect((await student.get(`${RESTRICTED}&after=${version}`)).status).toBe(304);
    const { restrictedVersion } = expectOk(await student.get('/sync'));
    expect(restrictedVersion).toBe(labels.length > 1 ? version : undefined);
    await expectToHave(student, items, labels);
  }
  await expectNewPart(open);
  await confirm(reviewer, teacher);
  await expectNewPart(['confirmed', ...open]);
  await expectToHave(teacher, items, ['confirmed', ...open]);
  const otherClass = await (await server.signIn('teacher')).addClass();
  expectOk(await student.post('/me/class', { joinCode: otherClass.joinCode }));
  await expectNewPart(open);
  expectOk(await student.post('/me/class', { joinCode: schoolClass.joinCode }));
  await expectNewPart(['confirmed', ...open]);
  await confirm(reviewer, teacher, false);
  await expectNewPart(open);
  await confirm(reviewer, teacher);
  server.advance(2 * HOUR_MS);
  await expectNewPart(['confirmed', 'everyone']);
  expectOk(await teacher.delete(`/classes/${schoolClass.id}/roster/${student.user.id}`));
  await expectNewPart(['everyone']);

  // Having uploaded the files gives a former reviewer no way to them.
  const successor = await server.signIn('reviewer');
  expectOk(await successor.patch(`/users/${reviewer.user.id}`, { role: 'teacher' }));
  await expectToHave(await server.signIn('teacher', { email: reviewer.user.email }), items, [
    'everyone',
  ]);
});

test('an app that knows neither field loses what becomes restricted, and widens nothing by a save', async () => {
  const { reviewer, student } = school;
  const { notes, clips } = await addOneOfEach(reviewer);
  const { version } = expectOk(await student.get('/guide'));
  await reviewer.save('cultural-notes', { ...notes.everyone, months: [1, 2] });
  expect(expectOk(await student.get(`/guide?after=${version}`))).toMatchObject({
    removed: [notes.everyone.id],
    changed: { 'cultural-notes': [] },
  });

  const unsaid = { audience: undefined, months: undefined };
  const note = await reviewer.save('cultural-notes', { ...notes.january, ...unsaid });
  const clip = await reviewer.save('media-assets', { ...clips.draft, ...unsaid });
  const added = await addNote(reviewer, note.speciesId, 'new');
  expect([note, clip, added]).toMatchObject([
    { months: [1] },
    { audience: 'draft' },
    { audience: 'everyone', months: [] },
  ]);
  const asSound = await reviewer.trySave('media-assets', { ...clip, ...unsaid, kind: 'sound' });
  expect(asSound.body.message).toBe(
    'A sound is for everyone, all year. Only a name has an audience or months.',
  );
});

test('a translation stays English when the Salish clip before it is held back', async () => {
  const { reviewer, student, server } = school;
  const place = { areaId: (await reviewer.addArea()).id, kind: 'placeName' };
  await addClip(reviewer, 'translation', { ...place, position: 1 });
  await student.get('/guide');
  await addClip(reviewer, 'name', { ...place, position: 0, audience: 'draft' });
  expect(expectOk(await student.get('/guide')).changed['media-assets']).toMatchObject([
    { caption: 'translation', language: 'english' },
  ]);
  expectRebuildToChangeNothing(server.context);
});

test('a list pages past what is held back', async () => {
  const { reviewer, student } = school;
  await reviewer.addSpecies({ commonName: 'Beaver' });
  const rows = Array.from(
    { length: 900 },
    (_, at) => `Beaver,Salish,${at},Test,${at % 3 ? 'draft' : ''}`,
  );
  await importFiles({
    'notes.csv': ['species,nation,note,approvedBy,audience', ...rows].join('\n'),
  });
  const ids = (await student.listAll('/cultural-notes')).map(({ id }) => id);
  expect([ids.length, new Set(ids).size]).toEqual([300, 300]);
});

test('the plan says that new rows and loose recordings with no audience are for everyone', async () => {
  await school.reviewer.addSpecies({ commonName: 'Beaver' });
  const loose = await importFiles({
    'Beaver Salish.wav': makeRecording(),
    'Beaver sound.wav': makeRecording(),
  });
  expect(loose.changes.flatMap(({ sharing }: any) => sharing ?? [])).toEqual([
    { audience: 'everyone', months: [], isAssumed: true },
  ]);
  const rows = ['Beaver,Salish,One,Test,Confirmed,Dec-Feb', 'Beaver,Salish,Two,Test,,'];
  const plan = await importFiles({
    'notes.csv': ['species,nation,note,approvedBy,audience,months', ...rows].join('\n'),
  });
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  printChanges(plan);
  const lines = log.mock.calls.flat();
  log.mockRestore();
  expect(lines).toEqual([
    'add cultural-notes: Beaver',
    '  audience: confirmed, months: 1 | 2 | 12',
    'add cultural-notes: Beaver',
    '  audience: everyone, months: all year',
    'New name recordings and notes that name no audience, and so are for everyone who signs in: 1.',
  ]);
});

test('a sheet widens nothing unless its row is ticked, and an export keeps both fields', async () => {
  const { reviewer } = school;
  const { notes, clips } = await addOneOfEach(reviewer);
  const older = { 'guide.zip': (await reviewer.get('/exports/guide')).bytes };
  expect(await importFiles(older)).toMatchObject({ changes: [], undoings: [], faults: [] });
  const blank = `id,audience,months\n${notes.draft.id},,\n${notes.january.id},,`;
  expect(await importFiles({ 'notes.csv': blank })).toMatchObject({ unchanged: 2 });
  expect(await importFiles({ 'media.csv': `id,credit\n${clips.draft.id},` })).toMatchObject({
    unchanged: 1,
  });

  await reviewer.save('media-assets', { ...clips.confirmed, audience: 'draft' });
  await reviewer.save('cultural-notes', { ...notes.january, months: [12] });
  await reviewer.save('cultural-notes', { ...notes.everyone, months: [12] });
  const { undoings, changes } = await importFiles(older);
  expect(undoings.map(({ undoes }: any) => undoes)).toEqual([['audience'], ['months']]);
  expect(changes).toEqual([]);

  await importFiles(older, { allow: [undoings[0].row] });
  expect((await read('media-assets', clips.confirmed)).audience).toBe('confirmed');
  expect((await read('cultural-notes', notes.january)).months).toEqual([12]);
  const allYear = `id,months\n${notes.january.id},all year`;
  await importFiles({ 'notes.csv': allYear }, { allow: ['notes.csv:2'] });
  expect((await read('cultural-notes', notes.january)).months).toEqual([]);
});

test('a merge and a restore keep the narrower audience and months', async () => {
  const { server, reviewer } = school;
  const { speciesId, notes, clips } = await addOneOfEach(reviewer);
  const sound = await addClip(reviewer, 'sound', { speciesId, kind: 'sound' });
  const kept = await reviewer.addSpecies({ commonName: 'Kept', scientificName: 'Genus kept' });
  const file = join(scratchFolder(), 'backup.zip');
  await createBackup(server.context.db.$client, server.dataDir, file);

  await reviewer.save('cultural-notes', { ...notes.everyone, audience: 'confirmed', months: [3] });
  await reviewer.save('media-assets', { ...clips.everyone, audience: 'draft' });
  await reviewer.save('media-assets', { ...clips.draft, audience: 'everyone' });
  await reviewer.save('media-assets', { ...sound, kind: 'nameSalish', audience: 'draft' });
  expectOk(await reviewer.post(`/species/${speciesId}/merge`, { intoId: kept.id }));
  const narrowed = { speciesId: kept.id, audience: 'confirmed', months: [3] };
  expect(await read('cultural-notes', notes.everyone)).toMatchObject(narrowed);

  await server.stop();
  await restoreBackup(server.context.settings, file, true);
  await server.start();
  const back = await server.signIn('reviewer', { email: reviewer.user.email });
  expect(await read('cultural-notes', notes.everyone, back)).toMatchObject(narrowed);
  expect((await read('media-assets', clips.everyone, back)).audience).toBe('draft');
  expect((await read('media-assets', clips.draft, back)).audience).toBe('draft');
  expect((await back.get(`/media-assets/${sound.id}`)).status).toBe(404);
});
