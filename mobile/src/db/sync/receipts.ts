import { coalesce } from '@field-guide/core/tasks';

import { logAs } from '~/lib/errors/errorLog';

import type { Context } from '../context';
import { recordKey, stillQueued, type Change } from '../records/change';
import type { AccountData } from '../records/accountData';
import { readItem, type SentItem, type StoredItem } from '../records/items';

const SAVE_AFTER_MS = 1000;

/**
 * What the server has accepted during one push. Saving it rewrites all of the account's confirmed
 * records, so it is saved once a second. A kill before then costs a repeated request, and no more.
 */
export function createReceipts({ clock }: Context, accountData: AccountData) {
  const uploads: [local: string, url: string][] = [];
  const answers: { change: Change; item: StoredItem }[] = [];
  let cancelTimer: (() => void) | null = null;

  const save = coalesce(async () => {
    cancelTimer?.();
    cancelTimer = null;
    if (uploads.length + answers.length === 0) return;
    await accountData.write(async (writer, { confirmed, changes }) => {
      const photoUrls = { ...confirmed.photoUrls, ...Object.fromEntries(uploads.splice(0)) };
      const answered = answers.splice(0);
      const keyOf = ({ kind, id }: Change) => recordKey(kind, id);
      const items = { ...confirmed.items };
      for (const { change, item } of answered) items[keyOf(change)] = item;
      await writer.confirm({ items, photoUrls });
      const done = answered.filter(({ change }) => stillQueued(change, changes));
      await writer.dequeue(...done.map(({ change }) => keyOf(change)));
    });
  });

  function saveSoon() {
    cancelTimer ??= clock.after(SAVE_AFTER_MS, () => void save().catch(logAs('storage.write')));
  }

  return {
    save,
    noteUpload(local: string, url: string) {
      uploads.push([local, url]);
      saveSoon();
    },
    noteAnswer(change: Change, record: SentItem['record']) {
      answers.push({ change, item: readItem({ kind: change.kind, record }) });
      saveSoon();
    },
  };
}

export type Receipts = ReturnType<typeof createReceipts>;
