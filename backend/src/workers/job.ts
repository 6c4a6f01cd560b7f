import { AsyncLocalStorage } from 'node:async_hooks';

import { Refusal } from '@field-guide/core';
import type { Progress } from '@field-guide/core/progress';

/** Whoever waits for long work: a request or the command line. */
export interface Job {
  signal?: AbortSignal;
  onProgress: (progress: Progress) => void;
}

const jobs = new AsyncLocalStorage<Job>();

export const cancelled = () => new Refusal(409, 'cancelled', 'Cancelled. Nothing was changed.');

/** All that `work` calls, in this process or a worker, reports to the job and stops with it. */
export const asJob = <Result>(job: Job, work: () => Result): Result => jobs.run(job, work);

export const currentJob = () => jobs.getStore();

export function reportProgress(progress: Progress): void {
  currentJob()?.onProgress(progress);
}

export function stopIfCancelled(): void {
  if (currentJob()?.signal?.aborted) throw cancelled();
}
