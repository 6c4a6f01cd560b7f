import { useLayoutEffect, useState } from 'react';

import { newControl } from '~/lib/taps/gesture';
import { isMeantFor, type PressEvent } from '~/lib/taps/input';

/**
 * Tells whether a press was meant for this component, or is the rest of a double tap on what was
 * there before. A component that moves on to another subject needs a new `key`.
 */
export function useMeantPress(): (event: PressEvent | undefined) => boolean {
  const [control] = useState(newControl);
  useLayoutEffect(() => {
    Object.assign(control, { isGone: false });
    return () => void Object.assign(control, { isGone: true });
  }, [control]);
  return (event) => isMeantFor(control, event);
}
