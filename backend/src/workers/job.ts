import { AsyncLocalStorage } from 'node:async_hooks';

import { cancelled, type Progress, type WorkStep } from '@field-guide/core/progress';

/** Whoever waits for long work: a request or the command line. */
export interface Job {
  signal?: AbortSignal;
  onProgress: (progress: Progress) => void;
}

const jobs = new AsyncLocalStorage<Job>();

/** All that `work` calls, in this process or a worker, reports to the job and stops with it. */
export const asJob = <Result>(job: Job, work: () => Result): Result => jobs.run(job, work);

export const currentJob = () => jobs.getStore();

export function reportProgress(progress: Progress): void {
  currentJob()?.onProgress(progress);
}

/** Call it right before the transaction, after which the work can no longer be cancelled. */
export function beginSaving(): void {
  stopIfCancelled();
  reportProgress({ step: 'saving', done: 0, total: 0 });
}

export function stopIfCancelled(): void {
  if (currentJob()?.signal?.aborted) throw cancelled();
}

/** Passes a stream's bytes on, and reports how many of `total` have gone by. */
export function metered(step: WorkStep, total: number) {
  const job = currentJob();
  return async function* (chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    let done = 0;
    for await (const chunk of chunks) {
      done += chunk.length;
      job?.onProgress({ step, done, total });
      yield chunk;
    }
  };
}
