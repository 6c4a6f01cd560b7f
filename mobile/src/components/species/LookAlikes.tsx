import { findLookAlike } from '@field-guide/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Section } from '~/components/ui/Section';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import { useGuide } from '~/hooks/device';
import { openSpecies } from '~/lib/navigation';

import { DangerNotice, DangerTag } from './Danger';
import { Side, SideBySide, type Pictured } from './SideBySide';
import { SpeciesTile } from './SpeciesTile';

type Other = Pictured & { difference: string };

function Comparison({ own, other, onClose }: { own: Pictured; other: Other; onClose: () => void }) {
  const { t } = useTranslation();
  function open() {
    onClose();
    openSpecies(other.species.id, other.picture?.id);
  }
  return (
    <Sheet
      title={t('speciesPage.lookAlikes.compare')}
      onClose={onClose}
      footer={
        <Button
          label={t('speciesPage.lookAlikes.open', { name: other.species.commonName })}
          onPress={open}
        />
      }
    >
      <View tabIndex={0} className="gap-3 p-4">
        <SideBySide
          left={<Side {...own} />}
          right={<Side {...other} />}
          difference={other.difference}
        />
        <DangerNotice species={other.species} className="rounded-xl" />
      </View>
    </Sheet>
  );
}

/** `picture` is the one in view, so that a hen is compared with a hen. */
export function LookAlikes(own: Pictured) {
  const { t } = useTranslation();
  const all = useGuide((guide) => guide.species);
  const mediaBySpecies = useGuide((guide) => guide.mediaBySpecies);
  const [comparedId, setComparedId] = useState<string>();

  const outside = own.species.lookAlikes.filter(({ notInGuide }) => notInGuide);
  const others = own.species.lookAlikes.flatMap(({ name, difference }): Other[] => {
    const species = findLookAlike(all, name);
    if (!species) return [];
    const photos = mediaBySpecies.get(species.id)?.filter(({ kind }) => kind === 'photo') ?? [];
    const picture = photos.find(({ form }) => form === own.picture?.form) ?? photos[0];
    return [{ species, picture, difference }];
  });
  const compared = others.find(({ species }) => species.id === comparedId);
  if (others.length + outside.length === 0) return null;

  return (
    <Section title={t('speciesPage.lookAlikes.title')}>
      {others.length > 0 && (
        <View className="-m-1.5 flex-row flex-wrap">
          {others.map(({ species, picture }, index) => (
            <View key={index} className="w-1/2 max-w-48">
              <SpeciesTile
                species={species}
                picture={picture}
                onPress={() => setComparedId(species.id)}
              >
                <Text size="xs" color="accent-ink">
                  {t('speciesPage.lookAlikes.tap')}
                </Text>
                <View className="mt-1 flex-row">
                  <DangerTag species={species} />
                </View>
              </SpeciesTile>
            </View>
          ))}
        </View>
      )}
      {outside.map(({ name, difference }, index) => (
        <Text key={index} size="sm" color="body">
          <Text size="sm" className="font-semibold">
            {t('speciesPage.lookAlikes.outside', { name })}
          </Text>{' '}
          {difference}
        </Text>
      ))}
      {compared && (
        <Comparison own={own} other={compared} onClose={() => setComparedId(undefined)} />
      )}
    </Section>
  );
}
