import { createWriteStream } from 'node:fs';
import { mkdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import Database from 'better-sqlite3';
import yauzl from 'yauzl';

import { DATABASE_FILE, MEDIA_FOLDER } from '../../installation';
import { checkSchemaVersion } from '../../models/database';
import { filesNamedBy, hashOfFile, MANIFEST_FILE, manifestSchema } from './contents';
import { unpackLinkedBackup } from './linked';

export async function unpackBackup(file: string, stage: string): Promise<void> {
  await mkdir(join(stage, MEDIA_FOLDER), { mode: 0o700 });
  if ((await stat(file)).isDirectory()) return unpackLinkedBackup(file, stage);
  const zip = await yauzl.openPromise(file);
  for await (const entry of zip.eachEntry()) {
    const { fileName } = entry;
    if (![MANIFEST_FILE, DATABASE_FILE].includes(fileName) && !/^media\/[\w.-]+$/.test(fileName)) {
      throw new Error(`it holds ${fileName}`);
    }
    const target = createWriteStream(join(stage, fileName), { mode: 0o600, flush: true });
    await pipeline(await zip.openReadStreamPromise(entry), target);
  }
}

/** Gives the time at which the backup was made. */
export async function checkBackup(stage: string): Promise<string> {
  const manifest = manifestSchema.safeParse(
    JSON.parse(await readFile(join(stage, MANIFEST_FILE), 'utf8')),
  ).data;
  if (!manifest) throw new Error('it is in a format that this release does not know');
  const database = join(stage, DATABASE_FILE);
  if ((await hashOfFile(database)) !== manifest.databaseSha256)
    throw new Error('its database is damaged');
  checkSchemaVersion(database);

  const client = new Database(database);
  const files = filesNamedBy(client).filter(({ name }) => !manifest.missing.includes(name));
  client.close();
  for (const { name, sha256 } of files) {
    const found = await hashOfFile(join(stage, MEDIA_FOLDER, name)).catch(() => null);
    if (found !== sha256) throw new Error(`the file ${name} is missing or damaged`);
  }
  return manifest.createdAt;
}
