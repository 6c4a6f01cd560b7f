import type { GuideSpecies } from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '~/components/ui/Row';
import { Text } from '~/components/ui/Text';
import type { SpeciesMatch } from '~/hooks/useSpeciesSearch';

import { ClimateMeter } from './ClimateMeter';
import { NativeName } from './NativeName';
import { SpeciesThumbnail } from './SpeciesThumbnail';
import { StatusBadge } from './StatusBadge';

interface Props extends Partial<SpeciesMatch> {
  species: GuideSpecies;
  onPress: (speciesId: string) => void;
  className?: string;
}

export function SpeciesRow({ species, kind = 'commonName', name, onPress, className }: Props) {
  const { t } = useTranslation();
  const nativeNames = [species.nameSalish, species.nameKootenai].filter(Boolean).join(' · ');
  const Matched = kind === 'nameSalish' || kind === 'nameKootenai' ? NativeName : Text;
  return (
    <Row
      leading={<SpeciesThumbnail speciesId={species.id} />}
      title={species.commonName}
      trailing={
        <View className="items-end gap-1.5">
          <StatusBadge status={species.conservationStatus} />
          <ClimateMeter level={species.climateSensitivity} />
        </View>
      }
      onPress={() => onPress(species.id)}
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
      {kind !== 'commonName' && (
        <Matched size="xs" color="accent-ink">
          {t(`species.matched.${kind}`, { name })}
        </Matched>
      )}
    </Row>
  );
}
