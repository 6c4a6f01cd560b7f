import { Refusal, type FileRef } from '@field-guide/core';
import { ignore } from '@field-guide/core/tasks';

import { isOnDisk, type Download, type Send } from '~/lib/api/types';
import { logError } from '~/lib/errors/errorLog';

import type { Context } from '../context';
import type { OpenFile } from '../ports';
import { isStorageFull, storing } from '../storage/writeFailures';
import { filesOf, type Guide } from './contents';
import { Cancelled, startTransfer } from './transfer';

const FOLDER = 'guide/files';

interface Arrival {
  bytes: Uint8Array;
  /** Why it could not be stored. A screen shows it all the same. */
  writeFailure?: unknown;
}

/** A phone's player goes by the extension. */
export function fileNameOf({ url, sha256 }: FileRef): string {
  return `${FOLDER}/${sha256.replace(/\W/g, '')}${/\.\w+$/.exec(url)?.[0] ?? ''}`;
}

/** The guide's pictures, sounds and shapes: stored by their hash, and checked against it. */
export function createGuideFiles(context: Context, guide: () => Guide, send: Send) {
  const { files } = context;
  const fetches = new Map<string, { arrival: Promise<Arrival>; cancel: () => void }>();
  let wantedCache: { guide: Guide; refs: Map<string, FileRef> } | undefined;

  /** By file name, in the order of download. */
  function wanted(): Map<string, FileRef> {
    if (wantedCache?.guide !== guide()) {
      const refs = new Map(filesOf(guide()).map((ref) => [fileNameOf(ref), ref]));
      wantedCache = { guide: guide(), refs };
    }
    return wantedCache.refs;
  }

  async function checkAndKeep(ref: FileRef, download: Download): Promise<Arrival> {
    const name = fileNameOf(ref);
    try {
      const bytes = isOnDisk(download) ? await download.bytes() : download;
      if ((await context.sha256(bytes)) !== ref.sha256) {
        throw new Refusal(422, 'damaged', 'The file arrived damaged.');
      }
      if (!wanted().has(name)) return { bytes };
      const write = isOnDisk(download)
        ? files.copyIn(download.uri, name)
        : files.write(name, bytes);
      return await storing(write).then(
        () => ({ bytes }),
        // eslint-disable-next-line no-restricted-syntax -- each caller gets it, to throw or log
        (writeFailure: unknown) => ({ bytes, writeFailure }),
      );
    } finally {
      if (isOnDisk(download)) download.discard();
    }
  }

  /** A screen and the download may ask for one file at the same moment. */
  function fetchOnce(ref: FileRef, toFile: boolean): Promise<Arrival> {
    const name = fileNameOf(ref);
    if (!fetches.has(name)) {
      const { result, cancel } = startTransfer(context.clock, send, ref.url, toFile);
      const arrival = result
        .then((download) => checkAndKeep(ref, download))
        .finally(() => fetches.delete(name));
      fetches.set(name, { arrival, cancel });
    }
    return fetches.get(name)!.arrival;
  }

  /** What a reviewer has not published never reaches the disk. */
  async function fetchToShow(
    ref: FileRef,
    toFile = wanted().has(fileNameOf(ref)),
  ): Promise<Uint8Array> {
    try {
      return (await fetchOnce(ref, toFile)).bytes;
    } catch (error) {
      if (error instanceof Cancelled) return fetchToShow(ref);
      // With no room for a file, it can still be shown from memory.
      if (toFile && isStorageFull(error)) return fetchToShow(ref, false);
      throw error;
    }
  }

  const isHere = (ref: FileRef) => files.has(fileNameOf(ref));

  return {
    wanted,
    isHere,

    async download(ref: FileRef) {
      const { writeFailure } = await fetchOnce(ref, true);
      if (writeFailure) throw writeFailure;
    },

    /** Drops the transfers under way. Those that a screen waits for start afresh. */
    cancel: () => fetches.forEach(({ cancel }) => cancel()),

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
