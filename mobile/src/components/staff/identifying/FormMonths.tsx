import { MONTHS } from '@field-guide/core/rules/months';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Bound } from '~/components/forms/bound';
import { Field, type FieldProps } from '~/components/forms/Field';
import { spellMonth } from '~/components/species/spellFacts';
import { Chip } from '~/components/ui/Chip';

import { useListField } from './useListField';

export function FormMonths<Values extends FieldValues, Parsed>(
  props: Bound<Values, Parsed, FieldProps>,
) {
  const { control, name, ...words } = props;
  const { t } = useTranslation();
  const { items, set, error } = useListField<number, Values, Parsed>(control, name);
  const isAllYear = items.length === MONTHS.length;
  const toggle = (tapped: number) =>
    set(MONTHS.filter((month) => items.includes(month) !== (month === tapped)));
  return (
    <Field {...words} error={error}>
      <View role="group" aria-label={words.label} className="flex-row flex-wrap gap-x-2">
        {MONTHS.map((month) => (
          <Chip
            key={month}
            label={spellMonth(month, 'MMM')}
            selected={items.includes(month)}
            onPress={() => toggle(month)}
          />
        ))}
        <Chip
          label={t('staff.identifying.allYear')}
          selected={isAllYear}
          onPress={() => set(isAllYear ? [] : MONTHS)}
        />
      </View>
    </Field>
  );
}
