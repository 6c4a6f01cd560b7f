import type * as Native from './moveFocus';

export const moveFocus: typeof Native.moveFocus = (view) =>
  (view as unknown as HTMLElement).focus({ preventScroll: true });
