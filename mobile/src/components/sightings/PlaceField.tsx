import { areaAt, boundsOf, isRoughFix, placeProblem, pointOf, type Box } from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '~/components/forms/Field';
import { FieldMap } from '~/components/map/FieldMap';
import { PretendPosition } from '~/components/map/PretendPosition';
import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { Text } from '~/components/ui/Text';
import { useGuide, useRecords } from '~/hooks/device';
import { useCurrentClass, useRunningTrip } from '~/hooks/school/trips';
import type { Place, useGpsPlace } from '~/hooks/sightings/useGpsPlace';
import type { SightingValues } from '~/hooks/sightings/values';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { boxAround } from '~/lib/map/camera';

import { spellPlace } from './spellPlace';

const NEARBY_DEGREES = 0.02;

interface Props {
  values: SightingValues;
  gps: ReturnType<typeof useGpsPlace>;
  error: string | undefined;
}

/** Where to open the map with no fix: at the last report, or the class's area. */
function useLikelyPlace(ownId: string): { last: Place | null; box: Box } {
  const { settings, areaById } = useGuide((guide) => guide);
  const adoptedId = useCurrentClass()?.adoptedAreaId;
  const area = areaById.get(useRunningTrip()?.areaId ?? adoptedId ?? '');
  const earlier = useRecords('sightings').find(
    ({ record }) => record.id !== ownId && !placeProblem(record, settings.serviceBox),
  );
  const point = earlier && pointOf(earlier.record);
  const last = point ? { ...earlier.record, ...point } : null;
  if (last) return { last, box: boxAround([last], NEARBY_DEGREES) };
  return { last, box: area ? boundsOf(area.polygon) : settings.serviceBox };
}

export function PlaceField({ values, gps, error }: Props) {
  const { t } = useTranslation();
  const { areas, settings } = useGuide((guide) => guide);
  const { last, box } = useLikelyPlace(values.id);
  const point = pointOf(values);
  const outside = point && placeProblem(point, settings.serviceBox);
  const metres = Math.round(values.accuracyM ?? 0);

  let waiting: 'denied' | 'noFix' | 'searching' | 'tap' = 'tap';
  if (gps.isFollowing)
    waiting = gps.permission === 'denied' ? 'denied' : gps.gaveUp ? 'noFix' : 'searching';
  const isStuck = waiting === 'denied' || waiting === 'noFix';
  const rough = gps.isFollowing && !isStuck ? 'rough' : 'staysRough';
  const status = point ? spellPlace(values, areaAt(areas, point)) : t(`sightings.place.${waiting}`);
  useAnnouncement(status);

  return (
    <Field label={t('sightings.place.label')} error={outside ?? error}>
      {!point && isStuck ? (
        <Notice tone="warn" message={status} />
      ) : (
        <Text aria-live="polite" size="sm" color="body">
          {status}
        </Text>
      )}
      {point && isStuck && <Notice tone="warn" message={t(`sightings.place.${waiting}`)} />}
      {isRoughFix(values.accuracyM) && (
        <Notice tone="warn" message={t(`sightings.place.${rough}`, { metres })} />
      )}
      <FieldMap
        title={t('sightings.place.label')}
        summary={t('sightings.place.map')}
        // A fix from far away, as in a demo, would show a map with nothing to go by.
        fit={point && !outside ? boxAround([point], NEARBY_DEGREES) : box}
        viewKey={gps.recenterCount}
        areas={areas}
        pin={point}
        onPin={gps.pin}
      />
      <View className="flex-row flex-wrap gap-2">
        {!gps.isFollowing && (
          <Button
            pill
            icon="locate-outline"
            label={t('sightings.place.useGps')}
            onPress={gps.follow}
          />
        )}
        {last && (!point || outside) && (
          <Button
            pill
            icon="repeat-outline"
            label={t('sightings.place.same')}
            onPress={() => gps.reuse(last)}
          />
        )}
      </View>
      <PretendPosition onUse={gps.follow} />
    </Field>
  );
}
