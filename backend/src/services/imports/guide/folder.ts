import { readdir, realpath, stat } from 'node:fs/promises';
import { basename, dirname, join, posix, relative, sep } from 'node:path';

import { IMPORT_LIMITS } from '@field-guide/core/imports';

import { unreadable } from '../files/refusals';
import { diskFile, extensionOf, isClutter, type SourceFile } from '../files/sourceFile';
import { isTextTable, isWorkbook } from '../files/tables';
import { withZip } from '../files/zip';

/** A guide's files, wherever they are: in a folder, a zip or an upload. */
export interface GuideFolder {
  /** The files to look at for sheets. */
  top: SourceFile[];
  /** Of every file, at any depth. */
  names: string[];
  /** Those of `names` that `find` has given. */
  found: Set<string>;
  /** A file that a sheet names. Throws a Refusal when it is not in the folder. */
  find: (reference: string) => Promise<SourceFile>;
}

export const isSheetFile = (name: string) =>
  isTextTable(name) || isWorkbook(name) || ['xls', 'ods', 'numbers'].includes(extensionOf(name));

/** Windows and macOS ignore letter case in names, and macOS decomposes their accents. */
const fold = (name: string) => name.normalize('NFC').toLowerCase();

function leavesFolder(reference: string) {
  return unreadable(`${reference} is outside the guide's folder. Move the file into the folder.`);
}

function missing(reference: string) {
  return unreadable(`The file ${reference} was not found. Import it together with the sheet.`);
}

function relativePath(reference: string): string {
  const path = posix.normalize(reference.replaceAll('\\', '/'));
  if (/^(\/|\.\.(\/|$)|[a-z]+:)/i.test(path)) throw leavesFolder(reference);
  return path;
}

const namesIn = (directory: string) => readdir(directory).catch((): string[] => []);

const nameUnder = (root: string, path: string) => relative(root, path).replaceAll(sep, '/');

async function namesUnder(root: string): Promise<string[]> {
  const entries = await readdir(root, { withFileTypes: true, recursive: true });
  return entries
    .filter((entry) => !entry.isDirectory())
    .map(({ parentPath, name }) => nameUnder(root, join(parentPath, name)))
    .filter((name) => !isClutter(name));
}

function finderOnDisk(root: string, found: Set<string>): GuideFolder['find'] {
  const listings = new Map<string, string[]>();
  return async (reference) => {
    let path = root;
    for (const part of relativePath(reference).split('/')) {
      const names = listings.get(path) ?? (await namesIn(path));
      listings.set(path, names);
      const name = names.includes(part) ? part : names.find((one) => fold(one) === fold(part));
      if (!name) throw missing(reference);
      path = join(path, name);
    }
    const real = await realpath(path).catch(() => path);
    if (!real.startsWith(root.endsWith(sep) ? root : root + sep)) throw leavesFolder(reference);
    found.add(nameUnder(root, path));
    return diskFile(real, reference);
  };
}

/** A folder on disk, or one file together with those that it names beside it. */
export async function folderOnDisk(path: string): Promise<GuideFolder> {
  const isFolder = (await stat(path)).isDirectory();
  const root = await realpath(isFolder ? path : dirname(path));
  const found = new Set<string>();
  const find = finderOnDisk(root, found);
  const names = isFolder ? await namesUnder(root) : [basename(path)];
  if (!isFolder) return { top: [await diskFile(path, basename(path))], names, found, find };
  const entries = await readdir(root, { withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile() && !isClutter(entry.name));
  const top = await Promise.all(files.map(({ name }) => diskFile(join(root, name))));
  return { top, names, found, find };
}

/** Files from a zip or an upload. The root is the topmost folder that has a sheet. */
function folderOfFiles(files: SourceFile[]): GuideFolder {
  const depth = ({ name }: SourceFile) => name.split('/').length;
  const sheets = files.filter(({ name }) => isSheetFile(name) && extensionOf(name) !== 'txt');
  const [topSheet] = sheets.sort((a, b) => depth(a) - depth(b));
  const root = topSheet && posix.dirname(topSheet.name);
  const byName = new Map(files.flatMap((file) => [[fold(file.name), file] as const]));
  for (const file of files) byName.set(file.name, file);
  const found = new Set<string>();
  return {
    names: files.map(({ name }) => name),
    found,
    top: files.filter(({ name }) => !root || posix.dirname(name) === root),
    async find(reference) {
      const path = relativePath(reference);
      // Files that are picked together arrive without their folders.
      const names = [posix.join(root ?? '.', path), path, posix.basename(path)];
      const file = [...names, ...names.map(fold)].map((name) => byName.get(name)).find(Boolean);
      if (!file) throw missing(reference);
      found.add(file.name);
      return { ...file, name: reference };
    },
  };
}

/** Lends the files to `use` as a folder. A zip on its own is opened, unless it is a shapefile. */
export async function withFolderOf<Result>(
  files: SourceFile[],
  use: (folder: GuideFolder) => Promise<Result>,
): Promise<Result> {
  const [only] = files;
  if (files.length !== 1 || extensionOf(only!.name) !== 'zip') return use(folderOfFiles(files));
  return withZip(only!, IMPORT_LIMITS.guideBytes, (inner) => {
    const has = (test: (name: string) => boolean) => inner.some(({ name }) => test(name));
    const isShapefile =
      has((name) => extensionOf(name) === 'shp') &&
      !has((name) => isSheetFile(name) && extensionOf(name) !== 'txt');
    return use(folderOfFiles(isShapefile ? files : inner));
  });
}
