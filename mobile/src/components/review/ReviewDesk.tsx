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
import { PagedRows } from '~/components/ui/PagedRows';
import { Row } from '~/components/ui/Row';
import { useDraftGuide } from '~/hooks/staff/useDraftGuide';
import { useIsWide } from '~/theme/theme';

import { SightingWithBylineRow } from './SightingWithBylineRow';
import { QueueFilters, type Filters } from './QueueFilters';
import { ReviewPane } from './ReviewPane';
import { useReviewQueue } from './useReviewQueue';
import { useShortcuts } from './useShortcuts';

/** The queue and the open sighting: side by side on a wide screen, and by turns on a phone. */
function Desk() {
  const { t } = useTranslation();
  const wide = useIsWide();
  const [filters, setFilters] = useState<Filters>({ state: 'submitted' });
  const [keysOn, setKeysOn] = useState(true);
  const { query, open, setOpenId, step, record } = useReviewQueue(filters, wide);
  // An unpublished species has a public line too, so the device's own guide is not enough.
  const drafts = useDraftGuide();
  const speciesOf = (id: string | null) => drafts.data?.speciesById.get(id ?? '');
  const hasKeys = wide && Platform.OS === 'web';
  useShortcuts(hasKeys && keysOn, { j: () => step(1), k: () => step(-1) });

  const empty = (
    <EmptyState
      icon="checkmark-done-outline"
      title={t(`review.none.${filters.state}`)}
      hint={t('review.noneHint')}
    />
  );
  const list = (
    <View className={wide ? 'w-[400px] border-r border-line' : 'flex-1'}>
      <ScrollView contentContainerClassName="grow">
        <Row icon="create-outline" title={t('staff.title')} onPress={() => router.push('/staff')} />
        <PausedPageNotice />
        <QueueFilters filters={filters} onChange={setFilters} />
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
                  onPress={() => setOpenId(sighting.id)}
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
        onPress={() => setOpenId(null)}
      />
      <IconButton icon="chevron-up" label={t('review.previous')} onPress={() => step(-1)} />
      <IconButton icon="chevron-down" label={t('review.next')} onPress={() => step(1)} />
    </View>
  );

  return (
    <TabScreen title={t('common.tabs.review')} scroll={false} width="whole">
      <View className="flex-1 flex-row">
        {(wide || !open) && list}
        {open && drafts.data && (
          <View className="flex-1">
            {!wide && stepper}
            <ReviewPane
              key={String(open.edits)}
              sighting={open}
              speciesOf={speciesOf}
              keysOn={hasKeys && keysOn}
              onAnswer={record}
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
