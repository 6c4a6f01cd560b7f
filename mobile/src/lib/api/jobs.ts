import { importsApi } from '@field-guide/core/api/imports';
import { jobsApi } from '@field-guide/core/api/jobs';
import type { AnswerOf, Route } from '@field-guide/core/api/route';
import { cancelled as cancelledRefusal, type Progress } from '@field-guide/core/progress';
import { coalesce } from '@field-guide/core/tasks';

import type { Device } from '~/hooks/device';
import { logError } from '~/lib/errors/errorLog';

import { ApiError } from './ApiError';
import type { InputArgument, InputOf } from './calls';

const POLL_MS = 500;

export interface Watcher {
  signal: AbortSignal;
  onProgress: (progress: Progress) => void;
}

/** The server's own answer to a cancelled call, for one that never got as far. */
function cancelled(): ApiError {
  const { status, code, message } = cancelledRefusal();
  return new ApiError(status, code, message);
}

/**
 * Calls a slow route, and follows it on the server. Once its file has arrived only its own answer
 * can tell whether a cancel came in time, so the request is cut off only while it is sending.
 */
export async function callAsJob<Declared extends Route>(
  { api, newId }: Pick<Device, 'api' | 'newId'>,
  route: Declared,
  input: InputOf<Declared>,
  { signal, onProgress }: Watcher,
): Promise<AnswerOf<Declared>> {
  if (signal.aborted) throw cancelled();
  const id = newId();
  const sending = new AbortController();
  let isRunning = true;

  async function ask() {
    const isCancel = signal.aborted;
    const question = isCancel ? jobsApi.cancel : jobsApi.progress;
    const { progress } = await api.call(question, { params: { id } });
    if (!progress || !isRunning) return;
    if (isCancel && progress.step === 'sending') sending.abort();
    onProgress(progress);
  }
  const poll = coalesce(() => ask().catch((error: unknown) => logError('action', error)));
  const timer = setInterval(poll, POLL_MS);
  signal.addEventListener('abort', poll);
  try {
    const asJob: InputOf<Declared> = { ...input, job: id, signal: sending.signal };
    const answer = await api.call(route, ...([asJob] as InputArgument<Declared>));
    // A file that only waits on the server has changed nothing, and what follows it must not start.
    if (signal.aborted && (route as Route) === importsApi.addFile) throw cancelled();
    return answer;
  } catch (error) {
    throw sending.signal.aborted ? cancelled() : error;
  } finally {
    isRunning = false;
    clearInterval(timer);
    signal.removeEventListener('abort', poll);
  }
}
