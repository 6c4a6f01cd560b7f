import { mkdtempSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildApp } from '../app';
import type { Context } from '../context';
import { createInvitePath } from '../services/accounts/signIn';
import { convertStoredRecordings } from '../services/content/storedRecordings';
import { DEMO_POSITION, seedDemo } from '../services/demo/seed';
import { holdSpareRoom } from '../services/diskSpace';
// Loaded now, so that a broken image library stops the start and not a student's first photo.
import '../services/media/images';
import { readSettings, SetupError } from '../settings';
import { lockFolder } from '../startup/folderLock';
import { repeatChore } from '../startup/housekeeping';
import { openStore } from '../startup/openStore';
import { finishKilledRestore } from '../startup/swapData';

const GRACE_MS = 10_000;
const SPARE_ROOM_EVERY_MS = 60_000;
const CONVERT_EVERY_MS = 86_400_000;

/** Listens until the process is told to stop, and gives the address to open. */
async function listen(context: Context): Promise<string> {
  const { host, port } = context.settings;
  const app = await buildApp(context);
  await app.listen({ host, port }).catch(async ({ code }: NodeJS.ErrnoException) => {
    await app.close();
    context.close();
    throw new SetupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what is using it, or set PORT to another.`
        : `The server cannot listen on HOST ${host} and PORT ${port} (${code}).`,
    );
  });

  async function stop() {
    // Requests under way may finish; a device sends again whatever is cut off after that.
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
    await app.close();
    context.close();
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, stop);

  const shownHost = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host;
  const { port: taken } = app.server.address() as AddressInfo;
  return `http://${shownHost.includes(':') ? `[${shownHost}]` : shownHost}:${taken}`;
}

export async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  // This takes the lock by itself, so it comes first.
  finishKilledRestore(settings.dataDir, console.log);
  lockFolder(settings.dataDir);
  const context = await openStore(settings);
  repeatChore(context, SPARE_ROOM_EVERY_MS, () => holdSpareRoom(settings.dataDir));
  const address = await listen(context);
  repeatChore(context, CONVERT_EVERY_MS, () => convertStoredRecordings(context));
  console.log(`The field guide is running at ${address}/app/`);
  console.log(`Its data is in ${settings.dataDir}`);
  if (!settings.mail) console.log('SMTP_URL is not set, so sign-in codes are shown here.');
  const invitePath = createInvitePath(context);
  if (invitePath)
    console.log(`Open this link to become the first reviewer: ${address}${invitePath}`);
}

export async function demo(): Promise<void> {
  const dataDir = mkdtempSync(join(tmpdir(), 'field-guide-demo-'));
  process.on('exit', () => rmSync(dataDir, { recursive: true, force: true }));
  // Anyone who can reach the demo is its reviewer, so it takes no HOST, DATA_DIR or mail setting.
  const { PORT, WEB_DIR } = process.env;
  const settings = readSettings({ PORT, WEB_DIR, DATA_DIR: dataDir });
  const context = await openStore(settings, { demo: { position: DEMO_POSITION } });
  console.log('Loading the starter guide and a made-up class...');
  await seedDemo(context);
  const address = await listen(context);
  console.log(`The demo is running at ${address}/app/`);
  console.log(`Its student page is at ${address}/students`);
  console.log('Nothing is kept when it stops. Press Ctrl+C to stop it.');
}
