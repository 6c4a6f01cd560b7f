import { spellObserver, type SightingWithByline } from '@field-guide/core';
import { sightingsApi } from '@field-guide/core/api/sightings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SightingWithBylineRow } from '~/components/review/SightingWithBylineRow';
import { useUnlistedSighting } from '~/components/review/useUnlistedSighting';
import { SightingFacts } from '~/components/sightings/SightingFacts';
import { EmptyState } from '~/components/ui/EmptyState';
import { PagedRows } from '~/components/ui/PagedRows';
import { Row } from '~/components/ui/Row';
import { Sheet } from '~/components/ui/Sheet';
import { usePages } from '~/hooks/useServerData';
import { useSpeciesName } from '~/hooks/useSpeciesName';

export function ClassFeed({ classId }: { classId: string }) {
  const { t } = useTranslation();
  const nameOf = useSpeciesName();
  const sightings = usePages(sightingsApi.list, { query: { classId } });
  const [open, setOpen] = useState<SightingWithByline | null>(null);
  const isListed = sightings.data?.some(({ id }) => id === open?.id);
  useUnlistedSighting(isListed ? undefined : open?.id, () => setOpen(null));
  return (
    <>
      <PagedRows
        query={sightings}
        empty={
          <EmptyState
            icon="binoculars-outline"
            title={t('classes.feed.none')}
            hint={t('classes.feed.noneHint')}
          />
        }
      >
        {(sighting) => (
          <SightingWithBylineRow
            key={sighting.id}
            sighting={sighting}
            onPress={() => setOpen(sighting)}
          />
        )}
      </PagedRows>
      {open && (
        <Sheet
          title={t('sightings.heading', {
            name: open.taxonName ?? nameOf(open.speciesId),
            n: open.count,
          })}
          onClose={() => setOpen(null)}
        >
          <Row icon="person-outline" title={spellObserver(open.byline)} />
          <SightingFacts sighting={open} />
        </Sheet>
      )}
    </>
  );
}
