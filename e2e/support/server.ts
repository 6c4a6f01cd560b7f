import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { createTerminal } from './terminal';

const ROOT = path.join(import.meta.dirname, '../..');
export const COMMAND = path.join(ROOT, 'dist/field-guide.js');

export type Server = Awaited<ReturnType<typeof startServer>>;

/** Runs the built command on a free port and a new data folder, and reads what its terminal says. */
export async function startServer(command: 'serve' | 'demo', settings = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'field-guide-'));
  const child = spawn(process.execPath, [COMMAND, command], {
    cwd: ROOT,
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      DATA_DIR: dataDir,
      SMTP_URL: '',
      ...settings,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const { read, print, close, codes } = createTerminal();
  createInterface({ input: child.stdout }).on('line', print).on('close', close);

  return {
    url: await read(/(http:\/\/127\.0\.0\.1:\d+)/),
    dataDir,
    pid: child.pid!,
    ...codes,
    reviewerLink: () => read(/(http\S+invite=\S+)/),
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exited;
      await rm(dataDir, { recursive: true, force: true });
      return exitCode;
    },
  };
}
