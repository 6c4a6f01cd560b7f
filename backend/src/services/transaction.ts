import type { Context } from '../context';
import { removeReleasedMedia } from './media/cleanup';

/**
 * Runs `work` all or nothing; calls nest. Files that nothing names any more are removed only once
 * the outermost call has committed, so a rollback never loses one.
 */
export function transact<Result>(context: Context, work: () => Result): Result {
  const client = context.db.$client;
  const result = client.transaction(work).immediate();
  if (!client.inTransaction) removeReleasedMedia(context);
  return result;
}
