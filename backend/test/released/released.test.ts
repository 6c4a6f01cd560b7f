import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { fieldGuide, scratchFolder } from '../command';
import { Client, expectOk } from '../harness';
import { readAnswer } from './answers';
import { fixturePath, released, startOnReleaseDay, unzipFixture } from './fixtures';

// toMatchObject lets an answer gain fields, and holds every released value and each list's length.

const CONTENT_LISTS = [
  '/species',
  '/areas',
  '/media-assets',
  '/cultural-notes',
  '/activities',
  '/map-layers',
];
const reviewer = released.people.find(({ role }) => role === 'reviewer')!;

async function open(DATA_DIR: string) {
  const server = await startOnReleaseDay({ DATA_DIR });
  onTestFinished(() => server.close());
  return server;
}

const answerTo = (client: Client, path: string) =>
  readAnswer(async (url) => {
    const answer = await client.get(url);
    expect(answer.status, url).toBe(200);
    return { type: answer.headers['content-type'], bytes: answer.bytes };
  }, path);

/** A square may have gained its months, as a fifth item. */
function withReleasedCells(entry) {
  if (!entry.densityFile) return entry;
  return {
    ...entry,
    densityFile: { cells: entry.densityFile.cells.map((cell) => cell.slice(0, 4)) },
  };
}

/** The guide's lists have no order of their own. */
function inIdOrder(guide) {
  const lists = Object.entries<any[]>(guide.changed).map(([kind, items]) => [
    kind,
    items.map(withReleasedCells).toSorted((a, b) => a.id.localeCompare(b.id)),
  ]);
  return { ...guide, changed: Object.fromEntries(lists) };
}

/** A record that an upgrade rewrites moves to the end of a sync. */
function inRecordOrder(sync) {
  return { ...sync, items: sync.items.toSorted((a, b) => a.record.id.localeCompare(b.record.id)) };
}

const ORDERS = { '/guide': inIdOrder, '/sync': inRecordOrder };

/** The changes to exports that the changelog announces. */
function asExportedToday(path: string, then) {
  if (path === '/exports/sightings?precision=exact') {
    return then.map(({ occurrenceID, habitat, ...row }) => ({
      ...row,
      occurrenceRemarks: expect.stringContaining(habitat.replace(/^'/, '')),
      recordNumber: occurrenceID.replace('urn:uuid:', ''),
    }));
  }
  if (path !== '/exports/sightings?format=geojson') return then;
  const widened = ({ coordinateUncertaintyInMeters: metres, ...others }) => ({
    ...others,
    coordinateUncertaintyInMeters: metres + 787,
  });
  const features = then.features.map((each) => ({ ...each, properties: widened(each.properties) }));
  return { ...then, features };
}

async function expectReleasedAnswers(client: Client, { email, answers }) {
  for (const [path, then] of Object.entries(answers)) {
    const comparable = ORDERS[path] ?? ((answer) => answer);
    const today = await answerTo(client, path);
    expect
      .soft({ answer: comparable(today) }, `${path} for ${email}`)
      .toMatchObject({ answer: comparable(asExportedToday(path, then)) });
  }
}

test('a data folder of schema 1, left by a kill, gives its released answers at every start', async () => {
  const folder = scratchFolder();
  unzipFixture('data-folder.zip', folder);
  expect(statSync(join(folder, 'field-guide.sqlite-wal')).size).toBeGreaterThan(0);
  const server = await open(folder);
  async function expectAllAnswers() {
    for (const person of released.people) {
      await expectReleasedAnswers(new Client(server, person.token), person);
    }
  }
  await expectAllAnswers();
  await server.restart();
  await expectAllAnswers();
});

test('what was deleted under schema 1 stays deleted', async () => {
  const folder = scratchFolder();
  unzipFixture('data-folder.zip', folder);
  const { token, answers } = released.people.find(({ role }) => role === 'student')!;
  const student = new Client(await open(folder), token);
  const { record } = answers['/sync'].items.find(
    ({ kind, record }) => kind === 'journal-entries' && record.deleted,
  );
  const edited = { title: 'Back again', edits: [...record.edits, randomUUID()] };
  expect((await student.put(`/journal-entries/${record.id}`, edited)).status).toBe(410);
});

test('a backup of schema 1 is restored, and gives its released answers', async () => {
  const DATA_DIR = join(scratchFolder(), 'data');
  expect(await fieldGuide(['restore', fixturePath('backup.zip')], { DATA_DIR })).toMatchObject({
    code: 0,
    errors: '',
  });
  const server = await open(DATA_DIR);
  const signIn = ({ role, email }) => server.signIn(role, { email });
  expectOk(await (await signIn(reviewer)).put('/student-page', { paused: false }));
  for (const person of released.people) await expectReleasedAnswers(await signIn(person), person);
});

test('a guide folder that the first release exported is imported whole', async () => {
  const [folder, DATA_DIR] = [scratchFolder(), scratchFolder()];
  unzipFixture('guide-folder.zip', folder);
  expect(await fieldGuide(['import', folder], { DATA_DIR })).toMatchObject({ code: 0, errors: '' });
  const client = await (await open(DATA_DIR)).signIn('reviewer');

  for (const path of CONTENT_LISTS) {
    const today = await client.listAll(path);
    const { items } = reviewer.answers[path];
    expect(today, path).toHaveLength(items.length);
    // A folder holds no history, and each server names its own files.
    for (const { edits, createdAt, updatedAt, url, ...fields } of items) {
      const found = today.find(({ id }) => id === fields.id);
      expect(found, path).toMatchObject(fields);
      if (url) expect(await answerTo(client, found.url)).toBe(reviewer.answers[url]);
    }
  }
});
