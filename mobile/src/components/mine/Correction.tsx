import { findLookAlike, type GuideSpecies, type Sighting } from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Side, SideBySide } from '~/components/species/SideBySide';
import { SpeciesThumbnail } from '~/components/species/SpeciesThumbnail';
import { Heading, Text } from '~/components/ui/Text';
import { useGuide } from '~/hooks/device';

function differenceFrom(species: GuideSpecies | undefined, other: GuideSpecies | undefined) {
  return other && species?.lookAlikes.find(({ name }) => findLookAlike([other], name))?.difference;
}

function Animal(props: { caption: string; species: GuideSpecies | undefined; name: string }) {
  const { caption, species, name } = props;
  const { t } = useTranslation();
  const picture = useGuide((guide) =>
    guide.mediaBySpecies.get(species?.id ?? '')?.find(({ kind }) => kind === 'photo'),
  );
  return (
    <>
      <Text size="sm" color="muted" className="font-medium">
        {caption}
      </Text>
      {species ? (
        <Side species={species} picture={picture} />
      ) : (
        <View className="gap-1">
          <SpeciesThumbnail wide speciesId={null} />
          <Heading level={3} size="sm">
            {name}
          </Heading>
          <Text size="xs" color="muted">
            {t('mine.answer.notInGuide')}
          </Text>
        </View>
      )}
    </>
  );
}

/** What the child said, beside what staff say it was. */
export function Correction({ sighting, name }: { sighting: Sighting; name: string }) {
  const { t } = useTranslation();
  const speciesById = useGuide((guide) => guide.speciesById);
  const said = speciesById.get(sighting.reportedSpeciesId ?? '');
  const was = speciesById.get(sighting.speciesId ?? '');
  if (!said || !(was || sighting.taxonName)) {
    return <Text className="font-medium">{t('mine.answer.named', { name })}</Text>;
  }
  return (
    <SideBySide
      left={<Animal caption={t('mine.answer.youSaid')} species={said} name={said.commonName} />}
      right={<Animal caption={t('mine.answer.itWas')} species={was} name={name} />}
      difference={differenceFrom(was, said) || differenceFrom(said, was)}
    />
  );
}
