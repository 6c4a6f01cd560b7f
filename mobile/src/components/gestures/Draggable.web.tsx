import { useEffect, useEffectEvent, useRef } from 'react';

import type * as Native from './Draggable';
import { followPointer } from './followPointer';

export const Draggable: typeof Native.Draggable = ({ onDrag, onDrop, children }) => {
  const handle = useRef<HTMLDivElement>(null);
  const drag = useEffectEvent(onDrag);
  const drop = useEffectEvent(onDrop);

  useEffect(() => {
    const element = handle.current!;
    // The map under it must not pan as well.
    element.onpointerdown = (event) => event.stopPropagation();
    return followPointer(element, {
      inPage: true,
      onMoving: ({ dx, dy, zoom }) => zoom === 1 && drag({ x: dx, y: dy }),
      onMoved: ({ dx, dy, zoom }) => zoom === 1 && drop({ x: dx, y: dy }),
      onTap: () => undefined,
    });
  }, []);

  return (
    <div ref={handle} className="pointer-events-auto cursor-move touch-none">
      {children}
    </div>
  );
};
