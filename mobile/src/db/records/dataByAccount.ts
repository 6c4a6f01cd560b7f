import type { Context } from '../context';
import { createAccountData, type AccountData } from './accountData';

/** The data of each account, made when it is first asked for. */
export function createDataByAccount(context: Context, onChange: () => void) {
  const dataByAccount = new Map<string, AccountData>();
  return {
    of(accountKey: string): AccountData {
      let accountData = dataByAccount.get(accountKey);
      if (!accountData) {
        accountData = createAccountData(context, accountKey);
        accountData.store.subscribe(onChange);
        dataByAccount.set(accountKey, accountData);
      }
      return accountData;
    },
  };
}

export type DataByAccount = ReturnType<typeof createDataByAccount>;
