import {
  compareEdits,
  isDeletion,
  ownerOf,
  syncPageSchema,
  type SyncItem,
  type SyncPage,
  type User,
} from '@field-guide/core';

import { expectShape } from '~/lib/api/answers';
import type { Send } from '~/lib/api/types';

import type { Context } from '../context';
import { recordKey, UNTRIED, type Change } from '../records/change';
import type {
  Confirmed,
  AccountData,
  AccountDataState,
  AccountDataWriter,
} from '../records/accountData';
import { withLocalPhotos } from '../records/photoFiles';
import { liveRecordOf } from '../records/views';

async function fetchNews(send: Send, cursor: string | null): Promise<SyncPage> {
  const items: SyncItem[] = [];
  for (let after = cursor ?? undefined; ;) {
    const answer = await send({ method: 'GET', path: '/sync', query: { after } });
    const page = expectShape(syncPageSchema, answer) as SyncPage;
    items.push(...page.items);
    if (page.next === null) return { ...page, items };
    after = page.next;
  }
}

/** Whether the server's copy holds a write with these edits, or makes it pointless. */
function covers(theirs: SyncItem | undefined, mine: { edits: string[]; deleting: boolean }) {
  if (!theirs) return false;
  if (mine.deleting) return isDeletion(theirs.record);
  return compareEdits(theirs.record.edits, mine.edits) === 'known';
}

/** Absence never means deletion: what a restored server lacks goes back into the queue. */
async function requeueLost(
  context: Context,
  writer: AccountDataWriter,
  { confirmed, changes }: AccountDataState,
  restored: Confirmed['items'],
  user: User,
) {
  for (const change of changes.values()) {
    // The version that it lost to may be gone.
    if (change.failed) await writer.queue({ ...change, ...UNTRIED });
  }
  for (const [key, item] of Object.entries(confirmed.items)) {
    const record = liveRecordOf(item);
    const { id, edits } = item.record;
    const isOwn = !record || [confirmed.userId, user.id].includes(ownerOf(record));
    if (!isOwn || changes.has(key) || covers(restored[key], { edits, deleting: !record })) continue;
    const change: Change = {
      kind: item.kind,
      id,
      record: record && withLocalPhotos(confirmed, record),
      deleting: !record,
      edits,
      sentEdits: edits.length,
      stamp: context.newId(),
      ...UNTRIED,
    };
    await writer.queue(change);
  }
}

function merge(items: Confirmed['items'], { items: news, user }: SyncPage): Confirmed['items'] {
  const merged = { ...items };
  for (const item of news) {
    const key = recordKey(item.kind, item.record.id);
    const isTeachers = user.role === 'student' && ['classes', 'trips'].includes(item.kind);
    if (isTeachers && isDeletion(item.record)) delete merged[key];
    else merged[key] = item;
  }
  return merged;
}

/** Brings the account's data up to date with the server. Gives the user as the server has them. */
export async function pull(context: Context, accountData: AccountData, send: Send, userId: string) {
  const before = accountData.store.getState().confirmed;
  const isSameUser = before.userId === userId;
  const news = await fetchNews(send, isSameUser ? before.cursor : null);
  const { epoch, cursor, user } = news;
  const isSameEpoch = epoch === before.epoch;
  if (isSameUser && isSameEpoch && news.items.length === 0) return { user, changed: false };

  await accountData.write(async (writer, state) => {
    // A new id in the same epoch means that the old account was deleted, records and all.
    const items = merge(isSameUser && isSameEpoch ? state.confirmed.items : {}, news);
    if (!isSameEpoch) await requeueLost(context, writer, state, items, user);
    await writer.confirm({ epoch, cursor, userId: user.id, items });
    const arrived = [...state.changes].filter(([key, change]) => covers(items[key], change));
    await writer.dequeue(...arrived.map(([key]) => key));
  });
  return { user, changed: true };
}
