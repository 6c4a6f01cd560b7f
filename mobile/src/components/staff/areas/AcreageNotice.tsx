import { MITIGATION_ACRES, totalAcres } from '@field-guide/core';
import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/ui/Notice';

/** Says whether the areas add up to the mitigation lands' acreage. */
export function AcreageNotice({ areas }: { areas: { acres: number }[] }) {
  const { t } = useTranslation();
  const total = totalAcres(areas);
  const figures = {
    total: total.toLocaleString('en-US'),
    expected: MITIGATION_ACRES.toLocaleString('en-US'),
  };
  return total === MITIGATION_ACRES ? (
    <Notice tone="good" message={t('staff.areas.totalRight', figures)} />
  ) : (
    <Notice tone="warn" message={t('staff.areas.totalWrong', figures)} />
  );
}
