import { createRequire } from 'node:module';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { Refusal } from '@field-guide/core';
import { cancelled, type Progress } from '@field-guide/core/progress';
import workerpool, { type Pool } from 'workerpool';

import { PACKAGE_ROOT } from '../installation';
import { inline } from './inline';
import { asJob, currentJob, stopIfCancelled } from './job';
import { WORKER_LIMITS } from './limits';
import type { TaskInput, TaskName, TaskResult } from './tasks';

/** An idle worker ends, and so gives its memory back. */
const IDLE_MS = 15_000;

/** A student's photo, which is no job, must not wait behind a reviewer's imports. */
const pools = new Map<'jobs' | 'requests', Pool>();
let running = 0;
let idleTimer: NodeJS.Timeout | undefined;

function workerScript() {
  if (!import.meta.url.endsWith('.ts')) {
    return { path: join(PACKAGE_ROOT, 'dist/worker/worker.js'), flags: [] };
  }
  const loader = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
  return { path: join(PACKAGE_ROOT, 'backend/src/workers/worker.ts'), flags: ['--import', loader] };
}

/** Processes and not threads, so that the cap covers native memory and a crash spares the server. */
function startPool(): Pool {
  const { processes, memoryMb } = WORKER_LIMITS;
  const { path, flags } = workerScript();
  return workerpool.pool(path, {
    workerType: 'process',
    maxWorkers: processes,
    workerTerminateTimeout: 200,
    emitStdStreams: true,
    forkArgs: [String(memoryMb)],
    forkOpts: {
      serialization: 'advanced',
      execArgv: [...flags, `--max-old-space-size=${Math.round(memoryMb * 0.75)}`],
      // Without this, glibc keeps the memory of every image that was decoded.
      env: { ...process.env, MALLOC_MMAP_THRESHOLD_: '131072' },
    },
  });
}

export async function stopWorkers(): Promise<void> {
  const stopping = [...pools.values()];
  pools.clear();
  clearTimeout(idleTimer);
  await Promise.all(stopping.map((pool) => pool.terminate(true)));
}

function tooHeavy(need: string): Refusal {
  const advice = 'Nothing was changed. Split it into smaller files.';
  return new Refusal(413, 'too_large', `Reading this takes more than ${need}. ${advice}`);
}

/** An error arrives as a plain copy of its fields. */
function revived(error: unknown): unknown {
  const { name, status, code, message, current } = error as Refusal;
  if (name === 'Refusal') return new Refusal(status, code, message, current);
  const wasOutOfMemory = /signalCode: `SIG(KILL|ABRT|TRAP)`/.test(message);
  return wasOutOfMemory ? tooHeavy(`${WORKER_LIMITS.memoryMb} MB of memory`) : error;
}

async function runInPool(name: TaskName, input: unknown[]): Promise<unknown> {
  const job = currentJob();
  const on = ({ progress }: { progress?: Progress }) => progress && job?.onProgress(progress);
  const lane = job ? 'jobs' : 'requests';
  if (!pools.has(lane)) pools.set(lane, startPool());
  const task = pools.get(lane)!.exec('perform', [name, input], { on });
  task.timeout(WORKER_LIMITS.minutes * 60_000);
  // Node would treat the rejected promise that `cancel` returns as an uncaught error.
  const cancel = () => void task.cancel();
  job?.signal?.addEventListener('abort', cancel);
  try {
    return await task;
  } catch (error) {
    if (job?.signal?.aborted) throw cancelled();
    const isLate = error instanceof workerpool.Promise.TimeoutError;
    throw isLate ? tooHeavy(`${WORKER_LIMITS.minutes} minutes`) : revived(error);
  } finally {
    job?.signal?.removeEventListener('abort', cancel);
  }
}

/** Runs one of `TASKS` in another process, within `WORKER_LIMITS`, as part of the current job. */
export async function runTask<Name extends TaskName>(
  name: Name,
  ...input: TaskInput<Name>
): Promise<TaskResult<Name>> {
  if (inline.perform) return (await inline.perform(name, input)) as TaskResult<Name>;
  stopIfCancelled();
  clearTimeout(idleTimer);
  running++;
  try {
    return (await runInPool(name, input)) as TaskResult<Name>;
  } finally {
    if (--running === 0) idleTimer = setTimeout(() => void stopWorkers(), IDLE_MS).unref();
  }
}

/** Readies a worker while the caller does other things. The import itself reports any fault. */
export function warmUpForImport(): Promise<void> {
  const job = { onProgress: () => undefined };
  return asJob(job, () => runTask('loadImporters')).catch(() => undefined);
}
