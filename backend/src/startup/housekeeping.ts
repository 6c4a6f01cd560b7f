import type { Context } from '../context';
import { emptyWriteAheadLog } from '../models/writeAheadLog';
import { mailAlerts } from '../services/accounts/alertMail';
import { forgetOldAttempts } from '../services/accounts/attempts';
import { finishErasing } from '../services/accounts/erase';
import { expireAutomaticBackups } from '../services/backup/automatic';
import { sweepWorkFolders } from '../services/backup/workFolders';
import { finishMerging } from '../services/content/mergeSpecies';
import { finishPublishing } from '../services/content/publish';
import { refreshPostponed } from '../services/derived/slices';
import { sweepMedia } from '../services/media/cleanup';
import { finishAdopting } from '../services/review/unlisted';

const ALERT_CHECK_MS = 10_000;
const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** Does a chore now and then again and again. Gives the function that stops it. */
export function repeatChore(context: Context, everyMs: number, chore: () => unknown) {
  const attempt = async () => {
    try {
      await chore();
    } catch (error) {
      context.print(`Tidying the data folder failed: ${(error as Error).message}`);
    }
  };
  let running = attempt();
  const timer = setInterval(() => (running = attempt()), everyMs).unref();
  return () => {
    clearInterval(timer);
    return running;
  };
}

/** Finishes the long writes that a stop or a kill cut short. A full disk must not stop the start. */
export async function finishLongWrites(context: Context): Promise<void> {
  for (const finish of [
    finishPublishing,
    finishMerging,
    finishAdopting,
    finishErasing,
    refreshPostponed,
  ]) {
    await finish(context).catch((error: Error) =>
      context.print(`Finishing interrupted work failed: ${error.message}`),
    );
  }
}

/** Gives the function that stops it. */
export function startHousekeeping(context: Context): () => Promise<void> {
  const { dataDir } = context.settings;
  const stops = [
    repeatChore(context, 6 * HOUR_MS, () => {
      forgetOldAttempts(context);
      return sweepMedia(context);
    }),
    repeatChore(context, HOUR_MS, () => {
      sweepWorkFolders(dataDir);
      return expireAutomaticBackups(dataDir, context.now());
    }),
    // For work that failed halfway, as on a full disk.
    repeatChore(context, MINUTE_MS, async () => {
      await finishErasing(context);
      await refreshPostponed(context);
    }),
    repeatChore(context, MINUTE_MS, () => emptyWriteAheadLog(context.db)),
    repeatChore(context, ALERT_CHECK_MS, () => mailAlerts(context)),
  ];
  return async () => void (await Promise.all(stops.map((stop) => stop())));
}
