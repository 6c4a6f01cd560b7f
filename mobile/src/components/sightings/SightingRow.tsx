import { spellDateTime } from '@field-guide/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SpeciesThumbnail } from '~/components/species/SpeciesThumbnail';
import { SyncTag } from '~/components/sync/SyncTag';
import { Row } from '~/components/ui/Row';
import { SwipeRow } from '~/components/ui/SwipeRow';
import { Text } from '~/components/ui/Text';
import { useGuide, type RecordView } from '~/hooks/device';
import { useSightingActions } from '~/hooks/sightings/useSightingActions';
import { useSpeciesName } from '~/hooks/useSpeciesName';

import { StateTag } from './StateTag';

export function StateTags({ view }: { view: RecordView<'sightings'> }) {
  return (
    <>
      <StateTag state={view.record.state} />
      <SyncTag view={view} />
    </>
  );
}

export function SightingRow({ view }: { view: RecordView<'sightings'> }) {
  const { t } = useTranslation();
  const { record } = view;
  const timeZone = useGuide((guide) => guide.settings.timeZone);
  const nameOf = useSpeciesName();
  const reason = view.sync === 'failed' ? view.problem?.message : record.rejectReason;
  return (
    <SwipeRow actions={useSightingActions(record)}>
      <Row
        leading={<SpeciesThumbnail speciesId={record.speciesId} />}
        title={t('sightings.heading', { name: nameOf(record.speciesId), n: record.count })}
        detail={spellDateTime(record.observedAt, timeZone)}
        tags={<StateTags view={view} />}
        onPress={() => router.push(`/sighting/${record.id}`)}
      >
        {reason ? (
          <Text size="sm" color="bad-ink">
            {reason}
          </Text>
        ) : null}
      </Row>
    </SwipeRow>
  );
}
