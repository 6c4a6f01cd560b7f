import { localDate, spellDate } from '@field-guide/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from '~/components/ui/Button';
import { EmptyState } from '~/components/ui/EmptyState';
import { Row } from '~/components/ui/Row';
import { Screen } from '~/components/ui/Screen';
import { Section } from '~/components/ui/Section';
import type { NameTake } from '~/db/names/take';
import { useDevice, useGuide, useNameTakes, useSyncStatus, type RecordView } from '~/hooks/device';
import { useSpeciesName } from '~/hooks/useSpeciesName';
import { useWhyWaiting } from '~/hooks/useWhyWaiting';

import { SyncNotices } from './SyncNotices';
import { SyncProblem } from './SyncProblem';
import { SyncTag } from './SyncTag';
import { WaitingTake } from './WaitingTake';

function WaitingRow({ view }: { view: RecordView }) {
  const { t } = useTranslation();
  const timeZone = useGuide((guide) => guide.settings.timeZone);
  const nameOf = useSpeciesName();
  const why = useWhyWaiting(view);
  const { kind, deleting, sync } = view;
  // The row stands for what is waiting to be sent, even when the server's version has won.
  const record = view.unsentVersion ?? view.record;

  let name = spellDate(localDate(record.updatedAt, timeZone));
  if ('speciesId' in record) name = nameOf(record.speciesId);
  else if ('title' in record) name = record.title;
  else if ('name' in record) name = record.name;
  const title = t(deleting ? 'sync.deleting' : 'sync.item', {
    kind: t(`sync.kinds.${kind}`),
    name,
  });

  const screens = {
    sightings: `/sighting/${record.id}`,
    'journal-entries': `/entry/${record.id}`,
  } as const;
  const screen = !deleting && kind in screens ? screens[kind as keyof typeof screens] : null;
  return (
    <>
      <Row
        title={title}
        detail={sync === 'failed' ? undefined : why}
        tags={<SyncTag view={view} />}
        onPress={screen ? () => router.push(screen) : undefined}
      />
      {sync === 'failed' && (
        <Section>
          <SyncProblem view={view} />
        </Section>
      )}
    </>
  );
}

const hasFailed = (item: RecordView | NameTake) =>
  'record' in item ? item.sync === 'failed' : item.failed;

export function SyncQueue() {
  const { t } = useTranslation();
  const { sync } = useDevice();
  const { badge, syncing, waiting } = useSyncStatus();
  const failedFirst = [...waiting, ...useNameTakes()].sort(
    (a, b) => Number(hasFailed(b)) - Number(hasFailed(a)),
  );
  return (
    <Screen
      title={t('sync.title')}
      scroll={false}
      footer={
        <Button
          variant="primary"
          icon="sync-outline"
          label={t('sync.now')}
          busy={syncing}
          onPress={sync.now}
        />
      }
    >
      <FlatList
        data={failedFirst}
        keyExtractor={(item) => ('record' in item ? item.record.id : item.id)}
        renderItem={({ item }) =>
          'record' in item ? <WaitingRow view={item} /> : <WaitingTake take={item} />
        }
        ListHeaderComponent={SyncNotices}
        ListEmptyComponent={
          <EmptyState
            icon={badge === 'synced' ? 'cloud-done-outline' : 'cloud-outline'}
            title={t(badge === 'synced' ? 'sync.nothing' : 'sync.nothingOwn')}
            hint={t(badge === 'synced' ? 'sync.nothingHint' : 'sync.notYetHint')}
          />
        }
        contentContainerStyle={{ flexGrow: 1 }}
      />
    </Screen>
  );
}
