import {
  mayRevealHome,
  previewPublicLine,
  spellDate,
  spellObserver,
  type PublicSightingSources,
} from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '~/components/ui/Notice';
import { Text } from '~/components/ui/Text';

/** The exact line that the public would see, with a warning if it may point to a home. */
export function PublicLinePreview({
  sources,
  homeWarning,
}: {
  sources: PublicSightingSources;
  homeWarning: string;
}) {
  const { t } = useTranslation();
  const line = previewPublicLine(sources);
  if (!line) return null;
  const parts = [
    t('sightings.heading', { name: line.species, n: line.count }),
    spellDate(line.date),
    line.place ?? t('sightings.public.withheld'),
    spellObserver(line),
  ];
  return (
    <>
      <View className="rounded-xl bg-sunken px-3 py-2">
        <Text size="xs" color="muted">
          {t('sightings.public.title')}
        </Text>
        <Text size="sm" className="font-medium">
          {parts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {mayRevealHome(sources) && <Notice tone="warn" message={homeWarning} />}
    </>
  );
}
