import type { User } from '@field-guide/core';
import { jobsApi } from '@field-guide/core/api/jobs';
import type { Progress } from '@field-guide/core/progress';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { perDatabase } from '../models/statements';
import { asJob } from '../workers/job';
import type { Serve } from './serve';

interface Running {
  progress: Progress | null;
  controller: AbortController;
}

const runningOn = perDatabase(() => new Map<string, Running>());

const keyOf = (user: User, id: string) => `${user.id}/${id}`;

/** Runs a slow route's handler. With `?job=ID`, its caller can follow and cancel it by that id. */
export async function runAsJob<Result>(
  { db }: Context,
  request: FastifyRequest,
  handle: () => Result,
): Promise<Awaited<Result>> {
  const id = new URLSearchParams(request.url.split('?')[1]).get('job');
  const job: Running = { progress: null, controller: new AbortController() };
  const key = id && request.user && keyOf(request.user, id);
  if (key) runningOn(db).set(key, job);
  const onProgress = (progress: Progress) => (job.progress = progress);
  try {
    return await asJob({ signal: job.controller.signal, onProgress }, handle);
  } finally {
    if (key) runningOn(db).delete(key);
  }
}

export function jobRoutes(serve: Serve, { db }: Context): void {
  serve(jobsApi.progress, ({ user, params }) => ({
    progress: runningOn(db).get(keyOf(user, params.id))?.progress ?? null,
  }));
  serve(jobsApi.cancel, ({ user, params }) => {
    const job = runningOn(db).get(keyOf(user, params.id));
    job?.controller.abort();
    return { progress: job?.progress ?? null };
  });
}
