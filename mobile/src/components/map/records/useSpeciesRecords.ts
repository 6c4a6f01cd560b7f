import {
  boxContains,
  pointOf,
  wallClock,
  type DensityGrid,
  type GuideSpecies,
} from '@field-guide/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGuide, useRecords } from '~/hooks/device';
import type { Square } from '~/lib/map/recordMarks';
import {
  inSeason,
  SEASON_MONTHS,
  totalOf,
  undatedIn,
  type RecordSeason,
} from '~/lib/map/recordSeasons';

function useOwnSightings(speciesId: string) {
  const timeZone = useGuide((guide) => guide.settings.timeZone);
  return useRecords('sightings').flatMap(({ record }) => {
    const point = pointOf(record);
    const stands = record.state === 'submitted' || record.state === 'approved';
    if (!point || !stands || record.speciesId !== speciesId) return [];
    return { ...point, month: wallClock(record.observedAt, timeZone).month() + 1 };
  });
}

/** What a species' map shows of its records, in the season that the reader chose. */
export function useSpeciesRecords(species: GuideSpecies, grid: DensityGrid | null | undefined) {
  const { t } = useTranslation();
  const serviceBox = useGuide((guide) => guide.settings.serviceBox);
  const allOwn = useOwnSightings(species.id);
  const [asked, setSeason] = useState<RecordSeason | null>(null);

  const allSquares = grid?.cells ?? [];
  const isProtected = species.sensitiveLocation;
  const hasSeasons = !isProtected && allSquares.some((square) => square[4]?.length);
  const season = hasSeasons ? asked : null;
  const squares = season ? inSeason(allSquares, season) : allSquares;
  const own = allOwn.filter(({ month }) => !season || SEASON_MONTHS[season].includes(month));

  const isLocal = ([west, south, side]: Square) =>
    boxContains(serviceBox, { lng: west + side / 2, lat: south + side / 2 });
  const counts = { total: totalOf(squares), near: totalOf(squares.filter(isLocal)) };
  const undated = season ? undatedIn(allSquares) : 0;
  const sentences = [
    !species.densityFile && t('records.none'),
    grid && !season && t('records.summary', counts),
    season && t('records.seasonSummary', { ...counts, season: t(`records.seasons.${season}`) }),
    undated > 0 && t('records.undated', { count: undated }),
    own.length > 0 && t('records.ownCount', { count: own.length }),
  ];

  return {
    density: grid ? { cells: squares } : null,
    own,
    summary: sentences.filter(Boolean).join(' '),
    /** In any season, so that choosing one does not move the map. */
    hasLocal: allSquares.some(isLocal) || allOwn.some((point) => boxContains(serviceBox, point)),
    months: grid?.months,
    isProtected,
    hasSeasons,
    season,
    setSeason,
  };
}

export type SpeciesRecords = ReturnType<typeof useSpeciesRecords>;
