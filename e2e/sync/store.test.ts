import { randomUUID } from 'node:crypto';

import { guideUpdateSchema, userSchema } from '@field-guide/core';
import { createLocalLock } from '@field-guide/core/tasks';
import { afterEach, expect, test, vi } from 'vitest';

import { adoptText } from '~/db/guide/contents';
import { adoptItem, readItem } from '~/db/records/items';
import { createSections } from '~/db/storage/section';
import { STORE_STEPS } from '~/db/storage/steps';
import { migrateStore, STORE_VERSION } from '~/db/storage/version';

import released from '../../mobile/test/fixtures/store-1.json';

afterEach(() => void vi.restoreAllMocks());

/** What browser tabs share. */
function sharedStorage(version: number) {
  const stored = new Map([['version', String(version)]]);
  const ports: any = {
    values: {
      get: async (key) => stored.get(key) ?? null,
      set: async (key, text) => void stored.set(key, text),
    },
    lock: createLocalLock(),
    peers: { announce() {} },
    newId: randomUUID,
  };
  return { stored, ports };
}

test('the steps are numbered without a gap', () => {
  expect(STORE_STEPS.map(({ version }) => version)).toEqual(STORE_STEPS.map((_, at) => at + 2));
});

test('two tabs that start at once run each step once', async () => {
  const { stored, ports } = sharedStorage(1);
  const runs = STORE_STEPS.map((step) => vi.spyOn(step, 'run').mockResolvedValue());
  await Promise.all([migrateStore(ports), migrateStore(ports)]);
  for (const run of runs) expect(run).toHaveBeenCalledOnce();
  expect(stored.get('version')).toBe(String(STORE_VERSION));
});

test('an open tab stops writing once a newer release has migrated the store', async () => {
  const { stored, ports } = sharedStorage(STORE_VERSION);
  const section = createSections(ports).define('guide', async () => {});
  const write = vi.fn(async () => {});
  await section.change(write);
  stored.set('version', String(STORE_VERSION + 1));
  await expect(section.change(write)).rejects.toThrow('Update the app');
  expect(write).toHaveBeenCalledOnce();
});

test('every field added since the first release has a default', () => {
  const fileEnding = (ending: string) =>
    JSON.parse(Object.entries(released.files).find(([name]) => name.endsWith(ending))![1]);

  const { version, settings, content } = adoptText(fileEnding('text.json'));
  const update = { version, settings, changed: content, full: true, removed: [] };
  expect(guideUpdateSchema.safeParse(update).error).toBeUndefined();

  for (const item of Object.values<any>(fileEnding('confirmed.json').items)) {
    expect(readItem(adoptItem(item))).not.toHaveProperty('unreadable');
  }
  const [{ user }] = JSON.parse(released.values.accounts).accounts;
  expect(userSchema.safeParse(user).error).toBeUndefined();
});
