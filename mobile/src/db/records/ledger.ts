import { RECORDS, type SyncItem } from '@field-guide/core';
import { createStore } from 'zustand/vanilla';

import type { Context } from '../context';
import { recordKey, type Change } from './change';

/** What the server has confirmed. It grows for years, so it is a file. */
export interface Confirmed {
  epoch: string | null;
  userId: string | null;
  cursor: string | null;
  /** By `recordKey`. Deletions stay, to be sent again after a restore. */
  items: Record<string, SyncItem>;
  /** The server's URL for each photo on this device that it has been sent. */
  photoUrls: Record<string, string>;
}

export interface LedgerState {
  confirmed: Confirmed;
  /** The queue, by `recordKey`. Each change is a stored value of its own. */
  changes: ReadonlyMap<string, Change>;
  kept: ReadonlyMap<string, unknown>;
}

export interface LedgerWriter {
  queue(change: Change): Promise<void>;
  dequeue(...keys: string[]): Promise<void>;
  confirm(confirmed: Partial<Confirmed>): Promise<void>;
}

const EMPTY: LedgerState = {
  confirmed: { epoch: null, userId: null, cursor: null, items: {}, photoUrls: {} },
  changes: new Map(),
  kept: new Map(),
};

function edited<Value>(map: ReadonlyMap<string, Value>, key: string, value: Value | undefined) {
  const copy = new Map(map);
  if (value === undefined) copy.delete(key);
  else copy.set(key, value);
  return copy;
}

/** All that the device stores for one account. */
export function createLedger({ storage, sections, values, files }: Context, accountKey: string) {
  const root = `accounts/${accountKey}`;
  const confirmedFile = `${root}/confirmed.json`;
  const queuePrefix = `${root}/queue/`;
  const keptPrefix = `${root}/kept/`;
  const photoFolder = `${root}/photos`;
  const store = createStore<LedgerState>(() => EMPTY);
  let hasReadKept = false;

  const section = sections.define(root, async () => {
    const [confirmed, changes, kept] = await Promise.all([
      storage.readFile<Confirmed>(confirmedFile, (value) => value.items && value.photoUrls),
      storage.readAll<Change>(
        queuePrefix,
        ({ kind, edits, record, deleting }) =>
          kind && kind in RECORDS && Array.isArray(edits) && (deleting || record?.createdAt),
      ),
      // Another tab's half-typed form must not replace this one's.
      hasReadKept ? null : storage.readAll<unknown>(keptPrefix, () => true),
    ]);
    hasReadKept = true;
    store.setState({ confirmed: confirmed ?? EMPTY.confirmed, changes, ...(kept && { kept }) });
  });

  // Memory follows storage, so a screen never shows as saved what a restart would lose.
  const writer: LedgerWriter = {
    async queue(change) {
      const key = recordKey(change.kind, change.id);
      await storage.write(queuePrefix + key, change);
      store.setState(({ changes }) => ({ changes: edited(changes, key, change) }));
    },
    async dequeue(...keys) {
      const changes = new Map(store.getState().changes);
      try {
        for (const key of keys) {
          await values.remove(queuePrefix + key);
          changes.delete(key);
        }
      } finally {
        store.setState({ changes });
      }
    },
    async confirm(news) {
      const confirmed = { ...store.getState().confirmed, ...news };
      await storage.writeFile(confirmedFile, confirmed);
      store.setState({ confirmed });
    },
  };

  return {
    store,
    photoFolder,
    refresh: section.refresh,

    write: <Result>(task: (writer: LedgerWriter, state: LedgerState) => Promise<Result>) =>
      section.change(() => task(writer, store.getState())),

    /** Undefined removes the value. */
    keep(key: string, value: unknown): Promise<void> {
      store.setState(({ kept }) => ({ kept: edited(kept, key, value) }));
      if (value === undefined) return values.remove(keptPrefix + key);
      return storage.write(keptPrefix + key, value);
    },

    /** Every text outside the records that may name a photo: any tab's forms, and damaged values. */
    async looseTexts(): Promise<string[]> {
      const stored = (await values.getAll(keptPrefix)).map(([, text]) => text);
      const setAside = (await storage.readSetAside()).map(({ text }) => text);
      return [...stored, ...setAside, JSON.stringify([...store.getState().kept.values()])];
    },

    erase: () =>
      section.change(async () => {
        for (const [key] of await values.getAll(`${root}/`)) await values.remove(key);
        const damaged = (await storage.readSetAside()).filter(({ text }) => text.startsWith(root));
        const names = [...(await files.list(photoFolder)), ...damaged.map(({ name }) => name)];
        for (const name of [...names, confirmedFile]) await files.remove(name);
        store.setState(EMPTY);
      }),
  };
}

export type Ledger = ReturnType<typeof createLedger>;
