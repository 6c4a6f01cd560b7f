import type { Sharing } from '@field-guide/core';
import { useTranslation } from 'react-i18next';

import { spellMonths } from '~/components/species/spellFacts';
import { Text } from '~/components/ui/Text';

/** Who has a name recording or a note, and when, as a line of its row. */
export function SharingLine({ sharing: { audience, months } }: { sharing: Sharing }) {
  const { t } = useTranslation();
  const who = t(`staff.audience.who.${audience}`);
  const when = months.length > 0 ? spellMonths(months, 'MMM') : t('staff.audience.allYear');
  return (
    <Text size="sm" color="body">
      {t('staff.audience.summary', { who, when })}
    </Text>
  );
}
