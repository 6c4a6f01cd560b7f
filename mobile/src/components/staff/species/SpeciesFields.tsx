import type { SpeciesField } from '@field-guide/core';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { FormNumber, FormText, FormToggle } from '~/components/forms/bound';
import { FormLines } from '~/components/staff/editing/FormLines';
import { FormMonths } from '~/components/staff/identifying/FormMonths';
import { LookAlikesInput } from '~/components/staff/identifying/LookAlikesInput';
import { OptionalChoice } from '~/components/staff/identifying/OptionalChoice';
import { Section } from '~/components/ui/Section';
import type { FieldWords } from '~/i18n/en/speciesFields';

import { CausesInput, WaterLimitInput } from './ClimateInputs';
import {
  ClimateChoice,
  ExactText,
  GbifKey,
  GroupChoice,
  LongText,
  RangeShape,
  SensitiveToggle,
  SpeciesTraits,
  StatusChoice,
  type InputProps,
  type SpeciesControl,
} from './SpeciesInputs';

type SectionName = 'names' | 'knowing' | 'account' | 'climate' | 'here' | 'range' | 'publishing';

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
  traits: { section: 'knowing', Input: SpeciesTraits },
  lengthCm: { section: 'knowing', Input: FormNumber },
  voice: { section: 'knowing', Input: FormText },
  lookAlikes: { section: 'knowing', Input: LookAlikesInput },
  description: { section: 'account', Input: LongText },
  danger: { section: 'account', Input: LongText },
  conservationStatus: { section: 'account', Input: StatusChoice },
  climateSensitivity: { section: 'climate', Input: ClimateChoice },
  climateNote: { section: 'climate', Input: LongText },
  climateSource: { section: 'climate', Input: FormText },
  climateCauses: { section: 'climate', Input: CausesInput },
  climateOutlook: { section: 'climate', Input: OptionalChoice },
  climateHelp: { section: 'climate', Input: LongText },
  waterLimitC: { section: 'climate', Input: WaterLimitInput },
  waterLimitMeasure: { section: 'climate', Input: OptionalChoice },
  waterLimitSource: { section: 'climate', Input: FormText },
  months: { section: 'here', Input: FormMonths },
  abundance: { section: 'here', Input: OptionalChoice },
  origin: { section: 'here', Input: OptionalChoice },
  localStatus: { section: 'here', Input: OptionalChoice },
  localStatusNote: { section: 'here', Input: LongText },
  alert: { section: 'here', Input: FormToggle },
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
