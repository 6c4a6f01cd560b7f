import { createHash } from 'node:crypto';

import Papa from 'papaparse';

/** Fetches a path as one person, and fails unless the answer is 200. */
export type Fetch = (path: string) => Promise<{ type: string; bytes: Buffer }>;

/** Where a reader has got to. An upgrade or a restore may move these. */
const POSITIONS = ['version', 'epoch', 'cursor', 'next', 'restrictedVersion'];

const isFileRef = (value) => typeof value?.url === 'string' && typeof value.sha256 === 'string';

async function withFilesRead(fetch: Fetch, value) {
  if (isFileRef(value)) return readAnswer(fetch, value.url);
  if (Array.isArray(value)) return Promise.all(value.map((item) => withFilesRead(fetch, item)));
  if (value === null || typeof value !== 'object') return value;
  const read = {};
  for (const [key, item] of Object.entries(value)) read[key] = await withFilesRead(fetch, item);
  return read;
}

/** An answer as the fixtures hold it: data with the guide's files read in, or a file's SHA-256. */
export async function readAnswer(fetch: Fetch, path: string): Promise<any> {
  const { type, bytes } = await fetch(path);
  if (type.includes('csv')) {
    return Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;
  }
  if (!type.includes('json')) return createHash('sha256').update(bytes).digest('hex');
  const body = JSON.parse(bytes.toString());
  for (const key of POSITIONS) delete body[key];
  return withFilesRead(fetch, body);
}
