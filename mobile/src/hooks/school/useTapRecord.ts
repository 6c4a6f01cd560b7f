import type { RecordInput, RecordKind, RecordOf } from '@field-guide/core';
import { useState } from 'react';

import { useDevice } from '~/hooks/device';
import { toastError } from '~/stores/toasts';

/**
 * A record that is saved at every tap. Saves wait their turn, so each builds on the one before it
 * however fast the taps come.
 */
export function useTapRecord<Kind extends RecordKind>(
  kind: Kind,
  isIt: (record: RecordOf<Kind>) => boolean,
) {
  const { records, newId } = useDevice();
  const [turns] = useState(() => new Set<Promise<unknown>>());

  return (change: (stored: RecordOf<Kind> | undefined) => RecordInput<Kind>) => {
    const saving = Promise.all(turns)
      .then(() => {
        const stored = records.list(kind).find(({ record }) => isIt(record))?.record;
        return records.update(kind, stored?.id ?? newId(), change);
      })
      .catch(toastError)
      .finally(() => turns.delete(saving));
    turns.add(saving);
    return saving;
  };
}
