import type { Change } from '../records/change';

const DELAYS_MS = [5_000, 30_000, 120_000, 600_000];
const LONGEST_DELAY_MS = DELAYS_MS[DELAYS_MS.length - 1]!;

/** How long to wait after this many tries have gone wrong. */
export const retryDelay = (tries: number) => DELAYS_MS[tries - 1] ?? LONGEST_DELAY_MS;

export function isDue({ nextTryAt }: Pick<Change, 'nextTryAt'>, now: number): boolean {
  // A wait beyond the longest means that the clock has been set back.
  return nextTryAt === null || nextTryAt <= now || nextTryAt > now + LONGEST_DELAY_MS;
}
