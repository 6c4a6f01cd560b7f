import { isNoConnection, isUnauthorized } from '~/lib/api/ApiError';

import type { Register, SignedInAccount } from '../accounts/register';
import type { Connection } from '../connection';
import type { Context } from '../context';
import type { Ledgers } from '../records/ledgers';
import { sweepPhotos } from '../records/photoFiles';
import { pull } from './pull';
import { push } from './push';

export const SYNC_LOCK = 'sync';

export interface SyncParts {
  connection: Connection;
  register: Register;
  ledgers: Ledgers;
}

async function revokeTokens({ connection, register }: SyncParts) {
  for (const { server, token } of register.store.getState().toRevoke) {
    if (server !== connection.server.getState().url) continue;
    await connection.send({ method: 'POST', path: '/auth/sign-out' }, token).catch((error) => {
      if (!isUnauthorized(error)) throw error;
    });
    await register.update((state) => ({
      ...state,
      toRevoke: state.toRevoke.filter((other) => other.token !== token),
    }));
  }
}

async function syncAccount(
  context: Context,
  { register, ledgers }: SyncParts,
  account: SignedInAccount,
  ignoreTimers: boolean,
) {
  const ledger = ledgers.of(account.key);
  await ledger.refresh();
  const hasWork = [...ledger.store.getState().changes.values()].some(({ failed }) => !failed);
  if (!hasWork && account.key !== register.active()?.key) return;

  // Reading comes first. It settles lost replies and notices a restore, and while the server is out
  // of reach no change counts as sent, so that edits go on being merged into one.
  const send = register.senderFor(account);
  const { user, changed } = await pull(context, ledger, send, account.user.id);
  await register.noteUser(account, user);
  const pushed = await push(context, ledger, send, ignoreTimers);
  if (changed || pushed) await sweepPhotos(context, ledger);
}

/** Syncs everyone who is signed in here, each under their own token. Tells whether all went well. */
export function syncAccounts(context: Context, parts: SyncParts, ignoreTimers: boolean) {
  const { register } = parts;
  return context.lock(SYNC_LOCK, async () => {
    await register.refresh();
    const isActive = ({ key }: SignedInAccount) => Number(key === register.active()?.key);
    const accounts = register.signedIn().sort((a, b) => isActive(b) - isActive(a));
    const steps = [
      ...accounts.map(({ key }) => async () => {
        const account = register.signedIn().find((current) => current.key === key);
        if (account) await syncAccount(context, parts, account, ignoreTimers);
      }),
      () => revokeTokens(parts),
    ];

    let wentWell = true;
    for (const step of steps) {
      try {
        await step();
      } catch (error) {
        // One person's trouble must not hold up the others' work.
        wentWell = false;
        if (isNoConnection(error)) break;
      }
    }
    return wentWell;
  });
}
