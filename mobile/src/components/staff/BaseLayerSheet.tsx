import { LAYER_KINDS, type MapLayer } from '@field-guide/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoice, FormText } from '~/components/forms/bound';
import { ShapeField } from '~/components/imports/ShapeField';
import { useContentForm } from '~/hooks/staff/useContentForm';

import { EditorSheet } from './editing/EditorSheet';

export function BaseLayerSheet({ stored, onClose }: { stored?: MapLayer; onClose: () => void }) {
  const { t } = useTranslation();
  const { form, control, state } = useContentForm('map-layers', stored, {});
  const { field, fieldState } = useController({ control, name: 'geometry' });
  return (
    <EditorSheet
      title={stored?.name ?? t('staff.layers.add')}
      state={state}
      deleteName={stored?.name}
      onClose={onClose}
    >
      <FormText control={control} name="name" label={t('staff.name')} />
      <FormChoice
        control={control}
        name="kind"
        label={t('staff.layers.kind')}
        options={LAYER_KINDS.map((value) => ({ value, label: t(`staff.layers.kinds.${value}`) }))}
      />
      <ShapeField
        label={t('staff.shape')}
        purpose="layer"
        value={field.value ?? null}
        onChange={(geometry, labels) => {
          field.onChange(geometry);
          form.setValue('labels', labels);
        }}
        error={fieldState.error?.message}
      />
      <FormText
        control={control}
        name="credit"
        label={t('staff.credit')}
        hint={t('staff.openToAll')}
      />
    </EditorSheet>
  );
}
