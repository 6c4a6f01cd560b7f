import { useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

import type { Size } from '~/lib/map/camera';

/** Measures a view before it is first painted, and again whenever it changes. */
export function useSize() {
  const ref = useRef<View>(null);
  const [size, setSize] = useState<Size | null>(null);

  // A covered screen measures as nothing, and keeps its last size.
  const note = ({ width, height }: Size) =>
    setSize((old) => {
      const next = { width: Math.round(width), height: Math.round(height) };
      const isSame = old?.width === next.width && old.height === next.height;
      return isSame || !width || !height ? old : next;
    });

  useLayoutEffect(() => {
    const box = ref.current?.getBoundingClientRect?.();
    if (box) note(box);
  }, []);

  return [size, ref, (event: LayoutChangeEvent) => note(event.nativeEvent.layout)] as const;
}
