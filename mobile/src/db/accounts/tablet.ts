import { Refusal } from '@field-guide/core';
import type { TabletSignIn } from '@field-guide/core/api/cards';

import type { Context } from '../context';
import { syncLockOf, type SyncParts } from '../sync/syncAccounts';
import { accountKeyOf } from './accountKey';
import { withSignedOut, type Account, type AccountListState } from './accountList';

/** A child who is here already keeps their PIN, under the newer token. */
function withArrival(state: AccountListState, arrival: Account): AccountListState {
  const pin = state.accounts.find(({ key, token }) => key === arrival.key && token)?.pin;
  const { accounts, ...rest } = withSignedOut(state, arrival.key);
  const others = accounts.filter(({ key }) => key !== arrival.key);
  return {
    ...rest,
    accounts: [...others, pin ? { ...arrival, pin, awaitsPin: undefined } : arrival],
  };
}

/** Gives the teacher's device to the card holders whom `signThemIn` names, with nothing left of theirs. */
export function createTabletSetUp(
  context: Context,
  parts: SyncParts,
  syncNow: () => Promise<void>,
) {
  const { accountList, dataByAccount } = parts;

  return async (signThemIn: () => Promise<{ items: TabletSignIn[] }>): Promise<void> => {
    const { key, server } = accountList.requireActive();
    const teachersData = dataByAccount.of(key);
    const hasUnsentWork = () => teachersData.store.getState().changes.size > 0;
    if (hasUnsentWork()) await syncNow();

    // No sync may run meanwhile, as it would write the teacher's records back.
    await context.lock(syncLockOf(key), async () => {
      await teachersData.refresh();
      if (hasUnsentWork()) {
        const message =
          'Some of your work could not be sent. Open Sync to see why, then try again.';
        throw new Refusal(409, 'unsent_work', message);
      }
      const arrivals: Account[] = [];
      for (const { token, user, needsCard } of (await signThemIn()).items) {
        const awaitsPin = needsCard ? 'byCard' : 'byName';
        const theirKey = await accountKeyOf(context, server, user);
        arrivals.push({ key: theirKey, server, user, token, pin: null, awaitsPin });
      }
      await teachersData.erase();
      await accountList.update((state) => {
        const handed = arrivals.reduce(withArrival, withSignedOut(state, key));
        return { ...handed, accounts: handed.accounts.filter((account) => account.key !== key) };
      });
    });
    void syncNow();
  };
}
