import {
  boundsOf,
  boxContains,
  shapeContains,
  type Box,
  type DensityGrid,
  type GuideSpecies,
  type Point,
  type Polygonal,
} from '@field-guide/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Segments } from '~/components/ui/Segments';
import { Text } from '~/components/ui/Text';
import { useGuide, useGuideJson } from '~/hooks/device';
import { useLocation } from '~/hooks/location/useLocation';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { cellNear } from '~/lib/map/density';

import { FieldMap } from './FieldMap';
import { RangeLegend } from './RangeLegend';

const VIEWS = ['reservation', 'whole'] as const;

const middleOf = ([west, south, east, north]: Box): Point => ({
  lng: (west + east) / 2,
  lat: (south + north) / 2,
});

function countRecords(grid: DensityGrid | null, serviceBox: Box) {
  const counts = { total: 0, near: 0 };
  for (const [west, south, side, count] of grid?.cells ?? []) {
    counts.total += count;
    if (boxContains(serviceBox, { lng: west + side / 2, lat: south + side / 2 }))
      counts.near += count;
  }
  return counts;
}

export function RangeMap({ species }: { species: GuideSpecies }) {
  const { t } = useTranslation();
  const serviceBox = useGuide((guide) => guide.settings.serviceBox);
  const range = useGuideJson<Polygonal>(species.rangeFile);
  const density = useGuideJson<DensityGrid>(species.densityFile);
  const { fix } = useLocation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('whole');
  const [chosen, setChosen] = useState(0);
  const [cellCount, setCellCount] = useState<number | null>(null);

  const isMissing =
    (species.rangeFile && range.state === 'missing') ||
    (species.densityFile && density.state === 'missing');
  const coverage =
    range.data && shapeContains(range.data, middleOf(serviceBox)) ? 'covers' : 'misses';
  const records = species.densityFile
    ? t('map.recordCount', countRecords(density.data, serviceBox))
    : t('map.noRecords');
  const about = isMissing
    ? t('map.notDownloaded')
    : [!species.rangeFile && t('map.noRange'), density.state !== 'loading' && records]
        .filter(Boolean)
        .join(' ');

  const cellText = cellCount === null ? null : t('map.cell', { count: cellCount });
  useAnnouncement(cellText);

  const legend = (
    <>
      <RangeLegend
        range={Boolean(range.data)}
        density={Boolean(density.data)}
        here={Boolean(fix)}
      />
      <Text aria-live="polite" size="sm" color="body">
        {cellText ?? about}
      </Text>
    </>
  );
  return (
    <View className="gap-2">
      {species.rangeFile && (
        <Segments
          label={t('map.view')}
          options={VIEWS.map((value) => ({ value, label: t(`map.views.${value}`) }))}
          value={view}
          onChange={(value) => {
            setView(value);
            setChosen(chosen + 1);
          }}
        />
      )}
      <FieldMap
        title={t('map.rangeOf', { name: species.commonName })}
        summary={[
          t('map.rangeOf', { name: species.commonName }),
          range.data && t(`map.${coverage}`),
          about,
        ]
          .filter(Boolean)
          .join('. ')}
        fit={view === 'whole' && range.data ? boundsOf(range.data) : serviceBox}
        viewKey={chosen}
        shape={range.data}
        density={density.data}
        here={fix}
        legend={legend}
        onTap={(point, reach) =>
          setCellCount((density.data && cellNear(density.data, point, reach)?.[3]) ?? null)
        }
      />
      {species.rangeNote ? (
        <Text size="xs" color="muted">
          {species.rangeNote}
        </Text>
      ) : null}
    </View>
  );
}
