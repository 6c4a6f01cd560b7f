import type { GuideSpecies, SightingWithByline } from '@field-guide/core';
import { sightingsApi } from '@field-guide/core/api/sightings';
import { mayBeSameAnimal } from '@field-guide/core/rules/reviewHints';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/ui/Notice';
import { usePages } from '~/hooks/useServerData';

import { TogetherSheet } from './TogetherSheet';
import type { DecisionListeners } from './useDecision';

interface Props extends DecisionListeners {
  sighting: SightingWithByline;
  classId: string;
  species: GuideSpecies;
  /** Gives a sighting as this desk last heard of it, which may be after the list was fetched. */
  newest: (listed: SightingWithByline) => SightingWithByline;
}

/** Points out classmates' waiting reports of one animal, from the same section of the queue. */
export function SameAnimal({ sighting, classId, species, newest, ...listeners }: Props) {
  const { t } = useTranslation();
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = usePages(sightingsApi.list, {
    query: { state: 'submitted', classId, speciesId: species.id },
  });
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  // The versions being read, which no refresh replaces or adds to.
  const [reading, setReading] = useState<SightingWithByline[] | null>(null);
  const others = (data ?? [])
    .map(newest)
    .filter(({ state, sensitive }) => state === 'submitted' && sensitive === sighting.sensitive)
    .filter((other) => mayBeSameAnimal(sighting, other));
  return (
    <>
      {others.length > 0 && (
        <Notice
          tone="accent"
          icon="people-outline"
          message={t('review.aids.together.found', { count: others.length })}
          action={{
            label: t('review.aids.together.open'),
            onPress: () => setReading([sighting, ...others]),
          }}
        />
      )}
      {reading && (
        <TogetherSheet
          sightings={reading}
          species={species}
          onClose={() => setReading(null)}
          {...listeners}
        />
      )}
    </>
  );
}
