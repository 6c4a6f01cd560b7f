import type { GuideSpecies } from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SeenTick } from '~/components/mine/SeenTick';
import { Row } from '~/components/ui/Row';
import { Text } from '~/components/ui/Text';
import type { SpeciesMatch } from '~/hooks/useSpeciesSearch';

import { ClimateMeter } from './ClimateMeter';
import { LocalTags } from './LocalTags';
import { NativeName } from './NativeName';
import { SpeciesThumbnail } from './SpeciesThumbnail';
import { SpeciesTile } from './SpeciesTile';
import { StatusBadge } from './StatusBadge';

interface Props extends Partial<SpeciesMatch> {
  species: GuideSpecies;
  onPress: (speciesId: string, pictureId?: string) => void;
  className?: string;
}

/** The form or the other name that was found. */
function WhatMatched({ kind = 'commonName', name, picture }: Partial<SpeciesMatch>) {
  const { t } = useTranslation();
  const Words = kind === 'nameSalish' || kind === 'nameKootenai' ? NativeName : Text;
  const words = kind === 'commonName' ? picture?.form : t(`species.matched.${kind}`, { name });
  if (!words) return null;
  return (
    <Words size="xs" color="accent-ink">
      {words}
    </Words>
  );
}

export function SpeciesRow({ onPress, className, ...match }: Props) {
  const { species, picture } = match;
  const nativeNames = [species.nameSalish, species.nameKootenai].filter(Boolean).join(' · ');
  return (
    <Row
      leading={<SpeciesThumbnail speciesId={species.id} picture={picture} />}
      title={species.commonName}
      trailing={
        <View className="items-end gap-1.5">
          <View className="flex-row items-center gap-1.5">
            <SeenTick speciesId={species.id} />
            <StatusBadge status={species.conservationStatus} />
          </View>
          <ClimateMeter level={species.climateSensitivity} />
        </View>
      }
      onPress={() => onPress(species.id, picture?.id)}
      className={className}
    >
      <Text size="sm" color="body" className="italic">
        {species.scientificName}
      </Text>
      {nativeNames ? (
        <NativeName size="xs" color="muted">
          {nativeNames}
        </NativeName>
      ) : null}
      <WhatMatched {...match} />
      <LocalTags species={species} />
    </Row>
  );
}

/** What a row is in the picture grid. */
export function SpeciesCell({ onPress, ...match }: Props) {
  const { species, picture } = match;
  return (
    <SpeciesTile
      species={species}
      picture={picture}
      onPress={() => onPress(species.id, picture?.id)}
    >
      <View className="absolute -top-6 left-1">
        <SeenTick speciesId={species.id} />
      </View>
      <View className="absolute -top-6 right-1">
        <StatusBadge status={species.conservationStatus} />
      </View>
      <WhatMatched {...match} />
      <LocalTags species={species} />
    </SpeciesTile>
  );
}
