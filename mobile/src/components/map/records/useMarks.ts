import type { DensityGrid } from '@field-guide/core';
import { useMemo, useState } from 'react';

import type { Spot } from '~/lib/map/camera';
import {
  isInView,
  markAt,
  markHolding,
  marksOf,
  type Mark,
  type Square,
  type Viewport,
} from '~/lib/map/recordMarks';

/** The marks in view. Only the chosen one's place is kept, so its count is always today's. */
export function useMarks(density: DensityGrid | null | undefined, view: Viewport) {
  const [place, setPlace] = useState<Square>();
  const squares = density?.cells;
  const { scale } = view.camera;
  const all = useMemo(() => marksOf(squares ?? [], scale), [squares, scale]);
  const inView = all.filter((mark) => isInView(mark, view));
  const chosen = place && markHolding(inView, place);

  function choose(mark: Mark | undefined) {
    setPlace(mark?.squares[0]);
    return mark;
  }

  return {
    all,
    inView,
    chosen,
    chooseAt: (tap: Spot) => choose(markAt(inView, tap, view)),
    chooseNext: () => choose(inView[(chosen ? inView.indexOf(chosen) + 1 : 0) % inView.length]),
  };
}
