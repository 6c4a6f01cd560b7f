import { monthAt } from '@field-guide/core';
import { devicesApi } from '@field-guide/core/api/devices';
import { ignore } from '@field-guide/core/tasks';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { noConnection } from '~/lib/api/ApiError';
import { requestOf } from '~/lib/api/calls';
import type { Send } from '~/lib/api/types';
import { logAs } from '~/lib/errors/errorLog';

import type { AccountList } from '../accounts/accountList';
import type { Connection } from '../connection';
import type { Context } from '../context';
import type { PreferenceStore } from '../preferences';
import { schemaStamp } from '../storage/schemaStamp';
import { isWriteFailure } from '../storage/writeFailures';
import {
  adoptText,
  applyUpdate,
  indexGuide,
  isGuideText,
  withRestricted,
  type Guide,
  type GuideText,
} from './contents';
import { afterFailedWrite, createDownload } from './download';
import { createGuideFiles } from './guideFiles';
import { squaresToHold } from './previousSquares';
import { createRestrictedParts } from './restrictedParts';
import { readGuideUpdate } from './updates';

const TEXT_FILE = 'guide/text.json';
const TEXT_TIMEOUT_MS = 120_000;
const MONTH_CHECK_MS = 60_000;

interface StoredText extends GuideText {
  server: string;
  /** The `schemaStamp` under which it was fetched. */
  schemas?: string;
}

interface Parts {
  connection: Connection;
  accountList: AccountList;
  preferences: PreferenceStore;
}

/** The one copy of the guide that everyone on this device shares, with the user's restricted part. */
export function createGuide(context: Context, { connection, accountList, preferences }: Parts) {
  const store = createStore<Guide>(() => indexGuide(null));
  const serverUrl = () => connection.server.getState().url;
  const reader = () => accountList.active() ?? accountList.signedIn()[0];
  let text: StoredText | null = null;
  let isStarted = false;
  let drawnFrom: unknown[] = [];
  let stopMonthCheck = ignore;
  const restricted = createRestrictedParts(context, accountList, redraw);

  const send: Send = async (request) => {
    const account = restricted.holderOf(request.path) ?? reader();
    if (!account) throw noConnection();
    return accountList.senderFor(account)(request);
  };
  const guide = store.getState;
  const guideFiles = createGuideFiles(context, guide, send);
  const canFetch = () => isStarted && connection.link.getState().hasNetwork && Boolean(reader());
  const download = createDownload(context, {
    guide,
    guideFiles,
    preferences,
    canFetch,
    afterRun: showArrivedSquares,
  });

  function show(next: StoredText | null) {
    text = next?.server === serverUrl() ? next : null;
    drawnFrom = [];
    redraw();
  }

  /** Shows the guide for whoever has the device, in the month that its clock gives. */
  function redraw() {
    const held = restricted.ofEachHolder();
    const own = held.find(({ account }) => account.key === accountList.active()?.key)?.part;
    const month = own && monthAt(context.clock.now(), own.settings.timeZone);
    stopMonthCheck();
    if (own && isStarted) stopMonthCheck = context.clock.after(MONTH_CHECK_MS, redraw);

    const sources = [text, own, month, ...held.map(({ part }) => part)];
    if (shallow(sources, drawnFrom)) return;
    drawnFrom = sources;
    const shown = text && own && month ? withRestricted(text, own, month) : text;
    const files = held.flatMap(({ part }) => part.content['media-assets'].map(({ file }) => file));
    store.setState(indexGuide(shown, files), true);
    if (isStarted) void download.run();
  }

  async function dropSignedOut() {
    if (await restricted.tidy()) await download.run();
  }

  // Ahead of the session, so that no screen has the new user with the last one's guide.
  accountList.store.subscribe(() => {
    redraw();
    if (isStarted) dropSignedOut().catch(logAs('storage.write'));
  });

  const section = context.sections.define('guide', async () => {
    const stored = await context.storage.readFile<StoredText>(TEXT_FILE, isGuideText);
    const isOwn = stored?.schemas === (await schemaStamp(context));
    show(stored && !isOwn ? adoptText(stored) : stored);
  });

  async function fetchText() {
    await section.refresh();
    const server = serverUrl()!;
    const schemas = await schemaStamp(context);
    const before = text?.version;
    const after = text?.schemas === schemas ? before : undefined;
    const request = requestOf(devicesApi.guide, { query: { after }, timeoutMs: TEXT_TIMEOUT_MS });
    const answer = await send(request);
    if (answer === undefined) return;
    const update = readGuideUpdate(answer, text?.settings);

    await section.change(async () => {
      // Another tab has been quicker, and this update may be the older one.
      if (text?.version !== before) return;
      await keep({ ...applyUpdate(text, update), server, schemas });
    });
  }

  async function keep(next: StoredText) {
    const previousSquares = await squaresToHold(text, next, guideFiles.isHere);
    await context.storage.writeFile(TEXT_FILE, { ...next, previousSquares });
    show({ ...next, previousSquares });
  }

  async function showArrivedSquares() {
    const arrived = await Promise.all(guide().awaitedSquares.map(guideFiles.isHere));
    if (!arrived.includes(true)) return;
    await section.change(async () => {
      if (text) await keep(text);
    });
  }

  /** Counts the files that are here, and fetches the rest. A start leaves this until it is needed. */
  function checkFiles() {
    if (download.isDue()) void download.run();
  }

  /** Resolves when the text is up to date. The files follow. */
  async function update() {
    if (!reader()) return;
    try {
      await fetchText();
    } catch (error) {
      if (isWriteFailure(error)) download.store.setState(afterFailedWrite(error));
      throw error;
    }
    checkFiles();
  }

  /** Gives the function that stops it. */
  function start() {
    isStarted = true;
    const stopWatching = connection.server.subscribe(({ url }, before) => {
      if (url !== before.url) show(text);
    });
    // Timers stand still while a phone sleeps.
    const stopWaking = context.inForeground.watch(redraw);
    redraw();
    dropSignedOut().catch(logAs('storage.write'));
    return () => {
      isStarted = false;
      stopMonthCheck();
      stopWaking();
      guideFiles.cancel();
      stopWatching();
    };
  }

  const load = () => Promise.all([section.refresh(), restricted.load()]);
  const updateRestricted = restricted.update;

  return { store, load, start, update, updateRestricted, checkFiles, download, guideFiles };
}
