import { IMPORT_LIMITS } from '@field-guide/core/imports';
import yauzl from 'yauzl';

import { parseAs, tooLarge, unreadable } from './refusals';
import { isClutter, readHead, readWhole, type DiskFile, type SourceFile } from './sourceFile';

export async function isZip(file: SourceFile): Promise<boolean> {
  return (await readHead(file)).toString('latin1', 0, 2) === 'PK';
}

function entryFile(zip: yauzl.ZipFile, entry: yauzl.Entry): SourceFile {
  // Without the UTF-8 flag the format says CP437, but macOS and Linux write UTF-8 regardless.
  const spelled = entry.fileNameRaw.toString().replaceAll('\\', '/');
  const name = spelled.includes('\uFFFD') ? entry.fileName : spelled;
  if (entry.isEncrypted()) throw unreadable(`${name} has a password. Zip it again without one.`);
  return {
    name,
    bytes: entry.uncompressedSize,
    open: () => parseAs(name, 'part of a zip', () => zip.openReadStreamPromise(entry)),
  };
}

async function listFiles(zip: yauzl.ZipFile, name: string, limitBytes: number) {
  if (zip.entryCount > IMPORT_LIMITS.guideFiles) {
    throw unreadable(`${name} holds more than ${IMPORT_LIMITS.guideFiles} files.`);
  }
  const files: SourceFile[] = [];
  let bytes = 0;
  for await (const entry of zip.eachEntry()) {
    bytes += entry.uncompressedSize;
    if (bytes > limitBytes) throw tooLarge(`Unzipped, ${name}`, limitBytes);
    if (entry.fileName.endsWith('/') || isClutter(entry.fileName)) continue;
    files.push(entryFile(zip, entry));
  }
  return files;
}

/**
 * Lends a zip's files to `use` without unpacking any to disk. The library refuses names that
 * climb out of the zip, and entries that run past their declared size.
 */
export async function withZip<Result>(
  file: SourceFile | DiskFile,
  limitBytes: number,
  use: (files: SourceFile[]) => Promise<Result>,
): Promise<Result> {
  const zip = await parseAs(file.name, 'a zip', async () =>
    'path' in file
      ? yauzl.openPromise(file.path, { autoClose: false })
      : yauzl.fromBufferPromise(await readWhole(file, limitBytes)),
  );
  try {
    return await use(
      await parseAs(file.name, 'a zip', () => listFiles(zip, file.name, limitBytes)),
    );
  } finally {
    zip.close();
  }
}
