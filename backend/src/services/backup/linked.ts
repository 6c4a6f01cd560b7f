import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, linkSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createBrotliCompress, createBrotliDecompress } from 'node:zlib';

import type Database from 'better-sqlite3';

import { DATABASE_FILE, MEDIA_FOLDER } from '../../installation';
import { CHUNK_BYTES, MANIFEST_FILE, type Manifest } from './contents';
import { snapshot } from './create';
import { withWorkFolder } from './workFolders';

// A backup as a folder, whose media are hard links. They cost no room, and they keep their bytes
// since the server only ever replaces or removes a media file, and never writes into one.

const PACKED_DATABASE = `${DATABASE_FILE}.br`;
/** Brotli at its fastest packs a database as small as gzip at its fastest, in a third of the time. */
const PACKING = { chunkSize: CHUNK_BYTES, params: { [constants.BROTLI_PARAM_QUALITY]: 0 } };

const reading = (file: string) => createReadStream(file, { highWaterMark: CHUNK_BYTES });
const writing = (file: string) => createWriteStream(file, { mode: 0o600, flush: true });

async function flushFolder(folder: string): Promise<void> {
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Gives the hash of the unpacked bytes, from the same reading. */
async function packFile(from: string, to: string): Promise<string> {
  const hash = createHash('sha256');
  const source = reading(from).on('data', (chunk) => hash.update(chunk));
  await pipeline(source, createBrotliCompress(PACKING), writing(to));
  return hash.digest('hex');
}

/** `folder` is on the data's disk, and appears only once it is whole and wanted. */
export function createLinkedBackup(
  client: Database.Database,
  dataDir: string,
  folder: string,
  isWanted: Promise<boolean>,
) {
  return withWorkFolder(dataDir, 'backup', async (work) => {
    const stage = join(work, 'backup');
    const { facts } = await snapshot(client, dataDir, stage, linkSync);
    const database = join(stage, DATABASE_FILE);
    const databaseSha256 = await packFile(database, join(stage, PACKED_DATABASE));
    const manifest: Manifest = { ...facts, databaseSha256 };
    await rm(database);
    await writeFile(join(stage, MANIFEST_FILE), JSON.stringify(manifest), { flush: true });
    await flushFolder(join(stage, MEDIA_FOLDER));
    await flushFolder(stage);
    if (!(await isWanted)) return;
    await mkdir(dirname(folder), { recursive: true });
    await rename(stage, folder);
    await flushFolder(dirname(folder));
  });
}

/** Copies, since the folder may be on another disk by now. */
export async function unpackLinkedBackup(folder: string, stage: string): Promise<void> {
  if (!(await readdir(folder)).includes(MANIFEST_FILE)) throw new Error('it is not a backup');
  const media = (await readdir(join(folder, MEDIA_FOLDER))).map((name) => join(MEDIA_FOLDER, name));
  for (const name of [MANIFEST_FILE, ...media]) {
    await pipeline(reading(join(folder, name)), writing(join(stage, name)));
  }
  const database = writing(join(stage, DATABASE_FILE));
  await pipeline(reading(join(folder, PACKED_DATABASE)), createBrotliDecompress(), database);
}
