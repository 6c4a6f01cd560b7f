import type { ActivityKind, GuideActivity } from '@field-guide/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '~/components/ui/EmptyState';
import { Icon, type IconName } from '~/components/ui/Icon';
import { Pressable } from '~/components/ui/Pressable';
import { Text } from '~/components/ui/Text';
import { useGuide, useUser } from '~/hooks/device';
import { useCurrentClass } from '~/hooks/school/trips';

const ICONS: Record<ActivityKind, IconName> = {
  count: 'calculator-outline',
  tracks: 'paw-outline',
  adopt: 'leaf-outline',
  names: 'ear-outline',
  journal: 'book-outline',
  fun: 'search-outline',
};

function Card({ activity, onPress }: { activity: GuideActivity; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="shrink grow basis-80 flex-row gap-3 rounded-xl border border-line bg-surface p-4 active:bg-pressed"
    >
      <View className="h-12 w-12 items-center justify-center rounded-full bg-accent-soft">
        <Icon name={ICONS[activity.kind]} size={24} color="accent-ink" />
      </View>
      <View className="flex-1 gap-0.5">
        <Text className="font-semibold">{activity.title}</Text>
        <Text size="sm" color="body">
          {activity.instructions}
        </Text>
        <Text size="xs" color="muted">
          {activity.gradeBand && t('activities.grades', { gradeBand: activity.gradeBand })}
        </Text>
      </View>
    </Pressable>
  );
}

export function ActivityCards() {
  const { t } = useTranslation();
  const all = useGuide((guide) => guide.activities);
  const schoolClass = useCurrentClass();
  const chosen = useUser()?.role === 'student' ? schoolClass?.activityIds : null;
  const activities = chosen ? all.filter(({ id }) => chosen.includes(id)) : all;

  function open({ kind }: GuideActivity) {
    if (kind === 'journal') router.navigate('/journal');
    else router.push(`/activity/${kind}`);
  }

  if (activities.length === 0) {
    const hint = all.length > 0 ? t('activities.noneChosen') : t('activities.notDownloaded');
    return <EmptyState icon="compass-outline" title={t('activities.none')} hint={hint} />;
  }
  return (
    <View className="flex-row flex-wrap gap-3 p-4">
      {activities.map((activity) => (
        <Card key={activity.id} activity={activity} onPress={() => open(activity)} />
      ))}
    </View>
  );
}
