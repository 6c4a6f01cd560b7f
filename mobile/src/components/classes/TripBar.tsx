import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Icon } from '~/components/ui/Icon';
import { Pressable } from '~/components/ui/Pressable';
import { Text } from '~/components/ui/Text';
import { useGuide } from '~/hooks/device';
import { useRunningTrip } from '~/hooks/school/trips';

/** Across the top of every screen while a field trip runs. */
export function TripBar() {
  const { t } = useTranslation();
  const trip = useRunningTrip();
  const area = useGuide((guide) => guide.areaById.get(trip?.areaId ?? ''));
  if (!trip) return null;
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate('/activity/count')}
      className="min-h-11 flex-row items-center gap-2 bg-good px-4 active:opacity-80"
    >
      <Icon name="walk-outline" color="on-fill" />
      <Text size="sm" color="on-fill" numberOfLines={1} className="flex-1 font-medium">
        {area ? t('classes.bar.at', { area: area.name }) : t('classes.bar.today')}
      </Text>
      <Text size="sm" color="on-fill" className="font-semibold">
        {t('classes.bar.tally')}
      </Text>
      <Icon name="chevron-forward" size={16} color="on-fill" />
    </Pressable>
  );
}
