import { createStore } from 'zustand/vanilla';

import type { Context } from '../context';
import type { NameTake } from '../names/take';
import { schemaStamp } from '../storage/schemaStamp';
import { recordKey, type Change } from './change';
import { adoptItem, isRecordKind, recordWithDefaults, type StoredItem } from './items';

/** What the server has confirmed. It grows for years, so it is a file. */
export interface Confirmed {
  epoch: string | null;
  userId: string | null;
  cursor: string | null;
  /** The `schemaStamp` under which all up to the cursor was fetched. */
  schemas?: string;
  /** The server describes the user in terms that this release does not know. */
  isUserUnreadable?: boolean;
  /** By `recordKey`. Deletions stay, to be sent again after a restore. */
  items: Record<string, StoredItem>;
  /** The server's URL for each photo on this device that it has been sent. */
  photoUrls: Record<string, string>;
  /** Uploads that nothing here names any more, until the server has been told. */
  droppedUrls?: string[];
  /** The sightings that were firsts at their areas at the last sync. */
  firstIds?: string[];
  /** Reviews from before this time are not announced here. It is set at the first sync. */
  newsSince?: number;
}

export interface AccountDataState {
  confirmed: Confirmed;
  /** The queue, by `recordKey`. Each change is a stored value of its own. */
  changes: ReadonlyMap<string, Change>;
  /** A reviewer's recorded names, by id. They wait beside the queue, in the same way. */
  takes: ReadonlyMap<string, NameTake>;
  screenState: ReadonlyMap<string, unknown>;
}

export interface AccountDataWriter {
  queue(change: Change): Promise<void>;
  dequeue(...keys: string[]): Promise<void>;
  putTake(take: NameTake): Promise<void>;
  removeTake(id: string): Promise<void>;
  confirm(confirmed: Partial<Confirmed>): Promise<void>;
}

const EMPTY: AccountDataState = {
  confirmed: { epoch: null, userId: null, cursor: null, items: {}, photoUrls: {} },
  changes: new Map(),
  takes: new Map(),
  screenState: new Map(),
};

/** All that the server has yet to get from an account. */
export const unsentOf = ({ changes, takes }: AccountDataState) => [
  ...changes.values(),
  ...takes.values(),
];

function edited<Value>(map: ReadonlyMap<string, Value>, key: string, value: Value | undefined) {
  const copy = new Map(map);
  if (value === undefined) copy.delete(key);
  else copy.set(key, value);
  return copy;
}

function adoptConfirmed(confirmed: Confirmed): Confirmed {
  const items = Object.entries(confirmed.items).map(
    ([key, item]) => [key, adoptItem(item)] as const,
  );
  return { ...confirmed, items: Object.fromEntries(items) };
}

/** A change may have waited through an update. One of an unknown kind stays stored, unsent. */
function adoptQueue(stored: Map<string, Change>): Map<string, Change> {
  const changes = new Map<string, Change>();
  for (const [key, change] of stored) {
    const { kind, record } = change;
    if (!isRecordKind(kind)) continue;
    changes.set(key, { ...change, record: record && recordWithDefaults(kind, record) });
  }
  return changes;
}

/** All that the device stores for one account. */
export function createAccountData(context: Context, accountKey: string) {
  const { storage, sections, values, files } = context;
  const root = `accounts/${accountKey}`;
  const confirmedFile = `${root}/confirmed.json`;
  const queuePrefix = `${root}/queue/`;
  const takePrefix = `${root}/takes/`;
  // The stored name is older than the name in the code.
  const screenStatePrefix = `${root}/kept/`;
  const photoFolder = `${root}/photos`;
  const formFolder = `${root}/forms`;
  const store = createStore<AccountDataState>(() => EMPTY);
  let hasReadScreenState = false;

  const section = sections.define(root, async () => {
    const [stored, queue, takes, screenState] = await Promise.all([
      storage.readFile<Confirmed>(confirmedFile, (value) => value.items && value.photoUrls),
      storage.readAll<Change>(
        queuePrefix,
        ({ kind, edits, record, deleting }) =>
          kind && Array.isArray(edits) && (deleting || record?.createdAt),
      ),
      storage.readAll<NameTake>(takePrefix, ({ id, file, speaker }) => id && file && speaker),
      // Another tab's half-typed form must not replace this one's.
      hasReadScreenState ? null : storage.readAll<unknown>(screenStatePrefix, () => true),
    ]);
    hasReadScreenState = true;
    const isOwn = stored?.schemas === (await schemaStamp(context));
    const confirmed = stored && !isOwn ? adoptConfirmed(stored) : stored;
    const changes = adoptQueue(queue);
    store.setState({
      confirmed: confirmed ?? EMPTY.confirmed,
      changes,
      takes,
      ...(screenState && { screenState }),
    });
  });

  // Memory follows storage, so a screen never shows as saved what a restart would lose.
  const writer: AccountDataWriter = {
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
    async putTake(take) {
      await storage.write(takePrefix + take.id, take);
      store.setState(({ takes }) => ({ takes: edited(takes, take.id, take) }));
    },
    async removeTake(id) {
      await values.remove(takePrefix + id);
      store.setState(({ takes }) => ({ takes: edited(takes, id, undefined) }));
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
    formFolder,
    refresh: section.refresh,

    write: <Result>(
      task: (writer: AccountDataWriter, state: AccountDataState) => Promise<Result>,
    ) => section.change(() => task(writer, store.getState())),

    /** Undefined removes the value. */
    setScreenState(key: string, value: unknown): Promise<void> {
      store.setState(({ screenState }) => ({ screenState: edited(screenState, key, value) }));
      if (value === undefined) return values.remove(screenStatePrefix + key);
      return storage.write(screenStatePrefix + key, value);
    },

    /** Every text outside the records that may name a photo: forms, unread changes, damaged values. */
    async looseTexts(): Promise<string[]> {
      const stored = (await values.getAll(`${root}/`)).map(([, text]) => text);
      const setAside = (await storage.readSetAside()).map(({ text }) => text);
      return [...stored, ...setAside, JSON.stringify([...store.getState().screenState.values()])];
    },

    erase: () =>
      section.change(async () => {
        for (const [key] of await values.getAll(`${root}/`)) await values.remove(key);
        const damaged = (await storage.readSetAside()).filter(({ text }) => text.startsWith(root));
        const names = [...(await files.list(photoFolder)), ...damaged.map(({ name }) => name)];
        names.push(...(await files.list(formFolder)));
        for (const name of [...names, confirmedFile]) await files.remove(name);
        store.setState(EMPTY);
      }),
  };
}

export type AccountData = ReturnType<typeof createAccountData>;
