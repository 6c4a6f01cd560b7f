import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { unzipSync } from 'fflate';

import { TestServer } from '../harness';

export const fixturePath = (name: string) =>
  join(import.meta.dirname, '../fixtures/schema-1', name);

interface Released {
  writtenAt: string;
  /** Each person's answers from the released server, by path. */
  people: { email: string; role: any; token: string; answers: Record<string, any> }[];
}

export const released: Released = JSON.parse(readFileSync(fixturePath('answers.json'), 'utf8'));

export function unzipFixture(name: string, folder: string): void {
  for (const [path, bytes] of Object.entries(unzipSync(readFileSync(fixturePath(name))))) {
    if (path.endsWith('/')) continue;
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), bytes);
  }
}

/** Tokens lapse and sightings grow too old to send, so it is the day the fixtures were written. */
export async function startOnReleaseDay(env: Record<string, string>): Promise<TestServer> {
  const server = new TestServer({ env });
  server.setTime(released.writtenAt);
  await server.start();
  return server;
}
