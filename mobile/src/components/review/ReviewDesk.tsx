import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';

import { ToggleField } from '~/components/forms/ToggleField';
import { TabScreen } from '~/components/shell/TabScreen';
import { PausedPageNotice } from '~/components/staff/PausedPageNotice';
import { ServerData } from '~/components/staff/ServerData';
import { Button } from '~/components/ui/Button';
import { EmptyState } from '~/components/ui/EmptyState';
import { Fetched } from '~/components/ui/Fetched';
import { IconButton } from '~/components/ui/IconButton';
import { Notice } from '~/components/ui/Notice';
import { PagedRows } from '~/components/ui/PagedRows';
import { Row } from '~/components/ui/Row';
import { useDraftGuide } from '~/hooks/staff/useDraftGuide';
import { useIsWide } from '~/theme/theme';

import { AlertNotice } from './AlertNotice';
import { SightingWithBylineRow } from './SightingWithBylineRow';
import { isNarrowed, QueueFilters, type Filters } from './QueueFilters';
import { QueueSections } from './QueueSections';
import { ReviewPane } from './ReviewPane';
import { isInSection, useReviewQueue } from './useReviewQueue';
import { useShortcuts } from './useShortcuts';

/** The queue and the open sighting: side by side on a wide screen, and by turns on a phone. */
function Desk() {
  const { t } = useTranslation();
  const wide = useIsWide();
  const [filters, setFilters] = useState<Filters>({ state: 'submitted', sensitive: 'false' });
  const [keysOn, setKeysOn] = useState(true);
  const queue = useReviewQueue(filters, wide);
  const { query, open, setOpen, step, sensitiveWaiting } = queue;
  // An unpublished species has a public line too, so the device's own guide is not enough.
  const drafts = useDraftGuide();
  const speciesOf = (id: string | null) => drafts.data?.speciesById.get(id ?? '');
  const hasKeys = wide && Platform.OS === 'web';
  useShortcuts(hasKeys && keysOn, { j: () => step(1), k: () => step(-1) });

  function show(next: Filters) {
    setFilters(next);
    setOpen(null);
  }

  // On a phone the pane covers the list, and whoever reads one alert will come to the next.
  const coversAlerts = !wide && open && !speciesOf(open.speciesId)?.alert;
  const inView = [...(coversAlerts ? [] : (query.data ?? [])), ...(open ? [open] : [])];
  const onlySensitiveWait = filters.sensitive === 'false' && sensitiveWaiting.count > 0;
  const emptySection = filters.sensitive === 'true' ? 'sensitive' : filters.state;
  const empty = onlySensitiveWait ? (
    <EmptyState
      icon="shield-outline"
      title={t('review.onlySensitive')}
      action={{
        label: t('review.openSensitive'),
        onPress: () => show({ state: 'submitted', sensitive: 'true' }),
      }}
    />
  ) : (
    <EmptyState
      icon="checkmark-done-outline"
      title={t(`review.none.${isNarrowed(filters) ? 'filtered' : emptySection}`)}
      hint={t(isNarrowed(filters) ? 'review.filteredHint' : 'review.noneHint')}
    />
  );
  const list = (
    <View className={wide ? 'w-[400px] border-r border-line' : 'flex-1'}>
      <ScrollView contentContainerClassName="grow">
        <Row icon="create-outline" title={t('staff.title')} onPress={() => router.push('/staff')} />
        <Row
          icon="stats-chart-outline"
          title={t('results.title')}
          onPress={() => router.push('/results')}
        />
        <PausedPageNotice />
        <QueueFilters filters={filters} onChange={show} />
        {filters.sensitive && (
          <QueueSections
            sensitive={filters.sensitive}
            waiting={sensitiveWaiting}
            onChange={(sensitive) => show({ ...filters, sensitive })}
          />
        )}
        <Fetched query={drafts}>
          {() => (
            <PagedRows query={query} empty={empty}>
              {(sighting) => (
                <SightingWithBylineRow
                  key={sighting.id}
                  sighting={sighting}
                  species={speciesOf(sighting.speciesId)}
                  showState={false}
                  selected={sighting.id === open?.id}
                  onPress={() => setOpen(sighting)}
                />
              )}
            </PagedRows>
          )}
        </Fetched>
      </ScrollView>
      {hasKeys && (
        <View className="border-t border-line bg-surface px-4 py-2">
          <ToggleField
            label={t('review.keys')}
            hint={t('review.keysHint')}
            value={keysOn}
            onChange={setKeysOn}
          />
        </View>
      )}
    </View>
  );
  const stepper = (
    <View className="flex-row items-center border-b border-line bg-surface pr-1">
      <Button
        pill
        variant="plain"
        icon="chevron-back"
        className="mr-auto"
        label={t('review.back')}
        onPress={() => setOpen(null)}
      />
      <IconButton icon="chevron-up" label={t('review.previous')} onPress={() => step(-1)} />
      <IconButton icon="chevron-down" label={t('review.next')} onPress={() => step(1)} />
    </View>
  );

  return (
    <TabScreen title={t('common.tabs.review')} scroll={false} width="whole">
      <AlertNotice
        waiting={queue.waiting}
        inView={inView}
        speciesOf={speciesOf}
        onOpen={(alert) => {
          setFilters({ state: 'submitted', sensitive: alert.sensitive ? 'true' : 'false' });
          setOpen(alert);
        }}
      />
      <View className="flex-1 flex-row">
        {(wide || !open) && list}
        {open && drafts.data && (
          <View className="flex-1">
            {!wide && stepper}
            {queue.isOutdated && (
              <Notice
                tone="warn"
                className="m-4"
                message={t('common.sightingChanged')}
                action={{ label: t('common.showLatest'), onPress: queue.showLatest }}
              />
            )}
            <ReviewPane
              // New controls for each thing to decide, so that no double tap carries over to it.
              key={JSON.stringify([open.id, open.edits, open.state, open.speciesId, open.byline])}
              sighting={open}
              guide={drafts.data}
              hasMoved={!isInSection(open, filters)}
              newest={queue.newest}
              onMoveOn={queue.moveOn}
              keysOn={hasKeys && keysOn}
              onAnswer={queue.record}
              onUndone={queue.restore}
              onDeleted={queue.dropDeleted}
            />
          </View>
        )}
      </View>
    </TabScreen>
  );
}

export function ReviewDesk() {
  return (
    <ServerData>
      <Desk />
    </ServerData>
  );
}
