import { accountApi } from '@field-guide/core/api/account';

import { isNoConnection, isUnauthorized, isUnexpectedAnswer } from '~/lib/api/ApiError';
import { requestOf } from '~/lib/api/calls';
import { logError } from '~/lib/errors/errorLog';

import type { AccountList, SignedInAccount } from '../accounts/accountList';
import type { Connection } from '../connection';
import type { Context } from '../context';
import type { DataByAccount } from '../records/dataByAccount';
import { sweepPhotos } from '../records/photoFiles';
import { pull } from './pull';
import { push } from './push';
import { releaseUploads } from './releaseUploads';

export const SYNC_LOCK = 'sync';

export interface SyncParts {
  connection: Connection;
  accountList: AccountList;
  dataByAccount: DataByAccount;
}

function unlessUnauthorized(error: unknown) {
  if (!isUnauthorized(error)) throw error;
}

async function revokeTokens({ connection, accountList }: SyncParts) {
  for (const { server, token } of accountList.store.getState().toRevoke) {
    if (server !== connection.server.getState().url) continue;
    await connection.send(requestOf(accountApi.signOut), token).catch(unlessUnauthorized);
    await accountList.update((state) => ({
      ...state,
      toRevoke: state.toRevoke.filter((other) => other.token !== token),
    }));
  }
}

async function syncAccount(
  context: Context,
  { accountList, dataByAccount }: SyncParts,
  account: SignedInAccount,
  ignoreTimers: boolean,
) {
  const accountData = dataByAccount.of(account.key);
  await accountData.refresh();
  const { changes, confirmed } = accountData.store.getState();
  const hasWork =
    [...changes.values()].some(({ failed }) => !failed) || confirmed.droppedUrls?.length;
  const send = accountList.senderFor(account);
  if (!hasWork && account.key !== accountList.active()?.key) {
    // If they were signed out from afar, this is refused, and their PIN opens nothing any more.
    await send(requestOf(accountApi.read)).catch(unlessUnauthorized);
    return;
  }

  // Reading comes first. It makes up for lost replies and notices a restore, and while the server is out
  // of reach no change counts as sent, so that edits go on being merged into one.
  const { user, changed } = await pull(context, accountData, send, account.user).catch(
    async (error: unknown) => {
      // The queue does not wait for an app that can read the server again.
      if (isUnexpectedAnswer(error)) await push(context, accountData, send, ignoreTimers);
      throw error;
    },
  );
  await accountList.noteUser(account, user);
  const pushed = await push(context, accountData, send, ignoreTimers);
  if (changed || pushed) await sweepPhotos(context, accountData);
  await releaseUploads(accountData, send);
}

/** Syncs everyone who is signed in here, each under their own token. Tells whether all went well. */
export function syncAccounts(context: Context, parts: SyncParts, ignoreTimers: boolean) {
  const { accountList } = parts;
  return context.lock(SYNC_LOCK, async () => {
    await accountList.refresh();
    const isActive = ({ key }: SignedInAccount) => Number(key === accountList.active()?.key);
    const accounts = accountList.signedIn().sort((a, b) => isActive(b) - isActive(a));
    const steps = [
      ...accounts.map(({ key }) => async () => {
        const account = accountList.signedIn().find((current) => current.key === key);
        if (account) await syncAccount(context, parts, account, ignoreTimers);
      }),
      () => revokeTokens(parts),
    ];

    let wentWell = true;
    for (const step of steps) {
      try {
        await step();
      } catch (error) {
        logError('sync.account', error);
        // One person's trouble must not hold up the others' work.
        wentWell = false;
        if (isNoConnection(error)) break;
      }
    }
    return wentWell;
  });
}
