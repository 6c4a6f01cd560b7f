import { useDeferredValue } from 'react';

const SCREENFUL = 12;

/** How many items of a long list to draw: a screenful as it appears, and all of them just after. */
export const useScreenfulFirst = (): number => useDeferredValue(Infinity, SCREENFUL);
