import type { Progress, WorkStep } from '@field-guide/core/progress';

import { asJob } from '../workers/job';

const WORDS: Record<WorkStep, string> = {
  sending: 'Sending',
  reading: 'Reading',
  checking: 'Checking',
  saving: 'Saving',
};

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];
const CLEAR_LINE = '\r\x1b[K';

function lineOf({ step, done, total }: Progress): string {
  const share = total > 0 ? ` ${Math.floor((100 * done) / total)}%` : '';
  return `${WORDS[step]}${share}${step === 'saving' ? '' : ' (Ctrl+C cancels)'}`;
}

/** A pipe or a log gets no progress, so that it holds only the result. */
export function showOnOneLine(text: string): void {
  if (process.stderr.isTTY) process.stderr.write(CLEAR_LINE + text);
}

/** Shows how far `work` has come, and lets Ctrl+C cancel it before it saves. */
export async function withProgress<Result>(work: () => Promise<Result>): Promise<Result> {
  const controller = new AbortController();
  const cancel = () => controller.abort();
  for (const signal of STOP_SIGNALS) process.once(signal, cancel);
  const onProgress = (progress: Progress) => showOnOneLine(lineOf(progress));
  try {
    return await asJob({ signal: controller.signal, onProgress }, work);
  } finally {
    showOnOneLine('');
    for (const signal of STOP_SIGNALS) process.off(signal, cancel);
  }
}
