import { RECORD_KINDS, type User } from '@field-guide/core';
import { nameAmong } from '@field-guide/core/namesakes';
import { isCardHolder } from '@field-guide/core/rules/cardHolders';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { takesTurns, type AccountList } from './accounts/accountList';
import { isFreeToClaim } from './accounts/cards';
import { oldestFirst, type NameTake } from './names/take';
import type { Confirmed } from './records/accountData';
import type { DataByAccount } from './records/dataByAccount';
import { isUnreadable } from './records/items';
import { listViews, type RecordLists, type RecordView } from './records/views';

export interface SwitchableStudent {
  key: string;
  displayName: string;
  pending: number;
  hasCard: boolean;
  hasPin: boolean;
  /** Their first PIN can be chosen without their card. */
  isFreeToClaim: boolean;
}

/** All that belongs to whoever is using the device. It changes hands in a single update. */
export interface Session {
  user: User | null;
  hasPin: boolean;
  refusedEmail: string | null;
  switchable: SwitchableStudent[];
  records: RecordLists;
  waiting: RecordView[];
  takes: NameTake[];
  pending: number;
  failed: number;
  /** Whether something of theirs is left out until the app is updated. */
  needsNewerApp: boolean;
  screenState: ReadonlyMap<string, unknown>;
  firstIds: string[];
  newsSince: number | null;
}

const NO_SCREEN_STATE = new Map<string, unknown>();

export function createSessionStore() {
  const { lists, waiting } = listViews(null, null);
  return createStore<Session>(() => ({
    user: null,
    hasPin: false,
    refusedEmail: null,
    switchable: [],
    records: lists,
    waiting,
    takes: [],
    pending: 0,
    failed: 0,
    needsNewerApp: false,
    screenState: NO_SCREEN_STATE,
    firstIds: [],
    newsSince: null,
  }));
}

const holdsUnreadable = ({ isUserUnreadable, items }: Confirmed) =>
  Boolean(isUserUnreadable) || Object.values(items).some(isUnreadable);

const reuse = <Value>(old: Value, fresh: Value) => (shallow(old, fresh) ? old : fresh);

/** Parts that have not changed keep their identity, so that their screens do not redraw. */
export function deriveSession(
  old: Session,
  accountList: AccountList,
  dataByAccount: DataByAccount,
): Session {
  const active = accountList.active();
  const state = active ? dataByAccount.of(active.key).store.getState() : null;
  const user = active?.user ?? null;
  const { lists, waiting } = listViews(state, user);
  const records = Object.fromEntries(
    RECORD_KINDS.map((kind) => [kind, reuse<unknown>(old.records[kind], lists[kind])]),
  ) as RecordLists;

  const dataOf = (key: string) => dataByAccount.of(key).store.getState();
  const others = accountList.onThisServer().filter((account) => account !== active);
  const inLine = others.filter((account) => account.token && takesTurns(account));
  const classmates = inLine.map((account) => account.user);
  const switchable = inLine
    .map((account) => ({
      key: account.key,
      displayName: nameAmong(classmates, account.user),
      pending: dataOf(account.key).changes.size,
      hasCard: isCardHolder(account.user),
      hasPin: account.pin !== null,
      isFreeToClaim: isFreeToClaim(account, dataOf(account.key)),
    }))
    .sort((a, b) => a.displayName.localeCompare(b.displayName))
    .map((student, index) => reuse(old.switchable[index], student)!);
  const failed = waiting.filter(({ sync }) => sync === 'failed').length;

  return {
    user: reuse(old.user, user),
    hasPin: Boolean(active?.pin),
    refusedEmail: accountList.store.getState().refusedEmail,
    switchable: reuse(old.switchable, switchable),
    records,
    waiting: reuse(old.waiting, waiting),
    takes: reuse(old.takes, state ? oldestFirst(state.takes) : []),
    pending: (state?.changes.size ?? 0) - failed,
    failed,
    needsNewerApp: state !== null && holdsUnreadable(state.confirmed),
    screenState: state?.screenState ?? NO_SCREEN_STATE,
    firstIds: reuse(old.firstIds, state?.confirmed.firstIds ?? []),
    newsSince: state?.confirmed.newsSince ?? null,
  };
}
