import { useRef } from 'react';

import { useDevice } from '~/hooks/device';

/**
 * The `edits` of a record that is saved straight to the server. Each try extends the last one,
 * so trying again after a lost reply is never mistaken for someone else's change.
 */
export function useEditChain(opened: string[]) {
  const { newId } = useDevice();
  const edits = useRef(opened);
  return {
    extend() {
      edits.current = [...edits.current, newId()];
      return edits.current;
    },
    rebase(stored: string[]) {
      edits.current = stored;
    },
  };
}
