import { accountApi } from '@field-guide/core/api/account';

import { isUnauthorized, isUnexpectedAnswer } from '~/lib/api/ApiError';
import { requestOf } from '~/lib/api/calls';
import { logAs } from '~/lib/errors/errorLog';

import type { AccountList, SignedInAccount } from '../accounts/accountList';
import type { Connection } from '../connection';
import type { Context } from '../context';
import type { DataByAccount } from '../records/dataByAccount';
import { copyEditableAttachments } from '../records/attachmentCopies';
import { sweepAttachments } from '../records/attachmentFiles';
import { pull } from './pull';
import { push } from './push';
import { pushTakes } from './pushTakes';
import { releaseUploads } from './releaseUploads';

export const syncLockOf = (accountKey: string) => `sync/${accountKey}`;

export interface SyncParts {
  connection: Connection;
  accountList: AccountList;
  dataByAccount: DataByAccount;
}

export interface AccountSyncParts extends SyncParts {
  updateRestricted: (account: SignedInAccount, version: string | undefined) => Promise<void>;
}

function unlessUnauthorized(error: unknown) {
  if (!isUnauthorized(error)) throw error;
}

export async function revokeTokens({ connection, accountList }: SyncParts) {
  for (const { server, token } of accountList.store.getState().toRevoke) {
    if (server !== connection.server.getState().url) continue;
    await connection.send(requestOf(accountApi.signOut), token).catch(unlessUnauthorized);
    await accountList.update((state) => ({
      ...state,
      toRevoke: state.toRevoke.filter((other) => other.token !== token),
    }));
  }
}

async function exchange(
  context: Context,
  { accountList, dataByAccount, updateRestricted }: AccountSyncParts,
  account: SignedInAccount,
  ignoreTimers: boolean,
) {
  const accountData = dataByAccount.of(account.key);
  const send = accountList.senderFor(account);

  // Reading comes first. It makes up for lost replies and notices a restore, and while the server is out
  // of reach no change counts as sent, so that edits go on being merged into one.
  const { user, changed, restrictedVersion } = await pull(
    context,
    accountData,
    send,
    account.user,
  ).catch(async (error: unknown) => {
    // The queue does not wait for an app that can read the server again.
    if (isUnexpectedAnswer(error)) await push(context, accountData, send, ignoreTimers);
    throw error;
  });
  await accountList.noteUser(account, user);

  async function sendWork() {
    const pushed = await push(context, accountData, send, ignoreTimers);
    await pushTakes(context, accountData, send, ignoreTimers);
    if (changed || pushed) await sweepAttachments(context, accountData);
    await releaseUploads(accountData, send);
    await copyEditableAttachments(context, accountData, send).catch(logAs('photo.store'));
    await accountList.finishLeaving(account);
  }

  // Neither holds up the other, and the run is over only when both are.
  const tasks = [sendWork(), updateRestricted(account, restrictedVersion)];
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}

/** Syncs one person under their own token, whoever is using the device. */
export function syncAccount(
  context: Context,
  parts: AccountSyncParts,
  key: string,
  ignoreTimers: boolean,
) {
  const { accountList, dataByAccount } = parts;
  const signedIn = () => accountList.signedIn().find((account) => account.key === key);
  return context.lock(syncLockOf(key), async () => {
    await accountList.refresh();
    // Even work that cannot be sent has to be counted.
    await dataByAccount.of(key).refresh();
    const account = signedIn();
    if (!account) return;
    await exchange(context, parts, account, ignoreTimers).catch((error: unknown) => {
      // Trying again cannot mend a sign-in that has ended.
      const hasEnded = isUnauthorized(error) && signedIn()?.token !== account.token;
      if (!hasEnded) throw error;
    });
  });
}
