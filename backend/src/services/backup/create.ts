import { constants, createWriteStream, linkSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setImmediate as letOthersRun } from 'node:timers/promises';

import Database from 'better-sqlite3';
import { ZipFile } from 'yazl';

import { DATABASE_FILE, MEDIA_FOLDER } from '../../installation';
import { hasRoom } from '../diskSpace';
import { databaseBytes, filesNamedBy, hashOfFile, MANIFEST_FILE, type Manifest } from './contents';
import { noteUnfinished, withWorkFolder } from './workFolders';

const ALL_PAGES = 0x7fffffff;
const PAGES_A_STEP = 1000;
const FILES_A_TURN = 200;
const TRIES = 3;
/** A folder of our own, so that a sweep there can meet nobody else's files. */
const WORK_BESIDE = '.field-guide-work';

/** Keeps a file's bytes, even if the server deletes it while the backup runs. */
type Keep = (from: string, to: string) => Promise<void> | void;

const copyOnce: Keep = (from, to) => copyFile(from, to, constants.COPYFILE_EXCL);

/** Adds to `kept` each file that is still there. */
async function keepFiles(names: string[], copied: Set<string>, keep: (name: string) => unknown) {
  for (const [index, name] of names.filter((each) => !copied.has(each)).entries()) {
    if (index % FILES_A_TURN === 0) await letOthersRun();
    try {
      await keep(name);
      copied.add(name);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    }
  }
}

/** In steps, between which requests are served. */
async function copyDatabase(client: Database.Database, file: string): Promise<void> {
  let fewestLeft = Infinity;
  await client.backup(file, {
    progress({ remainingPages }) {
      // Each write by another process starts the copy over, so then only one step is sure to end.
      if (remainingPages >= fewestLeft) return ALL_PAGES;
      fewestLeft = remainingPages;
      return PAGES_A_STEP;
    },
  });
}

function namesIn(database: string): string[] {
  const copy = new Database(database);
  const names = filesNamedBy(copy).map(({ name }) => name);
  copy.close();
  return names;
}

/** Copies the database as it is at one instant, and keeps every file that the copy names. */
export async function snapshot(
  client: Database.Database,
  dataDir: string,
  stage: string,
  keep: Keep,
) {
  const [from, to] = [join(dataDir, MEDIA_FOLDER), join(stage, MEDIA_FOLDER)];
  const database = join(stage, DATABASE_FILE);
  const keepOne = (name: string) => keep(join(from, name), join(to, name));
  const copied = new Set<string>();
  await mkdir(to, { recursive: true, mode: 0o700 });
  let names: string[] = [];
  // A file can be uploaded and deleted between the two passes. One that stays missing is lost.
  for (let tries = 0; tries < TRIES; tries++) {
    await keepFiles(await readdir(from), copied, keepOne);
    await copyDatabase(client, database);
    names = namesIn(database);
    await keepFiles(names, copied, keepOne);
    if (names.every((name) => copied.has(name))) break;
  }
  const named = new Set(names);
  for (const name of copied) if (!named.has(name)) await rm(join(to, name));

  // The caller adds the database's hash, since it may have to read the copy anyway.
  const facts: Omit<Manifest, 'databaseSha256'> = {
    format: 1,
    createdAt: new Date().toISOString(),
    missing: names.filter((name) => !copied.has(name)),
  };
  return { facts, present: names.filter((name) => copied.has(name)) };
}

async function writeZip(stage: string, names: string[], manifest: Manifest, file: string) {
  const zip = new ZipFile();
  zip.on('error', (error) => zip.outputStream.emit('error', error));
  zip.addBuffer(Buffer.from(JSON.stringify(manifest)), MANIFEST_FILE);
  zip.addFile(join(stage, DATABASE_FILE), DATABASE_FILE, { compressionLevel: 1 });
  for (const name of names) {
    zip.addFile(join(stage, MEDIA_FOLDER, name), `${MEDIA_FOLDER}/${name}`, { compress: false });
  }
  zip.end();
  await pipeline(zip.outputStream, createWriteStream(file, { mode: 0o600, flush: true }));
}

/** Writes one zip of the database and the media. It is safe while the server runs. */
export async function createBackup(client: Database.Database, dataDir: string, file: string) {
  // Links cost nothing, but reach no other disk. A full data disk has the work done beside the zip.
  const isRoomy = hasRoom(dataDir, 'records', databaseBytes(client));
  const [parent, keep] = isRoomy
    ? [dataDir, linkSync]
    : [join(dirname(file), WORK_BESIDE), copyOnce];
  await mkdir(parent, { recursive: true, mode: 0o700 });
  return withWorkFolder(parent, 'backup', async (stage) => {
    const { facts, present } = await snapshot(client, dataDir, stage, keep);
    const manifest = { ...facts, databaseSha256: await hashOfFile(join(stage, DATABASE_FILE)) };
    const partial = noteUnfinished(stage, file);
    await writeZip(stage, present, manifest, partial);
    await rename(partial, file);
    return { files: present.length, missing: manifest.missing };
  });
}
