import { accessSync, constants, mkdirSync } from 'node:fs';
import { join } from 'node:path';

import type { Point } from '@field-guide/core';

import { DATABASE_FILE, MEDIA_FOLDER } from './installation';
import { openDatabase, type Db } from './models/database';
import { createCodeSender, type SendCode } from './services/accounts/mail';
import { backUpAutomatically } from './services/backup/automatic';
import { addDefaultActivities } from './services/content/defaultActivities';
import { SetupError, type Settings } from './settings';

/** All that a service needs of the world. */
export interface Context {
  settings: Settings;
  db: Db;
  mediaDir: string;
  now: () => Date;
  sendCode: SendCode;
  /** Writes a line to the terminal. */
  print: (line: string) => void;
  /** Null but in the demo. */
  demo: { position: Point } | null;
  close: () => void;
}

export type StoreOptions = Partial<Pick<Context, 'now' | 'sendCode' | 'print' | 'demo'>>;

export function prepareFolder(folder: string): void {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    accessSync(folder, constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new SetupError(`DATA_DIR must be a folder that can be written to: ${folder} (${code}).`);
  }
}

/** Opens the data folder, making or upgrading what it holds. */
export async function openStore(settings: Settings, options: StoreOptions = {}): Promise<Context> {
  const { now = () => new Date(), print = console.log, demo = null } = options;
  const mediaDir = join(settings.dataDir, MEDIA_FOLDER);
  prepareFolder(settings.dataDir);
  const db = await openDatabase(join(settings.dataDir, DATABASE_FILE), (client) =>
    backUpAutomatically(client, settings.dataDir, 'migration'),
  );
  prepareFolder(mediaDir);
  const sendCode = options.sendCode ?? createCodeSender(settings.mail, print);
  const close = () => void db.$client.close();
  const context = { settings, db, mediaDir, now, sendCode, print, demo, close };
  addDefaultActivities(context);
  return context;
}
