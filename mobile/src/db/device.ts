import { Refusal, type RecordKind } from '@field-guide/core';
import { ignore } from '@field-guide/core/tasks';
import { createStore } from 'zustand/vanilla';

import { createAccounts } from './accounts/accounts';
import { createOnlineApi } from './accounts/onlineApi';
import { createRegister } from './accounts/register';
import { createConnection } from './connection';
import type { Context } from './context';
import { createGuide } from './guide/guide';
import type { Ports } from './ports';
import { createPreferences } from './preferences';
import { createLedgers } from './records/ledgers';
import { createPhotos } from './records/photos';
import { createRecords } from './records/records';
import type { RecordView } from './records/views';
import { createSessionStore, deriveSession } from './session';
import { createSections } from './storage/section';
import { createStorage } from './storage/storage';
import { checkStoreVersion } from './storage/version';
import { createScheduler } from './sync/scheduler';

export interface Startup {
  ready: boolean;
  problem: string | null;
}

const CANNOT_OPEN =
  "The app cannot open this device's storage. Close the app and open it again. In a browser, allow this site to save data.";

/** Everything between the screens and the server. It has no React in it, and runs in Node too. */
export function createDevice(ports: Ports) {
  const context: Context = {
    ...ports,
    storage: createStorage(ports),
    sections: createSections(ports),
  };
  const startup = createStore<Startup>(() => ({ ready: false, problem: null }));
  const session = createSessionStore();
  const updateSession = (): void =>
    session.setState((old) => deriveSession(old, register, ledgers), true);

  const preferences = createPreferences(context);
  const connection = createConnection(context);
  const ledgers = createLedgers(context, updateSession);
  const register = createRegister(context, connection, ledgers);
  const guide = createGuide(context, { connection, register, preferences });
  const parts = { connection, register, ledgers };
  const scheduler = createScheduler(context, { ...parts, updateGuide: guide.update });
  register.store.subscribe(updateSession);
  connection.server.subscribe(updateSession);

  let starting: Promise<void> | undefined;
  let stoppers: (() => void)[] = [];

  async function open() {
    await checkStoreVersion(ports.values);
    await Promise.all([preferences.load(), connection.load()]);
    await Promise.all([register.refresh(), guide.load()]);
    stoppers = [context.sections.followPeers(), await scheduler.start(), guide.start()];
    startup.setState({ ready: true });

    // The first screen does not wait for other people's queues to be counted.
    for (const { key } of register.onThisServer()) ledgers.of(key).refresh().catch(ignore);
    void scheduler.run();
  }

  function start(): Promise<void> {
    starting ??= open().catch((error: unknown) =>
      startup.setState({ problem: error instanceof Refusal ? error.message : CANNOT_OPEN }),
    );
    return starting;
  }

  const list = <Kind extends RecordKind>(kind: Kind): RecordView<Kind>[] =>
    session.getState().records[kind];

  /** A form may keep itself once more as it closes, after its author has signed out. */
  async function keep(key: string, value: unknown) {
    const account = register.active();
    if (account) await ledgers.of(account.key).keep(key, value);
  }

  return {
    start,
    stop: () => stoppers.splice(0).forEach((stop) => stop()),
    newId: ports.newId,
    startup,
    session,
    preferences: { store: preferences.store, set: preferences.set },
    server: { store: connection.server, link: connection.link, connect: connection.connect },
    accounts: createAccounts(context, { ...parts, requestSync: () => void scheduler.run() }),
    api: createOnlineApi(register),
    records: {
      ...createRecords(context, {
        ...parts,
        guide: guide.store.getState,
        onWrite: scheduler.afterWrite,
      }),
      list,
      get: <Kind extends RecordKind>(kind: Kind, id: string) =>
        list(kind).find(({ record }) => record.id === id),
    },
    photos: createPhotos(context, register, ledgers),
    kept: {
      get: <Value>(key: string) => session.getState().kept.get(key) as Value | undefined,
      set: keep,
      remove: (key: string) => keep(key, undefined),
    },
    sync: { store: scheduler.store, now: scheduler.now, whenDue: scheduler.run },
    guide: {
      store: guide.store,
      download: guide.download.store,
      open: guide.guideFiles.open,
      readJson: guide.guideFiles.readJson,
      checkFiles: guide.checkFiles,
      pause: guide.download.pause,
      resume: () => {
        void scheduler.run();
        return guide.download.resume();
      },
    },
  };
}

export type Device = ReturnType<typeof createDevice>;
