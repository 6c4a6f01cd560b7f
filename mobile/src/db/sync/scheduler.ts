import type { RecordKind } from '@field-guide/core';
import { coalesce, ignore } from '@field-guide/core/tasks';
import { createStore } from 'zustand/vanilla';

import { logAs } from '~/lib/errors/errorLog';

import type { Context } from '../context';
import { retryDelay } from './retries';
import { syncAccounts, type SyncParts } from './syncAccounts';

/** How often an open app asks for review results and changes to the guide. */
const POLL_MS = 30_000;

/** These are saved at every tap, so a run of taps is given time to become one edit. */
const TAPPED_KINDS: RecordKind[] = ['counts', 'scavenger-lists'];
const TAP_PAUSE_MS = 2000;

interface Parts extends SyncParts {
  updateGuide: () => Promise<void>;
}

/** Decides when to sync. */
export function createScheduler(context: Context, parts: Parts) {
  const { connection, accountList, dataByAccount, updateGuide } = parts;
  const { clock } = context;
  const store = createStore(() => ({ syncing: false, nextTryAt: null as number | null }));
  let isRunning = false;
  let inForeground = true;
  let isUrgent = false;
  let badRuns = 0;
  let cancelTimer = ignore;
  let cancelTapPause = ignore;

  function wakeAt(time: number | null) {
    cancelTimer();
    const isWanted = time !== null && isRunning && connection.link.getState().hasNetwork;
    if (isWanted) cancelTimer = clock.after(Math.max(0, time - clock.now()), () => void run());
    store.setState({ nextTryAt: isWanted ? time : null });
  }

  function nextWake(lastStart: number): number | null {
    const retries = accountList
      .signedIn()
      .flatMap(({ key }) => [...dataByAccount.of(key).store.getState().changes.values()])
      .flatMap(({ nextTryAt }) => (nextTryAt && nextTryAt > lastStart ? nextTryAt : []));
    if (badRuns > 0) retries.push(clock.now() + retryDelay(badRuns));
    if (inForeground) retries.push(clock.now() + POLL_MS);
    return retries.length > 0 ? Math.min(...retries) : null;
  }

  async function syncEverything(urgent: boolean): Promise<boolean> {
    const { url, health } = connection.server.getState();
    const { hasNetwork, serverAnswers } = connection.link.getState();
    if (!url || (!hasNetwork && !urgent)) return true;
    // With nobody signed in, no other request would notice that the server is back.
    if (!health || !hasNetwork || (!serverAnswers && !accountList.active())) {
      await connection.checkHealth();
    }
    const [wentWell] = await Promise.all([
      syncAccounts(context, parts, urgent),
      updateGuide().catch(logAs('guide.update')),
    ]);
    return wentWell;
  }

  const run = coalesce(async () => {
    if (!isRunning) return;
    const urgent = isUrgent;
    const start = clock.now();
    isUrgent = false;
    store.setState({ syncing: urgent || connection.link.getState().hasNetwork });
    const wentWell = await syncEverything(urgent).catch(logAs('sync.run', false));
    badRuns = wentWell ? 0 : badRuns + 1;
    wakeAt(nextWake(start));
    store.setState({ syncing: false });
  });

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
    connection.link.setState({
      hasNetwork,
      ...(hasNetwork && wasCutOff && { serverAnswers: true }),
    });
    if (!hasNetwork) wakeAt(null);
    else void (wasCutOff ? now() : run());
  }

  async function onForeground(isShown: boolean) {
    inForeground = isShown;
    // A suspended app hears of no change of network.
    if (isShown) onNetwork(await context.hasNetwork.read());
  }

  /** Gives the function that stops it. */
  async function start() {
    const stopWatching = [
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

  return { store, start, run, now, afterWrite };
}
