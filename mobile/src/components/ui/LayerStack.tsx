import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { closeTopLayer, useLayerStore } from '~/stores/layers';

function Pane({ isCovered, children }: { isCovered: boolean; children: ReactNode }) {
  return (
    <View
      collapsable={false}
      className="absolute inset-0"
      aria-hidden={isCovered}
      pointerEvents={isCovered ? 'none' : 'auto'}
      onAccessibilityEscape={closeTopLayer}
    >
      {children}
    </View>
  );
}

/** The lowest layer's content, and over it each later layer as a plain view. */
export function LayerStack({ children }: { children: ReactNode }) {
  const upper = useLayerStore((state) => state.layers).slice(1);
  const topLabel = upper.at(-1)?.label;

  // A screen reader notices a new modal by itself, but not a new view.
  useEffect(() => {
    if (topLabel) AccessibilityInfo.announceForAccessibility(topLabel);
  }, [topLabel]);

  return (
    <>
      <Pane isCovered={upper.length > 0}>{children}</Pane>
      {upper.map((layer) => (
        <Pane key={layer.id} isCovered={layer !== upper.at(-1)}>
          {layer.children}
        </Pane>
      ))}
    </>
  );
}
