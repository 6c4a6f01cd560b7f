import {
  pointOf,
  shapeContains,
  spellDateTime,
  type GuideSpecies,
  type Polygonal,
  type Sighting,
} from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReportSound } from '~/components/audio/ReportSound';
import { Described } from '~/components/key/Described';
import { FieldMap } from '~/components/map/FieldMap';
import { RecordPhoto } from '~/components/photos/RecordPhoto';
import { Notice } from '~/components/ui/Notice';
import { Section } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import { useGuide, useGuideJson } from '~/hooks/device';
import { boxAround } from '~/lib/map/camera';

import { FoundFacts } from './FoundFacts';
import { spellPlace } from './spellPlace';

const SURROUNDINGS_DEGREES = 0.08;

interface Props {
  sighting: Sighting;
  /** Given, a point outside this species' range is flagged, and the range is drawn. */
  species?: GuideSpecies;
  sideBySide?: boolean;
  withoutMap?: boolean;
}

/** What was reported: photos, time, note and place. */
export function SightingFacts({ sighting, species, sideBySide, withoutMap }: Props) {
  const { t } = useTranslation();
  const { areas, areaById, settings } = useGuide((guide) => guide);
  const range = useGuideJson<Polygonal>(species?.rangeFile).data;
  const point = pointOf(sighting);
  const isOutside = range && point && !shapeContains(range, point);
  const place = point
    ? spellPlace(sighting, areaById.get(sighting.areaId ?? ''))
    : t('sightings.place.none');
  const column = `gap-3 ${sideBySide ? 'flex-1' : ''}`;
  return (
    <Section>
      <View className={`gap-3 ${sideBySide ? 'flex-row' : ''}`}>
        <View className={column}>
          {sighting.photoUrls.length > 0 && (
            <View className="flex-row gap-2">
              {sighting.photoUrls.map((url, index) => (
                <RecordPhoto
                  key={`${index}/${url}`}
                  url={url}
                  number={index + 1}
                  className={`flex-1 ${sighting.photoUrls.length > 1 ? 'h-36' : 'h-56'}`}
                />
              ))}
            </View>
          )}
          {sighting.soundUrl && <ReportSound key={sighting.soundUrl} url={sighting.soundUrl} />}
          <View>
            <Text>{spellDateTime(sighting.observedAt, settings.timeZone)}</Text>
            <Text size="sm" color="muted">
              {place}
            </Text>
          </View>
          <FoundFacts sighting={sighting} />
          {sighting.note ? <Text color="body">{sighting.note}</Text> : null}
          <Described description={sighting} />
          {isOutside && <Notice tone="warn" message={t('sightings.outsideRange')} />}
        </View>
        {point && !withoutMap && (
          <View className={column}>
            <FieldMap
              title={t('sightings.place.label')}
              summary={t('sightings.place.summary', { place })}
              fit={boxAround([point], SURROUNDINGS_DEGREES)}
              shape={isOutside ? range : null}
              areas={areas}
              pin={point}
            />
          </View>
        )}
      </View>
    </Section>
  );
}
