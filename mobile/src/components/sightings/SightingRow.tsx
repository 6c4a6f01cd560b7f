import { spellDateTime } from '@field-guide/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AnswerLines } from '~/components/mine/StaffAnswer';
import { SpeciesThumbnail } from '~/components/species/SpeciesThumbnail';
import { SyncTag } from '~/components/sync/SyncTag';
import { Row } from '~/components/ui/Row';
import { SwipeRow } from '~/components/ui/SwipeRow';
import { Tag } from '~/components/ui/Tag';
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

export function SightingRow({ view, isNew }: { view: RecordView<'sightings'>; isNew: boolean }) {
  const { t } = useTranslation();
  const { record } = view;
  const timeZone = useGuide((guide) => guide.settings.timeZone);
  const nameOf = useSpeciesName();
  const name = record.taxonName ?? nameOf(record.speciesId);
  const tags = (
    <>
      {isNew && <Tag tone="accent" icon="mail-unread-outline" label={t('mine.news.tag')} />}
      <StateTags view={view} />
    </>
  );
  return (
    <SwipeRow actions={useSightingActions(record)}>
      <Row
        leading={<SpeciesThumbnail speciesId={record.speciesId} />}
        title={t('sightings.heading', { name, n: record.count })}
        detail={spellDateTime(record.observedAt, timeZone)}
        tags={tags}
        onPress={() => router.push(`/sighting/${record.id}`)}
      >
        {view.sync === 'failed' ? (
          <Text size="sm" color="bad-ink">
            {view.problem?.message}
          </Text>
        ) : (
          <AnswerLines sighting={record} />
        )}
      </Row>
    </SwipeRow>
  );
}
