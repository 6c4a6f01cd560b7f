import { useStore } from 'zustand';

import { KEPT_FORM_PREFIX, type UnfinishedForm } from '~/db/records/unfinishedForms';
import { useDevice } from '~/hooks/device';

/** The editors that this reviewer left with unsaved changes. */
export function useUnfinishedForms(): (UnfinishedForm & { formKey: string })[] {
  const screenState = useStore(useDevice().session, (session) => session.screenState);
  return [...screenState]
    .filter(([key]) => key.startsWith(KEPT_FORM_PREFIX))
    .map(([key, form]) => ({
      ...(form as UnfinishedForm),
      formKey: key.slice(KEPT_FORM_PREFIX.length),
    }));
}
