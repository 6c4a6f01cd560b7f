import type * as Native from './cache';

// A browser reads a picked file where it lies, and makes no copy.
export const discardCopy: typeof Native.discardCopy = () => {};
export const clearLeftovers: typeof Native.clearLeftovers = () => {};
