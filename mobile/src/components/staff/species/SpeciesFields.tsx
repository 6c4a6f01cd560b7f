import type { SpeciesField } from '@field-guide/core';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { FormNumber, FormText, FormToggle } from '~/components/forms/bound';
import { FormLines } from '~/components/staff/editing/FormLines';
import { Section } from '~/components/ui/Section';
import type { FieldWords } from '~/i18n/en/speciesFields';

import {
  ClimateChoice,
  ExactText,
  GbifKey,
  GroupChoice,
  LongText,
  RangeShape,
  SensitiveToggle,
  StatusChoice,
  type InputProps,
  type SpeciesControl,
} from './SpeciesInputs';

type SectionName = 'names' | 'account' | 'range' | 'publishing';

type Rows = {
  [Field in SpeciesField]: { section: SectionName; Input: ComponentType<InputProps<Field>> };
};

/** A row for each field of the schema, in the order shown. */
const ROWS: Rows = {
  group: { section: 'names', Input: GroupChoice },
  commonName: { section: 'names', Input: FormText },
  scientificName: { section: 'names', Input: ExactText },
  nameSalish: { section: 'names', Input: ExactText },
  nameKootenai: { section: 'names', Input: ExactText },
  aliases: { section: 'names', Input: FormLines },
  gbifTaxonKey: { section: 'names', Input: GbifKey },
  description: { section: 'account', Input: LongText },
  danger: { section: 'account', Input: LongText },
  lengthCm: { section: 'account', Input: FormNumber },
  voice: { section: 'account', Input: FormText },
  traits: { section: 'account', Input: FormLines },
  months: { section: 'account', Input: () => null },
  lookAlikes: { section: 'account', Input: () => null },
  abundance: { section: 'account', Input: () => null },
  origin: { section: 'account', Input: () => null },
  conservationStatus: { section: 'account', Input: StatusChoice },
  localStatus: { section: 'account', Input: () => null },
  localStatusNote: { section: 'account', Input: LongText },
  climateSensitivity: { section: 'account', Input: ClimateChoice },
  climateNote: { section: 'account', Input: LongText },
  climateSource: { section: 'account', Input: FormText },
  rangePolygon: { section: 'range', Input: RangeShape },
  rangeNote: { section: 'range', Input: FormText },
  sensitiveLocation: { section: 'publishing', Input: SensitiveToggle },
  unchecked: { section: 'publishing', Input: FormToggle },
  published: { section: 'publishing', Input: FormToggle },
};

const FIELDS = Object.keys(ROWS) as SpeciesField[];

function Row<Field extends SpeciesField>(props: InputProps<Field>) {
  const Input: ComponentType<InputProps<Field>> = ROWS[props.name].Input;
  return <Input {...props} />;
}

interface Props {
  section: SectionName;
  control: SpeciesControl;
}

export function SpeciesFields({ section, control }: Props) {
  const { t } = useTranslation();
  const words: Record<SpeciesField, FieldWords> = t('staff.species.fields', {
    returnObjects: true,
  });
  return (
    <Section title={t(`staff.species.${section}`)}>
      {FIELDS.filter((name) => ROWS[name].section === section).map((name) => (
        <Row key={name} control={control} name={name} {...words[name]} />
      ))}
    </Section>
  );
}
