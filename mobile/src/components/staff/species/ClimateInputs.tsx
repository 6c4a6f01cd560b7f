import { CLIMATE_CAUSES, waterLimitOf } from '@field-guide/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormNumber } from '~/components/forms/bound';
import { Field } from '~/components/forms/Field';
import { useListField } from '~/components/staff/identifying/useListField';
import { Chip } from '~/components/ui/Chip';
import { Notice } from '~/components/ui/Notice';

import type { InputProps } from './SpeciesInputs';

export function CausesInput({ control, name, ...words }: InputProps<'climateCauses'>) {
  const { t } = useTranslation();
  const { items, toggle, error } = useListField(control, name);
  return (
    <Field {...words} error={error}>
      <View role="group" aria-label={words.label} className="flex-row flex-wrap gap-x-2">
        {CLIMATE_CAUSES.map((cause) => (
          <Chip
            key={cause}
            label={t(`climate.causes.${cause}`)}
            selected={items.includes(cause)}
            onPress={() => toggle(cause)}
          />
        ))}
      </View>
    </Field>
  );
}

export function WaterLimitInput(props: InputProps<'waterLimitC'>) {
  const { t } = useTranslation();
  const [waterLimitC, waterLimitMeasure, waterLimitSource] = useWatch({
    control: props.control,
    name: ['waterLimitC', 'waterLimitMeasure', 'waterLimitSource'],
  });
  const isHidden =
    typeof waterLimitC === 'number' &&
    !waterLimitOf({ waterLimitC, waterLimitMeasure, waterLimitSource });
  return (
    <>
      <FormNumber {...props} />
      {isHidden && <Notice tone="warn" message={t('climate.limitHidden')} />}
    </>
  );
}
