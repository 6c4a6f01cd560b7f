import type { GuideActivity } from '@field-guide/core';
import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/ui/EmptyState';
import { Screen } from '~/components/ui/Screen';
import { useGuide } from '~/hooks/device';
import { useCurrentClass } from '~/hooks/school/trips';
import { goToTab } from '~/lib/navigation';

import { NameQuiz, TrackQuiz } from './Quizzes';
import { ScavengerList } from './ScavengerList';
import { TallySheet } from './TallySheet';

function AdoptedArea() {
  const { t } = useTranslation();
  const areaId = useCurrentClass()?.adoptedAreaId;
  const area = useGuide((guide) => guide.areaById.get(areaId ?? ''));
  if (area) return <Redirect href={`/area/${area.id}`} />;
  return (
    <EmptyState
      icon="leaf-outline"
      title={t('activities.adopt.none')}
      hint={t('activities.adopt.hint')}
      action={{ label: t('activities.adopt.browse'), onPress: () => goToTab('/areas') }}
    />
  );
}

export function ActivityRunner({ activity }: { activity: GuideActivity }) {
  const { kind, title } = activity;
  if (kind === 'journal') return <Redirect href="/journal" />;
  if (kind === 'count') return <TallySheet activity={activity} />;
  return (
    <Screen title={title}>
      {kind === 'tracks' && <TrackQuiz />}
      {kind === 'names' && <NameQuiz />}
      {kind === 'adopt' && <AdoptedArea />}
      {kind === 'fun' && <ScavengerList activity={activity} />}
    </Screen>
  );
}
