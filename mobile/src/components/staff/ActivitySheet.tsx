import type { Activity } from '@field-guide/core';
import { useTranslation } from 'react-i18next';

import { FormText } from '~/components/forms/bound';
import { useContentForm } from '~/hooks/staff/useContentForm';

import { EditorSheet } from './editing/EditorSheet';
import { FormLines } from './editing/FormLines';

export function ActivitySheet({ stored, onClose }: { stored: Activity; onClose: () => void }) {
  const { t } = useTranslation();
  const { control, state } = useContentForm('activities', stored, {});
  return (
    <EditorSheet title={stored.title} state={state} onClose={onClose}>
      <FormText control={control} name="title" label={t('staff.activities.name')} />
      <FormText
        control={control}
        name="instructions"
        multiline
        label={t('staff.activities.instructions')}
        hint={t('staff.openToAll')}
      />
      <FormText control={control} name="gradeBand" label={t('staff.activities.gradeBand')} />
      {stored.kind === 'fun' && (
        <FormLines
          control={control}
          name="items"
          label={t('staff.activities.items')}
          hint={t('staff.activities.itemsHint')}
        />
      )}
    </EditorSheet>
  );
}
