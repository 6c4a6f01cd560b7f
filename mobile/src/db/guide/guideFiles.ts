import { Refusal, type FileRef } from '@field-guide/core';
import { ignore } from '@field-guide/core/tasks';

import { fetchFile } from '~/lib/api/calls';
import type { Send } from '~/lib/api/types';
import { logAs, logError } from '~/lib/errors/errorLog';

import type { Context } from '../context';
import type { OpenFile } from '../ports';
import { storing } from '../storage/writeFailures';
import { filesOf, type Guide } from './contents';

const FOLDER = 'guide/files';
const FILE_TIMEOUT_MS = 10 * 60_000;

/** A phone's player goes by the extension. */
export function fileNameOf({ url, sha256 }: FileRef): string {
  return `${FOLDER}/${sha256.replace(/\W/g, '')}${/\.\w+$/.exec(url)?.[0] ?? ''}`;
}

/** The guide's pictures, sounds and shapes: stored by their hash, and checked against it. */
export function createGuideFiles(context: Context, guide: () => Guide, send: Send) {
  const { files } = context;
  const fetches = new Map<string, Promise<Uint8Array>>();
  let wantedCache: { guide: Guide; refs: Map<string, FileRef> } | undefined;

  /** By file name, in the order of download. */
  function wanted(): Map<string, FileRef> {
    if (wantedCache?.guide !== guide()) {
      const refs = new Map(filesOf(guide()).map((ref) => [fileNameOf(ref), ref]));
      wantedCache = { guide: guide(), refs };
    }
    return wantedCache.refs;
  }

  async function fetchChecked(ref: FileRef): Promise<Uint8Array> {
    const bytes = await fetchFile(send, ref.url, FILE_TIMEOUT_MS);
    if ((await context.sha256(bytes)) !== ref.sha256) {
      throw new Refusal(422, 'damaged', 'The file arrived damaged.');
    }
    return bytes;
  }

  /** A screen and the download may ask for one file at the same moment. */
  function fetchOnce(ref: FileRef): Promise<Uint8Array> {
    const { sha256 } = ref;
    if (!fetches.has(sha256)) {
      const fetching = fetchChecked(ref).finally(() => fetches.delete(sha256));
      fetches.set(sha256, fetching);
    }
    return fetches.get(sha256)!;
  }

  /** What a reviewer has not published never reaches the disk. */
  async function keepIfWanted(name: string, bytes: Uint8Array) {
    if (wanted().has(name)) await storing(files.write(name, bytes));
  }

  async function fetchToShow(ref: FileRef): Promise<Uint8Array> {
    const bytes = await fetchOnce(ref);
    await keepIfWanted(fileNameOf(ref), bytes).catch(logAs('storage.write'));
    return bytes;
  }

  return {
    wanted,

    async download(ref: FileRef) {
      const name = fileNameOf(ref);
      if (!(await files.has(name))) await keepIfWanted(name, await fetchOnce(ref));
    },

    /** Removes what was withdrawn, and gives the names of the files that stay. */
    async prune(): Promise<Set<string>> {
      const stored = new Set(await files.list(FOLDER));
      for (const name of stored) {
        if (wanted().has(name)) continue;
        await files.remove(name);
        stored.delete(name);
      }
      return stored;
    },

    /** Null when the file is neither here nor to be had from the server. */
    async open(ref: FileRef): Promise<OpenFile | null> {
      const name = fileNameOf(ref);
      try {
        const uri = await files.uriOf(name);
        if (uri) return { uri, release: ignore };
        const bytes = await fetchToShow(ref);
        const storedUri = await files.uriOf(name);
        return storedUri ? { uri: storedUri, release: ignore } : await files.openBytes(name, bytes);
      } catch (error) {
        logError('guide.openFile', error);
        return null;
      }
    },

    async readJson<Data>(ref: FileRef): Promise<Data | null> {
      try {
        const stored = await files.readText(fileNameOf(ref));
        return JSON.parse(stored ?? new TextDecoder().decode(await fetchToShow(ref))) as Data;
      } catch (error) {
        logError('guide.openFile', error);
        return null;
      }
    },
  };
}

export type GuideFiles = ReturnType<typeof createGuideFiles>;
