import { ignore } from '@field-guide/core/tasks';

import { timedOut } from '~/lib/api/ApiError';
import type { Download, Send } from '~/lib/api/types';

import type { Clock } from '../ports';

const SILENCE_MS = 30_000;
const LONGEST_MS = 10 * 60_000;

export class Cancelled extends Error {}

/** Fetches one file, and gives up when nothing has arrived for a while. A slow link is no fault. */
export function startTransfer(clock: Clock, send: Send, path: string, toFile: boolean) {
  const controller = new AbortController();
  let isOver = false;
  let stopTimer = ignore;
  let giveUp: (reason: Error) => void = ignore;

  function onProgress() {
    stopTimer();
    if (!isOver) stopTimer = clock.after(SILENCE_MS, () => giveUp(timedOut()));
  }

  const result = new Promise<Download>((resolve, reject) => {
    giveUp = (reason) => {
      reject(reason);
      controller.abort();
    };
    onProgress();
    const { signal } = controller;
    const options = { wantsBytes: true, toFile, timeoutMs: LONGEST_MS, signal, onProgress };
    send({ method: 'GET', path, ...options }).then((answer) => resolve(answer as Download), reject);
  }).finally(() => {
    isOver = true;
    stopTimer();
  });

  return { result, cancel: () => giveUp(new Cancelled()) };
}
