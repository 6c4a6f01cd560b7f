import { completeQueuedEdits } from './002-completeQueuedEdits';
import { encryptStoredTokens } from './003-encryptStoredTokens';
import type { StoreStep } from './step';

/** In order. A new kind, or a new field with a default, needs no step. */
export const STORE_STEPS: StoreStep[] = [completeQueuedEdits, encryptStoredTokens];
