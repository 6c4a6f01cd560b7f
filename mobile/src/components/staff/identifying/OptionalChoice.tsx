import type { FieldValues } from 'react-hook-form';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Bound } from '~/components/forms/bound';
import { ChoiceField } from '~/components/forms/ChoiceField';
import type { FieldProps } from '~/components/forms/Field';

type Name =
  'abundance' | 'origin' | 'localStatus' | 'trackPart' | 'climateOutlook' | 'waterLimitMeasure';

/** A choice that may be left unanswered. */
export function OptionalChoice<Values extends FieldValues, Parsed>(
  props: Bound<Values, Parsed, FieldProps> & { name: Name },
) {
  const { control, name, ...words } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController<Values, typeof name, Parsed>({ control, name });
  const choices: Record<Name, Record<string, string>> = t('staff.identifying.choices', {
    returnObjects: true,
  });
  const options = Object.entries<string>(choices[name]).map(([value, label]) => ({ value, label }));
  return (
    <ChoiceField<string | null>
      {...words}
      options={[{ value: null, label: t('staff.identifying.notSet') }, ...options]}
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
