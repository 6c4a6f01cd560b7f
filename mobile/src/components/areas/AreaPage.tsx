import { boundsOf, placeNameClips, spellingOf, type GuideArea } from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClipButton } from '~/components/audio/ClipButton';
import { FieldMap } from '~/components/map/FieldMap';
import { SourceLine } from '~/components/species/SourceLine';
import { NativeName } from '~/components/species/NativeName';
import { SpeciesRow } from '~/components/species/SpeciesRow';
import { Columns } from '~/components/ui/Columns';
import { ListHeading, Section } from '~/components/ui/Section';
import { Tag } from '~/components/ui/Tag';
import { Text } from '~/components/ui/Text';
import { useGuide, useRecords } from '~/hooks/device';
import { useLocation } from '~/hooks/location/useLocation';
import { openSpecies } from '~/lib/navigation';

export function AreaPage({ area }: { area: GuideArea }) {
  const { t } = useTranslation();
  const { species, mediaByArea } = useGuide((guide) => guide);
  const { fix } = useLocation();
  const adopters = useRecords('classes').filter(({ record }) => record.adoptedAreaId === area.id);
  const clips = placeNameClips(mediaByArea.get(area.id) ?? []);
  const [language, otherLanguage] = new Set(clips.map((clip) => clip.language));
  const playLabel =
    language && !otherLanguage ? t(`recordings.languages.${language}`) : t('areas.playName');
  const speakers = new Set(clips.map(({ credit }) => credit).filter(Boolean));
  const seen = species.filter(({ id }) => area.speciesSeen.includes(id));
  const clipIn = (spoken: typeof language) => clips.find((clip) => clip.language === spoken);
  const transcript = [
    spellingOf(area.nameSalish, clipIn('salish')),
    spellingOf(area.translation, clipIn('english')),
  ]
    .filter(Boolean)
    .join(' – ');
  const about = (
    <Section>
      <View className="flex-row flex-wrap gap-2">
        <Tag label={t('areas.acres', { acres: area.acres })} />
        {adopters.map(({ record: { id, name } }) => (
          <Tag key={id} tone="good" icon="leaf-outline" label={t('areas.adoptedBy', { name })} />
        ))}
      </View>
      {area.description ? <Text color="body">{area.description}</Text> : null}
      <FieldMap
        title={area.name}
        summary={t('areas.summary', { name: area.name })}
        fit={boundsOf(area.polygon)}
        areas={[area]}
        here={fix}
      />
    </Section>
  );
  const nameAndSpecies = (
    <>
      <Section title={t('areas.placeName')}>
        <ClipButton label={playLabel} files={clips.map(({ file }) => file)}>
          <SourceLine text={[...speakers].join(' · ')} />
        </ClipButton>
        {transcript ? (
          <NativeName size="lg">{transcript}</NativeName>
        ) : (
          <Text size="sm" color="muted">
            {t('areas.noName')}
          </Text>
        )}
      </Section>
      <ListHeading title={t('areas.seen')} />
      {seen.map((each) => (
        <SpeciesRow key={each.id} species={each} onPress={openSpecies} />
      ))}
      {seen.length === 0 && (
        <Text size="sm" color="muted" className="p-4">
          {t('areas.noneSeen')}
        </Text>
      )}
    </>
  );
  return <Columns first={about} second={nameAndSpecies} />;
}
