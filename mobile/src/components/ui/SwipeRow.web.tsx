import type * as Native from './SwipeRow';

// A sideways swipe is the browser's own Back, so here the actions are on the row's screen only.
export const SwipeRow: typeof Native.SwipeRow = ({ children }) => <>{children}</>;
