import { localDate, spellDate, wallClock } from '@field-guide/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from '~/components/ui/Button';
import { EmptyState } from '~/components/ui/EmptyState';
import { Notice } from '~/components/ui/Notice';
import { Row } from '~/components/ui/Row';
import { Screen } from '~/components/ui/Screen';
import { Section } from '~/components/ui/Section';
import { useDevice, useGuide, useSyncStatus, type RecordView } from '~/hooks/device';
import { useSpeciesName } from '~/hooks/useSpeciesName';

import { SyncProblem } from './SyncProblem';
import { SyncTag } from './SyncTag';

function WaitingRow({ view }: { view: RecordView }) {
  const { t } = useTranslation();
  const timeZone = useGuide((guide) => guide.settings.timeZone);
  const nameOf = useSpeciesName();
  const status = useSyncStatus();
  const { kind, record, deleting, sync, problem } = view;

  let name = spellDate(localDate(record.updatedAt, timeZone));
  if ('speciesId' in record) name = nameOf(record.speciesId);
  else if ('title' in record) name = record.title;
  else if ('name' in record) name = record.name;
  const title = t(deleting ? 'sync.deleting' : 'sync.item', {
    kind: t(`sync.kinds.${kind}`),
    name,
  });

  const nextTryAt = view.nextTryAt ?? (status.online ? null : status.nextTryAt);
  const why = problem?.message ?? t(status.online ? 'sync.inLine' : 'sync.noSignal');
  const when =
    nextTryAt && t('sync.nextTry', { time: wallClock(nextTryAt, timeZone).format('h:mm:ss A') });
  const screens = {
    sightings: `/sighting/${record.id}`,
    'journal-entries': `/entry/${record.id}`,
  } as const;
  const screen = !deleting && kind in screens ? screens[kind as keyof typeof screens] : null;
  return (
    <>
      <Row
        title={title}
        detail={sync === 'failed' ? undefined : [why, when].filter(Boolean).join(' ')}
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

export function SyncQueue() {
  const { t } = useTranslation();
  const { sync } = useDevice();
  const { online, syncing, waiting, othersPending } = useSyncStatus();
  const failedFirst = [...waiting].sort(
    (a, b) => Number(b.sync === 'failed') - Number(a.sync === 'failed'),
  );
  const header = (!online || othersPending > 0) && (
    <Section>
      {!online && <Notice icon="cloud-offline-outline" message={t('sync.offlineNotice')} />}
      {othersPending > 0 && (
        <Notice icon="people-outline" message={t('sync.others', { count: othersPending })} />
      )}
    </Section>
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
        keyExtractor={({ record }) => record.id}
        renderItem={({ item }) => <WaitingRow view={item} />}
        ListHeaderComponent={header || null}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            title={t('sync.nothing')}
            hint={t('sync.nothingHint')}
          />
        }
        contentContainerStyle={{ flexGrow: 1 }}
      />
    </Screen>
  );
}
