import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { basename } from 'node:path';

import type { FileRef } from '@field-guide/core';
import type Database from 'better-sqlite3';
import * as z from 'zod';

export const MANIFEST_FILE = 'backup.json';
export const CHUNK_BYTES = 1 << 20;

export const manifestSchema = z.object({
  format: z.literal(1),
  createdAt: z.string(),
  databaseSha256: z.string(),
  /** Media files that were already gone from the server's disk. */
  missing: z.array(z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

const copyIn = (json?: string | null) => JSON.parse(json ?? 'null') as FileRef | null;

/** In plain SQL, as it must also read the databases of earlier releases. */
export function filesNamedBy(client: Database.Database): { name: string; sha256: string }[] {
  const rows = client
    .prepare<[], FileRef & { thumbnail: string | null; playable?: string | null }>(
      'select * from media',
    )
    .all();
  return rows
    .flatMap((row) => {
      const playable = copyIn(row.playable);
      // A report's sound is its own playable copy.
      return [row, copyIn(row.thumbnail), playable?.url === row.url ? null : playable];
    })
    .flatMap((file) => (file ? { name: basename(file.url), sha256: file.sha256 } : []));
}

export async function hashOfFile(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path, { highWaterMark: CHUNK_BYTES }))
    hash.update(chunk);
  return hash.digest('hex');
}

export function databaseBytes(client: Database.Database): number {
  const read = (name: string) => client.pragma(name, { simple: true }) as number;
  return read('page_count') * read('page_size');
}
