import type { FileRef } from '@field-guide/core';
import { coalesce, forEachInParallel } from '@field-guide/core/tasks';
import { createStore } from 'zustand/vanilla';

import { isNoConnection } from '~/lib/api/ApiError';
import { logAs, logError } from '~/lib/errors/errorLog';

import type { Context } from '../context';
import type { PreferenceStore } from '../preferences';
import { isStorageFull, isWriteFailure } from '../storage/writeFailures';
import { retryDelay } from '../sync/retries';
import type { Guide } from './contents';
import type { GuideFiles } from './guideFiles';
import { Cancelled } from './transfer';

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
/** So many files in a row with no answer mean that the fault is the link's, not theirs. */
const UNANSWERED_LIMIT = 2 * FILES_AT_ONCE;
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

interface Parts {
  guide: () => Guide;
  guideFiles: GuideFiles;
  preferences: PreferenceStore;
  canFetch: () => boolean;
  afterRun: () => Promise<void>;
}

/** Fetches the guide's files one by one, so that whatever stops it costs only those under way. */
export function createDownload({ clock }: Context, parts: Parts) {
  const { guide, guideFiles, preferences, canFetch, afterRun } = parts;
  const store = createStore<GuideDownload>(() => ({
    state: 'waiting',
    bytesDone: 0,
    bytesTotal: 0,
    filesDone: 0,
    filesTotal: 0,
    problem: null,
  }));
  const isPaused = () => preferences.store.getState().guidePaused;
  /** By hash. A file that has given trouble goes to the back, where it holds up no other. */
  const setbacks = new Map<string, number>();
  const setbacksOf = ({ sha256 }: FileRef) => setbacks.get(sha256) ?? 0;
  let pauses = 0;
  let badRuns = 0;
  let lastBadRunAt: number | null = null;

  async function fetchAll(missing: FileRef[], isStale: () => boolean) {
    let { bytesDone, filesDone } = store.getState();
    let reportedAt = clock.now();
    let badFiles = 0;
    let unanswered = 0;
    const inOrder = [...missing].sort((a, b) => setbacksOf(a) - setbacksOf(b));
    try {
      await forEachInParallel(inOrder, FILES_AT_ONCE, async (ref) => {
        if (isStale()) return;
        const isHere = await guideFiles.isHere(ref);
        if (isStale()) return;
        try {
          if (!isHere) await guideFiles.download(ref);
          unanswered = 0;
        } catch (error) {
          if (isWriteFailure(error)) throw error;
          setbacks.set(ref.sha256, setbacksOf(ref) + 1);
          if (error instanceof Cancelled) return;
          if (isNoConnection(error)) unanswered += 1;
          if (unanswered >= UNANSWERED_LIMIT) throw error;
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

    const pausesBefore = pauses;
    const isStale = () =>
      isPaused() || pauses !== pausesBefore || !canFetch() || guide() !== target;
    if (!isStale()) store.setState({ state: 'downloading', problem: null });
    const badFiles = await fetchAll(missing, isStale);
    if (guide() === target && store.getState().filesDone === wanted.size) {
      return { state: 'complete' };
    }
    if (isStale()) return { state: isPaused() ? 'paused' : 'waiting' };
    badRuns += 1;
    lastBadRunAt = clock.now();
    const files = badFiles === 1 ? '1 file' : `${badFiles} files`;
    return {
      state: 'failed',
      problem: `${files} of the guide could not be downloaded. The app will try again.`,
    };
  }

  const run = coalesce(async () => {
    lastBadRunAt = null;
    const outcome = await outcomeOf(guide()).catch((error: unknown): Partial<GuideDownload> => {
      logError('guide.download', error);
      if (isWriteFailure(error)) return afterFailedWrite(error);
      return { state: isPaused() ? 'paused' : 'waiting' };
    });
    if (outcome.state === 'complete') badRuns = 0;
    await afterRun().catch(logAs('storage.write'));
    store.setState({ problem: null, ...outcome });
  });

  return {
    store,
    run,

    /** Whether it waits for nothing but another try. */
    isDue() {
      if (store.getState().state === 'waiting') return true;
      return lastBadRunAt !== null && Math.abs(clock.now() - lastBadRunAt) >= retryDelay(badRuns);
    },

    pause() {
      pauses += 1;
      guideFiles.cancel();
      preferences.set({ guidePaused: true }).catch(logAs('storage.write'));
      if (store.getState().state !== 'complete') store.setState({ state: 'paused' });
    },

    resume() {
      preferences.set({ guidePaused: false }).catch(logAs('storage.write'));
      return run();
    },
  };
}
