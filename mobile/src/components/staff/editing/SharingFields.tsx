import { AUDIENCES, type Sharing } from '@field-guide/core';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoice } from '~/components/forms/bound';
import { FormMonths } from '~/components/staff/identifying/FormMonths';

interface Props<Values extends Partial<Sharing>, Parsed> {
  control: Control<Values, unknown, Parsed>;
}

/** The `audience` and `months` of a name recording or a cultural note. */
export function SharingFields<Values extends Partial<Sharing>, Parsed>({
  control,
}: Props<Values, Parsed>) {
  const { t } = useTranslation();
  return (
    <>
      <FormChoice
        control={control}
        name={'audience' as FieldPath<Values>}
        label={t('staff.audience.label')}
        hint={t('staff.audience.hint')}
        options={AUDIENCES.map((value) => ({ value, label: t(`staff.audience.choices.${value}`) }))}
      />
      <FormMonths
        control={control}
        name={'months' as FieldPath<Values>}
        label={t('staff.audience.months')}
        hint={t('staff.audience.monthsHint')}
      />
    </>
  );
}
