import { devicesApi } from '@field-guide/core/api/devices';
import { createStore } from 'zustand/vanilla';

import { noConnection } from '~/lib/api/ApiError';
import { requestOf } from '~/lib/api/calls';
import type { Send } from '~/lib/api/types';

import type { AccountList } from '../accounts/accountList';
import type { Connection } from '../connection';
import type { Context } from '../context';
import type { PreferenceStore } from '../preferences';
import { schemaStamp } from '../storage/schemaStamp';
import { isWriteFailure } from '../storage/writeFailures';
import { adoptText, applyUpdate, indexGuide, type Guide, type GuideText } from './contents';
import { afterFailedWrite, createDownload } from './download';
import { createGuideFiles } from './guideFiles';
import { squaresToHold } from './previousSquares';
import { readGuideUpdate } from './updates';

const TEXT_FILE = 'guide/text.json';
const TEXT_TIMEOUT_MS = 120_000;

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

/** The one copy of the guide that everyone on this device shares. */
export function createGuide(context: Context, { connection, accountList, preferences }: Parts) {
  const store = createStore<Guide>(() => indexGuide(null));
  const serverUrl = () => connection.server.getState().url;
  const reader = () => accountList.active() ?? accountList.signedIn()[0];
  let text: StoredText | null = null;
  let isStarted = false;

  const send: Send = async (request) => {
    const account = reader();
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
    store.setState(indexGuide(text), true);
    if (isStarted) void download.run();
  }

  const section = context.sections.define('guide', async () => {
    const stored = await context.storage.readFile<StoredText>(
      TEXT_FILE,
      ({ content, settings }) => settings && content && Object.values(content).every(Array.isArray),
    );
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
    return () => {
      isStarted = false;
      guideFiles.cancel();
      stopWatching();
    };
  }

  return { store, load: section.refresh, start, update, checkFiles, download, guideFiles };
}
