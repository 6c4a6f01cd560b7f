import {
  spellDateTime,
  spellObserver,
  type SightingWithByline,
  type GuideSpecies,
} from '@field-guide/core';
import { useTranslation } from 'react-i18next';

import { StateTag } from '~/components/sightings/StateTag';
import { SpeciesThumbnail } from '~/components/species/SpeciesThumbnail';
import { Row } from '~/components/ui/Row';
import { Tag } from '~/components/ui/Tag';
import { Text } from '~/components/ui/Text';
import { useGuide } from '~/hooks/device';
import { useSpeciesName } from '~/hooks/useSpeciesName';

interface Props {
  sighting: SightingWithByline;
  /** For a species that is not in this device's guide. */
  species?: GuideSpecies;
  /** False in a list whose sightings are all in one state. */
  showState?: boolean;
  selected?: boolean;
  onPress: () => void;
}

/** Someone else's sighting, as a teacher or a reviewer lists it. */
export function SightingWithBylineRow({
  sighting,
  species,
  showState = true,
  selected,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const timeZone = useGuide((guide) => guide.settings.timeZone);
  const nameOf = useSpeciesName();
  const name = species?.commonName ?? sighting.taxonName ?? nameOf(sighting.speciesId);
  return (
    <Row
      leading={<SpeciesThumbnail speciesId={sighting.speciesId} />}
      title={t('sightings.heading', { name, n: sighting.count })}
      detail={spellObserver(sighting.byline)}
      tags={
        <>
          {sighting.withdrawnAt ? (
            <Tag label={t('review.takenDown')} />
          ) : (
            (showState && <StateTag state={sighting.state} />) ||
            (sighting.offPage && <Tag label={t('review.offPageTag')} />)
          )}
          {sighting.followedUp ? (
            <Tag tone="good" label={t('review.aids.followUp.done')} />
          ) : (
            species?.alert && <Tag tone="bad" icon="alert-circle" label={t('review.aids.alert')} />
          )}
          {sighting.unconfirmed && <Tag tone="warn" label={t('confirming.mark')} />}
        </>
      }
      selected={selected}
      onPress={onPress}
    >
      <Text size="xs" color="muted">
        {spellDateTime(sighting.observedAt, timeZone)}
      </Text>
    </Row>
  );
}
