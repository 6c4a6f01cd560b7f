import { useLayoutEffect, useRef, useEffect, useEffectEvent } from 'react';

import { NO_MOVE, type Move, type Spot } from '~/lib/map/camera';

import { followPointer } from './followPointer';
import type * as Native from './PanZoom';

const KEY_MOVES: Record<string, Partial<Move>> = {
  ArrowLeft: { dx: 60 },
  ArrowRight: { dx: -60 },
  ArrowUp: { dy: 60 },
  ArrowDown: { dy: -60 },
  '+': { zoom: 2 },
  '=': { zoom: 2 },
  '-': { zoom: 0.5 },
};

export const PanZoom: typeof Native.PanZoom = ({
  label,
  size,
  inPage,
  view,
  onMove,
  onTap,
  children,
}) => {
  const frame = useRef<HTMLDivElement>(null);
  const layer = useRef<HTMLDivElement>(null);
  const finish = useEffectEvent(onMove);
  const tap = useEffectEvent((spot: Spot) => onTap?.(spot));

  useLayoutEffect(() => {
    layer.current?.style.removeProperty('transform');
  }, [view]);

  useEffect(
    () =>
      followPointer(frame.current!, {
        inPage,
        onMoving: ({ dx, dy, zoom }) =>
          layer.current?.style.setProperty(
            'transform',
            `translate(${dx}px, ${dy}px) scale(${zoom})`,
          ),
        onMoved: (move) => finish(move),
        onTap: (spot) => tap(spot),
      }),
    [inPage],
  );

  return (
    <div
      ref={frame}
      role="application"
      aria-label={label}
      tabIndex={0}
      className="absolute inset-0 cursor-grab select-none"
      style={{ touchAction: inPage ? 'pan-y' : 'none' }}
      onKeyDown={(event) => {
        const move = KEY_MOVES[event.key];
        if (event.ctrlKey || event.metaKey || (!move && event.key !== 'Enter')) return;
        event.preventDefault();
        if (move) onMove({ ...NO_MOVE, ...move });
        else onTap?.({ x: size.width / 2, y: size.height / 2 });
      }}
    >
      <div ref={layer} className="pointer-events-none absolute inset-0 will-change-transform">
        {children}
      </div>
    </div>
  );
};
