import { Refusal } from '@field-guide/core';

import type { Context } from '../context';
import type { Values } from '../ports';
import { STORE_STEPS } from './steps';
import { storing } from './writeFailures';

export const STORE_VERSION = Math.max(...STORE_STEPS.map(({ version }) => version));

const VERSION_KEY = 'version';

/** Null for a new store. One that a newer release has written is refused. */
export async function readStoreVersion(values: Values): Promise<number | null> {
  const stored = await values.get(VERSION_KEY);
  if (stored === null) return null;
  if (Number(stored) > STORE_VERSION) {
    const message =
      'The data on this device was saved by a newer version of the app. Update the app to open it. Nothing has been changed.';
    throw new Refusal(409, 'newer_store', message);
  }
  return Number(stored);
}

/** The version is stored after each step, so a kill repeats that step and no earlier one. */
export function migrateStore(context: Context): Promise<void> {
  const { values, lock } = context;
  const storeVersion = (version: number) => storing(values.set(VERSION_KEY, String(version)));

  // A second tab waits here, and then finds nothing left to do.
  return lock(VERSION_KEY, async () => {
    const stored = await readStoreVersion(values);
    if (stored === null) return storeVersion(STORE_VERSION);
    for (const step of STORE_STEPS.filter(({ version }) => version > stored)) {
      await step.run(context);
      await storeVersion(step.version);
    }
  });
}
