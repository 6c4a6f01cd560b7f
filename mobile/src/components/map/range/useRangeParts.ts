import type { Geometry, GuideRange, GuideSpecies, Polygonal } from '@field-guide/core';
import { useMemo } from 'react';

import { useGuideJson, useGuideJsons } from '~/hooks/device';
import type { RangePart } from '~/lib/map/range/picture';

/** A species' overall range and its seasons, local waters and futures, once all are read. */
export function useRangeParts({ rangeFile }: GuideSpecies, ranges: GuideRange[] | undefined) {
  const overall = useGuideJson<Polygonal>(rangeFile);
  const shapes = useGuideJsons<{ geometry: Geometry }>(ranges?.map((range) => range.shapeFile));
  const states = [rangeFile && overall.state, ranges?.length && shapes.state];
  const isLoading = states.includes('loading');

  const parts = useMemo((): RangePart[] => {
    if (isLoading) return [];
    const found = (shapes.data ?? []).map(({ geometry }, index) => {
      const { kind, label, credit } = ranges![index]!;
      return { kind, label: label ?? '', credit: credit ?? '', geometry };
    });
    if (!overall.data) return found;
    return [{ kind: 'overall', label: '', credit: '', geometry: overall.data }, ...found];
  }, [isLoading, overall.data, shapes.data, ranges]);

  return {
    parts,
    exists: Boolean(rangeFile || ranges?.length),
    isMissing: states.includes('missing'),
  };
}
