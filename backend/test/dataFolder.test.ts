import { mkdirSync, readdirSync, readFileSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { unzipSync } from 'fflate';
import { afterEach, expect, test, vi } from 'vitest';

import { startServer as runCommand } from '../../e2e/support/server';
import { DATABASE_FILE } from '../src/installation';
import { backUpAutomatically } from '../src/services/backup/automatic';
import { createBackup } from '../src/services/backup/create';
import { withWorkFolder } from '../src/services/backup/workFolders';
import { holdSpareRoom } from '../src/services/diskSpace';
import { fieldGuide, killedAtRename, scratchFolder } from './command';
import { expectOk, makePhoto, sightingFields } from './harness';
import { useSchool } from './useSchool';

vi.mock('node:fs', async (original) => {
  const fs = await original<typeof import('node:fs')>();
  return { ...fs, statfsSync: vi.fn(fs.statfsSync) };
});

const school = useSchool();
const DAY_MS = 86_400_000;

afterEach(() => {
  vi.mocked(statfsSync).mockReset();
  vi.useRealTimers();
});

const leaveMegabytes = (bavail: number) =>
  vi.mocked(statfsSync).mockReturnValue({ bavail, blocks: 100_000, bsize: 1_000_000 } as never);

const hiddenIn = (folder: string) => readdirSync(folder).filter((name) => name.startsWith('.'));

test("a killed backup's copies are swept at the next start, and a running one's are not", async () => {
  const { server, student } = school;
  await student.addPhoto();
  const target = scratchFolder();
  const env = { DATA_DIR: server.dataDir, ...killedAtRename(1) };
  await fieldGuide(['backup', join(target, 'backup.zip')], env);
  expect([hiddenIn(server.dataDir).length, readdirSync(target).length]).toEqual([1, 1]);
  await server.restart();
  expect([hiddenIn(server.dataDir), readdirSync(target)]).toEqual([[], []]);

  await withWorkFolder(server.dataDir, 'backup', async () => {
    await server.restart();
    expect(hiddenIn(server.dataDir)).toHaveLength(1);
  });
});

test('automatic backups expire after 30 days', async () => {
  const { server } = school;
  await backUpAutomatically(server.context.db.$client, server.dataDir, 'import');
  const folder = join(server.dataDir, 'backups');
  writeFileSync(join(folder, 'mine.zip'), '');
  async function leftAfter(days: number) {
    server.advance(days * DAY_MS);
    await server.restart();
    // A stop waits for the tidying that the start began.
    await server.restart();
    return readdirSync(folder);
  }
  expect(await leftAfter(29)).toHaveLength(2);
  expect(await leftAfter(2)).toEqual(['mine.zip']);
});

test('deleted text leaves the write-ahead log within a minute', async () => {
  const { server, student } = school;
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  await server.restart();
  const entry = await student.save('journal-entries', { title: 'A secret place' });
  expectOk(await student.remove('journal-entries', entry));
  const logHoldsIt = () =>
    readFileSync(join(server.dataDir, `${DATABASE_FILE}-wal`)).includes(entry.title);
  expect(logHoldsIt()).toBe(true);
  vi.advanceTimersByTime(60_000);
  expect([logHoldsIt(), server.databaseHolds(entry.title)]).toEqual([false, false]);
});

test('as the disk fills, uploads stop, then new records, and never take-downs, deletes or backups', async () => {
  const { server, reviewer, student } = school;
  const photoUrl = await student.addPhoto();
  const shown = await reviewer.approve(await student.addSighting({ photoUrls: [photoUrl] }));
  holdSpareRoom(server.dataDir);
  expectOk(await server.nobody.get('/health'));
  const full = { status: 507, body: { code: 'disk_full' } };

  leaveMegabytes(500);
  expect(await server.nobody.get('/health')).toMatchObject(full);
  leaveMegabytes(400);
  expect(await student.upload(await makePhoto())).toMatchObject(full);
  expect(await reviewer.upload(Buffer.from('a,b'), 'a.csv', '/imports/occurrences')).toMatchObject(
    full,
  );
  expectOk(await server.nobody.get('/health?disk=ignore'));
  const unwanted = await student.addSighting();
  expect(readdirSync(server.dataDir)).toContain('spare-room');

  leaveMegabytes(0);
  expect(await student.trySave('sightings', sightingFields())).toMatchObject(full);
  expect(readdirSync(server.dataDir)).not.toContain('spare-room');
  expectOk(await (await server.signIn('reviewer')).review(shown, 'withdraw'));
  expectOk(await student.remove('sightings', unwanted));
  expect((await server.nobody.get('/students.json')).body.items).toEqual([]);

  const file = join(scratchFolder(), 'backup.zip');
  const backup = createBackup(server.context.db.$client, server.dataDir, file);
  expect(hiddenIn(server.dataDir)).toEqual([]);
  await backup;
  expect(readdirSync(join(file, '../.field-guide-work'))).toEqual(['work.lock']);
  expect(Object.keys(unzipSync(readFileSync(file)))).toContain(photoUrl.slice(1));
});

test('a second server on one folder stops with one line and touches nothing, until the first is killed', async () => {
  const env = { DATA_DIR: scratchFolder() };
  const first = await runCommand('serve', env);
  try {
    mkdirSync(join(env.DATA_DIR, 'incoming'));
    writeFileSync(join(env.DATA_DIR, 'incoming', 'waiting'), '');
    const PORT = new URL(first.url).port;
    expect(await fieldGuide(['serve'], { ...env, PORT })).toEqual({
      code: 1,
      output: '',
      errors: expect.stringMatching(/^A server or a restore is already running on [^\n]+\n$/),
    });
    expect(readdirSync(join(env.DATA_DIR, 'incoming'))).toEqual(['waiting']);
    for (const command of [
      ['add-reviewer', 'new@example.org'],
      ['backup', join(scratchFolder(), 'backup.zip')],
    ]) {
      expect(await fieldGuide(command, env)).toMatchObject({ code: 0, errors: '' });
    }
  } finally {
    await first.stop('SIGKILL');
  }
  expect(await (await runCommand('serve', env)).stop()).toBe(0);
});
