import { localDate, spellDate } from '@field-guide/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { UnfinishedRows } from '~/components/forms/UnfinishedRows';
import { SyncTag } from '~/components/sync/SyncTag';
import { ADD_BUTTON_CLEARANCE, AddButton } from '~/components/ui/AddButton';
import { EmptyState } from '~/components/ui/EmptyState';
import { Row } from '~/components/ui/Row';
import { Text } from '~/components/ui/Text';
import { useGuide, useRecords, type RecordView } from '~/hooks/device';
import { useSpeciesName } from '~/hooks/useSpeciesName';

import type { EntryValues } from './EntryForm';

function EntryRow({ view }: { view: RecordView<'journal-entries'> }) {
  const { id, title, body, createdAt, speciesIds, areaId } = view.record;
  const { settings, areaById } = useGuide((guide) => guide);
  const nameOf = useSpeciesName();
  const about = [
    spellDate(localDate(createdAt, settings.timeZone)),
    ...speciesIds.map(nameOf),
    areaById.get(areaId ?? '')?.name,
  ];
  return (
    <Row
      title={title}
      tags={view.sync === 'synced' ? undefined : <SyncTag view={view} />}
      onPress={() => router.push(`/entry/${id}`)}
    >
      {body ? (
        <Text size="sm" color="body" numberOfLines={2}>
          {body}
        </Text>
      ) : null}
      <Text size="xs" color="muted">
        {about.filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}

export function Journal() {
  const { t } = useTranslation();
  return (
    <>
      <FlatList
        data={useRecords('journal-entries')}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item }) => <EntryRow view={item} />}
        ListHeaderComponent={
          <UnfinishedRows<EntryValues>
            path="/entry/"
            nameOf={({ title }) => title || t('journal.untitled')}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon="book-outline"
            title={t('journal.empty')}
            hint={t('journal.emptyHint')}
          />
        }
        contentContainerStyle={{ flexGrow: 1, paddingBottom: ADD_BUTTON_CLEARANCE }}
      />
      <AddButton label={t('journal.add')} onPress={() => router.push('/entry/new')} />
    </>
  );
}
