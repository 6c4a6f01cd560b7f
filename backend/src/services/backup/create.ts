import { createWriteStream, existsSync } from 'node:fs';
import { link, mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import Database from 'better-sqlite3';
import { ZipFile } from 'yazl';

import { DATABASE_FILE, MEDIA_FOLDER } from '../../installation';
import { filesNamedBy, hashOfFile, MANIFEST_FILE, type Manifest } from './contents';

const ALL_PAGES = 0x7fffffff;
const TRIES = 3;

/** A second name keeps a file's bytes even if the server deletes it while the backup runs. */
async function linkFiles(names: string[], from: string, to: string): Promise<void> {
  for (const name of names) {
    await link(join(from, name), join(to, name)).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST' && error.code !== 'ENOENT') throw error;
    });
  }
}

/** Copies the database as it is at one instant, and links every file that the copy names. */
async function snapshot(client: Database.Database, mediaDir: string, stage: string) {
  const linked = join(stage, MEDIA_FOLDER);
  await mkdir(linked, { recursive: true });
  await linkFiles(await readdir(mediaDir), mediaDir, linked);
  // In one step, since a copy made in several starts over at each write by the server.
  await client.backup(join(stage, DATABASE_FILE), { progress: () => ALL_PAGES });

  const copy = new Database(join(stage, DATABASE_FILE));
  const names = filesNamedBy(copy).map(({ name }) => name);
  copy.close();
  await linkFiles(names, mediaDir, linked);
  return { names, missing: names.filter((name) => !existsSync(join(linked, name))) };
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
  const stage = await mkdtemp(join(dataDir, '.backup-'));
  const partial = `${file}.${basename(stage).slice(-6)}.partial`;
  try {
    let found = await snapshot(client, join(dataDir, MEDIA_FOLDER), stage);
    // A file can be uploaded and deleted between the two passes. One that stays missing is lost.
    for (let tries = 1; tries < TRIES && found.missing.length > 0; tries++) {
      found = await snapshot(client, join(dataDir, MEDIA_FOLDER), stage);
    }
    const { names, missing } = found;
    const present = names.filter((name) => !missing.includes(name));
    const databaseSha256 = await hashOfFile(join(stage, DATABASE_FILE));
    const createdAt = new Date().toISOString();
    await writeZip(stage, present, { format: 1, createdAt, databaseSha256, missing }, partial);
    await rename(partial, file);
    return { files: present.length, missing };
  } finally {
    await rm(stage, { recursive: true, force: true });
    await rm(partial, { force: true });
  }
}
