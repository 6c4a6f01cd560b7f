import type { Context } from '../../context';

/**
 * Brings a store of the version before to this one. It may be killed at any point and is then run
 * again from its start. It spells out the keys and shapes of its own day, as the app's move on.
 */
export interface StoreStep {
  version: number;
  run(context: Context): Promise<void>;
}
