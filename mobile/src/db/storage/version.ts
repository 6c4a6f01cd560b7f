import { Refusal } from '@field-guide/core';

import type { Values } from '../ports';
import { storing } from './storage';

/** Raise it with any change of format, migrate here, and add a fixture of the new store. */
export const STORE_VERSION = 1;

const VERSION_KEY = 'version';

export async function checkStoreVersion(values: Values): Promise<void> {
  const stored = await values.get(VERSION_KEY);
  if (stored === null) return storing(values.set(VERSION_KEY, String(STORE_VERSION)));
  if (Number(stored) > STORE_VERSION) {
    const message =
      'The data on this device was saved by a newer version of the app. Update the app to open it. Nothing has been changed.';
    throw new Refusal(409, 'newer_store', message);
  }
}
