import { Refusal, type SignIn, type User } from '@field-guide/core';
import { signInApi } from '@field-guide/core/api/signIn';
import { cardCheckInput, cardCheckOf, cardCodeSchema } from '@field-guide/core/schemas/cards';

import { isNoConnection } from '~/lib/api/ApiError';
import { call } from '~/lib/api/calls';

import type { Context } from '../context';
import type { AccountDataState } from '../records/accountData';
import type { SyncParts } from '../sync/syncAccounts';
import { validate } from '../validate';
import { withAccount, type Account } from './accountList';
import { makePin } from './pin';

interface Parts extends SyncParts {
  signIn: (answer: SignIn) => Promise<User>;
}

function holdsOwnWork({ confirmed, changes, screenState }: AccountDataState): boolean {
  const isOwn = ({ kind }: { kind: string }) => kind !== 'classes' && kind !== 'trips';
  return changes.size > 0 || screenState.size > 0 || Object.values(confirmed.items).some(isOwn);
}

/** Whether anyone who taps this name may choose its PIN, as there is nothing yet to read. */
export const isFreeToClaim = ({ awaitsPin }: Account, data: AccountDataState) =>
  awaitsPin === 'byName' && !holdsOwnWork(data);

/** What a card does on a device. */
export function createCards(context: Context, parts: Parts) {
  const { connection, accountList, dataByAccount, signIn } = parts;

  async function isCardOf(user: User, code: string): Promise<boolean> {
    const input = cardCheckInput(user.id, validate(cardCodeSchema, code));
    return cardCheckOf(await context.sha256(new TextEncoder().encode(input))) === user.cardCheck;
  }

  /** With no signal, a card still opens an account that is signed in here. */
  async function takeTurnByCard(code: string, failure: unknown): Promise<void> {
    await accountList.update(async (state) => {
      for (const { key, user } of accountList.signedIn()) {
        if (!(await isCardOf(user, code))) continue;
        const opened = withAccount(state, key, { isLeaving: false });
        return { ...opened, activeKey: key, refusedEmail: null };
      }
      throw failure;
    });
  }

  return {
    isCardOf,

    async signInByCard(typed: string): Promise<void> {
      const code = validate(cardCodeSchema, typed);
      try {
        await signIn(await call(connection.attempt, signInApi.card, { body: { code } }));
      } catch (error) {
        if (!isNoConnection(error)) throw error;
        await takeTurnByCard(code, error);
      }
    },

    /** For a card holder who is waiting for a turn. It needs no signal. */
    async choosePin(key: string, digits: string, cardCode?: string): Promise<void> {
      const data = dataByAccount.of(key);
      await data.refresh();
      await accountList.update(async (state) => {
        const account = accountList.signedIn().find((each) => each.key === key);
        if (!account) throw new Refusal(401, 'signed_out', 'Sign in again with your newest card.');
        const isAllowed =
          cardCode === undefined
            ? isFreeToClaim(account, data.store.getState())
            : await isCardOf(account.user, cardCode);
        if (!isAllowed) {
          const message = `Type the code from ${account.user.displayName}’s own card.`;
          throw new Refusal(400, 'card_wrong', message);
        }
        const pin = await makePin(context, digits);
        return withAccount(state, key, { pin, awaitsPin: undefined });
      });
    },
  };
}
