import type { Ports } from '../ports';
import { storing } from '../storage/writeFailures';
import type { AccountListState } from './accountList';

const MARK = 'encrypted:';

type Convert = (token: string) => Promise<string | null>;

async function withTokens(state: AccountListState, convert: Convert): Promise<AccountListState> {
  const converted = async <Holder extends { token: string | null }>(holder: Holder) => ({
    ...holder,
    token: holder.token && (await convert(holder.token)),
  });
  const toRevoke = await Promise.all(state.toRevoke.map(converted));
  return {
    ...state,
    accounts: await Promise.all(state.accounts.map(converted)),
    toRevoke: toRevoke.flatMap(({ token, ...rest }) => (token ? [{ ...rest, token }] : [])),
  };
}

export async function encryptTokens({ secrets }: Ports, state: AccountListState) {
  if (!secrets) return state;
  return storing(withTokens(state, async (token) => MARK + (await secrets.encrypt(token))));
}

/** With the key lost, everyone signs in again. Their accounts stay, and so does their work. */
export async function decryptTokens({ secrets }: Ports, stored: AccountListState) {
  if (!secrets) return stored;
  const state = await withTokens(stored, (token) => secrets.decrypt(token.slice(MARK.length)));
  const active = state.accounts.find(({ key }) => key === state.activeKey);
  if (!active || active.token) return state;
  return { ...state, activeKey: null, refusedEmail: active.user.email ?? '' };
}
