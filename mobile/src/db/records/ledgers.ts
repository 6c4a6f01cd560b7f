import type { Context } from '../context';
import { createLedger, type Ledger } from './ledger';

/** One ledger for each account, made when it is first asked for. */
export function createLedgers(context: Context, onChange: () => void) {
  const ledgers = new Map<string, Ledger>();
  return {
    of(accountKey: string): Ledger {
      let ledger = ledgers.get(accountKey);
      if (!ledger) {
        ledger = createLedger(context, accountKey);
        ledger.store.subscribe(onChange);
        ledgers.set(accountKey, ledger);
      }
      return ledger;
    },
  };
}

export type Ledgers = ReturnType<typeof createLedgers>;
