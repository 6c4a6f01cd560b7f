import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { join } from 'node:path';

import { CONTENT_KINDS } from '@field-guide/core';
import { describe, expect, onTestFinished, test } from 'vitest';

import { VERSION } from '../../src/installation';
import { fieldGuide, scratchFolder } from '../command';
import { Client, expectOk } from '../harness';
import { sendFiles } from '../imports/files';
import { signInAgain } from './afterRestore';
import { answerTo, expectReleasedAnswers } from './compare';
import { RELEASES } from './fixtures';

const WENT_WELL = { code: 0, errors: '' };

test('the present version has its fixtures', () => {
  expect(RELEASES.at(-1)!.version).toBe(VERSION);
});

describe.each(RELEASES)('release $version', (release) => {
  const reviewer = release.first('reviewer');

  async function open(DATA_DIR: string) {
    const server = await release.startOnItsDay({ DATA_DIR });
    onTestFinished(() => server.close());
    return server;
  }

  function unzipped(name: string) {
    const folder = scratchFolder();
    release.unzip(name, folder);
    return folder;
  }

  /** A folder's zip is only how the repository keeps it. */
  const asWritten = (name: string) =>
    ['automatic-backup.zip', 'guide-folder.zip'].includes(name)
      ? unzipped(name)
      : release.pathOf(name);

  test('its data folder, left by a kill, gives the released answers at every start', async () => {
    const folder = unzipped('data-folder.zip');
    expect(statSync(join(folder, 'field-guide.sqlite-wal')).size).toBeGreaterThan(0);
    const server = await open(folder);
    async function expectAllAnswers() {
      for (const person of release.people) {
        await expectReleasedAnswers(release, person, new Client(server, person.token));
      }
    }
    await expectAllAnswers();
    await server.restart();
    await expectAllAnswers();
  });

  test('what was deleted under it stays deleted', async () => {
    const { token, answers } = release.first('student');
    const student = new Client(await open(unzipped('data-folder.zip')), token);
    const { record } = answers['/sync'].items.find(
      ({ kind, record }) => kind === 'journal-entries' && record.deleted,
    );
    const edited = { title: 'Back again', edits: [...record.edits, randomUUID()] };
    expect((await student.put(`/journal-entries/${record.id}`, edited)).status).toBe(410);
  });

  const holder = release.people.find(({ cardCode }) => cardCode);
  if (holder) {
    test('a card that it printed still signs its holder in', async () => {
      const { nobody } = await open(unzipped('data-folder.zip'));
      const { user } = expectOk(await nobody.post('/auth/card', { code: holder.cardCode }));
      expect(user).toMatchObject(holder.answers['/sync'].user);
    });
  }

  if (release.remembered) {
    const { merge, withdrawnNameOf } = release.remembered;

    test('a report of a species that it merged goes to the kept one', async () => {
      const server = await open(unzipped('data-folder.zip'));
      const student = new Client(server, release.first('student').token);
      const observedAt = release.writtenAt;
      const { speciesId } = await student.addSighting({ speciesId: merge.goneId, observedAt });
      expect(speciesId).toBe(merge.keptId);
    });

    test('a sheet cannot put back a name that was withdrawn under it', async () => {
      const client = new Client(await open(unzipped('data-folder.zip')), reviewer.token);
      const sheet = `scientificName,nameSalish\n${withdrawnNameOf},Zzqq withdrawn`;
      const upload = await sendFiles(client, { 'species.csv': sheet });
      const plan = expectOk(await client.post(`${upload}/plan`, { publish: false }));
      expect(plan).toMatchObject({ undoings: [{ undoes: ['nameSalish'] }] });
    });
  }

  test.each(release.backups)('its %s is restored, and gives the released answers', async (name) => {
    const DATA_DIR = join(scratchFolder(), 'data');
    expect(await fieldGuide(['restore', asWritten(name)], { DATA_DIR })).toMatchObject(WENT_WELL);
    for (const { person, client } of await signInAgain(release, await open(DATA_DIR))) {
      await expectReleasedAnswers(release, person, client);
    }
  });

  test.each(release.guides)('its %s is imported whole', async (name) => {
    const DATA_DIR = scratchFolder();
    expect(await fieldGuide(['import', asWritten(name)], { DATA_DIR })).toMatchObject(WENT_WELL);
    const client = await (await open(DATA_DIR)).signIn('reviewer');

    for (const path of CONTENT_KINDS.map((kind) => `/${kind}`)) {
      const today = await client.listAll(path);
      const items = reviewer.answers[path]?.items ?? [];
      expect(today, path).toHaveLength(items.length);
      // A folder holds no history, and each server names its own files.
      for (const { edits, createdAt, updatedAt, url, ...fields } of items) {
        const found = today.find(({ id }) => id === fields.id);
        expect(found, path).toMatchObject(fields);
        if (url) expect(await answerTo(client, found.url)).toBe(reviewer.answers[url]);
      }
    }
  });
});
