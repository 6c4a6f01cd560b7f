import type { GuideSpecies } from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag } from '~/components/ui/Tag';

import { DangerTag } from './Danger';

export const isInTrouble = ({ localStatus }: GuideSpecies) =>
  localStatus !== null && localStatus !== 'secure';

/** What matters about a species here, which its worldwide status does not tell. */
export function LocalTags({ species }: { species: GuideSpecies }) {
  const { t } = useTranslation();
  const { danger, localStatus, origin } = species;
  const isFromElsewhere = origin === 'introduced' || origin === 'invasive';
  if (!danger && !isInTrouble(species) && !isFromElsewhere) return null;
  return (
    <View className="mt-1 flex-row flex-wrap gap-1">
      <DangerTag species={species} />
      {localStatus && isInTrouble(species) && (
        <Tag
          tone="warn"
          label={t('speciesPage.local.tag', { status: t(`speciesPage.local.${localStatus}`) })}
        />
      )}
      {isFromElsewhere && (
        <Tag
          tone={origin === 'invasive' ? 'warn' : 'neutral'}
          label={t(`speciesPage.origin.${origin}`)}
        />
      )}
    </View>
  );
}
