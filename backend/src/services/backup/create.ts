import { constants, createWriteStream, existsSync } from 'node:fs';
import { copyFile, link, mkdir, readdir, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import Database from 'better-sqlite3';
import { ZipFile } from 'yazl';

import { DATABASE_FILE, MEDIA_FOLDER } from '../../installation';
import { hasRoom } from '../diskSpace';
import { databaseBytes, filesNamedBy, hashOfFile, MANIFEST_FILE, type Manifest } from './contents';
import { noteUnfinished, withWorkFolder } from './workFolders';

const ALL_PAGES = 0x7fffffff;
const TRIES = 3;
/** A folder of our own, so that a sweep there can meet nobody else's files. */
const WORK_BESIDE = '.field-guide-work';

/** Keeps a file's bytes, even if the server deletes it while the backup runs. */
type Keep = (from: string, to: string) => Promise<void>;

const copyOnce: Keep = (from, to) => copyFile(from, to, constants.COPYFILE_EXCL);

async function keepFiles(names: string[], from: string, to: string, keep: Keep): Promise<void> {
  for (const name of names) {
    await keep(join(from, name), join(to, name)).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST' && error.code !== 'ENOENT') throw error;
    });
  }
}

/** Copies the database as it is at one instant, and keeps every file that the copy names. */
async function snapshot(client: Database.Database, mediaDir: string, stage: string, keep: Keep) {
  const kept = join(stage, MEDIA_FOLDER);
  await mkdir(kept, { recursive: true });
  await keepFiles(await readdir(mediaDir), mediaDir, kept, keep);
  // In one step, since a copy made in several starts over at each write by the server.
  await client.backup(join(stage, DATABASE_FILE), { progress: () => ALL_PAGES });

  const copy = new Database(join(stage, DATABASE_FILE));
  const names = filesNamedBy(copy).map(({ name }) => name);
  copy.close();
  await keepFiles(names, mediaDir, kept, keep);
  return { names, missing: names.filter((name) => !existsSync(join(kept, name))) };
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
  const mediaDir = join(dataDir, MEDIA_FOLDER);
  // Links cost nothing, but reach no other disk. A full data disk has the work done beside the zip.
  const isRoomy = hasRoom(dataDir, 'records', databaseBytes(client));
  const [parent, keep] = isRoomy ? [dataDir, link] : [join(dirname(file), WORK_BESIDE), copyOnce];
  await mkdir(parent, { recursive: true, mode: 0o700 });
  return withWorkFolder(parent, 'backup', async (stage) => {
    let found = await snapshot(client, mediaDir, stage, keep);
    // A file can be uploaded and deleted between the two passes. One that stays missing is lost.
    for (let tries = 1; tries < TRIES && found.missing.length > 0; tries++) {
      found = await snapshot(client, mediaDir, stage, keep);
    }
    const { names, missing } = found;
    const present = names.filter((name) => !missing.includes(name));
    const databaseSha256 = await hashOfFile(join(stage, DATABASE_FILE));
    const createdAt = new Date().toISOString();
    const partial = noteUnfinished(stage, file);
    await writeZip(stage, present, { format: 1, createdAt, databaseSha256, missing }, partial);
    await rename(partial, file);
    return { files: present.length, missing };
  });
}
