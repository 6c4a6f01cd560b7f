import type { Route } from '@field-guide/core/api/route';
import type { Progress } from '@field-guide/core/progress';
import { useState } from 'react';

import { useDevice } from '~/hooks/device';
import type { InputOf } from '~/lib/api/calls';
import { callAsJob } from '~/lib/api/jobs';

interface Running {
  controller: AbortController;
  progress: Progress;
  isCancelling: boolean;
}

export type LongWork = ReturnType<typeof useLongWork>;

/** Calls slow routes for a `WorkProgress` to show. */
export function useLongWork() {
  const device = useDevice();
  const [running, setRunning] = useState<Running | null>(null);

  /** `signal` cancels it too. */
  async function call<Declared extends Route>(
    route: Declared,
    input: InputOf<Declared>,
    signal?: AbortSignal,
  ) {
    const controller = new AbortController();
    signal?.addEventListener('abort', () => controller.abort());
    const isThis = (now: Running | null): now is Running => now?.controller === controller;
    const onProgress = (progress: Progress) =>
      setRunning((now) => (isThis(now) ? { ...now, progress } : now));
    const step = route.upload ? 'sending' : 'reading';
    setRunning({ controller, progress: { step, done: 0, total: 0 }, isCancelling: false });
    try {
      return await callAsJob(device, route, input, { signal: controller.signal, onProgress });
    } finally {
      setRunning((now) => (isThis(now) ? null : now));
    }
  }

  function cancel() {
    running?.controller.abort();
    setRunning((now) => now && { ...now, isCancelling: true });
  }

  return { call, cancel, running };
}
