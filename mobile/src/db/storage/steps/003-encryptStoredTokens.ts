import { storing } from '../writeFailures';
import type { StoreStep } from './step';

interface Holder {
  token?: string | null;
}
interface StoredList {
  accounts?: Holder[];
  toRevoke?: Holder[];
}

const MARK = 'encrypted:';

/** A phone held its tokens as plain text. The key is stored first, then the list in one write. */
export const encryptStoredTokens: StoreStep = {
  version: 3,
  async run({ storage, secrets }) {
    if (!secrets) return;
    const list = await storage.read<StoredList>('accounts', () => true);
    if (!list) return;
    for (const holder of [...(list.accounts ?? []), ...(list.toRevoke ?? [])]) {
      if (!holder.token || holder.token.startsWith(MARK)) continue;
      holder.token = MARK + (await storing(secrets.encrypt(holder.token)));
    }
    await storage.write('accounts', list);
  },
};
