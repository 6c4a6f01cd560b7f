import { Refusal } from '@field-guide/core';
import { coalesce } from '@field-guide/core/tasks';
import { createStore } from 'zustand/vanilla';

import { logError } from '~/lib/errors/errorLog';

import type { Context } from '../context';
import { retryDelay } from './retries';

export const SERVER_LANE = 'server';
export const GUIDE_LANE = 'guide';
export const SIGN_OUT_LANE = 'sign-outs';

const EVENTS: Partial<Record<string, 'sync.run' | 'guide.update'>> = {
  [SERVER_LANE]: 'sync.run',
  [GUIDE_LANE]: 'guide.update',
};

const UNEXPECTED = 'Something went wrong on this device. Share the error log from Settings.';

export interface Setback {
  message: string;
  tries: number;
  retryAt: number;
}

export interface LaneOutcomes {
  /** The lanes whose last run went well, and is recent enough to vouch for them. */
  upToDate: ReadonlySet<string>;
  setbacks: ReadonlyMap<string, Setback>;
}

/**
 * The guide and each account sync in a lane of their own, one run at a time, so that a request that
 * fails or hangs holds up nobody else.
 */
export function createLanes({ clock }: Context) {
  const store = createStore<LaneOutcomes>(() => ({ upToDate: new Set(), setbacks: new Map() }));
  const runners = new Map<string, () => Promise<void>>();
  let timesOutdated = 0;

  function note(lane: string, outcome: { isUpToDate: boolean; setback?: Setback }) {
    const upToDate = new Set(store.getState().upToDate);
    const setbacks = new Map(store.getState().setbacks);
    if (outcome.isUpToDate) upToDate.add(lane);
    else upToDate.delete(lane);
    if (outcome.setback) setbacks.set(lane, outcome.setback);
    else setbacks.delete(lane);
    store.setState({ upToDate, setbacks });
  }

  async function attempt(lane: string, task: () => Promise<void>) {
    const atStart = timesOutdated;
    try {
      await task();
      note(lane, { isUpToDate: atStart === timesOutdated });
    } catch (error) {
      logError(EVENTS[lane] ?? 'sync.account', error);
      const message = error instanceof Refusal ? error.message : UNEXPECTED;
      const tries = (store.getState().setbacks.get(lane)?.tries ?? 0) + 1;
      const retryAt = clock.now() + retryDelay(tries);
      note(lane, { isUpToDate: false, setback: { message, tries, retryAt } });
    }
  }

  return {
    store,
    attempt,

    /** A lane keeps the task that it was first given. */
    run(lane: string, task: () => Promise<void>): Promise<void> {
      const runner = runners.get(lane) ?? coalesce(() => attempt(lane, task));
      runners.set(lane, runner);
      return runner();
    },

    /** What was read so far, or is being read now, may have missed something. */
    outdate() {
      timesOutdated += 1;
      store.setState({ upToDate: new Set() });
    },
  };
}
