import { wallClock } from '@field-guide/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/ui/Screen';
import { useGuide } from '~/hooks/device';
import { newReportHref } from '~/hooks/sightings/newReport';
import { openSpecies } from '~/lib/navigation';

import { AnimalKey } from './AnimalKey';

export function KeyScreen() {
  const { t } = useTranslation();
  const timeZone = useGuide((guide) => guide.settings.timeZone);
  const [openedAt] = useState(() => new Date().toISOString());
  return (
    <Screen title={t('key.title')} width="twoColumns" scroll={false}>
      <AnimalKey
        month={wallClock(openedAt, timeZone).month() + 1}
        onFind={(finding) => router.push(newReportHref(finding))}
        onRead={({ species, picture }) => openSpecies(species.id, picture?.id)}
      />
    </Screen>
  );
}
