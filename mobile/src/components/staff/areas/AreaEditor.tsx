import { measureAcres, type Area } from '@field-guide/core';
import { router } from 'expo-router';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormNumber, FormText, FormToggle } from '~/components/forms/bound';
import { ShapeField } from '~/components/imports/ShapeField';
import { EditorScreen } from '~/components/staff/editing/EditorScreen';
import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { Section } from '~/components/ui/Section';
import { useContentForm } from '~/hooks/staff/useContentForm';
import { useDraftGuide } from '~/hooks/staff/useDraftGuide';

import { StoredInRoute } from '../editing/Stored';
import { AcreageNotice } from './AcreageNotice';
import { PlaceNameSlots } from './PlaceNameSlots';

function AreaForm({ stored }: { stored: Area | undefined }) {
  const { t } = useTranslation();
  const { form, control, state } = useContentForm('areas', stored, {});
  const { field: shape, fieldState } = useController({ control, name: 'polygon' });
  const acres = useWatch({ control, name: 'acres' });
  const others = useDraftGuide().data?.areas.filter(({ id }) => id !== stored?.id);
  const measured = shape.value ? Math.round(measureAcres(shape.value) * 10) / 10 : null;

  const nameAndShape = (
    <>
      <Section>
        <FormText control={control} name="name" label={t('staff.name')} />
        <FormText
          control={control}
          name="nameSalish"
          label={t('staff.areas.nameSalish')}
          autoCorrect={false}
          autoCapitalize="none"
        />
        <FormText control={control} name="translation" label={t('staff.areas.translation')} />
        <FormText control={control} name="description" multiline label={t('staff.description')} />
      </Section>
      <Section>
        <ShapeField
          label={t('staff.shape')}
          purpose="area"
          value={shape.value ?? null}
          onChange={(polygon) => shape.onChange(polygon)}
          error={fieldState.error?.message}
        />
        <FormNumber control={control} name="acres" label={t('staff.areas.acres')} />
        {measured !== null && measured !== acres && (
          <Button
            pill
            className="self-start"
            label={t('staff.areas.useMeasured', { acres: measured.toLocaleString('en-US') })}
            onPress={() =>
              form.setValue('acres', measured, { shouldDirty: true, shouldValidate: true })
            }
          />
        )}
        {others && <AcreageNotice areas={[...others, { acres: acres || 0 }]} />}
      </Section>
    </>
  );
  const audioAndPublishing = (
    <>
      {stored && <PlaceNameSlots areaId={stored.id} />}
      <Section>
        <FormToggle
          control={control}
          name="published"
          label={t('staff.published')}
          hint={t('staff.openButForAudiences')}
        />
        {!stored && <Notice message={t('staff.areas.saveFirst')} />}
      </Section>
    </>
  );

  return (
    <EditorScreen
      title={stored?.name ?? t('staff.areas.new')}
      state={state}
      onCreated={(id) => router.replace(`/staff/areas/${id}`)}
      first={nameAndShape}
      second={audioAndPublishing}
    />
  );
}

export function AreaEditor() {
  return <StoredInRoute kind="areas">{(stored) => <AreaForm stored={stored} />}</StoredInRoute>;
}
