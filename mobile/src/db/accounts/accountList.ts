import { Refusal, userSchema, withDefaults, type User } from '@field-guide/core';
import { createStore } from 'zustand/vanilla';

import { isUnauthorized } from '~/lib/api/ApiError';
import type { Send } from '~/lib/api/types';
import { logAs } from '~/lib/errors/errorLog';

import type { Connection } from '../connection';
import type { Context } from '../context';
import type { DataByAccount } from '../records/dataByAccount';
import type { Pin } from './pin';
import { decryptTokens, encryptTokens } from './storedTokens';

export interface Account {
  /** From `accountKeyOf`. */
  key: string;
  server: string;
  user: User;
  /** Null once signed out. The account stays, and so does its unsent work. */
  token: string | null;
  pin: Pin | null;
  /** Signed out to the eye. The token is kept only until their work has been sent. */
  isLeaving?: boolean;
  /** Put here by their teacher. It says what they need to choose their first PIN. */
  awaitsPin?: 'byName' | 'byCard';
}

export type SignedInAccount = Account & { token: string };

export interface AccountListState {
  accounts: Account[];
  activeKey: string | null;
  /** Whose sign-in has ended during their turn. It is empty for a card holder. */
  refusedEmail: string | null;
  /** Whose code is on its way, so that a reload comes back to the same step. */
  awaitedCode?: { email: string; until: number };
  /** Tokens that were signed out here, and that their server has yet to hear of. */
  toRevoke: { server: string; token: string }[];
}

const KEY = 'accounts';
const EMPTY: AccountListState = { accounts: [], activeKey: null, refusedEmail: null, toRevoke: [] };

export function withAccount(state: AccountListState, key: string, changes: Partial<Account>) {
  const accounts = state.accounts.map((old) => (old.key === key ? { ...old, ...changes } : old));
  return { ...state, accounts };
}

export function withSignedOut(state: AccountListState, key: string): AccountListState {
  const { server, token } = state.accounts.find((account) => account.key === key) ?? {};
  return {
    ...withAccount(state, key, { token: null, pin: null, isLeaving: false, awaitsPin: undefined }),
    activeKey: state.activeKey === key ? null : state.activeKey,
    toRevoke: server && token ? [...state.toRevoke, { server, token }] : state.toRevoke,
  };
}

export const takesTurns = ({ pin, awaitsPin }: Account) => Boolean(pin ?? awaitsPin);

/** Only a student who takes turns stays signed in while someone else has the device. */
function withOnlySwitchableSignedIn(state: AccountListState): AccountListState {
  return state.accounts
    .filter(({ key, token, isLeaving }) => token && !isLeaving && key !== state.activeKey)
    .filter((account) => account.user.role !== 'student' || !takesTurns(account))
    .reduce((result, { key }) => withSignedOut(result, key), state);
}

/** Everyone who has signed in on this device, and who is using it now. */
export function createAccountList(
  context: Context,
  connection: Connection,
  dataByAccount: DataByAccount,
) {
  const store = createStore<AccountListState>(() => EMPTY);

  /** The user's records are loaded first, so that no screen sees one without the other. */
  async function publish(state: AccountListState) {
    if (state.activeKey) await dataByAccount.of(state.activeKey).refresh();
    store.setState(state, true);
  }

  const section = context.sections.define(KEY, async () => {
    const stored = await context.storage.read<AccountListState>(
      KEY,
      ({ accounts, toRevoke }) => accounts?.every(({ user }) => user.id) && Array.isArray(toRevoke),
    );
    const state = await decryptTokens(context, stored ?? EMPTY);
    const accounts = state.accounts.map((account) => ({
      ...account,
      user: withDefaults(userSchema, account.user),
    }));
    await publish({ ...state, accounts });
  });

  function update(edit: (state: AccountListState) => AccountListState | Promise<AccountListState>) {
    return section.change(async () => {
      const state = withOnlySwitchableSignedIn(await edit(store.getState()));
      await context.storage.write(KEY, await encryptTokens(context, state));
      await publish(state);
    });
  }

  const onThisServer = () =>
    store.getState().accounts.filter(({ server }) => server === connection.server.getState().url);

  const signedIn = () =>
    onThisServer().filter((account): account is SignedInAccount => account.token !== null);

  const active = () => signedIn().find(({ key }) => key === store.getState().activeKey);

  function requireActive(): SignedInAccount {
    const account = active();
    if (!account) throw new Refusal(401, 'signed_out', 'Sign in first.');
    return account;
  }

  /** An answer to an old token says nothing about a newer sign-in. */
  function updateIfCurrent(account: Account, edit: (state: AccountListState) => AccountListState) {
    const isCurrent = ({ key, token }: Account) => key === account.key && token === account.token;
    return update((state) => (state.accounts.some(isCurrent) ? edit(state) : state));
  }

  function dropToken(account: Account) {
    return updateIfCurrent(account, (state) => {
      const dropped = withAccount(state, account.key, { token: null });
      if (state.activeKey !== account.key) return dropped;
      return { ...dropped, activeKey: null, refusedEmail: account.user.email ?? '' };
    });
  }

  function senderFor(account: SignedInAccount): Send {
    return async (request) => {
      if (account.server !== connection.server.getState().url) {
        throw new Refusal(401, 'signed_out', 'Sign in first.');
      }
      try {
        return await connection.send(request, account.token);
      } catch (error) {
        if (isUnauthorized(error)) await dropToken(account).catch(logAs('storage.write'));
        throw error;
      }
    };
  }

  async function noteUser(account: Account, user: User) {
    if (JSON.stringify(user) === JSON.stringify(account.user)) return;
    await updateIfCurrent(account, (state) => withAccount(state, account.key, { user }));
  }

  /** Ends the sign-in of someone who has left, once nothing of theirs can be sent any more. */
  async function finishLeaving(account: Account) {
    if (!account.isLeaving) return;
    const { changes } = dataByAccount.of(account.key).store.getState();
    if ([...changes.values()].some(({ failed }) => !failed)) return;
    await updateIfCurrent(account, (state) => withSignedOut(state, account.key));
  }

  return {
    store,
    refresh: section.refresh,
    update,
    onThisServer,
    signedIn,
    active,
    requireActive,
    senderFor,
    noteUser,
    finishLeaving,
  };
}

export type AccountList = ReturnType<typeof createAccountList>;
