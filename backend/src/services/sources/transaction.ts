import type { Context } from '../../context';
import { perDatabase } from '../../models/statements';
import { removeReleasedMedia } from '../media/cleanup';

const transactionOf = perDatabase((db) => db.$client.transaction((work: () => unknown) => work()));

/**
 * Runs `work` all or nothing; calls nest. Files that nothing names any more are removed only once
 * the outermost call has committed, so a rollback never loses one.
 */
export function transact<Result>(context: Context, work: () => Result): Result {
  const result = transactionOf(context.db).immediate(work) as Result;
  if (!context.db.$client.inTransaction) removeReleasedMedia(context);
  return result;
}

interface Waiting {
  work: () => unknown;
  resolve: (result: never) => void;
  reject: (error: unknown) => void;
}

const waitingOf = perDatabase((): Waiting[] => []);

function commitTogether(context: Context, batch: Waiting[]): void {
  const attempt = ({ work, resolve, reject }: Waiting) => {
    try {
      const result = transact(context, work) as never;
      return () => resolve(result);
    } catch (error) {
      // A full disk rolls the whole transaction back, and not just this part of it.
      if (!context.db.$client.inTransaction) throw error;
      return () => reject(error);
    }
  };
  try {
    for (const answer of transact(context, () => batch.map(attempt))) answer();
  } catch (error) {
    for (const { reject } of batch) reject(error);
  }
}

/**
 * Like `transact`, but writes that arrive together share one flush to disk. Each still stands or
 * falls alone, and none is answered before the flush.
 */
export function transactWithOthers<Result>(context: Context, work: () => Result): Promise<Result> {
  const waiting = waitingOf(context.db);
  if (waiting.length === 0) setImmediate(() => commitTogether(context, waiting.splice(0)));
  return new Promise((resolve, reject) => waiting.push({ work, resolve, reject }));
}
