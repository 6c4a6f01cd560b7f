import { RECORD_KINDS, type User } from '@field-guide/core';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Register } from './accounts/register';
import type { Ledgers } from './records/ledgers';
import { listViews, type RecordLists, type RecordView } from './records/views';

export interface HeldStudent {
  key: string;
  displayName: string;
  pending: number;
}

/** All that belongs to whoever is using the device. It changes hands in a single update. */
export interface Session {
  user: User | null;
  hasPin: boolean;
  refusedEmail: string | null;
  held: HeldStudent[];
  records: RecordLists;
  waiting: RecordView[];
  pending: number;
  failed: number;
  othersPending: number;
  kept: ReadonlyMap<string, unknown>;
}

const NOTHING_KEPT = new Map<string, unknown>();

export function createSessionStore() {
  const { lists, waiting } = listViews(null, null);
  return createStore<Session>(() => ({
    user: null,
    hasPin: false,
    refusedEmail: null,
    held: [],
    records: lists,
    waiting,
    pending: 0,
    failed: 0,
    othersPending: 0,
    kept: NOTHING_KEPT,
  }));
}

const reuse = <Value>(old: Value, fresh: Value) => (shallow(old, fresh) ? old : fresh);

/** Parts that have not changed keep their identity, so that their screens do not redraw. */
export function deriveSession(old: Session, register: Register, ledgers: Ledgers): Session {
  const active = register.active();
  const state = active ? ledgers.of(active.key).store.getState() : null;
  const user = active?.user ?? null;
  const { lists, waiting } = listViews(state, user);
  const records = Object.fromEntries(
    RECORD_KINDS.map((kind) => [kind, reuse<unknown>(old.records[kind], lists[kind])]),
  ) as RecordLists;

  const queueLength = (key: string) => ledgers.of(key).store.getState().changes.size;
  const others = register.onThisServer().filter((account) => account !== active);
  const held = others
    .filter(({ token }) => token)
    .map(({ key, user: { displayName } }) => ({ key, displayName, pending: queueLength(key) }))
    .sort((a, b) => a.displayName.localeCompare(b.displayName))
    .map((student, index) => reuse(old.held[index], student)!);
  const failed = waiting.filter(({ sync }) => sync === 'failed').length;

  return {
    user: reuse(old.user, user),
    hasPin: Boolean(active?.pin),
    refusedEmail: register.store.getState().refusedEmail,
    held: reuse(old.held, held),
    records,
    waiting: reuse(old.waiting, waiting),
    pending: (state?.changes.size ?? 0) - failed,
    failed,
    othersPending: others.reduce((sum, { key }) => sum + queueLength(key), 0),
    kept: state?.kept ?? NOTHING_KEPT,
  };
}
