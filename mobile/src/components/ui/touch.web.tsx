import type * as Native from './touch';

// On the web gestures need no root, which keeps their library out of the first download.
export const GestureRoot: typeof Native.GestureRoot = ({ children }) => <>{children}</>;
