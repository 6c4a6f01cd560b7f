import { spellDate } from '@field-guide/core';
import { sheetsApi } from '@field-guide/core/api/sheets';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/ui/EmptyState';
import { PagedRows } from '~/components/ui/PagedRows';
import { Row } from '~/components/ui/Row';
import { usePages } from '~/hooks/useServerData';

import { DayCounts } from './DayCounts';

/** Every day on which the class counted, with a trip or without. */
export function CountDays({ classId }: { classId: string }) {
  const { t } = useTranslation();
  const days = usePages(sheetsApi.days, { params: { id: classId } });
  const [openDate, setOpenDate] = useState<string | null>(null);
  return (
    <>
      <PagedRows
        query={days}
        empty={
          <EmptyState
            icon="calculator-outline"
            title={t('classes.totals.none')}
            hint={t('classes.totals.noneHint')}
          />
        }
      >
        {({ date, sheets }) => (
          <Row
            key={date}
            icon="calculator-outline"
            title={spellDate(date)}
            detail={t('classes.totals.daySheets', { count: sheets })}
            onPress={() => setOpenDate(date)}
          />
        )}
      </PagedRows>
      {openDate && (
        <DayCounts classId={classId} date={openDate} onClose={() => setOpenDate(null)} />
      )}
    </>
  );
}
