import type { DensityGrid } from '@field-guide/core';
import { useMemo, useState } from 'react';

import { overdrawn, type Spot } from '~/lib/map/camera';
import {
  isInView,
  markAt,
  markHolding,
  marksOf,
  squaresFor,
  type Mark,
  type Square,
  type Viewport,
} from '~/lib/map/recordMarks';

/** The marks in view. Only the chosen one's place is kept, so its count is always today's. */
export function useMarks(density: DensityGrid | null | undefined, view: Viewport) {
  const [place, setPlace] = useState<Square>();
  const squares = density?.cells;
  const { x, y, scale } = view.camera;
  const { width, height } = overdrawn(view.size).drawn;
  const nearSquares = useMemo(
    () => squaresFor(squares ?? [], { camera: { x, y, scale }, size: { width, height } }),
    [squares, x, y, scale, width, height],
  );
  const near = useMemo(() => marksOf(nearSquares, scale), [nearSquares, scale]);
  const inView = near.filter((mark) => isInView(mark, view));
  const chosen = place && markHolding(inView, place);

  function choose(mark: Mark | undefined) {
    setPlace(mark?.squares[0]);
    return mark;
  }

  return {
    near,
    inView,
    chosen,
    chooseAt: (tap: Spot) => choose(markAt(inView, tap, view)),
    chooseNext: () => choose(inView[(chosen ? inView.indexOf(chosen) + 1 : 0) % inView.length]),
  };
}
