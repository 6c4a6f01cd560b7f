import {
  areaAt,
  boundsOf,
  isRoughFix,
  polygonsOf,
  totalAcres,
  type GuideArea,
  type Point,
} from '@field-guide/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FieldMap } from '~/components/map/FieldMap';
import { PretendPosition } from '~/components/map/PretendPosition';
import { Button } from '~/components/ui/Button';
import { Columns } from '~/components/ui/Columns';
import { EmptyState } from '~/components/ui/EmptyState';
import { Notice } from '~/components/ui/Notice';
import { Row } from '~/components/ui/Row';
import { ListHeading, Section } from '~/components/ui/Section';
import { useGuide } from '~/hooks/device';
import { useLocation } from '~/hooks/location/useLocation';

/** An area can be smaller than a fingertip, so a tap beside it counts. */
function areaNear(areas: GuideArea[], point: Point, reach: number) {
  const isNear = ({ polygon }: GuideArea) => {
    const [west, south, east, north] = boundsOf(polygon);
    return (
      Math.max(west - point.lng, point.lng - east, south - point.lat, point.lat - north) <= reach
    );
  };
  return areaAt(areas, point) ?? areas.find(isNear);
}

export function AreasPage() {
  const { t } = useTranslation();
  const areas = useGuide((guide) => guide.areas);
  const { fix, permission, request } = useLocation();
  const isRough = fix !== null && isRoughFix(fix.accuracyM);
  const around = isRough ? null : areaAt(areas, fix);
  if (areas.length === 0)
    return <EmptyState icon="map-outline" title={t('areas.none')} hint={t('areas.noneHint')} />;

  function open(area: GuideArea | undefined) {
    if (area) router.push(`/area/${area.id}`);
    return Boolean(area);
  }

  const map = (
    <Section>
      {around && (
        <Notice tone="good" icon="location" message={t('areas.youAreIn', { name: around.name })} />
      )}
      {isRough && (
        <Notice icon="location" message={t('areas.rough', { metres: Math.round(fix.accuracyM) })} />
      )}
      <FieldMap
        title={t('areas.map')}
        summary={t('areas.mapSummary')}
        fit={boundsOf({
          type: 'MultiPolygon',
          coordinates: areas.flatMap(({ polygon }) => polygonsOf(polygon)),
        })}
        areas={areas}
        here={fix}
        onTap={(point, reach) => open(areaNear(areas, point, reach))}
      />
      {permission === 'undetermined' && (
        <Button
          pill
          className="self-start"
          icon="locate-outline"
          label={t('areas.showMe')}
          onPress={request}
        />
      )}
      <PretendPosition />
    </Section>
  );
  const list = (
    <>
      <ListHeading title={t('areas.total', { acres: totalAcres(areas) })} />
      {areas.map((area) => (
        <Row
          key={area.id}
          title={area.name}
          detail={t('areas.acres', { acres: area.acres })}
          onPress={() => open(area)}
        />
      ))}
    </>
  );
  return <Columns first={map} second={list} />;
}
