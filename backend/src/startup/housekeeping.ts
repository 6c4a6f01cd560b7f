import type { Context } from '../context';
import { forgetOldAttempts } from '../services/accounts/attempts';
import { sweepMedia } from '../services/media/cleanup';

const EVERY_MS = 6 * 3_600_000;

/** Tidies now and every few hours. Gives the function that stops it. */
export function startHousekeeping(context: Context): () => Promise<void> {
  const tidy = async () => {
    try {
      forgetOldAttempts(context);
      await sweepMedia(context);
    } catch (error) {
      context.print(`Tidying the data folder failed: ${(error as Error).message}`);
    }
  };
  let running = tidy();
  const timer = setInterval(() => (running = tidy()), EVERY_MS).unref();
  return () => {
    clearInterval(timer);
    return running;
  };
}
