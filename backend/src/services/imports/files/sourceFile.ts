import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename, extname } from 'node:path';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { tooLarge, unreadable } from './refusals';

/** A file on disk or inside a zip. */
export interface SourceFile {
  /** As its owner knows it, with any folders inside the zip. */
  name: string;
  bytes: number;
  open: () => Promise<Readable>;
}

export interface DiskFile extends SourceFile {
  path: string;
}

/** What another process needs to open a file. */
export type FileAddress = Pick<DiskFile, 'path' | 'name'>;

export const addressOfFile = ({ path, name }: DiskFile): FileAddress => ({ path, name });

export async function diskFile(path: string, name = basename(path)): Promise<DiskFile> {
  const stats = await stat(path).catch(() => null);
  if (!stats?.isFile()) throw unreadable(`There is no file at ${name}.`);
  return { name, path, bytes: stats.size, open: async () => createReadStream(path) };
}

export async function readWhole(file: SourceFile, limitBytes: number): Promise<Buffer> {
  if (file.bytes > limitBytes) throw tooLarge(file.name, limitBytes);
  return buffer(await file.open());
}

/** The file's first 64 KB or so: enough to tell what it is. */
export async function readHead(file: SourceFile): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let length = 0;
  for await (const chunk of await file.open()) {
    chunks.push(chunk);
    length += chunk.length;
    if (length >= 65_536) break;
  }
  return Buffer.concat(chunks);
}

export function extensionOf(name: string): string {
  return extname(name).slice(1).toLowerCase();
}

export function stemOf(name: string): string {
  return basename(name, extname(name));
}

/** What macOS and Office leave beside real files. */
export function isClutter(name: string): boolean {
  return name.split('/').some((part) => /^(\.[^.]|~\$|__MACOSX$)/.test(part));
}

export function isShapeFile(name: string): boolean {
  return ['geojson', 'json', 'kml', 'kmz', 'shp', 'gpkg'].includes(extensionOf(name));
}
