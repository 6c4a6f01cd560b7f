import { useState } from 'react';

import { logError } from '~/lib/errors/errorLog';
import { messageOf } from '~/lib/messageOf';

/** Runs work that may fail, and keeps whether it is under way and why it failed. */
export function useAttempt() {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function attempt(work: () => Promise<unknown>) {
    setBusy(true);
    setProblem(undefined);
    await work().catch((error: unknown) => {
      logError('action', error);
      setProblem(messageOf(error));
    });
    setBusy(false);
  }

  return { attempt, busy, problem };
}
