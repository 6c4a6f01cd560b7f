import { Refusal, type FileRef } from '@field-guide/core';
import { coalesce, forEachInParallel } from '@field-guide/core/tasks';
import { createStore } from 'zustand/vanilla';

import { isRefused } from '~/lib/api/ApiError';
import { logAs, logError } from '~/lib/errors/errorLog';

import type { Context } from '../context';
import type { PreferenceStore } from '../preferences';
import { isStorageFull, isWriteFailure } from '../storage/writeFailures';
import type { Guide } from './contents';
import type { GuideFiles } from './guideFiles';

export interface GuideDownload {
  /** `waiting` is for the text, or for a connection. */
  state: 'waiting' | 'downloading' | 'paused' | 'complete' | 'failed';
  bytesDone: number;
  bytesTotal: number;
  filesDone: number;
  filesTotal: number;
  problem: string | null;
}

const FILES_AT_ONCE = 3;
const PROGRESS_EVERY_MS = 250;

const NO_ROOM_FOR_GUIDE =
  "The guide does not fit, because the device's storage is full. Free some space and try again.";

const NOT_SAVED =
  'The guide could not be saved on this device. Try again. If it keeps failing, share the error log from Settings.';

export const afterFailedWrite = (error: unknown): Partial<GuideDownload> => ({
  state: 'failed',
  problem: isStorageFull(error) ? NO_ROOM_FOR_GUIDE : NOT_SAVED,
});

const sizeOf = (refs: FileRef[]) => refs.reduce((sum, { bytes }) => sum + bytes, 0);

const isBadFile = (error: unknown) =>
  isRefused(error) || (error instanceof Refusal && error.code === 'damaged');

interface Parts {
  guide: () => Guide;
  guideFiles: GuideFiles;
  preferences: PreferenceStore;
  canFetch: () => boolean;
}

/** Fetches the guide's files one by one, so that whatever stops it costs only those under way. */
export function createDownload({ clock }: Context, parts: Parts) {
  const { guide, guideFiles, preferences, canFetch } = parts;
  const store = createStore<GuideDownload>(() => ({
    state: 'waiting',
    bytesDone: 0,
    bytesTotal: 0,
    filesDone: 0,
    filesTotal: 0,
    problem: null,
  }));
  const isPaused = () => preferences.store.getState().guidePaused;

  async function fetchAll(missing: FileRef[], isStale: () => boolean) {
    let { bytesDone, filesDone } = store.getState();
    let reportedAt = clock.now();
    let badFiles = 0;
    try {
      await forEachInParallel(missing, FILES_AT_ONCE, async (ref) => {
        if (isStale()) return;
        try {
          await guideFiles.download(ref);
        } catch (error) {
          if (!isBadFile(error)) throw error;
          logError('guide.download', error);
          badFiles += 1;
          return;
        }
        bytesDone += ref.bytes;
        filesDone += 1;
        if (Math.abs(clock.now() - reportedAt) < PROGRESS_EVERY_MS) return;
        reportedAt = clock.now();
        store.setState({ bytesDone, filesDone });
      });
    } finally {
      store.setState({ bytesDone, filesDone });
    }
    return badFiles;
  }

  async function outcomeOf(target: Guide): Promise<Partial<GuideDownload>> {
    const stored = await guideFiles.prune();
    const wanted = guideFiles.wanted();
    const missing = [...wanted].flatMap(([name, ref]) => (stored.has(name) ? [] : ref));
    const bytesTotal = sizeOf([...wanted.values()]);
    store.setState({
      bytesTotal,
      filesTotal: wanted.size,
      bytesDone: bytesTotal - sizeOf(missing),
      filesDone: wanted.size - missing.length,
    });
    if (target.version === null) return { state: 'waiting' };
    if (missing.length === 0) return { state: 'complete' };

    const isStale = () => isPaused() || !canFetch() || guide() !== target;
    if (!isStale()) store.setState({ state: 'downloading', problem: null });
    const badFiles = await fetchAll(missing, isStale);
    if (guide() === target && store.getState().filesDone === wanted.size) {
      return { state: 'complete' };
    }
    if (isStale()) return { state: isPaused() ? 'paused' : 'waiting' };
    const files = badFiles === 1 ? '1 file' : `${badFiles} files`;
    return { state: 'failed', problem: `${files} of the guide could not be downloaded.` };
  }

  const run = coalesce(async () => {
    const outcome = await outcomeOf(guide()).catch((error: unknown): Partial<GuideDownload> => {
      logError('guide.download', error);
      if (isWriteFailure(error)) return afterFailedWrite(error);
      return { state: isPaused() ? 'paused' : 'waiting' };
    });
    store.setState({ problem: null, ...outcome });
  });

  return {
    store,
    run,

    pause() {
      preferences.set({ guidePaused: true }).catch(logAs('storage.write'));
      if (store.getState().state !== 'complete') store.setState({ state: 'paused' });
    },

    resume() {
      preferences.set({ guidePaused: false }).catch(logAs('storage.write'));
      return run();
    },
  };
}
