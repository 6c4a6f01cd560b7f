import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { Refusal } from '@field-guide/core';
import { IMPORT_LIMITS } from '@field-guide/core/imports';

import { metered, reportProgress, stopIfCancelled } from '../../workers/job';
import { tooLarge, unreadable } from './files/refusals';
import { diskFile, type DiskFile } from './files/sourceFile';

const EXPIRY_MS = 60 * 60_000;

interface Upload {
  files: Map<string, DiskFile>;
  expiry?: NodeJS.Timeout;
}

/** Files that wait on disk, for an hour, while a reviewer looks at what they hold. */
export class Incoming {
  private readonly uploads = new Map<string, Upload>();

  constructor(private readonly folder: string) {}

  async clear(): Promise<void> {
    for (const { expiry } of this.uploads.values()) clearTimeout(expiry);
    this.uploads.clear();
    await rm(this.folder, { recursive: true, force: true });
  }

  /** Writes a stream to disk. `truncated` is how the multipart parser says it was too long. */
  async save(
    name: string,
    stream: Readable & { truncated: boolean },
    limitBytes: number,
    total: number,
  ) {
    await mkdir(this.folder, { recursive: true });
    const path = join(this.folder, randomUUID());
    try {
      await pipeline(stream, metered('sending', total), createWriteStream(path));
      stopIfCancelled();
      reportProgress({ step: 'reading', done: 0, total: 0 });
      if (stream.truncated) throw tooLarge(name, limitBytes);
      return await diskFile(path, name);
    } catch (error) {
      await rm(path, { force: true });
      const isDisk = error instanceof Refusal || (error as NodeJS.ErrnoException).syscall;
      throw isDisk ? error : unreadable(`${name} did not arrive whole. Send it again.`);
    }
  }

  async add(key: string, file: DiskFile): Promise<DiskFile[]> {
    const upload: Upload = this.uploads.get(key) ?? { files: new Map() };
    this.uploads.set(key, upload);
    clearTimeout(upload.expiry);
    upload.expiry = setTimeout(() => void this.discard(key), EXPIRY_MS).unref();
    const replaced = upload.files.get(file.name);
    upload.files.set(file.name, file);
    if (replaced) await rm(replaced.path, { force: true });

    const files = this.filesOf(key);
    if (files.reduce((sum, { bytes }) => sum + bytes, 0) > IMPORT_LIMITS.guideBytes) {
      await this.discard(key);
      throw tooLarge('The upload', IMPORT_LIMITS.guideBytes);
    }
    return files;
  }

  filesOf(key: string): DiskFile[] {
    const upload = this.uploads.get(key);
    if (upload) return [...upload.files.values()];
    throw new Refusal(
      404,
      'not_found',
      'Those files are no longer on the server. Choose them again.',
    );
  }

  async discard(key: string): Promise<void> {
    const upload = this.uploads.get(key);
    this.uploads.delete(key);
    clearTimeout(upload?.expiry);
    for (const { path } of upload?.files.values() ?? []) await rm(path, { force: true });
  }
}
