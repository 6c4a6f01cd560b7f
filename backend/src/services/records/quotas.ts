import { MEASURES, quotaReached, QUOTAS, type Usage } from '@field-guide/core/quotas';

import type { Db } from '../../models/database';
import { ALL_UNCONFIRMED, findUsage, findUsageTotal } from '../derived/usage';

/** The refusal for the first quota that `more` on top of today's usage would be past. */
function refusalOf(db: Db, userId: string, measures: readonly (keyof Usage)[], more: number) {
  const standing = findUsage(db, userId);
  if (!standing || standing.confirmed) return null;
  const keys = { teacher: standing.teacherId, server: ALL_UNCONFIRMED };
  for (const scope of ['teacher', 'server'] as const) {
    const used = findUsageTotal(db, keys[scope]);
    const full = used && measures.find((name) => used[name] + more > QUOTAS[scope][name]);
    if (full) return quotaReached(scope, full);
  }
  return null;
}

/** The refusal that one more record or file would get, if any. */
export const lackOfRoom = (db: Db, userId: string) =>
  refusalOf(db, userId, ['bytes', 'records'], 1);

/** Refuses a write that grows what is past its quota. It runs in a transaction, which undoes it. */
export function withinQuota<Result>(db: Db, userId: string, write: () => Result): Result {
  const before = findUsage(db, userId);
  const result = write();
  if (!before || before.confirmed) return result;
  const after = findUsage(db, userId)!;
  const grown = MEASURES.filter((name) => after[name] > before[name]);
  const refusal = refusalOf(db, userId, grown, 0);
  if (refusal) throw refusal;
  return result;
}
