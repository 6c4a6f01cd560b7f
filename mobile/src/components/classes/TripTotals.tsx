import type { SpeciesCount, Trip } from '@field-guide/core';
import { recordApi } from '@field-guide/core/api/resources';
import { totalCounts } from '@field-guide/core/rules/trips';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/ui/EmptyState';
import { Fetched } from '~/components/ui/Fetched';
import { Row } from '~/components/ui/Row';
import { ListHeading } from '~/components/ui/Section';
import { useDevice } from '~/hooks/device';
import { useSpeciesName } from '~/hooks/useSpeciesName';

/** Counts join a trip by class and date, so a device need never have heard of the trip. */
function useTripCounts({ classId, date: tripDate }: Trip) {
  const { api } = useDevice();
  const { list } = recordApi('counts');
  return useQuery({
    queryKey: [list.path, classId, tripDate],
    async queryFn() {
      const counts: SpeciesCount[] = [];
      let after: string | undefined;
      do {
        const page = await api.call(list, { query: { classId, tripDate, after } });
        counts.push(...page.items);
        after = page.next ?? undefined;
      } while (after);
      return counts;
    },
  });
}

export function TripTotals({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const nameOf = useSpeciesName();
  return (
    <Fetched query={useTripCounts(trip)}>
      {(counts) =>
        counts.length === 0 ? (
          <EmptyState
            icon="calculator-outline"
            title={t('classes.totals.none')}
            hint={t('classes.totals.noneHint')}
          />
        ) : (
          <>
            <ListHeading title={t('classes.totals.sheets', { count: counts.length })} />
            {totalCounts(counts).map(({ speciesId, total, highest }) => (
              <Row
                key={speciesId}
                title={nameOf(speciesId)}
                detail={t('classes.totals.line', { total, highest })}
              />
            ))}
          </>
        )
      }
    </Fetched>
  );
}
