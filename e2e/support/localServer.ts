import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildApp } from '../../backend/src/app';
import type { Context } from '../../backend/src/context';
import { createInvitePath } from '../../backend/src/services/accounts/signIn';
import { DEMO_POSITION, seedDemo } from '../../backend/src/services/demo/seed';
import { readSettings } from '../../backend/src/settings';
import { openStore } from '../../backend/src/startup/openStore';
import type { Server } from './server';
import { createTerminal } from './terminal';

export { stopWorkers } from '../../backend/src/workers/pool';

// The real server in the test's own process. The command would spend most of a short test's time
// loading the same libraries again, and starting the same workers.

const DEMO: Context['demo'] = { position: DEMO_POSITION };

const newFolder = () => mkdtemp(path.join(tmpdir(), 'field-guide-'));

/** Gives a data folder with the demo's guide and class, for servers to copy. */
export async function seedDemoFolder(): Promise<string> {
  const DATA_DIR = await newFolder();
  const context = await openStore(readSettings({ DATA_DIR }), { demo: DEMO });
  await seedDemo(context);
  context.close();
  return DATA_DIR;
}

/** Listens on a free port and a new data folder: an empty one, or a copy of the demo's. */
export async function start(settings = {}, demoFolder?: string): Promise<Server> {
  const dataDir = await newFolder();
  if (demoFolder) await cp(demoFolder, dataDir, { recursive: true });
  const { print, codes } = createTerminal();
  const context = await openStore(readSettings({ DATA_DIR: dataDir, ...settings }), {
    print,
    demo: demoFolder ? DEMO : null,
  });
  const app = await buildApp(context);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const invitePath = createInvitePath(context);

  return {
    url,
    dataDir,
    pid: process.pid,
    ...codes,
    reviewerLink: async () => `${url}${invitePath}`,
    async stop() {
      app.server.closeAllConnections();
      await app.close();
      context.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
