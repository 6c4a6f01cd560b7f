import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

const COMMAND = join(import.meta.dirname, '../../dist/field-guide.js');

/** Runs the built command to its end. */
export function fieldGuide(
  args: string[],
  env = {},
): Promise<{ code: number; output: string; errors: string }> {
  return new Promise((resolve) => {
    execFile(process.execPath, [COMMAND, ...args], { env }, (error, output, errors) =>
      resolve({ code: Number(error?.code ?? 0), output, errors }),
    );
  });
}

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'field-guide-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Settings under which the command is killed just before its nth rename. */
export const killedAtRename = (nth: number) => ({
  NODE_OPTIONS: `--import=${new URL('killAtRename.mjs', import.meta.url).href}`,
  KILL_AT_RENAME: String(nth),
});
