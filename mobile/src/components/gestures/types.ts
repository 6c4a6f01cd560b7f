import type { ReactNode } from 'react';

import type { Move, Size, Spot } from '~/lib/map/camera';

export interface PanZoomProps {
  label: string;
  size: Size;
  /** In a page that scrolls, an upright swipe and the wheel are left to the page. */
  inPage?: boolean;
  /** What the children are drawn for. The gesture's transform is dropped when this changes. */
  view: object;
  /** Called when a gesture ends. It must lead to a new `view`. */
  onMove: (move: Move) => void;
  onTap?: (spot: Spot) => void;
  children: ReactNode;
}

export interface DraggableProps {
  onDrag: (by: Spot) => void;
  onDrop: (by: Spot) => void;
  children: ReactNode;
}
