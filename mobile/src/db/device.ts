import { Refusal, type RecordKind } from '@field-guide/core';
import { createStore } from 'zustand/vanilla';

import { logAs, logError } from '~/lib/errors/errorLog';

import { createAccounts } from './accounts/accounts';
import { createOnlineApi } from './accounts/onlineApi';
import { createTabletSetUp } from './accounts/tablet';
import { createAccountList } from './accounts/accountList';
import { createConnection } from './connection';
import type { Context } from './context';
import { createGuide } from './guide/guide';
import { createNameList } from './names/nameList';
import { createNameTakes } from './names/nameTakes';
import type { Ports } from './ports';
import { createPreferences } from './preferences';
import { createDataByAccount } from './records/dataByAccount';
import { createUnfinishedForms } from './records/unfinishedForms';
import { mergeTwins } from './records/mergeTwins';
import { createPhotos } from './records/photos';
import { createRecords } from './records/records';
import type { RecordView } from './records/views';
import { createSessionStore, deriveSession } from './session';
import { createSections } from './storage/section';
import { createStorage } from './storage/storage';
import { migrateStore } from './storage/version';
import { createScheduler } from './sync/scheduler';
import { createSyncStatus } from './sync/status';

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
    session.setState((old) => deriveSession(old, accountList, dataByAccount), true);

  const preferences = createPreferences(context);
  const connection = createConnection(context);
  const dataByAccount = createDataByAccount(context, updateSession);
  const accountList = createAccountList(context, connection, dataByAccount);
  const guide = createGuide(context, { connection, accountList, preferences });
  const parts = { connection, accountList, dataByAccount };
  const scheduler = createScheduler(context, {
    ...parts,
    updateGuide: guide.update,
    updateRestricted: guide.updateRestricted,
  });
  const status = createSyncStatus({ ...parts, session, outcomes: scheduler.outcomes });
  accountList.store.subscribe(updateSession);
  connection.server.subscribe(updateSession);

  let starting: Promise<void> | undefined;
  let stoppers: (() => void)[] = [];

  const everyonesData = () =>
    accountList.store.getState().accounts.map(({ key }) => dataByAccount.of(key));

  /** The badge counts everyone's queue, so it is not shown until all are read. */
  async function loadAccounts() {
    await accountList.refresh();
    await Promise.all(everyonesData().map((data) => data.refresh().catch(logAs('storage.read'))));
  }

  async function open() {
    await migrateStore(context);
    await Promise.all([preferences.load(), connection.load()]);
    await Promise.all([loadAccounts(), guide.load()]);
    stoppers = [context.sections.followPeers(), await scheduler.start(), guide.start()];
    startup.setState({ ready: true });

    for (const accountData of everyonesData()) {
      mergeTwins(context, accountData).catch(logAs('storage.read'));
    }
    void scheduler.run();
  }

  function start(): Promise<void> {
    starting ??= open().catch((error: unknown) => {
      logError('app.start', error);
      startup.setState({ problem: error instanceof Refusal ? error.message : CANNOT_OPEN });
    });
    return starting;
  }

  const list = <Kind extends RecordKind>(kind: Kind): RecordView<Kind>[] =>
    session.getState().records[kind];

  /** A form may keep itself once more as it closes, after its author has signed out. */
  async function setScreenState(key: string, value: unknown) {
    const account = accountList.active();
    if (account) await dataByAccount.of(account.key).setScreenState(key, value);
  }

  /** The name recorder's storage, for whoever is signed in now. */
  function names() {
    const account = accountList.requireActive();
    const accountData = dataByAccount.of(account.key);
    return {
      takes: createNameTakes(context, accountData, () => void scheduler.run()),
      list: createNameList(context, accountData, accountList.senderFor(account)),
    };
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
    setUpTablet: createTabletSetUp(context, parts, scheduler.now),
    api: createOnlineApi(accountList),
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
    photos: createPhotos(context, accountList, dataByAccount),
    unfinishedForms: createUnfinishedForms(context, accountList, dataByAccount),
    names,
    screenState: {
      get: <Value>(key: string) => session.getState().screenState.get(key) as Value | undefined,
      set: setScreenState,
      remove: (key: string) => setScreenState(key, undefined),
    },
    sync: { store: scheduler.store, status, now: scheduler.now, whenDue: scheduler.run },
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
