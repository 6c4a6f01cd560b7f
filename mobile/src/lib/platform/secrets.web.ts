import type * as Native from './secrets';

/** A browser has no place for a key that is safer than the storage itself. */
export const secrets: typeof Native.secrets = null;
