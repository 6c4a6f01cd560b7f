import {
  canRead,
  isDeletion,
  RECORD_KINDS,
  type AnyRecord,
  type RecordKind,
  type RecordOf,
  type User,
} from '@field-guide/core';

import { isOverruled, type Change, type Problem } from './change';
import type { AccountDataState } from './accountData';
import { isUnreadable, type StoredItem } from './items';

/** A record as its screens show it. */
export interface RecordView<Kind extends RecordKind = RecordKind> {
  kind: Kind;
  record: RecordOf<Kind>;
  sync: 'synced' | 'pending' | 'failed';
  problem: Problem | null;
  nextTryAt: number | null;
  /** The author's version, when the server's has won and is shown as `record`. */
  unsentVersion: RecordOf<Kind> | null;
  deleting: boolean;
}

export type RecordLists = { [Kind in RecordKind]: RecordView<Kind>[] };

function shownRecordOf(item: StoredItem | undefined): AnyRecord | null {
  return item && !isUnreadable(item) && !isDeletion(item.record) ? item.record : null;
}

function buildView(item: StoredItem | undefined, change: Change | undefined): RecordView | null {
  const theirs = shownRecordOf(item);
  const plain = { problem: null, nextTryAt: null, unsentVersion: null, deleting: false };
  if (!change) {
    if (!item || isUnreadable(item)) return null;
    return theirs && { ...plain, kind: item.kind, record: theirs, sync: 'synced' };
  }
  const { kind, deleting, problem, nextTryAt } = change;
  const showsTheirs = theirs !== null && (deleting || isOverruled(change));
  const record = showsTheirs ? theirs : change.record;
  const unsentVersion = showsTheirs && !deleting ? change.record : null;
  const sync = change.failed ? 'failed' : 'pending';
  return record && { kind, record, sync, problem, nextTryAt, unsentVersion, deleting };
}

const cachedViews = new WeakMap<object, { item?: StoredItem; view: RecordView | null }>();

/** The same object while nothing in it changes, so that lists redraw only the rows that did. */
export function viewOf({ confirmed, changes }: AccountDataState, key: string): RecordView | null {
  const item = confirmed.items[key];
  const change = changes.get(key);
  const source = change ?? item;
  if (!source) return null;
  let cached = cachedViews.get(source);
  if (!cached || cached.item !== item) {
    cached = { item, view: buildView(item, change) };
    cachedViews.set(source, cached);
  }
  return cached.view;
}

/** A deletion that is on its way has already left the screens. */
export const isListed = (view: RecordView) => !view.deleting || view.sync === 'failed';

function newestFirst({ record: a }: RecordView, { record: b }: RecordView): number {
  if (a.createdAt === b.createdAt) return a.id < b.id ? -1 : 1;
  return a.createdAt < b.createdAt ? 1 : -1;
}

export function listViews(state: AccountDataState | null, user: User | null) {
  const lists = {} as Record<RecordKind, RecordView[]>;
  for (const kind of RECORD_KINDS) lists[kind] = [];
  const waiting: RecordView[] = [];
  if (!state || !user) return { lists: lists as RecordLists, waiting };

  // A student's device may still hold last year's class and its trips.
  const isCurrent = ({ kind, record, sync }: RecordView) =>
    sync !== 'synced' ||
    (kind !== 'classes' && kind !== 'trips') ||
    canRead(kind, record, { user, taughtClassIds: [] });

  const keys = new Set([...Object.keys(state.confirmed.items), ...state.changes.keys()]);
  const views = [...keys].flatMap((key) => viewOf(state, key) ?? []);
  for (const view of views.filter(isCurrent).sort(newestFirst)) {
    if (isListed(view)) lists[view.kind].push(view);
    if (view.sync !== 'synced') waiting.push(view);
  }
  return { lists: lists as RecordLists, waiting };
}
