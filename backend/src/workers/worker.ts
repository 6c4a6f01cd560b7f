import { Worker } from 'node:worker_threads';

import type { Progress } from '@field-guide/core/progress';
import workerpool from 'workerpool';

import { inline } from './inline';
import { asJob } from './job';
import { TASKS, type TaskName } from './tasks';

const PROGRESS_EVERY_MS = 100;

/** A thread of its own, as a parser never yields. It also ends a worker whose server has died. */
const WATCHDOG = `
  const { limitBytes, server } = require('node:worker_threads').workerData;
  setInterval(() => {
    const mustEnd = process.memoryUsage.rss() > limitBytes || process.ppid !== server;
    if (mustEnd) process.kill(process.pid, 'SIGKILL');
  }, 50);
`;

async function perform(name: string, input: unknown[]): Promise<unknown> {
  const task = (await TASKS[name as TaskName]()) as (...input: unknown[]) => unknown;
  return task(...input);
}

function performAsJob(name: string, input: unknown[]): Promise<unknown> {
  let last = { step: '', at: 0 };
  const onProgress = (progress: Progress) => {
    if (progress.step === last.step && Date.now() - last.at < PROGRESS_EVERY_MS) return;
    last = { step: progress.step, at: Date.now() };
    workerpool.workerEmit({ progress });
  };
  return asJob({ onProgress }, () => perform(name, input));
}

const workerData = { limitBytes: Number(process.argv[2]) * 1e6, server: process.ppid };
new Worker(WATCHDOG, { eval: true, execArgv: [], workerData }).unref();
// Ctrl-C reaches every process of a terminal, and the command decides what stops.
process.on('SIGINT', () => undefined);
inline.perform = perform;
workerpool.worker({ perform: performAsJob });
