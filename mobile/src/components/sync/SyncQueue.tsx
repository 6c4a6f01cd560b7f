import { localDate, spellDate } from '@field-guide/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from '~/components/ui/Button';
import { EmptyState } from '~/components/ui/EmptyState';
import { Row } from '~/components/ui/Row';
import { Screen } from '~/components/ui/Screen';
import { Section } from '~/components/ui/Section';
import { useDevice, useGuide, useSyncStatus, type RecordView } from '~/hooks/device';
import { useNextTry } from '~/hooks/useNextTry';
import { useSpeciesName } from '~/hooks/useSpeciesName';

import { SyncNotices } from './SyncNotices';
import { SyncProblem } from './SyncProblem';
import { SyncTag } from './SyncTag';

function WaitingRow({ view }: { view: RecordView }) {
  const { t } = useTranslation();
  const timeZone = useGuide((guide) => guide.settings.timeZone);
  const nameOf = useSpeciesName();
  const { online, ownReason } = useSyncStatus();
  const withNextTry = useNextTry();
  const { kind, deleting, sync, problem } = view;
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

  let why = t('sync.inLine');
  if (online && ownReason) why = withNextTry(ownReason);
  else if (problem) why = withNextTry(problem.message, view.nextTryAt);
  else if (!online) why = withNextTry(t('sync.noSignal'));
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

export function SyncQueue() {
  const { t } = useTranslation();
  const { sync } = useDevice();
  const { badge, syncing, waiting } = useSyncStatus();
  const failedFirst = [...waiting].sort(
    (a, b) => Number(b.sync === 'failed') - Number(a.sync === 'failed'),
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
