import { Refusal } from '@field-guide/core';
import { t } from 'i18next';
import { AppState } from 'react-native';
import { createStore } from 'zustand';

import { logError } from '~/lib/errors/errorLog';

import { startRecording, type StopRecording, type Take } from './microphone';

/** It stops this much early, so that a late timer still gives a sound that the server takes. */
const MARGIN_SECONDS = 0.5;
/** Android leaves a broken file if it is stopped at once. */
const LEAST_SECONDS = 1;
const TICK_MS = 100;

interface RecorderState {
  phase: 'idle' | 'asking' | 'recording' | 'keeping';
  /** Whole seconds recorded so far. */
  seconds: number;
  isDenied: boolean;
  problem: string | undefined;
}

const AT_REST: RecorderState = { phase: 'idle', seconds: 0, isDenied: false, problem: undefined };

/** Must copy or upload the take, whose file goes afterwards. */
export type KeepTake = (take: Take) => Promise<unknown>;

/** Records one take at a time. A take ends at its longest length, and when the app is left. */
export function createRecorder(mostSeconds: number) {
  const store = createStore(() => AT_REST);
  const stopAtSeconds = mostSeconds - MARGIN_SECONDS;
  let endTake: (() => Promise<boolean>) | undefined;
  let isWanted = false;

  function fail(error: unknown): false {
    logError('audio.record', error);
    const problem = error instanceof Refusal ? error.message : t('recordings.recorder.failed');
    store.setState({ ...AT_REST, problem });
    return false;
  }

  async function keepTake(stop: StopRecording, seconds: number, keep: KeepTake) {
    store.setState({ phase: 'keeping' });
    const take = await stop();
    const isLongEnough = seconds >= LEAST_SECONDS;
    try {
      if (isLongEnough) await keep(take);
    } finally {
      take.release();
    }
    const problem = isLongEnough ? undefined : t('recordings.recorder.tooShort');
    store.setState({ ...AT_REST, problem });
    return isLongEnough;
  }

  function follow(stop: StopRecording, keep: KeepTake) {
    const startedAt = performance.now();
    const elapsed = () => (performance.now() - startedAt) / 1000;
    const timer = setInterval(() => {
      store.setState({ seconds: Math.floor(elapsed()) });
      if (elapsed() >= stopAtSeconds) void finish();
    }, TICK_MS);
    const leaving = AppState.addEventListener('change', (state) => {
      if (state === 'background') void finish();
    });
    let ending: Promise<boolean> | undefined;
    endTake = () => {
      clearInterval(timer);
      if (!ending) leaving.remove();
      ending ??= keepTake(stop, elapsed(), keep)
        .catch(fail)
        .finally(() => (endTake = undefined));
      return ending;
    };
    store.setState({ phase: 'recording' });
  }

  async function start(keep: KeepTake) {
    if (store.getState().phase !== 'idle') return;
    isWanted = true;
    store.setState({ ...AT_REST, phase: 'asking' });
    try {
      const stop = await startRecording(stopAtSeconds);
      if (stop === 'denied') return store.setState({ ...AT_REST, isDenied: true });
      follow(stop, keep);
      // Its screen may have gone while the system was asking.
      if (!isWanted) await finish();
      // eslint-disable-next-line no-restricted-syntax -- `fail` logs it
    } catch (error) {
      fail(error);
    }
  }

  /** Ends any take, and waits until it is kept. False if it could not be. */
  async function finish(): Promise<boolean> {
    isWanted = false;
    return endTake ? endTake() : true;
  }

  return { store, start, finish };
}
