import {
  CLIMATE_LEVELS,
  CONSERVATION_STATUSES,
  GROUPS,
  startsSensitive,
  type ContentFields,
  type ContentInput,
} from '@field-guide/core';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoice, FormText, FormToggle } from '~/components/forms/bound';
import { TextField } from '~/components/forms/TextField';
import { ToggleField } from '~/components/forms/ToggleField';
import { ShapeField } from '~/components/imports/ShapeField';
import { FormLines } from '~/components/staff/editing/FormLines';
import { Section } from '~/components/ui/Section';

interface Props {
  control: Control<ContentInput<'species'>, unknown, ContentFields<'species'>>;
}

// A keyboard's corrections would change names that must be stored exactly as typed.
const AS_TYPED = { autoCorrect: false, autoCapitalize: 'none', spellCheck: false } as const;

function GbifKey({ control }: Props) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'gbifTaxonKey' });
  return (
    <TextField
      label={t('staff.species.gbif')}
      value={String(field.value ?? '')}
      onChangeText={(text) => field.onChange(/^[1-9]\d*$/.test(text) ? Number(text) : text || null)}
      error={fieldState.error?.message}
      {...AS_TYPED}
    />
  );
}

export function Names({ control }: Props) {
  const { t } = useTranslation();
  return (
    <Section title={t('staff.species.names')}>
      <FormChoice
        control={control}
        name="group"
        label={t('staff.species.group')}
        options={GROUPS.map((value) => ({ value, label: t(`common.group.${value}`) }))}
      />
      <FormText control={control} name="commonName" label={t('staff.species.commonName')} />
      {(['scientificName', 'nameSalish', 'nameKootenai'] as const).map((name) => (
        <FormText
          key={name}
          control={control}
          name={name}
          label={t(`staff.species.${name}`)}
          {...AS_TYPED}
        />
      ))}
      <FormLines
        control={control}
        name="aliases"
        label={t('staff.species.aliases')}
        hint={t('staff.species.aliasesHint')}
      />
      <GbifKey control={control} />
    </Section>
  );
}

export function Account({ control }: Props) {
  const { t } = useTranslation();
  return (
    <Section title={t('staff.species.account')}>
      <FormText
        control={control}
        name="description"
        multiline
        label={t('staff.description')}
        hint={t('staff.species.descriptionHint')}
      />
      <FormChoice
        control={control}
        name="conservationStatus"
        label={t('staff.species.status')}
        options={CONSERVATION_STATUSES.map((value) => ({
          value,
          label: t(`common.status.${value}`),
        }))}
      />
      <FormText
        control={control}
        name="localStatusNote"
        multiline
        label={t('staff.species.localStatus')}
        hint={t('staff.species.localStatusHint')}
      />
      <FormChoice
        control={control}
        name="climateSensitivity"
        label={t('staff.species.climate')}
        options={CLIMATE_LEVELS.map((value) => ({ value, label: t(`common.climate.${value}`) }))}
      />
      <FormText control={control} name="climateNote" multiline label={t('staff.species.reason')} />
      <FormText control={control} name="climateSource" label={t('staff.species.climateSource')} />
    </Section>
  );
}

export function Range({ control }: Props) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'rangePolygon' });
  return (
    <Section title={t('staff.species.range')}>
      <ShapeField
        label={t('staff.species.rangeShape')}
        purpose="range"
        value={field.value ?? null}
        onChange={(shape) => field.onChange(shape)}
        error={fieldState.error?.message}
      />
      <FormText control={control} name="rangeNote" label={t('staff.species.rangeNote')} />
    </Section>
  );
}

export function Publishing({ control }: Props) {
  const { t } = useTranslation();
  const status = useWatch({ control, name: 'conservationStatus' });
  const { field } = useController({ control, name: 'sensitiveLocation' });
  return (
    <Section title={t('staff.species.publishing')}>
      <ToggleField
        label={t('staff.species.sensitive')}
        hint={t('staff.species.sensitiveHint')}
        value={field.value ?? startsSensitive(status)}
        onChange={field.onChange}
      />
      <FormToggle
        control={control}
        name="unchecked"
        label={t('staff.species.unchecked')}
        hint={t('staff.species.uncheckedHint')}
      />
      <FormToggle
        control={control}
        name="published"
        label={t('staff.published')}
        hint={t('staff.openToAll')}
      />
    </Section>
  );
}
