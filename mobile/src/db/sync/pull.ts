import {
  classIdOf,
  compareEdits,
  isDeletion,
  ownerOf,
  readKnown,
  syncPageSchema,
  userSchema,
  type AnyRecord,
  type User,
} from '@field-guide/core';
import { devicesApi } from '@field-guide/core/api/devices';
import * as z from 'zod';
import { shallow } from 'zustand/vanilla/shallow';

import { expectShape } from '~/lib/api/answers';
import { requestOf } from '~/lib/api/calls';
import type { Send } from '~/lib/api/types';

import type { Context } from '../context';
import { recordKey, UNTRIED, type Change } from '../records/change';
import type {
  Confirmed,
  AccountData,
  AccountDataState,
  AccountDataWriter,
} from '../records/accountData';
import { isRecordKind, readItem, sentRecordSchema, type StoredItem } from '../records/items';
import { withLocalAttachments } from '../records/attachmentFiles';
import { schemaStamp } from '../storage/schemaStamp';

/** On a device that is new to someone, older reviews were read elsewhere or are stale. */
const STILL_NEWS_MS = 14 * 86_400_000;

/** The part of `GET /sync` that every release sends alike. */
const envelopeSchema = syncPageSchema.extend({
  user: z.looseObject({ id: z.string() }),
  items: z.array(z.object({ kind: z.string(), record: sentRecordSchema })),
});

async function fetchNews(send: Send, cursor: string | null) {
  const items: StoredItem[] = [];
  for (let after = cursor ?? undefined; ;) {
    const answer = await send(requestOf(devicesApi.sync, { query: { after } }));
    const page = expectShape(envelopeSchema, answer);
    items.push(...page.items.map(readItem));
    if (page.next === null) return { ...page, items };
    after = page.next;
  }
}

/** Whether the server's copy holds a write with these edits, or makes it pointless. */
function covers(theirs: StoredItem | undefined, mine: { edits: string[]; deleting: boolean }) {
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
    const { kind } = item;
    if (!isRecordKind(kind)) continue;
    // One with an unknown value goes back as it came.
    const record = isDeletion(item.record) ? null : (item.record as AnyRecord);
    const { id, edits } = item.record;
    const isOwn = !record || [confirmed.userId, user.id].includes(ownerOf(record));
    if (!isOwn || changes.has(key) || covers(restored[key], { edits, deleting: !record })) continue;
    const change: Change = {
      kind,
      id,
      record: record && withLocalAttachments(confirmed, record),
      deleting: !record,
      edits,
      sentEdits: edits.length,
      stamp: context.newId(),
      ...UNTRIED,
    };
    await writer.queue(change);
  }
}

function merge(items: Confirmed['items'], news: StoredItem[], user: User): Confirmed['items'] {
  const merged = { ...items };
  for (const item of news) {
    const key = recordKey(item.kind, item.record.id);
    const isTeachers = user.role === 'student' && ['classes', 'trips'].includes(item.kind);
    const isNeverResent = isTeachers || !isRecordKind(item.kind);
    if (isNeverResent && isDeletion(item.record)) delete merged[key];
    else merged[key] = item;
  }
  return merged;
}

/** The keys of the classes and trips that have gone to another teacher. */
function handedOver(items: Confirmed['items'], taughtClassIds: string[] | undefined): string[] {
  if (!taughtClassIds) return [];
  return Object.keys(items).filter((key) => {
    const { kind, record } = items[key]!;
    if ((kind !== 'classes' && kind !== 'trips') || isDeletion(record)) return false;
    return !taughtClassIds.includes(classIdOf(kind, record as AnyRecord) ?? '');
  });
}

/** Brings the account's data up to date with the server. Gives the user as the server has them. */
export async function pull(
  context: Context,
  accountData: AccountData,
  send: Send,
  knownUser: User,
) {
  const before = accountData.store.getState().confirmed;
  const isSameUser = before.userId === knownUser.id;
  const schemas = await schemaStamp(context);
  const goesOn = isSameUser && before.schemas === schemas;
  const news = await fetchNews(send, goesOn ? before.cursor : null);
  const { epoch, cursor, firstIds = [], restrictedVersion } = news;
  const sentUser = readKnown(userSchema, news.user);
  const user = sentUser ?? { ...knownUser, id: news.user.id };
  const isUserUnreadable = sentUser === null;
  const isSameEpoch = epoch === before.epoch;
  const isQuiet = news.items.length === 0 && isUserUnreadable === before.isUserUnreadable;
  const keepsClasses = handedOver(before.items, news.taughtClassIds).length === 0;
  const keepsFirsts = shallow(firstIds, before.firstIds);
  if (goesOn && isSameEpoch && isQuiet && keepsClasses && keepsFirsts)
    return { user, restrictedVersion, changed: false };

  await accountData.write(async (writer, state) => {
    // A new id in the same epoch means that the old account was deleted, records and all.
    const items = merge(isSameUser && isSameEpoch ? state.confirmed.items : {}, news.items, user);
    if (!isSameEpoch) await requeueLost(context, writer, state, items, user);
    for (const key of handedOver(items, news.taughtClassIds)) delete items[key];
    const newsSince = state.confirmed.newsSince ?? context.clock.now() - STILL_NEWS_MS;
    await writer.confirm({
      epoch,
      cursor,
      schemas,
      userId: user.id,
      isUserUnreadable,
      items,
      firstIds,
      newsSince,
    });
    const arrived = [...state.changes].filter(([key, change]) => covers(items[key], change));
    await writer.dequeue(...arrived.map(([key]) => key));
  });
  return { user, restrictedVersion, changed: true };
}
