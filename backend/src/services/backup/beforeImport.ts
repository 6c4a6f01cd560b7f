import type { Context } from '../../context';
import { asJob } from '../../workers/job';
import { runTask } from '../../workers/pool';
import { addressOf, withReadOnlyStore, type StoreAddress } from '../../workers/store';
import { requireRoom } from '../diskSpace';
import { backUpAutomatically } from './automatic';
import { databaseBytes } from './contents';

export type BackUp = (context: Context) => Promise<void>;

export const roomForBackup = ({ db }: Context) => 2 * databaseBytes(db.$client);

export async function backUpInWorker(store: StoreAddress): Promise<void> {
  await withReadOnlyStore(store, ({ db, settings }) =>
    backUpAutomatically(db.$client, settings.dataDir, 'import'),
  );
}

/** In a worker, since SQLite holds its thread while it flushes the copy to disk. */
export function backUpBeforeImport(context: Context): Promise<void> {
  requireRoom(context.settings.dataDir, 'files', roomForBackup(context));
  // Cancelling does not end this worker, which would leave its copy of the data behind.
  const job = { onProgress: () => undefined };
  return asJob(job, () => runTask('backUp', addressOf(context)));
}
