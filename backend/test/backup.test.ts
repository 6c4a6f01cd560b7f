import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { CONTENT_KINDS, RECORD_KINDS } from '@field-guide/core';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';

import { fieldGuide, scratchFolder } from './command';
import { Client, expectOk, startServer } from './harness';
import { zipOf } from './imports/files';
import { useSchool } from './useSchool';

const school = useSchool();

async function backUp(): Promise<string> {
  const file = join(scratchFolder(), 'backup.zip');
  expect(await fieldGuide(['backup', file], { DATA_DIR: school.server.dataDir })).toMatchObject({
    code: 0,
    errors: '',
  });
  return file;
}

async function restoreAndStart(file: string) {
  const env = { DATA_DIR: join(scratchFolder(), 'data') };
  expect(await fieldGuide(['restore', file], env)).toMatchObject({ code: 0, errors: '' });
  return startServer({ env });
}

test('a backup made under write load holds every acknowledged record and photo', async () => {
  const { student, reviewer } = school;
  const acknowledged: any[] = [];
  let isWriting = true;
  const writers = [1, 2, 3].map(async () => {
    while (isWriting) {
      acknowledged.push(await student.addSighting({ photoUrls: [await student.addPhoto()] }));
      await student.remove(
        'sightings',
        await student.addSighting({ photoUrls: [await student.addPhoto()] }),
      );
    }
  });
  await expect.poll(() => acknowledged.length, { timeout: 30_000 }).toBeGreaterThan(20);
  await reviewer.approve(acknowledged.shift());
  const before = [...acknowledged];
  const file = await backUp();
  isWriting = false;
  await Promise.all(writers);
  expect(acknowledged.length).toBeGreaterThan(before.length);

  const restored = await restoreAndStart(file);
  expect((await new Client(restored, student.token).get('/me')).status).toBe(401);
  const there = await restored.signIn('reviewer', { email: reviewer.user.email });
  const found = await there.listAll('/sightings');
  for (const sighting of before)
    expect(found.find(({ id }) => id === sighting.id)).toMatchObject(sighting);
  for (const { photoUrls } of found) expect((await there.get(photoUrls[0])).status).toBe(200);

  expect((await restored.nobody.get('/students.json')).body).toMatchObject({
    paused: true,
    items: [],
  });
  expectOk(await there.put('/student-page', { paused: false }));
  expect((await restored.nobody.get('/students.json')).body.items).toHaveLength(1);
  await restored.close();
});

test('restore replaces data only when told to, never under a running server, and keeps the old data', async () => {
  const { server, student } = school;
  const [file, env] = [await backUp(), { DATA_DIR: server.dataDir }];
  const later = await student.addSighting({ note: 'Made after the backup' });
  expect((await fieldGuide(['restore', file], env)).errors).toMatch(
    /already holds data. Add --replace/,
  );
  expect((await fieldGuide(['restore', file, '--replace'], env)).errors).toMatch(
    /server is running/,
  );
  expectOk(await student.get(`/sightings/${later.id}`));

  await server.stop();
  expect((await fieldGuide(['restore', file, '--replace'], env)).code).toBe(0);
  await server.start();
  const replaced = readdirSync(server.dataDir).find((name) => name.startsWith('replaced-'))!;
  expect(
    readFileSync(join(server.dataDir, replaced, 'field-guide.sqlite')).includes(later.note),
  ).toBe(true);
  expect(server.databaseHolds(later.note)).toBe(false);
});

test('a damaged backup is refused, and nothing is put in place', async () => {
  const url = await school.student.addPhoto();
  const file = await backUp();
  const whole = readFileSync(file);
  const env = { DATA_DIR: scratchFolder() };
  for (const damaged of [
    whole.subarray(0, -200),
    zipOf({ ...unzipSync(whole), [url.slice(1)]: 'other bytes' }),
  ]) {
    writeFileSync(file, damaged);
    expect(await fieldGuide(['restore', file], env)).toMatchObject({
      code: 1,
      errors: expect.stringMatching(/^[^\n]*cannot be restored[^\n]*\n$/),
    });
    expect(existsSync(join(env.DATA_DIR, 'field-guide.sqlite'))).toBe(false);
  }
});

test('data of schema version 1 opens whole', async () => {
  const fixtures = join(import.meta.dirname, 'fixtures');
  const expected = JSON.parse(readFileSync(join(fixtures, 'data-1.json'), 'utf8'));
  const server = await restoreAndStart(join(fixtures, 'data-1.zip'));
  const kinds = new Set();
  for (const { email, role, records } of expected) {
    const client = await server.signIn(role, { email });
    for (const { kind, record } of records) {
      kinds.add(kind);
      expect(expectOk(await client.get(`/${kind}/${record.id}`))).toMatchObject(record);
      for (const url of [record.url, ...(record.photoUrls ?? [])].filter(Boolean))
        expectOk(await client.get(url));
    }
  }
  expect([...RECORD_KINDS, ...CONTENT_KINDS]).toEqual(expect.arrayContaining([...kinds]));
  expect(kinds.size).toBe(13);
  await server.close();
});
