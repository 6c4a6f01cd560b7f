import type { RecordKind } from '@field-guide/core';

import { useDevice, useRecord } from '~/hooks/device';
import type { FormAutosave } from '~/hooks/useAutosavedForm';

/** For a form that edits a record which another device may have deleted since. */
export function useDeletedElsewhere<Values extends { id: string; edits: string[] }>(
  kind: RecordKind,
  autosave: FormAutosave<Values>,
) {
  const { newId } = useDevice();
  const { id, edits } = autosave.latest();
  const isDeleted = !useRecord(kind, id) && edits.length > 0;
  return {
    isDeleted,
    /** A deleted id stays deleted, so the form becomes that of a new record. */
    async renewIfDeleted() {
      if (isDeleted)
        await autosave.change({ id: newId(), edits: [] as string[] } as Partial<Values>);
    },
  };
}
