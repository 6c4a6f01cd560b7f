import {
  becomesThreatened,
  CLIMATE_LEVELS,
  CONSERVATION_STATUSES,
  GROUPS,
  isSensitiveAfterSave,
  questionsFor,
  type ContentFields,
  type ContentInput,
  type SpeciesField,
} from '@field-guide/core';
import { useController, useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoice, FormText } from '~/components/forms/bound';
import { Field } from '~/components/forms/Field';
import { TextField } from '~/components/forms/TextField';
import { ToggleField } from '~/components/forms/ToggleField';
import { ShapeField } from '~/components/imports/ShapeField';
import { FormTraits } from '~/components/staff/identifying/FormTraits';
import type { FieldWords } from '~/i18n/en/speciesFields';

export type SpeciesControl = Control<ContentInput<'species'>, unknown, ContentFields<'species'>>;

export interface InputProps<Name extends SpeciesField = SpeciesField> extends FieldWords {
  control: SpeciesControl;
  name: Name;
}

// A keyboard's corrections would change names that must be stored exactly as typed.
const AS_TYPED = { autoCorrect: false, autoCapitalize: 'none', spellCheck: false } as const;

export function ExactText(props: InputProps) {
  return <FormText {...props} {...AS_TYPED} />;
}

export function LongText(props: InputProps) {
  return <FormText {...props} multiline />;
}

export function GroupChoice(props: InputProps<'group'>) {
  const { t } = useTranslation();
  const options = GROUPS.map((value) => ({ value, label: t(`common.group.${value}`) }));
  return <FormChoice {...props} options={options} />;
}

export function StatusChoice(props: InputProps<'conservationStatus'>) {
  const { t } = useTranslation();
  const options = CONSERVATION_STATUSES.map((value) => ({
    value,
    label: t(`common.status.${value}`),
  }));
  return <FormChoice {...props} options={options} />;
}

export function ClimateChoice(props: InputProps<'climateSensitivity'>) {
  const { t } = useTranslation();
  const options = CLIMATE_LEVELS.map((value) => ({ value, label: t(`common.climate.${value}`) }));
  return <FormChoice {...props} options={options} />;
}

export function SpeciesTraits(props: InputProps<'traits'>) {
  const { t } = useTranslation();
  const group = useWatch({ control: props.control, name: 'group' });
  if (group) return <FormTraits {...props} questions={questionsFor(group)} />;
  return (
    <Field label={props.label} hint={t('staff.identifying.traits.groupFirst')}>
      {null}
    </Field>
  );
}

export function GbifKey({ control, name, ...words }: InputProps<'gbifTaxonKey'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...words}
      value={String(field.value ?? '')}
      onChangeText={(text) => field.onChange(/^[1-9]\d*$/.test(text) ? Number(text) : text || null)}
      error={fieldState.error?.message}
      {...AS_TYPED}
    />
  );
}

export function RangeShape({ control, name, label }: InputProps<'rangePolygon'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ShapeField
      label={label}
      purpose="range"
      value={field.value ?? null}
      onChange={(shape) => field.onChange(shape)}
      error={fieldState.error?.message}
    />
  );
}

export function SensitiveToggle({ control, name, label, hint }: InputProps<'sensitiveLocation'>) {
  const { t } = useTranslation();
  const conservationStatus = useWatch({ control, name: 'conservationStatus' });
  const { defaultValues: saved } = useFormState({ control });
  const { field } = useController({ control, name });
  const isForced = becomesThreatened(saved?.conservationStatus, conservationStatus);
  return (
    <ToggleField
      label={label}
      hint={isForced ? t('staff.species.nowSensitive') : hint}
      value={isSensitiveAfterSave({ conservationStatus, sensitiveLocation: field.value }, saved)}
      onChange={field.onChange}
    />
  );
}
