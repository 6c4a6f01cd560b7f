import type { RecordKind } from '@field-guide/core';
import { coalesce, ignore } from '@field-guide/core/tasks';
import { createStore } from 'zustand/vanilla';

import { isUnauthorized } from '~/lib/api/ApiError';

import type { Context } from '../context';
import { unsentOf } from '../records/accountData';
import { createLanes, GUIDE_LANE, SERVER_LANE, SIGN_OUT_LANE } from './lanes';
import { revokeTokens, syncAccount, type AccountSyncParts } from './syncAccounts';

/** How often an open app asks for review results and changes to the guide. */
const POLL_MS = 30_000;

/** These are saved at every tap, so a run of taps is given time to become one edit. */
const TAPPED_KINDS: RecordKind[] = ['counts', 'scavenger-lists'];
const TAP_PAUSE_MS = 2000;

interface Parts extends AccountSyncParts {
  updateGuide: () => Promise<void>;
}

/** Decides when to sync. */
export function createScheduler(context: Context, parts: Parts) {
  const { connection, accountList, dataByAccount, updateGuide } = parts;
  const { clock } = context;
  const store = createStore(() => ({ syncing: false, nextTryAt: null as number | null }));
  const lanes = createLanes(context);
  const urgentAccounts = new Set<string>();
  let isRunning = false;
  let inForeground = true;
  let isUrgent = false;
  let lastStart = 0;
  let lastRound: Promise<unknown> = Promise.resolve();
  let cancelTimer = ignore;
  let cancelTapPause = ignore;

  function wakeAt(time: number | null) {
    cancelTimer();
    const isWanted = time !== null && isRunning && connection.link.getState().hasNetwork;
    if (isWanted) cancelTimer = clock.after(Math.max(0, time - clock.now()), () => void run());
    store.setState({ nextTryAt: isWanted ? time : null });
  }

  function nextWake(): number | null {
    const ofRecords = accountList
      .signedIn()
      .flatMap(({ key }) => unsentOf(dataByAccount.of(key).store.getState()))
      .flatMap(({ nextTryAt }) => nextTryAt ?? []);
    const ofLanes = [...lanes.store.getState().setbacks.values()].map(({ retryAt }) => retryAt);
    const retries = [...ofRecords, ...ofLanes].filter((time) => time > lastStart);
    if (inForeground) retries.push(clock.now() + POLL_MS);
    return retries.length > 0 ? Math.min(...retries) : null;
  }

  async function reachServer() {
    await accountList.refresh();
    const { health } = connection.server.getState();
    const { hasNetwork, serverAnswers } = connection.link.getState();
    // With nobody signed in, no other request would notice that the server is back.
    if (!health || !hasNetwork || (!serverAnswers && !accountList.active())) {
      await connection.checkHealth();
    }
  }

  /** A refused token is dropped, and someone else's may still open the guide. */
  const readGuide = () =>
    updateGuide().catch((error: unknown) => {
      if (!isUnauthorized(error)) throw error;
      return updateGuide();
    });

  function runLanes(urgent: boolean) {
    const ofAccounts = accountList.store.getState().accounts.map(({ key }) => {
      if (urgent) urgentAccounts.add(key);
      return lanes.run(key, () => syncAccount(context, parts, key, urgentAccounts.delete(key)));
    });
    const runs = [
      ...ofAccounts,
      lanes.run(GUIDE_LANE, readGuide),
      lanes.run(SIGN_OUT_LANE, () => revokeTokens(parts)),
    ];
    return Promise.all(runs.map((one) => one.then(() => wakeAt(nextWake()))));
  }

  /** Ends once the lanes have been started, so that a slow one does not delay the next round. */
  const startRound = coalesce(async () => {
    const urgent = isUrgent;
    isUrgent = false;
    const isWorthTrying = urgent || connection.link.getState().hasNetwork;
    if (!isRunning || !connection.server.getState().url || !isWorthTrying) return;
    lastStart = clock.now();
    store.setState({ syncing: true });
    await lanes.attempt(SERVER_LANE, reachServer);
    if (lanes.store.getState().setbacks.has(SERVER_LANE)) wakeAt(nextWake());
    else lastRound = runLanes(urgent);
  });

  let runsUnderWay = 0;

  async function run() {
    runsUnderWay += 1;
    await startRound();
    await lastRound;
    runsUnderWay -= 1;
    if (runsUnderWay === 0) store.setState({ syncing: false });
  }

  /** Sends all that is pending, without waiting for its timer. */
  function now(): Promise<void> {
    isUrgent = true;
    return run();
  }

  function afterWrite(kind: RecordKind) {
    cancelTapPause();
    if (TAPPED_KINDS.includes(kind)) cancelTapPause = clock.after(TAP_PAUSE_MS, () => void run());
    else void run();
  }

  function onNetwork(hasNetwork: boolean) {
    const wasCutOff = !connection.link.getState().hasNetwork;
    if (!hasNetwork) lanes.outdate();
    connection.link.setState({
      hasNetwork,
      ...(hasNetwork && wasCutOff && { serverAnswers: true }),
    });
    if (!hasNetwork) wakeAt(null);
    else void (wasCutOff ? now() : run());
  }

  async function onForeground(isShown: boolean) {
    if (isShown && !inForeground) lanes.outdate();
    inForeground = isShown;
    // A suspended app hears of no change of network.
    if (isShown) onNetwork(await context.hasNetwork.read());
  }

  /** What the server sends depends on who asks, and on their class. */
  function watchUser() {
    const asker = () => `${accountList.active()?.token} ${accountList.active()?.user.classId}`;
    let lastAsker = asker();
    return accountList.store.subscribe(() => {
      if (asker() === lastAsker) return;
      lastAsker = asker();
      if (!accountList.active()) return;
      lanes.outdate();
      void run();
    });
  }

  /** Gives the function that stops it. */
  async function start() {
    const stopWatching = [
      watchUser(),
      context.hasNetwork.watch(onNetwork),
      context.inForeground.watch((isShown) => void onForeground(isShown)),
    ];
    inForeground = await context.inForeground.read();
    connection.link.setState({ hasNetwork: await context.hasNetwork.read() });
    isRunning = true;
    return () => {
      isRunning = false;
      wakeAt(null);
      cancelTapPause();
      stopWatching.forEach((stop) => stop());
    };
  }

  return { store, outcomes: lanes.store, start, run, now, afterWrite };
}
